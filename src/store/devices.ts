import { waysIn, type WayIn } from '../../domain/api/devices';
import { t } from '../i18n/i18n';
import { toast } from '../services/toast';
import { accountApi } from './account';
import { ask } from './dialog';

export const fetchWaysIn = async () => accountApi().get('/account/devices', waysIn);

/** `details` tell it from another of the same name. */
export async function confirmDeviceRemoval({ id, name }: WayIn, details: string): Promise<void> {
  // Asked afresh, since whoever has the device may have just added one.
  const hasPasskeys = (await fetchWaysIn()).passkeys.length > 0;
  const choice = await ask({
    title: t('devices:removeTitle', { name: name ?? t('devices:unnamed') }),
    message: [details, t('devices:removeMeans'), ...(hasPasskeys ? [t('devices:passkeysToo')] : [])].join('\n\n'),
    choices: hasPasskeys
      ? [
          { label: t('devices:withPasskeys'), value: { passkeys: 'all' }, kind: 'danger' },
          { label: t('devices:deviceOnly'), value: { passkeys: undefined } },
        ]
      : [{ label: t('devices:remove'), value: { passkeys: undefined }, kind: 'danger' }],
  });
  if (!choice) return;
  await accountApi().delete(`/account/devices/${id}`, choice);
  toast(t(choice.passkeys ? 'devices:removedWithPasskeys' : 'devices:removed'));
}

export async function confirmPasskeyRemoval({ id }: WayIn, details: string): Promise<void> {
  const sure = await ask({
    title: t('devices:passkey.removeTitle'),
    message: `${details}\n\n${t('devices:passkey.removeMeans')}`.trim(),
    choices: [{ label: t('devices:remove'), value: true, kind: 'danger' }],
  });
  if (!sure) return;
  await accountApi().delete(`/account/passkeys/${id}`);
  toast(t('devices:passkey.removed'));
}

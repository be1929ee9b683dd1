import { t } from '../i18n/i18n';
import { NoPasskeyError, registerPasskey } from '../services/account/calls';
import { toast } from '../services/toast';
import { accountApi, deleteAccount, signOut, unsyncedCount } from './account';
import { accountFailureText } from './accountText';
import { ask } from './dialog';
import { sessionState } from './session';

/** Says how it went in a toast, since the offer after sign-in has no screen of its own. */
export async function addPasskey(): Promise<void> {
  try {
    await registerPasskey(accountApi());
    toast(t('account:passkeyAdded'));
  } catch (error) {
    const why = error instanceof NoPasskeyError ? t('account:failed.noNewPasskey') : accountFailureText(error);
    toast(why, { failed: true });
  }
}

/** False if the user thinks better of it. */
export async function confirmSignOut(): Promise<boolean> {
  const count = await unsyncedCount();
  const expired = sessionState().status === 'expired';
  const keep = { label: t('account:signOut.action'), value: { erase: false } };
  const erase = { label: t('account:signOut.erase'), value: { erase: true }, kind: 'danger' as const };
  const choice = await ask({
    title: t('account:signOut.title'),
    message:
      count > 0 ? t('account:signOut.unsynced', { count }) : t(`account:signOut.${expired ? 'expired' : 'synced'}`),
    choices: count > 0 || expired ? [keep, erase] : [keep],
  });
  if (!choice) return false;
  await signOut(choice);
  toast(t('account:signOut.done'));
  return true;
}

/** False if the user thinks better of it. */
export async function confirmAccountDeletion(email: string): Promise<boolean> {
  const sure = await ask({
    title: t('account:remove.title'),
    message: t('account:remove.message', { email }),
    choices: [{ label: t('account:remove.confirm'), value: true, kind: 'danger' }],
  });
  if (!sure) return false;
  await deleteAccount();
  toast(t('account:remove.done'));
  return true;
}

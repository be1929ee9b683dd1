import type { Account } from '../../domain/api/auth';
import { t } from '../i18n/i18n';
import { NoPasskeyError, registerPasskey } from '../services/account/calls';
import { toast } from '../services/toast';
import { accountApi, deleteAccount, onlyOnThisDevice, signOut } from './account';
import { accountFailureText, onlyHereText, otherDiaryText } from './accountText';
import { ask } from './dialog';
import { bringAlong, eraseOther, type OtherDiary } from './otherDiaries';
import { sessionState } from './session';
import { syncNow } from './sync';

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
  const onlyHere = onlyHereText(await onlyOnThisDevice());
  const why = onlyHere || (sessionState().status === 'expired' && t('account:signOut.expired'));
  const keep = { label: t('account:signOut.action'), value: { erase: false } };
  const erase = { label: t('account:signOut.erase'), value: { erase: true }, kind: 'danger' as const };
  const choice = await ask({
    title: t('account:signOut.title'),
    message: why ? t('account:signOut.stays', { why }) : t('account:signOut.synced'),
    choices: why ? [keep, erase] : [keep],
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

export async function confirmBringing(diary: OtherDiary, { email }: Account): Promise<void> {
  const sure = await ask({
    title: t('account:bring.title'),
    message: `${otherDiaryText(diary)} ${t('account:bring.means', { email })}`,
    choices: [{ label: t('account:bring.yes'), value: true, kind: 'main' }],
  });
  if (!sure) return;
  await bringAlong(diary.name);
  // It may have brought only photos, which start no sync by themselves.
  void syncNow();
  toast(t('account:bring.done'));
}

export async function confirmErasing(diary: OtherDiary): Promise<void> {
  const sure = await ask({
    title: t('account:other.eraseTitle'),
    message: `${otherDiaryText(diary)} ${t('account:other.eraseMeans')}`,
    choices: [{ label: t('account:bring.erase'), value: true, kind: 'danger' }],
  });
  if (!sure) return;
  await eraseOther(diary.name);
  toast(t('account:other.erased'));
}

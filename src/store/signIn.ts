import type { Account, Grant } from '../../domain/api/auth';
import { listChildren } from '../db/children';
import { t } from '../i18n/i18n';
import { childrenIn, diaryOf, eraseDiary } from '../services/account/diaries';
import { loadAccounts } from '../services/account/remembered';
import { currentDiary, OFFLINE_DIARY } from '../services/currentDiary';
import { enterAccount } from './account';
import { ask } from './dialog';
import { sessionState } from './session';
import { syncNow } from './sync';

const namesIn = async (diary: string) => (await childrenIn(diary)).map(({ name }) => name).join(', ');

async function wantsOfflineDiary({ email }: Account): Promise<boolean> {
  const names = await namesIn(OFFLINE_DIARY);
  if (!names) return false;
  const answer = await ask({
    title: t('account:bring.title'),
    message: t('account:bring.message', { names, email }),
    choices: [{ label: t('account:bring.yes'), value: true, kind: 'main' }],
    cancel: t('account:bring.no'),
  });
  return answer === true;
}

/** For a diary whose account the server no longer has: it was deleted elsewhere, or the server lost it. */
async function fateOfEarlierDiary(diary: string, { email }: Account) {
  const names = await namesIn(diary);
  if (!names) return 'erase';
  return ask({
    title: t('account:bring.title'),
    message: t('account:bring.earlier', { names, email }),
    choices: [
      { label: t('account:bring.yes'), value: 'bring', kind: 'main' },
      { label: t('account:bring.erase'), value: 'erase', kind: 'danger' },
    ],
    cancel: t('account:bring.no'),
  });
}

/** Enters the account, with those of the device's diaries that the user agrees to bring. */
export async function signIn(grant: Grant): Promise<void> {
  const { account } = grant;
  const bring: string[] = [];
  const erase: string[] = [];
  for (const { id, email } of (await loadAccounts()).held) {
    if (email !== account.email || id === account.id) continue;
    const fate = await fateOfEarlierDiary(diaryOf(id), account);
    if (fate) (fate === 'bring' ? bring : erase).push(diaryOf(id));
  }
  const returning = sessionState().account?.email === account.email;
  if (!returning && (await wantsOfflineDiary(account))) bring.push(OFFLINE_DIARY);
  await enterAccount(grant, bring);
  for (const diary of erase) await eraseDiary(diary);
}

/** True once a first sync has answered and brought no child. A long one is not waited for after its first child. */
export async function isNewDiary(): Promise<boolean> {
  const diary = currentDiary();
  const isEmpty = async () => (await diary.read(listChildren)).length === 0;
  let stopWatching = () => {};
  const childArrived = new Promise<false>((resolve) => {
    stopWatching = diary.watch(async (tables) => {
      if (tables.includes('children') && !(await isEmpty().catch(() => true))) resolve(false);
    });
  });
  try {
    if (!(await isEmpty())) return false;
    return (await Promise.race([syncNow(), childArrived])) && (await isEmpty());
  } finally {
    stopWatching();
  }
}

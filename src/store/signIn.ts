import type { Account, Grant } from '../../domain/api/auth';
import { listChildren } from '../db/children';
import { t } from '../i18n/i18n';
import { revokeSpentTokens, spendToken } from '../services/account/spentTokens';
import { currentDiary } from '../services/currentDiary';
import { currentSession } from '../services/currentSession';
import { enterAccount } from './account';
import { otherDiaryText } from './accountText';
import { ask } from './dialog';
import { eraseOther, listOtherDiaries, type OtherDiary } from './otherDiaries';
import { sessionState } from './session';
import { syncNow } from './sync';

/** A tap beside the dialog is no answer. */
async function askFate(diary: OtherDiary, { email }: Account) {
  const bring = { label: t('account:bring.yes'), value: 'bring', kind: 'main' } as const;
  const erase = { label: t('account:bring.erase'), value: 'erase', kind: 'danger' } as const;
  const leave = { label: t('account:bring.no'), value: 'leave', kind: 'quiet' } as const;
  for (;;) {
    const fate = await ask<'bring' | 'erase' | 'leave'>({
      title: t('account:bring.title'),
      message: `${otherDiaryText(diary)} ${t('account:bring.means', { email })} ${t('account:bring.later')}`,
      choices: diary.kind === 'earlier' ? [bring, erase, leave] : [bring, leave],
      cancel: false,
    });
    if (fate) return fate;
  }
}

async function decideFates(account: Account) {
  const fates: Record<'bring' | 'erase' | 'leave', string[]> = { bring: [], erase: [], leave: [] };
  const returning = sessionState().account?.email === account.email;
  for (const diary of await listOtherDiaries(account)) {
    if (diary.kind === 'hidden' || (diary.kind === 'offline' && returning)) continue;
    fates[diary.names ? await askFate(diary, account) : 'erase'].push(diary.name);
  }
  return fates;
}

/**
 * Enters the account, with those of the device's diaries that the user agrees to bring. `sameRecords` tells whether
 * what was on screen before is there still.
 */
export async function signIn(grant: Grant): Promise<{ sameRecords: boolean }> {
  const before = currentDiary().name;
  try {
    const { bring, erase } = await decideFates(grant.account);
    await enterAccount(grant, bring);
    for (const name of erase) await eraseOther(name);
    return { sameRecords: before === currentDiary().name || bring.includes(before) };
  } catch (error) {
    if (currentSession()?.account.id !== grant.account.id) {
      await spendToken(grant.token).then(revokeSpentTokens, () => undefined);
    }
    throw error;
  }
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

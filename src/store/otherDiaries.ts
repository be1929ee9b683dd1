import type { Account } from '../../domain/api/auth';
import { copyDiary, countOnlyHereIn, diaryOf, eraseDiary, namesIn, type OnlyHere } from '../services/account/diaries';
import { loadAccounts } from '../services/account/remembered';
import { currentDiary, OFFLINE_DIARY } from '../services/currentDiary';
import { currentSession } from '../services/currentSession';
import { inTurn } from './account';

/** A diary that is on the device and not on screen. */
export type OtherDiary = { name: string } & (
  | { kind: 'offline' | 'earlier'; names: string }
  /** Another account's. Whoever holds the device learns no more of it than this. */
  | { kind: 'hidden'; email: string; onlyHere: OnlyHere }
);

/** For another account's diary that does not open, which must not keep this account out. */
const UNKNOWN: OnlyHere = { changes: 0, drafts: 0 };

/** `earlier` is for the same address as `account`, but the server no longer has its account. */
export const listOtherDiaries = (account: Account | null) =>
  inTurn(async () => {
    const others: OtherDiary[] = [];
    for (const { id, email } of (await loadAccounts()).held) {
      if (id === account?.id) continue;
      const name = diaryOf(id);
      if (email === account?.email) others.push({ name, kind: 'earlier', names: await namesIn(name) });
      else others.push({ name, kind: 'hidden', email, onlyHere: await countOnlyHereIn(name).catch(() => UNKNOWN) });
    }
    const names = account && (await namesIn(OFFLINE_DIARY));
    return names ? [...others, { name: OFFLINE_DIARY, kind: 'offline', names } as const] : others;
  });

export const bringAlong = (name: string) =>
  inTurn(async () => {
    const diary = currentSession()?.diary;
    if (!diary || diary.name === name) return;
    await copyDiary(name, diary);
    await eraseDiary(name);
  });

export const eraseOther = (name: string) =>
  inTurn(async () => {
    if (name !== currentDiary().name) await eraseDiary(name);
  });

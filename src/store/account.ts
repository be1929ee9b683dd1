import type { Account, Grant } from '../../domain/api/auth';
import { takeTurns } from '../../domain/turns';
import { copyDiary, countOnlyHereIn, diaryOf, eraseDiary } from '../services/account/diaries';
import { loadAccounts, rememberCurrent, rememberHeld } from '../services/account/remembered';
import { revokeSpentTokens, spendToken } from '../services/account/spentTokens';
import { ApiError, createApi } from '../services/api/client';
import { currentDiary, OFFLINE_DIARY, switchDiary } from '../services/currentDiary';
import { currentSession, setSession, type Session } from '../services/currentSession';
import { deviceName } from '../services/device/deviceName';
import { serverUrl } from '../services/device/serverUrl';
import { keepToken, loadToken } from '../services/device/token';
import { offerFoundPhotos } from '../services/photos/offer';
import { showSession } from './session';
import { changeSettings } from './store';
import { syncNow } from './sync';

// Which account the device is in. The token is dropped before the account changes and kept after, so that a crash
// never leaves one account's token beside another's diary.

/** A browser's SQLite has room for six files: the offline diary, these, and a journal. */
export const DIARIES_PER_DEVICE = 4;

export class DeviceFullError extends Error {}

/** Whatever opens, moves or erases a diary that is not on screen takes its turn here. */
export const inTurn = takeTurns();

// A keychain that cannot be read must not keep anyone from their diary.
const currentToken = () => loadToken('session-token').catch(() => null);
const dropToken = () => keepToken('session-token', null);

function startSession(account: Account, token: string): void {
  const onUnauthorized = () => {
    if (currentSession() !== session) return;
    setSession(null);
    showSession({ status: 'expired', account, justRefused: true });
    // A token that cannot be dropped is only refused again.
    dropToken().catch(() => undefined);
  };
  const api = createApi({ baseUrl: serverUrl, token, deviceName: deviceName(), onUnauthorized });
  const session: Session = { account, api, diary: currentDiary() };
  // Sign-out looks for them too, so a failure here loses nothing.
  offerFoundPhotos(session.diary).catch(() => undefined);
  showSession({ status: 'signedIn', account });
  setSession(session);
}

/** Opens the diary that was last in use. Needs no network. */
export async function resumeAccount(): Promise<void> {
  const [{ current: account }, token] = await Promise.all([loadAccounts(), currentToken()]);
  await switchDiary(account ? diaryOf(account.id) : OFFLINE_DIARY);
  if (account && token) return startSession(account, token);
  setSession(null);
  showSession(account ? { status: 'expired', account } : { status: 'signedOut', account });
}

/** Opens the account's diary, and moves the diaries named in `bring` into it. A failure leaves them as they were. */
export const enterAccount = (grant: Grant, bring: string[]) => inTurn(() => moveIn(grant, bring));

async function moveIn({ account, token }: Grant, bring: string[]): Promise<void> {
  const others = (await loadAccounts()).held.filter(({ id }) => id !== account.id);
  if (others.length >= DIARIES_PER_DEVICE) throw new DeviceFullError();
  setSession(null);
  try {
    await rememberHeld(account);
    const diary = await switchDiary(diaryOf(account.id));
    for (const name of bring) await copyDiary(name, diary);
    await dropToken();
    await rememberCurrent(account);
    await keepToken('session-token', token);
  } catch (error) {
    await resumeAccount();
    throw error;
  }
  changeSettings({ welcomed: true });
  startSession(account, token);
  for (const name of bring) await eraseDiary(name);
}

async function leaveAccount(erase: boolean): Promise<void> {
  const { name } = currentDiary();
  setSession(null);
  await dropToken();
  await rememberCurrent(null);
  await resumeAccount();
  changeSettings({ welcomed: false, childId: null });
  if (erase && name !== OFFLINE_DIARY) await eraseDiary(name);
}

export const onlyOnThisDevice = () => countOnlyHereIn(currentDiary().name);

/** The diary leaves the device if the server has all of it, or with `erase`. Otherwise it waits there for its account. */
export async function signOut({ erase = false } = {}): Promise<void> {
  // Only a sync shows that the server still has what it once took.
  const synced = !erase && (await syncNow());
  await inTurn(async () => {
    const left = synced && (await onlyOnThisDevice());
    const token = await currentToken();
    if (token) await spendToken(token);
    await leaveAccount(erase || (left && left.changes + left.drafts === 0));
  });
  const revoking = revokeSpentTokens();
  if (synced) await revoking;
}

/** The calls of the account that is signed in. */
export function accountApi() {
  const session = currentSession();
  if (!session) throw new ApiError(401, 'signedOut');
  return session.api;
}

export async function deleteAccount(): Promise<void> {
  await accountApi().delete('/account');
  await inTurn(() => leaveAccount(true));
}

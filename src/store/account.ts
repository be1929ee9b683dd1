import type { Account, Grant } from '../../domain/api/auth';
import { countUnsynced, listDraftRows } from '../db/handOver';
import { copyDiary, diaryOf, eraseDiary } from '../services/account/diaries';
import { loadAccounts, rememberCurrent, rememberHeld } from '../services/account/remembered';
import { ApiError, createApi } from '../services/api/client';
import { currentDiary, OFFLINE_DIARY, switchDiary } from '../services/currentDiary';
import { currentSession, setSession, type Session } from '../services/currentSession';
import { deviceName } from '../services/device/deviceName';
import { serverUrl } from '../services/device/serverUrl';
import { dropToken, keepToken, loadToken } from '../services/device/token';
import { showSession } from './session';
import { changeSettings } from './store';

// Which account the device is in. The token is dropped before the account changes and kept after, so that a crash
// never leaves one account's token beside another's diary.

/** A browser's SQLite has room for six files: the offline diary, these, and a journal. */
export const DIARIES_PER_DEVICE = 4;

export class DeviceFullError extends Error {}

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
  showSession({ status: 'signedIn', account });
  setSession(session);
}

/** Opens the diary that was last in use. Needs no network. */
export async function resumeAccount(): Promise<void> {
  const { current: account } = await loadAccounts();
  await switchDiary(account ? diaryOf(account.id) : OFFLINE_DIARY);
  // A keychain that cannot be read must not keep anyone from their diary.
  const token = account && (await loadToken().catch(() => null));
  if (account && token) return startSession(account, token);
  setSession(null);
  showSession(account ? { status: 'expired', account } : { status: 'signedOut', account });
}

/** Opens the account's diary, and moves the diaries named in `bring` into it. A failure leaves them as they were. */
export async function enterAccount({ account, token }: Grant, bring: string[]): Promise<void> {
  const others = (await loadAccounts()).held.filter(({ id }) => id !== account.id);
  if (others.length >= DIARIES_PER_DEVICE) throw new DeviceFullError();
  setSession(null);
  try {
    await rememberHeld(account);
    const diary = await switchDiary(diaryOf(account.id));
    for (const name of bring) await copyDiary(name, diary);
    await dropToken();
    await rememberCurrent(account);
    await keepToken(token);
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

export const unsyncedCount = () => currentDiary().read(countUnsynced);

/** The diary leaves the device if the server has all of it, or with `erase`. Otherwise it waits there for its account. */
export async function signOut({ erase = false } = {}): Promise<void> {
  const session = currentSession();
  setSession(null);
  const revoked = await session?.api.delete('/auth/session').then(
    () => true,
    () => false,
  );
  const onlyHere = (await unsyncedCount()) + (await currentDiary().read(listDraftRows)).length;
  await leaveAccount(erase || (revoked === true && onlyHere === 0));
}

/** The calls of the account that is signed in. */
export function accountApi() {
  const session = currentSession();
  if (!session) throw new ApiError(401, 'signedOut');
  return session.api;
}

export async function deleteAccount(): Promise<void> {
  await accountApi().delete('/account');
  await leaveAccount(true);
}

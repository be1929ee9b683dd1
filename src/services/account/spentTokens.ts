import { MINUTE } from '../../../domain/time/calendar';
import { takeTurns } from '../../../domain/turns';
import { ApiError, createApi } from '../api/client';
import { serverUrl } from '../device/serverUrl';
import { keepToken, loadToken } from '../device/token';

// A token that the device has done with is kept until the server has revoked it, and used for nothing else.

const inTurn = takeTurns();
let retry: ReturnType<typeof setTimeout> | undefined;

const loadSpent = async () => (await loadToken('spent-tokens'))?.split(' ') ?? [];

const changeSpent = (change: (tokens: string[]) => string[]) =>
  inTurn(async () => keepToken('spent-tokens', change(await loadSpent()).join(' ') || null));

export const spendToken = (token: string) => changeSpent((tokens) => [...tokens, token]);

async function revoke(token: string): Promise<void> {
  try {
    await createApi({ baseUrl: serverUrl, token }).delete('/auth/session');
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) throw error;
  }
  await changeSpent((tokens) => tokens.filter((each) => each !== token));
}

/** Keeps trying while the server cannot be reached. Never rejects. */
export async function revokeSpentTokens(): Promise<void> {
  clearTimeout(retry);
  try {
    for (const token of await loadSpent().catch(() => [])) await revoke(token);
  } catch {
    clearTimeout(retry);
    retry = setTimeout(revokeSpentTokens, MINUTE);
  }
}

// A browser has no keychain: the token is kept in this origin's storage.
const KEY = 'session-token';

export const loadToken = async (): Promise<string | null> => localStorage.getItem(KEY);
export const keepToken = async (token: string): Promise<void> => localStorage.setItem(KEY, token);
export const dropToken = async (): Promise<void> => localStorage.removeItem(KEY);

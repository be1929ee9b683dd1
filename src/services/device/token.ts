import * as SecureStore from 'expo-secure-store';

/** The token in use, or the list of those that the server has yet to revoke. */
export type TokenSlot = 'session-token' | 'spent-tokens';

// Readable while a locked phone finishes a sync, and never copied to another phone by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const loadToken = (slot: TokenSlot): Promise<string | null> => SecureStore.getItemAsync(slot, options);

export const keepToken = (slot: TokenSlot, token: string | null): Promise<void> =>
  token === null ? SecureStore.deleteItemAsync(slot, options) : SecureStore.setItemAsync(slot, token, options);

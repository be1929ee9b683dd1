import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

// Readable while a locked phone finishes a sync, and never copied to another phone by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const loadToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, options);
export const keepToken = (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, options);
export const dropToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY, options);

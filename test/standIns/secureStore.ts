/** The keychain: `{ value, options }` by key. */
export const keychain = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';
export const getItemAsync = async (key) => keychain.get(key)?.value ?? null;
export const setItemAsync = async (key, value, options) => void keychain.set(key, { value, options });
export const deleteItemAsync = async (key) => void keychain.delete(key);

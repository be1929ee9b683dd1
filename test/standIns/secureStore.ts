/** The keychain: `{ value, options }` by key. */
export const keychain = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const getItemAsync = async (key) => keychain.get(checked(key))?.value ?? null;
export const deleteItemAsync = async (key) => void keychain.delete(checked(key));

export async function setItemAsync(key, value, options) {
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  keychain.set(checked(key), { value, options });
}

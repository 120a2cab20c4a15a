// expo-secure-store 57. Its entries outlive the app, as an iPhone's do.
export const keychain = { entries: new Map(), locked: false };

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export async function setItemAsync(key, value, { keychainAccessible } = {}) {
  keychain.entries.set(checked(key), { value, keychainAccessible });
}

export async function getItemAsync(key) {
  const entry = keychain.entries.get(checked(key));
  if (
    entry &&
    keychain.locked &&
    entry.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  ) {
    throw new Error('User interaction is not allowed.');
  }
  return entry?.value ?? null;
}

export const deleteItemAsync = async (key) => void keychain.entries.delete(checked(key));

import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps secrets when the app is removed, but not files: a secret without its mark is stale.
const markOf = (key) => new File(Paths.document, `${key}.kept`);

export const secrets = {
  async get(key) {
    if (!markOf(key).exists) await secrets.remove(key);
    return SecureStore.getItemAsync(key, OPTIONS);
  },
  async set(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    if (!markOf(key).exists) await markOf(key).write('');
  },
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

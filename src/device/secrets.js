import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps secrets when the app is removed, but not files: a secret without its mark is stale.
const markOf = (key) => new File(Paths.document, `${key}.kept`);

// A read between a first write and its mark would take the new secret for a stale one.
const inOrder = pLimit(1);

export const secrets = {
  get: (key) =>
    inOrder(async () => {
      if (!markOf(key).exists) await SecureStore.deleteItemAsync(key, OPTIONS);
      return SecureStore.getItemAsync(key, OPTIONS);
    }),
  set: (key, value) =>
    inOrder(async () => {
      await SecureStore.setItemAsync(key, value, OPTIONS);
      if (!markOf(key).exists) await markOf(key).write('');
    }),
  remove: (key) => inOrder(() => SecureStore.deleteItemAsync(key, OPTIONS)),
};

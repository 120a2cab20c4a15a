import attempt from 'lodash/attempt.js';
import { Problem } from '../../../domain/Problem.js';

export const pack = (format, value) => JSON.stringify({ format, value });

/** The value in `text`, or null if it is missing, cut short or of another format. */
export function unpack(format, text) {
  const stored = attempt(JSON.parse, text);
  return stored?.format === format ? stored.value : null;
}

/** JSON values of one format version in AsyncStorage. */
export function createEntries(storage, format) {
  async function set(key, value) {
    try {
      await storage.setItem(key, pack(format, value));
    } catch (error) {
      throw error instanceof Problem ? error : new Problem('storage_full', error.message);
    }
  }
  return {
    get: async (key) => unpack(format, await storage.getItem(key)),
    set,
    remove: (key) => storage.removeItem(key),
    /** `[key, value]` for each key that starts with `prefix`, in the order of the keys. */
    async under(prefix) {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
      const pairs = keys.length ? await storage.multiGet(keys) : [];
      return pairs.map(([key, text]) => [key, unpack(format, text)]);
    },
  };
}

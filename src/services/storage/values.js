import { Problem } from '../../../domain/Problem.js';
import { decode, definitionOf, encode } from './formats.js';

const SET_ASIDE = '.unread';

/**
 * The values of one place of the schema in AsyncStorage: the device's, or those of the account
 * `ownerId`. One that cannot be read is logged, and is set aside before it is replaced or removed.
 */
export function createValues({ storage, log }, place = 'device', ownerId) {
  const root = ownerId ? `${place}/${ownerId}/` : '';
  const keyOf = (name) => root + definitionOf(place, name).key;
  const unreadable = new Map();

  function parse(name, text) {
    const { value, error } = decode(definitionOf(place, name), text);
    if (error && !name.endsWith(SET_ASIDE)) {
      unreadable.set(name, text);
      log?.error(`could not read the stored ${name}`, error);
    }
    return value;
  }

  async function replace(name, text) {
    const key = keyOf(name);
    try {
      if (unreadable.has(name)) await storage.setItem(key + SET_ASIDE, unreadable.get(name));
      unreadable.delete(name);
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    } catch (error) {
      throw error instanceof Problem ? error : new Problem('storage_full', error.message);
    }
  }

  return {
    keyOf,
    get: async (name) => parse(name, await storage.getItem(keyOf(name))),
    set: async (name, value) => replace(name, encode(definitionOf(place, name), value)),
    remove: (name) => replace(name, null),
    /** Each `[name, value]` under `folder`, in order. One that was set aside returns once it reads. */
    async under(folder) {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyOf(folder)));
      return (keys.length ? await storage.multiGet(keys.sort()) : [])
        .map(([key, text]) => [key.slice(root.length), parse(key.slice(root.length), text)])
        .filter(([name, value]) => value || !name.endsWith(SET_ASIDE));
    },
  };
}

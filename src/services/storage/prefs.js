import pLimit from 'p-limit';
import { definitionOf } from './formats.js';
import { STORED } from './schema.js';
import { createValues } from './values.js';

/** An account's small values, read once and then served from memory. */
export async function loadPrefs({ device, log, ownerId }) {
  const values = createValues({ storage: device.storage, log }, 'prefs', ownerId);
  const read = async (name) => [name, await values.get(name)];
  const current = new Map(await Promise.all(Object.keys(STORED.prefs).map(read)));
  const inOrder = pLimit(1);
  const unstored = new Set();

  async function store(name) {
    const value = current.get(name);
    unstored.delete(name);
    try {
      await inOrder(() => (value === undefined ? values.remove(name) : values.set(name, value)));
      return true;
    } catch (error) {
      unstored.add(name);
      log.error(`could not store ${name}`, error);
      return false;
    }
  }

  return {
    get: (name) => current.get(name) ?? definitionOf('prefs', name).initial,
    /** Resolves to whether the value was stored. If not, it serves, and follows the next that is. */
    async set(name, value) {
      current.set(name, value);
      const stored = await store(name);
      if (stored) await Promise.all([...unstored].map(store));
      return stored;
    },
  };
}

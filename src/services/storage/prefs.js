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
  return {
    get: (name) => current.get(name) ?? definitionOf('prefs', name).initial,
    /** Resolves to whether the value was stored. It serves until the app ends either way. */
    async set(name, value) {
      current.set(name, value);
      try {
        await inOrder(() => (value === undefined ? values.remove(name) : values.set(name, value)));
        return true;
      } catch (error) {
        log.error(`could not store ${name}`, error);
        return false;
      }
    },
  };
}

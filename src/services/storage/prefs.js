import pLimit from 'p-limit';
import { createEntries } from './entries.js';

const FORMAT = 1;

/** An account's small values, read once and then served from memory. */
export async function loadPrefs({ device, log, ownerId }) {
  const entries = createEntries(device.storage, FORMAT);
  const prefix = `prefs/${ownerId}/`;
  const values = new Map(await entries.under(prefix));
  const inOrder = pLimit(1);
  return {
    get: (name) => values.get(prefix + name) ?? undefined,
    /** Resolves to whether the value was stored. It serves until the app ends either way. */
    async set(name, value) {
      const key = prefix + name;
      values.set(key, value);
      try {
        await inOrder(() => (value === undefined ? entries.remove(key) : entries.set(key, value)));
        return true;
      } catch (error) {
        log.error(`could not store ${name}`, error);
        return false;
      }
    },
  };
}

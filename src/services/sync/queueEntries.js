import max from 'lodash/max.js';
import uniq from 'lodash/uniq.js';
import { createPacer } from '../pacing.js';
import { createValues } from '../storage/values.js';
import { batches } from './batches.js';

// Android cannot read a row of more than 2 MB back.
const ENTRY_SIZE = { count: 500, characters: 250_000 };
const IDS_RESERVED = 1000;
const ENTRIES = 'entry/';
const FILE_PATH = /"filePath":"([^"]+)"/g;

export const QUEUE_KEYS = 'queue/';

/** An account's write queue in AsyncStorage: numbered entries, each a list of edits. */
export function createQueueEntries({ storage, ids }, userId, log) {
  const values = createValues({ storage, log }, 'queue', userId);
  let sender;
  let lastEntry = 0;
  let lastEditId = 0;

  // `unfinished` lists the entries of a save that is under way, since iOS writes one key at a time.
  async function dropUnfinished() {
    const keys = await values.get('unfinished');
    if (!keys) return;
    await storage.multiRemove(keys);
    await values.remove('unfinished');
  }

  // The server takes an edit id that it has seen for a repeat, so none may be used again.
  async function reserveEditIds() {
    if (lastEditId <= sender.reservedUpTo) return;
    const reserved = { ...sender, reservedUpTo: lastEditId + IDS_RESERVED };
    await values.set('sender', reserved);
    sender = reserved;
  }

  return {
    deviceId: () => sender.deviceId,
    nextEditId: () => ++lastEditId,

    /** `[name, edits]`, oldest first. The edits of an entry that cannot be read are null. */
    async read() {
      await dropUnfinished();
      sender = (await values.get('sender')) ?? { deviceId: ids.next(), reservedUpTo: 0 };
      const all = await values.under(ENTRIES);
      // Entries that were set aside keep their numbers too.
      const prefix = values.keyOf(ENTRIES);
      const last = max((await storage.getAllKeys()).filter((key) => key.startsWith(prefix)));
      lastEntry = last ? parseInt(last.slice(prefix.length), 10) : 0;
      lastEditId = all
        .flatMap(([, edits]) => edits ?? [])
        .reduce((most, { editId }) => Math.max(most, editId), sender.reservedUpTo);
      return all;
    },

    /** Stores all of `edits` or none, and returns their `[name, edits]`. */
    async append(edits) {
      await reserveEditIds();
      const pace = createPacer();
      const added = [];
      for (const batch of batches(edits, ENTRY_SIZE)) {
        added.push([ENTRIES + String(++lastEntry).padStart(10, '0'), batch]);
        await pace();
      }
      const several = added.length > 1;
      if (several)
        await values.set(
          'unfinished',
          added.map(([name]) => values.keyOf(name)),
        );
      try {
        for (const [name, batch] of added) await values.set(name, batch).then(pace);
        if (several) await values.remove('unfinished');
      } catch (error) {
        await dropUnfinished();
        throw error;
      }
      return added;
    },

    rewrite: (name, edits) => (edits.length ? values.set(name, edits) : values.remove(name)),
  };
}

/**
 * `{ userId, filePath }` for each file that waits in any account's queue. It looks at the stored
 * text, so that it also finds the files of entries which this version cannot read.
 */
export async function queuedFiles(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(QUEUE_KEYS));
  return (keys.length ? await storage.multiGet(keys) : []).flatMap(([key, text]) =>
    [...text.matchAll(FILE_PATH)].map(([, filePath]) => ({ userId: key.split('/')[1], filePath })),
  );
}

/** The accounts that have unsent work on the device. */
export async function queueOwners(storage) {
  const isEntry = (key) => key.startsWith(QUEUE_KEYS) && key.includes(ENTRIES);
  return uniq((await storage.getAllKeys()).filter(isEntry).map((key) => key.split('/')[1]));
}

import { createPacer } from '../pacing.js';
import { createEntries } from '../storage/entries.js';
import { batches } from './batches.js';

const FORMAT = 1;
// Android cannot read a row of more than 2 MB back.
const ENTRY_SIZE = { count: 500, characters: 250_000 };
const IDS_RESERVED = 1000;

export const QUEUE_KEYS = 'queue/';

/** An account's write queue in AsyncStorage: numbered entries, each a list of edits. */
export function createQueueEntries({ storage, ids }, userId) {
  const entries = createEntries(storage, FORMAT);
  const root = `${QUEUE_KEYS}${userId}/`;
  const prefix = `${root}entry/`;
  const senderKey = `${root}sender`;
  // Lists the entries of a save that is under way, since iOS writes one key at a time.
  const unfinishedKey = `${root}unfinished`;
  let sender;
  let lastEntry = 0;
  let lastEditId = 0;

  async function dropUnfinished() {
    const keys = await entries.get(unfinishedKey);
    if (!keys) return;
    await storage.multiRemove(keys);
    await entries.remove(unfinishedKey);
  }

  // The server takes an edit id that it has seen for a repeat, so none may be used again.
  async function reserveEditIds() {
    if (lastEditId <= sender.reservedUpTo) return;
    const reserved = { ...sender, reservedUpTo: lastEditId + IDS_RESERVED };
    await entries.set(senderKey, reserved);
    sender = reserved;
  }

  return {
    deviceId: () => sender.deviceId,
    nextEditId: () => ++lastEditId,

    /** `[key, edits]`, oldest first. The edits of a damaged entry are null. */
    async read() {
      await dropUnfinished();
      sender = (await entries.get(senderKey)) ?? { deviceId: ids.next(), reservedUpTo: 0 };
      const all = await entries.under(prefix);
      lastEntry = Number(all.at(-1)?.[0].slice(prefix.length) ?? 0);
      lastEditId = all
        .flatMap(([, edits]) => edits ?? [])
        .reduce((most, { editId }) => Math.max(most, editId), sender.reservedUpTo);
      return all;
    },

    /** Stores all of `edits` or none, and returns their `[key, edits]`. */
    async append(edits) {
      await reserveEditIds();
      const pace = createPacer();
      const added = [];
      for (const batch of batches(edits, ENTRY_SIZE)) {
        added.push([prefix + String(++lastEntry).padStart(10, '0'), batch]);
        await pace();
      }
      const several = added.length > 1;
      if (several)
        await entries.set(
          unfinishedKey,
          added.map(([key]) => key),
        );
      try {
        for (const [key, batch] of added) await entries.set(key, batch).then(pace);
        if (several) await entries.remove(unfinishedKey);
      } catch (error) {
        await dropUnfinished();
        throw error;
      }
      return added;
    },

    rewrite: (key, edits) => (edits.length ? entries.set(key, edits) : entries.remove(key)),
  };
}

/** `{ userId, filePath }` for each file that waits in any account's queue. */
export async function queuedFiles(storage) {
  const all = await createEntries(storage, FORMAT).under(QUEUE_KEYS);
  return all.flatMap(([key, value]) =>
    [value]
      .flat()
      .filter((item) => item?.upload)
      .map(({ upload }) => ({ userId: key.split('/')[1], filePath: upload.filePath })),
  );
}

import mapValues from 'lodash/mapValues.js';
import pLimit from 'p-limit';
import { KINDS } from '../../../domain/collections.js';
import { patchedBy } from './edits.js';
import { createQueueEntries } from './queueEntries.js';

const byCollection = () => mapValues(KINDS, () => new Map());
const shownIn = (edit) => patchedBy(edit) ?? edit.collection;
const storable = ({ entry, receipt, ...edit }) => edit;

/**
 * The latest edit of each record, until the server's version of it is on the device. An edit is
 * `{ collection, editId, record, steps, baseVersion?, upload?, listed?, recovered?, rejected? }`.
 * In memory it also has its `entry` on the disk and, once the server has taken it, a `receipt`.
 * `onChange` hears the collections that look different now, and `onDrop` the edits that have left.
 */
export function createQueue({ device, log, ownerId, onChange, onDrop }) {
  const disk = createQueueEntries(device, ownerId, log);
  const inOrder = pLimit(1);
  const stored = byCollection();
  const storing = byCollection();
  const entries = new Map();
  const outdated = new Set();
  const damaged = [];

  const announce = (edits) => edits.length && onChange([...new Set(edits.map(shownIn))]);
  const latest = (edit) => stored[edit.collection].get(edit.record.id);
  const stillQueued = (edits) =>
    edits.filter((edit) => latest(edit)?.editId === edit.editId).map(latest);

  function adopt([entry, edits]) {
    entries.set(entry, edits);
    for (const edit of edits) {
      if (latest(edit)) outdated.add(latest(edit).entry);
      stored[edit.collection].set(edit.record.id, { ...edit, entry });
    }
  }

  // Oldest first, so that an edit is never removed while one that it replaced is still stored.
  const rewriteOutdated = () =>
    inOrder(async () => {
      for (const entry of [...outdated].sort()) {
        const kept = stillQueued(entries.get(entry) ?? []).filter((edit) => edit.entry === entry);
        outdated.delete(entry);
        await disk.rewrite(entry, kept.map(storable)).catch((error) => {
          outdated.add(entry);
          throw error;
        });
        if (!kept.length) entries.delete(entry);
      }
    }).catch((error) => log.error('could not tidy the queue', error));

  return {
    deviceId: disk.deviceId,
    nextEditId: disk.nextEditId,
    stillQueued,
    get: (collection, id) => storing[collection].get(id) ?? stored[collection].get(id),
    of: (collection) => new Map([...stored[collection], ...storing[collection]]),
    /** Only what is safely stored, with linked collections before those that link to them. */
    all: () => Object.values(stored).flatMap((edits) => [...edits.values()]),
    idle: () => inOrder(() => {}),

    async load() {
      for (const [entry, edits] of await disk.read()) {
        if (edits) adopt([entry, edits]);
        else damaged.push(entry);
      }
    },

    isDamaged: () => damaged.length > 0,

    dropDamaged() {
      damaged.splice(0).forEach((entry) => outdated.add(entry));
      onChange([]);
      return rewriteOutdated();
    },

    /** Shows the edits at once, and takes them back if they cannot be stored. */
    async add(edits) {
      for (const edit of edits) storing[edit.collection].set(edit.record.id, edit);
      const written = inOrder(async () => (await disk.append(edits.map(storable))).forEach(adopt));
      announce(edits);
      const failure = await written.catch((error) => error);
      for (const edit of edits) {
        const shown = storing[edit.collection];
        if (shown.get(edit.record.id) === edit) shown.delete(edit.record.id);
      }
      if (failure) {
        announce(edits);
        throw failure;
      }
      onChange([]);
      rewriteOutdated();
    },

    /** Notes the server's answers, in memory only: after a restart the edits are sent again. */
    acknowledge(edits, receiptOf) {
      for (const edit of stillQueued(edits)) {
        stored[edit.collection].set(edit.record.id, { ...edit, receipt: receiptOf(edit) });
      }
      announce(edits);
    },

    amend(edits, patchOf) {
      for (const edit of stillQueued(edits)) {
        stored[edit.collection].set(edit.record.id, { ...edit, ...patchOf(edit) });
        outdated.add(edit.entry);
      }
      announce(edits);
      return rewriteOutdated();
    },

    async drop(edits) {
      for (const edit of stillQueued(edits)) {
        stored[edit.collection].delete(edit.record.id);
        outdated.add(edit.entry);
      }
      announce(edits);
      await rewriteOutdated();
      await onDrop(edits);
    },
  };
}

import pLimit from 'p-limit';
import { createEditChains } from './editChains.js';
import { isSetAside, patchedBy } from './edits.js';
import { createQueueEntries } from './queueEntries.js';

const shownIn = (edit) => patchedBy(edit) ?? edit.collection;
const storable = ({ receipt, ...edit }) => edit;

/**
 * Every edit, until the server's version of it is on the device. docs/stored-formats.md describes
 * one. In memory it also has a `receipt`, once the server has taken it.
 *
 * `onChange(collections, added)` hears the collections that look different now, with the edits if
 * they are new ones. `onDrop` hears the edits that have left.
 */
export function createQueue({ device, log, ownerId, onChange, onDrop }) {
  const disk = createQueueEntries(device, ownerId, log);
  const inOrder = pLimit(1);
  const entries = new Map();
  const entryOf = new Map();
  const outdated = new Set();
  const damaged = [];
  const { update, ...chains } = createEditChains(({ editId }) => entryOf.has(editId));

  const announce = (edits, added) =>
    edits.length && onChange([...new Set(edits.map(shownIn))], added);
  const chainOf = ({ collection, record }) => chains.editsOf(collection, record.id);
  const stillQueued = (edits) =>
    edits.flatMap((edit) => chainOf(edit).find(({ editId }) => editId === edit.editId) ?? []);

  function remove(edit) {
    if (entryOf.has(edit.editId)) outdated.add(entryOf.get(edit.editId));
    entryOf.delete(edit.editId);
    update(edit, (chain) => chain.filter(({ editId }) => editId !== edit.editId));
  }

  function patch(edits, patchOf) {
    for (const edit of stillQueued(edits)) {
      const patched = { ...edit, ...patchOf(edit) };
      update(edit, (chain) => chain.map((each) => (each === edit ? patched : each)));
    }
    announce(edits);
  }

  const addToChains = (edits) => edits.forEach((edit) => update(edit, (chain) => [...chain, edit]));

  function adopt([entry, edits]) {
    entries.set(entry, edits);
    for (const edit of edits) {
      entryOf.set(edit.editId, entry);
      const isReplaced = ({ editId }) => editId >= edit.replacesFrom && editId < edit.editId;
      chainOf(edit).filter(isReplaced).forEach(remove);
      update(edit, (chain) => chain);
    }
  }

  // Oldest first, so that an edit is never removed while one that it replaced is still stored.
  const rewriteOutdated = () =>
    inOrder(async () => {
      for (const entry of [...outdated].sort()) {
        const kept = stillQueued(entries.get(entry) ?? []);
        outdated.delete(entry);
        await disk.rewrite(entry, kept.map(storable)).catch((error) => {
          outdated.add(entry);
          throw error;
        });
        if (!kept.length) entries.delete(entry);
      }
    }).catch((error) => log.error('could not tidy the queue', error));

  return {
    ...chains,
    deviceId: disk.deviceId,
    nextEditId: disk.nextEditId,
    stillQueued,
    idle: () => inOrder(() => {}),

    /** The edits behind `items` of `unsentItems`. */
    editsIn: (items) =>
      items.flatMap((item) =>
        chainOf(item).filter((edit) => !edit.receipt && isSetAside(edit) === isSetAside(item)),
      ),

    /** Those of `edits` that may go in one request. None overtakes an earlier edit of its record. */
    inTurn(edits) {
      const going = new Set();
      for (const edit of stillQueued(edits)) {
        const next = chainOf(edit).find(
          (each) => !each.receipt && !going.has(each) && !isSetAside(each),
        );
        if (next === edit && !edit.rejected) going.add(edit);
      }
      return [...going];
    },

    async load() {
      for (const [entry, edits] of await disk.read()) {
        if (!edits) {
          damaged.push(entry);
          continue;
        }
        addToChains(edits);
        adopt([entry, edits]);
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
      addToChains(edits);
      const written = inOrder(async () => (await disk.append(edits)).forEach(adopt));
      announce(edits, edits);
      try {
        await written;
      } catch (error) {
        edits.forEach(remove);
        announce(edits);
        throw error;
      }
      onChange([...new Set(edits.filter((edit) => 'replacesFrom' in edit).map(shownIn))]);
      rewriteOutdated();
    },

    /** Notes the server's answers, in memory only: after a restart the edits are sent again. */
    acknowledge: (edits, receiptOf) => patch(edits, (edit) => ({ receipt: receiptOf(edit) })),

    amend(edits, patchOf) {
      patch(edits, patchOf);
      for (const { editId } of edits) if (entryOf.has(editId)) outdated.add(entryOf.get(editId));
      return rewriteOutdated();
    },

    async drop(edits) {
      stillQueued(edits).forEach(remove);
      announce(edits);
      await rewriteOutdated();
      await onDrop(edits);
    },
  };
}

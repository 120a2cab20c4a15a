import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import { KINDS } from '../../../domain/collections.js';
import { isSetAside } from './edits.js';

const NONE = [];

/** One record's unsent edits as one item: the record as they leave it, their file and their refusal. */
const itemOf = (edits) => ({
  ...edits[0],
  record: edits.at(-1).record,
  upload: edits.findLast((edit) => edit.upload)?.upload,
  rejected: edits.find((edit) => edit.rejected)?.rejected,
});

/**
 * Each record's queued edits, oldest first. A list is replaced and never changed, and what waits is
 * counted as it changes, so that a save costs the same however long the queue is.
 */
export function createEditChains(isStored) {
  const chains = mapValues(KINDS, () => new Map());
  const [waiting, rejected, withFiles] = [new Map(), new Map(), new Map()];
  const withReceipts = new Map();
  const editsOf = (collection, id) => chains[collection].get(id) ?? NONE;

  return {
    editsOf,
    of: (collection) => chains[collection],
    /** Only what is safely stored, with linked collections before those that link to them. */
    all: (collections = Object.keys(chains)) =>
      collections.flatMap((name) => [...chains[name].values()].flat()).filter(isStored),
    unsentItems: () => ({ waiting: [...waiting.values()], rejected: [...rejected.values()] }),
    acknowledged: () => [...withReceipts.values()].flat(),
    hasUnsent: () => waiting.size > 0,
    hasFiles: () => withFiles.size > 0,

    /** Gives the record of `edit` the edits that `change` makes of its present ones. */
    update({ collection, record: { id } }, change) {
      const edits = change(editsOf(collection, id));
      if (edits.length > 0) chains[collection].set(id, edits);
      else chains[collection].delete(id);

      const open = edits.filter((edit) => isStored(edit) && !edit.receipt);
      const [setAside, unsent] = partition(open, isSetAside);
      const item = unsent.length > 0 ? itemOf(unsent) : null;
      const key = `${collection}/${id}`;
      const list = (items, entry) => (entry ? items.set(key, entry) : items.delete(key));
      list(rejected, item?.rejected ? item : setAside.at(-1));
      list(waiting, !item?.rejected && item);
      list(withFiles, item?.upload && !item.rejected && item);

      const taken = edits.filter(({ receipt }) => receipt);
      if (taken.length > 0) withReceipts.set(key, taken);
      else withReceipts.delete(key);
    },
  };
}

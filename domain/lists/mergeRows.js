import { differingParts } from '../sync/content.js';
import { senderOf } from '../sync/push.js';
import { listEdit } from './listEdit.js';

const MOST_KEYS = 20;

/**
 * Merges an import's rows, each as `[id of its place, row]`, into a commit that holds those places.
 * Counts the places `added` and `changed`. A `source` with a `deviceId` may arrive more than once.
 */
export function mergeRows(commit, collection, rows, source) {
  const { key, at: updatedAt, deviceId } = source;
  const device = deviceId && senderOf(commit, [deviceId]);
  const counts = { added: 0, changed: 0 };
  for (const [id, row] of rows) {
    const { record: place, lineage: { lists = [] } = {} } = commit.find(collection, id) ?? {};
    const edit = !lists.includes(key) && listEdit(collection, place, row, source);
    if (!edit) continue;

    // A device keeps its edits in order with its list only in the places that it knew to be meant.
    const sender = row.id === id ? device : undefined;
    const fields = { id, ...edit.fields };
    const { record } = commit.merge(collection, { updatedAt, sender, ...edit, fields });
    if (device) commit.annotate(collection, id, { lists: [...lists, key].slice(-MOST_KEYS) });

    if (!place || (place.deleted && !record.deleted)) counts.added++;
    else if (differingParts(collection, place, record).length > 0) counts.changed++;
  }
  return counts;
}

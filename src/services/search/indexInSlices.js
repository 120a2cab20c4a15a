import { breathe } from '../pacing.js';
import { sameItems } from '../sameItems.js';

/**
 * Indexes `size` records at a time, with a pause for the screen between them. Each index holds its
 * `records`, and one of those `before` is kept if they have not changed.
 */
export async function indexInSlices(records, index, size, before) {
  const indexes = [];
  for (let from = 0; from < records.length; from += size) {
    const [slice, old] = [records.slice(from, from + size), before[indexes.length]];
    if (old && sameItems(slice, old.records)) indexes.push(old);
    else {
      if (from) await breathe();
      indexes.push(index(slice));
    }
  }
  return indexes;
}

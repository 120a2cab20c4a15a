import { bisect } from '../../bisect.js';

const PAGE_BITS = 16;
const PAGE_ROWS = 1 << PAGE_BITS;

/**
 * Two numbers for each OSM id. A county has tens of millions of nodes, more than a Map holds, so
 * they lie in pages of typed arrays. Add every row before the first look-up.
 */
export function createPairTable(ValueArray) {
  const ids = [];
  const pairs = [];
  let count = 0;
  let sorted = true;
  let order;
  const idAt = (row) => ids[row >> PAGE_BITS][row % PAGE_ROWS];
  const rowAt = (rank) => (order ? order[rank] : rank);

  return {
    add(id, first, second) {
      const slot = count % PAGE_ROWS;
      if (slot === 0) {
        ids.push(new Float64Array(PAGE_ROWS));
        pairs.push(new ValueArray(2 * PAGE_ROWS));
      }
      if (count > 0 && id < idAt(count - 1)) sorted = false;
      const page = count++ >> PAGE_BITS;
      ids[page][slot] = id;
      pairs[page][2 * slot] = first;
      pairs[page][2 * slot + 1] = second;
    },

    get(id) {
      if (!sorted) {
        order ??= new Uint32Array(count).map((_, row) => row).sort((a, b) => idAt(a) - idAt(b));
      }
      const rank = bisect(0, count, (at) => idAt(rowAt(at)) < id);
      const row = rowAt(rank);
      if (rank === count || idAt(row) !== id) return undefined;
      const page = pairs[row >> PAGE_BITS];
      return [page[2 * (row % PAGE_ROWS)], page[2 * (row % PAGE_ROWS) + 1]];
    },
  };
}

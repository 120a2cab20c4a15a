import { bisect } from '../../bisect.js';

const PAGE_BITS = 16;
const PAGE_ROWS = 1 << PAGE_BITS;

const pairAt = ({ pairs }, slot) => [pairs[2 * slot], pairs[2 * slot + 1]];

/**
 * Two numbers for each OSM id. A county has tens of millions of nodes, more than a Map holds, so
 * they lie in pages of typed arrays. Add every row before the first look-up.
 */
export function createPairTable(ValueArray) {
  const pages = [];
  const lastIds = [];
  let count = 0;
  let sorted = true;

  function add(id, first, second) {
    const slot = count % PAGE_ROWS;
    if (slot === 0) {
      pages.push({
        ids: new Float64Array(PAGE_ROWS).fill(Infinity),
        pairs: new ValueArray(2 * PAGE_ROWS),
      });
    }
    if (id < lastIds.at(-1)) sorted = false;
    const page = count++ >> PAGE_BITS;
    const { ids, pairs } = pages[page];
    lastIds[page] = id;
    ids[slot] = id;
    pairs[2 * slot] = first;
    pairs[2 * slot + 1] = second;
  }

  function sortRows() {
    const unsorted = pages.splice(0);
    const idAt = (row) => unsorted[row >> PAGE_BITS].ids[row % PAGE_ROWS];
    const rows = new Uint32Array(count).map((_, row) => row).sort((a, b) => idAt(a) - idAt(b));
    lastIds.length = 0;
    count = 0;
    sorted = true;
    for (const row of rows) add(idAt(row), ...pairAt(unsorted[row >> PAGE_BITS], row % PAGE_ROWS));
  }

  function get(id) {
    if (!sorted) sortRows();
    const page = pages[bisect(lastIds, id)];
    if (!page) return undefined;
    const slot = bisect(page.ids, id);
    return page.ids[slot] === id ? pairAt(page, slot) : undefined;
  }

  return { add, get };
}

import { bisect } from '../../bisect.js';

const PAGE_BITS = 16;
const PAGE_ROWS = 1 << PAGE_BITS;

/** Holds a full page's ids as differences from its first, which halves them if they lie close. */
function shrink(page) {
  const [first] = page.ids;
  if (page.ids.at(-1) - first >= 2 ** 32) return;
  page.ids = new Uint32Array(page.ids.map((id) => id - first));
  page.base = first;
}

const idAt = ({ base, ids }, slot) => base + ids[slot];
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
      if (sorted && count > 0) shrink(pages.at(-1));
      pages.push({
        base: 0,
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
    const idOf = (row) => idAt(unsorted[row >> PAGE_BITS], row % PAGE_ROWS);
    const rows = new Uint32Array(count).map((_, row) => row).sort((a, b) => idOf(a) - idOf(b));
    lastIds.length = 0;
    count = 0;
    sorted = true;
    for (const row of rows) add(idOf(row), ...pairAt(unsorted[row >> PAGE_BITS], row % PAGE_ROWS));
  }

  function get(id) {
    if (!sorted) sortRows();
    const page = pages[bisect(lastIds, id)];
    if (!page) return undefined;
    const slot = bisect(page.ids, id - page.base);
    return idAt(page, slot) === id ? pairAt(page, slot) : undefined;
  }

  return { add, get };
}

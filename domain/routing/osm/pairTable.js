import { bisect } from '../../bisect.js';

const PAGE_BITS = 16;
const PAGE_ROWS = 1 << PAGE_BITS;

const LARGEST_SLAB_BYTES = 1 << 26;

/** Cuts typed arrays from ever larger buffers. Unlike many small ones, these go back to the system. */
function createSlabs() {
  let [slab, used] = [new ArrayBuffer(0), 0];
  return (Type, length) => {
    const bytes = length * Type.BYTES_PER_ELEMENT;
    if (used + bytes > slab.byteLength) {
      slab = new ArrayBuffer(Math.min(LARGEST_SLAB_BYTES, Math.max(bytes, 8 * slab.byteLength)));
      used = 0;
    }
    return new Type(slab, (used += bytes) - bytes, length);
  };
}

/** Holds a full page's ids as differences from its first, which halves them if they lie close. */
function close(page, sorted, allocate) {
  const { ids } = page;
  const narrow = sorted && ids.at(-1) - ids[0] < 2 ** 32;
  page.base = narrow ? ids[0] : 0;
  page.ids = allocate(narrow ? Uint32Array : Float64Array, PAGE_ROWS);
  for (let slot = 0; slot < PAGE_ROWS; slot++) page.ids[slot] = ids[slot] - page.base;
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
  const allocate = createSlabs();
  const openIds = new Float64Array(PAGE_ROWS);
  let count = 0;
  let sorted = true;
  let last = { id: NaN, page: null, slot: 0 };

  function add(id, first, second) {
    const slot = count % PAGE_ROWS;
    if (slot === 0) {
      if (count > 0) close(pages.at(-1), sorted, allocate);
      pages.push({
        base: 0,
        ids: openIds.fill(Infinity),
        pairs: allocate(ValueArray, 2 * PAGE_ROWS),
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
    close(pages.at(-1), sorted, allocate);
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
    // The nodes of a way were mostly made in one go, so the next lies as far on as its id does.
    const guess = last.slot + (id - last.id);
    if (guess >= 0 && guess < PAGE_ROWS && idAt(last.page, guess) === id)
      return pairAt(last.page, guess);
    const page = pages[bisect(lastIds, id)];
    if (!page) return undefined;
    const slot = bisect(page.ids, id - page.base);
    if (idAt(page, slot) !== id) return undefined;
    last = { id, page, slot };
    return pairAt(page, slot);
  }

  return { add, get };
}

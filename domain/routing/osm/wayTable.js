import { createPairTable } from './pairTable.js';

const PAGE_REFS = 1 << 16;

/** The node ids of every way, outside the heap. A way that was clipped off has none. */
export function createWayTable() {
  const places = createPairTable(Uint32Array);
  const pages = [];
  let used = Infinity;

  function add({ id, refs }) {
    if (used + refs.length >= PAGE_REFS) {
      pages.push(new Float64Array(Math.max(PAGE_REFS, refs.length)));
      used = 0;
    }
    pages.at(-1).set(refs, used);
    places.add(id, (pages.length - 1) * PAGE_REFS + used, refs.length);
    used += refs.length;
  }

  function refsOf(id) {
    const [at, count] = places.get(id) ?? [];
    if (!count) return [];
    const start = at % PAGE_REFS;
    return Array.from(pages[Math.floor(at / PAGE_REFS)].subarray(start, start + count));
  }

  return { add, refsOf };
}

import { PbfReader, PbfWriter } from 'pbf';
import { createPairTable } from './pairTable.js';

const PAGE_BYTES = 1 << 20;
const LONGEST_VARINT = 10;

/**
 * The node ids of every way, as varint differences outside the heap. Add every way before the first
 * look-up. A way that was clipped off has no nodes.
 */
export function createWayTable() {
  const places = createPairTable(Uint32Array);
  const pages = [];
  let writer;

  function add({ id, refs }) {
    const needed = (refs.length + 2) * LONGEST_VARINT;
    if (!writer || writer.pos + needed > PAGE_BYTES) {
      const bytes = new Uint8Array(Math.max(PAGE_BYTES, needed));
      writer = new PbfWriter(bytes);
      pages.push(new PbfReader(bytes));
    }
    places.add(id, pages.length - 1, writer.pos);
    writer.writeVarint(refs.length);
    refs.forEach((ref, at) => writer.writeSVarint(at > 0 ? ref - refs[at - 1] : ref));
  }

  function refsOf(id) {
    const place = places.get(id);
    if (!place) return [];
    const reader = pages[place[0]];
    reader.pos = place[1];
    const refs = new Array(reader.readVarint());
    for (let at = 0, ref = 0; at < refs.length; at++) refs[at] = ref += reader.readSVarint();
    return refs;
  }

  return { add, refsOf };
}

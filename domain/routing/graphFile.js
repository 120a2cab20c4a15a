import Flatbush from 'flatbush';
import max from 'lodash/max.js';
import { Problem } from '../Problem.js';

/*
 * A road graph file is used where it lies in memory. It holds four 32-bit words (magic, version,
 * header length, file length), a JSON header, and the sections, each a little-endian typed array.
 *
 * An edge is a stretch of road between two nodes. Arc `2 * edge` drives it forward and arc
 * `2 * edge + 1` backward, so `arc ^ 1` is the way back and `tails[arc ^ 1]` the node it leads to.
 *
 * By node: places (x, y), marks, landmarks, firstArc (into arcs, all those whose tail it is)
 * By arc:  tails, headings (on leaving its tail)
 * By edge: edgeIds (in the whole extract, rising), costs, kindOf, nameOf, firstBend (into bends),
 *          boxes (a Flatbush index)
 */
const MAGIC = 0x47524443; // "CDRG"
const VERSION = 1;
const LEAD_BYTES = 16;
const ARRAYS = { Uint8Array, Uint16Array, Uint32Array, Int32Array };

export const LANDMARKS = 22;

// A node's mark. The bits from GATE_SHIFT up number its gate, 0 for none.
export const TURNING = 1;
export const RESTRICTED = 2;
export const BORDER = 4;
export const GATE_SHIFT = 3;

const aligned = (bytes) => Math.ceil(bytes / 8) * 8;

function narrowest(numbers) {
  const highest = max(numbers) ?? 0;
  if (highest <= 0xff) return Uint8Array.from(numbers);
  return (highest <= 0xffff ? Uint16Array : Uint32Array).from(numbers);
}

/** A section given as a plain list is stored in the narrowest unsigned type that holds it. */
export function writeGraph(facts, sections) {
  let end = 0;
  const placed = Object.entries(sections).map(([name, values]) => {
    const array = Array.isArray(values) ? narrowest(values) : values;
    const offset = end;
    end += aligned(array.byteLength);
    return { array, offset, entry: [name, array.constructor.name, offset, array.length] };
  });
  const layout = placed.map(({ entry }) => entry);
  const header = new TextEncoder().encode(JSON.stringify({ ...facts, layout }));
  const start = aligned(LEAD_BYTES + header.length);
  const bytes = new Uint8Array(start + end);
  new Uint32Array(bytes.buffer).set([MAGIC, VERSION, header.length, bytes.length]);
  bytes.set(header, LEAD_BYTES);
  for (const { array, offset } of placed) bytes.set(new Uint8Array(array.buffer), start + offset);
  return bytes;
}

export function loadGraph(file) {
  const bytes = file.byteOffset % 8 === 0 ? file : new Uint8Array(file);
  const { buffer, byteOffset } = bytes;
  const lead = bytes.length < LEAD_BYTES ? [] : new Uint32Array(buffer, byteOffset, 4);
  const [magic, version, headerLength, fileLength] = lead;
  if (magic !== MAGIC || fileLength !== bytes.length) throw new Problem('roads_damaged');
  if (version !== VERSION) throw new Problem('roads_version');

  const header = bytes.subarray(LEAD_BYTES, LEAD_BYTES + headerLength);
  const { layout, ...graph } = JSON.parse(new TextDecoder().decode(header));
  const start = byteOffset + aligned(LEAD_BYTES + headerLength);
  for (const [name, type, offset, length] of layout) {
    graph[name] = new ARRAYS[type](buffer, start + offset, length);
  }
  graph.index = graph.boxes.length > 0 ? Flatbush.from(buffer, graph.boxes.byteOffset) : null;
  return graph;
}

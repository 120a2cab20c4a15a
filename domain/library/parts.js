/**
 * A file of numbered parts, any of which can be read without the rest. It starts with
 * little-endian 32-bit numbers: a mark, the format's version, the count of parts, where each part
 * starts and where the last one ends. Page texts, page previews and the word index are kept so.
 */
import { startsOf } from '../bisect.js';
import { Problem } from '../Problem.js';

const MARK = 0x50445243; // "CRDP"
const VERSION = 1;
const offsetAt = (part) => 12 + 4 * part;

const damaged = () => new Problem('document_damaged', 'The file of parts is damaged');

const bytesOf = (part) =>
  typeof part === 'string'
    ? new TextEncoder().encode(part)
    : new Uint8Array(part.buffer, part.byteOffset, part.byteLength);

/** Each part is a string or a typed array. */
export function packParts(parts) {
  const bodies = parts.map(bytesOf);
  const offsets = startsOf(bodies, offsetAt(parts.length + 1));
  const bytes = new Uint8Array(offsets.at(-1));
  const header = new DataView(bytes.buffer);
  [MARK, VERSION, parts.length, ...offsets].forEach((n, i) => header.setUint32(4 * i, n, true));
  bodies.forEach((body, part) => bytes.set(body, offsets[part]));
  return bytes;
}

async function readNumbers(read, offset, count) {
  const bytes = await read({ offset, length: 4 * count });
  if (bytes.length < 4 * count) throw damaged();
  const numbers = new DataView(bytes.buffer, bytes.byteOffset);
  return Array.from({ length: count }, (_, i) => numbers.getUint32(4 * i, true));
}

/** Where every part starts, or part number `only`, and where the last of them ends. */
export async function readOffsets(read, only) {
  const [mark, version, total] = await readNumbers(read, 0, 3);
  if (mark !== MARK || version !== VERSION || only >= total) throw damaged();
  const count = only === undefined ? total : 1;
  const offsets = await readNumbers(read, offsetAt(only ?? 0), count + 1);
  if (offsets.some((offset, i) => offset < offsets[i - 1])) throw damaged();
  return offsets;
}

/** The bytes of every part, or of part number `only`, through `read({ offset, length })`. */
export async function readParts(read, only) {
  const offsets = await readOffsets(read, only);
  const [offset, length] = [offsets[0], offsets.at(-1) - offsets[0]];
  const body = length ? await read({ offset, length }) : new Uint8Array();
  if (body.length < length) throw damaged();
  return offsets.slice(1).map((end, i) => body.subarray(offsets[i] - offset, end - offset));
}

/** A reader of the bytes that follow the last part, or null if there are none. */
export async function readerAfterParts(read) {
  const end = (await readOffsets(read)).at(-1);
  // Starts inside the file, where every reader can.
  const { length: bytes } = await read({ offset: end - 1, length: 2 });
  return bytes < 2 ? null : ({ offset, length }) => read({ offset: end + offset, length });
}

/** A copy, which is aligned as typed arrays need and lets go of the file's bytes. */
export const bufferOfPart = (bytes) => new Uint8Array(bytes).buffer;

export const textOfPart = (bytes) => new TextDecoder().decode(bytes);

export const readerOf =
  (bytes) =>
  ({ offset, length }) =>
    bytes.subarray(offset, offset + length);

import crc32 from 'crc-32';
import { Inflate } from 'fflate';
import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import { Problem } from './Problem.js';

// fflate's own ZIP readers want the whole archive in memory, or trust the sizes that it claims.
// So the directory is read here, by the offsets of PKWARE's APPNOTE 4.3, and fflate inflates.

const MAX_UNPACKED_MB = 100;

const MIB = 1024 * 1024;
const END_MARK = 0x06054b50;
const END_64_MARK = 0x06064b50;
const ENTRY_MARK = 0x02014b50;
const END_WITHIN_BYTES = 66_000;
const MAX_DIRECTORY_BYTES = 8 * MIB;
const IN_ZIP_64 = 0xffffffff;
const SLICE_BYTES = 32_768;
const [STORED, DEFLATED] = [0, 8];
const [LOCKED, UTF_8_NAME] = [0x1, 0x800];
const NOT_A_FILE = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

// Windows writes names in DOS code page 850, which no TextDecoder knows. This is its upper half.
const DOS_LETTERS =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´-±‗¾¶§÷¸°¨·¹³²■ ';

const damaged = () => new Problem('archive_damaged', 'The archive is damaged or cut off');
const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function nameOf(bytes, flags) {
  // macOS writes UTF-8 without saying so.
  const text = new TextDecoder().decode(bytes);
  if (flags & UTF_8_NAME || !text.includes('\ufffd')) return text.normalize();
  return Array.from(bytes, (byte) => DOS_LETTERS[byte - 128] ?? String.fromCharCode(byte)).join('');
}

function findDirectory(tail) {
  let end = tail.byteLength - 22;
  while (tail.getUint32(end, true) !== END_MARK) end--;
  const end64 = end - 76;
  const is64 = end64 >= 0 && tail.getUint32(end64, true) === END_64_MARK;
  return {
    length: is64 ? read64(tail, end64 + 40) : tail.getUint32(end + 12, true),
    offset: is64 ? read64(tail, end64 + 48) : tail.getUint32(end + 16, true),
  };
}

const read64 = (view, at) => view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

function entriesIn(directory) {
  const view = viewOf(directory);
  const short = (at) => view.getUint16(at, true);
  const entries = [];
  for (let at = 0; at < directory.length;) {
    if (view.getUint32(at, true) !== ENTRY_MARK) throw damaged();
    const nameEnd = at + 46 + short(at + 28);
    const extraEnd = nameEnd + short(at + 30);
    let extra = nameEnd;
    while (extra + 4 <= extraEnd && short(extra) !== 1) extra += 4 + short(extra + 2);
    let wide = 0;
    const [sizeBytes, packedBytes, offset] = [24, 20, 42]
      .map((field) => view.getUint32(at + field, true))
      .map((value) => (value === IN_ZIP_64 ? read64(view, extra + 4 + 8 * wide++) : value));
    const flags = short(at + 8);
    entries.push({
      path: nameOf(directory.subarray(at + 46, nameEnd), flags).replaceAll('\\', '/'),
      locked: Boolean(flags & LOCKED),
      method: short(at + 10),
      crc: view.getUint32(at + 16, true),
      sizeBytes,
      packedBytes,
      offset,
    });
    at = extraEnd + short(at + 32);
  }
  return entries;
}

async function* unpack(read, { locked, method, crc, sizeBytes, packedBytes, offset }) {
  if (locked || (method !== STORED && method !== DEFLATED))
    throw new Problem('archive_locked', 'The archive has a password or an unusual compression');
  const header = viewOf(await read({ offset, length: 30 }));
  const start = offset + 30 + header.getUint16(26, true) + header.getUint16(28, true);
  const unpacked = [];
  const append = (piece) => piece.length > 0 && unpacked.push(piece);
  const stream = method === STORED ? { push: append } : new Inflate(append);
  // A blank scan packs a thousand to one, so it is fed in smaller slices.
  const slice = clamp(Math.ceil((MIB * packedBytes) / (sizeBytes + 1)), 1024, SLICE_BYTES);
  let [filled, sum] = [0, 0];
  for (let at = 0; at < packedBytes; at += slice) {
    const length = Math.min(slice, packedBytes - at);
    stream.push(await read({ offset: start + at, length }), at + length === packedBytes);
    for (const piece of unpacked.splice(0)) {
      if ((filled += piece.length) > sizeBytes) throw damaged();
      sum = crc32.buf(piece, sum);
      yield piece;
    }
  }
  if (filled !== sizeBytes || sum >>> 0 !== crc) throw damaged();
}

async function* piecesOf(file, entry) {
  try {
    yield* unpack(file.read, entry);
  } catch (error) {
    asProblem(error);
  }
}

async function wholeOf(file, entry) {
  const bytes = new Uint8Array(entry.sizeBytes);
  let filled = 0;
  for await (const piece of piecesOf(file, entry)) {
    bytes.set(piece, filled);
    filled += piece.length;
  }
  return bytes;
}

async function readDirectory({ sizeBytes, read }) {
  const length = Math.min(sizeBytes, END_WITHIN_BYTES);
  const range = findDirectory(viewOf(await read({ offset: sizeBytes - length, length })));
  if (range.length > MAX_DIRECTORY_BYTES || range.offset + range.length > sizeBytes)
    throw damaged();
  return entriesIn(await read(range));
}

function asProblem(error) {
  throw error instanceof Problem ? error : damaged();
}

/** Bytes in memory, in the shape of a picked file. */
export const fileOfBytes = (bytes) => ({
  sizeBytes: bytes.length,
  read: async ({ offset, length }) => bytes.subarray(offset, offset + length),
});

/**
 * The files of a ZIP archive, as `[{ path, sizeBytes, read(), pieces() }]`, without folders and
 * what systems leave in them. `pieces()` fails at its end if the checksum is wrong. `file` is
 * `{ sizeBytes, read({ offset, length }) }`, and is never read whole. An archive that unpacks to
 * more than `limitMb` is refused before any of it is unpacked.
 */
export async function openArchive(file, { limitMb = MAX_UNPACKED_MB } = {}) {
  const entries = await readDirectory(file).catch(asProblem);
  if (sumBy(entries, 'sizeBytes') > limitMb * MIB) {
    const message = `The archive is larger than ${limitMb} MB when unpacked`;
    throw new Problem('archive_too_large', message, { limitMb });
  }
  return entries
    .filter(({ path }) => !NOT_A_FILE.test(path))
    .map((entry) => ({
      path: entry.path,
      sizeBytes: entry.sizeBytes,
      read: () => wholeOf(file, entry),
      pieces: () => piecesOf(file, entry),
    }));
}

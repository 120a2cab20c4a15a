import memoize from 'lodash/memoize.js';
import without from 'lodash/without.js';
import pLimit from 'p-limit';
import { CHUNK_BYTES } from '../../../domain/blobs.js';
import { Problem } from '../../../domain/Problem.js';
import { breathe } from '../pacing.js';
import { fetchRange } from './fetchRange.js';
import { writeWhole } from './sealedFiles.js';

const damagedCopyOf = (path) => `parts/${path}/damaged`;

/** Downloads in checked ranges, which resume where they broke off and never sit whole in memory. */
export function createTransfers({ device, api }) {
  const { files } = device;
  const laneOf = memoize(() => pLimit(1));
  const has = async (path, blob) => (await files.size(path)) === blob.sizeBytes;
  const matches = async (bytes, blob, index) => (await device.digest(bytes)) === blob.chunks[index];
  const chunkOf = (path, index) =>
    files.read(path, { offset: index * CHUNK_BYTES, length: CHUNK_BYTES });

  /** Takes a chunk from the damaged copy if it is sound there, and resolves to the new offset. */
  async function salvageChunk({ blob, path }, part, offset) {
    const index = offset / CHUNK_BYTES;
    if (!Number.isInteger(index)) return null;
    const bytes = await chunkOf(damagedCopyOf(path), index).catch(() => null);
    if (!bytes || !(await matches(bytes, blob, index))) return null;
    await files.append(part, bytes);
    await breathe();
    return offset + bytes.length;
  }

  async function fetchChunk(request, part, offset) {
    const { blob } = request;
    const index = Math.floor(offset / CHUNK_BYTES);
    const end = Math.min((index + 1) * CHUNK_BYTES, blob.sizeBytes);
    const range = { start: offset, end, aside: `${part}.${offset}` };
    const bytes = await fetchRange({ files, api }, request, range);
    // An append that was cut short left the start of this chunk, so it is checked once it is whole.
    const begun = offset % CHUNK_BYTES > 0;
    if (!begun && !(await matches(bytes, blob, index))) throw new Problem('file_damaged');
    await files.append(part, bytes);
    if (!begun || (await matches(await chunkOf(part, index), blob, index))) return end;
    await files.remove(part);
    return 0;
  }

  async function fetchInRanges(request, part) {
    const { blob, path, onProgress } = request;
    let offset = await files.size(part);
    if (offset === null || offset > blob.sizeBytes) {
      const left = (await files.list(`parts/${path}`)).map((name) => `parts/${path}/${name}`);
      for (const each of without(left, damagedCopyOf(path))) await files.remove(each);
      await files.write(part, new Uint8Array());
      offset = 0;
    }
    while (offset < blob.sizeBytes) {
      offset =
        (await salvageChunk(request, part, offset)) ?? (await fetchChunk(request, part, offset));
      onProgress?.(offset);
    }
  }

  /** A file without a `blob` has no known size or hash, and comes in one piece. */
  async function download(request) {
    const { blob, path, route, signal } = request;
    if (blob && (await has(path, blob))) return;
    const part = `parts/${path}/${blob?.sha256 ?? 'whole'}`;
    if (blob) await fetchInRanges(request, part);
    else await writeWhole(device, part, await api.bytes(route, { signal }));
    await files.remove(path);
    await files.move(part, path);
    await files.remove(`parts/${path}`);
  }

  async function setAside(path) {
    const sizeBytes = await files.size(path);
    if (sizeBytes === null) return;
    await files.remove(`parts/${path}`);
    // The copy must not take the room that the mended file needs.
    if ((await files.freeBytes()) > 2 * sizeBytes) await files.move(path, damagedCopyOf(path));
    else await files.remove(path);
  }

  return {
    has,
    download: (request) => laneOf(request.path)(() => download(request)),
    verify: async (path, blob) =>
      (await has(path, blob)) && (await files.hash(path)) === blob.sha256,
    /** Takes a damaged file out of use. Its next download fetches only the ranges that are wrong. */
    setAside: (path) => laneOf(path)(() => setAside(path)),
    /** The names in `dir` whose download has begun and not ended. */
    unfinished: (dir) => files.list(`parts/${dir}`),
    arrivedBytes: async (path) =>
      (await files.usedBytes(`parts/${path}`)) - ((await files.size(damagedCopyOf(path))) ?? 0),
    discard: (path) =>
      laneOf(path)(() => Promise.all([files.remove(path), files.remove(`parts/${path}`)])),
  };
}

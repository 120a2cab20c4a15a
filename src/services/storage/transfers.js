import memoize from 'lodash/memoize.js';
import pLimit from 'p-limit';
import { CHUNK_BYTES } from '../../../domain/blobs.js';
import { Problem } from '../../../domain/Problem.js';
import { fetchRange } from './fetchRange.js';
import { writeWhole } from './sealedFiles.js';

/** Downloads in checked ranges, which resume where they broke off and never sit whole in memory. */
export function createTransfers({ device, api }) {
  const { files } = device;
  const laneOf = memoize(() => pLimit(1));
  const has = async (path, blob) => (await files.size(path)) === blob.sizeBytes;
  const matches = async (bytes, blob, index) => (await device.digest(bytes)) === blob.chunks[index];
  const chunkOf = (path, index) =>
    files.read(path, { offset: index * CHUNK_BYTES, length: CHUNK_BYTES });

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
      await files.remove(`parts/${path}`);
      await files.write(part, new Uint8Array());
      offset = 0;
    }
    while (offset < blob.sizeBytes) {
      offset = await fetchChunk(request, part, offset);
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

  return {
    has,
    download: (request) => laneOf(request.path)(() => download(request)),
    async verify(path, blob) {
      if (!(await has(path, blob))) return false;
      for (const index of blob.chunks.keys()) {
        if (!(await matches(await chunkOf(path, index), blob, index))) return false;
      }
      return true;
    },
    /** The names in `dir` whose download has begun and not ended. */
    unfinished: (dir) => files.list(`parts/${dir}`),
    arrivedBytes: (path) => files.usedBytes(`parts/${path}`),
    discard: (path) =>
      laneOf(path)(() => Promise.all([files.remove(path), files.remove(`parts/${path}`)])),
  };
}

import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';
import { Problem } from '../../domain/Problem.js';

export const sliceOf = (bytes, { offset = 0, length = Infinity } = {}) =>
  new Uint8Array(bytes.subarray(offset, offset + length));

/** Files in memory. `entries` maps each path to its Buffer, for tests that damage one. */
export function createFakeFiles(disk) {
  const entries = new Map();
  const under = (dir) => [...entries.keys()].filter((path) => !dir || path.startsWith(`${dir}/`));
  const stored = (path) => {
    if (!entries.has(path)) throw new Problem('file_missing', `${path} is missing`);
    return entries.get(path);
  };
  const fitting = (content) => {
    const bytes = Buffer.from(content);
    if (bytes.length > disk.freeBytes) throw new Problem('storage_full');
    return bytes;
  };

  return {
    entries,
    size: async (path) => entries.get(path)?.length ?? null,
    list: async (dir) => [
      ...new Set(under(dir).map((path) => path.slice(dir ? dir.length + 1 : 0).split('/')[0])),
    ],
    read: async (path, range) => sliceOf(stored(path), range),
    readText: async (path) => stored(path).toString(),
    write: async (path, content) => void entries.set(path, fitting(content)),
    async append(path, bytes) {
      entries.set(path, Buffer.concat([entries.get(path) ?? Buffer.alloc(0), fitting(bytes)]));
    },
    async copy(from, to) {
      const bytes = stored(from);
      if (entries.has(to)) throw new Problem('file_exists', `${to} exists`);
      entries.set(to, fitting(bytes));
    },
    async move(from, to) {
      const bytes = stored(from);
      if (entries.has(to)) throw new Problem('file_exists', `${to} exists`);
      entries.set(to, bytes);
      entries.delete(from);
    },
    remove: async (path) => [path, ...under(path)].forEach((each) => entries.delete(each)),
    usedBytes: async (dir) => sumBy(under(dir), (path) => entries.get(path).length),
    freeBytes: async () => disk.freeBytes,
    uri: async (path) => stored(path) && `file:///documents/${path}`,
    hash: async (path) => createHash('sha256').update(stored(path)).digest('hex'),
  };
}

import { createStore, delMany, entries, set } from 'idb-keyval';
import sumBy from 'lodash/sumBy.js';
import { Problem } from '../../domain/Problem.js';
import { SCRATCH } from '../../src/services/storage/scratch.js';
import { switches } from '../panel/switches.js';

const disk = createStore('cordon-files', 'blobs');
// Every file by its path. A blob is only a handle to bytes that the browser keeps.
const blobs = new Map();
const loaded = entries(disk).then((stored) => stored.forEach((entry) => blobs.set(...entry)));
const urls = new Map();
// Reading a blob is a call to another process, which costs more than a small file's bytes.
const SMALL_BYTES = 64_000;
const smallContents = new WeakMap();

const find = (path) => loaded.then(() => blobs.get(path));
const under = (dir) =>
  loaded.then(() => [...blobs.keys()].filter((path) => !dir || path.startsWith(`${dir}/`)));

function fitting(content) {
  const blob = new Blob([content]);
  if (blob.size > switches.getState().freeBytes) throw new Problem('storage_full');
  return blob;
}

function forgetUrl(path) {
  URL.revokeObjectURL(urls.get(path));
  urls.delete(path);
}

/** A file in the scratch folder need not outlast the page. */
async function put(path, change) {
  await loaded;
  const blob = change(blobs.get(path));
  blobs.set(path, blob);
  forgetUrl(path);
  if (!path.startsWith(`${SCRATCH}/`)) await set(path, blob, disk);
}

export async function blobAt(path) {
  const blob = await find(path);
  if (!blob) throw new Problem('file_missing', `${path} is missing`);
  return blob;
}

async function blobFor(from, to) {
  const blob = await blobAt(from);
  if (await find(to)) throw new Problem('file_exists', `${to} exists`);
  return blob;
}

export async function bytesOf(blob, { offset = 0, length = blob.size } = {}) {
  if (blob.size > SMALL_BYTES)
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  if (!smallContents.has(blob)) smallContents.set(blob, await blob.arrayBuffer());
  return new Uint8Array(smallContents.get(blob).slice(offset, offset + length));
}

export async function digest(bytes) {
  const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const files = {
  size: async (path) => (await find(path))?.size ?? null,
  list: async (dir) => [
    ...new Set(
      (await under(dir)).map((path) => path.slice(dir ? dir.length + 1 : 0).split('/')[0]),
    ),
  ],
  read: async (path, range) => bytesOf(await blobAt(path), range),
  readText: async (path) => (await blobAt(path)).text(),
  write: (path, content) => put(path, () => fitting(content)),
  append: (path, bytes) => put(path, (before = '') => new Blob([before, fitting(bytes)])),
  /** As on Android, a copy costs all its bytes. */
  copy: async (from, to) => files.write(to, await bytesOf(await blobFor(from, to))),
  async move(from, to) {
    const blob = await blobFor(from, to);
    await put(to, () => blob);
    await files.remove(from);
  },
  async remove(path) {
    const paths = [path, ...(await under(path))].filter((each) => blobs.delete(each));
    paths.forEach(forgetUrl);
    if (paths.length > 0) await delMany(paths, disk);
  },
  usedBytes: async (dir) => sumBy(await Promise.all((await under(dir)).map(find)), 'size'),
  freeBytes: async () => switches.getState().freeBytes,
  async uri(path) {
    const blob = await blobAt(path);
    if (!urls.has(path)) urls.set(path, URL.createObjectURL(blob));
    return urls.get(path);
  },
  hash: async (path) => digest(await files.read(path)),
};

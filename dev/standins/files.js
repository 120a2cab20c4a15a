import { createStore, delMany, entries, set } from 'idb-keyval';
import sumBy from 'lodash/sumBy.js';
import { Problem } from '../../domain/Problem.js';
import { SCRATCH } from '../../src/services/storage/scratch.js';
import { switches } from '../panel/switches.js';

const disk = createStore('cordon-files', 'blobs');
// Every file by its path: a small one as its bytes, and a large one as a blob, which is only a handle
// to bytes that the browser keeps. Each use of a blob is a call to another process.
const contents = new Map();
const SMALL_BYTES = 64_000;
const loaded = entries(disk).then((stored) => stored.forEach((entry) => contents.set(...entry)));
const urls = new Map();

const find = (path) => loaded.then(() => contents.get(path));
const under = (dir) =>
  loaded.then(() => [...contents.keys()].filter((path) => !dir || path.startsWith(`${dir}/`)));
const sizeOf = (content) => content?.size ?? content?.length ?? null;

function fitting(content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  if (bytes.length > switches.getState().freeBytes) throw new Problem('storage_full');
  return bytes.length > SMALL_BYTES ? new Blob([bytes]) : new Uint8Array(bytes);
}

function forgetUrl(path) {
  URL.revokeObjectURL(urls.get(path));
  urls.delete(path);
}

/** A file in the scratch folder need not outlast the page. */
async function put(path, change) {
  await loaded;
  const content = change(contents.get(path));
  contents.set(path, content);
  forgetUrl(path);
  if (!path.startsWith(`${SCRATCH}/`)) await set(path, content, disk);
}

async function contentAt(path) {
  const content = await find(path);
  if (!content) throw new Problem('file_missing', `${path} is missing`);
  return content;
}

async function contentFor(from, to) {
  const content = await contentAt(from);
  if (await find(to)) throw new Problem('file_exists', `${to} exists`);
  return content;
}

export async function bytesOf(content, { offset = 0, length = sizeOf(content) } = {}) {
  const part = content.slice(offset, offset + length);
  return part instanceof Blob ? new Uint8Array(await part.arrayBuffer()) : part;
}

export async function digest(bytes) {
  const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const files = {
  size: async (path) => sizeOf(await find(path)),
  list: async (dir) => [
    ...new Set(
      (await under(dir)).map((path) => path.slice(dir ? dir.length + 1 : 0).split('/')[0]),
    ),
  ],
  read: async (path, range) => bytesOf(await contentAt(path), range),
  readText: async (path) => new TextDecoder().decode(await files.read(path)),
  write: (path, content) => put(path, () => fitting(content)),
  append: (path, bytes) =>
    put(path, (before) => (sizeOf(before) ? new Blob([before, fitting(bytes)]) : fitting(bytes))),
  /** As on Android, a copy costs all its bytes. */
  copy: async (from, to) => files.write(to, await bytesOf(await contentFor(from, to))),
  async move(from, to) {
    const content = await contentFor(from, to);
    await put(to, () => content);
    await files.remove(from);
  },
  async remove(path) {
    const paths = [path, ...(await under(path))].filter((each) => contents.delete(each));
    paths.forEach(forgetUrl);
    if (paths.length > 0) await delMany(paths, disk);
  },
  usedBytes: async (dir) => sumBy(await Promise.all((await under(dir)).map(find)), sizeOf),
  freeBytes: async () => switches.getState().freeBytes,
  async uri(path) {
    const content = await contentAt(path);
    if (!urls.has(path)) urls.set(path, URL.createObjectURL(new Blob([content])));
    return urls.get(path);
  },
  hash: async (path) => digest(await files.read(path)),
};

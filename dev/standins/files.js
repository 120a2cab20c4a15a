import { createStore, delMany, get, getMany, promisifyRequest, set, update } from 'idb-keyval';
import sumBy from 'lodash/sumBy.js';
import { Problem } from '../../domain/Problem.js';
import { SCRATCH } from '../../src/services/storage/scratch.js';
import { switches } from '../panel/switches.js';
import { awaitUplink, untilCut } from './network.js';

const blobs = createStore('cordon-files', 'blobs');
const urls = new Map();
// A copy in the scratch folder need not outlast the page, so it shares its original's bytes.
const passing = new Map();
const find = async (path) => passing.get(path) ?? get(path, blobs);

const storedUnder = (dir) =>
  blobs('readonly', (store) =>
    promisifyRequest(store.getAllKeys(dir ? IDBKeyRange.bound(`${dir}/`, `${dir}/\uffff`) : null)),
  );

const under = async (dir) =>
  [...(await storedUnder(dir)), ...passing.keys()].filter(
    (path) => !dir || path.startsWith(`${dir}/`),
  );

function fitting(content) {
  const blob = new Blob([content]);
  if (blob.size > switches.getState().freeBytes) throw new Problem('storage_full');
  return blob;
}

function forgetUrl(path) {
  URL.revokeObjectURL(urls.get(path));
  urls.delete(path);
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

export const bytesOf = async (blob, { offset = 0, length = blob.size } = {}) =>
  new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());

// Only XMLHttpRequest reports an upload's progress.
const post = (url, blob, { headers = {}, onProgress, signal }) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress?.(loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new TypeError('Network request failed'));
    request.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });

export const files = {
  size: async (path) => (await find(path))?.size ?? null,
  list: async (dir) => [
    ...new Set(
      (await under(dir)).map((path) => path.slice(dir ? dir.length + 1 : 0).split('/')[0]),
    ),
  ],
  read: async (path, range) => bytesOf(await blobAt(path), range),
  readText: async (path) => (await blobAt(path)).text(),
  async write(path, content) {
    await set(path, fitting(content), blobs);
    passing.delete(path);
    forgetUrl(path);
  },
  async append(path, bytes) {
    const added = fitting(bytes);
    const grown = (before = '') => new Blob([before, added]);
    if (passing.has(path)) passing.set(path, grown(passing.get(path)));
    else await update(path, grown, blobs);
    forgetUrl(path);
  },
  async copy(from, to) {
    const blob = fitting(await blobFor(from, to));
    if (to.startsWith(`${SCRATCH}/`)) passing.set(to, blob);
    else await set(to, blob, blobs);
  },
  async move(from, to) {
    await set(to, await blobFor(from, to), blobs);
    await files.remove(from);
  },
  async remove(path) {
    const paths = [path, ...(await under(path))];
    await delMany(paths, blobs);
    paths.forEach((each) => passing.delete(each));
    paths.forEach(forgetUrl);
  },
  usedBytes: async (dir) => sumBy(await getMany(await under(dir), blobs), 'size'),
  freeBytes: async () => switches.getState().freeBytes,
  async uri(path) {
    const blob = await blobAt(path);
    if (!urls.has(path)) urls.set(path, URL.createObjectURL(blob));
    return urls.get(path);
  },
  async upload(path, url, options) {
    const blob = await blobAt(path);
    const request = { ...options, signal: untilCut(options?.signal) };
    await awaitUplink(blob.size, request);
    return post(url, blob, request);
  },
};

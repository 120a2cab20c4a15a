import { LRUCache } from 'lru-cache';
import { readBlob } from './blobs.js';

/**
 * Returns `read(context, orgId, blob)`, which resolves to what `open` makes of the blob's bytes.
 * A key's bytes never change, so the results for `maxBytes` of blobs are kept.
 */
export function createBlobCache(open, maxBytes) {
  const opened = new LRUCache({
    maxSize: maxBytes,
    ignoreFetchAbort: true,
    sizeCalculation: ({ sizeBytes }) => sizeBytes,
    async fetchMethod(_key, _stale, { context: read }) {
      const bytes = await read();
      return { value: open(bytes), sizeBytes: bytes.length };
    },
  });
  return async (context, orgId, blob) =>
    (await opened.fetch(blob.key, { context: () => readBlob(context, orgId, blob) })).value;
}

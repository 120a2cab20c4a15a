import { removeBlob } from '../../models/blobs.js';
import { storeBlob } from '../blobs.js';

/** Removes the blobs of an extract or of a region's cut. */
export async function removeFiles(db, orgId, { roads, addresses, features }) {
  for (const blob of [roads, addresses, features]) if (blob) await removeBlob(db, orgId, blob.key);
}

/** Stores the `files` of something built, and returns it with a blob under each file's name. */
async function storeFiles(context, orgId, { files, ...stored }) {
  for (const [name, bytes] of Object.entries(files)) {
    stored[name] = await storeBlob(context, orgId, bytes);
  }
  return stored;
}

export async function storeEach(context, orgId, built) {
  const stored = [];
  for (const one of built) stored.push(await storeFiles(context, orgId, one));
  return stored;
}

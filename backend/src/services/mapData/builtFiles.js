import { removeBlob } from '../../models/blobs.js';
import { storeBlob } from '../blobs.js';

/** The blobs that an extract or a region's cut may have. */
export const BUILT_FILES = ['roads', 'addresses', 'detail', 'features', 'boundaries'];

/** Removes the blobs of an extract or of a region's cut. */
export async function removeFiles(db, orgId, built) {
  for (const name of BUILT_FILES) if (built[name]) await removeBlob(db, orgId, built[name].key);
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

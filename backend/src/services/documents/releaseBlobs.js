import { COLLECTIONS } from '../../../../domain/collections.js';
import { removeBlob } from '../../models/blobs.js';
import { listDocumentsOfFile } from '../../models/documents.js';

const keysOf = (document) =>
  COLLECTIONS.documents.files.flatMap((field) => document[field]?.key ?? []);

/** Removes the blobs of a former or intended state of a document, unless a record names them. */
export async function releaseBlobs(db, state) {
  const used = (await listDocumentsOfFile(db, state.orgId, state.remoteKey)).flatMap(keysOf);
  for (const key of keysOf(state)) {
    if (!used.includes(key)) await removeBlob(db, state.orgId, key);
  }
}

import { DERIVED } from '../../../../domain/library/newDocument.js';
import { removeBlob } from '../../models/blobs.js';
import { listDocumentsOfFile } from '../../models/documents.js';

const keysOf = (document) => DERIVED.flatMap((field) => document[field]?.key ?? []);

/** Removes what was made of a file in a former or intended `state`, unless a record names it. */
export async function releaseBlobs(db, state) {
  const used = (await listDocumentsOfFile(db, state.orgId, state.remoteKey)).flatMap(keysOf);
  for (const key of keysOf(state)) {
    if (!used.includes(key)) await removeBlob(db, state.orgId, key);
  }
}

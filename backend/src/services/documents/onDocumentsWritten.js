import { removePages } from '../../models/documents.js';
import { PASSES, queuePass } from './passes.js';
import { releaseBlobs } from './releaseBlobs.js';

/** Only the file in use has text and previews. One that returns to use is read again. */
export async function onDocumentsWritten({ context: { jobs }, db }, changes) {
  for (const { before, after } of changes) {
    if (!before || after.conflictOf || before.remoteKey === after.remoteKey) continue;
    await releaseBlobs(db, before);
    await removePages(db, [before.remoteKey, after.remoteKey]);
    if (after.remoteKey) await queuePass({ jobs, db }, PASSES.text, after);
  }
}

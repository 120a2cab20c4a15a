import { COLLECTION_NAMES, COLLECTIONS, mayWrite } from '../../../domain/collections.js';
import { returning } from './returning.js';
import { uploadOf } from './uploads.js';

/**
 * Gives the function that queues again what the server lost when it was restored from a backup that
 * ends at `keptVersion`: every later record that this account may write, with its file if that was
 * lost too. `restored` holds the tables that the server has now.
 */
export function createRecovery({ files, replica, queue, getUser }) {
  return async function requeueLostWork(restored, keptVersion, isLost) {
    async function lostUploadOf(collection, record) {
      if (!COLLECTIONS[collection].upload || record.deleted || record.conflictOf) return null;
      const theirs = restored[collection].get(record.id);
      if (theirs?.remoteKey === record.remoteKey || theirs?.version > keptVersion) return null;
      const upload = await uploadOf(files, collection, record);
      return upload.sizeBytes === record.sizeBytes ? upload : null;
    }

    function editsFor(version) {
      const { collection, record } = version;
      const isHeld = ({ receipt }) =>
        receipt?.status === 'applied' && receipt.version <= record.version;
      const later = queue.editsOf(collection, record.id).filter((edit) => !isHeld(edit));
      return returning(queue, version, later);
    }

    const lost = [];
    for (const collection of COLLECTION_NAMES.filter((name) => mayWrite(getUser(), name))) {
      const rows = replica.tables[collection].rows();
      for (const record of rows.filter(isLost)) {
        if (!mayWrite(getUser(), collection, record)) continue;
        lost.push({ collection, record, upload: await lostUploadOf(collection, record) });
      }
    }
    await queue.idle();
    await queue.drop(queue.all().filter((edit) => edit.receipt?.pulled));
    const again = lost.flatMap(editsFor);
    queue.acknowledge(queue.all(), () => undefined);
    await queue.add(again);
  };
}

import { COLLECTION_NAMES, COLLECTIONS, mayWrite } from '../../../domain/collections.js';
import { uploadOf } from './uploads.js';

/**
 * Gives the function that queues again what the server lost when it was restored from a backup that
 * ends at `keptVersion`: every later record that this account may write, with its file if that was
 * lost too. `restored` holds the tables that the server has now.
 */
export function createRecovery({ files, replica, queue, getUser }) {
  return async function requeueLostWork(restored, keptVersion) {
    async function lostUploadOf(collection, record) {
      if (!COLLECTIONS[collection].upload || record.deleted || record.conflictOf) return null;
      const theirs = restored[collection].get(record.id);
      if (theirs?.remoteKey === record.remoteKey || theirs?.version > keptVersion) return null;
      const upload = await uploadOf(files, collection, record);
      return upload.sizeBytes === record.sizeBytes ? upload : null;
    }

    function editsFor({ collection, record, upload }) {
      const waiting = queue.get(collection, record.id);
      const edit = waiting ?? { collection, record, baseVersion: record.version };
      const again = (fields) => ({ ...edit, ...fields, editId: queue.nextEditId() });
      if (upload && !edit.upload) {
        return again({ steps: ['upload', 'push'], upload, recovered: undefined });
      }
      return waiting ? [] : again({ steps: ['push'], recovered: true });
    }

    const lost = [];
    for (const collection of COLLECTION_NAMES.filter((name) => mayWrite(getUser(), name))) {
      const rows = replica.tables[collection].rows();
      for (const record of rows.filter(({ version }) => version > keptVersion)) {
        lost.push({ collection, record, upload: await lostUploadOf(collection, record) });
      }
    }
    await queue.idle();
    await queue.drop(queue.all().filter((edit) => edit.receipt?.pulled));
    queue.acknowledge(queue.all(), () => undefined);
    await queue.add(lost.flatMap(editsFor));
  };
}

import omit from 'lodash/omit.js';
import { COLLECTION_NAMES, COLLECTIONS, mayWrite } from '../../../domain/collections.js';
import { uploadOf } from './uploads.js';

const OF_LAST_TRY = ['receipt', 'replacesFrom'];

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

    /** The lost version goes first, and then this device's edits that it does not hold yet. */
    function editsFor({ collection, record, upload }) {
      const later = queue
        .editsOf(collection, record.id)
        .filter(({ receipt }) => receipt?.status !== 'applied' || receipt.version > record.version);
      const sending = upload
        ? { steps: ['upload', 'push'], upload }
        : { steps: ['push'], recovered: true };
      const returned = { collection, record, baseVersion: record.version, replacesFrom: 0 };
      return [{ ...returned, ...sending }, ...later.map((edit) => omit(edit, OF_LAST_TRY))].map(
        (edit) => ({ ...edit, editId: queue.nextEditId() }),
      );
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
    const again = lost.flatMap(editsFor);
    queue.acknowledge(queue.all(), () => undefined);
    await queue.add(again);
  };
}

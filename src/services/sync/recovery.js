import { COLLECTION_NAMES, COLLECTIONS, mayWrite } from '../../../domain/collections.js';

/**
 * Queues again what the server lost when it was restored from a backup that ends at `keptVersion`:
 * every later record that this account may write. `restored` holds what the server has now.
 */
export async function requeueLostWork(
  { replica, queue, session, uploadOf },
  restored,
  keptVersion,
) {
  function withFile(edit, record) {
    const theirs = restored[edit.collection].get(record.id);
    const fileIsKept =
      theirs && (theirs.remoteKey === record.remoteKey || theirs.version > keptVersion);
    if (!COLLECTIONS[edit.collection].upload || fileIsKept || edit.upload) return edit;
    const upload = !record.deleted && !record.conflictOf && uploadOf(record);
    return upload
      ? {
          ...edit,
          recovered: undefined,
          upload: { ...upload, sizeBytes: record.sizeBytes, thenPush: true },
        }
      : edit;
  }

  function editsFor(collection, record) {
    const waiting = queue.get(collection, record.id);
    const recovered = { collection, record, baseVersion: record.version, recovered: true };
    const edit = withFile(waiting ?? recovered, record);
    return edit === waiting ? [] : { ...edit, editId: queue.nextEditId() };
  }

  await queue.idle();
  await queue.drop(queue.all().filter((edit) => edit.receipt?.pulled));
  queue.acknowledge(queue.all(), () => undefined);
  const { user } = session.getState();
  const edits = COLLECTION_NAMES.filter((name) => mayWrite(user, name)).flatMap((name) =>
    replica.tables[name]
      .rows()
      .filter((record) => record.version > keptVersion)
      .flatMap((record) => editsFor(name, record)),
  );
  await queue.add(edits);
}

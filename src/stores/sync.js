import omit from 'lodash/omit.js';
import { isUnsent } from '../services/sync/edits.js';
import { createEngine } from '../services/sync/engine.js';
import { createLists } from '../services/sync/lists.js';
import { createQueue } from '../services/sync/queue.js';
import { createReplica } from '../services/sync/replica.js';
import { createRecords } from './records.js';
import { createStore } from './store.js';

/** An account's `records`, and the `sync` store that tells how they stand with the server. */
export function createSyncStores({
  device,
  log,
  api,
  signal,
  prefs,
  vault,
  connection,
  session,
  ownerId,
  getToken,
}) {
  let uploadOf = () => null;

  const replica = createReplica({ device, vault, signal });
  const queue = createQueue({ device, log, ownerId }, (names) => {
    show(names);
    count();
  });
  const lists = createLists({ device, vault, replica, queue });
  const { records, show, load } = createRecords({
    device,
    log,
    session,
    replica,
    queue,
    lists,
    onSaved: () => engine.syncNow(),
  });

  const sync = createStore(
    {
      lastSyncAt: prefs.get('lastSyncAt'),
      syncing: false,
      problem: null,
      pending: 0,
      waiting: [],
      rejected: [],
      uploads: {},
      /** Unsent edits could not be read back. This stays, also over a restart, until it is acknowledged. */
      lostWork: false,
    },
    () => ({
      acknowledgeLoss: queue.dropDamaged,
      syncNow: () => engine.syncNow(),
      async retry(edits) {
        await queue.amend(edits, () => ({ rejected: undefined }));
        return engine.syncNow();
      },
      async discard(edits) {
        await engine.drop(edits);
        engine.syncNow();
      },
      /** `describe(record)` gives the upload of a stored file that a restored server has lost. */
      uploadAgainWith(describe) {
        uploadOf = describe;
      },
    }),
  );

  function count() {
    const edits = queue.all();
    const waiting = edits.filter(isUnsent);
    sync.setState({
      waiting,
      pending: waiting.length,
      lostWork: queue.isDamaged(),
      rejected: edits.filter((edit) => edit.rejected),
    });
  }

  function report({ syncedAt, ...state }) {
    if (syncedAt) {
      state.lastSyncAt = new Date(syncedAt).toISOString();
      prefs.set('lastSyncAt', state.lastSyncAt);
    }
    sync.setState(state);
  }

  const loading = load(count);
  loading.catch((error) => log.error('could not read the stored records', error));
  const engine = createEngine({
    device,
    log,
    api,
    signal,
    connection,
    session,
    replica,
    queue,
    lists,
    loading,
    show,
    report,
    getToken,
    checkAccount: () => session.actions.check(),
    uploadOf: (record) => uploadOf(record),
    onUpload: (id, fraction) =>
      sync.setState(({ uploads }) => ({
        uploads: fraction === undefined ? omit(uploads, id) : { ...uploads, [id]: fraction },
      })),
  });
  engine.wake();

  return { records, sync };
}

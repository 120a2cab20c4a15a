import omit from 'lodash/omit.js';
import { Problem } from '../../domain/Problem.js';
import { isoNow } from '../services/isoNow.js';
import { untilAborted } from '../services/lifetime.js';
import { createEngine } from '../services/sync/engine.js';
import { createLists } from '../services/sync/lists.js';
import { createLoans } from '../services/sync/loans.js';
import { createPuller } from '../services/sync/pull.js';
import { createPusher } from '../services/sync/push.js';
import { createQueue } from '../services/sync/queue.js';
import { createRecovery } from '../services/sync/recovery.js';
import { createReplica } from '../services/sync/replica.js';
import { createUploader } from '../services/sync/uploads.js';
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
  const { clock, files } = device;
  const getUser = () => session.getState().user;

  const replica = createReplica({ device, vault, signal });
  const queue = createQueue({
    device,
    log,
    ownerId,
    onChange(collections, added) {
      if (added) return publishEdits(collections, added);
      publishRecords(collections);
      publishQueue();
    },
    onDrop: (edits) => lists.removeFilesOf(edits),
  });
  const lists = createLists({ device, vault, replica, queue });
  const loans = createLoans({ replica, queue });
  const { records, publishRecords, publishEdits, load } = createRecords({
    device,
    log,
    replica,
    queue,
    lists,
    getUser,
    onSaved: () => engine.syncNow(),
  });

  const sync = createStore(
    {
      lastSyncAt: prefs.get('lastSyncAt'),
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
      syncNow: () => engine.catchUp(),
      /** As `syncNow`, but waits for no file. */
      syncRecords: () => engine.exchangeRecords(),
      holdsIncident: loans.holdsAll,
      /** Holds an incident on the device until `until` aborts, and resolves once all of it is there. */
      async borrowIncident(id, until) {
        await loading;
        const arrived = loans.borrow(id, until);
        if (loans.holdsAll(id)) return true;
        if (await Promise.race([arrived, engine.catchUp()])) return true;
        throw new Problem(sync.getState().problem ?? 'offline');
      },
      async retry(items) {
        await queue.amend(queue.editsIn(items), () => ({ rejected: undefined }));
        return engine.syncNow();
      },
      async discard(items) {
        const edits = queue.editsIn(items);
        if (edits.length === 0) throw new Problem('sent_since');
        await queue.drop(edits);
        engine.syncNow();
      },
    }),
  );

  function publishQueue() {
    const { waiting, rejected } = queue.unsentItems();
    sync.setState({ waiting, rejected, pending: waiting.length, lostWork: queue.isDamaged() });
  }

  const onProgress = (id, fraction) =>
    sync.setState(({ uploads }) => ({
      uploads: fraction === undefined ? omit(uploads, id) : { ...uploads, [id]: fraction },
    }));
  const onRestore = createRecovery({ files, replica, queue, getUser });
  const puller = createPuller({
    api,
    clock,
    log,
    replica,
    queue,
    loans,
    onChange: publishRecords,
    onRestore,
  });
  const pusher = createPusher({
    api,
    clock,
    queue,
    find: records.actions.find,
    maySend: (edit) => puller.maySend(edit) && !lists.mustWait(edit),
    onDeferred: () => engine.syncLater(),
  });

  const loading = load(publishQueue);
  loading.catch((error) => log.error('could not read the stored records', error));
  const engine = createEngine({
    device,
    log,
    signal,
    loading,
    queue,
    puller,
    pusher,
    uploadFiles: createUploader({ api, clock, files, queue, mustWait: lists.mustWait, onProgress }),
    getToken,
    checkAccount: () => session.actions.check(),
    onProblem: (problem) => sync.setState({ problem }),
    onSynced() {
      const lastSyncAt = isoNow(clock);
      prefs.set('lastSyncAt', lastSyncAt);
      sync.setState({ lastSyncAt });
    },
  });
  untilAborted(
    signal,
    connection.subscribe(({ online }) => engine.noteReach(online)),
  );
  engine.reconnect();

  return { records, sync };
}

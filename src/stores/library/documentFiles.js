import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';
import throttle from 'lodash/throttle.js';
import { createDownloader } from '../../services/library/downloader.js';
import { createInventory } from '../../services/library/inventory.js';
import { localPathOf, piecesOf, uploadOf } from '../../services/library/pieces.js';
import { sweep, UNDO_MS } from '../../services/library/sweep.js';
import { every, untilAborted } from '../../services/lifetime.js';
import { coalesce } from '../../services/pacing.js';
import { createStore, onChange, onReconnect } from '../store.js';

const PUBLISH_MS = 200;

/** Keeps every document, with its text and previews, on this device. */
export function createDocumentFiles({ device, log, signal, transfers, connection, records, sync }) {
  const inventory = createInventory({ device, transfers });
  const publishSoon = throttle(publish, PUBLISH_MS);
  const { progress, failures, ...downloader } = createDownloader(
    { device, records, connection, transfers, signal, log },
    inventory,
    publishSoon,
  );
  const importing = new Set();
  let scanned = false;

  function readinessOf(copies) {
    const lacking = copies.filter(({ missing }) => missing.length > 0);
    const problems = [...failures.values()].filter((code) => code !== 'offline');
    return {
      total: copies.length,
      present: copies.length - lacking.length,
      missingBytes: sumBy(lacking, ({ missing }) => sumBy(missing, 'sizeBytes')),
      busy: !scanned || progress.size > 0,
      problem: problems.includes('storage_full') ? 'storage_full' : problems[0],
    };
  }

  function publish() {
    if (signal.aborted) return;
    const before = store.getState();
    const copies = records.getState().documents.map(inventory.copyOf);
    const readiness = readinessOf(copies);
    store.setState({
      scanned,
      copies: new Map(copies.map((copy) => [copy.document.id, copy])),
      progress: Object.fromEntries(progress),
      failures: new Map(failures),
      readiness: isEqual(readiness, before.readiness) ? before.readiness : readiness,
    });
    if (before.readiness.busy && !readiness.busy) tidy();
  }

  const logged = (what, work) =>
    coalesce(() => work().catch((error) => signal.aborted || log.error(what, error)));

  const tidy = logged('documents not swept', () =>
    sweep({ device, records }, inventory, importing),
  );

  const reconcile = logged('documents not checked', async () => {
    if (!records.getState().loaded.documents || signal.aborted) return;
    if (!scanned) await inventory.scan();
    scanned = true;
    downloader.fetchMissing();
    publish();
    await tidy();
  });

  async function discardDamaged(document) {
    for (const { path, blob } of piecesOf(document)) {
      const damaged = blob && inventory.sizeOf(path) && !(await transfers.verify(path, blob));
      if (damaged) await inventory.discard(path);
    }
  }

  const store = createStore(
    {
      scanned: false,
      /** By document id: what the inventory says of it, how far its download is, and why it failed. */
      copies: new Map(),
      progress: {},
      failures: new Map(),
      readiness: readinessOf([]),
    },
    () => ({
      sizeOf: inventory.sizeOf,
      fetchMissing: reconcile,

      /** Looks at a document's files now, and fetches what it lacks ahead of all others. */
      async need(document) {
        await Promise.all(piecesOf(document).map(({ path }) => inventory.measure(path)));
        if (connection.getState().online) downloader.fetchNow(document.id);
        publish();
      },

      /** Fetches again those of a document's files that are not what the server sent. */
      async repair(document) {
        await discardDamaged(document).catch((error) => log.error('document not checked', error));
        await reconcile();
      },

      /** Takes a picked file in as the file of `document`, unless `save()` then fails. */
      async adopt(document, picked, save) {
        const path = localPathOf(document);
        importing.add(document.id);
        try {
          await picked.keep(path);
          await inventory.measure(path);
          return await save();
        } catch (error) {
          await inventory.discard(path);
          throw error;
        } finally {
          importing.delete(document.id);
          publish();
        }
      },
    }),
  );

  sync.actions.uploadAgainWith((document) => {
    const lacking = scanned && inventory.sizeOf(localPathOf(document)) !== document.sizeBytes;
    return lacking ? null : uploadOf(document);
  });
  untilAborted(
    signal,
    every(UNDO_MS, () => scanned && tidy()),
    publishSoon.cancel,
    onReconnect(connection, reconcile),
    onChange(records, ['documents', 'loaded', 'complete'], reconcile),
  );
  reconcile();
  return store;
}

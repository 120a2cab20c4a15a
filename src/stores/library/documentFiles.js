import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';
import throttle from 'lodash/throttle.js';
import { LIBRARY_FOLDER, localPathOf } from '../../../domain/kinds/library.js';
import { copyOf, itemOf } from '../../services/library/pieces.js';
import { every, untilAborted } from '../../services/lifetime.js';
import { itemIdOf } from '../../services/offline/fileIndex.js';
import { coalesce } from '../../services/pacing.js';
import { queuedFiles } from '../../services/sync/queueEntries.js';
import { syncStateOf } from '../../services/sync/syncState.js';
import { createStore, onChange } from '../store.js';

const PUBLISH_MS = 200;

/** A deleted document's files stay this long, so that an undo sends nobody downloading again. */
export const UNDO_MS = 10 * 60_000;

/** Keeps every document, with its text and previews, on this device. */
export function createDocumentFiles({ device, log, signal, keeper, records }) {
  const publishSoon = throttle(publish, PUBLISH_MS);
  const importing = new Set();
  let queuedIds;

  const library = keeper.add({
    name: 'documents',
    folder: LIBRARY_FOLDER,
    wanted() {
      const { documents, objects, loaded } = records.getState();
      if (!loaded.documents) return null;
      const plans = new Set(objects.flatMap((object) => object.documentIds));
      return sortBy(documents, ({ id }) => !plans.has(id), 'sizeBytes').map(itemOf);
    },
    spares(id) {
      if (importing.has(id) || !queuedIds || queuedIds.includes(id)) return true;
      const document = records.actions.find('documents', id);
      if (!document) return !records.getState().complete;
      if (document.uploadPath || syncStateOf(document) === 'local') return true;
      if (document.removed) return false;
      return document.deleted && device.clock.now() - Date.parse(document.updatedAt) < UNDO_MS;
    },
    onChange: publishSoon,
  });

  /** A queue entry that cannot be read shows as no record, and its file may be the only copy. */
  const readQueuedIds = coalesce(async () => {
    if (queuedIds?.length === 0) return;
    try {
      queuedIds = (await queuedFiles(device.storage)).map(({ filePath }) => itemIdOf(filePath));
      await library.update();
    } catch (error) {
      log.error('could not read the queue', error);
    }
  });

  function describe(before) {
    const { scanned, items, readiness } = library.describe();
    const having = (status) => items.filter((item) => item.status === status);
    return {
      scanned,
      /** By document id: what can be opened of it, how far its download is, and why it failed. */
      copies: new Map(items.map(({ id, stock }) => [id, copyOf(stock)])),
      progress: Object.fromEntries(
        having('downloading').map(({ id, progress }) => [id, progress?.fraction ?? 0]),
      ),
      failures: new Map(having('failed').map(({ id, problem }) => [id, problem])),
      readiness: isEqual(readiness, before?.readiness) ? before.readiness : readiness,
    };
  }

  function publish() {
    store.setState(describe);
  }

  const store = createStore(describe(), () => ({
    sizeOf: library.sizeOf,
    fetchMissing: library.fetchMissing,
    need: ({ id }) => library.fetchFirst(id).then(publish),
    repair: ({ id }) => library.verify(id).then(publish),

    /** Takes a picked file in as the file of `document`, unless `save()` then fails. */
    async adopt(document, picked, save) {
      const path = localPathOf(document);
      importing.add(document.id);
      try {
        await picked.moveTo(path);
        await library.measure(path);
        return await save();
      } catch (error) {
        await library.discard(path);
        throw error;
      } finally {
        importing.delete(document.id);
      }
    },
  }));

  function followDocuments() {
    library.update();
    publishSoon.flush();
    readQueuedIds();
  }

  untilAborted(
    signal,
    every(UNDO_MS, library.update),
    publishSoon.cancel,
    onChange(records, ['documents', 'loaded', 'complete'], followDocuments),
    records.subscribe(
      ({ deleted }, before) => deleted.documents === before.deleted.documents || library.update(),
    ),
  );
  followDocuments();
  return store;
}

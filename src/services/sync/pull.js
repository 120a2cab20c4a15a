import { sameContent } from '../../../domain/sync/content.js';
import { createTables, putPage } from './replica.js';

// Each announcement makes the map and the search rebuild their index of a collection.
const ANNOUNCE_EVERY_MS = 2000;

const newest = (things) => things.reduce((most, thing) => Math.max(most, thing?.version ?? 0), 0);

/**
 * Brings the server's records into the replica. `onChange` hears the collections that changed, and
 * `onRestore(tables, keptVersion)` is awaited before a restored server's records replace ours.
 */
export function createPuller({ api, log, replica, queue, onChange, onRestore }) {
  const storeInBackground = () =>
    replica.store().catch((error) => log.error('could not store records', error));

  /** `seen` is a version that this device knows of. The page says `reset` if the server does not. */
  const fetchPage = (signal, since, seen) =>
    api.get('/sync', { query: { since, seen: seen || null }, expects: 'cursor', signal });

  /** Fetches everything beside the records in use, which serve until the new ones are whole. */
  async function startOver(signal, first, seen) {
    let tables = createTables();
    let keptVersion = Infinity;
    let page = first;
    for (;;) {
      if (page.reset) {
        tables = createTables();
        keptVersion = Math.min(keptVersion, page.keptVersion);
      }
      putPage(tables, page);
      if (!page.more) break;
      page = await fetchPage(signal, page.cursor, keptVersion === Infinity && seen);
    }
    if (keptVersion !== Infinity) {
      log.info('the server was restored from a backup');
      await onRestore(tables, keptVersion);
    }
    replica.replace(tables, page.cursor);
    onChange(Object.keys(tables));
  }

  async function fetchAllAgain(signal, seen) {
    const held = Math.max(
      seen,
      ...Object.values(replica.tables).map((table) => newest(table.rows())),
    );
    await startOver(signal, await fetchPage(signal, null, held), held);
    log.info('all records were fetched again');
  }

  async function fetchChanges(signal, seen) {
    const changed = new Set();
    let announcedAt = performance.now();
    function announce() {
      onChange([...changed]);
      changed.clear();
      announcedAt = performance.now();
    }
    try {
      for (;;) {
        const page = await fetchPage(signal, replica.cursor, seen);
        if (page.reset) return await startOver(signal, page);
        replica.apply(page).forEach((name) => changed.add(name));
        if (!page.more) return;
        storeInBackground();
        if (performance.now() - announcedAt > ANNOUNCE_EVERY_MS) announce();
      }
    } finally {
      announce();
    }
  }

  /** Moves the edits that were made on a file's rows onto the versions that those rows were given. */
  function rebaseListed() {
    const imported = ({ collection, record }) => replica.tables[collection].get(record.id);
    const isAsListed = (edit) =>
      edit.listed && imported(edit) && sameContent(edit.collection, imported(edit), edit.listed);
    return queue.amend(queue.all().filter(isAsListed), (edit) => ({
      baseVersion: imported(edit).version,
      listed: undefined,
    }));
  }

  return {
    isAt: (cursor) => cursor === replica.cursor,

    async pull(signal) {
      const acknowledged = queue.all().filter((edit) => edit.receipt);
      const seen = newest(acknowledged.map((edit) => edit.receipt));
      await (replica.damaged || replica.lacksKinds ? fetchAllAgain : fetchChanges)(signal, seen);
      queue.acknowledge(acknowledged, ({ receipt }) => receipt && { ...receipt, pulled: true });
    },

    /** Takes in the records of a live message, and says whether they followed on the replica's. */
    applyLive({ since, cursor, records }) {
      if (!records || since !== replica.cursor) return false;
      onChange(replica.apply({ ...records, cursor }));
      storeInBackground();
      return true;
    },

    /** An edit leaves the queue only when the server's record of it is on the disk. */
    async retireEdits() {
      await replica.store();
      await rebaseListed();
      await queue.drop(queue.all().filter((edit) => edit.receipt?.pulled));
    },
  };
}

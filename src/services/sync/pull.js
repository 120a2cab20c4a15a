import { requeueLostWork } from './recovery.js';
import { createTables, putPage } from './replica.js';

// Each showing makes the map and the search index a collection again.
const SHOW_EVERY_MS = 2000;

const newest = (things) => things.reduce((most, thing) => Math.max(most, thing?.version ?? 0), 0);

/** `seen` is a version that this device knows of. The page says `reset` if the server does not. */
const fetchPage = (api, since, seen) =>
  api.get('/sync', { query: { since, seen: seen || null }, expects: 'cursor' });

/** Fetches everything beside the records in use, which serve until the new ones are whole. */
async function startOver(context, first, seen) {
  const { api, replica, log, show } = context;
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
    page = await fetchPage(api, page.cursor, keptVersion === Infinity && seen);
  }
  if (keptVersion !== Infinity) {
    log.info('the server was restored from a backup');
    await requeueLostWork(context, tables, keptVersion);
  }
  replica.replace(tables, page.cursor);
  show(Object.keys(tables));
}

/** Brings the replica up to the server's present. */
export async function pull(context) {
  const { api, replica, queue, log, show, store } = context;
  const seen = newest(queue.all().map((edit) => edit.receipt));
  if (replica.damaged) {
    const held = Math.max(
      seen,
      ...Object.values(replica.tables).map((table) => newest(table.rows())),
    );
    await startOver(context, await fetchPage(api, null, held), held);
    return log.info('damaged records were fetched again');
  }

  const changed = new Set();
  let shownAt = performance.now();
  const showChanged = () => {
    show([...changed]);
    changed.clear();
    shownAt = performance.now();
  };
  try {
    for (;;) {
      const page = await fetchPage(api, replica.cursor, seen);
      if (page.reset) return await startOver(context, page);
      replica.apply(page).forEach((name) => changed.add(name));
      if (!page.more) return;
      store();
      if (performance.now() - shownAt > SHOW_EVERY_MS) showChanged();
    }
  } finally {
    showChanged();
  }
}

import clamp from 'lodash/clamp.js';
import partition from 'lodash/partition.js';
import union from 'lodash/union.js';
import { COLLECTION_NAMES } from '../../../domain/collections.js';
import {
  isOpen,
  PAGE_LIMITS,
  STANDING,
  streamOf,
  toStreamList,
} from '../../../domain/sync/streams.js';
import { toCursor } from '../../../domain/sync/wire.js';
import { createPortions } from './portions.js';
import { beginRestore } from './restore.js';

// Each announcement makes the map and the search rebuild their index of a collection.
const ANNOUNCE_EVERY_MS = 2000;
// Counted before compression.
const PAGE_BYTES = { least: 8000, first: 32_000, most: PAGE_LIMITS.bytes };
// Naming a stream costs bytes too, so a small page asks for few.
const BYTES_PER_STREAM = 6000;

/**
 * Brings the server's records into the replica. `onChange` hears the collections that changed, and
 * `onRestore(tables, keptVersion, isLost)` is awaited before a restored server's records take over.
 */
export function createPuller({ api, clock, log, replica, queue, loans, onChange, onRestore }) {
  const portions = createPortions(PAGE_BYTES);
  let restore = null;
  let restores = 0;
  // Edits that the server had taken before the last overview, whose streams are still to come.
  let taken = [];

  const target = () => restore?.copy ?? replica.copy;
  const storeInBackground = () =>
    replica.store().catch((error) => log.error('could not store records', error));
  const streamOfEdit = ({ collection, record }) => streamOf(collection, record);

  /** Most urgent first. An incident that shows as open stays until its end has been pulled. */
  const wantedStreams = ({ tables, position }) =>
    new Set([
      ...loans.ids(),
      ...Object.keys(position.latest),
      ...tables.incidents.rows().flatMap((incident) => (isOpen(incident) ? incident.id : [])),
      ...queue.all().map(streamOfEdit),
      ...(position.revised ?? []).map(({ stream }) => stream),
      STANDING,
    ]);

  /** Resolves to null if the answer is of no use, because the server was restored from a backup. */
  async function ask(query, options) {
    const copy = target();
    const given = restore ? [] : queue.acknowledged();
    const highest = given.reduce((most, { receipt }) => Math.max(most, receipt.version ?? 0), 0);
    const { cursor, newest } = copy.position;
    const seen = union([newest, highest]).filter((version) => version > cursor);
    const answer = await api.get('/sync', {
      query: { ...query, since: cursor || null, seen: seen.join('_') || null },
      expects: 'cursor',
      ...options,
    });
    if (answer.reset && copy === target()) {
      const keptVersion = Math.min(restore?.keptVersion ?? Infinity, answer.keptVersion);
      restore = beginRestore({ replica, queue, keptVersion });
      taken = [];
    }
    return copy === target() ? answer : null;
  }

  function markPulled() {
    const [awaited, pulled] = partition(taken, (edit) => replica.copy.lags(streamOfEdit(edit)));
    taken = awaited;
    queue.acknowledge(pulled, ({ receipt }) => receipt && { ...receipt, pulled: true });
  }

  /** One small request, which brings new alarms and tells what else there is to pull. */
  async function look(signal) {
    const acknowledged = queue.acknowledged().filter(({ receipt }) => !receipt.pulled);
    const asked = target().position;
    const overview = await ask({ overview: true, roster: asked.roster }, { signal });
    if (!overview) return look(signal);
    const changed = target().takeOverview(overview, asked);
    if (restore) {
      restore.showNewIncidents(overview.incidents ?? []);
      return onChange(['incidents']);
    }
    onChange(changed);
    taken = acknowledged;
    markPulled();
  }

  async function finishRestore() {
    const { copy, keptVersion, isLost } = restore;
    log.info('the server was restored from a backup');
    await onRestore(copy.tables, keptVersion, isLost);
    replica.copy = copy;
    restores++;
    if (restore.copy === copy) restore = null;
    onChange(COLLECTION_NAMES);
  }

  function fetchPage(copy, lagging, signal) {
    const bytes = portions.next();
    const some = lagging.slice(0, clamp(bytes / BYTES_PER_STREAM, 2, PAGE_LIMITS.streams));
    const streams = toStreamList(some.map((stream) => [stream, copy.heldOf(stream).version]));
    return portions.measure((onProgress) => ask({ streams, bytes }, { signal, onProgress }));
  }

  /** Fetches page after page, each time of what is most urgent by then. */
  async function pull(signal) {
    let changed = [];
    let announcedAt = -Infinity;
    function announce() {
      onChange(changed);
      changed = [];
      announcedAt = performance.now();
      markPulled();
      loans.review();
    }
    try {
      for (;;) {
        // Until its first overview, a new copy does not know what it lacks.
        if (restore && !restore.copy.position.roster) await look(signal);
        const copy = target();
        const lagging = [...wantedStreams(copy)].filter(copy.lags);
        if (lagging.length === 0 && !restore) return;
        const page = await (lagging.length ? fetchPage(copy, lagging, signal) : finishRestore());
        if (!page) continue;
        const names = copy.takePage(page);
        if (restore) continue;
        changed = union(changed, names);
        storeInBackground();
        if (performance.now() - announcedAt > ANNOUNCE_EVERY_MS) announce();
      }
    } finally {
      announce();
    }
  }

  return {
    look,
    pull,
    maySend: ({ collection, record }) => !restore || restore.spares({ collection, id: record.id }),
    restores: () => restores,

    /** Takes in a live message, and says whether that left nothing to ask the server for. */
    applyLive(change) {
      if (restore) return false;
      if (change.records) {
        onChange(replica.copy.takeLive(change));
        storeInBackground();
      }
      const { cursor, roster } = replica.copy.position;
      return Boolean(roster) && toCursor(cursor) === change.cursor;
    },

    /**
     * An edit leaves the queue only when the server's record of it is on the disk. Old incidents
     * leave only after that, and only while the server is known to have all that we hold.
     */
    async tidy() {
      const pulled = queue.acknowledged().filter(({ receipt }) => receipt.pulled);
      replica.copy.noteEdits(pulled.map(streamOfEdit), clock.now());
      await replica.store();
      await queue.drop(pulled);
      if (restore || !replica.copy.position.roster) return;
      onChange(replica.copy.keepOnly(wantedStreams(replica.copy)));
      await replica.store();
    },
  };
}

import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { COLLECTION_NAMES, COLLECTIONS } from '../../../domain/collections.js';
import { isOpen, KEPT_CLOSED, streamOf } from '../../../domain/sync/streams.js';
import { fromCursor } from '../../../domain/sync/wire.js';
import { createTable } from './table.js';

const NOTHING_YET = { version: 0, whole: false };

/**
 * A copy of the server's records in `tables`, and its `position`, which is replaced and never changed:
 * - `latest`: the streams that the server wants held, most urgent first, each with its last version
 * - `roster`: the server's name for that list, or null if the list may be out of date
 * - `cursor`: the version up to which `latest` is right
 * - `held`: for each stream in the tables, the `version` up to which it is there, and whether it
 *   has been `whole` once. Single records may be ahead of that.
 * - `newest`: the highest version that was taken in
 * - `revised`: old incidents that this device has edited, as `{ stream, at }`
 */
export function createCopy(newest = 0) {
  const tables = mapValues(COLLECTIONS, () => createTable());
  const move = (change) => (copy.position = { ...copy.position, ...change });
  const heldOf = (stream) => copy.position.held[stream] ?? NOTHING_YET;

  /** Returns the names of the collections that changed. */
  function put(lists) {
    const held = { ...copy.position.held };
    let highest = copy.position.newest;
    const changed = COLLECTION_NAMES.filter((name) => {
      const newer = (lists[name] ?? []).filter(
        (row) => !(tables[name].get(row.id)?.version >= row.version),
      );
      for (const row of newer) {
        tables[name].put(row);
        held[streamOf(name, row)] ??= NOTHING_YET;
        if (row.version > highest) highest = row.version;
      }
      return newer.length > 0;
    });
    if (changed.length > 0) move({ held, newest: highest });
    return changed;
  }

  /** A change that follows on the cursor moves every stream on that was up to date. */
  function follow(records, cursor) {
    const { held, roster } = copy.position;
    const latest = { ...copy.position.latest };
    let sameRoster = !records.incidents;
    for (const [name, rows] of Object.entries(records)) {
      for (const row of rows) {
        const stream = streamOf(name, row);
        if (stream in latest) latest[stream] = cursor;
        sameRoster &&= stream in latest && !row.conflictOf;
      }
    }
    const moved = (own, stream) => (copy.lags(stream) ? own : { ...own, version: cursor });
    move({ cursor, latest, roster: sameRoster ? roster : null, held: mapValues(held, moved) });
  }

  const copy = {
    tables,
    position: { cursor: 0, newest, roster: null, latest: {}, held: {} },
    heldOf,

    lags(stream) {
      const { latest, cursor } = copy.position;
      return !heldOf(stream).whole || heldOf(stream).version < (latest[stream] ?? cursor);
    },

    /** `asked` is the position that the overview answers, which a live message may have left since. */
    takeOverview({ cursor, roster, latest, incidents }, asked) {
      if (!latest) return [];
      const known = roster === asked.roster && asked.latest;
      move({ cursor: fromCursor(cursor), roster, latest: { ...known, ...latest } });
      return put({ incidents });
    },

    takePage({ reached, cursor, ...lists }) {
      const arrived = mapValues(reached, ({ version, more }, stream) => ({
        version,
        whole: heldOf(stream).whole || !more,
      }));
      move({
        held: { ...copy.position.held, ...arrived },
        newest: Math.max(copy.position.newest, fromCursor(cursor)),
      });
      return put(lists);
    },

    /** The records of a live message show at once, even if earlier ones are still to be pulled. */
    takeLive({ since, cursor, records }) {
      if (fromCursor(since) === copy.position.cursor) follow(records, fromCursor(cursor));
      const matters = (name, row) =>
        streamOf(name, row) in copy.position.held || (name === 'incidents' && isOpen(row));
      return put(mapValues(records, (rows, name) => rows.filter((row) => matters(name, row))));
    },

    /** No other device holds a late edit of an old incident, so only this one can return it after a restore. */
    noteEdits(streams, now) {
      const { latest, revised = [] } = copy.position;
      const added = streams.flatMap((stream) => (stream in latest ? [] : { stream, at: now }));
      const recent = revised.filter(({ at }) => now - at < KEPT_CLOSED.ms);
      if (added.length === 0 && recent.length === revised.length) return;
      move({ revised: uniqBy([...added, ...recent], 'stream').slice(0, KEPT_CLOSED.count) });
    },

    /** Lets go of every other stream, and returns the names of the collections that changed. */
    keepOnly(streams) {
      if (Object.keys(copy.position.held).every((stream) => streams.has(stream))) return [];
      move({ held: pickBy(copy.position.held, (_own, stream) => streams.has(stream)) });
      return COLLECTION_NAMES.filter((name) =>
        tables[name].keepOnly((row) => streams.has(streamOf(name, row))),
      );
    },
  };
  return copy;
}

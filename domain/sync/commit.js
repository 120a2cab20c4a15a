// A list passes 200,000 rows through here. Objects on that way name their own members before they
// spread others, since V8 is several times slower at adding a member to a copy.
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import { COLLECTIONS } from '../collections.js';
import { SIGNATURE } from './content.js';
import { lineageAfter } from './lineage.js';
import { mergeEdit } from './merge.js';
import { firstVersionAfter } from './wire.js';

const MOST_EARLIER = 20;

const keyOf = (collection, id) => `${collection}/${id}`;

/**
 * One commit in the making, for one organization. The caller loads the rows that it may touch, and
 * stores what `takeUnstored` returns. `digest` hashes a text. `lastNumbers` holds the last number
 * of each `numbered` collection, and the commit counts on in it.
 */
export function openCommit({
  actor,
  head,
  nowMs,
  newId,
  digest,
  lastNumbers = {},
  firstVersion = firstVersionAfter(head, nowMs),
}) {
  const rows = new Map();
  const unstored = new Map();
  const changes = [];
  const reserved = {};

  const find = (collection, id) => rows.get(keyOf(collection, id));

  function stage(row) {
    const key = keyOf(row.collection, row.record.id);
    rows.set(key, row);
    unstored.set(key, row);
  }

  function takeNumber(collection, id) {
    const [last, held] = [lastNumbers[collection] ?? 0, reserved[collection] ?? {}];
    const number = held[id] ?? Math.max(last, ...Object.values(held)) + 1;
    lastNumbers[collection] = Math.max(last, number);
    return number;
  }

  /** Stores `state` as a new version. Only the merge rule calls this, with the edit that led to it. */
  function write(
    collection,
    state,
    { madeOn = [], was, sender, returned, signature = state } = {},
  ) {
    const row = find(collection, state.id);
    const record = { ...state, version: firstVersion + changes.length };
    if (COLLECTIONS[collection].numbered && !record.number && !record.conflictOf) {
      record.number = takeNumber(collection, record.id);
    }
    // `earlier` lets a device prove after a restore what its version of a record descends from. An
    // edit of a few fields does not bring back the rest of the version that it was made on.
    const brought = was ? [] : madeOn;
    const earlier = row ? union(row.record.earlier, brought, [row.record.version]) : brought;
    if (earlier.length > 0) record.earlier = earlier.slice(-MOST_EARLIER);
    else delete record.earlier;
    if (record.conflictOf === null) delete record.conflictOf;

    const signed = row ? pick(signature, SIGNATURE) : null;
    const written = { version: record.version, sender, returned, ...signed };
    changes.push({ collection, before: row?.record ?? null, after: record, signed });
    stage({ collection, record, lineage: lineageAfter(row, record, written, digest) });
    return record;
  }

  const commit = {
    actor,
    author: { updatedBy: actor.id ?? null, updatedByName: actor.displayName },
    now: new Date(nowMs).toISOString(),
    nowMs,
    newId,
    digest,
    /** `signed` tells who changed a record and when, even if the record keeps a newer signature. */
    changes,
    find,
    write,

    /** The records of a collection whose rows are loaded. */
    list: (collection) =>
      [...rows.values()].flatMap((row) => (row.collection === collection ? row.record : [])),

    /** Stores a change that is nobody's edit, and so can be the rival of none. */
    restate(collection, record) {
      stage({ ...find(collection, record.id), record });
      write(collection, record);
    },

    /** Merges an edit, and gives its outcome with the `record` as it stands now. */
    merge(collection, { fields, ...edit }) {
      const id = fields.id ?? newId();
      const outcome = mergeEdit(commit, { collection, fields: { ...fields, id }, ...edit });
      return { record: find(collection, id).record, ...outcome };
    },

    /** A write by the server itself, which is made on the current version. */
    patch: (collection, fields) =>
      commit.merge(collection, { fields, updatedAt: fields.updatedAt }).record,

    /** Changes a row's lineage and leaves its record and version alone. */
    annotate(collection, id, notes) {
      const row = find(collection, id);
      stage({ ...row, lineage: { ...row.lineage, ...notes } });
    },

    /** Holds a free number for a record, should this commit write it. */
    reserveNumber(collection, id, number) {
      reserved[collection] = { ...reserved[collection], [id]: number };
    },

    load(stored) {
      for (const row of stored) {
        const key = keyOf(row.collection, row.record.id);
        if (!rows.has(key)) rows.set(key, row);
      }
    },

    takeUnstored() {
      const taken = [...unstored.values()];
      unstored.clear();
      return taken;
    },
  };
  return commit;
}

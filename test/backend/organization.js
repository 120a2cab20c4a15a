import { hash, randomUUID } from 'node:crypto';
import { memoizeOne } from 'memoize-one';
import { listClosed } from '../../backend/src/services/incidents/listClosed.js';
import { overviewOf, pageOf } from '../../backend/src/services/sync/streams.js';
import { COLLECTION_NAMES } from '../../domain/collections.js';
import { openCommit } from '../../domain/sync/commit.js';
import { applyPush } from '../../domain/sync/push.js';
import { toCursor } from '../../domain/sync/wire.js';
import { streamsOf } from './streams.js';

const PAGE_RECORDS = 5000;

const asStored = (value) => JSON.parse(JSON.stringify(value));

/** One organization's records, written by the same code as on the real server. */
export function createOrganization(name, onCommit = () => {}) {
  const id = randomUUID();
  let rows = new Map();
  let history = [0];
  const head = () => history.at(-1);
  const isLost = (version) => !history.includes(version);
  const streamsAt = memoizeOne((_head) => streamsOf([...rows.values()]));

  function page(since) {
    const next = [...rows.values()]
      .filter(({ record }) => record.version > since)
      .sort((one, other) => one.record.version - other.record.version)
      .slice(0, PAGE_RECORDS);
    const lists = {};
    for (const { collection, record } of next) (lists[collection] ??= []).push(record);
    return { lists, reached: next.at(-1)?.record.version ?? head() };
  }

  // Within one millisecond, a restore could otherwise make a commit repeat a version.
  let highest = 0;
  const lastNumbers = {};

  function change(actor, work) {
    const since = head();
    const commit = openCommit({
      actor: { ...actor, orgId: id },
      head: highest,
      lastNumbers,
      nowMs: Date.now(),
      newId: randomUUID,
      digest: (text) => hash('md5', text),
    });
    commit.load(rows.values());
    const result = work(commit);
    for (const row of commit.takeUnstored()) {
      rows.set(`${row.collection}/${row.record.id}`, asStored(row));
    }
    if (commit.changes.length === 0) return result;

    history = history.concat(commit.changes.map(({ after }) => after.version));
    highest = head();
    const { lists, reached } = page(since);
    const records = reached === head() ? lists : undefined;
    onCommit(id, { type: 'changed', since: toCursor(since), cursor: toCursor(head()), records });
    return result;
  }

  return {
    id,
    name,
    cursor: () => toCursor(head()),
    find: (collection, recordId) => rows.get(`${collection}/${recordId}`)?.record,
    list: (collection) =>
      [...rows.values()]
        .filter((row) => row.collection === collection)
        .map(({ record }) => record)
        .filter((record) => !record.deleted && !record.conflictOf),

    save: (actor, collection, list) =>
      change(actor, (commit) => list.map((fields) => commit.patch(collection, fields))),
    merge: (actor, collection, edit) => change(actor, (commit) => commit.merge(collection, edit)),
    change,
    push: (actor, push) => change(actor, (commit) => applyPush(commit, push)),

    listClosed: (query) => listClosed(streamsAt(head()).listClosedIncidents, query),

    /** Answers at once, except that streams and their overview come as a promise. */
    pull(query = {}) {
      const { since = 0, seen = [], overview, streams } = query;
      const firstLost = Math.min(...[since, ...seen].filter(isLost));
      const reset = firstLost < Infinity && {
        reset: true,
        keptVersion: history.findLast((version) => version < firstLost) ?? 0,
      };
      if (overview || streams) {
        if (reset) return { cursor: toCursor(head()), ...reset };
        const { listKeptStreams, readStreams } = streamsAt(head());
        const asked = { ...query, head: head() };
        const text = streams ? pageOf(readStreams, asked) : overviewOf(listKeptStreams, asked);
        return text.then(JSON.parse);
      }
      const { lists, reached } = page(reset ? 0 : since);
      const empty = Object.fromEntries(COLLECTION_NAMES.map((collection) => [collection, []]));
      return { cursor: toCursor(reached), more: reached < head(), ...reset, ...empty, ...lists };
    },

    /** Returns the function that restores the records to what they are now. */
    dump() {
      const dumped = { rows: new Map(rows), history };
      return () => ({ rows, history } = { ...dumped, rows: new Map(dumped.rows) });
    },
  };
}

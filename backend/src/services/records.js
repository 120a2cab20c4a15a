import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import isEqual from 'lodash/isEqual.js';
import { openCommit } from '../../../domain/sync/commit.js';
import { copiesNamedBy } from '../../../domain/sync/copies.js';
import { firstVersionAfter } from '../../../domain/sync/wire.js';
import {
  insertCommit,
  isBlocked,
  lockHistory,
  putLastNumbers,
  refuseToWait,
} from '../models/commits.js';
import { NOTICE_BYTES } from '../models/notices.js';
import { loadAllRows, loadRows, storeRows } from '../models/records.js';
import { sha256 } from './digest.js';

const ROWS_PER_STATEMENT = 2000;
const MOST_RECORDS_IN_NOTICE = 20;
const RETRY_MS = 250;

const digest = (text) => sha256(text).slice(0, 24);

const withoutUndefined = (fields) =>
  Object.values(fields).includes(undefined)
    ? Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined))
    : fields;

/** A small commit travels inside its notice, so that no server has to read it back. */
export function noticeOf(orgId, since, head, changes) {
  const notice = { topic: 'commit', orgId, since, head };
  if (changes?.length <= MOST_RECORDS_IN_NOTICE) {
    const records = {};
    for (const { collection, after } of changes) {
      const others = (records[collection] ?? []).filter(({ id }) => id !== after.id);
      records[collection] = [...others, after];
    }
    const whole = JSON.stringify({ ...notice, records });
    if (Buffer.byteLength(whole) <= NOTICE_BYTES) return whole;
  }
  return JSON.stringify(notice);
}

function openBatch(context, actor, db, commit) {
  async function load(named) {
    const rows = await loadRows(db, actor.orgId, named);
    commit.load(rows);
    commit.load(await loadRows(db, actor.orgId, copiesNamedBy(rows)));
  }

  async function loadAll(collections) {
    if (collections.length > 0) commit.load(await loadAllRows(db, actor.orgId, collections));
  }

  async function store() {
    const rows = commit.takeUnstored();
    if (rows.length > 0) await storeRows(db, actor.orgId, rows);
  }

  async function inParts(collection, list, idOf, write) {
    const results = [];
    for (const part of chunk(list, ROWS_PER_STATEMENT)) {
      await load(part.flatMap((each) => (idOf(each) ? { collection, id: idOf(each) } : [])));
      for (const each of part) results.push(write(each));
      await store();
    }
    return results;
  }

  /** Writes each record's fields on its current version, and gives the records. */
  const save = (collection, list) =>
    inParts(
      collection,
      list,
      ({ id }) => id,
      (fields) => commit.patch(collection, withoutUndefined(fields)),
    );

  /** Merges edits as `mergeEdit` describes them, and gives `{ status, won, record }` for each. */
  const merge = (collection, edits) =>
    inParts(
      collection,
      edits,
      ({ fields }) => fields.id,
      (edit) => commit.merge(collection, edit),
    );

  return { context, actor, db, commit, load, loadAll, store, save, merge };
}

export const openCommitFor = (actor, firstVersion, lastNumbers) =>
  openCommit({ actor, firstVersion, lastNumbers, nowMs: Date.now(), newId: randomUUID, digest });

/**
 * Runs `work(db, { head, firstVersion, lastNumbers, isHeldBack })` under the organization's write lock.
 * Work that needs a record which a long change has written lets go of the lock and begins again, so
 * that nobody waits behind it.
 */
export async function asOnlyWriter(context, orgId, work) {
  async function attempt(db) {
    const { head, isHeldBack, lastNumbers } = await lockHistory(db, orgId);
    if (isHeldBack) await refuseToWait(db);
    const firstVersion = isHeldBack ? head + 1 : firstVersionAfter(head, Date.now());
    return work(db, { head, firstVersion, lastNumbers, isHeldBack });
  }
  for (;;) {
    try {
      return await context.oneAtATime(orgId, () => context.db.transaction(attempt));
    } catch (error) {
      if (!isBlocked(error)) throw error;
      await sleep(RETRY_MS, null, { signal: context.signal });
    }
  }
}

/**
 * Runs `work(batch)` in one transaction, as the organization's only writer, and tells connected
 * devices of what it saved. Inside, use `batch.db` and no other connection.
 */
export const changeRecords = (context, actor, work) =>
  asOnlyWriter(context, actor.orgId, async (db, history) => {
    const { head, firstVersion, lastNumbers, isHeldBack } = history;
    const numbers = { ...lastNumbers };
    const commit = openCommitFor(actor, firstVersion, numbers);
    const batch = { ...openBatch(context, actor, db, commit), isHeldBack };
    const result = await work(batch);

    const { changes } = commit;
    if (changes.length === 0) return result;
    await context.afterWrite(batch, [...changes]);
    if (!isEqual(numbers, lastNumbers)) await putLastNumbers(db, actor.orgId, numbers);
    const [first, last] = [changes[0], changes.at(-1)].map(({ after }) => after.version);
    const notice = noticeOf(actor.orgId, head, last, changes);
    await insertCommit(db, actor.orgId, { first, last, notice });
    return result;
  });

/** Creates each record of `list`, or patches it if its `id` exists. The fields are not checked. */
export const saveRecords = (context, actor, collection, list) =>
  changeRecords(context, actor, (batch) => batch.save(collection, list));

export const saveRecord = async (context, actor, collection, fields) =>
  (await saveRecords(context, actor, collection, [fields]))[0];

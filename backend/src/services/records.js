import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk.js';
import { openCommit } from '../../../domain/sync/commit.js';
import { insertCommit } from '../models/commits.js';
import { NOTICE_BYTES } from '../models/notices.js';
import { lockOrganization } from '../models/organizations.js';
import { loadRows, storeRows } from '../models/records.js';

const ROWS_PER_STATEMENT = 2000;
const MOST_RECORDS_IN_NOTICE = 20;

const withoutUndefined = (fields) =>
  Object.values(fields).includes(undefined)
    ? Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined))
    : fields;

/** A small commit travels inside its notice, so that no server has to read it back. */
function noticeOf(orgId, since, changes) {
  const notice = { topic: 'commit', orgId, since, head: changes.at(-1).after.version };
  if (changes.length <= MOST_RECORDS_IN_NOTICE) {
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
    return rows;
  }

  async function store() {
    const rows = commit.takeUnstored();
    if (rows.length > 0) await storeRows(db, actor.orgId, rows);
  }

  async function save(collection, list) {
    const saved = [];
    for (const part of chunk(list, ROWS_PER_STATEMENT)) {
      await load(part.filter(({ id }) => id).map(({ id }) => ({ collection, id })));
      for (const fields of part) saved.push(commit.patch(collection, withoutUndefined(fields)));
      await store();
    }
    return saved;
  }

  return { context, actor, db, commit, load, store, save };
}

/**
 * Runs `work(batch)` in one transaction, as the organization's only writer, and tells connected
 * devices of what it saved. Inside, use `batch.db` and no other connection.
 */
export const changeRecords = (context, actor, work) =>
  context.oneAtATime(actor.orgId, () =>
    context.db.transaction(async (db) => {
      const head = await lockOrganization(db, actor.orgId);
      const commit = openCommit({ actor, head, nowMs: Date.now(), newId: randomUUID });
      const batch = openBatch(context, actor, db, commit);
      const result = await work(batch);

      const { changes } = commit;
      if (changes.length === 0) return result;
      await context.afterWrite(batch, [...changes]);
      await insertCommit(db, actor.orgId, {
        first: changes[0].after.version,
        last: changes.at(-1).after.version,
        notice: noticeOf(actor.orgId, head, changes),
      });
      return result;
    }),
  );

/** Creates each record of `list`, or patches it if its `id` exists. The fields are not checked. */
export const saveRecords = (context, actor, collection, list) =>
  changeRecords(context, actor, (batch) => batch.save(collection, list));

export const saveRecord = async (context, actor, collection, fields) =>
  (await saveRecords(context, actor, collection, [fields]))[0];

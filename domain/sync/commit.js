import isEqual from 'lodash/isEqual.js';
import union from 'lodash/union.js';
import { COLLECTIONS } from '../collections.js';
import { sameContent } from './content.js';
import { firstVersionAfter } from './wire.js';

const NEW_CONTENT = { sameSince: undefined, recoveredFrom: undefined };
const MOST_EARLIER = 20;

const keyOf = (collection, id) => `${collection}/${id}`;

/**
 * One commit in the making, for one organization. The caller loads the rows that it may touch, and
 * stores what `takeUnstored` returns.
 *
 * A row is `{ collection, record, lineage }`. The lineage never leaves the server, and holds:
 * - `receipts`: what became of each sender's latest edit
 * - `sameSince`: an older version that the record still equals for a device's purposes
 * - `returned`: versions that a restore from a dump had lost, and that devices have returned
 * - `recoveredFrom`: the one of those that the record still equals
 */
export function openCommit({ actor, head, nowMs, newId }) {
  const rows = new Map();
  const unstored = new Map();
  const changes = [];
  const now = new Date(nowMs).toISOString();
  const firstVersion = firstVersionAfter(head, nowMs);
  const by = actor.id ?? null;

  const find = (collection, id) => rows.get(keyOf(collection, id));

  function stage(row) {
    const key = keyOf(row.collection, row.record.id);
    rows.set(key, row);
    unstored.set(key, row);
  }

  /** `earlier` lets a device prove after a restore what its version of a record descends from. */
  function write(collection, state, madeOn = []) {
    const row = find(collection, state.id);
    const record = { ...state, version: firstVersion + changes.length };
    const earlier = row ? union(row.record.earlier, madeOn, [row.record.version]) : madeOn;
    if (earlier.length > 0) record.earlier = earlier.slice(-MOST_EARLIER);
    else delete record.earlier;

    changes.push({ collection, before: row?.record ?? null, after: record });
    stage({ collection, record, lineage: { ...row?.lineage, ...NEW_CONTENT } });
    return record;
  }

  /** Changes a row's lineage and leaves its record and version alone. */
  function annotate(collection, id, notes) {
    const row = find(collection, id);
    stage({ ...row, lineage: { ...row.lineage, ...notes } });
  }

  /** What `before`, if there is one, becomes when the actor sets `fields`. */
  const draft = ({ returnedBy, ...before } = {}, fields) => ({
    deleted: false,
    createdBy: by,
    createdAt: now,
    ...before,
    updatedAt: now,
    updatedBy: by,
    updatedByName: actor.displayName,
    ...fields,
    orgId: actor.orgId,
  });

  /** A write by the server itself, which is always made on the current version. */
  function patch(collection, fields) {
    const { record: before, lineage } = find(collection, fields.id) ?? {};
    const after = draft(before, fields);
    if (!before) return write(collection, { ...after, id: fields.id ?? newId() });
    if (Object.keys(fields).every((field) => isEqual(fields[field], before[field]))) return before;

    const isEdit = !COLLECTIONS[collection].schema || !sameContent(collection, before, after);
    if (isEdit) return write(collection, after);

    // Only fields of the server's own changed, which neither conflict with a person's edit nor beat it.
    const sameSince = lineage.sameSince ?? before.version;
    const record = write(collection, { ...before, ...fields });
    annotate(collection, record.id, { sameSince });
    return record;
  }

  return {
    actor,
    nowMs,
    newId,
    changes,
    find,
    draft,
    write,
    patch,
    annotate,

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
}

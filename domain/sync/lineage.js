/**
 * A row on the server is `{ collection, record, lineage }`. The lineage never leaves it, and holds:
 * - `writes`: for each part, its last changes, each with the values that it replaced
 * - `origin`: the write that all parts go back to before those
 * - `receipts`: what became of each sender's latest edit
 * - `returned`: versions that a restore from a dump had lost, and that devices have returned
 * - `lastReturned`: the last of those with its signature, since it may have changed no part. It also
 *   has the fields that its sender `named`, and the version that it `became`.
 * - `movedAt`: when the folders around it were moved, for `moveOrDelete.js`
 *
 * A write is `{ version, sender, returned }` and its signature, where `returned` is the lost
 * version that it brought back. `againBy` is a sender who later set the same values.
 */
import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import omitBy from 'lodash/omitBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { differingParts, SIGNATURE } from './content.js';

const MOST_WRITES = 20;
const LONGEST_KEPT = 120;

/**
 * Until a record's first change, the record itself tells its origin. One that version 1.0 stored
 * may have been `edited` in any part, and has `sameSince` and `recoveredFrom` in its lineage.
 */
export function originOf({ record, lineage }) {
  if (lineage.origin) return lineage.origin;
  const version = lineage.sameSince ?? record.version;
  const receipt = lineage.receipts?.find((kept) => !kept.copy && kept.version >= version);
  return {
    version,
    sender: lineage.creator ?? receipt?.sender,
    returned: lineage.recoveredFrom,
    edited: record.earlier?.some((former) => former < version),
    ...pick(record, SIGNATURE),
  };
}

// PostgreSQL does not keep the order of an object's keys.
const inKeyOrder = (_, value) => (isPlainObject(value) ? sortBy(Object.entries(value), 0) : value);

function memoOf(value, digest) {
  const json = JSON.stringify(value, inKeyOrder);
  return json.length > LONGEST_KEPT ? { digest: digest(json) } : value;
}

export const replaced = (write, values, digest) =>
  isEqual(
    write.was,
    mapValues(values, (value) => memoOf(value, digest)),
  );

/** The values that a write replaced, but for those too long to keep. */
export const valuesBefore = (write) => omitBy(write.was, (memo) => memo?.digest);

/** A row's lineage once `write` has turned its record into `after`. There is no row for a new one. */
export function lineageAfter(row, after, write, digest) {
  if (!row) return { creator: write.sender, recoveredFrom: write.returned };
  const { creator, sameSince, recoveredFrom, writes: before, ...lineage } = row.lineage;
  const writes = { ...before };
  for (const { name, valuesIn } of differingParts(row.collection, row.record, after)) {
    const was = mapValues(valuesIn(row.record), (value) => memoOf(value, digest));
    const former = (writes[name] ?? []).map((each) => omit(each, SIGNATURE));
    writes[name] = [...former, { was, ...write }].slice(-MOST_WRITES);
  }
  return { origin: originOf(row), writes, ...lineage };
}

/** The `writes` of a lineage once an edit has set `parts` to the values that they had already. */
export const confirmed = ({ writes }, parts, { sender, signature: { updatedAt } }) =>
  mapValues(writes, (list, name) =>
    parts.some((part) => part.name === name) && list.at(-1).updatedAt < updatedAt
      ? [...list.slice(0, -1), { ...list.at(-1), updatedAt, againBy: sender }]
      : list,
  );

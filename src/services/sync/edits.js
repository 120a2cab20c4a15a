import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { COLLECTIONS, mayWrite } from '../../../domain/collections.js';
import { Problem } from '../../../domain/Problem.js';
import { authors } from '../../../domain/sync/wire.js';

const NOT_THE_CALLERS = [
  'syncState',
  'rejected',
  'uploadPath',
  'createdBy',
  'version',
  'earlier',
  'conflictOf',
  'wasDelete',
];
const ENVELOPE = ['id', 'updatedAt', 'createdAt', 'deleted', 'conflictOf', 'wasDelete'];

/** An edit gives way to the server's record once a pull has brought that. */
export const isShown = (edit) => Boolean(edit) && !edit.receipt?.pulled;

export const isUnsent = (edit) => !edit.receipt && !edit.rejected;

export const onTheWire = ({ collection, editId, baseVersion, recovered, record }) => ({
  ...COLLECTIONS[collection].schema.safeParse(record).data,
  ...pick(record, ENVELOPE),
  ...(recovered && authors.safeParse(record).data),
  earlier: [...(record.earlier ?? []), record.version],
  editId,
  baseVersion,
  recovered,
});

function checked(collection, record) {
  const { data, error } = COLLECTIONS[collection].schema.safeParse(record);
  if (data || record.deleted) return { ...record, ...data };
  throw new Problem('invalid', `${collection}.${error.issues[0].path.join('.')} is not valid`);
}

function baseOf(known, earlier) {
  if (earlier?.receipt?.status === 'applied') return { baseVersion: earlier.receipt.version };
  if (earlier) return pick(earlier, 'baseVersion', 'listed');
  // The version that a waiting list will give this record is not known yet, but its content is.
  return {
    baseVersion: known?.version ?? 0,
    listed: known?.syncState === 'local' ? known : undefined,
  };
}

/**
 * The edit that lays `fields` over a record. `known` is the record without this device's edits,
 * and `earlier` the queued edit that this one replaces, where there are such.
 */
export function makeEdit({ collection, fields, upload, known, earlier, user, now }) {
  if (!mayWrite(user, collection)) throw new Problem('forbidden');
  const before = earlier?.record ?? (known && omit(known, 'syncState'));
  if (!before && fields.deleted) throw new Problem('not_found');
  const record = checked(collection, {
    ...(before ?? { createdBy: user.id, createdAt: now, version: 0 }),
    ...omit(fields, NOT_THE_CALLERS),
    ...(before?.conflictOf && fields.conflictOf === null && { conflictOf: null }),
    deleted: Boolean(fields.deleted ?? before?.deleted),
    orgId: user.orgId,
    updatedAt: now,
    updatedBy: user.id,
    updatedByName: user.displayName,
  });
  const follows = Boolean(earlier) && !earlier.receipt;
  const file = upload ?? (follows && earlier.upload);
  return {
    collection,
    record,
    ...baseOf(known, earlier),
    ...(file && { upload: { ...file, thenPush: follows } }),
  };
}

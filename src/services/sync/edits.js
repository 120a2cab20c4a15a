import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { COLLECTIONS, KINDS, mayWrite } from '../../../domain/collections.js';
import { Problem } from '../../../domain/Problem.js';

const SET_BY_SYNC = [
  'syncState',
  'rejected',
  'uploadPath',
  'createdBy',
  'version',
  'earlier',
  'conflictOf',
  'wasDelete',
];

/** An edit is shown in place of the server's record until a pull has brought its result. */
export const isShown = (edit) => Boolean(edit) && !edit.receipt?.pulled;

export const isUnsent = (edit) => !edit.receipt && !edit.rejected;

/** Whether `step`, 'upload' or 'push', is the next request that this edit needs. */
export const awaits = (edit, step) => edit?.steps[0] === step && isUnsent(edit);

/** The collection whose rows this edit's file changes, if there is one. */
export const patchedBy = ({ collection, record }) => KINDS[collection].patches?.(record);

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

/** An edit takes over the file and the changed fields of the `waiting` one that it replaces. */
function stepsOf(ownUpload, waiting) {
  const upload = ownUpload ?? waiting?.upload;
  if (!upload) return { steps: ['push'] };
  return { steps: waiting ? ['upload', 'push'] : ['upload'], upload };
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
    ...omit(fields, SET_BY_SYNC),
    ...(before?.conflictOf && fields.conflictOf === null && { conflictOf: null }),
    deleted: Boolean(fields.deleted ?? before?.deleted),
    orgId: user.orgId,
    updatedAt: now,
    updatedBy: user.id,
    updatedByName: user.displayName,
  });
  const waiting = earlier?.receipt ? undefined : earlier;
  return { collection, record, ...baseOf(known, earlier), ...stepsOf(upload, waiting) };
}

import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import { COLLECTIONS, KINDS, mayWrite } from '../../../domain/collections.js';
import { Problem } from '../../../domain/Problem.js';
import { derivedOf, differingParts, partOf, PARTS } from '../../../domain/sync/content.js';

const MARKS = ['syncState', 'rejected', 'uploadPath'];
const SET_BY_SYNC = [...MARKS, 'createdBy', 'version', 'earlier', 'conflictFields', 'wasDelete'];

const FILE_FAULTS = /^(file_.*|layer_too_large|unsupported_type|upload_incomplete)$/;

/** The file itself is at fault, so only another file can help. */
export const isFileFault = ({ code }) => FILE_FAULTS.test(code);

/** A replacement by such a file only waits to be reported. It changes and holds up nothing. */
export const isSetAside = ({ rejected, changed, steps }) =>
  Boolean(rejected && changed) && !steps.includes('push') && isFileFault(rejected);

/** An edit is shown over the server's record until a pull has brought its result. */
export const isShown = (edit) => !edit.receipt?.pulled && !isSetAside(edit);

export const isUnsent = (edit) => !edit.receipt && !edit.rejected;

/** Whether `step`, 'upload' or 'push', is the next request that this edit needs. */
export const awaits = (edit, step) => edit.steps[0] === step && isUnsent(edit);

/** The collection whose rows this edit's file changes, if there is one. */
export const patchedBy = ({ collection, record }) => KINDS[collection].patches?.(record);

function checked(collection, record) {
  const { data, error } = COLLECTIONS[collection].schema.safeParse(record);
  if (data || record.deleted) return { ...record, ...data };
  throw new Problem('invalid', `${collection}.${error.issues[0].path.join('.')} is not valid`);
}

const valuesOf = (parts, record) => Object.assign({}, ...parts.map((one) => one.valuesIn(record)));

/** The names of all that differs in `after`: whole parts, and any of the other `fields`. */
function changedFields(collection, before, after, fields) {
  const isOther = (field) => !partOf(collection, field) && !COLLECTIONS[collection].derived[field];
  return union(
    differingParts(collection, before, after).flatMap(({ carries }) => carries),
    fields.filter((field) => isOther(field) && !isEqual(before[field], after[field])),
  );
}

/** What `fields` change in the record that their author has `seen`, laid over the one `shown` now. */
function changeOf(collection, fields, shown, seen) {
  const wanted = checked(collection, { ...seen, ...fields });
  const changed = changedFields(collection, seen, wanted, Object.keys(fields));
  if (changed.length > 0 && shown.deleted && !wanted.deleted) changed.push('deleted');
  const record = { ...shown, ...pick(wanted, changed) };

  const parts = differingParts(collection, seen, wanted);
  const told = ['deleted', ...parts.flatMap(({ name, followers }) => [name, ...followers])];
  return {
    record: { ...record, ...derivedOf(collection, record) },
    changed,
    was: valuesOf(
      told.flatMap((field) => partOf(collection, field) ?? []),
      seen,
    ),
    isStale: (wanted.deleted ? PARTS[collection] : parts).some((one) => !one.isSame(seen, shown)),
  };
}

/** A new edit takes over the file and the changes of `refused` ones, and may mend them. */
function inPlaceOf(refused, edit) {
  const [first] = refused;
  const upload = edit.upload ?? refused.findLast((each) => each.upload)?.upload;
  const isWhole = refused.some(({ changed }) => !changed);
  return {
    ...edit,
    ...pick(first, 'baseVersion', 'listed'),
    ...(upload && { upload, steps: ['upload', 'push'] }),
    changed: isWhole ? undefined : union(...map(refused, 'changed'), edit.changed),
    was: isWhole ? undefined : Object.assign({}, edit.was, ...map(refused, 'was').reverse()),
    replacesFrom: first.editId,
  };
}

/**
 * The edit that lays `fields` over a record, or null if they change nothing. `known` is the record
 * without this device's edits, `earlier` lists those edits, and `shown` is what they make of it.
 * `seen` is the record that the user had before them, if that is an older one.
 */
export function makeEdit({ collection, upload, known, earlier, user, now, ...given }) {
  const fields = omit(given.fields, SET_BY_SYNC);
  if (!mayWrite(user, collection, { ...fields, createdBy: user?.id }, given.shown)) {
    throw new Problem('forbidden');
  }
  const signature = { updatedAt: now, updatedBy: user.id, updatedByName: user.displayName };
  const sending = { collection, ...(upload ? { steps: ['upload'], upload } : { steps: ['push'] }) };
  if (!given.shown) {
    if (fields.deleted) throw new Problem('not_found');
    const made = { createdBy: user.id, createdAt: now, ...omit(fields, 'conflictOf') };
    const record = { ...made, ...signature, orgId: user.orgId, deleted: false, version: 0 };
    return { ...sending, record: checked(collection, record), baseVersion: 0 };
  }

  const shown = omit(given.shown, MARKS);
  const seen = given.seen ?? shown;
  const { record, changed, was, isStale } = changeOf(collection, fields, shown, seen);
  if (changed.length === 0 && !upload) return null;

  // A waiting edit may hide what a newer version holds in its fields.
  const hiding = earlier.find(({ receipt }) => receipt?.status !== 'applied');
  const shownVersion = hiding?.baseVersion ?? known?.version ?? 0;
  const missedNews = isStale || seen.deleted !== shown.deleted;
  const edit = {
    ...sending,
    record: { ...record, ...signature },
    changed,
    was,
    baseVersion: missedNews ? Math.min(seen.version, shownVersion) : shownVersion,
    // The version that a waiting list will give this record is not known yet, but its content is.
    listed:
      earlier.findLast(isUnsent)?.listed ?? (known?.syncState === 'local' ? shown : undefined),
  };
  const firstRefused = earlier.findIndex(({ rejected }) => rejected);
  return firstRefused < 0 ? edit : inPlaceOf(earlier.slice(firstRefused), edit);
}

/**
 * Version 1.0 queued whole records. What the user changed in one shows against the record that it
 * was made on, `base`. All fields are sent, since an edit that this one replaced may have arrived.
 */
export const narrowed = ({ collection, record }, base) => ({
  changed: changedFields(collection, base, record, Object.keys(omit(record, SET_BY_SYNC))),
  was: valuesOf(PARTS[collection], base),
});

import pick from 'lodash/pick.js';
import { COLLECTIONS } from '../../../domain/collections.js';
import { oncePerRecord } from '../../../domain/situation/oncePerRecord.js';
import { derivedOf, sameContent, SIGNATURE } from '../../../domain/sync/content.js';
import { isShown } from './edits.js';

const asCopy = oncePerRecord((record) => ({ ...record, syncState: 'conflict' }));

const layOver = (under, { record, changed }) =>
  under && changed ? { ...under, ...pick(record, changed, SIGNATURE) } : record;

function withEdits(known, edits) {
  const { collection, record: last } = edits.at(-1);
  const record = edits.reduce(layOver, known);
  const derived = Object.keys(COLLECTIONS[collection].derived);
  const isAsSaved = derived.length === 0 || sameContent(collection, record, last);
  const upload = edits.findLast((edit) => edit.upload)?.upload;
  const rejected = edits.find((edit) => edit.rejected)?.rejected;
  return {
    ...record,
    ...(isAsSaved ? pick(last, derived) : derivedOf(collection, record)),
    ...(edits.some((edit) => !edit.receipt) && { syncState: 'local' }),
    ...(upload && { uploadPath: upload.filePath }),
    ...(rejected && { rejected }),
  };
}

const shownFor = new WeakMap();

/**
 * What the user sees of the server's record `known` under its queued `edits`: their changes, and
 * the server's values in all other fields. It stays the same object until either changes.
 */
export function shownRecord(known, edits) {
  if (!edits.some(isShown)) return known?.conflictOf ? asCopy(known) : known;
  if (!shownFor.has(edits) || shownFor.get(edits).known !== known) {
    shownFor.set(edits, { known, record: withEdits(known, edits.filter(isShown)) });
  }
  return shownFor.get(edits).record;
}

/** A table under its queued `edits`, split into live records, conflict copies and deleted ones. */
export function shownRecords(table, edits) {
  const view = { live: [], copies: [], deleted: [] };
  const place = (record) => {
    if (!record.conflictOf) (record.deleted ? view.deleted : view.live).push(record);
    else if (!record.deleted) view.copies.push(record);
  };
  const placeEdited = (row) => place(edits.has(row.id) ? shownRecord(row, edits.get(row.id)) : row);
  table.rows().forEach(edits.size ? placeEdited : place);
  for (const [id, own] of edits) {
    if (own.some(isShown) && !table.get(id)) place(shownRecord(undefined, own));
  }
  return view;
}

export const asConflict = oncePerRecord((record, collection) => ({
  collection,
  ...record,
  syncState: 'conflict',
}));

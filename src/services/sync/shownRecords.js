import { oncePerRecord } from '../../../domain/situation/oncePerRecord.js';
import { isShown } from './edits.js';

const asCopy = oncePerRecord((record) => ({ ...record, syncState: 'conflict' }));
const asLocal = oncePerRecord((record) => ({ ...record, syncState: 'local' }));
const withMarks = oncePerRecord(({ record, upload, rejected, receipt }) => ({
  ...(receipt ? record : asLocal(record)),
  ...(upload && { uploadPath: upload.filePath }),
  ...(rejected && { rejected }),
}));

/** What the user sees of the server's record `known` under the queued `edit`. */
export function shownRecord(known, edit) {
  if (!isShown(edit)) return known?.conflictOf ? asCopy(known) : known;
  if (edit.upload || edit.rejected) return withMarks(edit);
  return edit.receipt ? edit.record : asLocal(edit.record);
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
  for (const [id, edit] of edits) {
    if (isShown(edit) && !table.get(id)) place(shownRecord(undefined, edit));
  }
  return view;
}

export const asConflict = oncePerRecord((record, collection) => ({
  collection,
  ...record,
  syncState: 'conflict',
}));

import omit from 'lodash/omit.js';

const OF_LAST_TRY = ['receipt', 'rejected', 'replacesFrom'];

/** Orders edits as they were made. One that is queued again after a restore has a new `editId`. */
export const turnOf = (edit) => edit.turn ?? edit.editId;

/**
 * The edits that take the place of a record's queued ones when the server has lost it: the lost
 * `record` with its `upload`, if it has one, and then the `later` edits once more.
 */
export function returning(queue, { collection, record, upload }, later) {
  const sending = upload
    ? { steps: ['upload', 'push'], upload }
    : { steps: ['push'], recovered: true };
  const first = { collection, record, baseVersion: record.version, replacesFrom: 0, ...sending };
  const again = later.map((edit) => ({ ...omit(edit, OF_LAST_TRY), turn: turnOf(edit) }));
  return [{ ...first, turn: 0 }, ...again].map((edit) => ({ ...edit, editId: queue.nextEditId() }));
}

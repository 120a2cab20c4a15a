import omit from 'lodash/omit.js';

const OF_LAST_TRY = ['receipt', 'rejected', 'replacesFrom'];

/**
 * The edits that take the place of a record's queued ones when the server has lost it: the lost
 * `record` with its `upload`, if it has one, and then the `later` edits once more.
 */
export function returning(queue, { collection, record, upload }, later) {
  const sending = upload
    ? { steps: ['upload', 'push'], upload }
    : { steps: ['push'], recovered: true };
  const first = { collection, record, baseVersion: record.version, replacesFrom: 0, ...sending };
  return [first, ...later.map((edit) => omit(edit, OF_LAST_TRY))].map((edit) => ({
    ...edit,
    editId: queue.nextEditId(),
  }));
}

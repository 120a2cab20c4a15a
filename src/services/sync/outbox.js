import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import { COLLECTIONS } from '../../../domain/collections.js';
import { carriedBy, linksOf, PARTS } from '../../../domain/sync/content.js';
import { authors } from '../../../domain/sync/wire.js';
import { awaits } from './edits.js';
import { returning } from './returning.js';

const ENVELOPE = ['createdAt', 'deleted', 'conflictOf', 'conflictFields', 'wasDelete'];
// An older server passes over a collection that it does not know.
const UNANSWERED = { status: 'rejected', reason: 'unknown_collection' };

function changesOf({ collection, record, changed, was }) {
  const parts = PARTS[collection].filter(({ name }) => changed.includes(name));
  const values = parts.map((part) => part.valuesIn(record));
  return Object.assign({ ...was, ...carriedBy(record, parts), was }, ...values);
}

const wholeOf = ({ collection, record, recovered }) => ({
  ...COLLECTIONS[collection].schema.safeParse(record).data,
  ...pick(record, ENVELOPE),
  ...(recovered && { ...authors.safeParse(record).data, ...pick(record, 'number') }),
});

// The server keeps receipts of these alone.
const wasPushed = ({ receipt, steps, recovered }) =>
  receipt && steps.includes('push') && !recovered;

export function onTheWire(queue, edit) {
  const { id, updatedAt, earlier = [], version } = edit.record;
  return {
    ...(edit.changed ? changesOf(edit) : wholeOf(edit)),
    ...pick(edit, 'editId', 'baseVersion', 'recovered'),
    ...(version > 0 && { earlier: [...earlier, version] }),
    afterEditId: queue.editsOf(edit.collection, id).findLast(wasPushed)?.editId,
    id,
    updatedAt,
  };
}

/** An edit waits while a record that it links to is in a waiting file. */
export function readyEdits(queue, edits) {
  const waitsForFile = ({ collection, record }) =>
    linksOf(collection, record).some((link) =>
      queue.editsOf(link.collection, link.id).some((edit) => awaits(edit, 'upload')),
    );
  return queue.inTurn(edits.filter((edit) => awaits(edit, 'push') && !waitsForFile(edit)));
}

/** The server wants the edit again later: it is importing into that record, or lacks an earlier edit. */
export const isDeferred = ({ status }) => status === 'deferred';

/** Enters the server's `results` for the pushed `edits`. Those of one record come in its order. */
export async function takeResults(queue, edits, results) {
  const byRecord = groupBy(results, ({ collection, id }) => `${collection}/${id}`);
  const answers = new Map(
    edits.map(({ collection, record, editId }) => [
      editId,
      byRecord[`${collection}/${record.id}`]?.shift() ?? UNANSWERED,
    ]),
  );
  const resultOf = ({ editId }) => answers.get(editId);
  const settled = edits.filter((edit) => !isDeferred(resultOf(edit)));
  const [refused, taken] = partition(settled, (edit) => resultOf(edit).status === 'rejected');
  queue.acknowledge(taken, resultOf);
  // A recovered record cannot be returned if the restore lost its file and this device lacks it.
  await queue.drop(
    refused.filter((edit) => edit.recovered && resultOf(edit).reason === 'not_found'),
  );
  await queue.amend(refused, (edit) => ({ rejected: { code: resultOf(edit).reason } }));

  // A few fields make no record. If the server lacks the rest, as after a restore, that goes first.
  const lacksRecord = (edit) =>
    edit.changed && resultOf(edit).reason === 'invalid' && resultOf(edit).version === 0;
  for (const edit of refused.filter(lacksRecord)) {
    const unsent = queue.editsIn([edit]);
    const lost = { collection: edit.collection, record: { ...edit.record, ...edit.was } };
    if (unsent[0]?.editId === edit.editId) await queue.add(returning(queue, lost, unsent));
  }
}

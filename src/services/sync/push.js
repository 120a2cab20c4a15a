import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import { COLLECTIONS } from '../../../domain/collections.js';
import { linksOf } from '../../../domain/sync/content.js';
import { authors, PUSH_LIMITS } from '../../../domain/sync/wire.js';
import { isoNow } from '../isoNow.js';
import { batches } from './batches.js';
import { awaits, patchedBy } from './edits.js';

const BATCH_SIZE = { count: PUSH_LIMITS.edits, characters: 400_000 };
const MOST_SERVER_FAULTS = 3;
const ENVELOPE = ['id', 'updatedAt', 'createdAt', 'deleted', 'conflictOf', 'wasDelete'];

/** The request itself is at fault, so sending it again would change nothing. */
export const isRefusal = ({ status, code }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status) && code !== 'account_inactive';

const onTheWire = ({ collection, editId, baseVersion, recovered, record }) => ({
  ...COLLECTIONS[collection].schema.safeParse(record).data,
  ...pick(record, ENVELOPE),
  ...(recovered && authors.safeParse(record).data),
  earlier: [...(record.earlier ?? []), record.version],
  editId,
  baseVersion,
  recovered,
});

/** An edit waits while the row it was made on, or a record it links to, is in a waiting file. */
function readyEdits(queue) {
  const edits = queue.all();
  const patched = new Set(edits.filter((edit) => !edit.rejected).map(patchedBy));
  const waitsForFile = ({ collection, record, listed }) =>
    (listed && patched.has(collection)) ||
    linksOf(collection, record).some((link) =>
      awaits(queue.get(link.collection, link.id), 'upload'),
    );
  return edits.filter((edit) => awaits(edit, 'push') && !waitsForFile(edit));
}

/** Gives the function that sends the waiting edits, until its `signal` aborts. */
export function createPusher({ api, clock, queue }) {
  async function send(edits, signal) {
    const body = { deviceId: queue.deviceId(), sentAt: isoNow(clock) };
    for (const edit of edits) (body[edit.collection] ??= []).push(onTheWire(edit));
    const reply = await api.post('/sync', body, { expects: 'results', signal });
    const results = keyBy(reply.results, 'id');
    const resultOf = (edit) => results[edit.record.id];
    const [refused, taken] = partition(edits, (edit) => resultOf(edit).status === 'rejected');
    queue.acknowledge(taken, resultOf);
    // A recovered record cannot be returned if the restore lost its file and this device lacks it.
    await queue.drop(
      refused.filter((edit) => edit.recovered && resultOf(edit).reason === 'not_found'),
    );
    await queue.amend(refused, (edit) => ({ rejected: { code: resultOf(edit).reason } }));
  }

  return async function pushEdits(signal) {
    const faults = [];

    // A batch that fails as a whole is halved until the edit at fault stands alone.
    async function sendOrSplit(batch) {
      const edits = queue.stillQueued(batch);
      try {
        if (edits.length) await send(edits, signal);
      } catch (error) {
        if (!isRefusal(error) && error.status !== 500) throw error;
        if (edits.length > 1 && error.status !== 403) {
          await sendOrSplit(edits.slice(0, edits.length >> 1));
          await sendOrSplit(edits.slice(edits.length >> 1));
        } else if (isRefusal(error)) {
          await queue.amend(edits, () => ({ rejected: { code: error.code } }));
        } else if (faults.push(error) >= MOST_SERVER_FAULTS) {
          throw error;
        }
      }
    }

    for (const batch of batches(readyEdits(queue), BATCH_SIZE)) await sendOrSplit(batch);
    if (faults.length) throw faults[0];
  };
}

import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import { linksOf } from '../../../domain/sync/content.js';
import { PUSH_LIMITS } from '../../../domain/sync/wire.js';
import { isoNow } from '../isoNow.js';
import { batches } from './batches.js';
import { isUnsent, onTheWire } from './edits.js';
import { LISTS } from './queue.js';

const BATCH_SIZE = { count: PUSH_LIMITS.edits, characters: 400_000 };
const MOST_SERVER_FAULTS = 3;

/** The request itself is at fault, so sending it again would change nothing. */
export const isRefusal = ({ status, code }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status) && code !== 'account_inactive';

function waitsForUpload(queue, { collection, record, upload, listed }) {
  if (upload) return true;
  if (listed && [...queue.of(LISTS).values()].some((list) => !list.rejected)) return true;
  return linksOf(collection, record)
    .map((link) => queue.get(link.collection, link.id))
    .some((linked) => linked?.upload && isUnsent(linked));
}

async function send({ api, device, queue }, edits) {
  const body = { deviceId: queue.deviceId(), sentAt: isoNow(device.clock) };
  for (const edit of edits) (body[edit.collection] ??= []).push(onTheWire(edit));
  const reply = await api.post('/sync', body, { expects: 'results' });
  const results = keyBy(reply.results, 'id');
  const resultOf = (edit) => results[edit.record.id];
  const [refused, taken] = partition(edits, (edit) => resultOf(edit).status === 'rejected');
  queue.acknowledge(taken, resultOf);
  // Nothing can be done for a recovered record whose file went with the database.
  await queue.drop(
    refused.filter((edit) => edit.recovered && resultOf(edit).reason === 'not_found'),
  );
  await queue.amend(refused, (edit) => ({ rejected: { code: resultOf(edit).reason } }));
}

/** Sends the waiting edits. A batch that fails as a whole is halved until the culprit stands alone. */
export async function push(context) {
  const { queue } = context;
  const faults = [];

  async function sendOrSplit(batch) {
    const edits = queue.stillQueued(batch);
    try {
      if (edits.length) await send(context, edits);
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

  const ready = queue.all().filter((edit) => isUnsent(edit) && !waitsForUpload(queue, edit));
  for (const batch of batches(ready, BATCH_SIZE)) await sendOrSplit(batch);
  if (faults.length) throw faults[0];
}

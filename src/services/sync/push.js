import { PUSH_LIMITS } from '../../../domain/sync/wire.js';
import { isoNow } from '../isoNow.js';
import { batches } from './batches.js';
import { onTheWire, readyEdits, takeResults } from './outbox.js';

const BATCH_SIZE = { count: PUSH_LIMITS.edits, characters: 400_000 };
const MOST_SERVER_FAULTS = 3;

/** The request itself is at fault, so sending it again would change nothing. */
export const isRefusal = ({ status, code }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status) && code !== 'account_inactive';

/** Gives the function that sends the waiting edits, until its `signal` aborts. */
export function createPusher({ api, clock, queue }) {
  async function send(edits, signal) {
    const body = { deviceId: queue.deviceId(), sentAt: isoNow(clock) };
    for (const edit of edits) (body[edit.collection] ??= []).push(onTheWire(edit));
    const reply = await api.post('/sync', body, { expects: 'results', signal });
    await takeResults(queue, edits, reply.results);
  }

  return async function pushEdits(signal) {
    const faults = [];

    // A batch that fails as a whole is halved until the edit at fault stands alone.
    async function sendOrSplit(batch) {
      const edits = queue.inTurn(batch);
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

import { PUSH_LIMITS } from '../../../domain/sync/wire.js';
import { isoNow } from '../isoNow.js';
import { batches } from './batches.js';
import { isDeferred, onTheWire, readyEdits, takeResults } from './outbox.js';
import { createPortions } from './portions.js';
import { ALARMING, isAlarm, mostUrgentFirst } from './urgency.js';

const BATCH_BYTES = { least: 2000, first: 12_000, most: 250_000 };
const MOST_SERVER_FAULTS = 3;

/** The request itself is at fault, so sending it again would change nothing. */
export const isRefusal = ({ status, code }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status) && code !== 'account_inactive';

/**
 * Sends those of the waiting edits that it `maySend`. `find(collection, id)` gives a record as the
 * user sees it. `onDeferred` hears that the server has put some edits off.
 */
export function createPusher({ api, clock, queue, find, maySend, onDeferred }) {
  const portions = createPortions(BATCH_BYTES);
  const underWay = new Set();

  async function send(edits, signal) {
    const body = { deviceId: queue.deviceId(), sentAt: isoNow(clock), mayDefer: true };
    for (const edit of edits) (body[edit.collection] ??= []).push(onTheWire(queue, edit));
    const bytes = JSON.stringify(edits).length;
    const reply = await portions.measure((onMoved) => {
      onMoved(bytes);
      const sendMs = portions.patienceFor(bytes);
      return api.post('/sync', body, { expects: 'results', signal, sendMs });
    });
    await takeResults(queue, edits, reply.results);
    if (reply.results.some(isDeferred)) onDeferred();
  }

  /** Each batch is chosen afresh, so an urgent edit overtakes those that were waiting before it. */
  async function push(signal, candidates) {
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

    const tried = new Set();
    for (;;) {
      const ready = readyEdits(queue, candidates());
      const due = ready.filter((edit) => !tried.has(edit.editId) && maySend(edit));
      const size = { count: PUSH_LIMITS.edits, characters: portions.next() };
      const [batch] = batches(mostUrgentFirst(due, find), size);
      if (!batch) break;
      for (const { editId, record } of batch) {
        tried.add(editId);
        underWay.add(record.id);
      }
      await sendOrSplit(batch).finally(() =>
        batch.forEach(({ record }) => underWay.delete(record.id)),
      );
    }
    if (faults.length) throw faults[0];
  }

  // Each save during a long push asks for these, so the backlog is not read for them.
  const alarms = () =>
    queue.all(ALARMING).filter((edit) => isAlarm(edit, find) && !underWay.has(edit.record.id));

  return {
    pushAll: (signal) => push(signal, queue.all),
    pushAlarms: (signal) => push(signal, alarms),
  };
}

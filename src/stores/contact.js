import throttle from 'lodash/throttle.js';
import { every, untilAborted } from '../services/lifetime.js';
import { coalesce } from '../services/pacing.js';
import { onChange, onReconnect } from './store.js';

const EVERY_MS = 5 * 60_000;
// After a break, alarms and records have the link to themselves for this long.
const DELAY_MS = 5000;

/**
 * Runs a small exchange with the server after each start, account check and reconnection, and every
 * few minutes. Gives `now()` and `soon()`, for further occasions.
 */
export function keepInContact({ log, signal, connection, session }, name, exchange) {
  const now = coalesce(() => exchange().catch((error) => log.error(`could not ${name}`, error)));
  const delayed = throttle(() => connection.getState().online && now(), DELAY_MS, {
    leading: false,
  });
  const soon = () => void (signal.aborted || delayed());
  untilAborted(
    signal,
    every(EVERY_MS, soon),
    onReconnect(connection, soon),
    onChange(session, ['user'], soon),
    delayed.cancel,
  );
  soon();
  return { now, soon };
}

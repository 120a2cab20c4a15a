import isEqual from 'lodash/isEqual.js';
import throttle from 'lodash/throttle.js';
import { every, untilAborted } from '../services/lifetime.js';
import { coalesce } from '../services/pacing.js';
import { onChange, onReconnect } from './store.js';

const EVERY_MS = 5 * 60_000;
// After a break, alarms and records have the link to themselves for this long.
const DELAY_MS = 5000;

/** Tells the server what administrators see of this device. */
export function reportDevice({ device, log, api, signal, connection, session, sync, readiness }) {
  let reported;
  const describe = () => ({
    appVersion: device.config.version,
    ready: readiness.getState().state === 'ready',
    unsent: sync.getState().pending + sync.getState().rejected.length,
  });
  const report = coalesce(async () => {
    try {
      reported = await api.post('/auth/device', describe(), { expects: 'appVersion' });
    } catch (error) {
      log.error('could not report this device', error);
    }
  });
  const delayed = throttle(() => connection.getState().online && report(), DELAY_MS, {
    leading: false,
  });
  const soon = () => void (signal.aborted || delayed());
  const ifChanged = () => isEqual(describe(), reported) || soon();

  untilAborted(
    signal,
    every(EVERY_MS, soon),
    onReconnect(connection, soon),
    onChange(session, ['user'], soon),
    onChange(readiness, ['state'], ifChanged),
    // At the end of a sync, so that an edit which is sent at once costs no report.
    onChange(sync, ['lastSyncAt'], ifChanged),
    delayed.cancel,
  );
  soon();
}

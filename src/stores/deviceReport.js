import isEqual from 'lodash/isEqual.js';
import { untilAborted } from '../services/lifetime.js';
import { keepInContact } from './contact.js';
import { onChange } from './store.js';

/** Tells the server what administrators see of this device. */
export function reportDevice({ device, api, sync, readiness, ...account }) {
  let reported;
  const describe = () => ({
    appVersion: device.config.version,
    ready: readiness.getState().state === 'ready',
    unsent: sync.getState().pending + sync.getState().rejected.length,
  });
  const { soon } = keepInContact(account, 'report this device', async () => {
    reported = await api.post('/auth/device', describe(), { expects: 'appVersion' });
  });
  const ifChanged = () => isEqual(describe(), reported) || soon();
  untilAborted(
    account.signal,
    onChange(readiness, ['state'], ifChanged),
    // At the end of a sync, so that an edit which is sent at once costs no report.
    onChange(sync, ['lastSyncAt'], ifChanged),
  );
}

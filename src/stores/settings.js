import pick from 'lodash/pick.js';
import { coalesce } from '../services/pacing.js';
import { defaultSettings } from '../services/storage/schema.js';
import { createValues } from '../services/storage/values.js';
import { createStore } from './store.js';

/** The device's own settings. They say nothing of an account, and outlast a sign-out. */
export function createSettings({ device, log }) {
  const values = createValues({ storage: device.storage, log });
  const defaults = defaultSettings(device.config);
  let chosen = {};
  const store = coalesce(() =>
    values
      .set('settings', chosen)
      .catch((error) => log.error('could not store the settings', error)),
  );

  return createStore(defaults, (set) => ({
    change(patch) {
      chosen = { ...chosen, ...patch };
      set(patch);
      return store();
    },
    async load() {
      chosen = await values.get('settings');
      set(pick(chosen, Object.keys(defaults)));
    },
  }));
}

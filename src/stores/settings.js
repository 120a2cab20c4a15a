import pick from 'lodash/pick.js';
import { coalesce } from '../services/pacing.js';
import { defaultSettings } from '../services/storage/schema.js';
import { createValues } from '../services/storage/values.js';
import { createStore } from './store.js';

/**
 * The device's own settings. They say nothing of an account, and outlast a sign-out. `unstored` says
 * that the last change holds only until the app ends, and that the user has yet to `acknowledge` it.
 */
export function createSettings({ device, log }) {
  const values = createValues({ storage: device.storage, log });
  const defaults = defaultSettings(device.config);
  let chosen = {};
  const store = coalesce(async () => {
    try {
      await values.set('settings', chosen);
      settings.actions.acknowledge();
    } catch (error) {
      log.error('could not store the settings', error);
      settings.setState({ unstored: true });
    }
  });

  const settings = createStore({ ...defaults, unstored: false }, (set) => ({
    acknowledge: () => set({ unstored: false }),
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
  return settings;
}

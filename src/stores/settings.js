import pick from 'lodash/pick.js';
import { DEFAULT_VEHICLE } from '../../domain/routing/vehicle.js';
import { coalesce } from '../services/pacing.js';
import { createEntries } from '../services/storage/entries.js';
import { createStore } from './store.js';

const FORMAT = 1;
const KEY = 'settings';

/** The device's own settings. They say nothing of an account, and outlast a sign-out. */
export function createSettings({ device, log }) {
  const entries = createEntries(device.storage, FORMAT);
  const defaults = {
    language: device.config.language === 'de' ? 'de' : 'en',
    units: device.config.usUnits ? 'us' : 'metric',
    mapMode: 'auto',
    biometricLock: true,
    vehicle: DEFAULT_VEHICLE,
    muted: false,
  };
  // Only choices are stored, so that the rest keeps following the phone.
  let chosen = {};
  const store = coalesce(() =>
    entries.set(KEY, chosen).catch((error) => log.error('could not store the settings', error)),
  );

  return createStore(defaults, (set) => ({
    change(patch) {
      chosen = { ...chosen, ...patch };
      set(patch);
      return store();
    },
    async load() {
      chosen = pick(await entries.get(KEY), Object.keys(defaults));
      set(chosen);
    },
  }));
}

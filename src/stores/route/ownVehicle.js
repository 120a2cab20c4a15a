import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { VEHICLE_RANGES } from '../../../domain/routing/vehicle.js';
import { untilAborted } from '../../services/lifetime.js';
import { createStore, onChange } from '../store.js';

/**
 * The brigade's vehicle that this device rides in. The vehicle profile follows its sizes, and keeps
 * the last ones if it is deleted.
 */
export function createOwnVehicleStore({ records, settings, prefs, signal }) {
  const store = createStore({ id: prefs.get('ownVehicleId') }, (set) => ({
    choose(id) {
      set({ id });
      prefs.set('ownVehicleId', id);
      follow();
    },
  }));

  function follow() {
    const own = records.getState().vehicles.find(({ id }) => id === store.getState().id);
    const vehicle = pick(own, Object.keys(VEHICLE_RANGES));
    if (own && !isEqual(vehicle, settings.getState().vehicle)) settings.actions.change({ vehicle });
  }

  follow();
  untilAborted(signal, onChange(records, ['vehicles'], follow));
  return store;
}

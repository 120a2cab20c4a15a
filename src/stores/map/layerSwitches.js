import mapValues from 'lodash/mapValues.js';
import { createStore } from '../store.js';

/** Which of the map's layers the user has switched on. */
export function createLayerSwitches({ definitions, prefs }) {
  const defaults = mapValues(definitions, ({ on = true }) => on);
  return createStore({ layers: { ...defaults, ...prefs.get('mapLayers') } }, (set, get) => ({
    setLayer(name, on) {
      if (get().layers[name] === on) return;
      set({ layers: { ...get().layers, [name]: on } });
      prefs.set('mapLayers', { ...prefs.get('mapLayers'), [name]: on });
    },
  }));
}

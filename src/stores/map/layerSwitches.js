import { createStore } from '../store.js';

const SAVED_LAYERS = 'map.layers.v1';
const LAYERS = {
  hydrants: true,
  objects: true,
  drawings: true,
  weather: false,
  radar: false,
  plume: true,
  gauges: false,
};

/** Which of the map's layers the user has switched on. */
export const createLayerSwitches = ({ prefs }) =>
  createStore({ layers: { ...LAYERS, ...prefs.get(SAVED_LAYERS) } }, (set, get) => ({
    setLayer(name, on) {
      if (get().layers[name] === on) return;
      set({ layers: { ...get().layers, [name]: on } });
      prefs.set(SAVED_LAYERS, get().layers);
    },
  }));

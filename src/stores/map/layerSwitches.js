import { createStore } from '../store.js';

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
  createStore({ layers: { ...LAYERS, ...prefs.get('mapLayers') } }, (set, get) => ({
    setLayer(name, on) {
      if (get().layers[name] === on) return;
      set({ layers: { ...get().layers, [name]: on } });
      prefs.set('mapLayers', get().layers);
    },
  }));

import { isDark } from '../../../domain/daylight.js';
import { every, untilAborted } from '../../services/lifetime.js';
import { createStore, onChange } from '../store.js';

const SUN_CHECK_MS = 60_000;

/** Whether the map has its night style, and how its base map has loaded. */
export function createMapLook({ device, signal, settings, camera }) {
  const store = createStore({ night: false, baseMap: 'loading' }, (set) => ({
    setBaseMap: (baseMap) => set({ baseMap }),
  }));

  function chooseStyle() {
    const { mapMode } = settings.getState();
    const { camera: view, placed } = camera.getState();
    const night =
      mapMode === 'auto' ? placed && isDark(device.clock.now(), view.center) : mapMode === 'night';
    if (night !== store.getState().night) store.setState({ night });
  }

  untilAborted(
    signal,
    every(SUN_CHECK_MS, chooseStyle),
    settings.subscribe(chooseStyle),
    onChange(camera, ['camera'], chooseStyle),
  );
  chooseStyle();
  return store;
}

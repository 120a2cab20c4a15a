import { createStore } from 'zustand/vanilla';
import { isDark } from '../../../domain/daylight.js';
import { bboxContains } from '../../../domain/geo.js';
import { every, untilAborted } from '../../services/lifetime.js';
import { homeBbox } from '../../services/map/homeBbox.js';
import { courseOf } from '../../services/map/positionLayer.js';
import { createCameraSlice } from './camera.js';
import { createToolSlice } from './tools.js';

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
const STREET_ZOOM = 15.5;
const FOLLOW_MS = 800;
const SUN_CHECK_MS = 60_000;

export function createMapStore(services, position) {
  const { device, prefs, records, settings, signal, sync } = services;
  // The zoom is used once, on the first fix.
  let [headingUp, zoom] = [false, undefined];

  function follow() {
    const { fix } = position.getState();
    if (!fix || !map.getState().following) return;
    const camera = { center: fix, zoom, bearing: headingUp ? courseOf(fix) : undefined };
    map.getState().moveTo(camera, { following: true, durationMs: FOLLOW_MS });
    zoom = undefined;
  }

  const map = createStore((set, get) => ({
    ...createCameraSlice(services, set, get),
    ...createToolSlice(set, get),
    night: false,
    baseMap: 'loading',
    layers: { ...LAYERS, ...prefs.get(SAVED_LAYERS) },

    setLayer(name, on) {
      if (get().layers[name] === on) return;
      set({ layers: { ...get().layers, [name]: on } });
      prefs.set(SAVED_LAYERS, get().layers);
    },
    setFollowing(following, options = {}) {
      ({ headingUp, zoom } = options);
      set({ following });
      follow();
    },
    turnNorth() {
      headingUp = false;
      get().moveTo({ bearing: 0 });
    },
    setBaseMap: (baseMap) => set({ baseMap }),
  }));

  function chooseStyle() {
    const { mapMode } = settings.getState();
    const { camera, placed, night: before } = map.getState();
    const night =
      mapMode === 'auto'
        ? placed && isDark(device.clock.now(), camera.center)
        : mapMode === 'night';
    if (night !== before) map.setState({ night });
  }

  // A new device shows the organization's area and, from a position inside it, the streets around.
  let overview = null;
  function goHome() {
    const { placed, tool, fit, moveTo, moveCount } = map.getState();
    if (placed && (tool || overview?.moves !== moveCount())) return;
    const bbox = overview?.bbox ?? homeBbox(records.getState());
    const { fix } = position.getState();
    if (fix && (bbox ? bboxContains(bbox, fix) : sync.getState().lastSyncAt)) {
      moveTo({ center: fix, zoom: STREET_ZOOM }, { durationMs: 0 });
    } else if (bbox && !placed) {
      fit(bbox, { maxZoom: 15, durationMs: 0 });
      overview = { bbox, moves: moveCount() };
    }
  }

  untilAborted(
    signal,
    every(SUN_CHECK_MS, chooseStyle),
    settings.subscribe(chooseStyle),
    map.subscribe((now, before) => now.camera !== before.camera && chooseStyle()),
    position.subscribe(follow),
    ...[records, sync, position].map((store) => store.subscribe(goHome)),
  );
  goHome();
  chooseStyle();
  return map;
}

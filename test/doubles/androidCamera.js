// The camera of @rnmapbox/maps 10.3 on Android: CameraUpdateItem.kt and AbstractEventEmitter.kt.
import clamp from 'lodash/clamp.js';

const HEIGHT = 844;

/** Mapbox keeps the world's edge out of the view. */
function furthestLatitude(zoom) {
  const spare = Math.max(0, 1 - HEIGHT / (512 * 2 ** zoom));
  return (Math.atan(Math.sinh(Math.PI * spare)) * 180) / Math.PI;
}

/** `send(type, payload)` gets the events that pass the rate limit. */
export function createAndroidCamera(send) {
  const state = { center: [0, 0], zoom: 1, heading: 0 };
  let limited = false;
  const tell = (type) =>
    send(type, { properties: { ...state }, gestures: { isGestureActive: false } });

  function change(values) {
    Object.assign(state, values);
    if (!limited) tell('camerachanged');
    limited = true;
  }

  return {
    state,
    change,
    /** A flight of no length, which sets the centre before the zoom. */
    jump({ centerCoordinate, zoom }) {
      const [lon, lat] = JSON.parse(centerCoordinate).geometry.coordinates;
      const most = furthestLatitude(state.zoom);
      change({ center: [lon, clamp(lat, -most, most)] });
      change({ zoom });
    },
    rest() {
      limited = false;
      tell('MapIdle');
    },
  };
}

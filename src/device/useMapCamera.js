import isEqual from 'lodash/isEqual.js';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { fromPosition, toPosition } from '../../domain/geojson.js';

const ARRIVAL_SLACK_MS = 100;

const stopAt = ({ center, zoom, bearing }, durationMs) => ({
  centerCoordinate: toPosition(center),
  zoomLevel: zoom,
  heading: bearing,
  animationMode: durationMs ? 'easeTo' : 'none',
  animationDuration: durationMs,
});

const cameraOf = ({ center, zoom, heading }) => ({
  center: fromPosition(center),
  zoom,
  bearing: heading,
});

function createDriver(initial) {
  const android = Platform.OS === 'android';
  let [camera, waiting, reported] = [null, null, null];
  let [timer, easedUntil] = [undefined, 0];
  // Android reports only the first step of a jump, with the old zoom, and a camera before the
  // first one is set. So the goal stands for its reports until the map rests or moves on.
  let jumpedTo = android ? initial : null;
  const letGo = () => clearTimeout(timer);

  function send(goal, durationMs) {
    jumpedTo = android && !durationMs ? goal : null;
    camera?.setCamera(stopAt(goal, durationMs));
    // Android sets the centre before the zoom, and so keeps it within the old zoom's bounds.
    if (jumpedTo) camera?.setCamera(stopAt(goal, 0));
  }

  // iOS drops an eased move while another screen covers the map, and lets one that is under way
  // overrun a jump. So the last goal is set once more when all moves should have ended.
  function insistOn(goal, durationMs) {
    letGo();
    const now = performance.now();
    if (durationMs) easedUntil = now + durationMs + ARRIVAL_SLACK_MS;
    if (easedUntil > now) timer = setTimeout(() => send(goal, 0), easedUntil - now);
  }

  return {
    firstStop: stopAt(initial, 0),
    letGo,
    attach(handle) {
      camera = handle;
      if (!handle || !waiting) return;
      send(waiting, 0);
      waiting = null;
    },
    moveTo(goal, durationMs) {
      if (camera) send(goal, durationMs);
      else waiting = goal;
      if (camera && !android) insistOn(goal, durationMs);
    },
    moved({ properties, gestures: { isGestureActive: byHand } }, onCamera) {
      if (byHand) {
        letGo();
        jumpedTo = null;
      }
      reported = jumpedTo ?? cameraOf(properties);
      onCamera(reported, byHand);
    },
    // Android can drop a move's last frame. The map also rests after each drawing, which is no news.
    rested({ properties }, onCamera) {
      jumpedTo = null;
      if (isEqual(reported, cameraOf(properties))) return;
      reported = cameraOf(properties);
      onCamera(reported, false);
    },
  };
}

/** Moves the camera that is given to `attach`. `moved` and `rested` read the map's events. */
export function useMapCamera(initial) {
  const [driver] = useState(() => createDriver(initial));
  useEffect(() => driver.letGo, [driver]);
  return driver;
}

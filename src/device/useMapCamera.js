import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { toPosition } from '../../domain/geojson.js';

const ARRIVAL_SLACK_MS = 100;

export const stopAt = ({ center, zoom, bearing }, durationMs) => ({
  centerCoordinate: toPosition(center),
  zoomLevel: zoom,
  heading: bearing,
  animationMode: durationMs ? 'easeTo' : 'none',
  animationDuration: durationMs,
});

function createDriver() {
  let [camera, waiting] = [null, null];
  let [timer, easedUntil] = [undefined, 0];
  const letGo = () => clearTimeout(timer);

  // iOS drops an eased move while another screen covers the map, and lets one that is under way
  // overrun a jump. So the last goal is set once more when all moves should have ended.
  function insistOn(goal, durationMs) {
    letGo();
    const now = performance.now();
    if (durationMs) easedUntil = now + durationMs + ARRIVAL_SLACK_MS;
    if (easedUntil > now)
      timer = setTimeout(() => camera?.setCamera(stopAt(goal, 0)), easedUntil - now);
  }

  return {
    letGo,
    attach(handle) {
      camera = handle;
      if (!handle || !waiting) return;
      handle.setCamera(stopAt(waiting, 0));
      waiting = null;
    },
    moveTo(goal, durationMs) {
      if (!camera) waiting = goal;
      camera?.setCamera(stopAt(goal, durationMs));
      if (camera && Platform.OS === 'ios') insistOn(goal, durationMs);
    },
  };
}

/** Moves the camera that is given to `attach`. `letGo` leaves it to the hand that has taken over. */
export function useMapCamera() {
  const [driver] = useState(createDriver);
  useEffect(() => driver.letGo, [driver]);
  return driver;
}

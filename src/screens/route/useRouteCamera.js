import { useEffect, useEffectEvent, useRef } from 'react';
import { bboxOf } from '../../../domain/geo.js';
import { fromPosition } from '../../../domain/geojson.js';
import {
  useCameraActions,
  useCameraStore,
  useGuidance,
  useGuidanceStore,
} from '../../context/stores.js';

const DRIVING_ZOOM = 15.5;
const HALF_A_PIN = 20;
// In m/s, above walking speed, so that the walk to the vehicle does not count as driving off.
const DRIVING_FROM_MS = 3;

/** Shows the whole route while the vehicle stands, and locks on to it when it first drives off. */
export function useRouteCamera() {
  const guidance = useGuidanceStore();
  const cameraActions = useCameraActions();
  const cameraStore = useCameraStore();
  const route = useGuidance((state) => state.route);
  const driving = useGuidance(({ from }) => from?.speedMs >= DRIVING_FROM_MS);
  const hasLocked = useRef(false);

  function recenter() {
    hasLocked.current = true;
    cameraActions.setFollowing(true, { zoom: DRIVING_ZOOM, headingUp: true });
  }

  function showAll() {
    const { from, to } = guidance.getState();
    const line = route?.geometry.coordinates.map(fromPosition) ?? [];
    if (from)
      cameraActions.fit(bboxOf([from, to, ...line]), {
        maxZoom: DRIVING_ZOOM,
        keeping: from,
        spare: HALF_A_PIN,
      });
  }

  const frame = useEffectEvent(() => {
    if (hasLocked.current) return;
    if (driving || (cameraStore.getState().following && guidance.getState().from?.live)) recenter();
    else showAll();
  });
  useEffect(() => frame(), [route, driving]);

  return { recenter, showAll };
}

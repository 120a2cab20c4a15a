import { useEffect } from 'react';
import { bboxOf, growBbox } from '../../../../domain/geo.js';
import {
  useCameraActions,
  useCameraStore,
  useRecordStore,
  useToolStore,
} from '../../../context/stores.js';
import { nearestHydrants } from '../../../services/map/nearby.js';
import { useToolShown } from '../../shared/map/toolHooks.js';

const STREETS_READABLE_FROM = 13.5;
const LEAST_AROUND_M = 10;
// Hydrants beyond this would zoom the place itself out of sight.
const WATER_WITHIN_M = 400;

/** Centres the map on a point, with its nearest hydrants in view. A null `lat` leaves it alone. */
export function useFramePlace({ lat, lon }) {
  const { fit } = useCameraActions();
  const cameraStore = useCameraStore();
  const toolStore = useToolStore();
  const records = useRecordStore();
  const shown = useToolShown();

  useEffect(() => {
    // A crew that is being guided keeps its view of the road.
    const { following } = cameraStore.getState();
    const { tool } = toolStore.getState();
    if (!shown || lat === null || (following && tool?.name === 'navigate')) return;
    // Each hydrant counts with its mirror image, which keeps the point in the middle.
    const water = nearestHydrants(records.getState().hydrants, { lat, lon })
      .filter(({ distanceM }) => distanceM <= WATER_WITHIN_M)
      .flatMap(({ hydrant }) => [
        hydrant,
        { lat: 2 * lat - hydrant.lat, lon: 2 * lon - hydrant.lon },
      ]);
    fit(growBbox(bboxOf([{ lat, lon }, ...water]), LEAST_AROUND_M), {
      minZoom: STREETS_READABLE_FROM,
      maxZoom: water.length ? 17 : 16,
    });
  }, [fit, cameraStore, toolStore, records, shown, lat, lon]);
}

import { useEffect, useMemo } from 'react';
import { bboxOf, growBbox } from '../../../../domain/geo.js';
import { useServices } from '../../../context/services.js';
import { pinLayer } from '../../../services/map/selectionLayer.js';
import { useToolShown } from '../toolShown.js';
import { ORDER, useMapLayer } from '../useMapLayer.js';

const LEAST_AROUND_M = 10;
// Hydrants beyond this would zoom the place itself out of sight.
const WATER_WITHIN_M = 400;

/** Pins a place and centres the map on it, with its nearest hydrants in view. */
export function useShowPlace({ kind, lat, lon }) {
  const { map, places } = useServices();
  const shown = useToolShown();
  const description = useMemo(() => pinLayer('place-pin', { kind, lat, lon }), [kind, lat, lon]);
  useMapLayer('place-pin', ORDER.selection, shown ? description : null);

  useEffect(() => {
    // A crew that is being guided keeps its view of the road.
    const { fit, following, tool } = map.getState();
    if (!shown || (following && tool?.name === 'navigate')) return;
    const water = places
      .getState()
      .nearestHydrants({ lat, lon })
      .filter(({ distanceM }) => distanceM <= WATER_WITHIN_M)
      .flatMap(({ hydrant }) => [
        hydrant,
        { lat: 2 * lat - hydrant.lat, lon: 2 * lon - hydrant.lon },
      ]);
    fit(growBbox(bboxOf([{ lat, lon }, ...water]), LEAST_AROUND_M), {
      maxZoom: water.length ? 17 : 16,
    });
  }, [map, places, shown, lat, lon]);
}

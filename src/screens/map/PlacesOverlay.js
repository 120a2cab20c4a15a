import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fromPosition } from '../../../domain/geojson.js';
import { useAppStore, useServices } from '../../context/services.js';
import { useText } from '../../context/text.js';
import { windowAround } from '../../services/map/clusters.js';
import { hydrantPlace, objectPlace } from '../../services/map/place.js';
import { hydrantsLayer, objectsLayer } from '../../services/map/placesLayer.js';
import { ORDER, useMapLayer } from './useMapLayer.js';

const CLUSTER_ZOOM_STEP = 2;

function usePlacesLayer(collection, describe, placeOf) {
  const { map, records } = useServices();
  const { t } = useText();
  const list = useAppStore('records', (state) => state[collection]);
  const on = useAppStore('map', (state) => state.layers[collection]);
  const night = useAppStore('map', (state) => state.night);
  const window = useAppStore(
    'map',
    useShallow((state) => windowAround(state.camera)),
  );

  const description = useMemo(() => {
    function onPress({ geometry, properties: { id } }) {
      const { peek, moveTo, view } = map.getState();
      if (id) peek('place', { place: placeOf(records.getState().find(collection, id), t) });
      else
        moveTo({
          center: fromPosition(geometry.coordinates),
          zoom: view().zoom + CLUSTER_ZOOM_STEP,
        });
    }
    return on ? { ...describe(list, window, night), onPress } : null;
  }, [on, list, window, night, collection, describe, placeOf, map, records, t]);
  useMapLayer(collection, ORDER.places, description);
}

export function PlacesOverlay() {
  usePlacesLayer('hydrants', hydrantsLayer, hydrantPlace);
  usePlacesLayer('objects', objectsLayer, objectPlace);
  return null;
}

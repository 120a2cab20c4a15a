import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fromPosition } from '../../../domain/geojson.js';
import {
  useCamera,
  useCameraActions,
  useLayerSwitches,
  useMapLook,
  usePosition,
  useRecordActions,
  useRecords,
  useToolActions,
} from '../../context/stores.js';
import { useText } from '../../context/text.js';
import { windowAround } from '../../services/map/clusters.js';
import { hydrantPlace, objectPlace } from '../../services/map/place.js';
import { hydrantsLayer, objectsLayer } from '../../services/map/placesLayer.js';
import { positionLayer } from '../../services/map/positionLayer.js';
import { ORDER, useMapLayer } from '../shared/map/useMapLayer.js';

const CLUSTER_ZOOM_STEP = 2;

function usePlacesLayer(collection, describe, placeOf) {
  const toolActions = useToolActions();
  const cameraActions = useCameraActions();
  const recordActions = useRecordActions();
  const { t } = useText();
  const list = useRecords((state) => state[collection]);
  const on = useLayerSwitches((state) => state.layers[collection]);
  const night = useMapLook((state) => state.night);
  const window = useCamera(useShallow((state) => windowAround(state.camera)));

  const description = useMemo(() => {
    function onPress({ geometry, properties: { id } }) {
      const { peek } = toolActions;
      const { moveTo, view } = cameraActions;
      if (id) peek('place', { place: placeOf(recordActions.find(collection, id), t) });
      else
        moveTo({
          center: fromPosition(geometry.coordinates),
          zoom: view().zoom + CLUSTER_ZOOM_STEP,
        });
    }
    return on ? { ...describe(list, window, night), onPress } : null;
  }, [
    on,
    list,
    window,
    night,
    collection,
    describe,
    placeOf,
    toolActions,
    cameraActions,
    recordActions,
    t,
  ]);
  useMapLayer(collection, ORDER.places, description);
}

export function PlacesOverlay() {
  usePlacesLayer('hydrants', hydrantsLayer, hydrantPlace);
  usePlacesLayer('objects', objectsLayer, objectPlace);
  return null;
}

export function PositionOverlay() {
  const fix = usePosition((position) => position.fix);
  const description = useMemo(() => fix && positionLayer(fix), [fix]);
  useMapLayer('position', ORDER.position, description);
  return null;
}

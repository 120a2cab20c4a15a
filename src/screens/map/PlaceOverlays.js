import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fromPosition } from '../../../domain/geojson.js';
import {
  useCamera,
  useCameraActions,
  useHazardView,
  useNight,
  usePosition,
  useRecordActions,
  useRecords,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { windowAround } from '../../services/map/clusters.js';
import { hydrantPlace, objectPlace } from '../../services/map/place.js';
import {
  hydrantsLayer,
  objectsLayer,
  warmUpHydrants,
  warmUpObjects,
} from '../../services/map/placesLayer.js';
import { positionLayer } from '../../services/map/positionLayer.js';
import { runWhenRested } from '../../services/pacing.js';
import { useMapLayer } from '../shared/map/useMapLayer.js';
import { useReportMarker } from '../shared/reports/useReporting.js';

const CLUSTER_ZOOM_STEP = 2;
const RESTED_MS = 2000;
const CROWDED_BELOW_ZOOM = 15;

function Places({ collection, describe, warmUp, placeOf }) {
  const { peek } = useToolActions();
  const { moveTo, view } = useCameraActions();
  const { find } = useRecordActions();
  const { t } = useText();
  const list = useRecords((state) => state[collection]);
  const night = useNight();
  const mark = useReportMarker();
  const window = useCamera(useShallow((state) => windowAround(state.camera)));
  // From afar, places and their clusters would bury the plume that is being worked out.
  const plumeOpen = useHazardView(({ plumeDraft }) => Boolean(plumeDraft));
  const yields = useCamera(({ camera }) => plumeOpen && camera.zoom < CROWDED_BELOW_ZOOM);
  useEffect(() => runWhenRested(warmUp(list, window), RESTED_MS), [warmUp, list, window]);

  const description = useMemo(() => {
    function onPress({ geometry, properties: { id } }) {
      if (id) return peek('place', { place: placeOf(find(collection, id), t) });
      moveTo({ center: fromPosition(geometry.coordinates), zoom: view().zoom + CLUSTER_ZOOM_STEP });
    }
    return { ...describe(list, window, night, mark), onPress };
  }, [list, window, night, mark, collection, describe, placeOf, peek, moveTo, view, find, t]);
  useMapLayer(collection, collection, yields ? null : description);
  return null;
}

export const HydrantsOverlay = () => (
  <Places
    collection="hydrants"
    describe={hydrantsLayer}
    warmUp={warmUpHydrants}
    placeOf={hydrantPlace}
  />
);

export const ObjectsOverlay = () => (
  <Places
    collection="objects"
    describe={objectsLayer}
    warmUp={warmUpObjects}
    placeOf={objectPlace}
  />
);

export function PositionOverlay() {
  // A device that stands still repeats its fix, which must not redraw the map each second.
  const fix = usePosition(useShallow((position) => position.fix));
  const description = useMemo(() => fix && positionLayer(fix), [fix]);
  useMapLayer('position', 'position', description);
  return null;
}

import { useMemo } from 'react';
import { useLoaded } from '../../components/index.js';
import {
  useCamera,
  useMapData,
  useMapDataActions,
  useMapLook,
  useNight,
  useOnline,
  useRegions,
} from '../../context/stores.js';
import { roadsInView, roadsLayer } from '../../services/route/roadsLayer.js';
import { useMapLayer } from '../shared/map/useMapLayer.js';

const NOWHERE = [];

function Roads({ mappedBoxes }) {
  const { roadFiles } = useMapData();
  const { graphs: readGraphs } = useMapDataActions();
  const night = useNight();
  // As text, so that a camera which has moved within the same view draws nothing anew.
  const view = useCamera(({ camera }) => JSON.stringify(roadsInView(camera, mappedBoxes)));
  const wanted = useMemo(() => JSON.parse(view), [view]);
  const { value: graphs } = useLoaded(wanted && readGraphs, { renewOn: roadFiles, keepLast: true });

  const description = useMemo(
    () => roadsLayer((wanted && graphs) || [], wanted ?? {}, mappedBoxes, night),
    [graphs, wanted, mappedBoxes, night],
  );
  useMapLayer('roads', 'roads', description);
  return null;
}

/** Draws the downloaded roads wherever there is no base map. */
export function RoadsOverlay() {
  const missing = useMapLook((map) => map.baseMap === 'missing');
  const online = useOnline();
  const heldBoxes = useRegions((regions) => regions.heldBoxes);
  const hasRoads = useMapData(({ roadFiles }) => roadFiles.length > 0);
  if (!hasRoads || (online && !missing)) return null;
  return <Roads mappedBoxes={missing ? NOWHERE : heldBoxes} />;
}

import { useLoaded } from '../../../components/index.js';
import { useMapData, useMapDataActions } from '../../../context/stores.js';

const NONE = [];

/** This device's road graphs, which are read only while they are `wanted`. */
export function useGraphs(wanted) {
  const roadFiles = useMapData((mapData) => mapData.roadFiles);
  const { graphs } = useMapDataActions();
  return useLoaded(wanted && graphs, { renewOn: roadFiles, keepLast: true }).value ?? NONE;
}

import { growBbox } from '../../../../domain/geo.js';
import { coverOf } from '../../../../domain/regions/cover.js';
import { extentOf } from '../../../../domain/regions/outline.js';

// The best way between two places in a region can lead outside it.
export const ROAD_MARGIN_M = 2000;
export const ADDRESS_MARGIN_M = 200;
const COVER_ZOOM = 16;

/** A region and `beyondM` around it: the `bbox` of all that, and the few `boxes` that cover it. */
export function reachOf(region, beyondM) {
  const { outline, marginM } = extentOf(region);
  const bbox = growBbox(region.bbox, beyondM);
  const wider = { bbox, outline, marginM: marginM + beyondM };
  return { bbox, boxes: outline ? coverOf(wider, COVER_ZOOM) : [bbox] };
}

export const boxesAround = (regions, beyondM) => regions.map(({ bbox }) => growBbox(bbox, beyondM));

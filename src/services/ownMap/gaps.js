import { coverageOf } from '../../../domain/regions/coverage.js';
import { fromMercator, MAX_ZOOM, tileRange } from '../../../domain/regions/tiles.js';

/** A pack holds whole tiles, so it reaches beyond its box. */
function reachOf(bbox, zoom) {
  const [left, top, right, bottom] = tileRange(bbox, zoom).map((edge) => edge / 2 ** zoom);
  const [from, to] = [fromMercator({ x: left, y: bottom }), fromMercator({ x: right, y: top })];
  return [from.lon, from.lat, to.lon, to.lat];
}

/** The boxes in which no pack of `{ bbox, minZoom, maxZoom }` has tiles for a whole zoom level. */
export function gapsBetween(packs, level) {
  const zoom = Math.min(level, MAX_ZOOM);
  const deepEnough = packs.filter(({ minZoom, maxZoom }) => minZoom <= zoom && zoom <= maxZoom);
  return coverageOf(deepEnough.map(({ bbox }) => reachOf(bbox, zoom))).outside;
}

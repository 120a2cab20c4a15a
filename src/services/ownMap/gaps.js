import { boxesOutside } from '../../../domain/regions/coverage.js';
import { boxesOf } from '../../../domain/regions/tilePacks.js';
import { boxOfTiles, MAX_ZOOM, tileRange } from '../../../domain/regions/tiles.js';

/** The boxes in which none of the downloaded `areas` has tiles for a whole zoom level. */
export function gapsBetween(areas, level) {
  const zoom = Math.min(level, MAX_ZOOM);
  const deepEnough = areas.filter(({ minZoom, maxZoom }) => minZoom <= zoom && zoom <= maxZoom);
  // A pack holds whole tiles, so it reaches beyond its box.
  const reachOf = (box) => boxOfTiles(tileRange(box, zoom), zoom);
  return boxesOutside(deepEnough.flatMap(boxesOf).map(reachOf));
}

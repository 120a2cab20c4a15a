import { wktToGeoJSON } from '@terraformer/wkt';
import { pointOnFeature } from '@turf/point-on-feature';
import { parseCoordinates } from '../coordinates.js';
import { toPosition } from '../geojson.js';

const SRID = /^\s*SRID=(\d+);/i;

export const epsgInCell = (cell) => (typeof cell === 'string' ? cell.match(SRID)?.[1] : undefined);

function geometryIn(cell) {
  if (typeof cell !== 'string') return cell;
  const text = cell.replace(SRID, '').trim();
  if (text.startsWith('{')) return JSON.parse(text);
  if (/^[a-z ]{5,20}\(/i.test(text)) return wktToGeoJSON(text.toUpperCase());
  return { type: 'Point', coordinates: toPosition(parseCoordinates(text.replace(/^\(|\)$/g, ''))) };
}

/** `[x, y]` of a geometry, WKT, GeoJSON text or "lat, lon"; for an outline, a point on it. */
export function readPositionCell(cell) {
  try {
    const geometry = geometryIn(cell);
    const [x, y] = (geometry.type === 'Point' ? geometry : pointOnFeature(geometry).geometry)
      .coordinates;
    return [x, y].map((value) => (value === null || value === '' ? NaN : Number(value)));
  } catch {
    return [NaN, NaN];
  }
}

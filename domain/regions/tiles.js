import clamp from 'lodash/clamp.js';
import { RADIANS } from '../geo.js';

export const MAX_ZOOM = 16;

/** Web Mercator maps end at this latitude. */
export const MAX_LATITUDE = 85.0511;

export const WORLD = [-180, -MAX_LATITUDE, 180, MAX_LATITUDE];

/** Where a point lies on the Web Mercator square: 0 to 1, from west and from north. */
export const toMercator = ({ lat, lon }) => ({
  x: (lon + 180) / 360,
  y: 0.5 - Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS)) / (2 * Math.PI),
});

export const fromMercator = ({ x, y }) => ({
  lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS,
  lon: x * 360 - 180,
});

/** A box on the Web Mercator square, as `[left, top, right, bottom]`. */
export function mercatorBox([west, south, east, north]) {
  const from = toMercator({ lat: north, lon: west });
  const to = toMercator({ lat: south, lon: east });
  return [from.x, from.y, to.x, to.y];
}

/** The tiles that a box touches, as `[left, top, right, bottom]`. Right and bottom are excluded. */
export function tileRange(bbox, zoom) {
  const across = 2 ** zoom;
  const [left, top, right, bottom] = mercatorBox(bbox).map((at) =>
    clamp(Math.floor(at * across), 0, across - 1),
  );
  return [left, top, right + 1, bottom + 1];
}

/** The box that a range of tiles covers. */
export function boxOfTiles(range, zoom) {
  const [left, top, right, bottom] = range.map((edge) => edge / 2 ** zoom);
  const [from, to] = [fromMercator({ x: left, y: bottom }), fromMercator({ x: right, y: top })];
  return [from.lon, from.lat, to.lon, to.lat];
}

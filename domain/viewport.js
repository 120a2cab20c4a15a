import { bboxOf, metresPerDegreeLon, RADIANS, signedDeg } from './geo.js';
import { fromMercator, toMercator } from './regions/tiles.js';

// The map is a flat Web Mercator plane that never tilts, so its geometry needs no native call.
// A view is a camera `{ center, zoom, bearing }` with the map's `width` and `height` in points.

export const ZOOMS = { least: 1, most: 20 };

export const worldPoints = (zoom) => 512 * 2 ** zoom;

export const clampZoom = (zoom, most = ZOOMS.most) => Math.max(ZOOMS.least, Math.min(most, zoom));

function unproject(point) {
  const { lat, lon } = fromMercator(point);
  return { lat, lon: signedDeg(lon) };
}

function turn(x, y, degrees) {
  const [sin, cos] = [Math.sin(degrees * RADIANS), Math.cos(degrees * RADIANS)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function coordinateAt(view, { x, y }) {
  const [center, scale] = [toMercator(view.center), worldPoints(view.zoom)];
  const offset = turn(x - view.width / 2, y - view.height / 2, view.bearing);
  return unproject({ x: center.x + offset.x / scale, y: center.y + offset.y / scale });
}

export function pointOf(view, coordinate) {
  const [center, point, scale] = [
    toMercator(view.center),
    toMercator(coordinate),
    worldPoints(view.zoom),
  ];
  const east = point.x - center.x - Math.round(point.x - center.x);
  const offset = turn(east * scale, (point.y - center.y) * scale, -view.bearing);
  return { x: view.width / 2 + offset.x, y: view.height / 2 + offset.y };
}

export const metresPerPoint = ({ center, zoom }) =>
  (360 * metresPerDegreeLon(center.lat)) / worldPoints(zoom);

/** The box around all that is in view. A view across the date line gets every longitude. */
export function bboxInView(view) {
  const corners = [0, view.width].flatMap((x) => [0, view.height].map((y) => ({ x, y })));
  const [, south, , north] = bboxOf(corners.map((corner) => coordinateAt(view, corner)));
  const across = corners.map(({ x, y }) => turn(x, y, view.bearing).x);
  const half = (180 * (Math.max(...across) - Math.min(...across))) / worldPoints(view.zoom);
  const { lon } = view.center;
  return Math.abs(lon) + half > 180
    ? [-180, south, 180, north]
    : [lon - half, south, lon + half, north];
}

/** The middle of what a `cover` of `{ top, bottom, left }` leaves free. */
export const freeMiddle = ({ width, height }, { top, bottom, left }) => ({
  x: (left + width) / 2,
  y: (top + height - bottom) / 2,
});

/** The camera centre that puts the view's own centre at `point`. */
export const centerPutting = (view, point) =>
  coordinateAt(view, { x: view.width - point.x, y: view.height - point.y });

/** The north-up camera that shows a box in an area of that size. */
export function cameraFitting([west, south, east, north], { width, height }, maxZoom) {
  const [from, to] = [toMercator({ lat: north, lon: west }), toMercator({ lat: south, lon: east })];
  const scale = Math.min(
    Math.max(width, 48) / Math.abs(to.x - from.x),
    Math.max(height, 48) / Math.abs(to.y - from.y),
  );
  return {
    center: unproject({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }),
    zoom: clampZoom(Math.log2(scale / worldPoints(0)), maxZoom),
    bearing: 0,
  };
}

/** Whether two cameras differ by less than anyone can see. */
export function isSameCamera(a, b) {
  const { x, y } = pointOf({ ...a, width: 0, height: 0 }, b.center);
  const turnedDeg = Math.abs((a.bearing ?? 0) - (b.bearing ?? 0));
  return Math.hypot(x, y) < 1 && Math.abs(a.zoom - b.zoom) < 0.01 && turnedDeg < 0.5;
}

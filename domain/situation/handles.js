import clamp from 'lodash/clamp.js';
import { bearingDeg, distanceM, RADIANS } from '../geo.js';
import { RADIUS_LIMITS_M } from '../schemas/incidents.js';
import { coordinateAt, pointOf } from '../viewport.js';
import {
  centerOf,
  circleAround,
  leastVertices,
  movedBy,
  shapeOf,
  verticesOf,
  withVertices,
} from './shapes.js';

/** Handles lie at least this many screen points apart, so that a glove can tell them apart. */
export const HANDLE_GAP = 48;
const ARM = 62;
const TURN_STEP_DEG = 5;

export const gapBetween = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** How far a symbol is turned on the screen. One that was never turned stands upright on any map. */
export const turnOnScreen = ({ rotationDeg }, view) =>
  rotationDeg ? rotationDeg - view.bearing : 0;

const beside = ({ x, y }, degrees) => ({
  x: x + ARM * Math.sin(degrees * RADIANS),
  y: y - ARM * Math.cos(degrees * RADIANS),
});

// Where points crowd, as in a freehand stroke, one handle pulls those between it and its neighbours.
function vertexHandles(spots, closed) {
  const end = closed ? spots.length : spots.length - 1;
  const apart = (a, b) => gapBetween(spots[a], spots[b % spots.length]) >= HANDLE_GAP;
  const kept = [0];
  for (let index = 1; index < end; index += 1) if (apart(index, kept.at(-1))) kept.push(index);
  if (kept.length > 1 && !apart(kept.at(-1), end)) kept.pop();
  kept.push(end);
  const beforeFirst = closed ? kept.at(-2) - end : -1;
  return (closed ? kept.slice(0, -1) : kept).map((index, nth) => ({
    role: 'vertex',
    index,
    back: index - (kept[nth - 1] ?? beforeFirst),
    ahead: (kept[nth + 1] ?? index + 1) - index,
    ...spots[index],
  }));
}

function insertHandles(spots, closed) {
  return spots.slice(0, closed ? undefined : -1).flatMap((from, index) => {
    const to = spots[(index + 1) % spots.length];
    if (gapBetween(from, to) < 2 * HANDLE_GAP) return [];
    return { role: 'insert', index, x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  });
}

/** What a selected item can be held by: `{ role, index?, x, y }` in the map's `view`. */
export function handlesOf(item, view) {
  const shape = shapeOf(item);
  const center = pointOf(view, centerOf(item));
  if (shape === 'text') return [{ role: 'body', ...center }];
  if (shape === 'symbol') {
    return [
      { role: 'body', ...center },
      { role: 'rotate', ...beside(center, turnOnScreen(item, view)) },
    ];
  }
  const spots = verticesOf(item).map((point) => pointOf(view, point));
  const closed = shape === 'polygon';
  const others =
    shape === 'circle'
      ? [{ role: 'radius', x: center.x + gapBetween(center, spots[0]), y: center.y }]
      : [...vertexHandles(spots, closed), ...insertHandles(spots, closed)];
  const free = [center, ...[180, 90, 0, 270].map((way) => beside(center, way))].find((spot) =>
    others.every((other) => gapBetween(other, spot) >= HANDLE_GAP),
  );
  return [...others, { role: 'move', ...(free ?? center) }];
}

function pulled(item, { index, back, ahead }, from, to) {
  const points = verticesOf(item);
  const count = points.length;
  return points.map(({ lat, lon }, other) => {
    const [after, before] = [(other - index + count) % count, (index - other + count) % count];
    const share = Math.max(0, 1 - after / ahead, 1 - before / back);
    return { lat: lat + share * (to.lat - from.lat), lon: lon + share * (to.lon - from.lon) };
  });
}

/** The change that dragging `handle` to the screen spot `drop` makes to its item. */
export function dragHandle(item, handle, drop, view) {
  const [from, to] = [coordinateAt(view, handle), coordinateAt(view, drop)];
  switch (handle.role) {
    case 'rotate':
      return {
        rotationDeg: (Math.round(bearingDeg(item, to) / TURN_STEP_DEG) * TURN_STEP_DEG) % 360,
      };
    case 'radius': {
      const center = centerOf(item);
      const { least, most } = RADIUS_LIMITS_M;
      return circleAround(
        center,
        clamp(Math.round(distanceM(center, to) / least) * least, least, most),
      );
    }
    case 'vertex':
      return withVertices(item, pulled(item, handle, from, to));
    case 'insert':
      return withVertices(
        item,
        verticesOf(item).flatMap((point, index) => (index === handle.index ? [point, to] : point)),
      );
    default:
      return movedBy(item, from, to);
  }
}

/** The change that takes one point out of a drawing, or null where too few would be left. */
export function withoutVertex(item, index) {
  const points = verticesOf(item).filter((_, other) => other !== index);
  return points.length < leastVertices(item.kind) ? null : withVertices(item, points);
}

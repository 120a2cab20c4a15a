import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import { bboxesOverlap, bboxOf, distanceM, growBbox } from '../geo.js';
import { toPosition } from '../geojson.js';
import { oncePerRecord } from './oncePerRecord.js';
import { gapBetween } from './projection.js';
import { verticesOf } from './shapes.js';

/** How far from an item, in screen points, a gloved tap may land. */
const REACH = 28;

const boxOf = oncePerRecord((item) => bboxOf(verticesOf(item)));

function gapToEdge(spot, a, b) {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along = clamp(((spot.x - a.x) * dx + (spot.y - a.y) * dy) / (dx * dx + dy * dy) || 0, 0, 1);
  return gapBetween(spot, { x: a.x + along * dx, y: a.y + along * dy });
}

/** The item under a tap: a symbol or text first, then the nearest line, then the smallest area. */
export function itemAt(items, spot, view) {
  const point = view.toPoint(spot);
  const around = growBbox(
    bboxOf([point]),
    distanceM(point, view.toPoint({ x: spot.x + REACH, y: spot.y })),
  );
  const near = items.filter((item) => bboxesOverlap(boxOf(item), around));
  const touched = near.flatMap((item) => {
    const spots = verticesOf(item).map(view.toScreen);
    const first = item.kind === 'polygon' ? spots.at(-1) : spots[0];
    const gap = Math.min(
      ...spots.map((to, index) => gapToEdge(spot, spots[index - 1] ?? first, to)),
    );
    return gap > REACH ? [] : { item, rank: spots.length === 1 ? gap - REACH : gap };
  });
  if (touched.length > 0) return minBy(touched, 'rank').item;
  const covering = near.filter(
    ({ kind, geometry }) =>
      kind === 'polygon' && booleanPointInPolygon(toPosition(point), geometry),
  );
  return minBy(covering, ({ geometry }) => area(geometry)) ?? null;
}

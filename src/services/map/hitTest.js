import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { nearestShare } from '../../../domain/geo.js';
import { fromPosition, toPosition } from '../../../domain/geojson.js';
import { groupsOf } from './descriptions.js';
import { pointOf } from '../../../domain/viewport.js';

// How far a gloved finger may miss, in points.
const POINT_REACH = 28;
const LINE_REACH = 16;

// Any point in reach wins over any line, and any line over the inside of an area.
const ON_LINE = POINT_REACH;
const IN_AREA = ON_LINE + LINE_REACH;

const least = (items, measure) =>
  items.reduce((best, item, index) => Math.min(best, measure(item, index)), Infinity);

function gapToSegment(a, b) {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along = nearestShare(a.x, a.y, dx, dy);
  return Math.hypot(a.x + along * dx, a.y + along * dy);
}

function createMeasure(view, at) {
  const finger = pointOf(view, at);
  const offset = (position) => {
    const { x, y } = pointOf(view, fromPosition(position));
    return { x: x - finger.x, y: y - finger.y };
  };
  const shapes = {
    Point(position) {
      const { x, y } = offset(position);
      return Math.hypot(x, y) < POINT_REACH ? Math.hypot(x, y) : Infinity;
    },
    LineString(positions) {
      const points = positions.map(offset);
      const gap = least(points.slice(1), (point, index) => gapToSegment(points[index], point));
      return gap < LINE_REACH ? ON_LINE + gap : Infinity;
    },
    Polygon(coordinates, filled) {
      const inside =
        filled && booleanPointInPolygon(toPosition(at), { type: 'Polygon', coordinates });
      return Math.min(least(coordinates, shapes.LineString), inside ? IN_AREA : Infinity);
    },
  };
  return function measure(geometry, filled) {
    if (!geometry) return Infinity;
    const { type, coordinates, geometries } = geometry;
    if (geometries) return least(geometries, (part) => measure(part, filled));
    const parts = type.startsWith('Multi') ? coordinates : [coordinates];
    return least(parts, (part) => shapes[type.replace('Multi', '')](part, filled));
  };
}

/** The `{ description, feature }` under a finger, or null. Of equals, the upper one wins. */
export function hitTest(descriptions, view, at) {
  const measure = createMeasure(view, at);
  const drawn = ({ minzoom = 0, maxzoom = Infinity }) =>
    view.zoom >= minzoom && view.zoom < maxzoom;
  let [hit, best] = [null, IN_AREA];
  for (const description of descriptions) {
    for (const { source, layers } of groupsOf([description])) {
      if (source.type !== 'geojson' || !layers.some(drawn)) continue;
      const filled = layers.some((layer) => layer.type === 'fill');
      const onlyText = layers.every((layer) => layer.layout?.['text-field']);
      for (const feature of source.data.features ?? [source.data]) {
        // A label yields to the thing that it names.
        const gap = measure(feature.geometry, filled) + (onlyText ? 1 : 0);
        if (gap <= best) [hit, best] = [{ description, feature }, gap];
      }
    }
  }
  return hit;
}

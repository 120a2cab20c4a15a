import { area } from '@turf/area';
import { bboxCenter, bboxOf } from '../geo.js';
import { lengthOf, sideOf } from '../routing/lines.js';
import { shapeOf, verticesOf } from './shapes.js';

// The check is quadratic, and only outlines tapped out by hand cross themselves.
const MOST_CHECKED = 300;

const cross = ([a, b], [c, d]) =>
  sideOf(a, b, c) * sideOf(a, b, d) < 0 && sideOf(c, d, a) * sideOf(c, d, b) < 0;

function crossesItself(outline) {
  if (outline.length > MOST_CHECKED) return false;
  const edges = outline.map((point, index) => [outline.at(index - 1), point]);
  return edges.some((edge, index) => edges.slice(index + 2).some((other) => cross(edge, other)));
}

/** `{ lengthM }`, `{ areaM2 }` or `{ radiusM }`. A point has none, nor has an outline that crosses itself. */
export function measureOf(item) {
  const shape = shapeOf(item);
  if (shape === 'symbol' || shape === 'text') return {};
  if (shape === 'circle') return { radiusM: item.radiusM };
  const points = verticesOf(item);
  if (shape === 'polygon') return crossesItself(points) ? {} : { areaM2: area(item.geometry) };
  return { lengthM: lengthOf(points) };
}

/** The measure in the reader's units, or ''. */
export function describeMeasure(item, format) {
  const { lengthM, areaM2, radiusM = lengthM } = measureOf(item);
  if (areaM2 !== undefined) return format.area(areaM2);
  return radiusM === undefined ? '' : format.distance(radiusM);
}

/** What is written beside a drawing: its text and its measure. */
export const captionOf = (drawing, format) =>
  [drawing.text, describeMeasure(drawing, format)].filter(Boolean).join(' · ');

/** Where the caption goes: halfway along a line, inside a polygon, and at the top of a circle. */
export function captionPointOf(drawing) {
  const points = verticesOf(drawing);
  if (shapeOf(drawing) === 'circle') return points[0];
  const half = (points.length - 1) / 2;
  const around =
    drawing.kind === 'polygon' ? points : [points[Math.floor(half)], points[Math.ceil(half)]];
  return bboxCenter(bboxOf(around));
}

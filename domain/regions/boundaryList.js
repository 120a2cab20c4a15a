import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointOnFeature } from '@turf/point-on-feature';
import orderBy from 'lodash/orderBy.js';
import { overlapOf } from '../detail/grid.js';

const liesIn = (inner, outer) =>
  outer.level < inner.level &&
  overlapOf(inner.bbox, outer.bbox).every((edge, side) => edge === inner.bbox[side]) &&
  booleanPointInPolygon(pointOnFeature(inner.outline), outer.outline);

/** Gives an extract's boundaries an `outline`, and the name of the area that each lies `within`. */
export function listBoundaries(boundaries) {
  const all = boundaries.map(({ polygons, ...facts }) => ({
    ...facts,
    outline: { type: 'MultiPolygon', coordinates: polygons },
  }));
  const parents = orderBy(
    all.filter(({ level, complete }) => level && complete),
    'level',
    'desc',
  );
  return all.map((one) => ({
    ...one,
    within: parents.find((parent) => liesIn(one, parent))?.name ?? null,
  }));
}

import ceil from 'lodash/ceil.js';
import floor from 'lodash/floor.js';
import isEqual from 'lodash/isEqual.js';
import range from 'lodash/range.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import simplify from 'simplify-js';
import { bboxOf, growBbox } from '../geo.js';
import { bboxRing, fromPosition } from '../geojson.js';

// An outline is a GeoJSON Polygon or MultiPolygon. It syncs to every device, so it is kept small.
const MOST_POINTS = 1000;
export const MOST_POLYGONS = 150;
export const MOST_MARGIN_M = 50_000;

const FINEST_TOLERANCE_DEG = 1e-5;
const STRETCH_POINTS = 250;
// A ring's length over the diagonal of its box. A coast of fjords stays far below this.
const MOST_WINDING = 200;

/** The polygons of an outline, each a list of rings. */
export const polygonsOf = ({ type, coordinates }) =>
  type === 'Polygon' ? [coordinates] : coordinates;

/** A region's own polygons, without its margin. */
export const shapeOf = ({ outline, bbox }) => (outline ? polygonsOf(outline) : [[bboxRing(bbox)]]);

const boxAround = (positions) => bboxOf(positions.map(fromPosition));

function closed(ring) {
  const flat = ring.map(([lon, lat]) => [lon, lat]);
  return isEqual(flat[0], flat.at(-1)) ? flat : [...flat, flat[0]];
}

const pointsOf = (positions) => positions.map(([x, y]) => ({ x, y }));

function isSaw(ring) {
  const [west, south, east, north] = boxAround(ring);
  const step = (at) => Math.hypot(ring[at][0] - ring[at - 1][0], ring[at][1] - ring[at - 1][1]);
  const length = sumBy(range(1, ring.length), step);
  return length > MOST_WINDING * Math.hypot(east - west, north - south);
}

/**
 * Roughly how many points of a ring outlast thinning. Thinning a whole ring may take a pass over it
 * for each point that stays, so this goes by short stretches.
 */
const estimateKept = (ring, tolerance) =>
  sumBy(range(0, ring.length, STRETCH_POINTS), (from) => {
    const kept = simplify(pointsOf(ring.slice(from, from + STRETCH_POINTS)), tolerance);
    return Math.max(0, kept.length - 3);
  });

/** A hole that is thinned away is filled, and such an island keeps the box around it. */
function thinned(rings, tolerance) {
  const [shell, ...holes] = rings.map((ring) =>
    simplify(pointsOf(ring), tolerance).map(({ x, y }) => [round(x, 6), round(y, 6)]),
  );
  const hasArea = (ring) => ring.length > 3;
  return [hasArea(shell) ? shell : bboxRing(boxAround(rings[0])), ...holes.filter(hasArea)];
}

/**
 * The outline with closed rings and no heights, and thinned if it has too many points. Throws a
 * RangeError if it is too jagged for that.
 */
export function tidyOutline(outline) {
  const given = polygonsOf(outline).map((rings) => rings.map(closed));
  const mostPoints = Math.max(MOST_POINTS, 5 * given.length);
  if (given.flat().some((ring) => ring.length > mostPoints && isSaw(ring))) {
    throw new RangeError('The outline is too jagged');
  }
  let polygons = given;
  for (let step = 0; sumBy(polygons.flat(), 'length') > mostPoints; step += 1) {
    const tolerance = FINEST_TOLERANCE_DEG * 2 ** step;
    if (sumBy(given.flat(), (ring) => estimateKept(ring, tolerance)) > 2 * mostPoints) continue;
    polygons = given.map((rings) => thinned(rings, tolerance));
  }
  return { type: outline.type, coordinates: outline.type === 'Polygon' ? polygons[0] : polygons };
}

/** The box around an outline and its margin. */
export function bboxAround({ outline, marginM }) {
  const box = growBbox(boxAround(polygonsOf(outline).flat(2)), marginM);
  return box.map((edge, side) => (side < 2 ? floor : ceil)(edge, 6));
}

/** All that says where a region lies. One that 1.0 stored has only its `bbox`. */
export const extentOf = ({ bbox, outline = null, marginM = 0 }) => ({ bbox, outline, marginM });

export const isSameExtent = (one, other) => isEqual(extentOf(one), extentOf(other));

import {
  area,
  difference,
  EndType,
  FillRule,
  inflatePaths,
  isPositive,
  JoinType,
  pointInPolygon,
  PointInPolygonResult,
  union,
} from 'clipper2-ts';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import simplify from 'simplify-js';
import { bboxCenter, metresPerDegreeLon } from '../geo.js';
import { fromPosition, toPosition } from '../geojson.js';
import { oncePerRecord } from '../situation/oncePerRecord.js';
import { shapeOf } from './outline.js';
import { fromMercator, toMercator, WORLD } from './tiles.js';

/** Ground is worked out in whole steps on the Web Mercator square, each the tile of this zoom. */
export const STEP_ZOOM = 26;
const STEPS = 2 ** STEP_ZOOM;
const MARGIN_TOLERANCE = 0.015;
const MITER_LIMIT = 2;
// Bridging a notch this wide, as a share of the margin, moves the margin's edge by under 1%.
const WIDEST_NOTCH = 0.28;

const toPath = (ring) =>
  ring.map((position) => {
    const { x, y } = toMercator(fromPosition(position));
    return { x: Math.round(x * STEPS), y: Math.round(y * STEPS) };
  });

const toRing = (path) =>
  [...path, path[0]].map(({ x, y }) => toPosition(fromMercator({ x: x / STEPS, y: y / STEPS })));

/** A margin fills narrow notches anyway, and takes most of its time over their crossing sides. */
function bridgeNotches(path, widest) {
  const isNotch = (from, tip, to) =>
    (tip.x - from.x) * (to.y - from.y) < (tip.y - from.y) * (to.x - from.x) &&
    Math.hypot(to.x - from.x, to.y - from.y) <= widest;
  const kept = [];
  for (const point of path) {
    while (kept.length > 1 && isNotch(kept.at(-2), kept.at(-1), point)) kept.pop();
    kept.push(point);
  }
  return kept.length > 2 ? [kept] : [];
}

/**
 * What a region covers, margin included, as closed paths that never cross. Its outline may cross
 * itself, and its parts may overlap.
 */
export function groundOf(region) {
  const { marginM, bbox } = region;
  const margin = marginM && (marginM * STEPS) / (360 * metresPerDegreeLon(bboxCenter(bbox).lat));
  const tolerance = margin * MARGIN_TOLERANCE;

  /** Bends far smaller than the margin leave no trace in it, and would take most of the time. */
  function plainPath(ring) {
    const path = toPath(ring);
    const plain = margin && simplify(path, tolerance);
    return plain && area(plain) !== 0 ? plain : path;
  }
  const parts = shapeOf(region).map(([shell, ...holes]) =>
    difference([plainPath(shell)], holes.map(plainPath), FillRule.NonZero),
  );
  const own = parts.length === 1 ? parts[0] : union(parts.flat(), FillRule.NonZero);
  if (!margin) return own;
  const smooth = own.flatMap((path) => bridgeNotches(path, margin * WIDEST_NOTCH));
  return inflatePaths(smooth, margin, JoinType.Round, EndType.Polygon, MITER_LIMIT, tolerance);
}

/** Paths as GeoJSON polygons. A hole belongs to the smallest shell around it. */
function toPolygons(paths) {
  const [shells, holes] = partition(paths, (path) => isPositive(path));
  const polygons = sortBy(shells, (path) => area(path)).map((shell) => [shell]);
  const { IsInside, IsOn } = PointInPolygonResult;
  for (const hole of holes) {
    const surrounds = ([shell]) => {
      const corner = hole.find((point) => pointInPolygon(point, shell) !== IsOn);
      return !corner || pointInPolygon(corner, shell) === IsInside;
    };
    polygons.find(surrounds)?.push(hole);
  }
  return polygons.map((rings) => rings.map(toRing));
}

const joined = (regions) => union(regions.flatMap(groundOf), FillRule.NonZero);

/** What `regions` cover together, as GeoJSON polygons. */
export const insideOf = (regions) => toPolygons(joined(regions));

/**
 * The polygons that `regions` leave of the world, and the rings between inside and outside. They are
 * remembered, since the map asks again each time that the signal is lost.
 */
export const outsideOf = oncePerRecord((regions) => {
  const inside = joined(regions);
  return {
    outside: toPolygons(difference(groundOf({ bbox: WORLD }), inside, FillRule.NonZero)),
    edges: inside.map(toRing),
  };
});

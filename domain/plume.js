import range from 'lodash/range.js';
import takeWhile from 'lodash/takeWhile.js';
import { destination, oppositeDeg, RADIANS } from './geo.js';
import { circleRing, featureCollection, polygonFeature, toPosition } from './geojson.js';
import { halfWidthM, MAX_REACH_M, reachM } from './hazards/dispersion.js';

export const CAUTION_SWEEP_DEG = 30;
export const CALM_BELOW_MS = 1.5;

/** From the lowest threshold to the highest. */
export const CONTOUR_COLORS = ['#f5c400', '#ff7a00', '#f0283c'];

const STATIONS = 48;
// Shares of the reach at which the width is worked out: close together at both rounded ends.
const SHARES = range(1, STATIONS + 1).map((at) => (1 - Math.cos((Math.PI * at) / STATIONS)) / 2);
const ARC_DEG = range(CAUTION_SWEEP_DEG, -1, -2);

/** A stored run names where the wind comes from, as weather data does. */
export const releaseOf = (run) => ({ ...run, windTowardDeg: oppositeDeg(run.windDirDeg) });

/** One side of a contour, from the source outward. Each point lies `offDeg` off the wind. */
const contourSide = (release, thresholdMgM3, reach) =>
  SHARES.map((share) => {
    const x = reach * share;
    const y = halfWidthM(release, thresholdMgM3, x);
    return { y, metres: Math.hypot(x, y), offDeg: Math.atan2(y, x) / RADIANS };
  });

/** The ring that runs out along `side` and back along its mirror image. */
function mirrored(release, side) {
  const at = (metres, offDeg) =>
    toPosition(destination(release, metres, release.windTowardDeg + offDeg));
  const right = side.map(({ metres, offDeg }) => at(metres, offDeg));
  const left = side
    .filter(({ offDeg }) => offDeg > 0)
    .map(({ metres, offDeg }) => at(metres, -offDeg));
  return [toPosition(release), ...right, ...left.reverse(), toPosition(release)];
}

function contourOf(release, thresholdMgM3) {
  const reach = reachM(release, thresholdMgM3);
  const side = contourSide(release, thresholdMgM3, reach);
  return polygonFeature([mirrored(release, side)], {
    thresholdMgM3,
    reachM: reach,
    widthM: 2 * Math.max(...side.map(({ y }) => y)),
    cut: reach === MAX_REACH_M,
  });
}

/**
 * The ground-level contours of a Gaussian plume, one Polygon for each of `thresholds` (mg/m³).
 * Takes `{ lat, lon, rateGs, windSpeedMs, windTowardDeg, stability, thresholds }`. A contour that
 * would reach past 10 km ends there and is marked `cut`.
 */
export const plumeContours = (release) =>
  featureCollection(release.thresholds.map((threshold) => contourOf(release, threshold)));

/** Near the source, a contour in unsettled air is wider than the sweep, and the margin follows it. */
function sweptSide(release, lowestMgM3, reach) {
  const contour = contourSide(release, lowestMgM3, reachM(release, lowestMgM3));
  const bulge = takeWhile(contour, ({ offDeg }) => offDeg > CAUTION_SWEEP_DEG);
  const next = contour[bulge.length];
  const join = bulge.length > 0 && next ? [{ ...next, offDeg: CAUTION_SWEEP_DEG }] : [];
  return [...bulge, ...join, ...ARC_DEG.map((offDeg) => ({ metres: reach, offDeg }))];
}

/**
 * The margin around a run's contours. Field trials measured about twice what the formula gives, and
 * the wind wanders: so it reaches as far as half the lowest threshold, to either side of the wind,
 * and all around in a near calm.
 */
export function cautionAreaOf(run) {
  const release = releaseOf(run);
  const lowestMgM3 = Math.min(...run.thresholds);
  const reach = reachM(release, lowestMgM3 / 2);
  const calm = run.windSpeedMs < CALM_BELOW_MS;
  const ring = calm
    ? circleRing(run, reach)
    : mirrored(release, sweptSide(release, lowestMgM3, reach));
  return polygonFeature([ring], { reachM: reach, cut: reach === MAX_REACH_M, calm });
}

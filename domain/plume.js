import range from 'lodash/range.js';
import { destination, normalizeDeg, RADIANS } from './geo.js';
import { circleRing, featureCollection, polygonFeature, toPosition } from './geojson.js';
import { halfWidthM, MAX_REACH_M, reachM } from './hazards/dispersion.js';

export const CAUTION_SWEEP_DEG = 30;
export const CALM_BELOW_MS = 1.5;

/** From the lowest threshold to the highest. */
export const CONTOUR_COLORS = ['#f5c400', '#ff7a00', '#f0283c'];

const STATIONS = 48;
// Shares of the reach at which the width is worked out: close together at both rounded ends.
const SHARES = range(1, STATIONS + 1).map((at) => (1 - Math.cos((Math.PI * at) / STATIONS)) / 2);
const ARC_DEG = range(CAUTION_SWEEP_DEG, -CAUTION_SWEEP_DEG - 1, -2);

/** Turns the direction a wind comes from into the one it blows toward, and back. */
export const oppositeDeg = (degrees) => normalizeDeg(degrees + 180);

/** A stored run names where the wind comes from, as weather data does. */
export const releaseOf = (run) => ({ ...run, windTowardDeg: oppositeDeg(run.windDirDeg) });

function contourOf(release, thresholdMgM3) {
  const reach = reachM(release, thresholdMgM3);
  const [right, left] = [[], []];
  let widest = 0;
  for (const share of SHARES) {
    const x = reach * share;
    const y = halfWidthM(release, thresholdMgM3, x);
    const [metres, offDeg] = [Math.hypot(x, y), Math.atan2(y, x) / RADIANS];
    right.push(toPosition(destination(release, metres, release.windTowardDeg + offDeg)));
    if (y > 0) left.push(toPosition(destination(release, metres, release.windTowardDeg - offDeg)));
    widest = Math.max(widest, y);
  }
  return polygonFeature([[toPosition(release), ...right, ...left.reverse(), toPosition(release)]], {
    thresholdMgM3,
    reachM: reach,
    widthM: 2 * widest,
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

/**
 * The margin around a run's contours. Field trials measured about twice what the formula gives, and
 * the wind wanders: so it reaches as far as half the lowest threshold, to either side of the wind,
 * and all around in a near calm.
 */
export function cautionAreaOf(run) {
  const release = releaseOf(run);
  const reach = reachM(release, Math.min(...run.thresholds) / 2);
  const calm = run.windSpeedMs < CALM_BELOW_MS;
  const edge = (offDeg) => toPosition(destination(run, reach, release.windTowardDeg + offDeg));
  const ring = calm
    ? circleRing(run, reach)
    : [toPosition(run), ...ARC_DEG.map(edge), toPosition(run)];
  return polygonFeature([ring], { reachM: reach, cut: reach === MAX_REACH_M, calm });
}

import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { distanceM, METRES_PER_DEGREE } from './geo.js';

const FIRST_REACH_M = 250;
// Each point in a leaf costs a search some trigonometry.
const LEAF_POINTS = 16;

export function indexPoints(points) {
  const index = new KDBush(points.length, LEAF_POINTS);
  for (const { lat, lon } of points) index.add(lon, lat);
  return index.finish();
}

function lookUp(points, index, from, count) {
  const ids = points.length ? around(index, from.lon, from.lat, count) : [];
  return ids.map((id) => ({ point: points[id], distanceM: distanceM(from, points[id]) }));
}

/**
 * The `count` points nearest to `from` by great-circle distance, as `{ point, distanceM }`.
 * Without a kept `index`, only a band of latitudes is indexed, and widened until nothing outside it
 * can be nearer: a whole city would keep the user waiting.
 */
export function nearest(points, from, count, withinM = Infinity, index) {
  const isWithin = (one) => one.distanceM <= withinM;
  if (index) return lookUp(points, index, from, count).filter(isWithin);
  for (let reachM = Math.min(FIRST_REACH_M, withinM); ; reachM *= 4) {
    const [south, north] = [-reachM, reachM].map((m) => from.lat + m / METRES_PER_DEGREE);
    const band = points.filter((point) => point.lat >= south && point.lat <= north);
    const found = lookUp(band, indexPoints(band), from, count);
    if (
      found[count - 1]?.distanceM <= reachM ||
      reachM >= withinM ||
      band.length === points.length ||
      !(north - south < 360)
    ) {
      return found.filter(isWithin);
    }
  }
}

import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { distanceM, METRES_PER_DEGREE } from './geo.js';

const FIRST_REACH_M = 250;

export function indexPoints(points) {
  const index = new KDBush(points.length);
  for (const { lat, lon } of points) index.add(lon, lat);
  return index.finish();
}

/**
 * The `count` points nearest to `from` by great-circle distance, as `{ point, distanceM }`.
 * Indexing a whole city would stall a phone after every edit, so only a band of latitudes is
 * indexed, and widened until nothing outside it can be nearer.
 */
export function nearest(points, from, count, withinM = Infinity) {
  for (let reachM = Math.min(FIRST_REACH_M, withinM); ; reachM *= 4) {
    const [south, north] = [-reachM, reachM].map((m) => from.lat + m / METRES_PER_DEGREE);
    const band = points.filter((point) => point.lat >= south && point.lat <= north);
    const ids = band.length ? around(indexPoints(band), from.lon, from.lat, count) : [];
    const found = ids.map((id) => ({ point: band[id], distanceM: distanceM(from, band[id]) }));
    if (
      found[count - 1]?.distanceM <= reachM ||
      reachM >= withinM ||
      band.length === points.length ||
      !(north - south < 360)
    ) {
      return found.filter((one) => one.distanceM <= withinM);
    }
  }
}

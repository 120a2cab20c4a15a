import { distanceM, METRES_PER_DEGREE, RADIANS } from '../geo.js';
import { addressResult } from './addressBook.js';
import { toSteps, unpackHouses } from './houses.js';

const REACHES_M = [50, 500];

function nearestWithin(books, point, reachM) {
  const [north, east] = [toSteps(point.lat), toSteps(point.lon)];
  const squeeze = Math.cos(point.lat * RADIANS);
  let least = toSteps(reachM / METRES_PER_DEGREE);
  let best = null;
  for (const book of books) {
    const { streets } = book;
    for (let street = 0; street < streets.name.length; street++) {
      const up = streets.north[street] - north;
      const across = streets.east[street] - east;
      const reach = streets.reach[street];
      if (Math.abs(up) - reach > least || (Math.abs(across) - reach) * squeeze > least) continue;
      for (const house of streets.houses[street] ? unpackHouses(streets.houses[street]) : [null]) {
        const steps = Math.hypot(up + (house?.north ?? 0), (across + (house?.east ?? 0)) * squeeze);
        if (steps < least) [least, best] = [steps, [book, street, house]];
      }
    }
  }
  return best && addressResult(...best);
}

/** The house, or street without houses, nearest to a point, with its `distanceM`. Null beyond 500 m. */
export function nearestAddress(books, point) {
  for (const reachM of REACHES_M) {
    const found = nearestWithin(books, point, reachM);
    if (found) return { ...found, distanceM: distanceM(point, found) };
  }
  return null;
}

import { distanceM, flatRulerAt } from '../geo.js';
import { addressResult } from './addressBook.js';
import { STEPS_PER_DEGREE, toSteps, unpackHouses } from './houses.js';

const REACHES_M = [50, 500];
const STEP = 1 / STEPS_PER_DEGREE;

function nearestWithin(books, point, reachM) {
  const [north, east] = [toSteps(point.lat), toSteps(point.lon)];
  const measure = flatRulerAt(point.lat);
  const [stepUpM, stepAcrossM] = [measure(STEP, 0), measure(0, STEP)];
  let leastM = reachM;
  let best = null;
  for (const book of books) {
    const { streets } = book;
    for (let street = 0; street < streets.name.length; street++) {
      const up = streets.north[street] - north;
      const across = streets.east[street] - east;
      const reach = streets.reach[street];
      if ((Math.abs(up) - reach) * stepUpM > leastM) continue;
      if ((Math.abs(across) - reach) * stepAcrossM > leastM) continue;
      for (const house of streets.houses[street] ? unpackHouses(streets.houses[street]) : [null]) {
        const metres = measure(up + (house?.north ?? 0), across + (house?.east ?? 0)) * STEP;
        if (metres < leastM) [leastM, best] = [metres, [book, street, house]];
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

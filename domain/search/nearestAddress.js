import minBy from 'lodash/minBy.js';
import { bboxWithin, distanceM } from '../geo.js';
import { addressesIn } from './addressesIn.js';

const REACHES_M = [50, 150, 500];

/** The house, or street without houses, nearest to a point, with its `distanceM`. Null beyond 500 m. */
export function nearestAddress(books, point) {
  for (const reachM of REACHES_M) {
    const around = addressesIn(books, bboxWithin(point, reachM));
    const found = minBy(around, (address) => distanceM(point, address));
    if (found && distanceM(point, found) <= reachM)
      return { ...found, distanceM: distanceM(point, found) };
  }
  return null;
}

import { distanceM } from '../geo.js';

// A street that a region cuts has another middle in each book that holds a piece of it.
const SAME_WITHIN_M = { street: 1500, address: 100, junction: 20, place: 20 };

export const isSameAddress = (a, b) =>
  a.label === b.label && a.kind === b.kind && distanceM(a, b) < SAME_WITHIN_M[a.kind];

/** Regions overlap, so an address can come twice, or be unknown in one book and known in the next. */
export function createRepeatCheck() {
  const seen = new Map();
  const isKnownElsewhere = ({ title, unknownNumber, locality, ...street }) =>
    (seen.get(`${title} ${unknownNumber}`) ?? seen.get(`${unknownNumber} ${title}`))?.some(
      (house) =>
        house.locality.endsWith(locality) && distanceM(house, street) < 2 * SAME_WITHIN_M.street,
    );
  return (result) => {
    const key = result.record ?? result.title;
    const earlier = seen.get(key);
    if (earlier?.some((other) => other.record || isSameAddress(other, result))) return true;
    if (result.unknownNumber && isKnownElsewhere(result)) return true;
    if (earlier) earlier.push(result);
    else seen.set(key, [result]);
    return false;
  };
}

import clamp from 'lodash/clamp.js';
import { parseCoordinates } from '../coordinates.js';
import { distanceM } from '../geo.js';
import { findAddresses } from './findAddresses.js';
import { findHydrants } from './findHydrants.js';
import { findObjects } from './findObjects.js';
import { parseQuery } from './query.js';
import { createRanking } from './ranking.js';

const MOST_OVERLAPS = 4;

// A street that a region cuts has another middle in each book that holds a piece of it.
const SAME_WITHIN_M = { street: 1500, address: 100 };

export const isSameAddress = (a, b) =>
  a.label === b.label && distanceM(a, b) < SAME_WITHIN_M[a.kind];

/** Regions overlap, so an address can come twice, or be unknown in one book and known in the next. */
function createRepeatCheck() {
  const seen = new Map();
  return (result) => {
    const key = result.record ?? result.title;
    const earlier = seen.get(key) ?? [];
    if (earlier.some((other) => other.record || isSameAddress(other, result))) return true;
    const found = result.unknownNumber && seen.get(`${result.title} ${result.unknownNumber}`);
    if (
      found?.some(
        (house) =>
          house.locality.endsWith(result.locality) &&
          distanceM(house, result) < 2 * SAME_WITHIN_M.street,
      )
    )
      return true;
    seen.set(key, earlier.concat(result));
    return false;
  };
}

/**
 * Searches address `books` and the indexes of `objects` and `hydrants`. Each result has a `kind`,
 * `lat` and `lon`. An object or hydrant has its `record`; an address or street has `title`,
 * `locality`, `label`, `exact`, and the `unknownNumber` that was asked for in vain.
 */
export function searchPlaces({ books = [], objects = [], hydrants = [] }, text, origin) {
  const point = parseCoordinates(text);
  if (point) return [{ kind: 'coordinates', ...point }];
  const query = parseQuery(text);
  if (!query.words.length) return [];

  const ranking = createRanking(origin, clamp(books.length, 1, MOST_OVERLAPS));
  for (const index of objects) findObjects(index, query, ranking);
  for (const book of books) findAddresses(book, query, ranking);
  for (const index of hydrants) findHydrants(index, query, ranking);
  return ranking.best(createRepeatCheck());
}

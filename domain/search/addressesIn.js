import { addressResult } from './addressBook.js';
import { toSteps, unpackHouses } from './houses.js';

/**
 * The houses inside a box, and the streets there that have none, as search results with their
 * `street`, `town` and `number`. Books that overlap each give theirs.
 */
export function addressesIn(books, bbox) {
  const [left, bottom, right, top] = bbox.map(toSteps);
  const touches = (y, x, reach) =>
    y + reach >= bottom && y - reach <= top && x + reach >= left && x - reach <= right;
  const found = [];
  for (const book of books) {
    const { north, east, reach, houses, name, town } = book.streets;
    for (let street = 0; street < north.length; street++) {
      if (!touches(north[street], east[street], reach[street])) continue;
      const names = { street: name[street], town: book.towns[town[street]] ?? '' };
      for (const house of houses[street] ? unpackHouses(houses[street]) : [null]) {
        if (touches(north[street] + (house?.north ?? 0), east[street] + (house?.east ?? 0), 0))
          found.push(
            Object.assign(addressResult(book, street, house), names, { number: house?.number }),
          );
      }
    }
  }
  return found;
}

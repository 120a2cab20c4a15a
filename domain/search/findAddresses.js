import { addressResult } from './addressBook.js';
import { hasHouse, hasLongerHouse, STEPS_PER_DEGREE, unpackHouses } from './houses.js';
import { matchNames, NO_MATCH } from './matchNames.js';
import { RANK } from './ranking.js';

// Fewer digits than this, on their own, are a house number and not the start of a postcode.
const LEAST_LONE_POSTCODE = 4;

function expand({ book, street, start, exact, unknownNumber }, room) {
  const houses = start ? unpackHouses(book.streets.houses[street], start, room + 1) : [null];
  return houses
    .filter((house) => !house || house.key !== start)
    .slice(0, room)
    .map((house) =>
      Object.assign(addressResult(book, street, house), { exact: Boolean(exact), unknownNumber }),
    );
}

/** Adds the streets and houses of one address book that answer the query. */
export function findAddresses(book, query, ranking) {
  const { north, east, town: townOf, houses, postcodes } = book.streets;
  const { all, numbers, codes } = query;
  const towns = matchNames(book.townTerms, query);
  const wholeTowns = [...towns.values()].reduce((mask, town) => mask | town.whole, 0);
  // Shorter words may belong to a house number or a postcode.
  const longWords = query.words.reduce((mask, word, at) => mask | ((word.length > 2) << at), 0);
  const numeric = [...numbers, ...codes].reduce((mask, run) => mask | run.mask, 0);

  function add(street, rank, start, exact, unknownNumber) {
    const subject = { book, street, start, exact, unknownNumber };
    ranking.add(
      rank,
      north[street] / STEPS_PER_DEGREE,
      east[street] / STEPS_PER_DEGREE,
      expand,
      subject,
    );
    return true;
  }

  function isPostcode(street, words, leastLength = 1) {
    return codes.some(
      ({ mask, text }) =>
        !(words & ~mask) &&
        text.length >= leastLength &&
        postcodes[street].toLowerCase().replace(/[ -]/g, '').includes(`;${text}`),
    );
  }

  /** Reads the words that the `name` leaves as house number, `town` and postcode, if they can be. */
  function read(street, name, main, whole, town, penalty) {
    const left = all & ~name & ~town;
    if (left & ~numeric) return false;
    const rank = penalty + (whole ? RANK.exact : RANK.prefix);
    let unknown = null;
    for (let at = 0; at < numbers.length; at++) {
      const { key, mask, usual } = numbers[at];
      if (mask & main || (left & ~mask && !isPostcode(street, left & ~mask))) continue;
      const known = hasHouse(houses[street], key);
      const longer = hasLongerHouse(houses[street], key);
      if (longer) add(street, penalty + RANK.longerNumber, key);
      if (known) return add(street, rank, `${key}|`, rank === RANK.exact);
      if (longer || usual)
        unknown = unknown && unknown.mask & ~mask & ~town ? unknown : numbers[at];
    }
    if (left ? isPostcode(street, left, LEAST_LONE_POSTCODE) : !unknown) return add(street, rank);
    if (!unknown) return false;
    // 12c stands beside 12.
    const plain = String(parseInt(unknown.key, 10));
    if (hasHouse(houses[street], plain))
      add(street, penalty + RANK.prefixLacksNumber + RANK.tieBreak, `${plain}|`);
    return add(
      street,
      penalty + (whole ? RANK.streetLacksNumber : RANK.prefixLacksNumber),
      '',
      false,
      unknown.key,
    );
  }

  matchNames(book.streetTerms, query).forEach(({ sure, main, whole, typo, typoWhole }, street) => {
    const town = towns.get(Math.abs(townOf[street])) ?? NO_MATCH;
    // "Triesen" begins "Triesenberg", but names another town.
    const begun = town.sure & ~town.whole & ~sure & ~typo & longWords;
    const doubt = begun & wholeTowns ? RANK.prefix : begun && RANK.tieBreak / 2;
    if (sure && read(street, whole || sure, main, whole, town.sure, doubt)) return;
    if (typo && read(street, sure | typo, typo, typoWhole, town.sure, RANK.typo + doubt)) return;
    if (sure && town.typo && read(street, sure, main, whole, town.sure | town.typo, RANK.typo))
      return;
    // A whole street name stands even beside a town or postcode that the map data does not know.
    const ignored = RANK.wordsIgnored + (town.sure ? 0 : RANK.tieBreak);
    if (whole) read(street, whole, whole, whole, all, ignored);
    else if (typoWhole) read(street, typo, typo, typo, all, ignored + RANK.typo);
  });
}

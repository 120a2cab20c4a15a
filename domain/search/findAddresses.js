import { addressResult } from './addressBook.js';
import { hasHouse, hasLongerHouse, STEPS_PER_DEGREE, unpackHouses } from './houses.js';
import { matchNames } from './matchNames.js';
import { noteUnused } from './query.js';
import { RANK, unusedRank } from './ranking.js';

// Fewer digits than this, on their own, are a house number and not the start of a postcode.
const LEAST_LONE_POSTCODE = 4;

function expand({ book, street, start, exact, unknownNumber, query, unused }, room) {
  const houses = start ? unpackHouses(book.streets.houses[street], start, room + 1) : [null];
  const results = [];
  for (let at = 0; at < houses.length && results.length < room; at++) {
    if (start && houses[at].key === start) continue;
    const result = addressResult(book, street, houses[at]);
    result.exact = exact;
    if (unknownNumber) result.unknownNumber = unknownNumber;
    results.push(noteUnused(result, query, unused));
  }
  return results;
}

/** Adds the streets and houses of one address book that answer the query. */
export function findAddresses(book, query, ranking, towns) {
  const { north, east, town: townOf, houses, postcodes } = book.streets;
  const { all, numbers, codes, numeric, longWords } = query;
  let unused = 0;

  function add(street, rank, start, exact = false, unknownNumber) {
    const subject = { book, street, start, exact, unknownNumber, query, unused };
    ranking.add(
      rank + (unused && unusedRank(unused)),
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
    // The letters of "UN 1203" or "H-9999" begin many streets and mean none.
    const slight = !whole && !(name & longWords);
    if (slight && left > name) return false;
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
    if (!unknown || slight) return false;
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

  /** A whole street name stands even beside words that the map data does not know. */
  function readInPart(street, name, town, penalty) {
    const beside = (name << 1) | (name >> 1);
    const number = numbers.find(({ mask, usual }) => usual && mask & beside && !(mask & name));
    const used = name | (number?.mask ?? 0);
    const code = codes.find(
      ({ mask }) => !(mask & used) && isPostcode(street, mask, LEAST_LONE_POSTCODE),
    );
    unused = all & ~used & ~town & ~code?.mask;
    if (unused) read(street, name, all & ~number?.mask, name, all, penalty + RANK.tieBreak);
    unused = 0;
  }

  const matches = matchNames(book.streetTerms, query, towns.words | numeric);
  matches.forEach(({ sure, main, whole, typo, typoWhole }, street) => {
    const town = towns.of(townOf[street]);
    // "Triesen" begins "Triesenberg", but names another town.
    const begun = town.sure & ~town.whole & ~sure & ~typo & longWords;
    const doubt = begun & towns.wholeWords ? RANK.longerNumber : begun && RANK.tieBreak / 2;
    if (sure && read(street, whole || sure, main, whole, town.sure, doubt)) return;
    if (!query.lenient) return;
    if (typo && read(street, sure | typo, typo, typoWhole, town.sure, RANK.typo + doubt)) return;
    if (sure && town.typo && read(street, sure, main, whole, town.sure | town.typo, RANK.typo))
      return;
    if (whole) readInPart(street, whole, town.whole, 0);
    else if (typoWhole) readInPart(street, typo, town.whole, RANK.typo);
  });
}

import { junctionsBetween } from './addressBook.js';
import { matchNames, matchTowns } from './matchNames.js';
import { leniently, parseQuery } from './query.js';
import { RANK } from './ranking.js';

export const JOINING_SIGN = /[/\\&+@]/;
export const JOINING_WORDS = 'and at x und ecke kreuzung einmundung hoek'.split(' ');
export const OPENING_WORDS =
  'corner junction intersection roundabout of ecke kreuzung kreisel kreisverkehr hoek'.split(' ');

const JOINT = new RegExp(`${JOINING_SIGN.source}+| (?:${JOINING_WORDS.join('|')}) `, 'i');
const OPENING = new RegExp(`^(?:(?:${OPENING_WORDS.join('|')}) )+`, 'i');

/** The rank of each street that accounts for all of one side's words. */
function streetsFor(book, text, lenient) {
  const query = lenient ? leniently(parseQuery(text)) : parseQuery(text);
  const towns = matchTowns(book, query);
  const ranks = new Map();
  matchNames(book.streetTerms, query, towns.words).forEach(({ sure, whole, typo }, street) => {
    const town = towns.of(book.streets.town[street]);
    if (whole && (whole | town.whole) === query.all) ranks.set(street, RANK.exact);
    else if ((sure | town.sure) === query.all && sure) ranks.set(street, RANK.prefix);
    else if ((sure | typo | town.sure) === query.all) ranks.set(street, RANK.typo);
  });
  return ranks;
}

/** Adds the junctions for "A / B", "A and B" and the like, while the names are still being typed. */
export function findJunctions(book, { text, words, lenient }, ranking) {
  const mayJoin = JOINING_SIGN.test(text) || words.some((word) => JOINING_WORDS.includes(word));
  const sides = mayJoin ? text.replace(OPENING, '').split(JOINT) : [];
  if (sides.length !== 2) return;
  const [ones, others] = sides.map((side) => streetsFor(book, side, lenient));
  for (const { one, other, result } of junctionsBetween(
    book,
    [...ones.keys()],
    [...others.keys()],
  )) {
    const rank = Math.max(ones.get(one), others.get(other));
    result.exact = rank === RANK.exact;
    // Whoever types the sign means a junction, not a name that happens to have these words.
    ranking.add(rank - RANK.tieBreak, result.lat, result.lon, () => [result]);
  }
}

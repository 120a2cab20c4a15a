import { placeResult } from './addressBook.js';
import { STEPS_PER_DEGREE } from './houses.js';
import { matchNames } from './matchNames.js';
import { isOtherMark, TYPE_WORDS } from './placeTypes.js';
import { noteUnused } from './query.js';
import { RANK, unusedRank } from './ranking.js';

const ANY_TYPE = new Set(Object.values(TYPE_WORDS).flatMap((words) => [...words]));

const maskOf = ({ words }, set) =>
  words.reduce((mask, word, at) => mask | (set?.has(word) << at), 0);

function expand({ book, place, exact, query, unused }) {
  const result = placeResult(book, place);
  result.exact = exact;
  return [noteUnused(result, query, unused)];
}

/** Adds the schools, inns, peaks, exits and other named places of a book that answer the query. */
export function findNamedPlaces(book, query, ranking, towns) {
  const { places } = book;
  if (query.runs[0].text.length < 2) return;
  const typeWords = maskOf(query, ANY_TYPE);
  // Beside a house number, a misspelled name is a street's.
  const asked = query.lenient && query.numbers.length ? { ...query, typoRuns: [] } : query;
  const matches = matchNames(book.placeTerms, asked, towns.words | typeWords);
  matches.forEach(({ sure, whole, typo, typoWhole }, place) => {
    // Districts are listed with the streets.
    if (places.type[place] === 'district') return;
    const described = typeWords && maskOf(query, TYPE_WORDS[places.type[place]]);
    const town = towns.of(places.town[place]);
    const left = query.all & ~sure & ~town.sure & ~described;
    const unused = left & ~typo;
    if (unused && !(query.lenient && whole & query.longWords)) return;
    const exact =
      whole > 0 &&
      (whole | town.whole | described) === query.all &&
      !isOtherMark(places, place, query.words);
    // Among names that are only begun, a street is the likelier.
    let rank = exact || typoWhole & left ? RANK.exact : RANK.prefix + RANK.tieBreak;
    if (left & typo) rank += RANK.typo;
    ranking.add(
      rank + (unused && unusedRank(unused)),
      places.north[place] / STEPS_PER_DEGREE,
      places.east[place] / STEPS_PER_DEGREE,
      expand,
      { book, place, exact, query, unused },
    );
  });
}

import clamp from 'lodash/clamp.js';
import sortBy from 'lodash/sortBy.js';
import { distanceM } from '../geo.js';
import { isLink } from '../mapLink.js';
import { readDispatch } from './dispatch/readDispatch.js';
import { findAddresses } from './findAddresses.js';
import { findHydrants } from './findHydrants.js';
import { findJunctions } from './findJunctions.js';
import { findNamedPlaces } from './findNamedPlaces.js';
import { findObjects } from './findObjects.js';
import { findPosition } from './findPosition.js';
import { matchTowns } from './matchNames.js';
import { leniently, parseQuery } from './query.js';
import { createRanking, MAX_RESULTS } from './ranking.js';
import { createRepeatCheck } from './repeats.js';
import { wordsOf } from './words.js';

const MOST_OVERLAPS = 4;
// With this many results for the words as typed, those with a typo would stand below the screen.
const SCREENFUL = 8;

function findInBook(book, query, ranking) {
  const towns = matchTowns(book, query);
  findAddresses(book, query, ranking, towns);
  findNamedPlaces(book, query, ranking, towns);
  findJunctions(book, query, ranking);
}

/** Each list of indexes that search reads, and the `find(index, query, ranking)` that adds its hits. */
const SOURCES = [
  { name: 'objects', find: findObjects },
  { name: 'books', find: findInBook },
  { name: 'hydrants', find: findHydrants },
];

function rank(indexes, query, origin) {
  const ranking = createRanking(origin, clamp(indexes.books?.length ?? 1, 1, MOST_OVERLAPS));
  SOURCES.forEach(({ name, find }) =>
    indexes[name]?.forEach((index) => find(index, query, ranking)),
  );
  return ranking.best(createRepeatCheck());
}

const countUnused = ({ unused }) => (unused ? wordsOf(unused.join(' ')).length : 0);

function merge(...lists) {
  const isRepeat = createRepeatCheck();
  return sortBy(lists.flat(), countUnused)
    .filter((result) => !isRepeat(result))
    .slice(0, MAX_RESULTS);
}

/**
 * Searches address `books` and the indexes of `objects` and `hydrants`, and reads positions, also
 * in the national `grid`. Each result has a `kind`, `lat` and `lon`, and lists the typed words that
 * it leaves `unused`. An object or hydrant has its `record`; docs/api/geocode.md has the others.
 */
export function searchPlaces(indexes, text, origin) {
  const position = findPosition(text, indexes.grid, origin);
  if (position) return [position];
  const query = parseQuery(text);
  if (!query.words.length || isLink(text)) return [];

  const asTyped = rank(indexes, query, origin);
  const answers = asTyped[0]?.unknownNumber ? [] : asTyped;
  if (answers.length >= SCREENFUL || answers.some((result) => result.exact)) return asTyped;
  if (answers.length) return rank(indexes, leniently(query), origin);

  const { sure, doubtful } = readDispatch(indexes, query.text);
  if (sure.length) return merge(sortBy(sure, (result) => distanceM(origin, result)));
  const forgiven = rank(indexes, leniently(query), origin);
  const partial = doubtful.filter(({ unused }) => unused);
  return partial.length ? merge(forgiven, partial) : forgiven;
}

import sortBy from 'lodash/sortBy.js';
import { RADIANS } from '../../geo.js';
import { placeResult } from '../addressBook.js';
import { isDistanceMark, TYPE_WORDS } from '../placeTypes.js';
import { entriesPrefixed } from '../terms.js';
import { isInside } from './wording.js';

// The middle of a forest or a large lake is not where the crew is needed.
const WIDEST_REACH_M = 750;

function readPlace({ words, boundDeg }, names, name) {
  const { source: book, entry: place } = name;
  const result = placeResult(book, place);
  const describes = (word) => TYPE_WORDS[result.type]?.has(word?.text);
  let { first, last } = name;
  while (describes(words[first - 1])) first--;
  while (describes(words[last + 1])) last++;
  // An inn that is called after its street or village is meant only if the text says "inn".
  const isAlsoArea = names.some(
    (other) =>
      !['place', 'object'].includes(other.kind) && other.first === first && other.last === last,
  );
  if (isAlsoArea && result.type === 'stop') return [];
  const leadsElsewhere = Math.cos((result.headingDeg - boundDeg) * RADIANS) < 0.5;
  const complete = !isAlsoArea && !leadsElsewhere && book.places.reachM[place] <= WIDEST_REACH_M;
  return { result, complete, first, last, towns: [book.towns[book.places.town[place]]] };
}

/** For a kilometre that has no mark, the two marks of that road that come closest. */
function nearestMarks({ text }, { source: book, text: road, first }, last) {
  const [, unit, value] = /\b(km|mm|mile) ([\d.]+)/i.exec(text) ?? [];
  if (!unit) return [];
  const marks = entriesPrefixed(book.placeTerms, road + (/km/i.test(unit) ? 'km' : 'mile'))
    .map((place) => placeResult(book, place))
    .filter(({ type }) => isDistanceMark(type));
  return sortBy(marks, ({ title }) => Math.abs(title.split(' ').at(-1) - parseFloat(value)))
    .slice(0, 2)
    .map((result) => ({ result, complete: false, first, last, towns: [] }));
}

/** The readings of a text as a named place, an exit, a distance mark or a rescue point. */
export function readPlaces(wording, names) {
  return names.flatMap((name) => {
    if (names.some((other) => isInside(name, other))) return [];
    if (name.kind === 'street')
      return nearestMarks(wording, name, Math.min(name.last + 1, wording.words.length - 1));
    return name.kind === 'place' ? readPlace(wording, names, name) : [];
  });
}

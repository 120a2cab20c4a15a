import sortBy from 'lodash/sortBy.js';
import { distanceM } from '../../geo.js';
import { createRepeatCheck } from '../repeats.js';
import { quoteWords } from '../words.js';
import { judge } from './judge.js';
import { findNames } from './names.js';
import { readAddresses } from './readAddresses.js';
import { readJunctions } from './readJunctions.js';
import { readObjects } from './readObjects.js';
import { readPlaces } from './readPlaces.js';
import { isInside, readWording } from './wording.js';

// A reading is one way to understand the words from `first` to `last`. It has a search `result`,
// is `complete` if those words name that very spot, and lists the `towns` that it lies in. One made
// from a street and a number has the street's `name`; `ownWords` may stand anywhere in the text.

// An object's point may lie anywhere on its grounds, far from the door that has the address.
const GROUNDS_M = 300;

const PRECEDENCE = { object: 0, address: 0, junction: 1, place: 2, street: 3 };

function keepBest(readings, scoreOf) {
  const best = Math.max(...readings.map(scoreOf));
  return readings.filter((reading) => scoreOf(reading) === best);
}

/** One object stands for the house at its address. Of several there, only a named one does. */
function preferObject(readings) {
  const objects = readings.filter(({ result }) => result.record);
  const [one, ...others] = keepBest(objects, ({ name }) => Number(!name));
  if (!one || others.some(({ result }) => result.record !== one.result.record)) return readings;
  return [one, ...readings.filter(({ result }) => distanceM(result, one.result) > GROUNDS_M)];
}

/**
 * Reads a whole text, with its floors, districts and remarks, by names given in full. Gives the
 * search results that it `sure`ly fits, and those that are `doubtful`, likeliest first.
 */
export function readDispatch(indexes, text) {
  const wording = readWording(text);
  const names = findNames(indexes, wording);
  const readings = [
    ...readAddresses(wording, names),
    ...readObjects(wording, names, indexes),
    ...readJunctions(wording, indexes.books ?? []),
    ...readPlaces(wording, names),
  ]
    .filter(
      (reading, _, all) =>
        reading.name || !all.some((other) => other.complete && isInside(reading, other)),
    )
    .map((reading) => ({ ...reading, ...judge(reading, wording, names) }));
  if (readings.length === 0) return { sure: [], doubtful: [] };

  const isRepeat = createRepeatCheck();
  const resultsOf = (chosen) =>
    chosen
      .map(({ result, sure, used }) => {
        const unused = quoteWords(wording.text, (at) => !used[at]);
        return { ...result, exact: sure && !unused.length, ...(unused.length > 0 && { unused }) };
      })
      .filter((result) => !isRepeat(result));
  const precedence = ({ result }) => PRECEDENCE[result.kind];
  const fitting = keepBest(
    readings.filter(({ sure }) => sure),
    (reading) => -precedence(reading),
  );
  return {
    sure: resultsOf(preferObject(keepSupported(fitting))),
    doubtful: resultsOf(sortBy(readings, ({ used }) => -used.filter(Boolean).length, precedence)),
  };
}

/** Drops the readings that lie away from those which the town and the postcode speak for most. */
function keepSupported(readings) {
  const best = keepBest(readings, ({ support }) => support);
  return readings.filter(({ result }) =>
    best.some((one) => distanceM(one.result, result) <= (result.record ? GROUNDS_M : 0)),
  );
}

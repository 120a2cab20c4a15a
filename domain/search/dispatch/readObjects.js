import { labelsOf } from '../houses.js';
import { nearestAddress } from '../nearestAddress.js';
import { RANK, recordResult } from '../ranking.js';
import { eachRef } from '../refs.js';
import { entriesPrefixed } from '../terms.js';
import { isDigits } from '../words.js';
import { numbersBeside } from './houseNumbers.js';
import { isInside, readWording } from './wording.js';

/** Whether an object's address is that house of the street whose joined name is `street`. */
function hasAddress({ address }, street, { keys }) {
  const { words, runs } = readWording(address);
  const standsAlone = ({ first, last }, run) =>
    words[first - 1]?.part !== words[first].part &&
    (last > run.last || words[last + 1]?.part !== words[last].part);
  // "6460 Altdorf" is written like "2001 Broadway", but stands beside a street with its own number.
  const isPostcode = ({ first, last, plain }) =>
    plain.length >= 4 &&
    (first > 0 ||
      words.slice(last + 1).some(({ text, detail }) => !detail && /^\d{1,3}$/.test(text)));
  return runs.some(
    (run) =>
      run.text === street &&
      numbersBeside(words, run).some(
        (own) =>
          standsAlone(own, run) &&
          !isPostcode(own) &&
          labelsOf(own.keys[1]).some((key) => keys.includes(key)),
      ),
  );
}

const hides = (name, run) =>
  name.kind === 'town'
    ? name.first === run.first && name.last === run.last
    : name.kind === 'street' && isInside(run, name);

/** Objects are found by their own address, so this works where the map data lacks the house. */
function byAddress(index, { words, runs }, names) {
  return runs.flatMap((run) =>
    numbersBeside(words, run).flatMap((number) => {
      if (number.block || names.some((name) => hides(name, run))) return [];
      return (
        run.text.length > 2 && !/^\d+$/.test(run.text)
          ? entriesPrefixed(index.addresses, run.text)
          : []
      )
        .map((entry) => index.records[entry])
        .filter(({ address }) => address.includes(number.plain) || /\d ?[-–] ?\d/.test(address))
        .filter((record) => hasAddress(record, run.text, number))
        .map((record) => ({ record, first: number.first, last: number.last, name: run }));
    }),
  );
}

/** An object's number counts as a part of its own. Bare digits beside other words may be anything. */
function byNumber({ refs, records }, { words }) {
  const found = [];
  words.forEach(({ part }, first) => {
    if (words[first - 1]?.part === part) return;
    const own = words.filter((word) => word.part === part).map(({ text }) => text);
    if (own.every(isDigits) && own.length < words.length) return;
    eachRef(refs, own, (entry, rank) => {
      if (rank === RANK.exact)
        found.push({ record: records[entry], first, last: first + own.length - 1 });
    });
  });
  return found;
}

/** The readings of a text as one of the organization's objects. */
export function readObjects(wording, names, { books = [], objects = [] }) {
  const byName = names
    .filter((name) => name.kind === 'object' && !names.some((other) => isInside(name, other)))
    .map(({ source, entry, first, last }) => ({
      record: source.records[entry],
      first,
      last,
      isAlsoStreet: names.some(
        (other) => other.kind === 'street' && other.first === first && other.last === last,
      ),
    }));
  return objects
    .flatMap((index) => [...byAddress(index, wording, names), ...byNumber(index, wording)])
    .concat(byName)
    .map(({ record, isAlsoStreet, ...span }) => ({
      ...span,
      result: recordResult('object', record),
      complete: !isAlsoStreet,
      towns: [
        ...record.address.split(',').slice(1),
        nearestAddress(books, record)?.locality ?? '',
      ].map((text) => text.replace(/\S*\d\S*( [A-Z]{2}\b)?/g, '')),
      ownWords: `${record.name}, ${record.address}`,
    }));
}

import { distanceM, METRES_PER_DEGREE } from '../../geo.js';
import { addressResult, placeResult } from '../addressBook.js';
import { STEPS_PER_DEGREE } from '../houses.js';
import { isDigits, spellingsOf, wordsOf } from '../words.js';
import { overlap } from './wording.js';

const NEAR_M = { street: 200, place: 200, object: 300, district: 3000 };

function isNear({ kind, source, entry }, point) {
  if (kind === 'town') return false;
  if (kind === 'object') return distanceM(source.records[entry], point) <= NEAR_M.object;
  const [middle, reachM] =
    kind === 'street'
      ? [
          addressResult(source, entry),
          (source.streets.reach[entry] / STEPS_PER_DEGREE) * METRES_PER_DEGREE,
        ]
      : [placeResult(source, entry), source.places.reachM[entry]];
  return distanceM(middle, point) <= reachM + NEAR_M[kind];
}

const mayBePostcode = ({ text }) => isDigits(text) && text.length >= 4;

/** Which words a reading accounts for: its own, its town's, and the names of what lies around it. */
function account(reading, { words, runs }, names) {
  const used = words.map((word, at) => word.label || (at >= reading.first && at <= reading.last));
  const use = ({ first, last }) => used.fill(true, first, last + 1);
  const others = names.filter((name) => !overlap(name, reading));

  const townKeys = reading.towns.flatMap(spellingsOf).map((town) => town.join(''));
  const ownTowns = runs.filter((run) => townKeys.includes(run.text) && !overlap(run, reading));
  ownTowns.forEach(use);
  const otherTown = others.some(({ kind, first }) => kind === 'town' && !used[first]);

  const ownWords = wordsOf(reading.ownWords ?? '');
  const inPostcode = words.some(
    (word, at) => !used[at] && mayBePostcode(word) && ownWords.includes(word.text),
  );
  words.forEach(({ text }, at) => (used[at] ||= ownWords.includes(text)));
  others.filter((name) => isNear(name, reading.result)).forEach(use);
  const otherStreet = others.some(
    ({ kind, first, last }) =>
      kind === 'street' && !words[first].remark && used.slice(first, last + 1).includes(false),
  );
  return { used, inTown: ownTowns.length > 0, inPostcode, otherTown, otherStreet };
}

/**
 * Weighs a reading against the rest of the text. It is `sure` only if no other word could make it
 * a different place. `support` counts its town and postcode, and `used` tells each word's fate.
 */
export function judge(reading, wording, names) {
  const { words } = wording;
  const { first, last, name } = reading;
  const { used, inTown, inPostcode, otherTown, otherStreet } = account(reading, wording, names);
  const isOpen = (at) => Boolean(words[at]) && !used[at] && !words[at].detail;
  const isOpenBeside = (at, own) => isOpen(at) && words[at].part === words[own].part;

  // "Upper Mill Road" may be a street that the map lacks. Beside a house number, only digits matter.
  const goesOn = (at, own) =>
    isOpenBeside(at, own) &&
    (name && own !== name.first && own !== name.last
      ? isDigits(words[at].text) && !mayBePostcode(words[at])
      : !(inTown && mayBePostcode(words[at])));
  // Unless the town is settled, any other word may be a town beyond the map data.
  const mayNameTown = (word, at) => isOpen(at) && !word.remark && word.text.length > 2;
  const isOtherPostTown = (word, at) =>
    isOpen(at) &&
    mayBePostcode(word) &&
    !word.remark &&
    words.some(
      (next, later) =>
        later > at && later <= at + 2 && next.part === word.part && mayNameTown(next, later),
    );

  const sure =
    reading.complete &&
    !(words[first].aside && !words[0].aside) &&
    !goesOn(first - 1, first) &&
    !goesOn(last + 1, last) &&
    (inTown || !otherTown) &&
    (inTown || inPostcode ? !words.some(isOtherPostTown) : !words.some(mayNameTown)) &&
    // A house keeps its place whatever cross streets follow. A name beside a far street is a namesake.
    (Boolean(name) || !otherStreet);
  return { sure, support: inTown + inPostcode, used };
}

import range from 'lodash/range.js';
import { gapsOf, isDigits } from '../../search/words.js';
import { extendKey, plainWordsOf, START_LETTERS } from './objectIndex.js';

const LONGEST_RUN = 14;
const NOBODY = { by: 'number', ids: new Set() };

const setOf = (words) => new Set(plainWordsOf(words));

/** Words that say what kind of sheet this is, and nothing of whose it is. */
const SHEET_WORDS = setOf(`fire pre preplan site floor ground basement roof level overview map
  sheet page scan photo rev final copy draft of for object obj address name fw fwp bma eg og ug kg
  dg stand blatt seite foto kopie übersicht grundriss objekt anschrift adresse keller dach`);
const SHEET_ENDING = /(plan|plane|plans|karte|karten|geschoss|information|informationen)$/;

/** Beside a name, these make it another's: "Old Mill", "Mill North". */
const QUALIFIERS = setOf(`old new north south east west upper lower annex ii iii iv
  alte alter altes neue neuer neues nord süd ost`);

/** Sentences have these, and headings and title blocks seldom do. */
const SENTENCE_WORDS = setOf(`the an at in on to from by with near via is are was has have
  der die das den dem des ein eine einem einer am im ins zum zur beim vom von bei mit auf aus nach
  über ist sind wird werden hat`);
const SENTENCE_REACH = 3;

const OBJECT_WORDS = setOf('object objekt obj objektnummer objektnr');
const NUMBER_WORDS = setOf('no nr number nummer');

const isSheetWord = (word) => SHEET_WORDS.has(word) || SHEET_ENDING.test(word);
const isDate = (word) => /^(19|20)\d\d(\d{4})?$/.test(word);
const covers = (outer, inner) => outer.first <= inner.first && inner.last <= outer.last;
const overlap = (one, other) => one.first <= other.last && other.first <= one.last;

function runsIn(words, { keys, starts, series }) {
  const runs = [];
  for (let first = 0; first < words.length; first++) {
    const end = Math.min(words.length, first + LONGEST_RUN);
    let longest;
    // O-120 says that this is not the plan of O-12, even if no object has that number.
    if (series.has(words[first]) && first + 1 < end && isDigits(words[first + 1]))
      longest = { ...NOBODY, first, last: first + 1 };
    for (let last = first, key = ''; last < end; last++) {
      key = extendKey(key, words[last]);
      if (key.length >= START_LETTERS && !starts.has(key.slice(0, START_LETTERS))) break;
      if (keys.has(key)) longest = { ...keys.get(key), first, last };
    }
    if (longest && !(runs.length > 0 && covers(runs.at(-1), longest))) runs.push(longest);
  }
  // "O-12 Mill Road School" does not speak of 12 Mill Road.
  const isCutBy = (run, other) => other && other.by !== 'address' && overlap(run, other);
  return runs.filter(
    (run, at) =>
      run.by !== 'address' || !(isCutBy(run, runs[at - 1]) || isCutBy(run, runs[at + 1])),
  );
}

/** Whether the number at the end of a run goes on, as in 12a, 12-14 and 12.1. */
function goesOn({ last }, { words, gaps }) {
  const [next, gap] = [words[last + 1], gaps[last + 1]];
  if (!next || !isDigits(words[last])) return false;
  return isDigits(next) ? /^[-./]$/.test(gap) && !isDate(next) : next.length === 1 && !gap?.trim();
}

const beganEarlier = ({ first }, { words, gaps }) =>
  first > 0 && isDigits(words[first]) && isDigits(words[first - 1]) && /^[-./]$/.test(gaps[first]);

/** A bare number may as well count sheets, folders or years. */
function weighBareNumber({ first }, { words, onPage }) {
  const label = words[first - (NUMBER_WORDS.has(words[first - 1]) ? 2 : 1)];
  if (OBJECT_WORDS.has(label)) return 'firm';
  if (onPage) return null;
  const standsAlone = words.every((word, at) => at === first || SHEET_ENDING.test(word));
  if (standsAlone && words[first].length >= 3 && !isDate(words[first])) return 'firm';
  return first === 0 ? 'weak' : null;
}

function weighName({ first, last, ids }, { words, gaps, named, onPage }, { namesWith }) {
  const [before, after] = [first - 1, last + 1].map((at) => (named.has(at) ? null : words[at]));
  if (QUALIFIERS.has(before) || QUALIFIERS.has(after)) return 'weak';
  if (after && gaps[last + 1] === ' ' && /^(\d{1,3}|[a-z])$/.test(after)) {
    const isFloor = isSheetWord(words[last + 2] ?? '') && /^\.? ?$/.test(gaps[last + 2]);
    if (!isFloor || SHEET_ENDING.test(words[last + 2])) return 'weak';
  }
  if (last > first) return 'firm';
  // One word may be a kind of building, or part of a name that no object has.
  if (namesWith.get(words[first]) > ids.size) return 'weak';
  const isApart = (word, gap) =>
    !word || isDigits(word) || isSheetWord(word) || (!onPage && / [-–] /.test(gap));
  return isApart(before, gaps[first]) && isApart(after, gaps[last + 1]) ? 'firm' : 'weak';
}

function weigh(run, text, index) {
  const words = text.words.slice(run.first, run.last + 1);
  const isCutOut = goesOn(run, text) || beganEarlier(run, text);
  if (words.length === 1 && isDigits(words[0])) return isCutOut ? null : weighBareNumber(run, text);
  if (isCutOut) return 'weak';
  if (run.by === 'name') return weighName(run, text, index);
  const isPaperSize = /^a,[0-4]$/.test(words.join()) && !text.gaps[run.last];
  const mayBeMeasure = words.every(isDigits) && (text.onPage || run.first > 0);
  return isPaperSize || mayBeMeasure ? 'weak' : 'firm';
}

/** "Fill sandbags at the yard" names the yard in passing. A heading, or "Plan of the yard", does not. */
function isInPassing({ first, last }, words, runs) {
  const isFree = (at) => at in words && !runs.some((run) => covers(run, { first: at, last: at }));
  const nearest = (from, step) =>
    range(from, from + step * LONGEST_RUN, step)
      .filter(isFree)
      .slice(0, SENTENCE_REACH)
      .map((at) => words[at]);
  const before = nearest(first - 1, -1);
  if (before.length === 0 || before.some((word) => SHEET_ENDING.test(word))) return false;
  return [...before, ...nearest(last + 1, 1)].some((word) => SENTENCE_WORDS.has(word));
}

/**
 * Where one name of a path, or a page, speaks of objects: `[{ by, ids, firm, inPassing }]`. `ids`
 * are all that share the number, name or address. One that is not `firm` may mean something else.
 */
export function mentionsIn(content, index, { onPage = false } = {}) {
  const words = plainWordsOf(content);
  const runs = runsIn(words, index);
  if (runs.length === 0) return runs;
  const worded = runs.filter(({ first, last }) => last > first || !isDigits(words[first]));
  const named = new Set(worded.flatMap(({ first, last }) => [first, last]));
  const text = { words, gaps: gapsOf(content), named, onPage };
  return runs.flatMap((run) => {
    const weight = weigh(run, text, index);
    if (!weight) return [];
    const inPassing = onPage && isInPassing(run, words, runs);
    return { by: run.by, ids: run.ids, firm: weight === 'firm', inPassing };
  });
}

import { parseDecimal } from '../../text.js';
import { gapsOf, isDigits, runsOf, spellingsOf, wordSet, wordsOf } from '../words.js';

const MAX_LENGTH = 500;
const BREAK = /([,;:|()[\]\n]|\s[-–—]+\s)/;
const DISTANCE = /\b(km|mm|mile)(?: ?(?:marker|post))?\.? ?(\d+(?:[.,]\d+)?)/gi;

const BOUND = / ?\b([nesw]b|(?:north|east|south|west)bound)\b/i;

const FLOORS = wordSet(
  'og ug stock stockwerk etage obergeschoss untergeschoss floor fl flr verdieping krs',
);
const ORDINAL_ENDS = wordSet('st nd rd th e de');
const FLATS = wordSet(`apt apartment appartement flat unit suite ste room rm lot bldg floor fl flr
  whg wohnung top tur stiege zimmer etage og ug as`);
const NUMBER_WORDS = wordSet('nr no hnr hausnr hausnummer nummer number');
const PARTS_OF_HOUSE = wordSet(`eg og ug dg erdgeschoss dachgeschoss keller hinterhaus vorderhaus
  hinterhof innenhof seitenflugel ruckgebaude tiefgarage treppenhaus rear basement upstairs
  downstairs attic lobby backyard`);

/** How many words from `at` on tell a floor, a flat or a part of a house. */
function detailLength(words, at) {
  const [before, word, next, third] = [words[at - 1], words[at], words[at + 1], words[at + 2]];
  if (isDigits(word.text)) {
    if (next?.gap.startsWith('.') && FLOORS.has(next.text)) return 2;
    if (ORDINAL_ENDS.has(next?.text) && FLOORS.has(third?.text)) return 3;
    // "38.000" has been through a spreadsheet.
    if (word.gap === '.' && before && isDigits(before.text) && !Number(word.text)) return 1;
    return Number(word.gap.includes('#') && words.slice(0, at).some(({ text }) => isDigits(text)));
  }
  if (next && FLATS.has(word.text) && (isDigits(next.text) || next.text.length === 1))
    return third?.gap === '' ? 3 : 2;
  return Number(PARTS_OF_HOUSE.has(word.text));
}

function wordsOfPart(text, part, aside, hasCapitals) {
  const gaps = gapsOf(text);
  const plain = wordsOf(text);
  // A single word in brackets may be a town, and so may anything that begins with a capital.
  const remark =
    plain.length > 1 && (aside || (hasCapitals && /^\s*(\d{1,2} )?[a-z]{3}/.test(text)));
  const words = plain.map((word, at) => ({
    text: word,
    gap: gaps[at],
    part,
    aside,
    remark,
    detail: false,
    label: false,
  }));
  words.forEach((word, at) => {
    word.label = NUMBER_WORDS.has(word.text) && isDigits(plain[at + 1] ?? 'x');
    if (word.detail) return;
    for (let left = detailLength(words, at); left > 0; left--) words[at + left - 1].detail = true;
  });
  return words;
}

/** Writes "km 12,50" as the index does, and takes the direction of travel out of a road's name. */
function tidyRoadMarks(typed) {
  const text = typed.replace(DISTANCE, (_, unit, value) => `${unit} ${parseDecimal(value)}`);
  const bound = /\bexit\b/i.test(text) && BOUND.exec(text)?.[1];
  return bound
    ? { text: text.replace(BOUND, ''), boundDeg: 90 * 'NESW'.indexOf(bound[0].toUpperCase()) }
    : { text };
}

const areTwoNumbers = (one, next) =>
  isDigits(one.text) && isDigits(next.text) && (next.detail || next.part !== one.part);

/**
 * Takes dispatch's text apart. Each of its `words` has the `gap` before it and the number of its
 * `part` between commas. A word may be an `aside` in brackets, plainly a `remark`, a `detail` such
 * as a floor, or the `label` "No.". `runs` are the rows of words that may be a name, and `boundDeg` is the
 * direction of travel that goes with an exit.
 */
export function readWording(typed) {
  const { text, boundDeg } = tidyRoadMarks(typed.slice(0, MAX_LENGTH));
  const hasCapitals = text !== text.toLowerCase();
  let depth = 0;
  const words = text.split(BREAK).flatMap((piece, at) => {
    if (at % 2 === 0) return wordsOfPart(piece, at / 2, depth > 0, hasCapitals);
    depth = Math.max(0, depth + '(['.includes(piece) - ')]'.includes(piece));
    return [];
  });
  // "Gate 1, 1st floor" does not name Gate 11.
  const seams = [...words.keys()].filter((at) => at > 0 && areTwoNumbers(words[at - 1], words[at]));
  const mayBeName = ({ first, last }) =>
    last < words.length && !seams.some((at) => first < at && at <= last);
  return {
    text,
    boundDeg,
    words,
    runs: runsOf(spellingsOf(text)).filter(mayBeName),
  };
}

export const overlap = (a, b) => a.first <= b.last && b.first <= a.last;

export const isInside = (inner, outer) =>
  outer.first <= inner.first &&
  inner.last <= outer.last &&
  inner.last - inner.first < outer.last - outer.first;

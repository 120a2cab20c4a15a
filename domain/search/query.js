import { isDigits, numberKey, quoteWords, runsOf, spellingsOf, wordsOf } from './words.js';

export const MAX_QUERY_LENGTH = 200;

const MAX_WORDS = 14;
const LEAST_FOR_TYPO = 4;
const HOUSE_NUMBER = /^\d{1,6}(-\d{1,4})?([a-z]{1,4}\d{0,4})?$/;
const USUAL_HOUSE_NUMBER = /^\d+([a-z]|bis|ter|-\d{1,3})?$/;

function numbersOf(words, text) {
  let afterCommas = 0;
  for (let at = text.indexOf(','); at >= 0; at = text.indexOf(',', at + 1))
    afterCommas |= 1 << Math.min(MAX_WORDS, wordsOf(text.slice(0, at)).length);
  const numbers = [];
  for (let first = 0; first < words.length; first++) {
    if (!isDigits(words[first])) continue;
    let mask = 0;
    for (let last = first; last < words.length && last < first + 4; last++) {
      if (last > first && (afterCommas >> last) & 1) break;
      const key = numberKey(words.slice(first, last + 1));
      mask |= 1 << last;
      if (!HOUSE_NUMBER.test(key)) break;
      const usual = last === first || USUAL_HOUSE_NUMBER.test(key);
      numbers.push({ key, mask, usual, length: last - first });
    }
  }
  return numbers.sort((a, b) => b.length - a.length);
}

/**
 * Takes a text apart. A mask has one bit for each word, and `all` has them all. `runs` are all
 * rows of neighbouring words, joined, longest first. `numbers` are those that may be a house
 * number, `codes` those that may be a postcode, and `numeric` is the mask of both.
 */
export function parseQuery(typed) {
  const text = typed.slice(0, MAX_QUERY_LENGTH);
  const spellings = spellingsOf(text).map((words) => words.slice(0, MAX_WORDS));
  const words = spellings[0];
  const runs = runsOf(spellings).sort((a, b) => b.text.length - a.text.length);
  const numbers = numbersOf(words, text);
  let digits = 0;
  let longWords = 0;
  for (let at = 0; at < words.length; at++) {
    if (isDigits(words[at])) digits |= 1 << at;
    // Shorter words may belong to a house number or a postcode.
    if (words[at].length > 2) longWords |= 1 << at;
  }
  // A British postcode begins with letters.
  const codes = digits ? runs.filter((run) => run.text.length <= (run.mask & digits ? 9 : 2)) : [];
  const numeric = numbers.concat(codes).reduce((mask, run) => mask | run.mask, 0);
  const all = (1 << words.length) - 1;
  return {
    text,
    words,
    all,
    runs,
    codes,
    numbers,
    numeric,
    longWords,
    lenient: false,
    typoRuns: [],
  };
}

/** The same query, forgiving a typo and words that fit nothing. */
export function leniently(query) {
  const { words, runs } = query;
  // A wrong digit is another house, not a typo.
  const mayHaveTypo = ({ text, first, last }) =>
    words.slice(first, last + 1).join('').length >= LEAST_FOR_TYPO &&
    !isDigits(text) &&
    !isDigits(words[last]) &&
    !/\d\d/.test(text);
  return { ...query, lenient: true, typoRuns: runs.filter(mayHaveTypo) };
}

/** Gives a result the list of typed words that it leaves `unused`, if the mask has any. */
export function noteUnused(result, { text }, mask) {
  if (mask) result.unused = quoteWords(text, (at) => at >= MAX_WORDS || (mask >> at) & 1);
  return result;
}

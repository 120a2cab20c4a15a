import uniq from 'lodash/uniq.js';
import { foldForIndex, cleanText, withoutPadding, wordsIn } from './words.js';

/** How well a word fits a term. Each grade has the bits of those below it, so OR keeps the best. */
export const GRADE = { inside: 0b001, start: 0b011, whole: 0b111 };
export const GRADE_BITS = 3;

const MAX_TERMS = 10;
const INSIDE_FROM = 3;
const TYPO_FROM = 6;
const DETECTOR = /^\d+\/0*[1-9]\d*$/;
const YEAR = /^\/(19|20)\d\d/;

const isDigit = (character) => character >= '0' && character <= '9';

/**
 * Letters are found inside longer words, as German compounds need. A number is never found inside
 * a longer number, unless it is `unfinished`: "3/05" is not "13/05", and 12 is not 120. Nor is a
 * detector found in a date.
 */
function spelled(text, unfinished) {
  const startsNumber = isDigit(text[0]);
  const endsNumber = isDigit(text.at(-1)) && !unfinished;
  const anywhere = startsNumber || text.search(/\d|$/) >= INSIDE_FROM;
  const needle = anywhere ? text : `\n${text}`;
  const isDetector = DETECTOR.test(text);
  return (words, visit) => {
    for (let found = words.indexOf(needle); found >= 0; found = words.indexOf(needle, found + 1)) {
      const at = anywhere ? found : found + 1;
      const before = words[at - 1];
      const after = words[at + text.length];
      if ((startsNumber && isDigit(before)) || (endsNumber && isDigit(after))) continue;
      if (isDetector && YEAR.test(words.slice(at + text.length, at + text.length + 5))) continue;
      if (text.length === 1 && !startsNumber && after !== '\n' && !isDigit(after)) continue;
      if (before !== '\n') visit(at, GRADE.inside);
      else visit(at, after === '\n' ? GRADE.whole : GRADE.start);
    }
  };
}

/** Finds words that differ by one typing or OCR error, which leaves half of the term intact. */
function misspelled(text) {
  const slips = [...text].flatMap((letter, i, letters) => {
    const [before, after] = [letters.slice(0, i).join(''), letters.slice(i + 1)];
    return [
      `${before}.?${after.join('')}`,
      `${before}.${letter}${after.join('')}`,
      `${before}${after[0] ?? ''}${letter}${after.slice(1).join('')}`,
    ];
  });
  const similar = new RegExp(`^(?:${slips.join('|')})`);
  const middle = (text.length - 1) >> 1;
  const halves = [`\n${text.slice(0, middle)}`, text.slice(middle + 1)];
  return (words, visit) => {
    for (const half of halves) {
      for (let found = words.indexOf(half); found >= 0; found = words.indexOf(half, found + 1)) {
        const at = words.lastIndexOf('\n', found) + 1;
        if (similar.test(words.slice(at, at + text.length + 1))) visit(at, GRADE.inside);
      }
    }
  };
}

function exactly(text) {
  const finders = uniq([text, withoutPadding(text)]).map((each) => spelled(each, false));
  return (words, visit) => finders.forEach((find) => find(words, visit));
}

/** Detector 14/12 is no near miss for 14/1: it hangs in another room. */
function loosely(text) {
  if (DETECTOR.test(text)) return null;
  return text.length >= TYPO_FROM && !/\d/.test(text) ? misspelled(text) : spelled(text, true);
}

/**
 * The terms of a query. `exact(words, visit)` calls `visit(at, grade)` for each match in a word
 * list. `loose` does the same for a term that has no exact match anywhere.
 */
export function termsOf(query) {
  const texts = uniq(wordsIn(foldForIndex(cleanText(query)))).slice(0, MAX_TERMS);
  return texts.map((text) => {
    const exact = exactly(text);
    return { exact, loose: loosely(text) ?? exact };
  });
}

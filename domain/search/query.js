import { isDigits, numberKey, spellingsOf, wordsOf } from './words.js';

export const MAX_QUERY_LENGTH = 200;

const MAX_WORDS = 14;
const LEAST_FOR_TYPO = 4;
const HOUSE_NUMBER = /^\d{1,6}(-\d{1,4})?([a-z]{1,4}\d{0,4})?$/;
const USUAL_HOUSE_NUMBER = /^\d+([a-z]|bis|ter|-\d{1,3})?$/;

function runsOf(spellings) {
  const runs = new Map();
  for (const words of spellings) {
    for (let first = 0; first < words.length; first++) {
      let [text, mask] = ['', 0];
      for (let last = first; last < words.length; last++) {
        text += words[last];
        mask |= 1 << last;
        // A wrong digit is another house, not a typo.
        const mayHaveTypo =
          text.length >= LEAST_FOR_TYPO &&
          !isDigits(words[first]) &&
          !isDigits(words[last]) &&
          !/\d\d/.test(text);
        runs.set(`${mask} ${text}`, { text, mask, mayHaveTypo });
      }
    }
  }
  return [...runs.values()].sort((a, b) => b.text.length - a.text.length);
}

function numbersOf(words) {
  const numbers = [];
  for (let length = 4; length > 0; length--) {
    for (let first = 0; first + length <= words.length; first++) {
      const key = isDigits(words[first]) ? numberKey(words.slice(first, first + length)) : '';
      const mask = ((1 << length) - 1) << first;
      if (HOUSE_NUMBER.test(key)) numbers.push({ key, mask, usual: USUAL_HOUSE_NUMBER.test(key) });
    }
  }
  return numbers;
}

/**
 * Takes a text apart. A mask has one bit for each word, and `all` has them all. `runs` are all
 * rows of neighbouring words, joined, longest first. `numbers` are those that may be a house number.
 */
export function parseQuery(typed) {
  const text = typed.slice(0, MAX_QUERY_LENGTH);
  const spellings = spellingsOf(text).map((words) => words.slice(0, MAX_WORDS));
  const [words] = spellings;
  const runs = runsOf(spellings);
  const afterCommas = [...text.matchAll(/,/g)].map(
    ({ index }) => wordsOf(text.slice(0, index)).length,
  );
  const spansComma = ({ mask }) => afterCommas.some((word) => ((mask >> (word - 1)) & 3) === 3);
  const numbers = numbersOf(words).filter((number) => !spansComma(number));
  // A British postcode begins with letters.
  const mayBeCode = (run) =>
    /\d/.test(run.text) ? run.text.length <= 9 : numbers.length && run.text.length <= 2;
  return { words, all: (1 << words.length) - 1, runs, codes: runs.filter(mayBeCode), numbers };
}

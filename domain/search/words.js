import { foldText, isAscii } from '../text.js';

const UMLAUTS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const SHORT_FORMS = new Map(
  Object.entries({
    av: 'avenue',
    ave: 'avenue',
    blvd: 'boulevard',
    ct: 'court',
    ft: 'fort',
    hwy: 'highway',
    ln: 'lane',
    mt: 'mount',
    pkwy: 'parkway',
    rd: 'road',
    sankt: 'saint',
    sint: 'saint',
    sq: 'square',
  }),
);

// A run of digits, or a run of letters of any script.
const WORD = /\d+|[a-z\u00c0-\u02af\u0370-\u1fff\u3040-\ud7ff]+/g;

export const isDigits = (word) => word.charCodeAt(0) <= 57;

/** The words of a text in lower case, without accents or punctuation. "12a" is two words. */
export const wordsOf = (text) => foldText(text).replace(/['’]/g, '').match(WORD) ?? [];

function writeOut(word, index, words) {
  if (word === 'st') {
    if (index > 0 && !isDigits(words[index - 1])) return 'street';
    return 'saint';
  }
  return SHORT_FORMS.get(word) ?? (word.endsWith('str') ? `${word}asse` : word);
}

/**
 * The ways to spell a text, as lists of words that line up with each other: as it stands, with
 * "ü" as "ue", and with short forms written out. Names and queries both go through here.
 */
export function spellingsOf(text) {
  const spellings = [wordsOf(text)];
  if (!isAscii(text)) {
    const lower = text.normalize().toLowerCase();
    const doubled = lower.replace(/[äöüøå]/g, (letter) => UMLAUTS[letter]);
    if (doubled !== lower) spellings.push(wordsOf(doubled));
  }
  for (const words of spellings.slice()) {
    const long = words.map(writeOut);
    if (long.some((word, index) => word !== words[index])) spellings.push(long);
  }
  return spellings;
}

/** One spelling for a house number: "12 A" is "12a", and "12/3" is "12-3". */
export const numberKey = (words) =>
  words.reduce(
    (key, word, index) =>
      key + (isDigits(word) && index && isDigits(words[index - 1]) ? '-' : '') + word,
    '',
  );

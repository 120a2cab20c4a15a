import { foldText, isAscii } from '../text.js';

const UMLAUTS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`;
const ORDINAL_ENDINGS = ['st', 'nd', 'rd', 'th'];
const USUAL_FORMS = new Map([
  ...Object.entries({
    afrit: 'exit',
    aly: 'alley',
    anschlussstelle: 'exit',
    ausfahrt: 'exit',
    av: 'avenue',
    ave: 'avenue',
    blvd: 'boulevard',
    cir: 'circle',
    ct: 'court',
    dr: 'drive',
    e: 'east',
    expy: 'expressway',
    ft: 'fort',
    hwy: 'highway',
    interstate: 'i',
    kilometer: 'km',
    kilometre: 'km',
    ln: 'lane',
    milepost: 'mile',
    mm: 'mile',
    mt: 'mount',
    n: 'north',
    ne: 'northeast',
    nw: 'northwest',
    pkwy: 'parkway',
    pl: 'place',
    rd: 'road',
    s: 'south',
    sankt: 'saint',
    se: 'southeast',
    sint: 'saint',
    sq: 'square',
    sw: 'southwest',
    ter: 'terrace',
    tpke: 'turnpike',
    w: 'west',
  }),
  ...ORDINALS.split(/\s+/).map((word, at) => [word, `${at + 1}${['st', 'nd', 'rd'][at] ?? 'th'}`]),
]);

// A run of digits, or a run of letters of any script.
const WORD = /\d+|[A-Za-z\u00c0-\u02af\u0370-\u1fff\u3040-\ud7ff]+/g;
const APOSTROPHES = /['’]/g;

export const isDigits = (word) => word.charCodeAt(0) <= 57;

export const wordSet = (words) => new Set(words.split(/\s+/));

/** The words of a text in lower case, without accents or punctuation. "12a" is two words. */
export const wordsOf = (text) => foldText(text).replace(APOSTROPHES, '').match(WORD) ?? [];

/** What stands before each of those words, and after the last. */
export const gapsOf = (text) => foldText(text).replace(APOSTROPHES, '').split(WORD);

/** The stretches of a text, as they were typed, whose words' numbers pass `isWanted`. */
export function quoteWords(text, isWanted) {
  const typed = text.normalize().replace(APOSTROPHES, '').match(WORD) ?? [];
  const [words, gaps, quotes] = [wordsOf(text), gapsOf(text), []];
  // The 2 of "2nd floor" may have matched a house number.
  const beginsOrdinal = (at) => !gaps[at + 1] && ORDINAL_ENDINGS.includes(words[at + 1]);
  const isQuoted = (at) => isWanted(at) || (beginsOrdinal(at) && isWanted(at + 1));
  (typed.length === words.length ? typed : words).forEach((word, at) => {
    if (!isQuoted(at)) return;
    quotes.push(at && isQuoted(at - 1) ? quotes.pop() + gaps[at] + word : word);
  });
  return quotes;
}

function writeOut(word, before, text) {
  if (word === 'st' || word === 'rd') {
    const afterNumber = before && isDigits(before);
    if (afterNumber && text.toLowerCase().includes(before + word)) return word;
    if (word === 'st') return before && !afterNumber ? 'street' : 'saint';
  }
  return USUAL_FORMS.get(word) ?? (word.endsWith('str') ? `${word}asse` : word);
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
  for (let which = 0, count = spellings.length; which < count; which++) {
    const words = spellings[which];
    let long, dutch;
    for (let at = 0; at < words.length; at++) {
      const word = writeOut(words[at], at && words[at - 1], text);
      if (word === words[at]) continue;
      (long ??= words.slice())[at] = word;
      if (words[at].endsWith('str')) (dutch ??= words.slice())[at] += 'aat';
    }
    if (dutch) spellings.push(dutch);
    if (long) spellings.push(long);
  }
  return spellings;
}

/** Equal for two names that differ only in spelling. */
export const nameKey = (name) => spellingsOf(name).at(-1).join('');

const LONGEST_RUN = 14;

/** Every row of neighbouring words, from `first` to `last`, joined as `text`. `mask` has their bits. */
export function runsOf(spellings) {
  const plain = spellings[0];
  const runs = [];
  for (let which = 0; which < spellings.length; which++) {
    const words = spellings[which];
    for (let first = 0; first < plain.length; first++) {
      let text = '';
      let mask = 0;
      let isNew = which === 0;
      for (let last = first; last < plain.length && last < first + LONGEST_RUN; last++) {
        // "1 4th Street" is not 14th Street.
        if (last === first + 1 && isDigits(text) && isDigits(words[last])) break;
        text += last === first && which && plain[first] === 'st' ? 'saint' : words[last];
        mask |= 1 << last;
        isNew ||= words[last] !== plain[last];
        if (isNew) runs.push({ text, first, last, mask });
      }
    }
  }
  return runs;
}

/** One spelling for a house number: "12 A" is "12a", and "12/3" is "12-3". */
export function numberKey(words) {
  let key = words[0] ?? '';
  for (let at = 1; at < words.length; at++)
    key += isDigits(words[at]) && isDigits(words[at - 1]) ? `-${words[at]}` : words[at];
  return key;
}

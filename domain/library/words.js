import { bisect, startsOf } from '../bisect.js';
import { mergeUmlautSpellings } from '../text.js';

/** Raise this when words are cut or folded differently: every device then indexes anew. */
export const SPELLING = 2;

const LIGATURES = /[\u0132\u0133\ufb00-\ufb06\uff01-\uff5e]/g;
const INDEX_AFTER_LETTER = /[a-z][²³\u2080-\u2089]+/g;

// Applied to all of a text, this would turn 2½ into 21/2 and 10³ into 103.
const toBasicForms = (text) => text.normalize('NFKC');

/** Text as it is stored and shown: one line, with hyphenated words and split codes rejoined. */
export const cleanText = (text) =>
  text
    .normalize()
    .replace(LIGATURES, toBasicForms)
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(/\u00ad\s*/g, '')
    .replace(/(\p{Ll})- *\n\s*(?!und |oder |and |or )(?=\p{Ll})/gu, '$1')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/(\d) ?\/ ?(?=\d)/g, '$1/')
    .trim();

// `foldText` would turn 10³ into 103, and "ø" into an "o" that stored word indexes do not have.
const foldKeepingSigns = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(INDEX_AFTER_LETTER, toBasicForms);

const mergeSpellings = (plain) => mergeUmlautSpellings(plain).replace(/([a-z])-(?=\d)/g, '$1');

/** One spelling for "Löschwasser", "Loeschwasser" and "LOSCHWASSER", and for "B-12" and "b12". */
export const foldForIndex = (text) => mergeSpellings(foldKeepingSigns(text));

// "3/05", "1.04" and "12a" are each one number, and "b12" is one word.
const NUMBER = String.raw`\d+(?:[-./:,]\d+)*(?:[a-z](?![a-z]))?`;
const WORD = new RegExp(String.raw`\p{L}+(?:${NUMBER})?|${NUMBER}`, 'gu');
const SPACED_CODE = new RegExp(String.raw`\b[a-z]{1,3} ${NUMBER}`, 'g');

export const wordsIn = (folded) => folded.match(WORD) ?? [];

/** A panel says 14/7 where the plan says 014/07. */
export const withoutPadding = (word) =>
  word.includes('/') ? word.replace(/(^|[a-z/])0+(?=\d)/g, '$1') : word;

/** What a text is found by, besides its words. */
const OTHER_FORMS = [
  // "UN 1203" as "un1203"
  { pattern: SPACED_CODE, spell: (code) => withoutPadding(code.replace(' ', '')) },
  // "Gas-Absperrung" as "gasabsperrung"
  { pattern: /\b[a-z]+(?:-[a-z]+)+/g, spell: (compound) => compound.replaceAll('-', '') },
  // "14/07" as "14/7"
  { pattern: /\b[a-z]*\d+(?:\/\d+)+[a-z]?\b/g, spell: withoutPadding },
  // The "oe" of "Büroeingang" is no umlaut, so the end of such a word also keeps its "e".
  {
    pattern: /[aou]e[a-z]{2,60}/g,
    unmerged: true,
    spell: (end) =>
      [...end.matchAll(/[aou]e(?=..)/g)].map(
        ({ 0: pair, index }) => pair + mergeUmlautSpellings(end.slice(index + 2)),
      ),
  },
];

/** Each word that a cleaned text is found by, with the `first` and `last` chunk that it came from. */
export function locateWords(text) {
  const plain = foldKeepingSigns(text);
  const [merged, unmerged] = [mergeSpellings(plain), plain].map((folded) => ({
    folded,
    starts: startsOf(folded.split(' '), 0, 1),
  }));
  const located = [];
  for (const form of [{ pattern: WORD }, ...OTHER_FORMS]) {
    const { folded, starts } = form.unmerged ? unmerged : merged;
    for (const { 0: found, index } of folded.matchAll(form.pattern)) {
      const first = bisect(starts, index + 1) - 1;
      const last = index + found.length > starts[first + 1] ? first + 1 : first;
      if (!form.spell) located.push({ word: found, first, last });
      else for (const word of [form.spell(found)].flat()) located.push({ word, first, last });
    }
  }
  return located;
}

/** The words of `locateWords` alone, which is several times as fast. */
export function indexWordsIn(text) {
  const plain = foldKeepingSigns(text);
  const merged = mergeSpellings(plain);
  let words = wordsIn(merged);
  for (const { pattern, unmerged, spell } of OTHER_FORMS) {
    const found = (unmerged ? plain : merged).match(pattern);
    if (found) words = words.concat(found.flatMap(spell));
  }
  return words;
}

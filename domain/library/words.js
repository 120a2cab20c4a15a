import { mergeUmlautSpellings } from '../text.js';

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

/** One spelling for "Löschwasser", "Loeschwasser" and "LOSCHWASSER", and for "B-12" and "b12". */
export const foldForIndex = (text) =>
  mergeUmlautSpellings(foldKeepingSigns(text)).replace(/([a-z])-(?=\d)/g, '$1');

// "3/05", "1.04" and "12a" are each one number, and "b12" is one word.
const NUMBER = String.raw`\d+(?:[-./:,]\d+)*(?:[a-z](?![a-z]))?`;
const WORD = new RegExp(String.raw`\p{L}+(?:${NUMBER})?|${NUMBER}`, 'gu');
const SPACED_CODE = new RegExp(String.raw`\b[a-z]{1,3} ${NUMBER}`, 'g');

export const wordsIn = (folded) => folded.match(WORD) ?? [];

/** What a text is found by: its words, and codes such as "UN 1203" also without their space. */
export const indexWordsIn = (folded) =>
  wordsIn(folded).concat((folded.match(SPACED_CODE) ?? []).map((code) => code.replace(' ', '')));

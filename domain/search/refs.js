import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { toWordList } from '../text.js';
import { RANK } from './ranking.js';
import { isDigits, wordsOf } from './words.js';

// One letter or digit would list every hydrant in town.
const LEAST_PREFIX = 3;

/** The numbers that records are known by, as one string with a line for each. */
export const indexRefs = (records) =>
  toWordList(records.map(({ ref }) => (ref ? wordsOf(ref).join('') : '')));

/** Calls `visit(entry, rank)` for each number that the words begin. "42" finds "H-0042" too. */
export function eachRef({ text, starts }, words, visit) {
  const wanted = words.join('');
  if (!wanted) return;
  const needle = wanted.length < LEAST_PREFIX ? `${wanted}\n` : wanted;
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) {
    let before = at - 1;
    while (isDigits(wanted) && text[before] === '0') before--;
    const atStart = text[before] === '\n';
    if (!atStart && (!isDigits(wanted) || isDigits(text[before]))) continue;
    const toEnd = text[at + wanted.length] === '\n';
    const rank = toEnd ? (atStart ? RANK.exact : RANK.prefix) : RANK.longerNumber;
    visit(sortedLastIndex(starts, at) - 1, rank);
  }
}

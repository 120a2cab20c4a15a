import maxBy from 'lodash/maxBy.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import sum from 'lodash/sum.js';
import { fold, indexWordsIn, toWordList, wordsIn } from './words.js';

const BEFORE = 3;
const AFTER = 14;
const NEAR = 6;
const MAX_CHUNK_LENGTH = 60;

/** Each word of a page with the chunks, as its spaces part them, that it came from. */
function locateWords(chunks) {
  const located = [];
  chunks.forEach((chunk, last) => {
    for (const word of wordsIn(chunk)) located.push({ word, first: last, last });
    if (last === 0 || chunk[0] > '9') return;
    const pair = `${chunks[last - 1]} ${chunk}`;
    const code = indexWordsIn(pair)[wordsIn(pair).length];
    if (code) located.push({ word: code, first: last - 1, last });
  });
  return located;
}

function findMatches(text, finders) {
  const located = locateWords(fold(text).split(' '));
  const starts = [1];
  for (const { word } of located) starts.push(starts.at(-1) + word.length + 1);
  const words = toWordList(located.map(({ word }) => word));
  const matches = [];
  finders.forEach((find, term) =>
    find(words, (at, grade) =>
      matches.push({ ...located[sortedLastIndex(starts, at) - 1], term, grade }),
    ),
  );
  return matches.sort((a, b) => a.first - b.first);
}

/** Rates the passage that starts at a match: the more terms, the better and the closer, the higher. */
function passageAt(matches, start) {
  const { first } = matches[start];
  const ofTerm = [];
  for (let m = start; matches[m]?.first <= first + NEAR; m++) {
    const { term, grade } = matches[m];
    ofTerm[term] = Math.max(ofTerm[term] ?? 0, grade + 2 * NEAR - (matches[m].first - first));
  }
  return { first, fit: sum(ofTerm) };
}

/**
 * The passage of a tidy page text that fits a search best, as `{ fit, runs: [{ text, hit }] }`,
 * or null if no term is on the page.
 */
export function snippetOf(text, finders) {
  const matches = findMatches(text, finders);
  const best = maxBy(
    matches.map((_, start) => passageAt(matches, start)),
    'fit',
  );
  if (!best) return null;
  const hits = new Set(matches.flatMap(({ first, last }) => [first, last]));
  const chunks = text.split(' ');
  const [from, to] = [Math.max(0, best.first - BEFORE), best.first + AFTER];
  const runs = [];
  const add = (chunk, hit) => {
    if (runs.at(-1)?.hit === hit) runs.at(-1).text += ` ${chunk}`;
    else runs.push({ text: chunk, hit });
  };
  if (from > 0) add('…', false);
  chunks
    .slice(from, to)
    .forEach((chunk, i) => add(chunk.slice(0, MAX_CHUNK_LENGTH), hits.has(from + i)));
  if (to < chunks.length) add('…', false);
  return { fit: best.fit, runs };
}

import maxBy from 'lodash/maxBy.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import sum from 'lodash/sum.js';
import { toWordList } from '../text.js';
import { locateWords } from './words.js';

/** How many chunks are shown before and after a passage. */
const CONTEXT = { alone: [2, 12], each: [1, 1] };
const NEAR = 6;
const MAX_CHUNK_LENGTH = 60;

/** Where the terms of a search stand in a text, counted in the chunks that its spaces part. */
export function findMatches(text, finders) {
  const located = locateWords(text);
  const { text: words, starts } = toWordList(located.map(({ word }) => word));
  const matches = [];
  finders.forEach((find, term) =>
    find(words, (at, grade) => {
      const word = sortedLastIndex(starts, at) - 1;
      const { first, last } = located[word];
      if (first === last || at === starts[word]) matches.push({ first, last, term, grade });
    }),
  );
  return matches.sort((a, b) => a.first - b.first);
}

/** Rates the passage that starts at a match: the more terms, the better and the closer, the higher. */
function passageAt(matches, start) {
  const { first } = matches[start];
  const ofTerm = [];
  let last;
  for (let m = start; matches[m]?.first <= first + NEAR; m++) {
    const { term, grade } = matches[m];
    last = matches[m].last;
    ofTerm[term] = Math.max(ofTerm[term] ?? 0, grade + 2 * NEAR - (matches[m].first - first));
  }
  return { first, last, ofTerm, fit: sum(ofTerm) };
}

/** The best passage and, if that lacks a term, the best one that has it. */
function choosePassages(matches) {
  const passages = matches.map((_, start) => passageAt(matches, start));
  const best = maxBy(passages, 'fit');
  const second = maxBy(
    passages.filter((_, start) => !best.ofTerm[matches[start].term]),
    'fit',
  );
  return second ? [best, second] : [best];
}

/**
 * The passages of a page's cleaned text that best fit a search, as `{ fit, runs: [{ text, hit }] }`,
 * or null if no term is on the page.
 */
export function snippetOf(text, finders) {
  const matches = findMatches(text, finders);
  if (matches.length === 0) return null;
  const passages = choosePassages(matches);
  const [before, after] = passages.length > 1 ? CONTEXT.each : CONTEXT.alone;
  const isShown = (at) =>
    passages.some(({ first, last }) => at >= first - before && at <= last + after);
  const hits = new Set(matches.flatMap(({ first, last }) => [first, last]));

  const runs = [];
  text.split(' ').forEach((chunk, at) => {
    const shown = isShown(at);
    if (!shown && at > 0 && !isShown(at - 1)) return;
    const run = {
      text: shown ? chunk.slice(0, MAX_CHUNK_LENGTH) : '…',
      hit: shown && hits.has(at),
    };
    if (runs.at(-1)?.hit === run.hit) runs.at(-1).text += ` ${run.text}`;
    else runs.push(run);
  });
  return { fit: passages[0].fit, runs };
}

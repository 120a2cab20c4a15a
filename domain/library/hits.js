import { areNear, boxAround } from './boxes.js';
import { createLibrarySearch } from './searchLibrary.js';
import { findMatches } from './snippet.js';
import { openPages, readVocabulary } from './textFile.js';
import { indexOf } from './wordIndex.js';

const ENOUGH_HITS = 1000;
const PHRASE = { chunks: 2, lines: 2 };

/** Matches that stand together, as "gas" and "valve" do in "Gas main valve", make one phrase. */
function phrasesOf(matches, boxOf) {
  const phrases = [];
  for (const { first, last, term } of matches) {
    const [start, end] = [boxOf(first), boxOf(last)];
    if (!end) continue;
    const box = areNear(start, end, PHRASE.lines) ? boxAround([start, end]) : start;
    const phrase = phrases.at(-1);
    const overlaps = first <= phrase?.last;
    if (overlaps && phrase.terms.has(term)) continue;
    const continues =
      first <= phrase?.last + PHRASE.chunks &&
      !phrase.terms.has(term) &&
      areNear(phrase.box, box, PHRASE.lines);
    if (overlaps || continues) {
      Object.assign(phrase, { last, box: boxAround([phrase.box, box]) }).terms.add(term);
    } else phrases.push({ last, box, terms: new Set([term]) });
  }
  return phrases;
}

/** Each term counts in its fullest phrases only: "room 12" does not ring every other room. */
function boxesOn({ text, boxOf }, finders) {
  const phrases = phrasesOf(findMatches(text, finders), boxOf);
  const fullest = finders.map(() => 0);
  for (const { terms } of phrases) {
    for (const term of terms) fullest[term] = Math.max(fullest[term], terms.size);
  }
  return phrases
    .filter(({ terms }) => [...terms].some((term) => fullest[term] === terms.size))
    .map(({ box }) => box);
}

async function searchOfFile(read) {
  const index = indexOf('file', await readVocabulary(read));
  return createLibrarySearch([], null, [index], () => 'file');
}

/**
 * Where `query` stands in a document, whose text file, if it has one, `read({ offset, length })`
 * reads. Resolves to:
 * - `hits`: `{ page, box }` in the order of the text, on every page or only on `page`. A box is in
 *   fractions of the page as it is shown, from the top left.
 * - `more`: that pages were left out, after the one with the thousandth hit
 * - `pages`: all that match, also where the words' places are not known
 * - `similar`: that a term was found only in another spelling
 *
 * A `search` that has the document indexed saves reading its vocabulary.
 */
export async function findHits(read, document, query, { page: only, search } = {}) {
  const hits = [];
  if (!read) return { hits, more: false, pages: [], similar: false };
  const { pages, finders, similar } = (search ?? (await searchOfFile(read))).within(
    document,
    query,
  );
  const found = { hits, more: false, pages, similar: similar && pages.length > 0 };
  const readPage = await openPages(read);
  for (const page of pages) {
    if (only && page !== only) continue;
    if (hits.length >= ENOUGH_HITS) return { ...found, more: true };
    for (const box of boxesOn(await readPage(page), finders)) hits.push({ page, box });
  }
  return found;
}

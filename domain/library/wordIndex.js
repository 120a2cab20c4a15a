/**
 * Which words stand on which pages, in flat arrays that are used as they come from disk.
 * Pages are numbered through all documents: those of `keys[k]` start at `firstPages[k]`. Word `w`
 * starts at `wordStarts[w]` in `words`, and its pages start at `postingStarts[w]` in `postings`.
 */
import { bisect } from '../bisect.js';
import { toWordList } from '../text.js';
import { bufferOfPart, packParts, readerOf, readParts, textOfPart } from './parts.js';
import { indexWordsIn } from './words.js';

export const numbersUpTo = (most) => (most > 0xffff ? Uint32Array : Uint16Array);

/** Folds texts into a vocabulary: its `words`, and for each of its `pages` their numbers. */
export function createVocabulary() {
  const numbers = new Map();
  const words = [];
  const pages = [];
  function numberOf(word) {
    if (!numbers.has(word)) numbers.set(word, words.push(word) - 1);
    return numbers.get(word);
  }
  const addPage = (text) => void pages.push([...new Set(indexWordsIn(text))].map(numberOf));
  return { words, pages, addPage };
}

export function vocabularyOf(texts) {
  const vocabulary = createVocabulary();
  texts.forEach(vocabulary.addPage);
  return vocabulary;
}

/** Merges vocabularies. Phones run this without a JIT, hence the plain loops. */
export function createIndexBuilder() {
  const keys = [];
  const starts = [0];
  const numbers = new Map();
  const counts = [];
  const added = [];

  function add(key, { words, pages }) {
    const merged = new Uint32Array(words.length);
    for (let w = 0, end = words.length; w < end; w++) {
      let number = numbers.get(words[w]);
      if (number === undefined) numbers.set(words[w], (number = counts.push(0) - 1));
      merged[w] = number;
    }
    for (const page of pages) {
      for (let i = 0, end = page.length; i < end; i++) counts[merged[page[i]]]++;
      added.push({ page, merged });
    }
    keys.push(key);
    starts.push(added.length);
  }

  function finish() {
    const { text: words, starts: wordStarts } = toWordList([...numbers.keys()]);
    const postingStarts = new Uint32Array(counts.length + 1);
    for (let w = 0, sum = 0; w < counts.length; w++) postingStarts[w + 1] = sum += counts[w];
    const postings = new (numbersUpTo(added.length))(postingStarts.at(-1));
    const next = postingStarts.slice();
    for (let number = 0; number < added.length; number++) {
      const { page, merged } = added[number];
      for (let i = 0, end = page.length; i < end; i++) postings[next[merged[page[i]]]++] = number;
    }
    return {
      keys,
      words,
      firstPages: Uint32Array.from(starts),
      wordStarts,
      postingStarts,
      postings,
    };
  }

  return { add, finish };
}

/** The index of a single vocabulary. */
export function indexOf(key, vocabulary) {
  const builder = createIndexBuilder();
  builder.add(key, vocabulary);
  return builder.finish();
}

export const packIndex = ({ keys, words, firstPages, wordStarts, postingStarts, postings }) =>
  packParts([JSON.stringify(keys), words, firstPages, wordStarts, postingStarts, postings]);

export async function readIndex(bytes) {
  const [keys, words, ...arrays] = await readParts(readerOf(bytes));
  const buffers = arrays.map(bufferOfPart);
  const firstPages = new Uint32Array(buffers[0]);
  return {
    keys: JSON.parse(textOfPart(keys)),
    words: textOfPart(words),
    firstPages,
    wordStarts: new Uint32Array(buffers[1]),
    postingStarts: new Uint32Array(buffers[2]),
    postings: new (numbersUpTo(firstPages.at(-1)))(buffers[3]),
  };
}

/** ORs the grade of each match, moved up by `shift`, into `grades[page]`. Says if there was one. */
export function markPages(index, find, grades, shift) {
  const { words, wordStarts, postingStarts, postings } = index;
  let found = false;
  find(words, (at, grade) => {
    const word = bisect(wordStarts, at + 1, 1, wordStarts.length - 1) - 1;
    const bits = grade << shift;
    for (let p = postingStarts[word], end = postingStarts[word + 1]; p < end; p++) {
      grades[postings[p]] |= bits;
    }
    found = true;
  });
  return found;
}

/**
 * Which words stand on which pages, in flat arrays that are used as they come from disk.
 * Pages are numbered through all documents: those of `keys[k]` start at `firstPages[k]`. Word `w`
 * starts at `wordStarts[w]` in `words`, and its pages start at `postingStarts[w]` in `postings`.
 */
import { bisect, startsOf } from '../bisect.js';
import { toWordList } from '../text.js';
import { packParts, readerOf, readParts, textOfPart } from './parts.js';
import { foldForIndex, indexWordsIn } from './words.js';

const pageNumbersFor = (firstPages) => (firstPages.at(-1) > 0xffff ? Uint32Array : Uint16Array);

/** Takes one page at a time, so that a caller can pause between them. */
export function createIndexBuilder() {
  const keys = [];
  const starts = [];
  const pagesOfWord = new Map();
  let page = 0;
  return {
    startDocument(key) {
      keys.push(key);
      starts.push(page);
    },
    addPage(text) {
      for (const word of new Set(indexWordsIn(foldForIndex(text)))) {
        const pages = pagesOfWord.get(word);
        if (pages) pages.push(page);
        else pagesOfWord.set(word, [page]);
      }
      page += 1;
    },
    finish() {
      const firstPages = Uint32Array.from([...starts, page]);
      const { text: words, starts: wordStarts } = toWordList([...pagesOfWord.keys()]);
      const lists = [...pagesOfWord.values()];
      const postingStarts = new Uint32Array(startsOf(lists));
      const postings = new (pageNumbersFor(firstPages))(postingStarts.at(-1));
      for (let w = 0; w < lists.length; w++) postings.set(lists[w], postingStarts[w]);
      return { keys, words, firstPages, wordStarts, postingStarts, postings };
    },
  };
}

export const packIndex = ({ keys, words, firstPages, wordStarts, postingStarts, postings }) =>
  packParts([JSON.stringify(keys), words, firstPages, wordStarts, postingStarts, postings]);

export async function readIndex(bytes) {
  const [keys, words, ...arrays] = await readParts(readerOf(bytes));
  // Copies are aligned as typed arrays need, and let go of the file's bytes.
  const buffers = arrays.map((part) => new Uint8Array(part).buffer);
  const firstPages = new Uint32Array(buffers[0]);
  return {
    keys: JSON.parse(textOfPart(keys)),
    words: textOfPart(words),
    firstPages,
    wordStarts: new Uint32Array(buffers[1]),
    postingStarts: new Uint32Array(buffers[2]),
    postings: new (pageNumbersFor(firstPages))(buffers[3]),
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

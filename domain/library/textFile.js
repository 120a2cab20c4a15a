/**
 * A document's text file: files of parts in a row, which hold the pages' texts, the box of each
 * chunk between their spaces, the vocabulary, and a PDF's anchors for rings. In one file they cannot
 * get out of step. Version 1.0 wrote, and reads, only the first.
 */
import { startsOf } from '../bisect.js';
import { bufferOfPart, packParts, readerAfterParts, readParts, textOfPart } from './parts.js';
import { createVocabulary, numbersUpTo } from './wordIndex.js';
import { SPELLING } from './words.js';

const WHOLE_PAGE = 10_000;

/** Boxes in fractions of their page, as the bytes of its part. */
export function packBoxes(boxes) {
  const steps = boxes.flat().map((n) => Math.round(Math.min(1, Math.max(0, n)) * WHOLE_PAGE));
  return new Uint8Array(Uint16Array.from(steps).buffer);
}

async function fold(texts, pause) {
  const vocabulary = createVocabulary();
  for (const text of texts) {
    vocabulary.addPage(text);
    await pause?.();
  }
  return vocabulary;
}

/** The file's three pieces, for `pages` of `{ text, boxes }`. It awaits `pause()` after each page. */
export async function packTextFile(pages, pause) {
  const texts = pages.map(({ text }) => text);
  const vocabulary = await fold(texts, pause);
  return [
    packParts(texts),
    packParts(pages.map(({ boxes }) => boxes)),
    packParts([
      String(SPELLING),
      vocabulary.words.join('\n'),
      Uint32Array.from(startsOf(vocabulary.pages)),
      numbersUpTo(vocabulary.words.length).from(vocabulary.pages.flat()),
    ]),
  ];
}

/** The piece that follows those three. */
export const packAnchors = (anchors) => packParts([JSON.stringify(anchors)]);

/** A reader of the piece that follows `count` others, or null if the file ends before it. */
async function pieceAfter(count, read) {
  return count && read ? pieceAfter(count - 1, await readerAfterParts(read)) : read;
}

/** What `ringUpdate` needs of the document's PDF, or null. */
export async function readAnchors(read) {
  const readPiece = await pieceAfter(3, read);
  return readPiece ? JSON.parse(textOfPart((await readParts(readPiece))[0])) : null;
}

export const readTexts = async (read) => (await readParts(read)).map(textOfPart);

/** Resolves to `readPage(page)`, which gives its `text` and `boxOf(chunk)`, null where unknown. */
export async function openPages(read) {
  const readBoxes = await readerAfterParts(read);
  return async (page) => {
    const [text] = await readParts(read, page - 1);
    const [boxes] = readBoxes ? await readParts(readBoxes, page - 1) : [[]];
    const steps = new Uint16Array(bufferOfPart(boxes));
    const boxOf = (chunk) =>
      4 * chunk < steps.length
        ? Array.from(steps.subarray(4 * chunk, 4 * chunk + 4), (n) => n / WHOLE_PAGE)
        : null;
    return { text: textOfPart(text), boxOf };
  };
}

/** The file's own vocabulary if it is in today's spelling, or else one folded from its texts. */
export async function readVocabulary(read, pause) {
  const readWords = await pieceAfter(2, read);
  const [spelling, list, ...arrays] = readWords ? await readParts(readWords) : [];
  if (!spelling || textOfPart(spelling) !== String(SPELLING)) {
    return fold(await readTexts(read), pause);
  }
  const words = list.length > 0 ? textOfPart(list).split('\n') : [];
  const starts = new Uint32Array(bufferOfPart(arrays[0]));
  const numbers = new (numbersUpTo(words.length))(bufferOfPart(arrays[1]));
  const pages = Array.from(starts.subarray(1), (end, page) => numbers.subarray(starts[page], end));
  return { words, pages };
}

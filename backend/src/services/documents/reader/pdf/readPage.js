import sharp from 'sharp';
import { OCR_PIXELS, recognize } from '../ocr/recognize.js';
import { MAX_PAGE_CHARACTERS, pageOf } from '../page.js';
import { PREVIEW_PIXELS, previewOf } from '../preview.js';
import { draw, hideText, mayHideWords, surveyPictures } from './drawing.js';
import { glyphsOf, notesOf } from './glyphs.js';
import { linesOf } from './lines.js';

const LARGEST_PAGE_PT = 14_400;
const OCR_SCALE = 250 / 72;

/** A coarse scan is enlarged this much, or to an A4 page's pixels. More would show nothing new. */
const ENLARGED = { times: 1.3, pixels: 9_000_000 };

const GARBLED_SHARE = 0.2;

const sizeAt = ({ width, height }, scale) => ({
  width: Math.ceil(width * scale),
  height: Math.ceil(height * scale),
});

/** A page is `garbled` if its fonts do not say which letters they draw. OCR then reads those. */
function printedOn(page) {
  const { glyphs, cut } = glyphsOf(page, MAX_PAGE_CHARACTERS);
  const mapped = glyphs.filter(({ unmapped }) => !unmapped);
  const garbled = mapped.length < (1 - GARBLED_SHARE) * glyphs.length;
  const lines = [...linesOf(garbled ? mapped : glyphs), ...notesOf(page).map((note) => [note])];
  return { lines, garbled, cut };
}

export async function readPage(page) {
  const { lines, garbled, cut } = printedOn(page);
  // Drawn larger and then shrunk, so that hairlines and small print turn grey, not black.
  const scale = (2 * PREVIEW_PIXELS) / Math.max(page.width, page.height);
  const { data, ...raw } = draw(page, scale, sizeAt(page, scale), 4);
  return {
    ...pageOf(lines, page),
    incomplete: cut,
    preview: await previewOf(sharp(data, { raw }).removeAlpha()),
    scanned: garbled || mayHideWords(page),
    widthPt: Math.ceil(Math.min(LARGEST_PAGE_PT, page.width)),
    heightPt: Math.ceil(Math.min(LARGEST_PAGE_PT, page.height)),
  };
}

export async function recognizePage(page) {
  const { lines, garbled } = printedOn(page);
  const pictures = surveyPictures(page);
  if (!garbled) hideText(page);
  const scaleFor = (pixels) => Math.sqrt(pixels / (page.width * page.height));
  const useful = Math.max((ENLARGED.times * pictures.dpi) / 72, scaleFor(ENLARGED.pixels));
  const scale = Math.min(OCR_SCALE, scaleFor(OCR_PIXELS), garbled ? Infinity : useful);
  const found = await recognize(sizeAt(page, scale), (part) => draw(page, scale, part, 1), {
    drawn: !pictures.any,
    known: lines.flat().map(({ text, box }) => ({ text, box: box.map((n) => n * scale) })),
  });
  return { ...found, incomplete: pictures.damaged };
}

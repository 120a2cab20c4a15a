import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { getDocument, OPS, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { OCR_PIXELS, recognize } from './ocr.js';
import { PREVIEW_PIXELS, previewOf } from './preview.js';

const HOME = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const OPTIONS = {
  cMapUrl: `${HOME}/cmaps/`,
  standardFontDataUrl: `${HOME}/standard_fonts/`,
  wasmUrl: `${HOME}/wasm/`,
  isEvalSupported: false,
  verbosity: VerbosityLevel.ERRORS,
};

const LARGEST_PAGE_PT = 14_400;
const OCR_SCALE = 250 / 72;
const PICTURES = [OPS.paintImageXObject, OPS.paintImageMaskXObject, OPS.paintInlineImageXObject];
const FEW_CHARACTERS = 400;
const SCAN_PIXELS = 400_000;
const SHAPES_OF_LETTERS = { alone: 30, besideText: 1500 };

async function draw(pdf, page, scale) {
  const viewport = page.getViewport({ scale });
  const [width, height] = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
  const surface = pdf.canvasFactory.create(width, height);
  await page.render({ canvas: surface.canvas, viewport }).promise;
  const { data } = surface.context.getImageData(0, 0, width, height);
  pdf.canvasFactory.destroy(surface);
  return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
}

/**
 * Whether a page may show words that its text lacks: a scan, also under a typed stamp or title
 * block, or a CAD plan whose letters were exported as shapes.
 */
async function hidesWords(page, text) {
  if (text.length > FEW_CHARACTERS) return false;
  const { fnArray, argsArray } = await page.getOperatorList();
  const shapes = fnArray.filter((op) => op === OPS.constructPath).length;
  if (!text.trim())
    return shapes > SHAPES_OF_LETTERS.alone || fnArray.some((op) => PICTURES.includes(op));
  const pixelsOf = ([picture, width = picture.width, height = picture.height]) => width * height;
  return (
    shapes > SHAPES_OF_LETTERS.besideText ||
    fnArray.some((op, i) => PICTURES.includes(op) && pixelsOf(argsArray[i]) > SCAN_PIXELS)
  );
}

export async function open(file) {
  const { buffer, byteOffset, length } = await readFile(file);
  const data = new Uint8Array(buffer, byteOffset, length);
  const pdf = await getDocument({ data, ...OPTIONS }).promise;
  const withPage = (work) => async (number) => {
    const page = await pdf.getPage(number);
    return work(page, page.getViewport({ scale: 1 })).finally(() => page.cleanup());
  };
  return {
    countPages: () => pdf.numPages,
    read: withPage(async (page, { width, height }) => {
      const { items } = await page.getTextContent();
      const printed = items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
      const filledIn = (await page.getAnnotations()).map((note) =>
        note.fieldType === 'Btn' ? '' : (note.fieldValue ?? note.contentsObj?.str),
      );
      // Drawn larger and then shrunk, so that hairlines and small print turn grey, not black.
      const image = await draw(pdf, page, (2 * PREVIEW_PIXELS) / Math.max(width, height));
      return {
        text: [printed, ...filledIn].join('\n'),
        preview: await previewOf(image),
        scanned: await hidesWords(page, printed),
        widthPt: Math.ceil(Math.min(LARGEST_PAGE_PT, width)),
        heightPt: Math.ceil(Math.min(LARGEST_PAGE_PT, height)),
      };
    }),
    recognize: withPage(async (page, { width, height }) => {
      const scale = Math.min(OCR_SCALE, Math.sqrt(OCR_PIXELS / (width * height)));
      return recognize(await draw(pdf, page, scale));
    }),
    close: () => pdf.destroy(),
  };
}

import sharp from 'sharp';
import { MAX_PICTURE_PIXELS } from '../../../../../domain/library/newDocument.js';
import { OCR_PIXELS, recognize } from './ocr/recognize.js';
import { previewOf } from './preview.js';

// The letters of a screenshot are too small for OCR as they are.
const ENLARGE_BELOW_PIXELS = 2_000_000;

sharp.cache(false);

async function recognizeIn(image) {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  const cut = (part) => sharp(data, { raw: info }).extract(part).toColourspace('b-w').raw();
  return recognize(info, async (part) => ({ ...part, data: await cut(part).toBuffer() }));
}

export async function open(file) {
  const image = () => sharp(file, { autoOrient: true }).flatten({ background: 'white' });
  const { width, height } = (await image().metadata()).autoOrient;
  const pixels = width * height;
  const widthAt = (most) => Math.floor(width * Math.sqrt(most / pixels));
  const reduce = () =>
    image()
      .resize(widthAt(MAX_PICTURE_PIXELS) - 1)
      .jpeg({ quality: 85 })
      .toBuffer();
  const ocrWidth = Math.min(pixels < ENLARGE_BELOW_PIXELS ? 2 * width : width, widthAt(OCR_PIXELS));
  return {
    countPages: () => 1,
    check: async () => void (await previewOf(image())),
    read: async () => ({
      text: '',
      scanned: true,
      preview: await previewOf(image()),
      reduced: pixels > MAX_PICTURE_PIXELS ? await reduce() : null,
    }),
    recognize: () => recognizeIn(image().resize(ocrWidth)),
  };
}

import sharp from 'sharp';
import { OCR_PIXELS, recognize } from './ocr.js';
import { previewOf } from './preview.js';

// The letters of a screenshot are too small for OCR as they are.
const ENLARGE_BELOW_PIXELS = 2_000_000;

export async function open(file) {
  const image = () => sharp(file, { autoOrient: true }).flatten({ background: 'white' });
  const { width, height } = (await image().metadata()).autoOrient;
  const pixels = width * height;
  const scale = Math.min(pixels < ENLARGE_BELOW_PIXELS ? 2 : 1, Math.sqrt(OCR_PIXELS / pixels));
  return {
    countPages: () => 1,
    read: async () => ({ text: '', preview: await previewOf(image()), scanned: true }),
    recognize: () => recognize(image().resize(Math.ceil(width * scale))),
  };
}

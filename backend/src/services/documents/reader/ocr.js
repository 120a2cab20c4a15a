import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import once from 'lodash/once.js';
import sumBy from 'lodash/sumBy.js';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';

// German goes first: the English model is sure of a word even where it has dropped the umlauts.
const LANGUAGES = ['deu', 'eng'];
const CONFIDENCE = { kept: 40, sure: 80 };

/** The largest picture that is read: an A4 page at 300 dpi is 9 million, an A0 plan at 150 is 35. */
export const OCR_PIXELS = 36_000_000;

const startWorker = once(async () => {
  // tesseract.js looks for all languages in one folder, and each comes in a package of its own.
  const langPath = await mkdtemp(path.join(tmpdir(), 'cordon-ocr-'));
  const { resolve } = createRequire(import.meta.url);
  try {
    for (const language of LANGUAGES) {
      const file = `${language}.traineddata.gz`;
      const source = resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${file}`);
      await copyFile(source, path.join(langPath, file));
    }
    const worker = await createWorker(LANGUAGES, OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
    // A plan's labels lie scattered between lines, where the search for columns would drop them.
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '300' });
    return worker;
  } finally {
    await rm(langPath, { recursive: true });
  }
});

async function readTurned(picture, degrees) {
  const worker = await startWorker();
  const png = await sharp(picture.data, { raw: picture.info })
    .rotate(degrees)
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
  const { data } = await worker.recognize(png, {}, { text: false, blocks: true });
  const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs.flatMap((p) => p.lines));
  const lettersFrom = (least) =>
    sumBy(lines, ({ words }) =>
      sumBy(words, ({ text, confidence }) => (confidence >= least && text[2] ? text.length : 0)),
    );
  const kept = ({ words }) =>
    words
      .filter(({ confidence }) => confidence >= CONFIDENCE.kept)
      .map(({ text }) => text)
      .join(' ');
  return {
    text: lines.map(kept).join('\n'),
    sure: lettersFrom(CONFIDENCE.sure),
    seen: lettersFrom(0),
  };
}

/** The words in a `sharp` image. Plans are scanned any way up, so a poor result is retried rotated. */
export async function recognize(image) {
  const picture = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  let best;
  for (const degrees of [0, 90, 270, 180]) {
    const reading = await readTurned(picture, degrees);
    if (!best || reading.sure > best.sure) best = reading;
    const wordless = degrees > 0 && best.seen + reading.seen === 0;
    if (wordless || best.sure > best.seen / 2) break;
  }
  return { text: best.text };
}

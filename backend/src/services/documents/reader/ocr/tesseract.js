import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import once from 'lodash/once.js';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { moveBox } from '../../../../../../domain/library/boxes.js';

// German goes first: the English model is sure of a word even where it has dropped the umlauts.
const LANGUAGES = ['deu', 'eng'];
const LEAST_CONFIDENCE = 40;
const SURE = 85;

export const isSure = ({ confidence }) => confidence >= SURE;

export const moveWords = (words, move) =>
  words.map((word) => ({ ...word, box: moveBox(word.box, move) }));

const signsIn = (text) => text.match(/[\p{L}\d/]/gu)?.length ?? 0;

/** What a reading counts against another of the same spot. Long and sure ones count most. */
export const weightOf = ({ text, confidence }) => signsIn(text) * (confidence / 100) ** 3;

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
    await worker.setParameters({ user_defined_dpi: '300' });
    return worker;
  } finally {
    await rm(langPath, { recursive: true });
  }
});

/** Lines of `{ text, confidence, box, gap, reading }`. The words of one call share a `reading`. */
async function read({ data, width, height }, mode) {
  const worker = await startWorker();
  const greymap = Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), data]);
  const output = { text: false, blocks: true };
  const { blocks } = (await worker.recognize(greymap, { tessedit_pageseg_mode: mode }, output))
    .data;
  const lines = (blocks ?? []).flatMap((block) => block.paragraphs.flatMap((p) => p.lines));
  const reading = Symbol('reading');
  return lines.map(({ words }) =>
    words
      .map(({ text, confidence, bbox: { x0, y0, x1, y1 } }, i) => ({
        text,
        confidence,
        reading,
        box: [x0, y0, x1, y1],
        gap: i > 0 ? x0 - words[i - 1].bbox.x1 : 0,
      }))
      .filter(({ text, confidence }) => confidence >= LEAST_CONFIDENCE && signsIn(text) > 0),
  );
}

// A plan's labels lie scattered between lines, where the search for columns would drop them.
export const readScattered = (picture) => read(picture, PSM.SPARSE_TEXT);

export const readLine = async (strip) => (await read(strip, PSM.SINGLE_LINE)).flat();

import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { straighten } from './straighten.js';
import { isSure, moveWords, readLine, weightOf } from './tesseract.js';

/** Tall letters must not bend a label's course, but a tight curve has to. */
const SMOOTHING = { usual: 2.4, tight: 1.3 };

export const headingOf = (label) =>
  Math.atan2(label.at(-1).y - label[0].y, label.at(-1).x - label[0].x);

// Digits upside down are often digits again.
export const provesUpright = (word) => isSure(word) && /\p{L}{4}/u.test(word.text);

/**
 * Reads a label the way up that is likelier, and then the other way unless that left no doubt. On a
 * sheet with this `heading`, labels are lettered to be read from below or from the right.
 */
export async function readLabel(label, heading) {
  const wayOf = (letters, smoothing) => ({ letters, strip: straighten(letters, smoothing) });
  const ways = [label, label.toReversed()].map((letters) => wayOf(letters, SMOOTHING.usual));
  if (Math.cos(headingOf(label) - heading + 0.2) < 0) ways.reverse();
  if (ways[0].strip.looksUpsideDown) ways.reverse();
  const readings = [];
  async function read({ letters, strip }) {
    const words = moveWords(await readLine(strip), strip.toPicture);
    readings.push({ letters, words, heading: headingOf(letters), weight: sumBy(words, weightOf) });
    return maxBy(readings, 'weight');
  }
  let best = await read(ways[0]);
  if (best.words.some(provesUpright)) return best;
  best = await read(ways[1]);
  const doubtful = best.words.length === 0 || !best.words.every(isSure);
  return doubtful && label.length > 5 ? read(wayOf(best.letters, SMOOTHING.tight)) : best;
}

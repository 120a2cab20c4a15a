import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import sharp from 'sharp';
import { holds, moveBox } from '../../../../../../domain/library/boxes.js';
import { findLabels } from './labels.js';
import { straighten } from './straighten.js';
import { readLine, readScattered, SURE, weightOf } from './tesseract.js';

const PROBE = { labels: 5, letters: 10 };
const MOST_LABELS = 1500;

/** A line of running text that is mostly sure would only be read the same way again. */
const PROSE = { letters: 25, share: 0.5 };

/** Tall letters must not bend a label's course, but a tight curve has to. */
const SMOOTHING = { usual: 2.4, tight: 1.3 };

/** After this many labels in a row without a sure word, the shorter rest is taken for drawing. */
const MOST_MISSES = { scan: 40, drawn: 8 };

const isSure = ({ confidence }) => confidence >= SURE;

// Doors, columns and arrows are read as a stray letter or two.
const isLettering = (line) => line.some(({ text }) => /\d|\p{Lu}{2}|\p{L}{3}/u.test(text));

const moved = (words, move) => words.map((word) => ({ ...word, box: moveBox(word.box, move) }));

const headingOf = (label) => Math.atan2(label.at(-1).y - label[0].y, label.at(-1).x - label[0].x);

/**
 * Reads a label the way up that is likelier on a sheet with this `heading`, and then the other
 * way unless that left no doubt. Plans are lettered to be read from below or from the right.
 */
async function readLabel(picture, label, heading) {
  const ways = [label, label.toReversed()];
  if (Math.cos(headingOf(label) - heading + 0.2) < 0) ways.reverse();
  const readings = [];
  async function read(way, smoothing) {
    const strip = straighten(picture, way, smoothing);
    const words = moved(await readLine(strip), strip.toPicture);
    readings.push({ way, words, heading: headingOf(way), weight: sumBy(words, weightOf) });
    return maxBy(readings, 'weight');
  }
  let best = await read(ways[0], SMOOTHING.usual);
  // Digits upside down are often digits again.
  if (best.words.some((word) => isSure(word) && /\p{L}{4}/u.test(word.text))) return best;
  best = await read(ways[1], SMOOTHING.usual);
  const doubtful = best.words.length === 0 || !best.words.every(isSure);
  return doubtful && label.length > 5 ? read(best.way, SMOOTHING.tight) : best;
}

/** How many quarter turns clockwise the longest labels run, or null if none of them is a word. */
async function turnsOf(picture, labels) {
  const votes = [0, 0, 0, 0];
  for (const label of labels.slice(0, PROBE.labels)) {
    const { words, heading } = await readLabel(picture, label.slice(0, PROBE.letters), 0);
    const sure = words.filter((word) => isSure(word) && word.text.length > 2);
    votes[(Math.round(heading / (Math.PI / 2)) + 4) % 4] += sumBy(sure, weightOf);
  }
  return Math.max(...votes) > 0 ? votes.indexOf(Math.max(...votes)) : null;
}

async function readTurned({ data, width, height }, turns) {
  if (turns === 0) return readScattered({ data, width, height });
  const turned = await sharp(data, { raw: { width, height, channels: 1 } })
    .rotate(-90 * turns)
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const back = [
    (x, y) => [width - y, x],
    (x, y) => [width - x, height - y],
    (x, y) => [y, height - x],
  ];
  const lines = await readScattered({ ...turned.info, data: turned.data });
  return lines.map((words) => moved(words, back[turns - 1]));
}

/**
 * The lines of words in a grey picture, some of them read twice. Tesseract reads level text only,
 * so it gets the whole picture the way up that most text is, and then each label that it missed.
 */
export async function readTile(picture, drawn) {
  const labels = findLabels(picture).sort((a, b) => b.length - a.length);
  const turns = await turnsOf(picture, labels);
  const lines = drawn && turns === null ? [] : await readTurned(picture, turns ?? 0);
  const sure = lines.flat().filter((word) => isSure(word) && word.text.length > 1);
  const heading = ((turns ?? 0) * Math.PI) / 2;
  const isRead = ({ x, y }) => sure.some(({ box }) => holds(box, [x, y]));
  let misses = 0;
  for (const label of labels.slice(0, MOST_LABELS)) {
    const enough = label.length > PROSE.letters ? PROSE.share : 1;
    if (label.filter(isRead).length >= enough * label.length) continue;
    const { words } = await readLabel(picture, label, heading);
    misses = words.some(isSure) ? 0 : misses + 1;
    if (misses === 0 || label.length > 3) lines.push(words);
    if (misses > MOST_MISSES[drawn && turns === null ? 'drawn' : 'scan']) break;
  }
  return lines.filter(isLettering);
}

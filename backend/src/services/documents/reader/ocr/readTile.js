import { setImmediate as breathe } from 'node:timers/promises';
import memoize from 'lodash/memoize.js';
import reject from 'lodash/reject.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';
import sharp from 'sharp';
import { boxAround, holds } from '../../../../../../domain/library/boxes.js';
import { BLOCK, blocksOf } from './blocks.js';
import { isGrainy } from './grain.js';
import { findLabels } from './labels.js';
import { findLetters } from './letters.js';
import { headingOf, provesUpright, readLabel } from './readLabel.js';
import { isSure, moveWords, readScattered, weightOf } from './tesseract.js';

const PROBE = { labels: 5, letters: 10 };
const MOST_LABELS = 1500;

/** An upright plan has many sideways labels too. */
const SIDEWAYS_SHARE = 2 / 3;

/** A line of running text that is mostly sure would only be read the same way again. */
const PROSE = { letters: 25, share: 0.5 };
const isProse = (label) => label.length > PROSE.letters;

/** After this many labels in a row without a sure word, the shorter rest is taken for drawing. */
const MOST_MISSES = { scan: 40, drawn: 8 };

// Doors, columns and arrows are read as a stray letter or two.
const isLettering = (line) => line.some(({ text }) => /\d|\p{Lu}{2}|\p{L}{3}/u.test(text));

const quarterTurnsOf = (heading) => (Math.round(heading / (Math.PI / 2)) + 4) % 4;

/** How many quarter turns clockwise most labels run, or null if none of the longest is a word. */
async function turnsOf(labels, read) {
  const isSideways = (label) => quarterTurnsOf(headingOf(label)) % 2 === 1;
  const liesSideways =
    sumBy(labels.filter(isSideways), 'length') > SIDEWAYS_SHARE * sumBy(labels, 'length');
  const isCrosswise = (label) => isSideways(label) !== liesSideways;
  const probes = union(reject(labels, isCrosswise).slice(0, 1), labels.slice(0, PROBE.labels)).map(
    (label) => (isProse(label) ? label.slice(0, PROBE.letters) : label),
  );
  const votes = [0, 0, 0, 0];
  for (const probe of sortBy(probes, isCrosswise)) {
    const { words, heading } = await read(probe, 0);
    if (!isCrosswise(probe) && words.some(provesUpright)) return quarterTurnsOf(heading);
    const sure = words.filter((word) => isSure(word) && word.text.length > 2);
    votes[quarterTurnsOf(heading)] += sumBy(sure, weightOf);
  }
  return Math.max(...votes) > 0 ? votes.indexOf(Math.max(...votes)) : null;
}

async function altered({ data, width, height }, alter) {
  const image = alter(sharp(data, { raw: { width, height, channels: 1 } }));
  const result = await image.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { ...result.info, data: result.data };
}

/** Reads the part of a picture around these `blocks`, after `turns` quarter turns back. */
async function readTurned(picture, blocks, turns, meanwhile) {
  const [x0, y0, x1, y1] = boxAround(blocks.map(({ box }) => box));
  const [left, top] = [x0, y0].map((edge) => Math.max(0, edge - BLOCK));
  const [right, bottom] = [
    Math.min(picture.width, x1 + BLOCK),
    Math.min(picture.height, y1 + BLOCK),
  ];
  const part = { left, top, width: right - left, height: bottom - top };
  const turned = await altered(picture, (image) => image.extract(part).rotate(-90 * turns));
  const back = [
    (x, y) => [left + x, top + y],
    (x, y) => [right - y, top + x],
    (x, y) => [right - x, bottom - y],
    (x, y) => [left + y, bottom - x],
  ];
  const [lines] = await Promise.all([readScattered(turned), breathe().then(meanwhile)]);
  return lines.map((words) => moveWords(words, back[turns]));
}

/** A test of whether `lines` hold a label as sure words. One that they tear apart is read again. */
function createReadTest(lines) {
  const sure = lines.flatMap((line) =>
    line.filter((word) => isSure(word) && word.text.length > 1).map(({ box }) => ({ box, line })),
  );
  return (label) => {
    const found = label.map(({ x, y }) => sure.find(({ box }) => holds(box, [x, y]))?.line);
    if (isProse(label)) return found.filter(Boolean).length >= PROSE.share * label.length;
    return found.every((line) => line && line === found[0]);
  };
}

async function lightLabelsIn(picture) {
  const negative = await altered(picture, (image) => image.negate());
  return findLabels(findLetters(negative, blocksOf(negative)).letters);
}

/**
 * The lines of words in a grey picture, some of them read twice. Tesseract reads level text only,
 * so it gets the whole picture the way up that most text is, and then each label that it missed.
 * It does not get a `drawn` picture or a photograph whose longest labels are no words. While its
 * thread has the whole picture, this one runs `meanwhile`.
 */
export async function readTile(picture, { drawn, meanwhile }) {
  const blocks = blocksOf(picture);
  const filled = blocks.flat().filter(({ contrast }) => contrast > 0);
  if (filled.length === 0) return [];
  const { letters, isWhole } = findLetters(picture, blocks);
  const isPhotograph = !drawn && isWhole && isGrainy(letters);
  const labels = [...findLabels(letters), ...(isPhotograph ? await lightLabelsIn(picture) : [])];
  labels.sort((a, b) => b.length - a.length);

  const read = memoize(readLabel);
  const turns = await turnsOf(labels, read);
  const isWordless = turns === null && (drawn || isPhotograph);
  // The paper around a photograph is what Tesseract tells white letters by.
  const shown = isPhotograph ? blocks.flat() : filled;
  const lines = isWordless ? [] : await readTurned(picture, shown, turns ?? 0, meanwhile);
  const isRead = createReadTest(lines);
  const heading = ((turns ?? 0) * Math.PI) / 2;
  let misses = 0;
  for (const label of labels.slice(0, MOST_LABELS)) {
    if (isRead(label)) continue;
    const { words } = await read(label, heading);
    misses = words.some(isSure) ? 0 : misses + 1;
    if (misses === 0 || label.length > 3) lines.push(words);
    if (misses > MOST_MISSES[drawn && isWordless ? 'drawn' : 'scan']) break;
  }
  return lines.filter(isLettering);
}

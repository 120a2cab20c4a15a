/** Makes words of glyphs by where they stand. Distances are in font sizes. */
import Flatbush from 'flatbush';
import { boxAround } from '../../../../../../domain/library/boxes.js';
import { medianOf } from '../median.js';

const LINE = { overlap: 0.45, gap: 1.2, drift: 0.5, leastCosine: 0.6 };
const NEIGHBOURS = 6;
const SPACE = 0.15;
const ACCENTS = { '¨': '\u0308', '´': '\u0301', '`': '\u0300', ˆ: '\u0302', '˜': '\u0303' };

const isBlank = ({ text }) => !text.trim();
const distanceOf = ([x0, y0], [x1, y1]) => Math.hypot(x1 - x0, y1 - y0);
const isLetter = ({ text }) => /\p{L}/u.test(text);

/** How far `next` stands ahead of `glyph`, and how far it has drifted off its baseline. */
function stepBetween(glyph, next) {
  const [dx, dy] = [glyph.direction[0] + next.direction[0], glyph.direction[1] + next.direction[1]];
  const [x, y] = [next.start[0] - glyph.end[0], next.start[1] - glyph.end[1]];
  const unit = Math.hypot(dx, dy) * Math.max(glyph.size, next.size);
  return { gap: (x * dx + y * dy) / unit, drift: Math.abs(x * dy - y * dx) / unit };
}

function follows(glyph, next) {
  const cosine = glyph.direction[0] * next.direction[0] + glyph.direction[1] * next.direction[1];
  const { gap, drift } = stepBetween(glyph, next);
  return cosine > LINE.leastCosine && gap > -LINE.overlap && gap < LINE.gap && drift < LINE.drift;
}

/** A ligature comes as letters in one place, and TeX sets an accent before the letter under it. */
function joinStacked(glyphs) {
  const joined = [];
  for (const glyph of glyphs) {
    const last = joined.at(-1);
    const apart = last && distanceOf(last.start, glyph.start);
    if (ACCENTS[last?.text] && apart < glyph.size / 4) {
      Object.assign(last, glyph, { text: glyph.text + ACCENTS[last.text] });
    } else if (apart === 0 && !isBlank(last)) last.text += glyph.text;
    else joined.push(glyph);
  }
  return joined;
}

function runsOf(glyphs) {
  const runs = [];
  glyphs.forEach((glyph, i) => {
    const touches = i > 0 && distanceOf(glyphs[i - 1].end, glyph.start) < SPACE * glyph.size;
    if (touches && follows(glyphs[i - 1], glyph)) runs.at(-1).push(glyph);
    else runs.push([glyph]);
  });
  return runs;
}

/** The pieces of a name along a curve come in any order. */
function linkRuns(runs) {
  if (runs.length === 0) return [];
  const starts = new Flatbush(runs.length);
  for (const [{ start }] of runs) starts.add(...start, ...start);
  starts.finish();
  const links = runs.flatMap((run, from) => {
    const last = run.at(-1);
    return starts
      .neighbors(...last.end, NEIGHBOURS, LINE.gap * last.size)
      .filter((to) => to !== from && follows(last, runs[to][0]))
      .map((to) => ({ from, to, distance: distanceOf(last.end, runs[to][0].start) }));
  });
  const linked = new Set();
  const successors = new Map();
  for (const { from, to } of links.sort((a, b) => a.distance - b.distance)) {
    if (successors.has(from) || linked.has(to)) continue;
    successors.set(from, to);
    linked.add(to);
  }
  const taken = new Set();
  function lineFrom(first) {
    const line = [];
    for (let at = first; at !== undefined && !taken.has(at); at = successors.get(at)) {
      taken.add(at);
      line.push(runs[at]);
    }
    return line.flat();
  }
  // Text that closes a circle has no first run, and is left for the second round.
  const all = [...runs.keys()];
  return [...all.filter((run) => !linked.has(run)), ...all].map(lineFrom);
}

function wordsOf(line) {
  const gaps = line.map((glyph, i) => (i > 0 ? stepBetween(line[i - 1], glyph).gap : 0));
  const ofLetters = gaps.filter((_, i) => i > 0 && isLetter(line[i - 1]) && isLetter(line[i]));
  const tracking = ofLetters.length > 2 ? Math.max(0, medianOf(ofLetters)) : 0;
  const words = [];
  line.forEach((glyph, i) => {
    if (isBlank(glyph)) return;
    if (i === 0 || isBlank(line[i - 1]) || gaps[i] > tracking + SPACE) words.push([glyph]);
    else words.at(-1).push(glyph);
  });
  return words.map((glyphs, i) => ({
    text: glyphs.map(({ text }) => text).join(''),
    box: boxAround(glyphs.map(({ box }) => box)),
    gap: i > 0 ? stepBetween(words[i - 1].at(-1), glyphs[0]).gap : 0,
  }));
}

/** Lines of words, as `pageOf` takes them. */
export const linesOf = (glyphs) => linkRuns(runsOf(joinStacked(glyphs))).map(wordsOf);

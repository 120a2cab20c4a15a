import { areNear, boxAround } from '../../../../../domain/library/boxes.js';
import { packBoxes } from '../../../../../domain/library/textFile.js';
import { cleanText } from '../../../../../domain/library/words.js';
import { storable } from '../../../../../domain/schemas/fields.js';
import { medianOf } from './median.js';

export const MAX_PAGE_CHARACTERS = 200_000;

const LINES_AHEAD = 30;
const WORD_SPACE = 1.6;
const SPACED_WORD = /^(\p{Lu}{3}|\p{L}{4})/u;
const CONJUNCTION = /^(und|oder|bzw|sowie|and|or|u)\.?$/i;

const join = (words) => ({
  text: words.map(({ text }) => text).join(''),
  box: boxAround(words.map(({ box }) => box)),
});

/** Cuts `words` into groups, with each that `belongs(word, before)` in the group before it. */
function group(words, belongs) {
  const groups = [];
  words.forEach((word, i) => {
    if (i > 0 && belongs(word, words[i - 1], i)) groups.at(-1).push(word);
    else groups.push([word]);
  });
  return groups;
}

function joinSpacedLetters(line) {
  const isLetter = ({ text }) => /^\p{L}$/u.test(text);
  return group(line, (word, before) => isLetter(word) && isLetter(before)).flatMap((letters) => {
    if (letters.length < 3 || !SPACED_WORD.test(join(letters).text)) return letters;
    const usual = medianOf(letters.slice(1).map(({ gap }) => gap));
    return group(letters, ({ gap }) => gap <= WORD_SPACE * usual).map(join);
  });
}

const joinSplitCodes = (line) =>
  group(line, ({ text }, before, i) => {
    if (text[0] !== '/' && before.text.at(-1) !== '/') return false;
    const around = `${line[i - 2]?.text}${before.text} ${text}${line[i + 1]?.text}`;
    return /\d( \/|\/ )\d/.test(around);
  }).map(join);

/** A hyphen before a capital may be the word's own, so it stays. The index knows both forms. */
function joinHyphenated(lines) {
  lines.forEach((line, at) => {
    let below = line.length > 0 && join(line).box;
    while (below && /\p{L}-$/u.test(line.at(-1).text)) {
      const next = lines
        .slice(at + 1, at + LINES_AHEAD)
        .find((other) => other.length > 0 && areNear(below, join(other).box, 1));
      if (!next || !/^\p{L}/u.test(next[0].text) || CONJUNCTION.test(next[0].text)) break;
      const [start, end] = [line.pop(), next.shift()];
      const text = (/^\p{Ll}/u.test(end.text) ? start.text.slice(0, -1) : start.text) + end.text;
      const box = areNear(start.box, end.box, 1) ? boxAround([start.box, end.box]) : start.box;
      line.push({ text, box });
      below = next.length === 0 && end.box;
    }
  });
  return lines;
}

const cleaned = (word) =>
  (cleanText(storable(word.text.replace(/\u00ad$/, '-'))).match(/\S+/g) ?? []).map((text) => ({
    ...word,
    text,
  }));

/**
 * A page's `text`, with torn words mended, and the packed `boxes` of its chunks. Each of `lines`
 * is a list of `{ text, box, gap }`, where `gap` is the room before the word.
 */
export function pageOf(lines, { width, height }) {
  const isShown = ({ box: [x0, y0, x1, y1] }) => x1 > 0 && y1 > 0 && x0 < width && y0 < height;
  const words = joinHyphenated(
    lines
      .map((line) => joinSplitCodes(joinSpacedLetters(line.filter(isShown).flatMap(cleaned))))
      .filter((line) => line.length > 0),
  ).flat();
  return {
    text: words.map(({ text }) => text).join(' '),
    boxes: packBoxes(words.map(({ box }) => box.map((n, i) => n / (i % 2 ? height : width)))),
  };
}

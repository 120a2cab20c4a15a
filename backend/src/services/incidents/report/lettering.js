// PDFKit sets a paragraph in one font, and users mix scripts, so lines are broken and set here.
// A style is `{ size, bold, color, width, align, ligatures }`.
import { LineBreaker } from 'linebreak';
import sumBy from 'lodash/sumBy.js';
import { printable, runsOf } from './fonts.js';
import { COLORS, COLUMN, PAGE, room } from './page.js';

const [LINE_HEIGHT, ASCENT] = [1.36, 1.01];
const graphemes = new Intl.Segmenter();

export const lineHeightOf = ({ size }) => size * LINE_HEIGHT;

const runsIn = (line, { bold }) => runsOf(line, bold ? 'bold' : 'regular');
const widthOfRun = (doc, { font, words }, size) =>
  doc.font(font).fontSize(size).widthOfString(words);

/** The width of one printable line. */
export const widthOf = (doc, line, style) =>
  sumBy(runsIn(line, style), (run) => widthOfRun(doc, run, style.size));

const wordsOf = (text) => Array.from(new LineBreaker(text), ({ substring }) => substring);

function breakParagraph(doc, paragraph, style) {
  if (widthOf(doc, paragraph, style) <= style.width) return [paragraph];
  // The space after a word may hang over the edge.
  const fits = (piece, taken) =>
    taken + widthOf(doc, piece, style) <=
    style.width + widthOf(doc, piece.slice(piece.trimEnd().length), style);
  const cutIfLong = (word) =>
    fits(word, 0) ? [word] : Array.from(graphemes.segment(word), ({ segment }) => segment);
  const lines = [''];
  let taken = 0;
  for (const piece of wordsOf(paragraph).flatMap(cutIfLong)) {
    if (!fits(piece, taken)) {
      lines.push('');
      taken = 0;
    }
    lines[lines.length - 1] += piece;
    taken += widthOf(doc, piece, style);
  }
  return lines;
}

export const linesOf = (doc, words, style) =>
  printable(words)
    .split('\n')
    .flatMap((paragraph) => breakParagraph(doc, paragraph, style))
    .map((line) => line.trimEnd());

export const heightOf = (doc, words, style) =>
  linesOf(doc, words, style).length * lineHeightOf(style);

/** Sets one printable line, whose top is at `y`, and leaves `doc.y` under it. */
export function setLine(doc, line, x, y, style) {
  const { size, color = COLORS.ink, width, align, ligatures = true } = style;
  const share = { center: 0.5, right: 1 }[align];
  let left = share ? x + share * (width - widthOf(doc, line, style)) : x;
  doc.fillColor(color);
  for (const run of runsIn(line, style)) {
    const advance = widthOfRun(doc, run, size);
    doc.text(run.words, left, y + size * ASCENT, {
      lineBreak: false,
      baseline: 'alphabetic',
      ...(!ligatures && { features: { liga: false } }),
    });
    left += advance;
  }
  doc.y = y + lineHeightOf(style);
}

/** Sets text from `y` down, over as many pages as it needs, and gives the y under it. */
export function write(doc, words, x, y, style) {
  doc.y = y;
  for (const line of linesOf(doc, words, style))
    setLine(doc, line, x, room(doc, lineHeightOf(style)), style);
  return doc.y;
}

export const paragraph = (doc, words, style) =>
  write(doc, words, PAGE.margin, doc.y, { size: 10, width: COLUMN, ...style });

/** A cream title strip, kept on one page with the first `heightBelow` points under it. */
export function heading(doc, title, heightBelow) {
  doc.y += 14;
  const y = room(doc, 30 + heightBelow);
  doc.roundedRect(PAGE.margin, y, COLUMN, 22, 6).fill(COLORS.cream);
  setLine(doc, title, PAGE.margin + 10, y + 3, { size: 12, bold: true });
  doc.y = y + 30;
}

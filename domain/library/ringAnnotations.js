/**
 * Rings as PDF annotations. They hold no string and no stream, which an encrypted file would need
 * encrypted, so a ring's number is drawn in strokes.
 */
import clamp from 'lodash/clamp.js';
import { rimOf, RING, ringAround } from './rings.js';

/** Each digit as one line through points "xy" of a grid 4 wide and 8 high. */
const DIGITS = [
  '20 30 41 47 38 18 07 01 10 20',
  '02 20 28',
  '01 10 30 41 43 07 08 48',
  '01 10 30 41 43 34 14 34 45 47 38 18 07',
  '38 30 05 06 46',
  '40 00 03 33 44 47 38 18 07',
  '41 30 10 01 07 18 38 47 44 33 13 04',
  '00 40 41 18',
  '14 03 01 10 30 41 43 34 14 05 07 18 38 47 45 34',
  '07 18 38 47 41 30 10 01 04 15 35 44',
].map((line) => line.split(' ').map((point) => [...point].map(Number)));

const MOST_NUMBERED = { onPage: 20, number: 99 };

const list = (numbers) => `[${numbers.map((n) => n.toFixed(2)).join(' ')}]`;
const [COLOR, RIM] = [RING.rgb, RING.rimRgb].map((rgb) => list(rgb.map((part) => part / 255)));

/** The size of a page as it is shown, from its visible `box` and its quarter `turns`. */
export function shownSizeOf({ box: [x0, y0, x1, y1], turns }) {
  const [width, height] = turns % 2 ? [y1 - y0, x1 - x0] : [x1 - x0, y1 - y0];
  return { width, height };
}

const inFile = ({ box: [x0, y0, x1, y1], turns }, x, y) =>
  [
    [x0 + x, y1 - y],
    [x0 + y, y0 + x],
    [x1 - x, y0 + y],
    [x1 - y, y1 - x],
  ][turns];

function annotation(page, { x, y, rx, ry, stroke }, entries) {
  const [a, b] = [inFile(page, x - rx, y - ry), inFile(page, x + rx, y + ry)];
  const rect = [Math.min, Math.max].flatMap((pick) => [pick(a[0], b[0]), pick(a[1], b[1])]);
  return `<</Type/Annot/F 4/Rect${list(rect)}/BS<</W ${stroke.toFixed(2)}>>${entries}>>`;
}

function numberBeside(page, ring, number) {
  const { width, height } = shownSizeOf(page);
  const radius = 2.6 * ring.stroke;
  const x = clamp(ring.x + 0.75 * (ring.rx + radius / 2), radius, width - radius);
  const y = clamp(ring.y - 0.75 * (ring.ry + radius / 2), radius, height - radius);
  const badge = { x, y, rx: radius, ry: radius, stroke: radius / 6 };
  const step = radius / 8;
  const lines = [...String(number)].map((digit, at, all) => {
    const left = x + (6 * at - 3 * all.length + 1) * step;
    return list(
      DIGITS[digit].flatMap(([u, v]) => inFile(page, left + u * step, y + (v - 4) * step)),
    );
  });
  return [
    annotation(page, badge, `/Subtype/Circle/C${COLOR}/IC${COLOR}/CA ${RING.opacity}`),
    annotation(page, badge, `/Subtype/Ink/C[1 1 1]/InkList[${lines.join('')}]`),
  ];
}

/** The annotations for one page's `hits` of `{ box, number }`. Several are told apart by number. */
export const ringAnnotations = (page, hits) =>
  hits.flatMap(({ box, number }) => {
    const ring = ringAround(box, shownSizeOf(page));
    const numbered =
      hits.length > 1 && hits.length <= MOST_NUMBERED.onPage && number <= MOST_NUMBERED.number;
    return [
      annotation(page, rimOf(ring), `/Subtype/Circle/C${RIM}/CA ${RING.opacity}`),
      annotation(page, ring, `/Subtype/Circle/C${COLOR}/CA ${RING.opacity}`),
      ...(numbered ? numberBeside(page, ring, number) : []),
    ];
  });

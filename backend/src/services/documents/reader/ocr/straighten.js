import sumBy from 'lodash/sumBy.js';
import { boxAround } from '../../../../../../domain/library/boxes.js';
import { medianOf } from '../median.js';

const TEXT_PIXELS = 34;
const MARGIN = { along: 0.45, across: 0.3 };
const MOST_PIXELS = 4000;
const CLEARLY_ROUGHER = 1.5;

/** Returns the point and the direction of a smooth line through `letters`, `s` pixels along it. */
function courseThrough(letters, stations, smoothing) {
  const spread = smoothing * medianOf(letters.map(({ size }) => size));
  return (s) => {
    const near = Math.min(Math.max(s, 0), stations.at(-1));
    let [n, t, tt, x, y, tx, ty] = [0, 0, 0, 0, 0, 0, 0];
    for (let i = 0; i < letters.length; i++) {
      const weight = Math.exp(-(((stations[i] - near) / spread) ** 2) / 2);
      const d = stations[i] - s;
      n += weight;
      t += weight * d;
      tt += weight * d * d;
      x += weight * letters[i].x;
      y += weight * letters[i].y;
      tx += weight * d * letters[i].x;
      ty += weight * d * letters[i].y;
    }
    const [dx, dy] = [(n * tx - t * x) / (n * tt - t * t), (n * ty - t * y) / (n * tt - t * t)];
    const speed = Math.hypot(dx, dy);
    return { x: (x - dx * t) / n, y: (y - dy * t) / n, dx: dx / speed, dy: dy / speed };
  };
}

/** The box that a letter's ink fills, along the course and across it. */
function extentOf({ runs }, station, { x, y, dx, dy }) {
  let [start, top, end, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let i = 0; i < runs.length; i += 3) {
    for (const column of [runs[i + 1], runs[i + 2]]) {
      const along = station + (column - x) * dx + (runs[i] - y) * dy;
      const across = (runs[i] - y) * dx - (column - x) * dy;
      [start, end] = [Math.min(start, along), Math.max(end, along)];
      [top, bottom] = [Math.min(top, across), Math.max(bottom, across)];
    }
  }
  return [start, top, end, bottom];
}

/** Letters stand on one line, and reach to different heights. */
function lookUpsideDown(extents) {
  const roughnessOf = (side) =>
    sumBy(
      [...extents.keys()].slice(1),
      (i) => 1 + Math.abs(extents[i][side] - extents[i - 1][side]),
    );
  return roughnessOf(3) > CLEARLY_ROUGHER * roughnessOf(1);
}

function greyAt({ data, width, height }, x, y) {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return 255;
  const [i, right, down] = [(y | 0) * width + (x | 0), x % 1, y % 1];
  const upper = data[i] + (data[i + 1] - data[i]) * right;
  const lower = data[i + width] + (data[i + width + 1] - data[i + width]) * right;
  return upper + (lower - upper) * down;
}

/**
 * Cuts a label out of its picture as a level strip that starts with its first letter. Its course is
 * averaged over `smoothing` letter sizes. `toPicture(x, y)` takes a point of the strip back.
 */
export function straighten(letters, smoothing) {
  const [{ picture }] = letters;
  const stations = [0];
  letters.slice(1).forEach(({ x, y }, i) => {
    stations.push(stations[i] + Math.max(1, Math.hypot(x - letters[i].x, y - letters[i].y)));
  });
  const courseAt = courseThrough(letters, stations, smoothing);
  const extents = letters.map((letter, i) => extentOf(letter, stations[i], courseAt(stations[i])));
  const [start, top, end, bottom] = boxAround(extents);
  const step = Math.max(bottom - top, TEXT_PIXELS / 4) / TEXT_PIXELS;
  const [padX, padY] = [MARGIN.along * TEXT_PIXELS, MARGIN.across * TEXT_PIXELS];
  const width = Math.min(MOST_PIXELS, Math.ceil((end - start) / step + 2 * padX) || 1);
  const height = Math.ceil(TEXT_PIXELS + 2 * padY);
  const columnAt = (column) => courseAt(start + (column - padX) * step);
  const pointAt = ({ x, y, dx, dy }, row) => {
    const across = top + (row - padY) * step;
    return [x - across * dy, y + across * dx];
  };
  const data = new Uint8Array(width * height);
  for (let x = 0; x < width; x++) {
    const column = columnAt(x);
    for (let y = 0; y < height; y++) data[y * width + x] = greyAt(picture, ...pointAt(column, y));
  }
  const toPicture = (x, y) => pointAt(columnAt(x), y);
  return { data, width, height, toPicture, looksUpsideDown: lookUpsideDown(extents) };
}

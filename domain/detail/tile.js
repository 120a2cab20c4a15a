/**
 * A tile is a row of shapes in 16-bit words. A shape has its kind (the high byte of that word
 * continues the next), its length, its box, the length of its name, the name in UTF-16, and then
 * each ring or line as a count of points and their steps from the tile's south-west corner.
 */
import { Problem } from '../Problem.js';
import { UNITS_PER_DEGREE } from '../routing/graphUnits.js';
import { boxOfTile, EXTENT } from './grid.js';
import { KIND, KINDS } from './kinds.js';

const HEAD = 7;

/** Is added to each step, since a building stands whole in every tile that it touches. */
export const REACH = 7 * EXTENT;

export const damagedDetail = () => new Problem('detail_damaged', 'The map detail is damaged');

/** The words of a shape whose `paths` of `[x, y]` count steps from the grid's origin. */
export function encodeShape(kind, name, paths, column, row) {
  const words = [kind, 0, 0xffff, 0xffff, 0, 0, name.length];
  for (let at = 0; at < name.length; at++) words.push(name.charCodeAt(at));
  const isPoint = KINDS[kind].form === 'point';
  for (const path of paths) {
    if (!isPoint) words.push(path.length);
    for (const point of path) {
      const x = Math.round(point[0]) - column * EXTENT + REACH;
      const y = Math.round(point[1]) - row * EXTENT + REACH;
      if (!isPoint) words.push(x, y);
      words[2] = Math.min(words[2], x);
      words[3] = Math.min(words[3], y);
      words[4] = Math.max(words[4], x);
      words[5] = Math.max(words[5], y);
    }
  }
  words[0] |= (words.length >> 16) << 8;
  words[1] = words.length & 0xffff;
  return words;
}

const UNNAMED = KINDS.map(({ name }) => ({ kind: name }));

/**
 * Returns `find(bbox, found)`, which adds the tile's shapes in that box to `found`, each as
 * `{ feature, size }`. A shape is decoded when it is first found. `size` compares within a level.
 */
export function openTile(key, bytes) {
  const words = new Uint16Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 1);
  const [west, south, east, north] = boxOfTile(key).map((edge) => edge * UNITS_PER_DEGREE);
  const [across, up] = [(east - west) / EXTENT, (north - south) / EXTENT];
  const [x0, y0] = [west - REACH * across, south - REACH * up];
  const decoded = [];

  // Whole units keep the numbers short in the text that the map view is handed.
  function positionsOf(from, to) {
    const positions = [];
    for (let at = from; at < to; at += 2) {
      positions[(at - from) >> 1] = [
        ((x0 + words[at] * across) | 0) / UNITS_PER_DEGREE,
        ((y0 + words[at + 1] * up) | 0) / UNITS_PER_DEGREE,
      ];
    }
    return positions;
  }

  function geometryOf(form, start, end) {
    if (form === 'point')
      return { type: 'Point', coordinates: positionsOf(start + 2, start + 4)[0] };
    const paths = [];
    for (let at = start + HEAD + words[start + 6], next; at < end; at = next) {
      next = at + 1 + 2 * words[at];
      if (next > end || words[at] < 2) throw damagedDetail();
      const path = positionsOf(at + 1, next);
      if (form === 'line') return { type: 'LineString', coordinates: path };
      path.push(path[0]);
      paths.push(path);
    }
    return { type: 'Polygon', coordinates: paths };
  }

  function decode(kind, start, end) {
    if (!KINDS[kind] || start + HEAD + words[start + 6] > end) throw damagedDetail();
    let properties = UNNAMED[kind];
    if (words[start + 6] > 0) {
      const letters = words.subarray(start + HEAD, start + HEAD + words[start + 6]);
      properties = { kind: properties.kind, name: String.fromCharCode.apply(null, letters) };
    }
    return {
      feature: { type: 'Feature', geometry: geometryOf(KINDS[kind].form, start, end), properties },
      size: words[start + 4] - words[start + 2] + words[start + 5] - words[start + 3],
    };
  }

  return (bbox, found) => {
    const [left, low, right, high] = bbox.map((edge, side) =>
      Math.round(
        side % 2 ? (edge * UNITS_PER_DEGREE - y0) / up : (edge * UNITS_PER_DEGREE - x0) / across,
      ),
    );
    const [{ length }, { building }] = [words, KIND];
    for (let at = 0, nth = 0, end; at < length; at = end, nth++) {
      end = at + ((words[at] >> 8) << 16) + words[at + 1];
      if (!(end >= at + HEAD && end <= length)) throw damagedDetail();
      if (words[at + 2] > right || words[at + 4] < left) continue;
      if (words[at + 3] > high || words[at + 5] < low) continue;
      const kind = words[at] & 0xff;
      // Of the tiles in the box that hold a building, the most south-westerly gives it.
      if (kind === building && left < REACH && words[at + 2] < REACH) continue;
      if (kind === building && low < REACH && words[at + 3] < REACH) continue;
      found.push((decoded[nth] ??= decode(kind, at, end)));
    }
  };
}

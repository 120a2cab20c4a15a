import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { bboxOf } from '../../geo.js';
import { packDetail } from '../detailFile.js';
import { EXTENT, FINEST_LEVEL, keyOf, LEVELS, NUMBER_LEVEL, spanOf } from '../grid.js';
import { KIND, KINDS } from '../kinds.js';
import { encodeShape, REACH } from '../tile.js';

const WORLD = [-180, -90, 180, 90];
const LONGEST_NAME = 80;

// The coarsest level that shows a kind. The others are on every level.
const FROM_LEVEL = {
  ...{ through: 10, rail: 10, village: 10, works: 10, grass: 10, park: 10, tunnel: 10 },
  ...{ street: 12, quarter: 14, lane: 14, track: 14, tram: 14, stream: 14, building: 14 },
  ...{ green: 16, lake: 14, path: 14 },
};

// In steps, of which a point on the screen takes 4 to 16 until the next level takes over.
const TOLERANCE = 4;
const FINEST_TOLERANCE = 1.5;
const SMALLEST_OF_FORM = { area: 64, line: 1 };
const SMALLEST = { building: 96, grass: 128, lane: 256, path: 512, stream: 512 };

function createTileWriter() {
  const tiles = new Map();
  return {
    add(key, words) {
      let tile = tiles.get(key);
      if (!tile) tiles.set(key, (tile = { words: new Uint16Array(), used: 0 }));
      if (tile.used + words.length > tile.words.length) {
        const grown = new Uint16Array(Math.ceil(1.3 * (tile.used + words.length)));
        grown.set(tile.words);
        tile.words = grown;
      }
      tile.words.set(words, tile.used);
      tile.used += words.length;
    },
    pack() {
      const keys = [...tiles.keys()].sort((a, b) => a - b);
      const filled = ({ words, used }) => words.subarray(0, used);
      return packDetail(
        [WORLD],
        keys,
        keys.map((key) => filled(tiles.get(key))),
      );
    },
  };
}

const clipLines = (paths, box) => paths.flatMap((path) => clipPolyline(path, box));
function clipRings(paths, box) {
  const rings = paths.map((ring) => clipPolygon(ring, box));
  return rings[0].length > 2 ? rings.filter((ring) => ring.length > 2) : [];
}

/** Hands `write` each tile's share. Halving the range keeps a large wood from being clipped whole for each. */
function spread(paths, range, clip, write) {
  const [left, low, right, high] = range;
  if (left === right && low === high) return write(paths, left, low);
  const axis = right - left > high - low ? 0 : 1;
  const middle = (range[axis] + range[axis + 2]) >> 1;
  const [first, second] = [[...range], [...range]];
  [first[axis + 2], second[axis]] = [middle, middle + 1];
  for (const half of [first, second]) {
    const box = half.map((tile, side) => (side < 2 ? tile : tile + 1) * EXTENT);
    const share = clip ? clip(paths, box) : paths;
    if (share.length > 0) spread(share, half, clip, write);
  }
}

/** Counts degrees in a level's steps. */
function gridOf(level) {
  const [width, height] = spanOf(level);
  return {
    level,
    xOf: (lon) => Math.round(((lon + 180) / width) * EXTENT),
    yOf: (lat) => Math.round(((lat + 90) / height) * EXTENT),
  };
}

const GRIDS = LEVELS.map(gridOf);
const NUMBER_GRID = gridOf(NUMBER_LEVEL);

function addPoint(writer, kind, name, { lat, lon }, { level, xOf, yOf }) {
  const steps = [xOf(lon), yOf(lat)];
  const column = Math.floor(steps[0] / EXTENT);
  const row = Math.floor(steps[1] / EXTENT);
  const words = encodeShape(kind, name.slice(0, LONGEST_NAME), [[steps]], column, row);
  writer.add(keyOf(level, column, row), words);
}

function addShape(writer, { kind, name = '', paths }, bbox, grid) {
  const { form, name: kindName } = KINDS[kind];
  if (form === 'point') return addPoint(writer, kind, name, paths[0][0], grid);
  const { level, xOf, yOf } = grid;
  const box = [xOf(bbox[0]), yOf(bbox[1]), xOf(bbox[2]), yOf(bbox[3])];
  const across = Math.max(box[2] - box[0], box[3] - box[1]);
  const coarse = level < FINEST_LEVEL;
  if (coarse && across < (SMALLEST[kindName] ?? SMALLEST_OF_FORM[form])) return;

  let steps = paths.map((path) => {
    const exact = path.map(({ lat, lon }) => ({ x: xOf(lon), y: yOf(lat) }));
    return simplify(exact, coarse ? TOLERANCE : FINEST_TOLERANCE, true).map(({ x, y }) => [x, y]);
  });
  if (form === 'area') {
    if (steps[0].length < 4) return;
    steps = steps.filter((ring) => ring.length > 3).map((ring) => ring.slice(1));
  }
  const whole = kind === KIND.building && across < REACH;
  const clip = form === 'line' ? clipLines : !whole && clipRings;
  const range = box.map((step) => Math.floor(step / EXTENT));
  spread(steps, range, clip, (share, column, row) => {
    for (const part of form === 'line' ? share.map((line) => [line]) : [share]) {
      const words = encodeShape(kind, name.slice(0, LONGEST_NAME), part, column, row);
      writer.add(keyOf(level, column, row), words);
    }
  });
}

/**
 * Cuts the collector's `shapes` into tiles. Returns `pack(addresses)`, which adds the house numbers
 * and gives the file. That copy can wait until the extract's nodes have left the memory.
 */
export function buildDetail(shapes) {
  const writer = createTileWriter();
  for (const shape of shapes) {
    const [bbox, from = 0] = [bboxOf(shape.paths[0]), FROM_LEVEL[KINDS[shape.kind].name]];
    for (const grid of GRIDS) if (grid.level >= from) addShape(writer, shape, bbox, grid);
  }
  return (addresses) => {
    addresses.forEach(
      (one) => one.number && addPoint(writer, KIND.number, one.number, one, NUMBER_GRID),
    );
    return writer.pack();
  };
}

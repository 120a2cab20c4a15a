import { areaPaths } from 'clipper2-ts';
import chunk from 'lodash/chunk.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { overlapOf } from '../detail/grid.js';
import { groundOf, STEP_ZOOM } from './ground.js';
import { packZoomOf } from './tilePacks.js';
import { boxOfTiles } from './tiles.js';

const MOST_BOXES = 16;
const SPARE_SHARE = 0.03;
// Far past what a device holds, so that a coarser grid changes no answer that matters.
const MOST_TILES = 8000;
// A pack that touched the edge of its tiles would take their neighbours too.
const INSET_DEG = 1e-5;

const sidesOf = (paths) => paths.flatMap((path) => path.map((to, at) => [path.at(at - 1), to]));

function gridZoomFor(paths, wanted) {
  const length = sumBy(sidesOf(paths), ([a, b]) => Math.abs(a.x - b.x) + Math.abs(a.y - b.y));
  const surface = areaPaths(paths);
  const tilesAt = (side) => surface / side ** 2 + length / side;
  let zoom = wanted;
  while (zoom > 0 && tilesAt(2 ** (STEP_ZOOM - zoom)) > MOST_TILES) zoom -= 1;
  return zoom;
}

/** The tiles `[column, row]` that a side passes through, and those between two sides. */
function tilesUnder(paths, zoom) {
  const [across, size] = [2 ** zoom, 2 ** (STEP_ZOOM - zoom)];
  const tiles = new Map();
  const crossings = new Map();
  function mark(row, one, other) {
    for (let column = Math.floor(Math.min(one, other)); column < Math.max(one, other); column++) {
      tiles.set(row * across + column, [column, row]);
    }
  }

  for (const side of sidesOf(paths)) {
    const [a, b] = side[0].y < side[1].y ? side : [side[1], side[0]];
    const [top, bottom] = [a.y / size, b.y / size];
    const xAt = (y) => (a.x + ((b.x - a.x) * (y - top)) / (bottom - top)) / size;
    for (let row = Math.floor(top); row < bottom; row++) {
      if (top === bottom) mark(row, a.x / size, b.x / size);
      else mark(row, xAt(Math.max(top, row)), xAt(Math.min(bottom, row + 1)));
      if (top > row + 0.5 || bottom <= row + 0.5) continue;
      crossings.set(row, [...(crossings.get(row) ?? []), xAt(row + 0.5)]);
    }
  }
  crossings.forEach((xs, row) => {
    xs.sort((one, other) => one - other);
    for (const [from, to] of chunk(xs, 2)) mark(row, from, to);
  });
  return [...tiles.values()];
}

const NO_RANGE = [Infinity, Infinity, -Infinity, -Infinity];
const sizeOf = (range) => (range[2] - range[0]) * (range[3] - range[1]);
const widen = (range, tile) => [
  Math.min(range[0], tile[0]),
  Math.min(range[1], tile[1]),
  Math.max(range[2], tile[0] + 1),
  Math.max(range[3], tile[1] + 1),
];

function groupOf(tiles) {
  const range = tiles.reduce(widen, NO_RANGE);
  return { tiles, range, spare: sizeOf(range) - tiles.length };
}

function runningSizes(tiles) {
  let range = NO_RANGE;
  return tiles.map((tile) => sizeOf((range = widen(range, tile))));
}

/** Splits a group along the line that saves the most tiles, and among equals, the most central. */
function split({ tiles }) {
  const cuts = [0, 1].flatMap((axis) => {
    const sorted = [...tiles].sort((one, other) => one[axis] - other[axis]);
    const [before, after] = [runningSizes(sorted), runningSizes([...sorted].reverse()).reverse()];
    return sorted.flatMap((tile, at) => {
      if (at === 0 || tile[axis] === sorted[at - 1][axis]) return [];
      const cost = before[at - 1] + after[at] + Math.abs(at / tiles.length - 0.5);
      return { axis, line: tile[axis], cost };
    });
  });
  const { axis, line } = minBy(cuts, 'cost');
  return partition(tiles, (tile) => tile[axis] < line).map(groupOf);
}

function tileBoxesOver(region, wantedZoom) {
  const ground = groundOf(region);
  if (ground.length === 0) return [];
  const zoom = gridZoomFor(ground, wantedZoom);
  const tiles = tilesUnder(ground, zoom);
  let groups = [groupOf(tiles)];
  while (groups.length < MOST_BOXES && sumBy(groups, 'spare') > tiles.length * SPARE_SHARE) {
    const loosest = maxBy(groups, 'spare');
    groups = groups.flatMap((group) => (group === loosest ? split(group) : group));
  }
  return groups.map(({ range }) => boxOfTiles(range, zoom));
}

const within = (bbox, boxes) =>
  boxes
    .map((box) => overlapOf(box, bbox))
    .filter(([west, south, east, north]) => west < east && south < north);

/** A few boxes on the tile grid of `zoom` that cover a region with no gap and no overlap. */
export const coverOf = (region, zoom) => within(region.bbox, tileBoxesOver(region, zoom));

/** The rectangles in which a device downloads an outlined region's map. */
export function packBoxesOf(region) {
  const inset = (box) => box.map((edge, side) => round(edge + (side < 2 ? 1 : -1) * INSET_DEG, 6));
  return within(region.bbox, tileBoxesOver(region, packZoomOf(region.maxZoom)).map(inset));
}

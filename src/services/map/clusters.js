import once from 'lodash/once.js';
import Supercluster from 'supercluster';
import { bboxCenter, bboxesOverlap, bboxOf, RADIANS } from '../../../domain/geo.js';
import { pointFeature } from '../../../domain/geojson.js';
import { mercatorBox } from '../../../domain/regions/tiles.js';
import { worldPoints } from '../../../domain/viewport.js';
import { groupInSteps } from '../pacing.js';
import { indexInBands } from './bands.js';
import { keptIndexesOf } from './keptIndexes.js';

// Clustering a whole city at every zoom takes a phone seconds. So at first only what is around the
// view is clustered, for one zoom, and points that share a small cell go in as one. While the map
// rests, the rest of that zoom follows, in blocks that each take a phone a moment.

const CELL_POINTS = 32;
const WINDOW_STEP_POINTS = 256;
const BLOCK_POINTS = 2048;
const MOST_CLUSTERS = 300;
const WORLD = [-180, -90, 180, 90];

const degreesPerPoint = (level) => 360 / worldPoints(level);

/**
 * The view with a margin, snapped to a grid so that a short pan changes nothing:
 * `[west, south, east, north, level]`.
 */
export function windowAround({ bbox, zoom }) {
  const level = Math.floor(zoom + 0.01);
  const across = WINDOW_STEP_POINTS * degreesPerPoint(level);
  const down = across * Math.cos(Math.round(bboxCenter(bbox).lat) * RADIANS);
  const below = (value, step) => Math.floor(value / step - 0.5) * step;
  const above = (value, step) => Math.ceil(value / step + 0.5) * step;
  const [west, south, east, north] = bbox;
  return [below(west, across), below(south, down), above(east, across), above(north, down), level];
}

function crop(records, [west, south, east, north]) {
  const { points } = keptIndexesOf(records);
  if (points) return points.inBox([west, south, east, north]);
  const inside = [];
  for (let at = 0; at < records.length; at++) {
    const record = records[at];
    if (record.lon >= west && record.lon <= east && record.lat >= south && record.lat <= north)
      inside.push(record);
  }
  return inside;
}

function cellsOf(records, level, lat) {
  const width = CELL_POINTS * degreesPerPoint(level);
  const height = width * Math.cos(Math.min(80, Math.abs(Math.round(lat))) * RADIANS);
  const [top, left] = [Math.floor(records[0].lat / height), Math.floor(records[0].lon / width)];
  const { floor } = Math;
  const cells = new Map();
  for (let at = 0; at < records.length; at++) {
    const record = records[at];
    const key = (floor(record.lat / height) - top) * 4096 + floor(record.lon / width) - left;
    const cell = cells.get(key);
    if (cell) cell.count++;
    else cells.set(key, { record, count: 1 });
  }
  return [...cells.values()];
}

/** The radius at which a full window holds no more than the most clusters. */
function crowdedRadius(window) {
  const [left, top, right, bottom] = mercatorBox(window);
  return worldPoints(window[4]) * Math.sqrt(((right - left) * (bottom - top)) / MOST_CLUSTERS);
}

const radiusFor = (cells, window, radius) =>
  cells.length > MOST_CLUSTERS ? Math.max(radius, crowdedRadius(window)) : radius;

const indexCells = (cells, level, radius) =>
  new Supercluster({
    minZoom: level,
    maxZoom: level,
    radius,
    map: ({ count }) => ({ count }),
    reduce(sum, { count }) {
      sum.count += count;
    },
  }).load(cells.map((cell) => pointFeature(cell.record, cell)));

function sortOut(found) {
  const [singles, clusters] = [[], []];
  for (let at = 0; at < found.length; at++) {
    const { geometry, properties } = found[at];
    if (properties.count === 1) singles.push(properties.record);
    else clusters.push({ geometry, count: properties.count });
  }
  return { singles, clusters };
}

const mostSingles = (level, { singleFrom, most }) => (level >= singleFrom ? most : 1);

function keptClustersIn(records, window) {
  const blocks = keptIndexesOf(records).clusters[window[4]];
  if (!blocks) return null;
  const near = blocks.filter(({ bbox }) => bboxesOverlap(bbox, window));
  const found = [].concat(...near.map(({ index }) => index.getClusters(window, window[4])));
  return found.length <= MOST_CLUSTERS ? sortOut(found) : null;
}

/**
 * What to draw in a window: `singles` (records) and `clusters` (`{ geometry, count }`). From the
 * level `singleFrom` on, nothing is clustered unless there would be more than `most` points.
 */
export function clusterIn(records, window, rules) {
  const level = window[4];
  const most = mostSingles(level, rules);
  const inside = once(() => crop(records, window));
  const kept = (most === 1 || inside().length > most) && keptClustersIn(records, window);
  if (kept) return kept;
  if (inside().length <= most) return { singles: inside(), clusters: [] };
  const cells = cellsOf(inside(), level, bboxCenter(window).lat);
  const index = indexCells(cells, level, radiusFor(cells, window, rules.radius));
  return sortOut(index.getClusters(WORLD, level));
}

/** Builds the indexes that make further windows of this level quick. It yields between steps. */
export function* warmUp(records, window, rules) {
  const [kept, level] = [keptIndexesOf(records), window[4]];
  if (!kept.points) yield (kept.points = yield* indexInBands(records));
  const inside = crop(records, window);
  if (inside.length <= mostSingles(level, rules) || keptClustersIn(records, window)) return;

  const { lat } = bboxCenter(window);
  yield;
  const radius = radiusFor(cellsOf(inside, level, lat), window, rules.radius);
  yield;
  const side = BLOCK_POINTS * degreesPerPoint(level);
  const blockOf = (one) => Math.floor(one.lat / side) * (1 << level) + Math.floor(one.lon / side);
  const blocks = [];
  for (const some of (yield* groupInSteps(records, blockOf)).values()) {
    yield;
    const [bbox, cells] = [bboxOf(some), cellsOf(some, level, lat)];
    yield;
    blocks.push({ bbox, index: indexCells(cells, level, radius) });
  }
  kept.clusters[level] = blocks;
}

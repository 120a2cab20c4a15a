import Supercluster from 'supercluster';
import { bboxCenter, RADIANS } from '../../../domain/geo.js';
import { fromPosition, pointFeature } from '../../../domain/geojson.js';
import { mercatorBox } from '../../../domain/regions/tiles.js';
import { worldPoints } from '../../../domain/viewport.js';

// Clustering a whole city at every zoom takes a phone seconds. So only what is around the view is
// clustered, for one zoom, and points that share a small cell go in as one.

const CELL_POINTS = 32;
const WINDOW_STEP_POINTS = 256;
const MOST_CLUSTERS = 300;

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

/**
 * What to draw in a window: `singles` (records) and `clusters` (`{ lat, lon, count }`). From the
 * level `singleFrom` on, nothing is clustered unless there would be more than `most` points.
 */
export function clusterIn(records, window, { singleFrom, most, radius }) {
  const level = window[4];
  const inside = crop(records, window);
  if (inside.length <= (level >= singleFrom ? most : 1)) return { singles: inside, clusters: [] };

  const cells = cellsOf(inside, level, bboxCenter(window).lat);
  const found = new Supercluster({
    minZoom: level,
    maxZoom: level,
    radius: cells.length > MOST_CLUSTERS ? Math.max(radius, crowdedRadius(window)) : radius,
    map: ({ count }) => ({ count }),
    reduce(sum, { count }) {
      sum.count += count;
    },
  })
    .load(cells.map((cell) => pointFeature(cell.record, cell)))
    .getClusters([-180, -90, 180, 90], level);
  return {
    singles: found
      .filter(({ properties }) => properties.count === 1)
      .map(({ properties }) => properties.record),
    clusters: found
      .filter(({ properties }) => properties.count > 1)
      .map(({ geometry, properties }) => ({
        ...fromPosition(geometry.coordinates),
        count: properties.count,
      })),
  };
}

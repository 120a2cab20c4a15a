import range from 'lodash/range.js';
import {
  bboxCenter,
  bboxContains,
  METRES_PER_DEGREE,
  metresPerDegreeLon,
} from '../../../../domain/geo.js';
import { placeOf } from '../../../../domain/routing/graph.js';

const CELL_M = 100;
const BLOCK_M = 2000;
const LARGEST_PLACE_M = 200;
const LONGEST_SHORE_STEP_M = 200;
// A merged or re-cut file can carry the box of another.
const LEAST_SHARE_IN_BOX = 0.8;

/** Turns a point into `[x, y]` in metres, which are true near `midLat`. */
export function flattenerAt(midLat) {
  const perDegreeLon = metresPerDegreeLon(midLat);
  return ({ lat, lon }) => [lon * perDegreeLon, lat * METRES_PER_DEGREE];
}

/**
 * A road, river or wood that crosses an extract's edge is usually kept whole, and can reach far
 * beyond it. Junctions, houses and small places lie inside.
 */
function forEachWitness({ graph, addresses, landmarks }, visit) {
  const { firstArc, marks } = graph;
  for (let node = 0; node < marks.length; node++)
    if (firstArc[node + 1] - firstArc[node] > 1) visit(placeOf(graph, node));
  addresses.forEach((address) => address.number && visit(address));
  for (const landmark of landmarks) if (landmark.reachM <= LARGEST_PLACE_M) visit(landmark);
}

/** A shore's points also vouch for the land behind them, so a straight dyke needs some too. */
function shoreThrough(spots) {
  const filled = spots.slice(1).flatMap(([toX, toY], at) => {
    const [x, y] = spots[at];
    const steps = Math.ceil(Math.hypot(toX - x, toY - y) / LONGEST_SHORE_STEP_M);
    return range(steps).flatMap((n) => [x + ((toX - x) * n) / steps, y + ((toY - y) * n) / steps]);
  });
  return filled.concat(spots.at(-1)).map((metres) => Math.round(10 * metres) / 10);
}

/**
 * What shows where an extract ends: the `box` that its header names, its `coast` as lines, and its
 * `witnesses`, the hectares known to lie in it, which are about `spacingM` apart. Lines and
 * witnesses are x and y in turn, by `flattenerAt(midLat)`. The first witnesses span all the rest.
 */
export function footprintOf(graph, { addresses, landmarks, coast, box }) {
  const midLat = bboxCenter(graph.bbox).lat;
  const flatten = flattenerAt(midLat);
  const [cells, blocks, first, rest] = [new Set(), new Set(), [], []];
  let [count, inBox] = [0, 0];
  const isNewIn = (seen, x, y, sideM) =>
    seen.size < seen.add(Math.round(x / sideM) * 1e6 + Math.round(y / sideM)).size;

  forEachWitness({ graph, addresses, landmarks }, (point) => {
    const [x, y] = flatten(point);
    if (!isNewIn(cells, x, y, CELL_M)) return;
    (isNewIn(blocks, x, y, BLOCK_M) ? first : rest).push(Math.round(x), Math.round(y));
    count++;
    if (box && bboxContains(box, point)) inBox++;
  });
  return {
    midLat,
    box: inBox >= LEAST_SHARE_IN_BOX * count ? box : undefined,
    spacingM: count > 0 ? BLOCK_M * Math.sqrt(blocks.size / count) : BLOCK_M,
    witnesses: first.concat(rest),
    coast: coast.map((line) => shoreThrough(line.map(flatten))),
  };
}

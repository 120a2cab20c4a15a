import Flatbush from 'flatbush';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import { nearestShare } from '../../../../domain/geo.js';

const SAME_M = 1e-6;
// A coast that is cut at the edge of a box ends with its last node inside.
const AT_EDGE_M = 500;
const MOST_STEPS = 30;

function stretchesOf(line) {
  const stretches = [];
  for (let at = 0; at + 4 <= line.length; at += 2) {
    const stretch = line.slice(at, at + 4);
    if (stretch[0] !== stretch[2] || stretch[1] !== stretch[3]) stretches.push(stretch);
  }
  return stretches;
}

function viewOf([fromX, fromY, toX, toY], x, y) {
  const [east, north] = [toX - fromX, toY - fromY];
  const lengthM = Math.hypot(east, north);
  const share = nearestShare(fromX - x, fromY - y, east, north);
  const foot = [fromX + share * east, fromY + share * north];
  return {
    foot,
    awayM: Math.hypot(foot[0] - x, foot[1] - y),
    rightM: ((x - fromX) * north - (y - fromY) * east) / lengthM,
    isAtEnd: share === 0 || share === 1,
  };
}

const isAtEdge = ([left, low, right, high], [x, y]) =>
  Math.min(x - left, y - low, right - x, high - y) < AT_EDGE_M;

function towardMiddle([left, low, right, high], [x, y], metres) {
  const [east, north] = [(left + right) / 2 - x, (low + high) / 2 - y];
  const share = Math.min(1, metres / Math.hypot(east, north));
  return [x + share * east, y + share * north];
}

/**
 * Returns the test of whether `[x, y]` lies at sea, which in OpenStreetMap is on the right of the
 * nearest coastline. Beyond the point where the extract cuts a coast off, nothing is known,
 * unless the coast leaves the extract's `box` there.
 */
export function seaTestOf(coast, box) {
  const stretches = coast.flatMap(stretchesOf);
  if (stretches.length === 0) return () => false;
  const index = new Flatbush(stretches.length);
  for (const [a, b, c, d] of stretches)
    index.add(Math.min(a, c), Math.min(b, d), Math.max(a, c), Math.max(b, d));
  index.finish();

  return function isAtSea([x, y], stepsLeft = MOST_STEPS) {
    const around = (count, withinM) =>
      index.neighbors(x, y, count, withinM).map((at) => viewOf(stretches[at], x, y));
    const near = around(Infinity, around(1)[0].awayM + 1);
    const { foot, awayM, isAtEnd } = minBy(near, 'awayM');
    // At a bend, two stretches are equally near, and only both together tell the side.
    const nearest = near.filter((view) => view.awayM - awayM < SAME_M);
    if (!isAtEnd || nearest.length > 1) return sumBy(nearest, 'rightM') > 0;
    if (!box || !isAtEdge(box, foot) || stepsLeft === 0) return false;
    // A loose end has no sides. A step that is shorter than the way to the coast cannot cross it.
    return isAtSea(towardMiddle(box, [x, y], 0.9 * awayM), stepsLeft - 1);
  };
}

import FlatQueue from 'flatqueue';
import { bboxCenter, bboxOf, bearingDeg, distanceM } from '../../geo.js';
import { LANDMARKS } from '../graphFile.js';
import { RANK } from '../ranks.js';
import { otherEnd } from './islands.js';

const MOST_STEPS = 0xffff;
// A landmark at the end of a lane tells little about the quick roads, so lanes count as nearer.
const LANE_HANDICAP = 0.8;

/** The outermost node in each sector around the middle. */
function chooseLandmarks(nodes) {
  const middle = bboxCenter(bboxOf(nodes));
  const chosen = Array.from({ length: LANDMARKS }, () => ({ node: nodes[0], reach: -1 }));
  for (const node of nodes) {
    const sector = Math.floor((bearingDeg(middle, node) * LANDMARKS) / 360) % LANDMARKS;
    const through = node.edges.some(({ kind }) => kind.rank <= RANK.through);
    const reach = distanceM(middle, node) * (through ? 1 : LANE_HANDICAP);
    if (reach > chosen[sector].reach) chosen[sector] = { node, reach };
  }
  return chosen.map(({ node }) => node);
}

function costsFrom(landmark, nodes) {
  const costs = new Float64Array(nodes.length).fill(Infinity);
  const queue = new FlatQueue();
  costs[landmark.row] = 0;
  queue.push(landmark, 0);
  while (queue.length > 0) {
    const cost = queue.peekValue();
    const node = queue.pop();
    if (cost > costs[node.row]) continue;
    for (const edge of node.edges) {
      const next = otherEnd(edge, node);
      if (cost + edge.cost >= costs[next.row]) continue;
      costs[next.row] = cost + edge.cost;
      queue.push(next, cost + edge.cost);
    }
  }
  return costs;
}

/**
 * Gives every node its cost to each landmark, in steps of the returned size. The costs ignore
 * one-ways, turns and limits, so the difference between two nodes is a lower bound of the drive
 * between them for any vehicle, on any part of the network.
 */
export function measureLandmarks(islands) {
  const tables = islands.map(({ nodes }) => {
    nodes.forEach((node, row) => (node.row = row));
    return chooseLandmarks(nodes).map((landmark) => costsFrom(landmark, nodes));
  });
  const highest = (most, costs) => costs.reduce((a, b) => Math.max(a, b), most);
  const step = Math.ceil(tables.flat().reduce(highest, 1) / MOST_STEPS);
  islands.forEach(({ nodes }, i) => {
    for (const node of nodes) {
      node.landmarks = tables[i].map((costs) => Math.floor(costs[node.row] / step));
    }
  });
  return step;
}

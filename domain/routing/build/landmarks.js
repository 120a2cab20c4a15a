import FlatQueue from 'flatqueue';
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import { bboxContains } from '../../geo.js';
import { LANDMARKS } from '../graphFile.js';
import { RANK } from '../ranks.js';
import { otherEnd } from './islands.js';

// Nearly two hours. A capped cost is still a lower bound, which is all that the search needs.
const FARTHEST = 0xffff;
// A landmark helps most near a trip's ends, so all but these lie inside the regions.
const FAR_LANDMARKS = 3;

/** `links` holds, for each node, its neighbours and the costs to them in turn. */
function costsFrom(landmark, links) {
  const costs = new Uint16Array(links.length).fill(FARTHEST);
  const queue = new FlatQueue();
  costs[landmark] = 0;
  queue.push(landmark, 0);
  while (queue.length > 0) {
    const cost = queue.peekValue();
    const node = queue.pop();
    if (cost > costs[node]) continue;
    for (let i = 0, link = links[node]; i < link.length; i += 2) {
      if (cost + link[i + 1] >= costs[link[i]]) continue;
      costs[link[i]] = cost + link[i + 1];
      queue.push(link[i], cost + link[i + 1]);
    }
  }
  return costs;
}

/**
 * Spreads landmarks over an island's streets, each as far as can be from those before it, and gives
 * every node its cost to each. The costs ignore one-ways, turns and limits, so they never differ
 * between two nodes by more than the drive between them, for any vehicle and in any region.
 */
export function measureLandmarks({ nodes }, regionBoxes) {
  nodes.forEach((node, row) => (node.row = row));
  const links = nodes.map((node) =>
    [].concat(...node.edges.map((edge) => [otherEnd(edge, node).row, edge.cost])),
  );
  const candidates = range(nodes.length).filter((row) =>
    nodes[row].edges.some(({ kind }) => kind.rank < RANK.lane),
  );
  const inRegions = candidates.filter((row) =>
    regionBoxes.some((box) => bboxContains(box, nodes[row])),
  );
  const table = new Uint16Array(nodes.length * LANDMARKS);
  const toNearest = costsFrom(0, links);
  for (let landmark = 0; landmark < LANDMARKS; landmark++) {
    const among = landmark >= FAR_LANDMARKS && inRegions.length > 0 ? inRegions : candidates;
    const costs = costsFrom(maxBy(among, (row) => toNearest[row]) ?? 0, links);
    for (let row = 0; row < costs.length; row++) {
      table[row * LANDMARKS + landmark] = costs[row];
      if (landmark === 0 || costs[row] < toNearest[row]) toNearest[row] = costs[row];
    }
  }
  for (const node of nodes) node.landmarks = table;
}

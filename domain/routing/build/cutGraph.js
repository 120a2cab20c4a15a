import memoize from 'lodash/memoize.js';
import pickBy from 'lodash/pickBy.js';
import { isHeld } from '../borders.js';
import { edgesIn, gateOf, kindOf, lineOf, nameOf, placeOf } from '../graph.js';
import { RESTRICTED, TURNING } from '../graphFile.js';
import { bendsOf, packGraph } from './packGraph.js';

export const edgesInAny = (graph, boxes) => [
  ...new Set(boxes.flatMap((box) => edgesIn(graph, box))),
];

/**
 * The road graph file for some `boxes` of a whole extract's graph, which lie in `bbox`. Edges that
 * leave them are kept whole, and their outer ends are the border to a neighbouring graph.
 */
export function cutGraph(graph, bbox, boxes = [bbox]) {
  const nodeOf = memoize((node) => ({
    ...placeOf(graph, node),
    gate: gateOf(graph, node),
    turning: graph.marks[node] & TURNING,
    restricted: graph.marks[node] & RESTRICTED,
    border: !isHeld([{ cover: boxes }], placeOf(graph, node)),
    landmarks: graph.landmarks,
    row: node,
  }));
  const edges = Array.from(Uint32Array.from(edgesInAny(graph, boxes)).sort(), (edge) => ({
    id: graph.edgeIds[edge],
    kind: kindOf(graph, edge),
    name: nameOf(graph, edge),
    from: nodeOf(graph.tails[2 * edge]),
    to: nodeOf(graph.tails[2 * edge + 1]),
    bends: bendsOf(lineOf(graph, edge)),
    cost: graph.costs[edge],
    headings: [graph.headings[2 * edge], graph.headings[2 * edge + 1]],
  }));
  const ids = new Set(edges.map(({ id }) => id));
  const [banned, watched] = [graph.banned, graph.watched].map((trails) =>
    pickBy(trails, (_, arcId) => ids.has(arcId >> 1)),
  );
  return packGraph(edges, { edition: graph.edition, bbox, cover: boxes, banned, watched });
}

import sortedIndexOf from 'lodash/sortedIndexOf.js';
import { pointAt, toUnits } from './graphUnits.js';
import { GATE_SHIFT } from './graphFile.js';

export const placeOf = ({ places }, node) => pointAt(places[2 * node], places[2 * node + 1]);

export const gateOf = (graph, node) => graph.gates[graph.marks[node] >> GATE_SHIFT];

export const kindOf = (graph, edge) => graph.kinds[graph.kindOf[edge]];

/** False for an arc against a one-way. */
export const isDriven = (graph, arc) => arc % 2 === 0 || !kindOf(graph, arc >> 1).oneway;

export const nameOf = (graph, edge) => graph.names[graph.nameOf[edge]];

/** An edge's points, from its first node to its last. */
export function lineOf(graph, edge) {
  const { bends, firstBend, tails } = graph;
  const line = [placeOf(graph, tails[2 * edge])];
  for (let i = firstBend[edge]; i < firstBend[edge + 1]; i++) {
    line.push(pointAt(bends[2 * i], bends[2 * i + 1]));
  }
  line.push(placeOf(graph, tails[2 * edge + 1]));
  return line;
}

/** The edges whose boxes touch `bbox`. */
export const edgesIn = (graph, bbox) => graph.index?.search(...bbox.map(toUnits)) ?? [];

/** An arc's id in the whole extract, which is the same in every region's graph. */
export const arcIdOf = (graph, arc) => 2 * graph.edgeIds[arc >> 1] + (arc & 1);

/** The graph's arc with that id, or a negative number. */
export const arcWithId = (graph, arcId) =>
  2 * sortedIndexOf(graph.edgeIds, arcId >> 1) + (arcId & 1);

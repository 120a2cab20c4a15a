import sortedIndexOf from 'lodash/sortedIndexOf.js';
import { bboxWithin, flatRulerAt } from '../geo.js';
import { pointAt, toUnits, UNITS_PER_DEGREE } from './graphUnits.js';
import { GATE_SHIFT } from './graphFile.js';

export const placeOf = ({ places }, node) => pointAt(places[2 * node], places[2 * node + 1]);

export const gateOf = (graph, node) => graph.gates[graph.marks[node] >> GATE_SHIFT];

export const kindOf = (graph, edge) => graph.kinds[graph.kindOf[edge]];

/** False for an arc against a one-way. */
export const isDriven = (graph, arc) => arc % 2 === 0 || !kindOf(graph, arc >> 1).oneway;

export const nameOf = (graph, edge) => graph.names[graph.nameOf[edge]];

/** An arc's GeoJSON positions, in the order in which they are driven. */
export function positionsOf({ bends, firstBend, tails, places }, arc) {
  const first = 2 * tails[arc & ~1];
  const last = 2 * tails[arc | 1];
  const line = [[places[first] / UNITS_PER_DEGREE, places[first + 1] / UNITS_PER_DEGREE]];
  for (let i = 2 * firstBend[arc >> 1], end = 2 * firstBend[(arc >> 1) + 1]; i < end; i += 2) {
    line.push([bends[i] / UNITS_PER_DEGREE, bends[i + 1] / UNITS_PER_DEGREE]);
  }
  line.push([places[last] / UNITS_PER_DEGREE, places[last + 1] / UNITS_PER_DEGREE]);
  return arc & 1 ? line.reverse() : line;
}

/** An edge's points, from its first node to its last. */
export const lineOf = (graph, edge) =>
  positionsOf(graph, 2 * edge).map((position) => ({ lat: position[1], lon: position[0] }));

/** The edges whose boxes touch `bbox`. */
export const edgesIn = (graph, bbox) => graph.index?.search(...bbox.map(toUnits)) ?? [];

/** Calls `visit(edge, boxM)` for the edges around a point. None is nearer than its `boxM`. */
export function eachEdgeNear({ index }, { lat, lon }, radiusM, visit) {
  const measure = flatRulerAt(lat);
  const x = lon * UNITS_PER_DEGREE;
  const y = lat * UNITS_PER_DEGREE;
  const box = bboxWithin({ lat, lon }, radiusM).map(toUnits);
  index?.search(box[0], box[1], box[2], box[3], (edge, west, south, east, north) => {
    const units = measure(Math.max(south - y, 0, y - north), Math.max(west - x, 0, x - east));
    visit(edge, units / UNITS_PER_DEGREE);
  });
}

/** An arc's id in the whole extract, which is the same in every region's graph. */
export const arcIdOf = (graph, arc) => 2 * graph.edgeIds[arc >> 1] + (arc & 1);

/** The graph's arc with that id, or a negative number. */
export const arcWithId = (graph, arcId) =>
  2 * sortedIndexOf(graph.edgeIds, arcId >> 1) + (arcId & 1);

import sortBy from 'lodash/sortBy.js';
import { bboxContains, distanceM } from '../geo.js';
import { isDriven, kindOf, placeOf } from './graph.js';
import { BORDER } from './graphFile.js';
import { fits } from './vehicle.js';

// What a metre of unknown ground costs beyond a road of each rank. It is dearer than a known road,
// and least so beyond a main road, which is the likeliest to lead on.
const UNKNOWN_COST_PER_M = [5, 2, 3, 8, 20];
const MOST_SPOTS = 8;

/** A graph that was cut to an outline holds only the boxes of its `cover`. */
export const isHeld = (graphs, point) =>
  graphs.some(({ bbox, cover = [bbox] }) => cover.some((box) => bboxContains(box, point)));

/**
 * The best spots at which to leave the graphs for a point beyond them or, with `inward`, to come in
 * from it. Each has the `extraCost` of the way between. A whole extract has none.
 */
export function borderSpots(graphs, point, vehicle, inward) {
  const spots = [];
  for (const graph of graphs) {
    graph.marks.forEach((mark, node) => {
      if (!(mark & BORDER) || isHeld(graphs, placeOf(graph, node))) return;
      const offM = distanceM(point, placeOf(graph, node));
      for (const arc of graph.arcs.subarray(graph.firstArc[node], graph.firstArc[node + 1])) {
        const kind = kindOf(graph, arc >> 1);
        if (!isDriven(graph, inward ? arc : arc ^ 1) || !fits(vehicle, kind)) continue;
        const extraCost = Math.round(offM * UNKNOWN_COST_PER_M[kind.rank]);
        spots.push({ graph, edge: arc >> 1, share: arc & 1, offM, extraCost });
      }
    });
  }
  return sortBy(spots, 'extraCost').slice(0, MOST_SPOTS);
}

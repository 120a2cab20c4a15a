import { bearingDeg, signedDeg } from '../geo.js';
import { eachEdgeNear, isDriven, kindOf, lineOf } from './graph.js';
import { approachTo, metresAlong } from './lines.js';
import { fits } from './vehicle.js';

/** A point with no usable road within this distance has no route. */
const FARTHEST_ROAD_M = 2000;

const RADII_M = [15, 40, 100, 250, 600, FARTHEST_ROAD_M];
// At a junction, and where regions overlap, several edges are equally near.
const TIE_M = 0.05;
// A house beside a motorway or above a tunnel cannot be reached from it.
const ON_FENCED_ROAD_M = 12;
const FENCE_M = 150;
// A moving vehicle is on a road that runs its way, even if a crossing one is a little nearer.
const SAME_WAY_DEG = 60;
const WRONG_WAY_M = 25;

// A sign that is dropped with a glove lands beside its road. On a junction it closes every arm.
export const SIGN_REACH_M = 30;
const SAME_JUNCTION_M = 1;

function approach(graph, edge, nearness, headingDeg) {
  const kind = kindOf(graph, edge);
  const line = lineOf(graph, edge);
  let best = { score: Infinity };
  for (let i = 1; i < line.length; i++) {
    const { share, offM } = nearness(line[i - 1], line[i]);
    let score = kind.fenced && offM > ON_FENCED_ROAD_M ? offM + FENCE_M : offM;
    if (score >= best.score) continue;
    let facing;
    if (headingDeg !== undefined) {
      const askew = Math.abs(signedDeg(bearingDeg(line[i - 1], line[i]) - headingDeg));
      if (askew <= SAME_WAY_DEG) facing = 2 * edge;
      else if (askew >= 180 - SAME_WAY_DEG && !kind.oneway) facing = 2 * edge + 1;
      else score += WRONG_WAY_M;
    }
    if (score < best.score) best = { graph, edge, line, i, share, offM, facing, score };
  }
  return best;
}

function spotOf({ graph, edge, line, i, share, offM, facing }) {
  const metres = metresAlong(line);
  const atM = metres[i - 1] + (metres[i] - metres[i - 1]) * share;
  return { graph, edge, offM, facing, share: atM / metres.at(-1) || 0 };
}

/**
 * The nearest spots on roads that the vehicle fits and `accepts(graph, edge)` agrees to, each as
 * `{ graph, edge, share, offM, facing }`. `facing` is the arc that `point.headingDeg` runs along.
 */
export function snap(graphs, point, vehicle, accepts, withinM = FARTHEST_ROAD_M) {
  const nearness = approachTo(point);
  for (const radiusM of RADII_M) {
    const near = [];
    let least = Infinity;
    for (const graph of graphs) {
      eachEdgeNear(graph, point, radiusM, (edge, boxM) => {
        if (boxM > least + TIE_M || (accepts && !accepts(graph, edge))) return;
        if (!fits(vehicle, kindOf(graph, edge))) return;
        const spot = approach(graph, edge, nearness, point.headingDeg);
        least = Math.min(least, spot.score);
        near.push(spot);
      });
    }
    if (least <= radiusM) return near.filter(({ score }) => score <= least + TIE_M).map(spotOf);
    if (radiusM >= withinM && !near.some(({ offM }) => offM <= withinM)) break;
  }
  return [];
}

/** The spots on the road that a closure at `point` closes, whatever may drive there. */
export function roadsAt(graphs, point, reachM = SIGN_REACH_M) {
  const nearness = approachTo(point);
  const near = [];
  for (const graph of graphs)
    eachEdgeNear(graph, point, reachM, (edge) => near.push(approach(graph, edge, nearness)));
  const leastM = near.reduce((metres, { offM }) => Math.min(metres, offM), reachM);
  return near.filter(({ offM }) => offM <= leastM + SAME_JUNCTION_M).map(spotOf);
}

/** A spot in each direction that its road may be driven, with its `share` along that `arc`. */
export const directionsAt = ({ graph, edge, share, facing, extraCost = 0 }) =>
  [2 * edge, 2 * edge + 1]
    .filter((arc) => isDriven(graph, arc))
    .map((arc) => ({
      graph,
      arc,
      share: arc & 1 ? 1 - share : share,
      extraCost,
      turnsAround: facing === (arc ^ 1),
    }));

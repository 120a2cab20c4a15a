import minBy from 'lodash/minBy.js';
import { bearingDeg, RADIANS } from '../geo.js';
import { areaHolds } from './areas.js';
import { lineOf } from './graph.js';
import { lengthOf, pointAlong } from './lines.js';
import { obstructionsOf } from './obstructions.js';

// Obstacles cost days, not infinity, so that one search also finds where a trip with no way round
// has to stop. An area's edge is the better place for that: a crew can choose to pass it.
const CLOSURE_COST = 10_000_000;
const AREA_EDGE_COST = 1_000_000;
const INSIDE_FACTOR = 20;
// To stand upwind is worth a detour of ten minutes from the side, and of twenty from downwind.
const CROSSWIND_COST = 6000;
const STAND_OFF_M = 10;
const UNHINDERED = { suspectsOf: () => null, tollOf: () => 0, cut: (path) => ({ path }) };

/** 1 for a point squarely upwind of an area's source, and -1 downwind. NaN without a wind. */
const upwindness = (area, point, trip) =>
  Math.cos((bearingDeg(area.source, point) - (area.windDirDeg ?? trip.windDirDeg)) * RADIANS);

/** The path, ending a little before that share of one of its steps. */
function endBefore(path, index, share) {
  let [last, endShare, leftM] = [index, share, STAND_OFF_M];
  for (;;) {
    const { graph, arc } = path.steps[last];
    const wholeM = lengthOf(lineOf(graph, arc >> 1));
    if (last === 0 || endShare * wholeM > leftM) {
      endShare = Math.max(last === 0 ? path.startShare : 0, endShare - leftM / wholeM);
      return { ...path, steps: path.steps.slice(0, last + 1), endShare };
    }
    [last, endShare, leftM] = [last - 1, 1, leftM - endShare * wholeM];
  }
}

/** What a trip's obstacles cost a search, and where they end its path. */
export function createAvoidance(graphs, trip) {
  const { from, to, obstacles, through } = trip;
  if (obstacles.length === 0) return UNHINDERED;
  const obstructions = obstructionsOf(graphs, obstacles);
  const around = (point) => obstacles.filter((one) => one.geometry && areaHolds(one, point));
  const aroundStart = around(from);
  const aroundGoal = around(to).filter((area) => !aroundStart.includes(area));
  const halts = (obstacle) => !aroundStart.includes(obstacle) && !through.includes(obstacle.id);

  function edgeCostOf(area, graph, edge, share) {
    if (!aroundGoal.includes(area)) return AREA_EDGE_COST;
    const line = lineOf(graph, edge);
    const entry = pointAlong(line, share * lengthOf(line));
    return AREA_EDGE_COST + (CROSSWIND_COST * (1 - upwindness(area, entry, trip)) || 0);
  }

  /** What obstacles add to driving between two shares of an arc. */
  function tollOf(graph, arc, fromShare, toShare) {
    const edge = arc >> 1;
    const [low, high] = arc & 1 ? [1 - toShare, 1 - fromShare] : [fromShare, toShare];
    let toll = 0;
    for (const span of obstructions.get(graph).spansOn(edge)) {
      if (span.to < low || span.from > high) continue;
      if (!span.obstacle.geometry) {
        toll += CLOSURE_COST;
        continue;
      }
      const inside = Math.min(span.to, high) - Math.max(span.from, low);
      toll += INSIDE_FACTOR * inside * graph.costs[edge];
      for (const share of [span.from, span.to]) {
        if (share > low && share < high) toll += edgeCostOf(span.obstacle, graph, edge, share);
      }
    }
    return Math.round(toll);
  }

  /** The `path` as far as the first `obstacle` that it may not enter, if there is one. */
  function cut(path) {
    const { steps, startShare, endShare } = path;
    for (let i = 0; i < steps.length; i++) {
      const { graph, arc } = steps[i];
      const spans = obstructions.get(graph).spansOn(arc >> 1);
      if (spans.length === 0) continue;
      const met = spans
        .map((span) => (arc & 1 ? { ...span, from: 1 - span.to, to: 1 - span.from } : span))
        .filter((span) => i > 0 || span.to > startShare)
        .filter((span) => i < steps.length - 1 || span.from < endShare)
        .filter(({ obstacle }) => halts(obstacle));
      const first = minBy(met, 'from');
      if (first) return { path: endBefore(path, i, first.from), obstacle: first.obstacle };
    }
    return { path, obstacle: aroundGoal.find(halts) };
  }

  /** Why a route ends at `end`. */
  function stopAt(obstacle, end) {
    const holdsGoal = aroundGoal.includes(obstacle);
    const wind = obstacle.geometry ? upwindness(obstacle, end, trip) : NaN;
    return {
      id: obstacle.id,
      kind: obstacle.kind,
      title: obstacle.title ?? '',
      holdsGoal,
      side: Number.isNaN(wind) ? null : ['downwind', 'crosswind', 'upwind'][Math.round(wind) + 1],
    };
  }

  return { suspectsOf: (graph) => obstructions.get(graph).suspects, tollOf, cut, stopAt };
}

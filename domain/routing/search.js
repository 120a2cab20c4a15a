import { createFrontier } from './frontier.js';
import { arcIdOf } from './graph.js';
import { LANDMARKS } from './graphFile.js';
import { directionsAt } from './snap.js';
import { trailsEndingIn } from './trails.js';
import { U_TURN_COST } from './turns.js';

/** The landmarks that lie most squarely behind the start and beyond the goal. */
function landmarksFor(start, goal) {
  const rowOf = ({ graph, edge }) => graph.landmarks.subarray(graph.tails[2 * edge] * LANDMARKS);
  const fromStart = rowOf(start);
  const fromGoal = rowOf(goal);
  const gains = [];
  for (let i = 0; i < LANDMARKS; i++) gains.push(fromStart[i] - fromGoal[i]);
  return {
    behind: gains.indexOf(Math.min(...gains)),
    beyond: gains.lastIndexOf(Math.max(...gains)),
  };
}

/** The steps from a label back to where its half began, and the `{ share }` there. */
function unwind(last, flip) {
  const steps = [];
  let label = last;
  for (; label.part; label = label.before)
    steps.push({ graph: label.part.graph, arc: label.arc ^ flip });
  return { steps, ...label };
}

function pathThrough({ outward, inward, cost }) {
  const [head, tail] = [unwind(outward, 0), unwind(inward, 1)];
  const steps = head.steps.reverse().concat(tail.steps.slice(1));
  return {
    steps,
    startShare: head.share,
    endShare: tail.share,
    turnsAround: head.turnsAround,
    cost,
  };
}

function holding(labels) {
  const reached = ({ watched }, arcId) =>
    labels.has(arcId) || Boolean(watched[arcId]?.some((trail) => labels.has(trail)));
  return (graph, edge) => {
    const arcId = arcIdOf(graph, 2 * edge);
    return reached(graph, arcId) || reached(graph, arcId + 1);
  };
}

/**
 * Searches from both ends at once between snapped spots on graphs of one edition, steered by
 * landmarks. `path` is the cheapest `{ steps: [{ graph, arc }], startShare, endShare, turnsAround,
 * cost }`. Without one, `cutOff` is 'start' or 'goal', and `holds(graph, edge)` tells which roads
 * are cut off with it.
 */
export function search(graphs, starts, goals, vehicle, avoidance) {
  const { behind, beyond } = landmarksFor(starts[0], goals[0]);
  const [fromStart, fromGoal] = [new Map(), new Map()];
  let best = { cost: Infinity };

  const costOf = (graph, arc, fromShare, toShare) =>
    Math.round(graph.costs[arc >> 1] * (toShare - fromShare)) +
    avoidance.tollOf(graph, arc, fromShare, toShare);

  function meet(outward, inward) {
    const goalIsBehind = inward.before.share < outward.before.share;
    // Both labels have paid for the edge on which they meet.
    const cost = outward.cost + inward.cost - costOf(outward.part.graph, outward.arc, 0, 1);
    if (cost < best.cost && !goalIsBehind) best = { outward, inward, cost };
  }

  const forth = createFrontier(graphs, {
    vehicle,
    avoidance,
    toward: beyond,
    awayFrom: behind,
    labels: fromStart,
    otherLabels: fromGoal,
    meet,
  });
  const back = createFrontier(graphs, {
    backward: true,
    vehicle,
    avoidance,
    toward: behind,
    awayFrom: beyond,
    labels: fromGoal,
    otherLabels: fromStart,
    meet: (inward, outward) => meet(outward, inward),
  });

  for (const { graph, arc, share, turnsAround, extraCost } of starts.flatMap(directionsAt)) {
    const cost = costOf(graph, arc, share, 1) + extraCost + (turnsAround ? U_TURN_COST : 0);
    forth.offer(graph, arc, arcIdOf(graph, arc), cost, { share, turnsAround });
  }
  for (const { graph, arc, share, extraCost } of goals.flatMap(directionsAt)) {
    for (const trail of trailsEndingIn(graph, arcIdOf(graph, arc))) {
      back.offer(graph, arc ^ 1, trail, costOf(graph, arc, 0, share) + extraCost, { share });
    }
  }

  // The halves' landmark terms cancel on any one path, so their keys add up to twice its cost.
  while (forth.leastKey + back.leastKey < 2 * best.cost) {
    (forth.waiting <= back.waiting ? forth : back).advance();
  }
  if (best.outward) return { path: pathThrough(best) };
  return forth.waiting === 0
    ? { cutOff: 'start', holds: holding(fromStart) }
    : { cutOff: 'goal', holds: holding(fromGoal) };
}

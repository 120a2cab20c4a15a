import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { createFrontier } from './frontier.js';
import { arcIdOf } from './graph.js';
import { LANDMARKS } from './graphFile.js';
import { directionsAt } from './snap.js';
import { trailsEndingIn } from './trails.js';
import { U_TURN_COST } from './turns.js';

/** The landmarks that lie most squarely behind the start and beyond the goal. */
function landmarksFor(start, goal) {
  const costAt = ({ graph, edge }, landmark) =>
    graph.landmarks[graph.tails[2 * edge] * LANDMARKS + landmark];
  const ranked = sortBy(
    range(LANDMARKS),
    (landmark) => costAt(start, landmark) - costAt(goal, landmark),
  );
  return { behind: ranked[0], beyond: ranked.at(-1) };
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

const holding = (labels) => (graph, edge) =>
  [2 * edge, 2 * edge + 1].some((arc) =>
    trailsEndingIn(graph, arcIdOf(graph, arc)).some((trail) => labels.has(trail)),
  );

/**
 * Searches from both ends at once between snapped spots on graphs of one edition, steered by
 * landmarks. `path` is the cheapest `{ steps: [{ graph, arc }], startShare, endShare, turnsAround,
 * cost }`. Without one, `cutOff` is 'start' or 'goal', and `holds(graph, edge)` tells which roads
 * are cut off with it.
 */
export function search(graphs, starts, goals, vehicle) {
  const { behind, beyond } = landmarksFor(starts[0], goals[0]);
  const [fromStart, fromGoal] = [new Map(), new Map()];
  let best = { cost: Infinity };

  function meet(outward, inward) {
    const goalIsBehind = inward.before.share < outward.before.share;
    // Both labels have paid for the edge on which they meet.
    const cost = outward.cost + inward.cost - outward.part.graph.costs[outward.arc >> 1];
    if (cost < best.cost && !goalIsBehind) best = { outward, inward, cost };
  }

  const forth = createFrontier(graphs, {
    vehicle,
    toward: beyond,
    awayFrom: behind,
    labels: fromStart,
    otherLabels: fromGoal,
    meet,
  });
  const back = createFrontier(graphs, {
    backward: true,
    vehicle,
    toward: behind,
    awayFrom: beyond,
    labels: fromGoal,
    otherLabels: fromStart,
    meet: (inward, outward) => meet(outward, inward),
  });

  for (const { graph, arc, share, turnsAround } of starts.flatMap(directionsAt)) {
    const cost = Math.round(graph.costs[arc >> 1] * (1 - share)) + (turnsAround ? U_TURN_COST : 0);
    forth.offer(graph, arc, arcIdOf(graph, arc), cost, { share, turnsAround });
  }
  for (const { graph, arc, share } of goals.flatMap(directionsAt)) {
    for (const trail of trailsEndingIn(graph, arcIdOf(graph, arc))) {
      back.offer(graph, arc ^ 1, trail, Math.round(graph.costs[arc >> 1] * share), { share });
    }
  }

  // The halves' landmark terms cancel on any one path, so their keys add up to twice its cost.
  const [one, other] = [forth.queue, back.queue];
  while (
    one.length > 0 &&
    other.length > 0 &&
    one.peekValue() + other.peekValue() < 2 * best.cost
  ) {
    const label = (one.length <= other.length ? one : other).pop();
    if (!label.beaten) label.part.expand(label, label.arc);
  }
  if (best.outward) return { path: pathThrough(best) };
  return one.length === 0
    ? { cutOff: 'start', holds: holding(fromStart) }
    : { cutOff: 'goal', holds: holding(fromGoal) };
}

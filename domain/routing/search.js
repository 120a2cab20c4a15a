import FlatQueue from 'flatqueue';
import { createEstimate } from './estimate.js';
import { createExplorer } from './explorer.js';
import { directionsAt } from './snap.js';
import { U_TURN_COST } from './turns.js';

function pathTo(last) {
  const steps = [];
  let label = last;
  for (; label.explorer; label = label.before) {
    steps.push({ graph: label.explorer.graph, arc: label.arc });
  }
  return { ...label, steps: steps.reverse(), endShare: last.endShare, cost: last.cost };
}

/**
 * A* with landmarks between snapped spots, over graphs of one edition. `path` is the cheapest
 * `{ steps: [{ graph, arc }], startShare, endShare, turnsAround, cost }`. Without one,
 * `reaches(graph, edge)` tells which roads can be driven to.
 */
export function search(graphs, starts, goals, vehicle) {
  const queue = new FlatQueue();
  const estimateOn = createEstimate(starts[0], goals);
  const explorers = [];
  for (const graph of graphs) {
    explorers.push(
      createExplorer(graph, { queue, vehicle, explorers, estimate: estimateOn(graph) }),
    );
  }
  const explorerOf = (graph) => explorers[graphs.indexOf(graph)];

  for (const goal of goals) directionsAt(goal).forEach(explorerOf(goal.graph).addGoal);
  for (const start of starts) {
    for (const direction of directionsAt(start)) {
      const behind = start.facing === (direction.arc ^ 1);
      explorerOf(start.graph).addStart(direction, behind ? U_TURN_COST : 0);
    }
  }

  while (queue.length > 0) {
    const label = queue.pop();
    if (label.endShare !== undefined) return { path: pathTo(label) };
    label.explorer.expand(label);
  }
  return { reaches: (graph, edge) => explorerOf(graph).hasEntered(edge) };
}

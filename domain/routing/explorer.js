import { arcIdOf, arcWithId } from './graph.js';
import { BORDER, GATE_SHIFT, RESTRICTED, TURNING } from './graphFile.js';
import { followTrail } from './trails.js';
import { COST_PER_SECOND, TURN_COSTS, U_TURN_COST } from './turns.js';
import { fits } from './vehicle.js';

/**
 * One graph's share of a search. A label `{ explorer, arc, cost, trail, before }` stands for a
 * drive to the end of `arc`; one with `endShare` stops at a goal on it. Labels belong to arcs, not
 * nodes, because what a turn costs and whether it is allowed depends on where one comes from.
 */
export function createExplorer(graph, { queue, vehicle, estimate, explorers }) {
  const { tails, headings, costs, kindOf, marks, firstExit, exits, trails } = graph;
  const open = graph.kinds.map((kind) => fits(vehicle, kind));
  // Costs are kept plus one, so that a fresh array means "not reached".
  const best = new Uint32Array(tails.length);
  const bestByTrail = new Map();
  const entered = new Uint8Array(costs.length);
  const hasGoal = new Uint8Array(tails.length);
  const goalShares = new Map();

  function offer(arc, cost, trail, before) {
    const known = trail === '' ? best[arc] : (bestByTrail.get(trail) ?? 0);
    if (known !== 0 && known <= cost + 1) return;
    if (trail === '') best[arc] = cost + 1;
    else bestByTrail.set(trail, cost + 1);
    entered[arc >> 1] = 1;
    queue.push({ explorer, arc, cost, trail, before }, cost + estimate(tails[arc ^ 1]));
  }

  function offerGoal(arc, costAtShare, share, before) {
    const endShare = goalShares.get(arc);
    if (endShare < share) return;
    const cost = costAtShare + Math.round(costs[arc >> 1] * (endShare - share));
    queue.push({ explorer, arc, cost, before, endShare }, cost);
  }

  function handOver({ arc, cost, trail, before }) {
    for (const other of explorers) {
      const twin = other === explorer ? -1 : arcWithId(other.graph, arcIdOf(graph, arc));
      if (twin >= 0) other.offer(twin, cost, trail, before);
    }
  }

  function expand(label) {
    const { arc, cost } = label;
    let { trail } = label;
    if (cost >= (trail === '' ? best[arc] : bestByTrail.get(trail))) return;
    const back = arc ^ 1;
    const node = tails[back];
    const mark = marks[node];
    let through = cost;
    if (mark > TURNING) {
      if (mark & BORDER) handOver(label);
      if (mark & RESTRICTED) trail ||= String(arcIdOf(graph, arc));
      const gate = graph.gates[mark >> GATE_SHIFT];
      if (gate && !fits(vehicle, gate)) return;
      if (gate) through += gate.delayS * COST_PER_SECOND;
    }
    const backHeading = headings[back];
    for (let i = firstExit[node], end = firstExit[node + 1]; i < end; i++) {
      const next = exits[i];
      if (next === back ? (mark & TURNING) === 0 : !open[kindOf[next >> 1]]) continue;
      const onward = trail === '' ? '' : followTrail(trails, trail, arcIdOf(graph, next));
      if (onward === null) continue;
      const atTail =
        through + (next === back ? U_TURN_COST : TURN_COSTS[(headings[next] - backHeading) & 255]);
      if (hasGoal[next] === 1) offerGoal(next, atTail, 0, label);
      offer(next, atTail + costs[next >> 1], onward, label);
    }
  }

  const explorer = {
    graph,
    offer,
    expand,
    hasEntered: (edge) => entered[edge] === 1,
    addGoal({ arc, share }) {
      hasGoal[arc] = 1;
      goalShares.set(arc, share);
    },
    /** Add the goals first. The first label of a drive has `{ startShare }` before it. */
    addStart({ arc, share }, cost) {
      const before = { startShare: share, turnsAround: cost > 0 };
      if (hasGoal[arc] === 1) offerGoal(arc, cost, share, before);
      offer(arc, cost + Math.round(costs[arc >> 1] * (1 - share)), '', before);
    },
  };
  return explorer;
}

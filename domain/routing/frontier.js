import FlatQueue from 'flatqueue';
import { arcIdOf, arcWithId } from './graph.js';
import { BORDER, GATE_SHIFT, LANDMARKS, RESTRICTED, TURNING } from './graphFile.js';
import { trailsAfter, trailsBefore } from './trails.js';
import { COST_PER_SECOND, TURN_COSTS, U_TURN_COST } from './turns.js';
import { fits } from './vehicle.js';

/**
 * One half of a search: outward from the start or, with `backward`, against the traffic from the
 * goal. What a turn costs, and whether it is allowed, depends on where one comes from, so labels
 * belong to trails and not to nodes. A label is `{ part, arc, trail, cost, before }`, where `arc`
 * points away from where this half began and `cost` reaches to that arc's end.
 *
 * `meet(own, other)` hears of every label on a trail that the other half has reached.
 */
export function createFrontier(
  graphs,
  { backward, vehicle, toward, awayFrom, labels, otherLabels, meet },
) {
  const queue = new FlatQueue();
  const flip = backward ? 1 : 0;
  const trailsOnward = backward ? trailsBefore : trailsAfter;

  function partOf(graph) {
    const { tails, headings, costs, kindOf, marks, firstArc, arcs, edgeIds, landmarks } = graph;
    // For each kind of road, bit 0 says that its even arcs are open and bit 1 its odd ones.
    const open = graph.kinds.map((kind) =>
      fits(vehicle, kind) ? (kind.oneway ? 1 << flip : 3) : 0,
    );

    function offer(arc, trail, cost, before) {
      const met = otherLabels.get(trail);
      if (met !== undefined) meet({ part, arc, trail, cost, before }, met);
      const known = labels.get(trail);
      if (known !== undefined) {
        if (known.cost <= cost) return;
        known.beaten = true;
      }
      const label = { part, arc, trail, cost, before, beaten: false };
      labels.set(trail, label);
      const row = tails[arc ^ 1] * LANDMARKS;
      queue.push(label, 2 * cost + landmarks[row + toward] - landmarks[row + awayFrom]);
    }

    function expand(label, arc) {
      const back = arc ^ 1;
      const node = tails[back];
      const mark = marks[node];
      let through = label.cost;
      if (mark >= BORDER) {
        if (mark & BORDER && label.part === part) expandInOthers(label);
        const gate = graph.gates[mark >> GATE_SHIFT];
        if (gate && !fits(vehicle, gate)) return;
        if (gate) through += gate.delayS * COST_PER_SECOND;
      }
      const restricted = (mark & RESTRICTED) !== 0;
      // Coming back to a junction gains nothing where every turn was open the first time.
      const mayTurn = (mark & TURNING) !== 0 && marks[tails[arc]] !== TURNING;
      const backHeading = headings[back];
      for (let i = firstArc[node], end = firstArc[node + 1]; i < end; i++) {
        const next = arcs[i];
        if (next === back && !mayTurn) continue;
        const edge = next >> 1;
        if ((open[kindOf[edge]] & (1 << (next & 1))) === 0) continue;
        const turn = next === back ? U_TURN_COST : TURN_COSTS[(headings[next] - backHeading) & 255];
        const cost = through + turn + costs[edge];
        const arcId = 2 * edgeIds[edge] + ((next & 1) ^ flip);
        if (restricted) {
          for (const trail of trailsOnward(graph, label.trail, arcId))
            offer(next, trail, cost, label);
        } else offer(next, arcId, cost, label);
      }
    }

    const part = { graph, offer, expand };
    return part;
  }

  const parts = graphs.map(partOf);

  function expandInOthers(label) {
    for (const part of parts) {
      const twin = arcWithId(part.graph, arcIdOf(label.part.graph, label.arc));
      if (part !== label.part && twin >= 0) part.expand(label, twin);
    }
  }

  return { queue, offer: (graph, ...label) => parts[graphs.indexOf(graph)].offer(...label) };
}

import FlatQueue from 'flatqueue';
import { arcIdOf, arcWithId } from './graph.js';
import { BORDER, GATE_SHIFT, LANDMARKS, RESTRICTED, TURNING } from './graphFile.js';
import { trailsAfter, trailsBefore } from './trails.js';
import { COST_PER_SECOND, TURN_COSTS, U_TURN_COST } from './turns.js';
import { fits } from './vehicle.js';

// Labels are taken in batches whose keys lie within about a second and a half. Ordering them one by
// one would cost more than the few that are expanded too early, and then again.
const BATCH_KEYS = 32;
// Keys are 32-bit integers. Only a way through fifty closures costs this much.
const MOST_COST = 2 ** 29;

/**
 * One half of a search: outward from the start or, with `backward`, against the traffic from the
 * goal. What a turn costs, and whether it is allowed, depends on where one comes from, so labels
 * belong to trails and not to nodes. A label is `{ part, arc, trail, cost, before }`, where `arc`
 * points away from where this half began and `cost` reaches to that arc's end.
 *
 * `meet(own, other)` hears of every label on a trail that the other half has reached. `advance()`
 * expands those of the `waiting` labels that have the `leastKey`.
 */
export function createFrontier(
  graphs,
  { backward, vehicle, avoidance, toward, awayFrom, labels, otherLabels, meet },
) {
  const queue = new FlatQueue();
  // The newest label of each batch, which links to the `earlier` ones.
  const batches = new Map();
  const frontier = { waiting: 0, leastKey: Infinity, offer: offerFirst, advance };
  const flip = backward ? 1 : 0;
  const trailsOnward = backward ? trailsBefore : trailsAfter;

  function partOf(graph) {
    const { tails, headings, costs, kindOf, marks, firstArc, arcs, edgeIds, landmarks } = graph;
    // For each kind of road, bit 0 says that its even arcs are open and bit 1 its odd ones.
    const open = new Array(graph.kinds.length);
    function openArcsOf(number) {
      const kind = graph.kinds[number];
      return fits(vehicle, kind) ? (kind.oneway ? 1 << flip : 3) : 0;
    }
    const suspects = avoidance.suspectsOf(graph);

    function offer(arc, trail, cost, before, known) {
      const met = otherLabels.get(trail);
      if (met !== undefined) meet({ part, arc, trail, cost, before }, met);
      if (known !== undefined) {
        if (known.cost <= cost) return;
        known.beaten = true;
      }
      const row = tails[arc ^ 1] * LANDMARKS;
      const key = (2 * cost + landmarks[row + toward] - landmarks[row + awayFrom]) & -BATCH_KEYS;
      const earlier = batches.get(key);
      if (earlier === undefined) {
        queue.push(key, key);
        if (key < frontier.leastKey) frontier.leastKey = key;
      }
      const label = { part, arc, trail, cost, before, earlier, beaten: false };
      labels.set(trail, label);
      batches.set(key, label);
      frontier.waiting++;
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
        const kind = kindOf[edge];
        if (((open[kind] ??= openArcsOf(kind)) & (1 << (next & 1))) === 0) continue;
        const turn = next === back ? U_TURN_COST : TURN_COSTS[(headings[next] - backHeading) & 255];
        let cost = through + turn + costs[edge];
        if (suspects !== null && suspects[edge] !== 0) {
          cost += avoidance.tollOf(graph, next, 0, 1);
          if (cost > MOST_COST) continue;
        }
        const arcId = 2 * edgeIds[edge] + ((next & 1) ^ flip);
        if (restricted) {
          for (const trail of trailsOnward(graph, label.trail, arcId))
            offer(next, trail, cost, label, labels.get(trail));
          continue;
        }
        // A dearer way can only matter on the arc where this half began, for a goal behind the start.
        const known = labels.get(arcId);
        if (known === undefined || cost < known.cost || known.before.part === undefined)
          offer(next, arcId, cost, label, known);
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

  function advance() {
    const key = queue.pop();
    let label = batches.get(key);
    batches.delete(key);
    for (; label !== undefined; label = label.earlier) {
      frontier.waiting--;
      if (!label.beaten) label.part.expand(label, label.arc);
    }
    frontier.leastKey = queue.peek() ?? Infinity;
  }

  function offerFirst(graph, arc, trail, cost, before) {
    parts[graphs.indexOf(graph)].offer(arc, trail, cost, before, labels.get(trail));
  }

  return frontier;
}

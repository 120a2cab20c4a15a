import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { randomTown, somewhere } from '../../test/support/randomTown.mjs';
import { graphOf } from '../../test/support/roads.mjs';
import { growBbox } from '../geo.js';
import { createAvoidance } from './avoidance.js';
import { cutGraph } from './build/cutGraph.js';
import { describeRoute } from './describeRoute.js';
import { gateOf, isDriven, kindOf, nameOf } from './graph.js';
import { loadGraph } from './graphFile.js';
import { search } from './search.js';
import { directionsAt, snap } from './snap.js';
import { TURN_COSTS, U_TURN_COST } from './turns.js';
import { fits } from './vehicle.js';

/** Judges a drive by the town's own list of signs, not by the graph's tables. */
function breaksRule(rules, nodes) {
  const endsWith = (list, ending) => `,${list}`.endsWith(`,${ending}`);
  return rules.some(({ only, walk }) =>
    only
      ? range(2, walk.length).some(
          (n) => endsWith(nodes.slice(0, -1), walk.slice(0, n)) && nodes.at(-1) !== walk[n],
        )
      : endsWith(nodes, walk),
  );
}

/** Dijkstra from the start alone, where a state is the last four junctions passed. */
function plainCost(graph, signs, starts, goals, vehicle) {
  const { tails, costs, headings } = graph;
  const ends = range(costs.length)
    .map((edge) => nameOf(graph, edge).split('-').map(Number))
    .flatMap(([from, to]) => [
      [from, to],
      [to, from],
    ]);
  const arcAlong = (from, to) =>
    ends.findIndex((pair, arc) => pair[0] === from && pair[1] === to && isDriven(graph, arc));
  // A sign that prescribes a way which nobody can drive is a mistake in the map.
  const rules = signs.filter(({ walk }) => {
    const arcs = walk.slice(1).map((node, i) => arcAlong(walk[i], node));
    return arcs.every((arc, i) => arc >= 0 && (i === 0 || tails[arc] === tails[arcs[i - 1] ^ 1]));
  });
  const open = [];
  const settled = new Set();
  let best = Infinity;

  function enter(arc, cost, nodes, fromShare) {
    open.push({ arc, cost, nodes });
    for (const goal of goals.flatMap(directionsAt)) {
      if (goal.arc !== arc || goal.share < fromShare) continue;
      best = Math.min(best, cost - costs[arc >> 1] + Math.round(costs[arc >> 1] * goal.share));
    }
  }

  for (const { arc, share, turnsAround } of starts.flatMap(directionsAt)) {
    const cost = Math.round(costs[arc >> 1] * (1 - share)) + (turnsAround ? U_TURN_COST : 0);
    enter(arc, cost, ends[arc], share);
  }
  while (open.length > 0) {
    const { arc, cost, nodes } = open.sort((a, b) => b.cost - a.cost).pop();
    if (cost >= best) break;
    if (settled.size === settled.add(String(nodes.slice(-4))).size) continue;
    const gate = gateOf(graph, tails[arc ^ 1]) ?? { delayS: 0 };
    const around = range(tails.length).filter((next) => tails[next] === tails[arc ^ 1]);
    for (const next of fits(vehicle, gate) ? around : []) {
      const passed = [...nodes, ends[next][1]];
      if (!isDriven(graph, next) || !fits(vehicle, kindOf(graph, next >> 1))) continue;
      if ((next === (arc ^ 1) && around.length === 2) || breaksRule(rules, passed)) continue;
      const turn =
        next === (arc ^ 1) ? U_TURN_COST : TURN_COSTS[(headings[next] - headings[arc ^ 1]) & 255];
      enter(next, cost + 10 * gate.delayS + turn + costs[next >> 1], passed, 0);
    }
  }
  return best;
}

const trips = fc.array(
  fc.record({
    from: fc
      .tuple(somewhere, fc.option(fc.nat(359), { nil: undefined, freq: 2 }))
      .map(([point, headingDeg]) => ({ ...point, headingDeg })),
    to: somewhere,
    vehicle: fc.constantFrom({}, { heightM: 3.3 }, { heightM: 3.3, weightT: 16 }),
  }),
  { minLength: 6, maxLength: 6 },
);

function pathOn(graphs, { from, to, vehicle }) {
  const [starts, goals] = [from, to].map((end) => snap(graphs, end, vehicle));
  const avoidance = createAvoidance(graphs, { from, to, obstacles: [] });
  return search(graphs, starts, goals, vehicle, avoidance).path;
}

test('a route costs what a plain Dijkstra finds, and exists when that finds one', () => {
  const outcomes = { routed: 0, cutOff: 0, diverted: 0 };
  fc.assert(
    fc.property(randomTown, trips, ({ osm, rules }, list) => {
      const graph = graphOf(osm);
      for (const trip of list) {
        const [starts, goals] = [trip.from, trip.to].map((end) => snap([graph], end, trip.vehicle));
        if (starts.length === 0) continue;
        const expected = plainCost(graph, rules, starts, goals, trip.vehicle);
        assert.equal(pathOn([graph], trip)?.cost ?? Infinity, expected);
        outcomes[expected < Infinity ? 'routed' : 'cutOff']++;
        if (plainCost(graph, [], starts, goals, trip.vehicle) < expected) outcomes.diverted++;
      }
    }),
    { seed: 112, numRuns: 200 },
  );
  for (const [outcome, count] of Object.entries(outcomes))
    assert.ok(count > 50, `${outcome}: ${count}`);
});

test('four regions, apart or overlapping, give a route as good as the whole extract does', () => {
  fc.assert(
    fc.property(
      randomTown,
      trips,
      somewhere,
      fc.nat(150),
      ({ osm }, list, { lat, lon }, overlapM) => {
        const graph = graphOf(osm);
        const [west, south, east, north] = growBbox(graph.bbox, 500);
        const regions = [
          [west, south, lon, lat],
          [lon, south, east, lat],
          [west, lat, lon, north],
          [lon, lat, east, north],
        ].map((bbox) => loadGraph(cutGraph(graph, growBbox(bbox, overlapM))));
        for (const trip of list) {
          const path = pathOn(regions, trip);
          assert.equal(path?.cost, pathOn([graph], trip)?.cost);
          if (!path) continue;
          const { maneuvers, distanceM } = describeRoute(path);
          assert.ok(
            maneuvers.every(
              ({ atM }, i) => atM >= (maneuvers[i - 1]?.atM ?? 0) && atM <= distanceM,
            ),
          );
        }
      },
    ),
    { seed: 911, numRuns: 100 },
  );
});

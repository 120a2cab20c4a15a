import { arcIdOf, gateOf, isDriven, kindOf, lineOf, nameOf } from './graph.js';
import { metresAlong, sliceLine } from './lines.js';
import { COST_PER_SECOND, TURN_COSTS, turnDeg, U_TURN_COST } from './turns.js';

// A route that begins or ends this close to a junction does so at the junction.
const STUB_M = 0.5;

function legOf({ graph, arc }, fromShare, toShare) {
  const edge = arc >> 1;
  const whole = arc & 1 ? lineOf(graph, edge).reverse() : lineOf(graph, edge);
  const metres = metresAlong(whole);
  const wholeM = metres[metres.length - 1];
  const partial = fromShare > 0 || toShare < 1;
  return {
    graph,
    arc,
    kind: kindOf(graph, edge),
    name: nameOf(graph, edge),
    line: partial ? sliceLine(whole, fromShare * wholeM, toShare * wholeM, metres) : whole,
    lengthM: (toShare - fromShare) * wholeM,
  };
}

function junctionBetween(before, { graph, arc }) {
  const node = graph.tails[arc];
  const backId = arcIdOf(before.graph, before.arc ^ 1);
  const back = before.graph.headings[before.arc ^ 1];
  const turnsAround = arcIdOf(graph, arc) === backId;
  const turnCost = turnsAround ? U_TURN_COST : TURN_COSTS[(graph.headings[arc] - back) & 255];
  const others = [];
  for (let i = graph.firstArc[node]; i < graph.firstArc[node + 1]; i++) {
    const exit = graph.arcs[i];
    if (exit === arc || !isDriven(graph, exit) || arcIdOf(graph, exit) === backId) continue;
    others.push({ degrees: turnDeg(back, graph.headings[exit]), kind: kindOf(graph, exit >> 1) });
  }
  return {
    degrees: turnDeg(back, graph.headings[arc]),
    turnsAround,
    others,
    delayS: turnCost / COST_PER_SECOND + (gateOf(graph, node)?.delayS ?? 0),
  };
}

/**
 * A path's stretches of road as they are driven: `{ kind, name, line, lengthM, atM, atS, endS }`,
 * and on all but the first the `junction` that leads into it, with the `others` one could take.
 */
export function legsOf({ steps, startShare, endShare }) {
  const last = steps.length - 1;
  const legs = steps.map((step, i) =>
    legOf(step, i === 0 ? startShare : 0, i === last ? endShare : 1),
  );
  if (legs.length > 1 && legs.at(-1).lengthM < STUB_M) legs.pop();
  if (legs.length > 1 && legs[0].lengthM < STUB_M) legs.shift();
  legs.forEach((leg, i) => {
    const before = legs[i - 1];
    leg.junction = before && junctionBetween(before, leg);
    leg.atM = before ? before.atM + before.lengthM : 0;
    leg.atS = before ? before.endS + leg.junction.delayS : 0;
    leg.endS = leg.atS + (leg.lengthM * 3.6) / leg.kind.kmh;
  });
  return legs;
}

import { fromPosition } from '../geojson.js';
import { arcIdOf, arcWithId, gateOf, isDriven, kindOf, nameOf, positionsOf } from './graph.js';
import { toUnits, UNITS_PER_DEGREE } from './graphUnits.js';
import { flatLengthOf, sliceLine } from './lines.js';
import { COST_PER_SECOND, TURN_COSTS, TURN_DEGREES, U_TURN_COST } from './turns.js';

// A route that begins or ends this close to a junction does so at the junction.
const STUB_M = 0.5;

const rounded = ({ lat, lon }) => [
  toUnits(lon) / UNITS_PER_DEGREE,
  toUnits(lat) / UNITS_PER_DEGREE,
];

function legOf({ graph, arc }, fromShare, toShare) {
  let line = positionsOf(graph, arc);
  const wholeM = flatLengthOf(line);
  if (fromShare > 0 || toShare < 1) {
    line = sliceLine(line.map(fromPosition), fromShare * wholeM, toShare * wholeM).map(rounded);
  }
  return {
    graph,
    arc,
    kind: kindOf(graph, arc >> 1),
    name: nameOf(graph, arc >> 1),
    line,
    lengthM: (toShare - fromShare) * wholeM,
    junction: null,
    atM: 0,
    atS: 0,
    endS: 0,
  };
}

function junctionBetween(before, { graph, arc }) {
  const { tails, headings, firstArc, arcs } = graph;
  const node = tails[arc];
  const backArc =
    graph === before.graph
      ? before.arc ^ 1
      : arcWithId(graph, arcIdOf(before.graph, before.arc ^ 1));
  const back = before.graph.headings[before.arc ^ 1];
  const turnsAround = arc === backArc;
  const turnCost = turnsAround ? U_TURN_COST : TURN_COSTS[(headings[arc] - back) & 255];
  const others = [];
  for (let i = firstArc[node], end = firstArc[node + 1]; i < end; i++) {
    const exit = arcs[i];
    if (exit === arc || exit === backArc || !isDriven(graph, exit)) continue;
    others.push({
      degrees: TURN_DEGREES[(headings[exit] - back) & 255],
      kind: kindOf(graph, exit >> 1),
    });
  }
  return {
    degrees: TURN_DEGREES[(headings[arc] - back) & 255],
    turnsAround,
    others,
    delayS: turnCost / COST_PER_SECOND + (gateOf(graph, node)?.delayS ?? 0),
  };
}

/**
 * A path's stretches of road as they are driven: `{ kind, name, line, lengthM, atM, atS, endS }`,
 * and on all but the first the `junction` that leads into it, with the `others` one could take.
 * A leg's `line` holds GeoJSON positions.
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

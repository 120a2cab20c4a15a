import Flatbush from 'flatbush';
import chunk from 'lodash/chunk.js';
import { startsOf } from '../../bisect.js';
import { bboxOf } from '../../geo.js';
import { pointAt, toUnits } from '../graphUnits.js';
import { BORDER, GATE_SHIFT, LANDMARKS, RESTRICTED, TURNING, writeGraph } from '../graphFile.js';

/** Numbers things in the order they are first asked for. */
function createNumbering(...first) {
  const numbers = new Map(first.map((value, number) => [value, number]));
  return {
    of: (value) => numbers.get(value) ?? numbers.set(value, numbers.size).get(value),
    all: () => [...numbers.keys()],
  };
}

function coordinatesOf(points) {
  const units = new Array(2 * points.length);
  points.forEach(({ lat, lon }, i) => {
    units[2 * i] = toUnits(lon);
    units[2 * i + 1] = toUnits(lat);
  });
  return units;
}

/** The points between a line's ends, as x and y in turn, which take a fifth of the memory. */
export const bendsOf = (line) => coordinatesOf(line.slice(1, -1));

function indexOf(edges) {
  if (edges.length === 0) return [];
  const index = new Flatbush(edges.length, 16, Int32Array);
  for (const { from, to, bends } of edges) {
    const between = chunk(bends, 2).map(([x, y]) => pointAt(x, y));
    index.add(...bboxOf([from, to, ...between]).map(toUnits));
  }
  index.finish();
  return new Uint8Array(index.data);
}

/** Lays edges, with the node objects that they share, out as a road graph file. */
export function packGraph(edges, facts) {
  const [nodeNumbers, kinds, names] = [createNumbering(), createNumbering(), createNumbering()];
  const gates = createNumbering(null);
  const tails = edges.flatMap(({ from, to }) => [nodeNumbers.of(from), nodeNumbers.of(to)]);
  const nodes = nodeNumbers.all();

  const arcs = nodes.map(() => []);
  tails.forEach((node, arc) => (arcs[node] = arcs[node].concat(arc)));
  const landmarks = new Uint16Array(nodes.length * LANDMARKS);
  nodes.forEach(({ landmarks: table, row }, i) =>
    landmarks.set(table.subarray(row * LANDMARKS, (row + 1) * LANDMARKS), i * LANDMARKS),
  );
  const bendStarts = startsOf(edges.map((edge) => edge.bends));
  const bends = new Int32Array(bendStarts.at(-1));
  edges.forEach((edge, i) => bends.set(edge.bends, bendStarts[i]));

  const sections = {
    places: Int32Array.from(coordinatesOf(nodes)),
    marks: nodes.map(
      (node) =>
        (node.turning ? TURNING : 0) |
        (node.restricted ? RESTRICTED : 0) |
        (node.border ? BORDER : 0) |
        (gates.of(node.gate ?? null) << GATE_SHIFT),
    ),
    landmarks,
    firstArc: startsOf(arcs),
    arcs: arcs.flat(),
    tails,
    headings: edges.flatMap((edge) => edge.headings),
    edgeIds: edges.map((edge) => edge.id),
    costs: edges.map((edge) => edge.cost),
    kindOf: edges.map((edge) => kinds.of(edge.kind)),
    nameOf: edges.map((edge) => names.of(edge.name)),
    firstBend: bendStarts.map((start) => start / 2),
    bends,
    boxes: indexOf(edges),
  };
  return writeGraph(
    { ...facts, kinds: kinds.all(), names: names.all(), gates: gates.all() },
    sections,
  );
}

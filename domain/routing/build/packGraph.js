import Flatbush from 'flatbush';
import { startsOf } from '../../bisect.js';
import { bboxOf } from '../../geo.js';
import { toUnits } from '../graphUnits.js';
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
  const units = new Int32Array(2 * points.length);
  points.forEach(({ lat, lon }, i) => {
    units[2 * i] = toUnits(lon);
    units[2 * i + 1] = toUnits(lat);
  });
  return units;
}

function indexOf(edges) {
  if (edges.length === 0) return [];
  const index = new Flatbush(edges.length, 16, Int32Array);
  for (const { from, to, bends } of edges) index.add(...bboxOf([from, to, ...bends]).map(toUnits));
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
  tails.forEach((node, arc) => arcs[node].push(arc));
  const landmarks = new Uint16Array(nodes.length * LANDMARKS);
  nodes.forEach((node, i) => landmarks.set(node.landmarks, i * LANDMARKS));
  const bends = edges.map((edge) => edge.bends);

  const sections = {
    places: coordinatesOf(nodes),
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
    firstBend: startsOf(bends),
    bends: coordinatesOf(bends.flat()),
    boxes: indexOf(edges),
  };
  return writeGraph(
    { ...facts, kinds: kinds.all(), names: names.all(), gates: gates.all() },
    sections,
  );
}

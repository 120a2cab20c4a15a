import { edgesIn, kindOf, lineOf, nameOf } from './graph.js';

/** The roads in a box down to `leastRank`, as `{ rank, name, line }` joined across junctions. */
export function roadLinesIn(graph, bbox, leastRank) {
  const runs = [];
  const byEnd = new Map();
  // In this order, the edges of one way follow each other.
  for (const edge of Uint32Array.from(edgesIn(graph, bbox)).sort()) {
    const { rank } = kindOf(graph, edge);
    if (rank > leastRank) continue;
    const name = nameOf(graph, edge);
    const [start, end] = [0, 1].map((side) => `${graph.tails[2 * edge + side]} ${rank} ${name}`);
    const [first, ...rest] = lineOf(graph, edge);
    let run = byEnd.get(start);
    if (!byEnd.delete(start)) runs.push((run = { rank, name, line: [first] }));
    run.line.push(...rest);
    byEnd.set(end, run);
  }
  return runs;
}

import { crossingsOf, outlineOf } from './areas.js';
import { edgesIn, lineOf } from './graph.js';
import { metresAlong } from './lines.js';
import { roadsAt } from './snap.js';

const NONE = [];
const kept = new WeakMap();

function obstructionsOn(graph, areas, closed) {
  const suspects = new Uint8Array(graph.costs.length);
  for (const { edge } of closed) suspects[edge] = 1;
  for (const area of areas) {
    for (const edge of edgesIn(graph, outlineOf(area).bbox)) suspects[edge] = 1;
  }

  function measure(edge) {
    const spans = closed
      .filter((spot) => spot.edge === edge)
      .map(({ obstacle, share }) => ({ obstacle, from: share, to: share }));
    if (areas.length === 0) return spans;
    const line = lineOf(graph, edge);
    const metres = metresAlong(line);
    const shareAt = (atM) => atM / metres.at(-1) || 0;
    for (const obstacle of areas) {
      for (const { fromM, toM } of crossingsOf(line, obstacle, metres))
        spans.push({ obstacle, from: shareAt(fromM), to: shareAt(toM) });
    }
    return spans;
  }

  // A plume's box can hold a whole town, so an edge is measured only once a search comes to it.
  const measured = new Map();
  function spansOn(edge) {
    if (suspects[edge] === 0) return NONE;
    const spans = measured.get(edge) ?? measure(edge);
    if (spans.length === 0) suspects[edge] = 0;
    else measured.set(edge, spans);
    return spans;
  }
  return { suspects, spansOn };
}

/**
 * Where obstacles lie on roads, by graph. `spansOn(edge)` gives each `{ obstacle, from, to }` in
 * shares of the edge, and has none where `suspects[edge]` is 0. It is kept for as long as the list.
 */
export function obstructionsOf(graphs, obstacles) {
  const known = kept.get(obstacles);
  if (known?.size === graphs.length && graphs.every((graph) => known.has(graph))) return known;
  const areas = obstacles.filter(({ geometry }) => geometry);
  const closed = obstacles.flatMap((obstacle) =>
    (obstacle.points ?? NONE)
      .flatMap((point) => roadsAt(graphs, point))
      .map((spot) => ({ ...spot, obstacle })),
  );
  const on = (graph) => closed.filter((spot) => spot.graph === graph);
  const found = new Map(graphs.map((graph) => [graph, obstructionsOn(graph, areas, on(graph))]));
  kept.set(obstacles, found);
  return found;
}

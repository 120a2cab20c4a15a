import { bboxOf } from '../../geo.js';
import { Problem } from '../../Problem.js';
import { banTrails } from './bannedTrails.js';
import { findIslands } from './islands.js';
import { measureLandmarks } from './landmarks.js';
import { packGraph } from './packGraph.js';
import { splitRoads } from './splitRoads.js';

/**
 * The road graph file of a whole extract, from what the collector kept of it. `edition` names the
 * extract: only graphs of one edition share their edge ids and can be driven across.
 */
export function buildGraph(extract, edition, regionBoxes = []) {
  const allEdges = splitRoads(extract);
  const islands = findIslands(allEdges);
  const kept = new Set(islands);
  const edges = allEdges.filter(({ from }) => kept.has(from.island));
  if (edges.length === 0) {
    throw new Problem('map_file_no_roads', 'The file holds no roads that an engine can use.');
  }
  edges.forEach((edge, id) => (edge.id = id));
  const nodes = islands.flatMap((island) => island.nodes);
  // There is room to turn around at a junction, and no other choice at a dead end.
  for (const node of nodes) node.turning = node.degree !== 2;
  const trails = banTrails(edges, extract.restrictions);
  for (const island of islands) measureLandmarks(island, regionBoxes);
  return packGraph(edges, { edition, bbox: bboxOf(nodes), ...trails });
}

import { LRUCache } from 'lru-cache';
import { Problem } from '../../../../domain/Problem.js';
import { findRoute } from '../../../../domain/routing/findRoute.js';
import { loadGraph } from '../../../../domain/routing/graphFile.js';
import { MB } from '../../../../domain/units.js';
import { findExtract } from '../../models/mapData.js';
import { readBlob } from '../blobs.js';

// By blob key, which no two organizations or extracts share.
const graphs = new LRUCache({
  maxSize: 500 * MB,
  sizeCalculation: (graph) => graph.tails.buffer.byteLength,
  ignoreFetchAbort: true,
  fetchMethod: async (_key, _stale, { context: read }) => loadGraph(await read()),
});

/** The road graph of the organization's whole extract, or null. */
export async function graphOfExtract(context, orgId) {
  const extract = await findExtract(context.db, orgId);
  const read = () => readBlob(context, orgId, extract.roads);
  return extract && graphs.fetch(extract.roads.key, { context: read });
}

export async function routeOnExtract(context, orgId, trip) {
  const graph = await graphOfExtract(context, orgId);
  if (!graph) throw new Problem('route_not_found', 'No map data has been loaded');
  const route = findRoute([graph], trip);
  if (!route) throw new Problem('route_not_found', 'No road leads there for this vehicle');
  return route;
}

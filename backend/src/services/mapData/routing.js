import { Problem } from '../../../../domain/Problem.js';
import { findRoute } from '../../../../domain/routing/findRoute.js';
import { loadGraph } from '../../../../domain/routing/graphFile.js';
import { MB } from '../../../../domain/units.js';
import { findExtract } from '../../models/mapData.js';
import { createBlobCache } from '../blobCache.js';
import { circleObstacle, obstaclesOf } from './obstacles.js';

const readGraph = createBlobCache(loadGraph, 500 * MB);

/** The road graph of the organization's whole extract, or null. */
export async function graphOfExtract(context, orgId) {
  const extract = await findExtract(context.db, orgId);
  return extract && readGraph(context, orgId, extract.roads);
}

export async function routeOnExtract(context, orgId, { avoid, drill, ...trip }) {
  const graph = await graphOfExtract(context, orgId);
  if (!graph) throw new Problem('route_not_found', 'No map data has been loaded');
  const known = await obstaclesOf(context.db, orgId, graph, drill);
  const obstacles = avoid.length > 0 ? [...known, ...avoid.map(circleObstacle)] : known;
  const route = findRoute([graph], { ...trip, obstacles });
  if (!route) throw new Problem('route_not_found', 'No road leads there for this vehicle');
  return route;
}

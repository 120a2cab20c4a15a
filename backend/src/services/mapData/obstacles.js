import isEqual from 'lodash/isEqual.js';
import { circleRing, polygonFeature } from '../../../../domain/geojson.js';
import { bindingOn, OBSTACLE_COLLECTIONS, obstaclesAmong } from '../../../../domain/obstacles.js';
import { listRecordsInForce } from '../../models/obstacles.js';

// A ring's sides cut inside the circle through its corners by a thousandth of the radius.
const AROUND_CIRCLE = 1.001;
const lastOn = new WeakMap();

/** The organization's obstacles. While they are unchanged, so is the list, and `graph` is measured once. */
export async function obstaclesOf(db, orgId, graph, drillId) {
  const now = new Date();
  const records = await listRecordsInForce(db, orgId, OBSTACLE_COLLECTIONS, now);
  const obstacles = bindingOn(obstaclesAmong(records, now), drillId);
  if (!isEqual(obstacles, lastOn.get(graph))) lastOn.set(graph, obstacles);
  return lastOn.get(graph);
}

export const circleObstacle = ({ radiusM, ...source }, index) => ({
  id: `avoid.${index}`,
  kind: 'danger',
  source,
  geometry: polygonFeature([circleRing(source, radiusM * AROUND_CIRCLE)]).geometry,
});

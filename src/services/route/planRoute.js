import { bboxContains } from '../../../domain/geo.js';
import { findRoute } from '../../../domain/routing/findRoute.js';

function askServer({ api, connection, log }, { from, to, vehicle }, signal) {
  if (!connection.getState().online) return null;
  const query = {
    from: `${from.lat},${from.lon}`,
    to: `${to.lat},${to.lon}`,
    ...(from.headingDeg !== undefined && { headingDeg: Math.round(from.headingDeg) }),
    ...vehicle,
  };
  return api.get('/route', { query, signal }).catch((error) => {
    if (!['route_not_found', 'cancelled'].includes(error.code))
      log.error('no route from the server', error);
    return null;
  });
}

/** A route on the device's roads where they hold both ends, else the server's. Null for none. */
export async function planRoute(services, trip, signal) {
  const graphs = await services.mapData.getState().graphs();
  const held = [trip.from, trip.to].every((end) =>
    graphs.some(({ bbox }) => bboxContains(bbox, end)),
  );
  if (held) return findRoute(graphs, trip) ?? askServer(services, trip, signal);
  return (await askServer(services, trip, signal)) ?? findRoute(graphs, trip);
}

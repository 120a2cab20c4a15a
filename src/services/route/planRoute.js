import { bboxContains } from '../../../domain/geo.js';
import { findRoute } from '../../../domain/routing/findRoute.js';

function askServer({ api, log }, { from, to, vehicle }, signal) {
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
export async function planRoute({ api, log, graphs, online }, trip, signal) {
  const fromServer = () => (online ? askServer({ api, log }, trip, signal) : null);
  const held = [trip.from, trip.to].every((end) =>
    graphs.some(({ bbox }) => bboxContains(bbox, end)),
  );
  if (held) return findRoute(graphs, trip) ?? fromServer();
  return (await fromServer()) ?? findRoute(graphs, trip);
}

import { isHeld } from '../../../domain/routing/borders.js';
import { findRoute } from '../../../domain/routing/findRoute.js';

function askServer({ api, log }, { from, to, vehicle, through, windDirDeg, obstacles }, signal) {
  const drill = obstacles.find((one) => one.drill)?.incidentId;
  const query = {
    from: `${from.lat},${from.lon}`,
    to: `${to.lat},${to.lon}`,
    ...(from.headingDeg !== undefined && { headingDeg: Math.round(from.headingDeg) }),
    ...vehicle,
    ...(through.length > 0 && { through: through.join(',') }),
    ...(windDirDeg !== undefined && { windDirDeg }),
    ...(drill && { drill }),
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
  if (![trip.from, trip.to].every((end) => isHeld(graphs, end)))
    return (await fromServer()) ?? findRoute(graphs, trip);
  const own = findRoute(graphs, trip);
  // A way round an obstacle may run on roads that the device lacks.
  const mayBeBettered = !own || own.beyond || (own.stop && !own.stop.holdsGoal);
  return (mayBeBettered && (await fromServer())) || own;
}

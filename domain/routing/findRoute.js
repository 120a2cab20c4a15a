import groupBy from 'lodash/groupBy.js';
import { describeRoute } from './describeRoute.js';
import { search } from './search.js';
import { snap } from './snap.js';

// How much farther than the nearest road a route may begin or end when that one is cut off.
const DETOUR_ON_FOOT_M = 500;
const STARTS_TRIED = 4;

function findPath(graphs, from, to, vehicle) {
  let starts = snap(graphs, from, vehicle);
  const goals = snap(graphs, to, vehicle);
  if (starts.length === 0 || goals.length === 0) return null;
  const [startLimitM, goalLimitM] = [starts, goals].map(([{ offM }]) => offM + DETOUR_ON_FOOT_M);
  const traps = [];
  let closest = null;

  // The nearest road can lie behind a low arch or be a one-way that was clipped, at either end.
  while (traps.length < STARTS_TRIED && starts[0]?.offM <= startLimitM) {
    const { path, reaches } = search(graphs, starts, goals, vehicle);
    const ends = path ? goals : snap(graphs, to, vehicle, reaches);
    const gapM = starts[0].offM + ends[0]?.offM;
    if (ends[0]?.offM <= goalLimitM && !(closest?.gapM <= gapM)) {
      closest = { path, starts, ends, gapM };
    }
    if (path) break;
    traps.push(reaches);
    starts = snap(graphs, from, vehicle, (graph, edge) => !traps.some((has) => has(graph, edge)));
  }
  return closest && (closest.path ?? search(graphs, closest.starts, closest.ends, vehicle).path);
}

/**
 * The quickest route that the vehicle (`{ heightM, widthM, weightT }`, each optional) may take on
 * the loaded graphs, or null. `from.headingDeg` is the course of a vehicle that is moving.
 */
export function findRoute(graphs, { from, to, vehicle = {} }) {
  for (const sameEdition of Object.values(groupBy(graphs, 'edition'))) {
    const path = findPath(sameEdition, from, { lat: to.lat, lon: to.lon }, vehicle);
    if (path) return describeRoute(path);
  }
  return null;
}

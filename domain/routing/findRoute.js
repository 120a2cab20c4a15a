import groupBy from 'lodash/groupBy.js';
import { describeRoute } from './describeRoute.js';
import { search } from './search.js';
import { snap } from './snap.js';

// How much farther than the nearest road a route may begin or end when that one is cut off.
const FARTHER_M = 500;
const MOST_SEARCHES = 12;

/** One end of a trip: its `spots`, and the next nearest ones should those prove cut off. */
function createEnd(graphs, point, vehicle) {
  const spots = snap(graphs, point, vehicle);
  const limitM = spots[0]?.offM + FARTHER_M;
  const pockets = [];
  const among = (accepts) =>
    snap(graphs, point, vehicle, accepts).filter(({ offM }) => offM <= limitM);
  function outside(pocket) {
    pockets.push(pocket);
    return among((graph, edge) => !pockets.some((holds) => holds(graph, edge)));
  }
  return { spots, among, outside };
}

function findPath(graphs, from, to, vehicle) {
  const [start, goal] = [from, to].map((point) => createEnd(graphs, point, vehicle));
  // At either end, the nearest road can lie behind a low arch or be a one-way that was clipped.
  for (let tries = 0; tries < MOST_SEARCHES && start.spots[0] && goal.spots[0]; tries++) {
    const { path, cutOff, holds } = search(graphs, start.spots, goal.spots, vehicle);
    if (path) return path;
    if (cutOff === 'goal') {
      goal.spots = goal.outside(holds);
      continue;
    }
    // A crew can walk the last stretch, but an engine cannot skip the first, so that counts double.
    const [starts, goals] = [start.outside(holds), goal.among(holds)];
    if (goals[0]?.offM <= 2 * (starts[0]?.offM ?? Infinity)) goal.spots = goals;
    else start.spots = starts;
  }
  return null;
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

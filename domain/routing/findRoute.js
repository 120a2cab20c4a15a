import groupBy from 'lodash/groupBy.js';
import { distanceM } from '../geo.js';
import { createAvoidance } from './avoidance.js';
import { borderSpots, isHeld } from './borders.js';
import { describeRoute } from './describeRoute.js';
import { search } from './search.js';
import { snap } from './snap.js';

// How much farther than the nearest road a route may begin or end when that one is cut off.
const FARTHER_M = 500;
const MOST_SEARCHES = 12;
// Roads that leave a region's box are kept to their next junction, and serve what lies this near.
const ON_ROAD_M = 50;
const OTHER_SIDE_M = 2000;
const NONE = [];

/** One end of a trip: its `spots`, and the next nearest ones should those prove cut off. */
function createEnd(graphs, point, vehicle, isStart) {
  const nearest = snap(graphs, point, vehicle);
  const served = nearest[0]?.offM <= ON_ROAD_M || isHeld(graphs, point);
  const borders = served ? NONE : borderSpots(graphs, point, vehicle, isStart);
  // Where the extract itself ends, no road leads out, and the nearest one is all that there is.
  const beyond = borders.some(({ offM }) => !(offM > nearest[0]?.offM + OTHER_SIDE_M));
  const spots = beyond ? borders : nearest;
  const limitM = spots[0]?.offM + FARTHER_M;
  const pockets = [];
  const among = (accepts, withinM = limitM) =>
    snap(graphs, point, vehicle, accepts, Math.min(withinM, limitM)).filter(
      ({ offM }) => offM <= limitM,
    );
  function outside(pocket) {
    pockets.push(pocket);
    return among((graph, edge) => !pockets.some((holds) => holds(graph, edge)));
  }
  return { spots, beyond, among, outside };
}

function findPath(graphs, start, goal, vehicle, avoidance) {
  // At either end, the nearest road can lie behind a low arch or be a one-way that was clipped.
  for (let tries = 0; tries < MOST_SEARCHES && start.spots[0] && goal.spots[0]; tries++) {
    const { path, cutOff, holds } = search(graphs, start.spots, goal.spots, vehicle, avoidance);
    if (path) return path;
    if (cutOff === 'goal') {
      goal.spots = goal.outside(holds);
      continue;
    }
    // A crew can walk the last stretch, but an engine cannot skip the first, so that counts double.
    const starts = start.outside(holds);
    const walkM = 2 * (starts[0]?.offM ?? Infinity);
    const goals = goal.among(holds, walkM);
    if (goals[0]?.offM <= walkM) goal.spots = goals;
    else start.spots = starts;
  }
  return null;
}

function routeOn(graphs, trip) {
  const { from, to, vehicle } = trip;
  const start = createEnd(graphs, from, vehicle, true);
  const goal = createEnd(graphs, to, vehicle, false);
  const avoidance = createAvoidance(graphs, trip);
  const whole = findPath(graphs, start, goal, vehicle, avoidance);
  if (!whole) return null;
  const { path, obstacle } = avoidance.cut(whole);
  const route = describeRoute(path);
  const [first, last] = [route.maneuvers[0], route.maneuvers.at(-1)];
  if (obstacle) route.stop = avoidance.stopAt(obstacle, last);
  if (!start.beyond && !goal.beyond) return route;
  const helps = distanceM(from, first) + distanceM(last, to) < distanceM(from, to) - ON_ROAD_M;
  return helps || obstacle
    ? { ...route, beyond: { start: start.beyond, goal: goal.beyond } }
    : null;
}

/**
 * The quickest route that the vehicle (`{ heightM, widthM, weightT }`, each optional) may take on
 * the loaded graphs, or null. `from.headingDeg` is the course of a vehicle that is moving.
 *
 * It keeps clear of `obstacles`. Where it cannot, it ends before the first whose id is not among
 * `through`, and has a `stop`. `windDirDeg` serves for areas that have no wind of their own.
 * `beyond` is set where it only leads from or to the edge of the graphs.
 */
export function findRoute(
  graphs,
  { from, to, vehicle = {}, obstacles = NONE, through = NONE, windDirDeg },
) {
  const trip = { from, to: { lat: to.lat, lon: to.lon }, vehicle, obstacles, through, windDirDeg };
  let partial = null;
  for (const sameEdition of Object.values(groupBy(graphs, 'edition'))) {
    const route = routeOn(sameEdition, trip);
    if (route && !route.beyond) return route;
    partial ??= route;
  }
  return partial;
}

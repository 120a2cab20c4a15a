import { distanceM } from '../../../domain/geo.js';

const USABLE_ACCURACY_M = 75;
const AT_THE_SPOT_M = 10;
const AT_THE_END_M = 20;
const PARKED_M = 40;
const AT_THE_DOOR_M = 50;
/** Nearer than this, a needle serves better than turns, and farther, a route is not yet reached. */
export const IN_SIGHT_M = 75;

const isTrusted = (from) => from.live && !(from.accuracyM > USABLE_ACCURACY_M);

/** Why a route ends short of its destination: 'stop', 'edge' (of the device's roads), 'road', or null. */
function endingOf(route, to) {
  if (route.stop) return 'stop';
  if (route.beyond?.goal) return 'edge';
  return distanceM(route.maneuvers.at(-1), to) > AT_THE_DOOR_M ? 'road' : null;
}

/** The route with that `ending` on its last maneuver. */
export function withEnding(route, to) {
  const last = { ...route.maneuvers.at(-1), ending: endingOf(route, to) };
  return { ...route, maneuvers: [...route.maneuvers.slice(0, -1), last] };
}

export const isAtEnd = (from, { line }, { remainingM }) =>
  isTrusted(from) && remainingM < AT_THE_END_M && distanceM(from, line.at(-1)) < IN_SIGHT_M;

/**
 * The status of a planned drive. It has `ended` once the track's end was reached, and has
 * `travelled` if it was ever out of sight of its destination.
 */
export function stageOf({ from, to, track, progress, ended, travelled }) {
  const ending = track?.route.maneuvers.at(-1).ending;
  const gapM = track?.approachM > 0 ? progress.offM : 0;
  const underWay = gapM > IN_SIGHT_M ? 'joining' : 'guiding';
  const awayM = distanceM(from, to);
  if (isTrusted(from) && awayM < AT_THE_SPOT_M) return 'arrived';
  if (ending === 'stop') return ended ? 'halted' : underWay;

  if (isTrusted(from)) {
    const standing = from.headingDeg === undefined;
    const pulledUp =
      (standing && awayM < PARKED_M) || (track ? ended && !ending : awayM < AT_THE_END_M);
    // A building is plain to see from the kerb. A hydrant still has to be found.
    if (pulledUp && travelled && to.kind !== 'hydrant') return 'arrived';
    if (pulledUp || !travelled || awayM < gapM) return 'near';
  }
  if (ended) return ending === 'edge' ? 'direct' : 'near';
  return track ? underWay : 'direct';
}

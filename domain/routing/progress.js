import { bearingDeg, distanceM, signedDeg } from '../geo.js';
import { fromPosition } from '../geojson.js';
import { approachTo, metresAlong } from './lines.js';

const OFF_COURSE_M = 35;
const WRONG_WAY_DEG = 120;
const PASSED_M = 8;
// Where a route passes a place twice, prefer the pass nearest the last fix and in its direction.
const LOOK_BACK_M = 40;
const LEAP_HANDICAP_M = 20;
const WRONG_WAY_HANDICAP_M = 30;

/** A route made ready to be followed by a vehicle at `from`, which is `approachM` short of it. */
export function createTrack(route, from) {
  const line = route.geometry.coordinates.map(fromPosition);
  // Maneuvers are placed by the router's own measure, which differs by a hair on a long route.
  const along = metresAlong(line);
  const metres = along.map((atM) => (atM * route.distanceM) / along.at(-1) || 0);
  return { route, line, metres, approachM: distanceM(from, line[0]) };
}

function placeOn({ line, metres }, position, lastM) {
  const nearness = approachTo(position);
  let best = { score: Infinity };
  for (let i = 1; i < line.length; i++) {
    if (metres[i] < lastM - LOOK_BACK_M) continue;
    const { share, offM } = nearness(line[i - 1], line[i]);
    if (offM >= best.score) continue;
    const atM = metres[i - 1] + (metres[i] - metres[i - 1]) * share;
    const askew = Math.abs(signedDeg(bearingDeg(line[i - 1], line[i]) - position.headingDeg));
    const wrongWay = askew > WRONG_WAY_DEG;
    const score =
      offM +
      Math.min(LEAP_HANDICAP_M, Math.abs(atM - lastM) / 10) +
      (wrongWay ? WRONG_WAY_HANDICAP_M : 0);
    if (score < best.score) best = { atM, offM, wrongWay, score };
  }
  return best;
}

/**
 * How far a `position` (with `headingDeg` while moving) has come along a track, when it was last at
 * `lastM`. `next` is the index of the coming maneuver. `astray` is 1 at the limit of being on course.
 */
export function progressOn(track, position, lastM = 0) {
  const { maneuvers, distanceM: wholeM, durationS } = track.route;
  const { atM, offM, wrongWay } = placeOn(track, position, lastM);
  const next = maneuvers.findIndex((maneuver, i) => i > 0 && maneuver.atM + PASSED_M > atM);
  const [passed, coming] = [maneuvers[next - 1], maneuvers[next]];
  const share = Math.min(1, (atM - passed.atM) / (coming.atM - passed.atM) || 0);
  const onCourseM = Math.max(OFF_COURSE_M, position.accuracyM ?? 0);
  return {
    atM,
    next,
    toNextM: Math.max(0, coming.atM - atM),
    remainingM: Math.max(0, wholeM - atM),
    remainingS: durationS - passed.atS - (coming.atS - passed.atS) * share,
    offM,
    onCourse: offM <= onCourseM,
    astray: offM / (onCourseM + track.approachM),
    wrongWay,
  };
}

const CLOSE_BEHIND_M = 80;

/** The maneuver after `next`, if it comes too soon to be told on its own. */
export function closeBehind(maneuvers, next) {
  const { type, atM } = maneuvers[next];
  const following = maneuvers[next + 1];
  return type !== 'roundabout' && following?.atM - atM < CLOSE_BEHIND_M ? following : null;
}

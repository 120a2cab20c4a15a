import { RANK } from './ranks.js';

const STRAIGHT_DEG = 20;
const TURN_DEG = 45;
const SHARP_DEG = 135;
// Two roads that leave closer together than this are a fork.
const FORK_DEG = 45;

const sideOf = (degrees) => (degrees < 0 ? 'Left' : 'Right');

function turnOf(degrees) {
  if (Math.abs(degrees) >= SHARP_DEG) return `sharp${sideOf(degrees)}`;
  if (Math.abs(degrees) >= TURN_DEG) return `turn${sideOf(degrees)}`;
  return Math.abs(degrees) >= STRAIGHT_DEG ? `slight${sideOf(degrees)}` : 'straight';
}

/** What to tell the driver between two legs, or null where the way on is plain to see. */
export function maneuverBetween(before, { junction, kind, name }) {
  const { degrees, turnsAround, others } = junction;
  if (turnsAround) return 'uturn';
  const bend = Math.abs(degrees);
  if (others.length === 0 && bend < TURN_DEG) return null;
  const sameRoad = name === before.name && (name !== '' || kind.rank === before.kind.rank);
  // Driveways and tracks do not count as choices for a driver who stays on a street.
  const rivals = others.filter((other) => other.kind.rank < RANK.lane || kind.rank === RANK.lane);

  if (bend >= TURN_DEG) {
    const followsRoad = sameRoad && kind.rank === before.kind.rank && rivals.length === 0;
    return followsRoad || (others.length === 0 && name === '') ? null : turnOf(degrees);
  }

  if (rivals.length === 0) return null;
  const nearest = rivals.reduce((one, other) =>
    Math.abs(other.degrees - degrees) < Math.abs(one.degrees - degrees) ? other : one,
  );
  const side = sideOf(degrees - nearest.degrees);
  if (kind.ramp && before.kind.rank === RANK.motorway) return `exit${side}`;
  if (Math.abs(nearest.degrees - degrees) < FORK_DEG) {
    const lesser = nearest.kind.rank > kind.rank || (nearest.kind.ramp && !kind.ramp);
    return lesser && kind.rank <= before.kind.rank ? null : `keep${side}`;
  }
  // The main road bends away here, and the route leaves it by going on.
  const leavesMainRoad =
    !sameRoad &&
    kind.rank > before.kind.rank &&
    rivals.some((other) => other.kind.rank <= before.kind.rank);
  return leavesMainRoad || Math.abs(nearest.degrees) < Math.max(bend, TURN_DEG)
    ? turnOf(degrees)
    : null;
}

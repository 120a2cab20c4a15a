import { maneuverBetween } from './junctions.js';
import { RANK } from './ranks.js';

// Two turns to one side within this distance cross a central reservation.
const RESERVATION_M = 35;
const ABOUT_FACE_DEG = 150;

const tenths = (value) => Math.round(value * 10) / 10;

function maneuverAt(leg, type, onto = leg) {
  const [lon, lat] = leg.line[0];
  const maneuver = {
    type,
    street: onto.name,
    lat,
    lon,
    atM: tenths(leg.atM),
    atS: tenths(leg.atS),
  };
  return onto.kind.signposted ? { ...maneuver, street: '', toward: onto.name } : maneuver;
}

/** The entry into the roundabout at `legs[entry]`, with the number of the exit to take. */
function roundaboutAt(legs, entry) {
  let exit = 1;
  for (const leg of legs.slice(entry + 1)) {
    if (!leg.kind.roundabout) return { ...maneuverAt(legs[entry], 'roundabout', leg), exit };
    if (leg.junction.others.some(({ kind }) => !kind.roundabout && kind.rank < RANK.lane)) exit++;
  }
  return maneuverAt(legs[entry], 'enterRoundabout');
}

const crossesReservation = (legs, first, second) =>
  legs[second].atM - legs[first].atM < RESERVATION_M &&
  legs[second].name !== '' &&
  legs[second].name === legs[first - 1].name &&
  Math.abs(legs[first].junction.degrees + legs[second].junction.degrees) > ABOUT_FACE_DEG;

/** `{ type, street, toward?, exit?, lat, lon, atM, atS }` from 'depart' to 'arrive'. */
export function maneuversOf(legs, turnsAround) {
  const maneuvers = [maneuverAt(legs[0], 'depart')];
  if (turnsAround) maneuvers.push(maneuverAt(legs[0], 'uturn'));
  let lastTurn = 0;
  for (let i = 1; i < legs.length; i++) {
    const before = legs[i - 1];
    const leg = legs[i];
    if (before.kind.roundabout || leg.kind.roundabout) {
      lastTurn = 0;
      if (!before.kind.roundabout) maneuvers.push(roundaboutAt(legs, i));
      if (!leg.kind.roundabout) maneuvers.push(maneuverAt(leg, 'leaveRoundabout'));
      continue;
    }
    const type = maneuverBetween(before, leg);
    if (lastTurn > 0 && crossesReservation(legs, lastTurn, i)) {
      maneuvers[maneuvers.length - 1] = maneuverAt(legs[lastTurn], 'uturn', leg);
      lastTurn = 0;
    } else if (type) {
      maneuvers.push(maneuverAt(leg, type));
      lastTurn = i;
    }
  }
  const last = legs.at(-1);
  const end = { ...last, line: last.line.slice(-1), atM: last.atM + last.lengthM, atS: last.endS };
  return [...maneuvers, maneuverAt(end, 'arrive')];
}

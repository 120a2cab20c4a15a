import { bearingDeg, destination } from '../../domain/geo.js';
import { nearest } from '../../domain/nearest.js';

/** By the end of an object's name: `[hazards, people by day, at night, the hazards in words]`. */
// prettier-ignore
const PREPLANS = {
  'Mill Street depot': [['flammable', 'gas'], 45, 2],
  'Town hall': [['gas'], 160, 0, 'Argon displaces the air in the archive.'],
  'Riverside school': [['corrosive'], 460, 0],
  'General hospital': [['radioactive', 'biological', 'gas'], 900, 380, 'Sealed sources in radiology, level -1.'],
  'Grand Hotel': [[], 120, 310],
  'care home': [['gas'], 115, 90, 'Oxygen bottles in residents’ rooms.'],
  'Public baths': [['toxic', 'corrosive'], 250, 0, 'Chlorine gas, six bottles of 65 kg.'],
  'filling station': [['explosive', 'flammable', 'gas'], 8, 1],
  substation: [['flammable', 'highVoltage'], 0, 0],
  'Ice rink': [['toxic'], 300, 0, 'Ammonia, UN 1005.'],
  'primary school': [['solar'], 285, 0],
  'Bus depot': [['highVoltage', 'batteries'], 60, 12],
  'Flour mill': [['explosive'], 25, 6],
  'Paint factory': [['explosive', 'toxic', 'flammable'], 80, 10],
  'Cold store': [['toxic', 'collapse'], 30, 4],
};
const DOOR_M = 16;

/** Gives a demo object its pre-plan. The numbers are from a range that is reserved for fiction. */
export function withPreplan(object, hydrants) {
  const key = Object.keys(PREPLANS).find((ending) => object.name.endsWith(ending));
  if (!key) return object;
  const [hazards, peopleByDay, peopleByNight, hazardNote] = PREPLANS[key];
  // Hydrants lie along streets, so the nearest one shows where the front is.
  const [street] = nearest(hydrants, object, 1);
  const front = street ? bearingDeg(object, street.point) : 0;
  const point = (turnDeg, note) => ({ ...destination(object, DOOR_M, front + turnDeg), note });
  return {
    ...object,
    hazards,
    hazardNote,
    peopleByDay,
    peopleByNight,
    entrance: point(0, 'Under the red beacon'),
    keySafe: point(75, 'Steel post beside the gate'),
    alarmPanel: point(-75, 'Ground floor, first door on the left'),
    contacts: [
      { name: 'Caretaker', phone: '+44 7700 900114' },
      { name: 'Security, day and night', phone: '+44 7700 900528' },
    ],
  };
}

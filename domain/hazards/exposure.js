import sortBy from 'lodash/sortBy.js';
import { bboxContains, bboxOf, bearingDeg, distanceM, growBbox, RADIANS } from '../geo.js';
import { CAUTION_SWEEP_DEG, cautionAreaOf, oppositeDeg } from '../plume.js';
import { concentrationMgM3 } from './dispersion.js';

const FIRST_TYPES = ['school', 'hospital'];
// An object is stored as a point but has a size, so one this close to the source is at it.
const AT_SOURCE_M = 10;

export const isSensitive = (object) => FIRST_TYPES.includes(object.type);

/**
 * The objects that a run reaches, each listed once: `zones[3]` are those inside the highest
 * threshold's contour, `zones[1]` inside the lowest's, and `zones[0]` only in the caution area.
 * Entries are `{ object, distanceM }`, schools and hospitals first and then by distance.
 */
export function objectsByZone(run, objects) {
  const { reachM, calm } = cautionAreaOf(run).properties;
  const around = growBbox(bboxOf([run]), reachM + AT_SOURCE_M);
  const towardDeg = oppositeDeg(run.windDirDeg);

  function zoneOf(object, metres) {
    if (metres <= AT_SOURCE_M) return run.thresholds.length;
    if (metres > reachM) return null;
    const off = (bearingDeg(run, object) - towardDeg) * RADIANS;
    const mgM3 = concentrationMgM3(run, metres * Math.cos(off), metres * Math.sin(off));
    const exceeded = run.thresholds.filter((threshold) => mgM3 >= threshold).length;
    const swept = calm || Math.cos(off) >= Math.cos(CAUTION_SWEEP_DEG * RADIANS);
    return exceeded || swept ? exceeded : null;
  }

  const zones = [[], ...run.thresholds.map(() => [])];
  for (const object of objects) {
    if (!bboxContains(around, object)) continue;
    const metres = distanceM(run, object);
    zones[zoneOf(object, metres)]?.push({ object, distanceM: metres });
  }
  return zones.map((zone) => sortBy(zone, [({ object }) => !isSensitive(object), 'distanceM']));
}

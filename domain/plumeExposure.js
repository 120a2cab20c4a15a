import difference from 'lodash/difference.js';
import sortBy from 'lodash/sortBy.js';
import { bearingDeg, distanceM, RADIANS } from './geo.js';
import { CAUTION_SWEEP_DEG, cautionAreaOf, releaseOf } from './plume.js';
import { concentrationMgM3 } from './hazards/dispersion.js';
import { pointsInside } from './hazards/doors.js';

// An object is stored as a point but has a size, so one this close to the source is at it.
const AT_SOURCE_M = 10;
const SWEEP_COSINE = Math.cos(CAUTION_SWEEP_DEG * RADIANS);

export const isSensitive = ({ type }) => type === 'school' || type === 'hospital';

const sensitiveFirst = (zone) => sortBy(zone, [({ object }) => !isSensitive(object), 'distanceM']);

/**
 * The objects that a run reaches, each listed once: `zones[3]` are those inside the highest
 * threshold's contour, `zones[1]` inside the lowest's, and `zones[0]` only in the caution area.
 * Entries are `{ object, distanceM }`, schools and hospitals first and then by distance.
 */
export function objectsByZone(run, objects) {
  const { thresholds, windTowardDeg } = releaseOf(run);
  const { reachM, calm } = cautionAreaOf(run).properties;

  function zoneOf(object, metres) {
    if (metres <= AT_SOURCE_M) return thresholds.length;
    if (metres > reachM) return null;
    const offWind = (bearingDeg(run, object) - windTowardDeg) * RADIANS;
    const mgM3 = concentrationMgM3(run, metres * Math.cos(offWind), metres * Math.sin(offWind));
    const exceeded = thresholds.filter((threshold) => mgM3 >= threshold).length;
    return exceeded > 0 || calm || Math.cos(offWind) >= SWEEP_COSINE ? exceeded : null;
  }

  const zones = [[], ...thresholds.map(() => [])];
  for (const object of objects) {
    const metres = distanceM(run, object);
    const zone = zoneOf(object, metres);
    if (zone !== null) zones[zone].push({ object, distanceM: metres });
  }
  return zones.map(sensitiveFirst);
}

/** The same entries for each of `areas`. An object is listed in the first that holds it. */
export function objectsByArea(areas, source, objects) {
  const inside = areas.map((area) => pointsInside(objects, [area]));
  return inside.map((all, at) =>
    sensitiveFirst(
      difference(all, ...inside.slice(0, at)).map((object) => ({
        object,
        distanceM: distanceM(source, object),
      })),
    ),
  );
}

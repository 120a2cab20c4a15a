import difference from 'lodash/difference.js';
import partition from 'lodash/partition.js';
import { bboxContains, bboxWithin, distanceM, offsetM, RADIANS } from './geo.js';
import { CAUTION_SWEEP_DEG, cautionAreaOf, releaseOf } from './plume.js';
import { concentrationMgM3 } from './hazards/dispersion.js';
import { pointsInside } from './hazards/doors.js';

// An object is stored as a point but has a size, so one this close to the source is at it.
const AT_SOURCE_M = 10;
const SWEEP_COSINE = Math.cos(CAUTION_SWEEP_DEG * RADIANS);

export const isSensitive = ({ type }) => type === 'school' || type === 'hospital';

const sensitiveFirst = (zone) =>
  partition(zone, ({ object }) => isSensitive(object)).flatMap((entries) =>
    entries.sort((a, b) => a.distanceM - b.distanceM),
  );

/**
 * The objects that a run reaches, each listed once: `zones[3]` are those inside the highest
 * threshold's contour, `zones[1]` inside the lowest's, and `zones[0]` only in the caution area.
 * Entries are `{ object, distanceM }`, schools and hospitals first and then by distance.
 */
export function objectsByZone(run, objects) {
  const { thresholds, windTowardDeg } = releaseOf(run);
  const { reachM, calm } = cautionAreaOf(run).properties;
  const lowestMgM3 = Math.min(...thresholds);
  const [windEast, windNorth] = [Math.sin, Math.cos].map((part) => part(windTowardDeg * RADIANS));
  const box = bboxWithin(run, reachM + AT_SOURCE_M);

  function zoneOf(metres, downwindM, acrossM) {
    if (metres <= AT_SOURCE_M) return thresholds.length;
    if (metres > reachM) return null;
    const mgM3 = concentrationMgM3(run, downwindM, acrossM);
    if (mgM3 >= lowestMgM3) return thresholds.filter((threshold) => mgM3 >= threshold).length;
    return calm || downwindM >= metres * SWEEP_COSINE ? 0 : null;
  }

  const zones = [[], ...thresholds.map(() => [])];
  objects.forEach((object) => {
    if (!bboxContains(box, object)) return;
    const { east, north } = offsetM(run, object);
    const metres = Math.sqrt(east * east + north * north);
    const zone = zoneOf(
      metres,
      east * windEast + north * windNorth,
      east * windNorth - north * windEast,
    );
    if (zone !== null) zones[zone].push({ object, distanceM: metres });
  });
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

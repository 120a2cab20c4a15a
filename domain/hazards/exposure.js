import partition from 'lodash/partition.js';
import { METRES_PER_DEGREE, RADIANS } from '../geo.js';
import { CAUTION_SWEEP_DEG, cautionAreaOf, plumeContours, releaseOf } from '../plume.js';
import { concentrationMgM3 } from './dispersion.js';

// An object is stored as a point but has a size, so one this close to the source is at it.
const AT_SOURCE_M = 10;
const SWEEP_COSINE = Math.cos(CAUTION_SWEEP_DEG * RADIANS);

export const isSensitive = ({ type }) => type === 'school' || type === 'hospital';

function ordered(zone) {
  zone.sort((a, b) => a.distanceM - b.distanceM);
  return partition(zone, ({ object }) => isSensitive(object)).flat();
}

/**
 * The objects that a run reaches, each listed once: `zones[3]` are those inside the highest
 * threshold's contour, `zones[1]` inside the lowest's, and `zones[0]` only in the caution area.
 * Entries are `{ object, distanceM }`, schools and hospitals first and then by distance.
 */
export function objectsByZone(run, objects) {
  const release = releaseOf(run);
  const { lat, lon, thresholds } = run;
  const { reachM, calm } = cautionAreaOf(run).properties;
  const [widest] = plumeContours({ ...release, thresholds: [Math.min(...thresholds)] }).features;
  const [sinLat, cosLat] = [Math.sin, Math.cos].map((of) => of(lat * RADIANS));
  const [sinWind, cosWind] = [Math.sin, Math.cos].map((of) => of(release.windTowardDeg * RADIANS));

  function zoneAt(x, y, distanceM) {
    if (distanceM <= AT_SOURCE_M) return thresholds.length;
    const mgM3 = 2 * Math.abs(y) > widest.properties.widthM ? 0 : concentrationMgM3(run, x, y);
    const exceeded = mgM3 && thresholds.filter((threshold) => mgM3 >= threshold).length;
    return exceeded || calm || x >= distanceM * SWEEP_COSINE ? exceeded : -1;
  }

  const zones = [[], ...thresholds.map(() => [])];
  for (const object of objects) {
    // This runs on each keystroke, so it uses a series that is true to centimetres within 10 km.
    const up = object.lat - lat;
    const across = object.lon - lon;
    const east = across * (cosLat - sinLat * up * RADIANS) * METRES_PER_DEGREE;
    const north = up * METRES_PER_DEGREE + (east * sinLat * across * RADIANS) / 2;
    const distanceM = Math.sqrt(east * east + north * north);
    if (distanceM > reachM && distanceM > AT_SOURCE_M) continue;
    const zone = zoneAt(
      east * sinWind + north * cosWind,
      east * cosWind - north * sinWind,
      distanceM,
    );
    if (zone >= 0) zones[zone].push({ object, distanceM });
  }
  return zones.map(ordered);
}

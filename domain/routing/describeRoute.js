import { toUnits, UNITS_PER_DEGREE } from './graphUnits.js';
import { legsOf } from './legs.js';
import { maneuversOf } from './maneuvers.js';

const roundDegrees = (degrees) => toUnits(degrees) / UNITS_PER_DEGREE;

/** A path as `{ distanceM, durationS, geometry, maneuvers }`, the geometry a GeoJSON LineString. */
export function describeRoute(path) {
  const legs = legsOf(path);
  const coordinates = [];
  for (const { line } of legs) {
    for (let i = coordinates.length === 0 ? 0 : 1; i < line.length; i++) {
      coordinates.push([roundDegrees(line[i].lon), roundDegrees(line[i].lat)]);
    }
  }
  const maneuvers = maneuversOf(legs, path.turnsAround);
  const { atM, atS } = maneuvers.at(-1);
  return {
    distanceM: atM,
    durationS: atS,
    geometry: { type: 'LineString', coordinates },
    maneuvers,
  };
}

import { legsOf } from './legs.js';
import { maneuversOf } from './maneuvers.js';

/** A path as `{ distanceM, durationS, geometry, maneuvers }`, the geometry a GeoJSON LineString. */
export function describeRoute(path) {
  const legs = legsOf(path);
  const coordinates = [legs[0].line[0]];
  for (const { line } of legs) {
    for (let i = 1; i < line.length; i++) coordinates.push(line[i]);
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

import { bearingDeg } from '../../../domain/geo.js';
import { nearest } from '../../../domain/nearest.js';
import { givesWater } from '../../../domain/preplans/fieldReports.js';
import { NO_OBJECT } from '../../../domain/schemas/incidents.js';
import { indexObjects } from '../../../domain/search/findObjects.js';
import { placeText } from '../../../domain/search/placeText.js';
import { isPlaced } from '../../../domain/situation/incident.js';
import { keptIndexesOf } from './keptIndexes.js';

// An object's point may lie anywhere on its grounds.
const GROUNDS = { most: 50, withinM: 300 };
const NEARBY = { most: 5, withinM: 150 };

const nearestOf = (records, from, count, withinM) =>
  nearest(records, from, count, withinM, keptIndexesOf(records).points);

export const nearestHydrants = (hydrants, from, count = 5) =>
  nearestOf(hydrants, from, count).map(({ point, distanceM }) => ({
    hydrant: point,
    distanceM,
    bearingDeg: bearingDeg(from, point),
  }));

/** The nearest hydrant that is neither defect nor, by the `reportMarker` `mark`, reported. */
export function nearestWater(hydrants, from, mark) {
  for (let count = 5; ; count *= 4) {
    const found = nearestHydrants(hydrants, from, count);
    const water = found.find(({ hydrant }) => givesWater(mark(hydrant)));
    if (water || found.length < count) return water;
  }
}

function objectNamed(around, place) {
  const indexes = { books: [], objects: [indexObjects(around)] };
  const named = (text) => text && placeText(indexes, text, place).object;
  // An address that a commander has yet to confirm says nothing of the position.
  return (!place.inDoubt && named(place.address)) || named(place.title) || null;
}

/**
 * The `object` that is the scene of an incident or another place, or null, and the others `nearby`
 * as `{ object, distanceM }`. An object is the scene by `objectId`, or if the address or the title
 * names it. Being near is not enough: a neighbour's plans and key safe would mislead.
 */
export function sceneOf(objects, place) {
  const { objectId } = place;
  const around = isPlaced(place) ? nearestOf(objects, place, GROUNDS.most, GROUNDS.withinM) : [];
  const chosen = objectId && objects.find(({ id }) => id === objectId);
  const object =
    objectId === NO_OBJECT
      ? null
      : chosen ||
        objectNamed(
          around.map(({ point }) => point),
          place,
        );
  const nearby = around
    .filter(({ point, distanceM }) => point.id !== object?.id && distanceM <= NEARBY.withinM)
    .slice(0, NEARBY.most)
    .map(({ point, distanceM }) => ({ object: point, distanceM }));
  return { object, nearby };
}

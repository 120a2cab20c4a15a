import { nearest } from '../nearest.js';
import { NO_OBJECT } from '../schemas/incidents.js';
import { indexObjects } from '../search/findObjects.js';
import { placeText } from '../search/placeText.js';
import { isPlaced } from '../situation/incident.js';

// An object's point may lie anywhere on its grounds.
const GROUNDS = { most: 50, withinM: 300 };
const NEARBY = { most: 5, withinM: 150 };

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
export function findScene(objects, place, nearestOf = nearest) {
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

import { bearingDeg } from '../../../domain/geo.js';
import { nearest } from '../../../domain/nearest.js';
import { isPlaced, OBJECT_WITHIN_M } from '../../../domain/situation/incident.js';
import { keptIndexesOf } from './keptIndexes.js';

const nearestOf = (records, from, count, withinM) =>
  nearest(records, from, count, withinM, keptIndexesOf(records).points);

export const nearestHydrants = (hydrants, from, count = 5) =>
  nearestOf(hydrants, from, count).map(({ point, distanceM }) => ({
    hydrant: point,
    distanceM,
    bearingDeg: bearingDeg(from, point),
  }));

/** The object at an incident, or null. */
export const objectAt = (objects, incident) =>
  (isPlaced(incident) && nearestOf(objects, incident, 1, OBJECT_WITHIN_M)[0]?.point) || null;

import { bearingDeg } from '../../../domain/geo.js';
import { nearest } from '../../../domain/nearest.js';
import { givesWater } from '../../../domain/preplans/fieldReports.js';
import { findScene } from '../../../domain/preplans/scene.js';
import { keptIndexesOf } from './keptIndexes.js';

const nearestOf = (records, from, count, withinM) =>
  keptIndexesOf(records).points?.nearest(from, count, withinM) ??
  nearest(records, from, count, withinM);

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

export const sceneOf = (objects, place) => findScene(objects, place, nearestOf);

import { createStore } from 'zustand/vanilla';
import { bearingDeg } from '../../../domain/geo.js';
import { nearest } from '../../../domain/nearest.js';

export const nearestHydrants = (hydrants, from, count = 5) =>
  nearest(hydrants, from, count).map(({ point, distanceM }) => ({
    hydrant: point,
    distanceM,
    bearingDeg: bearingDeg(from, point),
  }));

export const createPlacesStore = ({ records }) =>
  createStore(() => ({
    nearestHydrants: (from, count) => nearestHydrants(records.getState().hydrants, from, count),
    objectAt: (point, withinM) =>
      nearest(records.getState().objects, point, 1, withinM)[0]?.point ?? null,
  }));

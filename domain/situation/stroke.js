import simplify from 'simplify-js';
import { MOST_VERTICES } from '../schemas/incidents.js';
import { coordinateAt } from '../viewport.js';
import { gapBetween } from './handles.js';

// In screen points: the least size of a deliberate stroke, and the detail too small to see.
const SHORTEST = 12;
const TOLERANCE = 0.8;

/** The points worth keeping of a finger's trail of screen spots, or null for a mere touch. */
export function strokePoints(trail, view, tolerance = TOLERANCE) {
  if (trail.every((spot) => gapBetween(spot, trail[0]) < SHORTEST)) return null;
  const kept = simplify(trail, tolerance, true);
  return kept.length > MOST_VERTICES
    ? strokePoints(trail, view, 2 * tolerance)
    : kept.map((spot) => coordinateAt(view, spot));
}

import { bboxOf, growBbox } from '../geo.js';
import { verticesOf } from './shapes.js';

const MARGIN_M = 60;

/** False for an alarm whose address could not be placed. */
export const isPlaced = (incident) => typeof incident.lat === 'number';

/** Seconds from the start to the close, or to `now`. */
export const runningS = ({ createdAt, closedAt, status, updatedAt }, now) =>
  Math.max(
    0,
    (new Date(status === 'closed' ? (closedAt ?? updatedAt) : now) - new Date(createdAt)) / 1000,
  );

/** The box around an incident and its items, or null where nothing has a place. */
export function situationBbox(incident, items) {
  const points = [...(isPlaced(incident) ? [incident] : []), ...items.flatMap(verticesOf)];
  return points.length > 0 ? growBbox(bboxOf(points), MARGIN_M) : null;
}

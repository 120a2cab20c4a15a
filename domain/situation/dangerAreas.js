import { feature } from '../geojson.js';

export const isDangerCircle = (drawing) => drawing.kind === 'polygon' && drawing.radiusM > 0;

/** The danger circles among `drawings`, as polygon features with `id`, `incidentId` and `radiusM`. */
export const dangerAreas = (drawings) =>
  drawings
    .filter(isDangerCircle)
    .map(({ geometry, id, incidentId, radiusM }) => feature(geometry, { id, incidentId, radiusM }));

import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { distanceM } from '../../../domain/geo.js';
import { toPosition } from '../../../domain/geojson.js';
import { closedPointsOf } from '../../../domain/kinds/closures.js';
import { Problem } from '../../../domain/Problem.js';
import { isHeld } from '../../../domain/routing/borders.js';
import { MOST_CLOSED_POINTS } from '../../../domain/schemas/closures.js';
import { closedBy } from './obstaclesLayer.js';

/** The points after a tap, which takes one away or adds one on the nearest road within reach. */
export function withTap(graphs, points, at, reachM) {
  const tapped = points.find((point) => distanceM(point, at) < reachM);
  if (tapped) return points.filter((point) => point !== tapped);
  if (points.length === MOST_CLOSED_POINTS) throw new Problem('closure_full');
  const [road] = closedBy(graphs, at, reachM);
  // Where this device has no roads, those of the server and of other devices are still closed.
  if (!road && isHeld(graphs, at)) throw new Problem('closure_no_road');
  return [...points, road?.spot ?? at];
}

export const roadNamesAt = (graphs, points) =>
  uniq(compact(points.map((point) => closedBy(graphs, point)[0]?.name)))
    .slice(0, 3)
    .join(', ');

export const closureInputs = (clock) =>
  z
    .looseObject({})
    .refine(({ term, until }) => term !== 'date' || Date.parse(until) > clock.now(), {
      path: ['until'],
      params: { key: 'closure.over' },
    });

/** A closure's inputs. `usual` has the `incidentId` and the `until` to offer where it has none. */
export const closureValues = (closure, usual) => ({
  points: closure ? closedPointsOf(closure) : [],
  term: (closure ? closure.until : !usual.incidentId) ? 'date' : 'incident',
  incidentId: closure?.incidentId ?? usual.incidentId,
  until: closure?.until ?? usual.until,
  reason: closure?.reason ?? '',
});

export const closureFields = (graphs, { points, term, incidentId, until, reason }) => ({
  geometry: { type: 'MultiPoint', coordinates: points.map(toPosition) },
  ...(term === 'date' ? { incidentId: null, until } : { incidentId, until: null }),
  road: roadNamesAt(graphs, points),
  reason,
});

import { COLLECTIONS, collectionsWhere } from './collections.js';
import { oncePerRecord } from './situation/oncePerRecord.js';

export const OBSTACLE_COLLECTIONS = collectionsWhere(({ obstacles }) => obstacles);

/** Whether a record still counts: its incident, if it has one, is open, and its time is not up. */
const isInForce = ({ incidentId, until }, incident, now) =>
  (!incidentId || incident?.status === 'active') && !(Date.parse(until) <= now);

/** Those that count on a drive to `incidentId`. A drill's divert only the drive to that drill. */
export const bindingOn = (obstacles, incidentId) =>
  obstacles.filter((one) => !one.drill || one.incidentId === incidentId);

const shapesOf = oncePerRecord((record, collection) => COLLECTIONS[collection].obstacles(record));

/**
 * What routes keep clear of now, from lists of records by collection, with `incidents` among them.
 * Each is `{ id, kind, title, collection, recordId, incidentId, until, drill }`, and either the `points`
 * at which roads are closed, or an area: a Polygon `geometry`, its `source` and perhaps `windDirDeg`.
 */
export function obstaclesAmong(records, now) {
  const incidents = new Map(records.incidents.map((incident) => [incident.id, incident]));
  const all = OBSTACLE_COLLECTIONS.flatMap((collection) =>
    records[collection].flatMap((record) => {
      const { id: recordId, incidentId, until } = record;
      const incident = incidents.get(incidentId);
      if (!isInForce(record, incident, now)) return [];
      const origin = { collection, recordId, incidentId, until, title: incident?.title ?? '' };
      return shapesOf(record, collection).map((shape, i) => ({
        id: i === 0 ? recordId : `${recordId}.${i}`,
        ...origin,
        ...(incident?.drill && { drill: true }),
        ...shape,
      }));
    }),
  );
  // The wind that a commander gave for one area holds for the incident's others.
  const windAt = ({ incidentId }) =>
    all.findLast((one) => one.incidentId === incidentId && one.windDirDeg !== undefined)
      ?.windDirDeg;
  return all.map((one) => ({ ...one, windDirDeg: one.windDirDeg ?? windAt(one) }));
}

import orderBy from 'lodash/orderBy.js';
import uniq from 'lodash/uniq.js';
import { bboxOf, growBbox } from '../geo.js';
import { verticesOf } from './shapes.js';

const MARGIN_M = 60;

/** False for an alarm whose address could not be placed. */
export const isPlaced = (incident) => typeof incident.lat === 'number';

/** Whether a commander still has to say where an incident is. */
export const needsPlace = (incident) => !isPlaced(incident) || Boolean(incident.inDoubt);

/** The keywords of `incidents`, the last used first. */
export const recentKeywords = (incidents) =>
  uniq(orderBy(incidents, 'createdAt', 'desc').map(({ keyword }) => keyword)).filter(Boolean);

/** The incidents that are not closed, newest first. */
export const openAmong = (incidents) =>
  orderBy(
    incidents.filter(({ status }) => status === 'active'),
    'createdAt',
    'desc',
  );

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

/** An incident's drawings and symbols. */
export function itemsOf({ drawings, symbols }, incidentId) {
  const belongs = (item) => item.incidentId === incidentId;
  return drawings.filter(belongs).concat(symbols.filter(belongs));
}

/** What an incident's report and export are named by, such as `2027-01-07 Warehouse fire`. */
export const datedTitleOf = ({ createdAt, title }) => `${createdAt.slice(0, 10)} ${title}`;

/** The line under an incident's title: its keyword, unless that is the title, and its address. */
export const summaryOf = ({ title, keyword, address }) =>
  [keyword !== title && keyword, address].filter(Boolean).join(' · ');

/** The text that a search for an incident looks in. */
export const wordsOf = ({ number, title, keyword, address, message }) =>
  [number, title, keyword, address, message].join(' ');

/**
 * The fields that put an `incident`, or a new one, at a place from the map or the search. What
 * dispatch said of the place stays, since it may name a gate or a floor.
 */
export const locationOf = ({ kind, id, lat, lon, address, title }, incident) => ({
  lat,
  lon,
  address:
    (incident && (incident.alarmed || !isPlaced(incident)) && incident.address) ||
    address ||
    title ||
    '',
  objectId: kind === 'object' ? id : null,
  inDoubt: false,
});

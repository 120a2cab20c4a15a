import { formatPoint } from '../coordinates.js';
import { distanceM } from '../geo.js';
import { ACCESS_POINTS, HEADCOUNTS } from '../schemas/preplans.js';

/** A point further from its object is a slip, or was left behind when the object was moved. */
export const ACCESS_WITHIN_M = 2000;

export const isOnGrounds = (object, point) =>
  point?.lat != null && distanceM(object, point) <= ACCESS_WITHIN_M;

/** An object's entrance, key safe and alarm panel, as `{ name, note, at }`. `at` may be null. */
export const accessPointsOf = (object) =>
  ACCESS_POINTS.flatMap((name) => {
    const point = object[name];
    const at = isOnGrounds(object, point) ? { lat: point.lat, lon: point.lon } : null;
    return at || point?.note ? { name, note: point.note, at } : [];
  });

/** What a phone dials. The zero in "+49 (0)761" is only for callers who leave out the +49. */
export const dialledDigits = (phone) =>
  phone.replace(/^(\(?(?:\+|00).*?)\(0\)/, '$1').replace(/[^\d+]/g, '');

const joined = (words, by) => words.filter(Boolean).join(by);

/** The pre-plan in words, field by field. Objects of version 1.0 lack all of them. */
export function preplanFacts(object, { t, format }) {
  const { hazards = [], hazardNote, contacts = [] } = object;
  const facts = {
    hazards: hazards.map((hazard) => t(`preplan.hazard.${hazard}`)).join(', '),
    hazardNote,
    contacts: contacts.map(({ name, phone }) => joined([name, phone], ' ')).join('; '),
  };
  for (const field of HEADCOUNTS) {
    facts[field] = object[field] == null ? '' : format.number(object[field]);
  }
  for (const field of ACCESS_POINTS) {
    const point = object[field];
    facts[field] = point && joined([point.note, point.lat !== null && formatPoint(point)], ' · ');
  }
  return facts;
}

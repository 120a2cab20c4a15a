import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';

const OPENING = ['opened', 'alarmed'];

export const differs = (before, after, ...fields) =>
  fields.some((field) => !isEqual(before[field] ?? null, after[field] ?? null));

/**
 * An incident's log, oldest first. A note that the server has not logged yet is in it too, and
 * carries its record as `note`.
 */
export function logOf({ events, notes = [] }, incidentId) {
  const logged = events.filter((event) => event.incidentId === incidentId);
  const known = new Set(logged.map(({ subjectId }) => subjectId));
  const waiting = notes
    .filter((note) => note.incidentId === incidentId && !known.has(note.id))
    .map((note) => ({
      id: note.id,
      at: note.updatedAt,
      action: 'added',
      shape: 'note',
      text: note.text,
      note,
    }));
  return sortBy([...logged, ...waiting], [({ action }) => !OPENING.includes(action), 'at']);
}

import isEqual from 'lodash/isEqual.js';
import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';
import sortBy from 'lodash/sortBy.js';

const OPENING = ['opened', 'alarmed'];
const DRAWN = ['freehand', 'line', 'polygon', 'arrow', 'text', 'circle', 'symbol'];

export const differs = (before, after, ...fields) =>
  fields.some((field) => !isEqual(before[field] ?? null, after[field] ?? null));

/** The collections whose records are each one line of the log, with what that line keeps. */
export const STATEMENTS = {
  notes: ({ text, urgent }) => ({ shape: 'note', text, ...(urgent && { urgent }) }),
  unitEntries: ({ name, status, strength, sector, task }) =>
    omitBy({ shape: 'unit', text: name, status, strength, sector, task }, isNil),
  handovers: ({ name }) => ({ shape: 'command', text: name }),
};

export const isAboutDrawing = ({ shape }) => DRAWN.includes(shape);

/** Whether an entry stands out in the log. */
export const isMajor = ({ shape }) => !shape || shape === 'note' || shape === 'command';

/**
 * An incident's log, oldest first. A statement that the server has not logged yet is in it too, and
 * carries its record as `unlogged`.
 */
export function logOf(records, incidentId) {
  const logged = records.events.filter((event) => event.incidentId === incidentId);
  const known = new Set(logged.map(({ subjectId }) => subjectId));
  const waiting = Object.entries(STATEMENTS).flatMap(([collection, subjectOf]) =>
    (records[collection] ?? [])
      .filter((record) => record.incidentId === incidentId && !known.has(record.id))
      .map((record) => ({
        ...subjectOf(record),
        id: record.id,
        at: record.updatedAt,
        action: 'added',
        actorName: record.updatedByName,
        unlogged: record,
      })),
  );
  return sortBy([...logged, ...waiting], [({ action }) => !OPENING.includes(action), 'at']);
}

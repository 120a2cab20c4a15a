import { COLLECTIONS } from '../collections.js';
import { differs, STATEMENTS } from './log.js';

function actionOf(before, after) {
  if (!before) return !after.deleted && 'added';
  if (before.deleted !== after.deleted) return after.deleted ? 'removed' : 'restored';
  if (after.deleted) return false;
  return differs(before, after, 'lat', 'lon') ? 'moved' : 'changed';
}

function entriesOf({ logSubject, logEntries }, before, after) {
  const about = (action) => [{ action, ...logSubject(after) }];
  if (after.conflictOf) {
    const isNews = !before?.conflictOf || before.deleted !== after.deleted;
    return about(isNews && (after.deleted ? 'reviewed' : 'conflicted'));
  }
  // A conflict copy that is kept becomes a new record.
  const former = before?.conflictOf ? null : before;
  return logEntries?.(former, after) ?? about(actionOf(former, after));
}

/** The log entries `{ incidentId, subjectId, at, action, … }` for one write. `before` is null for a new record. */
export function eventsOf(collection, before, after) {
  // A road closure may belong to no incident, and so to no log.
  if (after.incidentId === null) return [];
  const subjectId = after.conflictOf ?? after.id;
  return entriesOf(COLLECTIONS[collection], before, after)
    .filter((entry) => entry.action)
    .map((entry) => ({
      ...entry,
      incidentId: after.incidentId ?? subjectId,
      subjectId,
      actorId: after.updatedBy,
      actorName: after.updatedByName ?? '',
      at: entry.at && entry.at < after.updatedAt ? entry.at : after.updatedAt,
    }));
}

const keyOf = ({ subjectId, action, at }) => `${subjectId} ${action} ${at}`;

const makesEvents = ({ collection, recovered }) =>
  COLLECTIONS[collection]?.logSubject && !STATEMENTS[collection] && !recovered;

function foreseenOf({ collection, editId, record, changed, was, receipt, rejected }) {
  return eventsOf(collection, changed ? { ...record, ...was } : null, record).map((event, nth) => ({
    ...event,
    id: `${editId} ${nth}`,
    unlogged: { syncState: receipt ? 'synced' : 'local', rejected },
  }));
}

/** The server's `events`, and those that it will make of this device's queued `edits`. */
export function withUnlogged(events, edits) {
  const foreseen = edits.filter(makesEvents).flatMap(foreseenOf);
  if (foreseen.length === 0) return events;
  const subjects = new Set(foreseen.map(({ subjectId }) => subjectId));
  // After a lost reply, an edit is logged and still queued.
  const logged = new Set(events.filter(({ subjectId }) => subjects.has(subjectId)).map(keyOf));
  return [...events, ...foreseen.filter((event) => !logged.has(keyOf(event)))];
}

import isEqual from 'lodash/isEqual.js';
import { shapeOf } from './shapes.js';

/** What the log keeps of an item, so that an entry still reads right after the item has changed. */
export const subjectOf = (item) => ({
  shape: shapeOf(item),
  symbolCode: item.symbolCode,
  radiusM: item.radiusM ?? undefined,
  text: item.label ?? item.text ?? '',
});

const differs = (before, after, ...fields) =>
  fields.some((field) => !isEqual(before[field] ?? null, after[field] ?? null));

function incidentEvents(before, after) {
  const named = [...new Set([after.title, after.keyword])].filter(Boolean).join(' · ');
  const closed = after.status === 'closed';
  const closing = { action: 'closed', at: after.closedAt };
  if (!before || before.conflictOf) {
    return [
      { action: after.alarmed ? 'alarmed' : 'opened', at: after.createdAt, text: named },
      closed && closing,
    ];
  }
  return [
    differs(before, after, 'title', 'keyword') && { action: 'renamed', text: named },
    differs(before, after, 'lat', 'lon', 'address') && { action: 'located', text: after.address },
    differs(before, after, 'status') && (closed ? closing : { action: 'reopened' }),
  ];
}

function itemAction(before, after) {
  if (!before || before.conflictOf) return !after.deleted && 'added';
  if (before.deleted !== after.deleted) return after.deleted ? 'removed' : 'restored';
  if (after.deleted) return false;
  return differs(before, after, 'lat', 'lon') ? 'moved' : 'changed';
}

const SUBJECTS = {
  drawings: subjectOf,
  symbols: subjectOf,
  plumes: () => ({ shape: 'plume' }),
  notes: ({ text }) => ({ shape: 'note', text }),
};

/** The log entries `{ incidentId, subjectId, at, action, … }` for one write. `before` is null for a new record. */
export function eventsOf(collection, before, after) {
  const ofIncident = collection === 'incidents';
  const subjectId = after.conflictOf ?? after.id;
  const subject = ofIncident
    ? { shape: 'incident', text: after.title }
    : SUBJECTS[collection](after);
  let entries;
  if (after.conflictOf)
    entries = [{ action: after.deleted ? 'reviewed' : 'conflicted', ...subject }];
  else if (ofIncident) entries = incidentEvents(before, after);
  else entries = [{ action: itemAction(before, after), ...subject }];
  return entries
    .filter((entry) => entry.action)
    .map((entry) => ({
      ...entry,
      incidentId: ofIncident ? subjectId : after.incidentId,
      subjectId,
      actorId: after.updatedBy,
      actorName: after.updatedByName ?? '',
      at: entry.at && entry.at < after.updatedAt ? entry.at : after.updatedAt,
    }));
}

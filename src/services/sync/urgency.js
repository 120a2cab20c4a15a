import memoize from 'lodash/memoize.js';
import orderBy from 'lodash/orderBy.js';
import { collectionsWhere } from '../../../domain/collections.js';
import { linksOf } from '../../../domain/sync/content.js';
import { isOpen, streamOf } from '../../../domain/sync/streams.js';

/** The collections in which an edit can be an alarm. */
export const ALARMING = ['incidents', ...collectionsWhere(({ schema }) => schema?.shape.urgent)];

/**
 * An edit that other devices must hear of at once: it opens an incident, changes an open one, or is
 * an urgent note. The note must not overtake its own incident, or the server would refuse it.
 */
export const isAlarm = ({ collection, record }, find) =>
  collection === 'incidents'
    ? isOpen(find('incidents', record.id))
    : Boolean(record.urgent) && find('incidents', record.incidentId)?.version > 0;

/**
 * Orders edits for sending: open incidents, then their parts with the newest incident first, then
 * the rest. The edits of one record keep their order, and follow those of the records they link to.
 */
export function* mostUrgentFirst(edits, find) {
  const openSince = memoize((stream) => {
    const incident = find('incidents', stream);
    return isOpen(incident) ? incident.createdAt : '';
  });
  const urgency = [
    (edit) => isAlarm(edit, find),
    ({ collection, record }) => openSince(streamOf(collection, record)),
  ];

  const waiting = new Map();
  for (const edit of edits) {
    waiting.set(edit.record.id, [...(waiting.get(edit.record.id) ?? []), edit]);
  }
  function* editsOf(id) {
    const own = waiting.get(id) ?? [];
    waiting.delete(id);
    for (const edit of own) {
      for (const link of linksOf(edit.collection, edit.record)) yield* editsOf(link.id);
      yield edit;
    }
  }
  for (const { record } of orderBy(edits, urgency, ['desc', 'desc'])) yield* editsOf(record.id);
}

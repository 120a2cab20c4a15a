import { eventsOf } from '../../../../domain/situation/events.js';

/** Writes each change to its incident's log, in the transaction that made the change. */
export function recordEvents(batch, changes) {
  const events = changes.flatMap(({ collection, before, after }) =>
    eventsOf(collection, before, after),
  );
  return batch.save('events', events);
}

import { untilAborted } from '../lifetime.js';

/** Incidents that a screen shows. The device holds them for that long, however old they are. */
export function createLoans({ replica, queue }) {
  const loans = new Set();

  /** An incident that was made here, and that the server lacks so far, is all here too. */
  const holdsAll = (id) =>
    replica.copy.heldOf(id).whole ||
    (!replica.tables.incidents.get(id) && queue.editsOf('incidents', id).length > 0);

  function review() {
    for (const { id, resolve } of loans) if (holdsAll(id)) resolve(true);
  }

  return {
    holdsAll,
    review,
    ids: () => [...loans].map(({ id }) => id),
    /** Lasts until `signal` aborts, and resolves once all of the incident is on the device. */
    borrow: (id, signal) =>
      new Promise((resolve) => {
        const loan = { id, resolve };
        loans.add(loan);
        untilAborted(signal, () => loans.delete(loan));
        review();
      }),
  };
}

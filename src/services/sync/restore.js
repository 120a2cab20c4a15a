import { linksOf } from '../../../domain/sync/content.js';
import { STANDING, streamOf } from '../../../domain/sync/streams.js';
import { createCopy } from './copy.js';

/**
 * The time after the server was restored from a backup that ends at `keptVersion`. A new `copy` is
 * filled beside the replica, which serves until that is whole.
 */
export function beginRestore({ replica, queue, keptVersion }) {
  const takenBefore = new Set(queue.acknowledged().map(({ record }) => record.id));
  const shownSince = new Set();
  const isLost = ({ id, version }) => version > keptVersion && !shownSince.has(id);

  /** Whether a record's edits are an incident's and rest on nothing lost, so that they need not wait. */
  function spares({ collection, id }) {
    const held = replica.tables[collection].get(id);
    const standsAlone = ({ record }) =>
      streamOf(collection, record) !== STANDING && linksOf(collection, record).every(spares);
    if (takenBefore.has(id) || (held && isLost(held))) return false;
    return queue.editsOf(collection, id).every(standsAlone);
  }

  return {
    keptVersion,
    copy: createCopy(keptVersion),
    isLost,
    spares,

    /** Even while everything is fetched again, a new incident must ring. */
    showNewIncidents(incidents) {
      const table = replica.tables.incidents;
      for (const incident of incidents.filter(({ id }) => !table.get(id))) {
        table.put(incident);
        shownSince.add(incident.id);
      }
    },
  };
}

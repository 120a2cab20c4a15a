import { INCIDENT_PARTS } from '../../../../domain/collections.js';
import { Problem } from '../../../../domain/Problem.js';
import { findRecord, listRecords } from '../../models/records.js';

/** An incident and its `parts`, a list of `{ collection, record }`. */
export async function readSituation({ db }, orgId, incidentId) {
  const incident = await findRecord(db, orgId, 'incidents', incidentId);
  if (!incident || incident.deleted) throw new Problem('not_found', 'No such incident');
  const parts = await Promise.all(
    INCIDENT_PARTS.map(async (collection) => {
      const records = await listRecords(db, orgId, collection, { incidentId });
      return records.map((record) => ({ collection, record }));
    }),
  );
  return { incident, parts: parts.flat() };
}

import { Problem } from '../../../../domain/Problem.js';
import { findRecord, listRecords } from '../../models/records.js';

/** An incident with its drawings and symbols as `items`, and its plume runs. */
export async function readSituation({ db }, orgId, incidentId) {
  const incident = await findRecord(db, orgId, 'incidents', incidentId);
  if (!incident || incident.deleted) throw new Problem('not_found', 'No such incident');
  const [drawings, symbols, plumes] = await Promise.all(
    ['drawings', 'symbols', 'plumes'].map((collection) =>
      listRecords(db, orgId, collection, { incidentId }),
    ),
  );
  return { incident, items: [...drawings, ...symbols], plumes };
}

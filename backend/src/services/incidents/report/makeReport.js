import { COLLECTIONS } from '../../../../../domain/collections.js';
import { findScene } from '../../../../../domain/preplans/scene.js';
import { tablesOf } from '../../../../../domain/situation/exportSituation.js';
import { logOf } from '../../../../../domain/situation/log.js';
import { findOrganization } from '../../../models/organizations.js';
import { listRecords } from '../../../models/records.js';
import { framesOf } from './frames.js';
import { createReportText } from './reportText.js';

const WRITER = new URL('./writeReport.js', import.meta.url);

/** The PDF report of a situation, for a `reader` of `{ language, units, timeZone }`. */
export async function makeReport(context, { incident, parts }, reader) {
  const { id: incidentId, orgId } = incident;
  const text = createReportText(reader);
  const marks = parts.flatMap(({ collection, record }) =>
    COLLECTIONS[collection].marks(record, text).map((mark) => ({
      ...mark,
      recordId: record.id,
      image: mark.image && `signs/${mark.image}`,
    })),
  );
  const [organization, events, objects, frames] = await Promise.all([
    findOrganization(context.db, orgId),
    listRecords(context.db, orgId, 'events', { incidentId }),
    listRecords(context.db, orgId, 'objects'),
    framesOf(context, incident, marks),
  ]);
  const pdf = await context.workers.run(WRITER, 'writeReport', {
    incident,
    marks,
    object: findScene(objects, incident).object,
    organization: organization.name,
    tables: tablesOf(parts),
    log: logOf({ events }, incidentId),
    frames,
    reader,
    now: Date.now(),
  });
  return Buffer.from(pdf);
}

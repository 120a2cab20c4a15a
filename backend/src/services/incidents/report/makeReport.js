import partition from 'lodash/partition.js';
import { COLLECTIONS } from '../../../../../domain/collections.js';
import { bboxOf } from '../../../../../domain/geo.js';
import { roadLinesIn } from '../../../../../domain/routing/roadLines.js';
import { RANK } from '../../../../../domain/routing/ranks.js';
import { tablesOf } from '../../../../../domain/situation/exportSituation.js';
import { situationBbox } from '../../../../../domain/situation/incident.js';
import { logOf } from '../../../../../domain/situation/log.js';
import { verticesOf } from '../../../../../domain/situation/shapes.js';
import { bboxInView, cameraFitting } from '../../../../../domain/viewport.js';
import { findOrganization } from '../../../models/organizations.js';
import { listRecords } from '../../../models/records.js';
import { graphOfExtract } from '../../mapData/routing.js';
import { SKETCH } from './page.js';
import { createReportText } from './reportText.js';

const CLOSEST_ZOOM = 16.5;
const BORDER = 30;
const STREETS_FROM_ZOOM = 12;
const WRITER = new URL('./writeReport.js', import.meta.url);

function frameOf(bbox, graph) {
  const inner = { width: SKETCH.width - 2 * BORDER, height: SKETCH.height - 2 * BORDER };
  const view = { ...cameraFitting(bbox, inner, CLOSEST_ZOOM), ...SKETCH };
  const leastRank = view.zoom < STREETS_FROM_ZOOM ? RANK.through : RANK.lane;
  return { view, roads: graph ? roadLinesIn(graph, bboxInView(view), leastRank) : [] };
}

/** The PDF report of a situation, for a `reader` of `{ language, units, timeZone }`. */
export async function makeReport(context, { incident, parts }, reader) {
  const { id: incidentId, orgId } = incident;
  const [organization, events, graph] = await Promise.all([
    findOrganization(context.db, orgId),
    listRecords(context.db, orgId, 'events', { incidentId }),
    graphOfExtract(context, orgId),
  ]);
  const text = createReportText(reader);
  const marks = parts.flatMap(({ collection, record }) =>
    COLLECTIONS[collection].marks(record, text),
  );
  const [far, near] = partition(marks, 'farReaching');
  const bbox = situationBbox(incident, near);
  const pdf = await context.workers.run(WRITER, 'writeReport', {
    incident,
    near,
    far,
    organization: organization.name,
    tables: tablesOf(parts),
    log: logOf({ events }, incidentId),
    scene: bbox && frameOf(bbox, graph),
    surroundings: far.length > 0 && frameOf(bboxOf(far.flatMap(verticesOf)), graph),
    reader,
    now: Date.now(),
  });
  return Buffer.from(pdf);
}

import { bboxOf } from '../../../../../domain/geo.js';
import { fromPosition } from '../../../../../domain/geojson.js';
import { cautionAreaOf } from '../../../../../domain/plume.js';
import { runsIn } from '../../../../../domain/routing/runs.js';
import { RANK } from '../../../../../domain/routing/ranks.js';
import { situationBbox } from '../../../../../domain/situation/incident.js';
import { logOf } from '../../../../../domain/situation/log.js';
import { bboxInView, cameraFitting } from '../../../../../domain/viewport.js';
import { findOrganization } from '../../../models/organizations.js';
import { listRecords } from '../../../models/records.js';
import { graphOfExtract } from '../../mapData/routing.js';
import { SKETCH } from './page.js';

const CLOSEST_ZOOM = 16.5;
const BORDER = 30;
const STREETS_FROM_ZOOM = 12;
const WRITER = new URL('./writeReport.js', import.meta.url);

function frameOf(bbox, graph) {
  const inner = { width: SKETCH.width - 2 * BORDER, height: SKETCH.height - 2 * BORDER };
  const view = { ...cameraFitting(bbox, inner, CLOSEST_ZOOM), ...SKETCH };
  const leastRank = view.zoom < STREETS_FROM_ZOOM ? RANK.through : RANK.lane;
  return { view, roads: graph ? runsIn(graph, bboxInView(view), leastRank) : [] };
}

/** The PDF report of a situation, for a `reader` of `{ language, units, timeZone }`. */
export async function makeReport(context, situation, reader) {
  const { id: incidentId, orgId } = situation.incident;
  const [organization, events, graph] = await Promise.all([
    findOrganization(context.db, orgId),
    listRecords(context.db, orgId, 'events', { incidentId }),
    graphOfExtract(context, orgId),
  ]);
  const bbox = situationBbox(situation.incident, situation.items);
  const downwind = situation.plumes.flatMap((run) =>
    cautionAreaOf(run).geometry.coordinates[0].map(fromPosition),
  );
  const pdf = await context.workers.run(WRITER, 'writeReport', {
    ...situation,
    organization: organization.name,
    log: logOf({ events }, incidentId),
    scene: bbox && frameOf(bbox, graph),
    // A plume reaches kilometres, so it gets a sketch of its own.
    surroundings: downwind.length > 0 && frameOf(bboxOf(downwind), graph),
    reader,
    now: Date.now(),
  });
  return Buffer.from(pdf);
}

import maxBy from 'lodash/maxBy.js';
import { bboxContains, bboxOf, distanceM, growBbox } from '../../../../../domain/geo.js';
import { RANK } from '../../../../../domain/routing/ranks.js';
import { roadLinesIn } from '../../../../../domain/routing/roadLines.js';
import { isPlaced } from '../../../../../domain/situation/incident.js';
import { centerOf, verticesOf } from '../../../../../domain/situation/shapes.js';
import { bboxInView, cameraFitting } from '../../../../../domain/viewport.js';
import { listRecordsIn } from '../../../models/records.js';
import { detailIn } from '../../mapData/detail.js';
import { graphOfExtract } from '../../mapData/routing.js';
import { SKETCH } from './page.js';

const CLOSEST_ZOOM = 17.2;
const BORDER = 36;
const SCENE_REACH_M = { least: 120, most: 400 };
const LEAST_ZOOM_GAIN = { second: 0.5, third: 1.6 };
const FROM_ZOOM = { detail: 9, streets: 12, buildings: 13, hydrants: 14.5, numbers: 16.3 };

function viewOf(points) {
  const inner = { width: SKETCH.width - 2 * BORDER, height: SKETCH.height - 2 * BORDER };
  return { ...cameraFitting(growBbox(bboxOf(points), 10), inner, CLOSEST_ZOOM), ...SKETCH };
}

/** The marks within `mostM` of the center, without the zones that would dwarf them. */
function marksWithin(marks, center, mostM) {
  const reachOf = (mark) => Math.max(...verticesOf(mark).map((at) => distanceM(center, at)));
  const isZone = ({ shape, farReaching }) => farReaching || shape === 'circle';
  const work = marks.filter((mark) => !isZone(mark) && reachOf(mark) <= mostM);
  const widest = maxBy(work, reachOf);
  const reachM = Math.max(SCENE_REACH_M.least, widest ? 1.3 * reachOf(widest) : 0);
  return [...work, ...marks.filter((mark) => isZone(mark) && reachOf(mark) <= reachM)];
}

function viewsOf(incident, marks) {
  if (!isPlaced(incident) && marks.length === 0) return [];
  const center = isPlaced(incident) ? incident : centerOf(marks[0]);
  const near = [SCENE_REACH_M.most, Infinity].map((mostM) => marksWithin(marks, center, mostM));
  const [close, around, whole] = [...near, marks].map((some) =>
    viewOf([center, ...some.flatMap(verticesOf)]),
  );
  const shown = bboxInView(close);
  if (marks.flatMap(verticesOf).every((at) => bboxContains(shown, at))) return [whole];
  if (close.zoom - whole.zoom < LEAST_ZOOM_GAIN.second) return [whole];
  const gain = Math.min(close.zoom - around.zoom, around.zoom - whole.zoom);
  return gain < LEAST_ZOOM_GAIN.third ? [close, whole] : [close, around, whole];
}

function detailLevelsAt(zoom) {
  if (zoom >= FROM_ZOOM.numbers) return [16, 17];
  if (zoom >= FROM_ZOOM.buildings) return [16];
  return zoom >= FROM_ZOOM.detail ? [zoom >= 11 ? 14 : 12] : [];
}

/** The sketches' views with the map in each, from the closest to one that shows everything. */
export async function framesOf(context, incident, marks) {
  const { orgId } = incident;
  const graph = await graphOfExtract(context, orgId);
  return Promise.all(
    viewsOf(incident, marks).map(async (view) => {
      const [bbox, { zoom }] = [bboxInView(view), view];
      const leastRank = zoom < FROM_ZOOM.streets ? RANK.through : RANK.lane;
      const [hydrants, ...detail] = await Promise.all([
        zoom < FROM_ZOOM.hydrants ? [] : listRecordsIn(context.db, orgId, 'hydrants', bbox),
        ...detailLevelsAt(zoom).map((level) => detailIn(context, orgId, bbox, level)),
      ]);
      const roads = graph ? roadLinesIn(graph, bbox, leastRank) : [];
      return { view, roads, hydrants, detail: detail.flat() };
    }),
  );
}

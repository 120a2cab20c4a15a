import uniq from 'lodash/uniq.js';
import { bboxContains } from '../../../../../domain/geo.js';
import { bboxRing, fromPosition } from '../../../../../domain/geojson.js';
import { scaleFor } from '../../../../../domain/scale.js';
import { isPlaced } from '../../../../../domain/situation/incident.js';
import { bboxInView, pointOf } from '../../../../../domain/viewport.js';
import { drawGround, drawHouseNumbers } from './ground.js';
import { heading, paragraph } from './lettering.js';
import { anchorOf, drawShapes, pictureOfHydrant, placeMarks, SCENE_PICTURE } from './marks.js';
import { COLORS, PAGE, SKETCH } from './page.js';
import { drawRoadNames, drawRoads } from './roads.js';
import { createSpace } from './space.js';
import { plateOf, stamp, trace } from './strokes.js';

const { width, height } = SKETCH;
const NOTES_HEIGHT = 32;

function scaleOf(doc, view, { format }, units) {
  const bar = scaleFor(view, units);
  return {
    spot: { x: 16 + bar.width / 2, y: height - 21 },
    width: bar.width + 16,
    height: 26,
    draw({ x, y }) {
      doc.roundedRect(8, y - 13, bar.width + 16, 26, 5).fill(COLORS.paper);
      doc
        .lineWidth(1)
        .path(`M16 ${y + 2}v5h${bar.width}v-5`)
        .stroke(COLORS.ink);
      plateOf(doc, format.distance(bar.metres), { size: 8 }).draw({ x, y: y - 2 });
    },
  };
}

const northOf = (doc, { t }) => ({
  spot: { x: width - 22, y: 22 },
  width: 28,
  height: 28,
  draw({ x, y }) {
    doc.circle(x, y, 14).fill(COLORS.paper);
    doc.polygon([x, y - 11], [x + 5, y], [x, y - 2.5], [x - 5, y]).fill(COLORS.ink);
    plateOf(doc, t('report.north'), { size: 8 }).draw({ x, y: y + 6 });
  },
});

function creditOf(doc, { t }) {
  const look = { size: 6.5, bold: false, color: COLORS.muted, ground: COLORS.paper, width };
  const plate = plateOf(doc, t('report.credit'), look);
  return { ...plate, spot: { x: width - 8 - plate.width / 2, y: height - 12 } };
}

const pinOf = (doc, { image, size }, spot) => ({
  spot,
  width: size,
  height: size,
  draw: () => stamp(doc, image, spot, size),
});

function outline(doc, bbox, view) {
  const corners = bboxRing(bbox).map((position) => pointOf(view, fromPosition(position)));
  trace(doc.lineWidth(1), corners).stroke(COLORS.ink);
}

/** An overview frames the `closeUp` box, and leaves the signs and labels in it to the close-up. */
function drawMap(doc, frame, { incident, marks, frames, reader }, text, closeUp) {
  const { view, roads, hydrants } = frame;
  const fixed = [
    ...hydrants.map((hydrant) => pinOf(doc, pictureOfHydrant(hydrant), pointOf(view, hydrant))),
    isPlaced(incident) && pinOf(doc, SCENE_PICTURE, pointOf(view, incident)),
    scaleOf(doc, view, text, reader.units),
    northOf(doc, text),
    roads.length > 0 && creditOf(doc, text),
  ].filter(Boolean);
  const space = createSpace(SKETCH);
  for (const one of fixed) space.reserve(one.spot, one);
  const shown = bboxInView(view);
  const inView = marks
    .map((mark) => ({ ...mark, anchor: anchorOf(mark, frames[0].view.center) }))
    .filter(({ anchor }) => bboxContains(shown, anchor))
    .filter(({ anchor }) => !closeUp || !bboxContains(closeUp, anchor));
  const drawMarks = placeMarks(doc, inView, view, space);

  drawGround(doc, frame);
  drawRoads(doc, frame);
  drawShapes(doc, marks, view, { faintZones: frame !== frames.at(-1) });
  if (closeUp) outline(doc, closeUp, view);
  drawRoadNames(doc, frame, space);
  drawHouseNumbers(doc, frame, space);
  drawMarks();
  for (const { spot, draw } of fixed) draw(spot);
}

function drawSketch(doc, title, frame, report, text, closeUp) {
  const zones = report.marks.flatMap(({ farReaching }) => farReaching ?? []);
  heading(doc, title, height + (zones.length > 0 ? NOTES_HEIGHT : 0));
  const top = doc.y;
  doc.save().translate(PAGE.margin, top);
  doc.roundedRect(0, 0, width, height, 8).clip();
  doc.rect(0, 0, width, height).fill(COLORS.ground);
  drawMap(doc, frame, report, text, closeUp);
  doc.restore();
  doc.y = top + height + (zones.length > 0 ? 5 : 0);
  const notices = uniq(zones.map((zone) => zone.notice));
  const names = uniq(zones.map((zone) => zone.heading));
  for (const name of names.filter((one) => !notices.some((notice) => notice.startsWith(one))))
    paragraph(doc, name, { size: 9.5, bold: true });
  for (const notice of notices) paragraph(doc, notice, { size: 8.5, color: COLORS.muted });
}

/** The situation over the map, north up. */
export function drawScene(doc, report, text) {
  const [scene, wider] = report.frames;
  const title = text.t(wider ? 'report.closeUp' : 'report.sketch');
  if (scene) return drawSketch(doc, title, scene, report, text);
  heading(doc, title, 20);
  paragraph(doc, text.t('report.noPlace'));
}

export function drawOverviews(doc, report, text) {
  const { frames } = report;
  for (const [closer, frame] of frames.slice(1).entries()) {
    const title = text.t(frame === frames.at(-1) ? 'report.overview' : 'report.surroundings');
    drawSketch(doc, title, frame, report, text, bboxInView(frames[closer].view));
  }
}

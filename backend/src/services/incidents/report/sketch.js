import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { fromPosition } from '../../../../../domain/geojson.js';
import { isPlaced } from '../../../../../domain/situation/incident.js';
import { metresPerPoint, pointOf } from '../../../../../domain/viewport.js';
import { COLORS, heading, PAGE, pen, SKETCH } from './page.js';
import { drawRoads } from './roads.js';
import { caption, drawShape, stamp } from './strokes.js';

const SIGN = 34;
const SCALE_BAR = 80;

const spotsOf = ({ type, coordinates }, view) =>
  (type === 'Polygon' ? coordinates : [coordinates]).map((line) =>
    line.map((position) => pointOf(view, fromPosition(position))),
  );

const wordsOf = (far, key) => uniq(far.map(({ farReaching }) => farReaching[key])).join(' · ');

function drawMarks(doc, { incident, near, far }, view) {
  const [signs, shapes] = partition(near, 'image');
  const ground = sortBy(far, ({ shape }) => shape !== 'circle');
  for (const { shape, geometry, color } of [...ground, ...shapes]) {
    if (shape !== 'text') drawShape(doc, shape, spotsOf(geometry, view), color);
  }
  if (isPlaced(incident)) stamp(doc, 'incident', pointOf(view, incident), 20);
  for (const { shape, color, label, labelAt } of shapes.filter((mark) => mark.label)) {
    const look = shape === 'text' && { size: 10, color };
    const { x, y } = pointOf(view, labelAt);
    const down = { text: 0, polygon: 19 }[shape] ?? -9;
    caption(doc, label, { x, y: y + down }, { ...look, ground: COLORS.paper });
  }
  for (const { image, geometry, turnDeg, label } of signs) {
    const { x, y } = pointOf(view, fromPosition(geometry.coordinates));
    stamp(doc, image, { x, y }, SIGN, turnDeg);
    if (label) caption(doc, label, { x, y: y + 20 }, { color: COLORS.cream, ground: COLORS.ink });
  }
}

function drawMargins(doc, { view, roads }, { t, format }) {
  const { width, height } = SKETCH;
  doc.roundedRect(8, height - 34, SCALE_BAR + 16, 26, 5).fill(COLORS.paper);
  doc
    .lineWidth(1)
    .path(`M16 ${height - 19}v5h${SCALE_BAR}v-5`)
    .stroke(COLORS.ink);
  caption(
    doc,
    format.distance(SCALE_BAR * metresPerPoint(view)),
    { x: 16 + SCALE_BAR / 2, y: height - 23 },
    { size: 8 },
  );

  const x = width - 22;
  doc.circle(x, 22, 14).fill(COLORS.paper);
  doc.polygon([x, 11], [x + 5, 22], [x, 19.5], [x - 5, 22]).fill(COLORS.ink);
  caption(doc, t('report.north'), { x, y: 28 }, { size: 8 });
  if (roads.length > 0)
    pen(doc, 'regular', 7, COLORS.muted).text(t('report.roads'), 0, height - 16, {
      width: width - 8,
      align: 'right',
    });
}

function drawFrame(doc, frame, report, text) {
  const top = doc.y;
  doc.save().translate(PAGE.margin, top);
  doc.roundedRect(0, 0, SKETCH.width, SKETCH.height, 8).clip();
  doc.rect(0, 0, SKETCH.width, SKETCH.height).fill(COLORS.ground);
  drawRoads(doc, frame.roads, frame.view);
  drawMarks(doc, report, frame.view);
  drawMargins(doc, frame, text);
  if (report.far.length > 0)
    caption(
      doc,
      wordsOf(report.far, 'notice'),
      { x: SKETCH.width / 2, y: 16 },
      { size: 9, ground: COLORS.paper },
    );
  doc.restore();
  doc.y = top + SKETCH.height;
}

/** The situation over the roads, north up. */
export function drawScene(doc, report, text) {
  heading(doc, text.t('report.sketch'), report.scene ? SKETCH.height : 20);
  if (report.scene) drawFrame(doc, report.scene, report, text);
  else pen(doc, 'regular', 10).text(text.t('report.noPlace'), PAGE.margin, doc.y);
}

export function drawSurroundings(doc, report, text) {
  if (!report.surroundings) return;
  heading(doc, wordsOf(report.far, 'heading'), SKETCH.height);
  drawFrame(doc, report.surroundings, { ...report, near: [] }, text);
}

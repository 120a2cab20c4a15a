import partition from 'lodash/partition.js';
import { fromPosition } from '../../../../../domain/geojson.js';
import { cautionAreaOf, CONTOUR_COLORS } from '../../../../../domain/plume.js';
import { isPlaced } from '../../../../../domain/situation/incident.js';
import { inkOf } from '../../../../../domain/situation/inks.js';
import { captionOf, captionPointOf } from '../../../../../domain/situation/measures.js';
import { isSymbol, shapeOf } from '../../../../../domain/situation/shapes.js';
import { signOf } from '../../../../../domain/situation/signs.js';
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

function drawPlume(doc, run, view) {
  drawShape(doc, 'circle', spotsOf(cautionAreaOf(run).geometry, view), CONTOUR_COLORS[0]);
  run.contours.features.forEach(({ geometry }, level) =>
    drawShape(doc, 'plume', spotsOf(geometry, view), CONTOUR_COLORS[level]),
  );
}

function drawSituation(doc, { incident, items, view }, { format }) {
  const [symbols, drawings] = partition(items, isSymbol);
  for (const drawing of drawings.filter(({ kind }) => kind !== 'text')) {
    drawShape(doc, shapeOf(drawing), spotsOf(drawing.geometry, view), inkOf(drawing.color).day);
  }
  if (isPlaced(incident)) stamp(doc, 'incident', pointOf(view, incident), 20);
  for (const drawing of drawings) {
    const words = captionOf(drawing, format);
    const look = drawing.kind === 'text' && { size: 10, color: inkOf(drawing.color).day };
    const { x, y } = pointOf(view, captionPointOf(drawing));
    const down = { text: 0, polygon: 19 }[shapeOf(drawing)] ?? -9;
    if (words)
      caption(
        doc,
        words,
        { x, y: y + down },
        {
          ...look,
          ground: COLORS.paper,
        },
      );
  }
  for (const symbol of symbols) {
    const { x, y } = pointOf(view, symbol);
    stamp(doc, `sign-${signOf(symbol.symbolCode)}`, { x, y }, SIGN, symbol.rotationDeg);
    if (symbol.label)
      caption(doc, symbol.label, { x, y: y + 20 }, { color: COLORS.cream, ground: COLORS.ink });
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
  for (const run of report.plumes) drawPlume(doc, run, frame.view);
  drawSituation(doc, { ...report, ...frame }, text);
  drawMargins(doc, frame, text);
  if (report.plumes.length > 0)
    caption(
      doc,
      text.t('report.estimate'),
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
  heading(doc, text.t('shape.plume'), SKETCH.height);
  drawFrame(doc, report.surroundings, { ...report, items: [] }, text);
}

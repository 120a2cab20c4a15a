import { RADIANS } from '../../../../../domain/geo.js';
import { fromPosition } from '../../../../../domain/geojson.js';
import { pointOf } from '../../../../../domain/viewport.js';
import { lineHeightOf, linesOf, setLine, widthOf } from './lettering.js';
import { picture } from './page.js';

const PLATE = { size: 7.5, bold: true, width: 130 };
const MOST_LINES = 3;
const DEPTHS = { LineString: 0, MultiLineString: 1, Polygon: 1, MultiPolygon: 2 };

/** A geometry's lines or rings, each as a list of spots. */
export const spotsOf = ({ type, coordinates }, view) =>
  [coordinates]
    .flat(DEPTHS[type])
    .map((line) => line.map((position) => pointOf(view, fromPosition(position))));

export function trace(doc, [first, ...rest]) {
  doc.moveTo(first.x, first.y);
  for (const { x, y } of rest) doc.lineTo(x, y);
  return doc;
}

export const slopeDeg = (from, to) => Math.atan2(to.y - from.y, to.x - from.x) / RADIANS;

function around(doc, { x, y }, turnDeg, draw) {
  doc.save().translate(x, y).rotate(turnDeg);
  draw();
  doc.restore();
}

/** One of the map's pictures, centered on `spot`. */
export const stamp = (doc, name, spot, size, turnDeg = 0) =>
  around(doc, spot, turnDeg, () => doc.image(picture(name), -size / 2, -size / 2, { width: size }));

/**
 * A label's `{ width, height, draw(spot, turnDeg) }`, on a plate of `ground` if one is given. Of a
 * long text it shows the start, since the legend has all of it.
 */
export function plateOf(doc, words, { ground, ...look }) {
  const style = { ...PLATE, ...look };
  const all = linesOf(doc, words.replace(/\n+/g, ' '), style);
  const lines = all.slice(0, MOST_LINES);
  if (all.length > MOST_LINES) lines[MOST_LINES - 1] += ' …';
  const width = Math.max(...lines.map((line) => widthOf(doc, line, style))) + (ground ? 6 : 0);
  const height = lines.length * lineHeightOf(style);
  const centered = { ...style, width, align: 'center' };
  const draw = (spot, turnDeg = 0) =>
    around(doc, spot, turnDeg, () => {
      if (ground) doc.roundedRect(-width / 2, -height / 2, width, height, 3).fill(ground);
      doc.y = -height / 2;
      for (const line of lines) setLine(doc, line, -width / 2, doc.y, centered);
    });
  return { width, height, draw };
}

const FILLS = { polygon: 0.3, circle: 0.1, plume: 0.3 };

/** A line, or an area with its holes, as the map shows it. `lines` are lists of spots. */
export function drawShape(doc, shape, lines, color, faint) {
  doc.save().lineCap('round').lineJoin('round');
  if (shape in FILLS) {
    if (shape === 'circle') doc.dash(4, { space: 3 });
    doc.lineWidth(shape === 'polygon' ? 1.6 : 1).fillOpacity(faint ? 0.035 : FILLS[shape]);
    for (const line of lines) trace(doc, line).closePath();
    doc.fillAndStroke(color, color, 'even-odd');
  } else trace(doc.lineWidth(2.2), lines[0]).stroke(color);
  if (shape === 'arrow') {
    const [tail, tip] = lines[0].slice(-2);
    around(doc, tip, slopeDeg(tail, tip), () =>
      doc.polygon([3, 0], [-8, 5.5], [-5, 0], [-8, -5.5]).fill(color),
    );
  }
  doc.restore();
}

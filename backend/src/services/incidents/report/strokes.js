import { RADIANS } from '../../../../../domain/geo.js';
import { pen, picture } from './page.js';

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
  around(doc, spot, turnDeg, () =>
    doc.image(picture(`signs/${name}`), -size / 2, -size / 2, { width: size }),
  );

/** One line of text centered on `spot`, on a plate of `ground` if one is given. */
export function caption(
  doc,
  words,
  spot,
  { size = 7.5, color, ground, font = 'bold', turnDeg = 0 },
) {
  const line = words.replace(/\s+/g, ' ');
  const [width, height] = [pen(doc, font, size).widthOfString(line), doc.currentLineHeight()];
  around(doc, spot, turnDeg, () => {
    if (ground) doc.roundedRect(-width / 2 - 3, -height / 2, width + 6, height, 3).fill(ground);
    pen(doc, font, size, color).text(line, -width / 2, -height / 2, { lineBreak: false });
  });
}

const FILLS = { polygon: 0.3, circle: 0.1, plume: 0.3 };

/** A line, or an area with its holes, as the map shows it. `lines` are lists of spots. */
export function drawShape(doc, shape, lines, color) {
  doc.save().lineCap('round').lineJoin('round');
  if (shape in FILLS) {
    if (shape === 'circle') doc.dash(4, { space: 3 });
    doc.lineWidth(shape === 'polygon' ? 1.6 : 1).fillOpacity(FILLS[shape]);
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

import { fileURLToPath } from 'node:url';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 44, foot: 60 };
export const COLUMN = PAGE.width - 2 * PAGE.margin;
export const SKETCH = { width: COLUMN, height: 380 };

export const COLORS = {
  ink: '#1c1c1c',
  muted: '#5f5a54',
  cream: '#fff3e5',
  band: '#2e2e2e',
  rule: '#ddd5ca',
  ground: '#f5eee3',
  paper: '#ffffff',
  kerb: '#c9bfb0',
  mainRoad: '#fde3a7',
  drill: '#5e35b1',
};

export const picture = (name) =>
  fileURLToPath(new URL(`../../../../../assets/${name}.png`, import.meta.url));

/** Starts a new page unless `height` fits on this one, and gives the y to draw at. */
export function room(doc, height) {
  if (doc.y + height > PAGE.height - PAGE.foot) doc.addPage();
  return doc.y;
}

export const rule = (doc, y, left = PAGE.margin, width = COLUMN, color = COLORS.rule) =>
  doc
    .moveTo(left, y)
    .lineTo(left + width, y)
    .lineWidth(0.5)
    .stroke(color);

import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const { resolve } = createRequire(import.meta.url);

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
};

export const FONTS = {
  regular: resolve('@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'),
};

export const picture = (name) =>
  fileURLToPath(new URL(`../../../../../assets/${name}.png`, import.meta.url));

export const pen = (doc, font, size, color = COLORS.ink) =>
  doc.font(FONTS[font]).fontSize(size).fillColor(color);

/** Starts a new page unless `height` fits on this one, and gives the y to draw at. */
export function room(doc, height) {
  if (doc.y + height > PAGE.height - PAGE.foot) doc.addPage();
  return doc.y;
}

/** A cream title strip, kept on one page with the first `heightBelow` points under it. */
export function heading(doc, title, heightBelow) {
  doc.y += 14;
  const y = room(doc, 30 + heightBelow);
  doc.roundedRect(PAGE.margin, y, COLUMN, 22, 6).fill(COLORS.cream);
  pen(doc, 'bold', 12).text(title, PAGE.margin + 10, y + 3);
  doc.y = y + 30;
}

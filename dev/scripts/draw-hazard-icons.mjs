// Draws the gauges and the gas source into assets/hazards/, at three pixels to a point.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { colors } from '../../src/components/theme.js';

const TEAL = '#00758a';
const FOLDER = new URL('../../assets/hazards/', import.meta.url);

const line = (d, color, width) =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const plate = (d, fill) =>
  `<path d="${d}" fill="${fill}" stroke="${colors.paper}" stroke-width="2" stroke-linejoin="round"/>`;

const gauge = (mark, fill = TEAL, ink = colors.paper) =>
  plate('M0-17L15-8.5V8.5L0 17L-15 8.5V-8.5Z', fill) +
  line('M-8 7q2-2.6 4 0t4 0t4 0t4 0', ink, 1.8) +
  line(mark, ink, 2.4);

const ICONS = {
  'gauge-rising': gauge('M0 1V-9M-4.5-4.5L0-9L4.5-4.5'),
  'gauge-falling': gauge('M0-9V1M-4.5-3.5L0 1L4.5-3.5'),
  'gauge-steady': gauge('M-6-3H6M2-7L6-3L2 1'),
  'gauge-unknown': gauge('M-2-9V1M-2-9H3M-2-4H2M-2 1H3'),
  'gauge-stale': gauge('M0-10V-4M0 .5V.6', colors.amberSolid, colors.onCream),
  'gas-source':
    plate('M0-17L17 0L0 17L-17 0Z', colors.onCream) +
    `<path d="M-5 5A4 4 0 0 1-5.4-2.9A5.4 5.4 0 0 1 5-2.9A4 4 0 0 1 5 5Z" fill="${colors.amber}"/>`,
};

for (const [name, body] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="114" height="114" viewBox="-19 -19 38 38">${body}</svg>`;
  await writeFile(new URL(`${name}.png`, FOLDER), await sharp(Buffer.from(svg)).png().toBuffer());
}

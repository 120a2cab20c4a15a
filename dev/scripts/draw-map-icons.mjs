// Draws the map's hydrants, objects and pin into assets/map/, at three pixels to a point.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { MAP_COLORS } from '../../src/services/map/layerParts.js';

const { water, defect, reported, entrance, object, cream, rim, pin, position } = MAP_COLORS;
const FOLDER = new URL('../../assets/map/', import.meta.url);

const stroke = (d, color = rim, width = 2) =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const solid = (d, color = rim) => `<path d="${d}" fill="${color}" fill-rule="evenodd"/>`;
const badge = (shape, fill, edge = rim) =>
  `<${shape} fill="${fill}" stroke="${edge}" stroke-width="1.8" stroke-linejoin="round" filter="url(#lift)"/>`;

const DISC = 'circle r="11"';
const wave = (y) => `M-6 ${y}q1.5-2 3 0t3 0t3 0t3 0`;

const HYDRANTS = {
  underground: [DISC, stroke('M-3.6-4.8V4.8M3.6-4.8V4.8M-3.6 0H3.6', rim, 2.4)],
  pillar: [
    DISC,
    solid(
      'M-1-8H1V-6.9A3.3 3.3 0 0 1 3.2-4H-3.2A3.3 3.3 0 0 1-1-6.9ZM-3-3H3V-1.6H5.6V1.6H3V5H4.6V7H-4.6V5H-3V1.6H-5.6V-1.6H-3ZM0-1.3a1.3 1.3 0 1 0 .01 0Z',
    ),
  ],
  cistern: [
    'rect x="-10" y="-10" width="20" height="20" rx="4"',
    solid('M0-7C2-4 5-1.2 5 1.8A5 5 0 0 1-5 1.8C-5-1.2-2-4 0-7Z'),
  ],
  open_water: [DISC, stroke([-4, 0, 4].map(wave).join(''), rim, 1.6)],
};

const windows = (xs, ys) => xs.flatMap((x) => ys.map((y) => `M${x} ${y}h2.2v2.2h-2.2Z`)).join('');

const OBJECTS = {
  cluster: '',
  building: `M-6-8H6V8H1.5V4H-1.5V8H-6Z${windows([-3.5, 1.3], [-5.5, -1.4])}`,
  site: 'M-6.5-8H-4.5V-7H7.5L4.5-3L7.5 1H-4.5V8H-6.5Z',
  school: 'M0-7L9-2.5V3.5H7.6V-1.8L0 2L-9-2.5ZM-5.2 1L0 3.6L5.2 1V4.6Q0 9-5.2 4.6Z',
  hospital: 'M-2.6-7.5H2.6V-2.6H7.5V2.6H2.6V7.5H-2.6V2.6H-7.5V-2.6H-2.6Z',
  industry: `M-8 7V-8H-4.5V-.5L1.5-4V-.5L8-4V7Z${windows([-5.4, -1.1, 3.2], [2.2])}`,
  other: 'M0-8L2.4-2.9L8-2.2L3.9 1.6L4.9 7.2L0 4.4L-4.9 7.2L-3.9 1.6L-8-2.2L-2.4-2.9Z',
};

// A defect hydrant is crossed as well as grey, since colour never speaks alone.
const CROSSED = `<circle cx="8.5" cy="8.5" r="5.2" fill="${object}" stroke="${rim}" stroke-width="1.2"/>${stroke('M6.6 6.6l3.8 3.8m0-3.8l-3.8 3.8', rim, 1.4)}`;

const FLAGGED = `<circle cx="8.5" cy="8.5" r="5.2" fill="${object}" stroke="${rim}" stroke-width="1.2"/>${stroke('M8.5 5.8V8.8M8.5 11.2h.01', rim, 1.6)}`;

const ACCESS = {
  entrance: [entrance, stroke('M-6 0H2M-1-3L2 0L-1 3M2-6H5.5V6H2', rim, 1.8)],
  keySafe: [pin, stroke('M-1 0a2.7 2.7 0 1 0 0 .01M-1 0H6.3V3M3.2 0V2.4', rim, 1.8)],
  alarmPanel: [
    pin,
    solid(
      'M0-6.5C3-6.5 4.2-4 4.2-1.5S5 2.4 6 3.6H-6C-5 2.4-4.2 1-4.2-1.5S-3-6.5 0-6.5ZM-1.9 4.6H1.9A1.9 1.9 0 0 1-1.9 4.6Z',
    ),
  ],
};

const icons = {
  pin: [
    [-18, -45, 36, 48],
    `${badge('path d="M0 0C-4-9-14-17-14-28A14 14 0 0 1 14-28C14-17 4-9 0 0Z"', pin)}<circle cy="-28" r="5" fill="${rim}"/>`,
  ],
  heading: [[-24, -24, 48, 48], badge('path d="M0-21L7-12Q0-15.5-7-12Z"', position)],
};
for (const [kind, [shape, mark]] of Object.entries(HYDRANTS)) {
  icons[`hydrant-${kind}`] = [[-15, -15, 30, 30], badge(shape, water) + mark];
  icons[`hydrant-${kind}-defect`] = [[-15, -15, 30, 30], badge(shape, defect) + mark + CROSSED];
  const amber = badge(shape, reported, object) + mark.replaceAll(rim, object) + FLAGGED;
  icons[`hydrant-${kind}-reported`] = [[-15, -15, 30, 30], amber];
}
for (const [name, [color, mark]] of Object.entries(ACCESS)) {
  const tile = badge('rect x="-10" y="-10" width="20" height="20" rx="5"', color);
  icons[`access-${name}`] = [[-14, -14, 28, 28], tile + mark];
}
for (const [type, mark] of Object.entries(OBJECTS)) {
  const tile = badge('rect x="-13.5" y="-13.5" width="27" height="27" rx="8"', object, cream);
  icons[`object-${type}`] = [[-18, -18, 36, 36], tile + solid(mark, cream)];
}

for (const [name, [box, body]] of Object.entries(icons)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${3 * box[2]}" height="${3 * box[3]}" viewBox="${box.join(' ')}">
    <filter id="lift" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="0.6" stdDeviation="0.9" flood-opacity="0.4"/>
    </filter>${body}</svg>`;
  await writeFile(new URL(`${name}.png`, FOLDER), await sharp(Buffer.from(svg)).png().toBuffer());
}

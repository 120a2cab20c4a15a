// The situation's other map pictures, each as its size in points and its HTML.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { INKS } from '../../../domain/situation/inks.js';

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
const font = readFileSync(require.resolve(`${ICONS}/Fonts/Ionicons.ttf`), 'base64');

export const ICON_FONT = `@font-face { font-family: Ionicons; src: url(data:font/ttf;base64,${font}) }`;

const picture = (width, height, body) => ({
  width,
  height,
  html: `<svg width="${width}" height="${height}" viewBox="${-width / 2} ${-height / 2} ${width} ${height}">${body}</svg>`,
});

const disc = (size, icon, ground, ink) =>
  picture(
    size,
    size,
    `<circle r="${size / 2 - 2}" fill="${ground}" stroke="${ink}" stroke-width="2.5"/>
     <text font-family="Ionicons" font-size="${size * 0.58}" fill="${ink}" text-anchor="middle"
       dominant-baseline="central">&#${glyphs[icon]};</text>`,
  );

// Points up, and covers the line's end at the picture's middle.
const arrowhead = (color) =>
  picture(
    32,
    32,
    `<path d="M0-6L10 14L0 9L-10 14Z" fill="${color}" stroke="${color}" stroke-width="2" stroke-linejoin="round"/>`,
  );

export const MARKS = {
  incident: disc(40, 'flame', '#e53935', '#ffffff'),
  'handle-move': disc(40, 'move', '#fff3e5', '#1c1c1c'),
  'handle-rotate': disc(36, 'refresh', '#fff3e5', '#1c1c1c'),
  'handle-radius': disc(36, 'resize', '#fff3e5', '#1c1c1c'),
  'handle-insert': disc(22, 'add', '#1c1c1c', '#fff3e5'),
  'handle-vertex': picture(
    26,
    26,
    '<circle r="10" fill="#fff3e5" stroke="#1c1c1c" stroke-width="3"/>',
  ),
  'state-local': disc(22, 'arrow-up', '#ffb340', '#1c1c1c'),
  'state-conflict': disc(22, 'alert', '#ff5252', '#1c1c1c'),
  'label-pill': picture(
    56,
    20,
    '<rect x="-28" y="-10" width="56" height="20" rx="6" fill="#1c1c1c"/>',
  ),
  ...Object.fromEntries(
    INKS.flatMap(({ name, day, night }) => [
      [`arrow-${name}-day`, arrowhead(day)],
      [`arrow-${name}-night`, arrowhead(night)],
    ]),
  ),
};

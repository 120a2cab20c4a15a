import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import { isSymbol } from '../../../domain/situation/shapes.js';
import {
  describeParts,
  fillLook,
  iconLayout,
  iconLook,
  labelPaint,
  lineLook,
  MAP_COLORS,
  ROUND_LINE,
} from '../map/layerParts.js';

const CAPTIONS_FROM_ZOOM = 14;
const COLOR = ['get', 'color'];
const CAPTION = { 'text-field': ['get', 'caption'], 'text-size': 13 };
const byZoom = (far, near) => ['interpolate', ['linear'], ['zoom'], 13, far, 16, near];

const is = (part) => ['==', ['get', 'part'], part];
const isNot = (part) => ['!=', ['get', 'part'], part];
const icon = (part, more) => ({
  ...iconLook(['get', 'image'], {
    'icon-ignore-placement': true,
    'icon-size': byZoom(0.35, 1),
    ...more,
  }),
  filter: is(part),
});

const AREA = fillLook(COLOR, ['case', is('circle'), 0.12, 0.3]);

const LINES = [
  { ...lineLook(COLOR, 2.5, { 'line-dasharray': [3, 2] }), filter: is('circle') },
  {
    ...lineLook(COLOR, ['case', is('polygon'), 3, 4.5]),
    layout: ROUND_LINE,
    filter: isNot('circle'),
  },
];

const TURNED = icon('turned', { 'icon-rotate': ['get', 'turn'], 'icon-rotation-alignment': 'map' });
const badges = (offset) => icon('badge', { 'icon-offset': offset });

const measures = (night, filter, offset) => ({
  type: 'symbol',
  filter,
  minzoom: CAPTIONS_FROM_ZOOM,
  layout: {
    ...CAPTION,
    'text-offset': offset,
    'text-allow-overlap': ['step', ['zoom'], false, 16, true],
  },
  paint: { ...labelPaint(night), 'text-halo-width': 2 },
});

// A measure stands above its line or an area's middle, where a sign or an object has its name below.
const captions = (night) => [
  measures(night, ['all', isNot('text'), isNot('polygon')], [0, -1.1]),
  measures(night, is('polygon'), [0, -2.4]),
  {
    type: 'symbol',
    filter: is('text'),
    layout: { ...CAPTION, 'text-size': 18, 'text-allow-overlap': true },
    paint: { ...labelPaint(night), 'text-color': COLOR, 'text-halo-width': 2.2 },
  },
];

const NAME = {
  type: 'symbol',
  minzoom: CAPTIONS_FROM_ZOOM,
  layout: iconLayout('label-pill', {
    ...CAPTION,
    'text-anchor': 'top',
    'text-offset': byZoom(['literal', [0, 0.9]], ['literal', [0, 2.1]]),
    'text-allow-overlap': true,
    'text-ignore-placement': true,
    'icon-ignore-placement': true,
    'icon-text-fit': 'both',
    'icon-text-fit-padding': [2, 7, 2, 7],
  }),
  paint: { 'text-color': MAP_COLORS.cream },
};

// By default each tile also holds and draws 128 points of its neighbours, which more than doubles
// the lines and areas of a frame. No line here is wider than this.
const TILE_BUFFER = 8;

function describeTight(parts) {
  const { sources, layers } = describeParts(parts);
  return { sources: mapValues(sources, (source) => ({ ...source, buffer: TILE_BUFFER })), layers };
}

/** Three map descriptions of `items`. Areas stand alone, so that a tap inside one is the map's. */
export function situationLayers(id, items, { featuresOf, night }) {
  const [symbols, drawings] = partition(items, isSymbol).map((some) => some.map(featuresOf));
  const all = (features, ...parts) =>
    parts.flatMap((part) => features.map((of) => of[part]).filter(Boolean));
  const shapes = all(drawings, 'shape');
  return {
    areas: describeTight({
      [`${id}-areas`]: [shapes.filter(({ geometry }) => geometry.type === 'Polygon'), AREA],
    }),
    drawings: describeTight({
      [`${id}-lines`]: [shapes, ...LINES],
      [`${id}-marks`]: [all(drawings, 'mark', 'badge'), TURNED, badges([0, -20])],
      [`${id}-captions`]: [all(drawings, 'caption'), ...captions(night)],
    }),
    symbols: describeTight({
      [`${id}-signs`]: [all(symbols, 'mark', 'badge'), icon('upright'), TURNED, badges([25, -20])],
      [`${id}-names`]: [all(symbols, 'caption'), NAME],
    }),
  };
}

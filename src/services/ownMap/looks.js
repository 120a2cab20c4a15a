import { byZoom, ROADS, roadWidth } from '../../../domain/detail/roadWidths.js';
import { fillLook, lineLook, ROUND_LINE } from '../map/layerParts.js';

const ofKind = (...kinds) => ['match', ['get', 'kind'], kinds, true, false];
const only = (kinds, look) => ({ ...look, filter: ofKind(...kinds) });

const roadLook = (color, widths, edge) => ({
  ...lineLook(color, roadWidth(widths, edge)),
  layout: ROUND_LINE,
});

const dashed = (color, widths, dashes) =>
  lineLook(color, byZoom(widths), { 'line-dasharray': dashes });

// Smoothed edges would show as seams between tiles.
export const landLooks = (colors) =>
  ['ground', 'settled', 'works', 'grass', 'park', 'wood', 'water'].map((kind) =>
    only([kind], fillLook(colors[kind], 1, { 'fill-antialias': kind === 'water' })),
  );

export const waterwayLooks = ({ water }) => [
  {
    ...lineLook(water, byZoom({ 10: 1, 18: ['case', ofKind('river'), 14, 4] }, 1.4)),
    layout: ROUND_LINE,
  },
];

export const buildingLooks = ({ building, buildingEdge }) => [
  fillLook(building, 1, { 'fill-outline-color': byZoom({ 14: building, 16: buildingEdge }) }),
];

export const roadLooks = (colors) => [
  only(['path'], { ...dashed(colors.path, { 14: 0.6, 18: 1.6 }, [2, 2]), minzoom: 14 }),
  only(['track'], dashed(colors.path, { 12: 0.6, 18: 3 }, [4, 1.5])),
  only(['tunnel'], dashed(colors.buildingEdge, { 10: 0.8, 18: 8 }, [1.5, 1])),
  ...ROADS.map(([kind, , edge, widths]) => only([kind], roadLook(colors[edge], widths, 2))),
  ...ROADS.map(([kind, color, , widths]) => only([kind], roadLook(colors[color], widths, 0))),
  only(
    ['rail', 'tram'],
    lineLook(colors.rail, byZoom({ 11: 0.4, 18: 2 }), {
      'line-opacity': byZoom({ 11: 0.5, 15: 1 }),
    }),
  ),
  only(['rail'], { ...dashed(colors.rail, { 14: 4, 18: 8 }, [0.15, 2.5]), minzoom: 14 }),
];

const textLook = (color, halo, layout, zooms) => ({
  type: 'symbol',
  ...zooms,
  layout: { 'text-field': ['get', 'name'], ...layout },
  paint: { 'text-color': color, 'text-halo-color': halo, 'text-halo-width': 1.2 },
});

export const numberLooks = ({ label, building }) => [
  textLook(
    label,
    building,
    { 'text-size': byZoom({ 16: 10, 19: 16 }), 'text-padding': 1 },
    { minzoom: 16 },
  ),
];

export function nameLooks(colors) {
  const name = (kinds, color, layout, zooms) =>
    only(kinds, textLook(colors[color], colors.halo, layout, zooms));
  const along = (size, more) => ({
    'symbol-placement': 'line',
    'symbol-spacing': 320,
    'text-max-angle': 35,
    'text-size': size,
    ...more,
  });
  const spot = { 'text-size': 12, 'text-max-width': 6, 'text-padding': 16 };
  const district = {
    'text-size': byZoom({ 10: 11, 14: 14 }),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.1,
  };
  return [
    name(['green'], 'parkLabel', spot),
    name(['lake'], 'waterLabel', spot),
    name(['stream'], 'waterLabel', along(12), { minzoom: 15 }),
    name(['track', 'path'], 'faintLabel', along(12), { minzoom: 15 }),
    name(['river'], 'waterLabel', along(13, { 'text-letter-spacing': 0.12 }), { minzoom: 11 }),
    name(['street', 'lane', 'tunnel'], 'label', along(byZoom({ 14: 10.5, 18: 15 })), {
      minzoom: 13.5,
    }),
    name(['through', 'main', 'motorway'], 'label', along(byZoom({ 13: 11, 18: 16 })), {
      minzoom: 12,
    }),
    name(['quarter'], 'faintLabel', { ...district, 'text-size': 11 }, { minzoom: 13, maxzoom: 16 }),
    name(['village'], 'label', district, { maxzoom: 15 }),
    name(['town'], 'label', { 'text-size': byZoom({ 6: 13, 12: 21 }) }, { maxzoom: 14 }),
  ];
}

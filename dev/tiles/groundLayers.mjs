import { byZoom, ROADS, roadWidth } from '../../domain/detail/roadWidths.js';

export const from = (sourceLayer) => ({ source: 'town', 'source-layer': sourceLayer });
export const ofClass = (...classes) => ['match', ['get', 'class'], classes, true, false];

const ROUND = { 'line-cap': 'round', 'line-join': 'round' };

function roadLayers(colors) {
  const stroke = (id, kind, color, widths, edge) => ({
    id,
    ...from('road'),
    filter: ofClass(kind),
    type: 'line',
    layout: ROUND,
    paint: { 'line-color': colors[color], 'line-width': roadWidth(widths, edge) },
  });
  return [
    ...ROADS.map(([kind, , edge, widths]) => stroke(`road-${kind}-edge`, kind, edge, widths, 2)),
    ...ROADS.map(([kind, color, , widths]) => stroke(`road-${kind}`, kind, color, widths, 0)),
  ];
}

export const groundLayers = (colors) => [
  { id: 'ground', type: 'background', paint: { 'background-color': colors.ground } },
  ...['works', 'grass', 'park', 'wood'].map((kind) => ({
    id: `land-${kind}`,
    type: 'fill',
    ...from('land'),
    filter: ofClass(kind),
    paint: { 'fill-color': colors[kind], 'fill-antialias': false },
  })),
  {
    id: 'waterway',
    type: 'line',
    ...from('waterway'),
    layout: ROUND,
    paint: {
      'line-color': colors.water,
      'line-width': byZoom({ 10: 1, 18: ['case', ofClass('river'), 14, 5] }, 1.4),
    },
  },
  { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': colors.water } },
  {
    id: 'path',
    type: 'line',
    ...from('road'),
    minzoom: 14.5,
    filter: ofClass('path'),
    paint: {
      'line-color': colors.path,
      'line-width': byZoom({ 14: 0.5, 18: 1.8 }),
      'line-dasharray': [3, 2],
    },
  },
  {
    id: 'building',
    type: 'fill',
    ...from('building'),
    paint: {
      'fill-color': colors.building,
      'fill-outline-color': byZoom({ 14: colors.building, 16: colors.buildingEdge }),
      'fill-opacity': byZoom({ 13: 0.5, 14: 1 }),
    },
  },
  {
    id: 'rail',
    type: 'line',
    ...from('rail'),
    paint: { 'line-color': colors.rail, 'line-width': byZoom({ 11: 0.4, 18: 2 }) },
  },
  ...roadLayers(colors),
];

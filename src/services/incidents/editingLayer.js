import { feature, pointFeature } from '../../../domain/geojson.js';
import { inkOf } from '../../../domain/situation/inks.js';
import { geometryFor } from '../../../domain/situation/shapes.js';
import { coordinateAt } from '../../../domain/viewport.js';
import { iconLayout, MAP_COLORS } from '../map/layerParts.js';
import { describeParts } from './descriptions.js';

const COLOR = ['get', 'color'];
const isType = (type) => ['==', ['geometry-type'], type];

const DRAFT = [
  { type: 'fill', filter: isType('Polygon'), paint: { 'fill-color': COLOR, 'fill-opacity': 0.18 } },
  { type: 'line', paint: { 'line-color': COLOR, 'line-width': 3.5, 'line-dasharray': [2, 1] } },
  {
    type: 'circle',
    filter: isType('Point'),
    paint: {
      'circle-radius': 6,
      'circle-color': MAP_COLORS.rim,
      'circle-stroke-color': COLOR,
      'circle-stroke-width': 3,
    },
  },
];

const HANDLES = [
  {
    type: 'circle',
    filter: ['==', ['get', 'image'], 'handle-body'],
    paint: {
      'circle-radius': 38,
      'circle-color': MAP_COLORS.position,
      'circle-opacity': 0.12,
      'circle-stroke-color': MAP_COLORS.position,
      'circle-stroke-width': 2.5,
    },
  },
  {
    type: 'symbol',
    filter: ['!=', ['get', 'image'], 'handle-body'],
    layout: iconLayout(['get', 'image']),
  },
];

/** The shape that is being tapped out. */
export function draftLayer({ kind, points }, color, night) {
  const look = { color: inkOf(color)[night ? 'night' : 'day'] };
  const outline =
    points.length > 1
      ? [feature(geometryFor(points.length > 2 ? kind : 'line', points), look)]
      : [];
  return describeParts('sketch', {
    draft: [[...outline, ...points.map((point) => pointFeature(point, look))], DRAFT],
  });
}

/** The selected item's handles. The map draws them, so that they move with it. */
export function handlesLayer(handles, view) {
  const features = handles.map((handle) =>
    pointFeature(coordinateAt(view, handle), { image: `handle-${handle.role}` }),
  );
  return describeParts('sketch', { handles: [features, HANDLES] });
}

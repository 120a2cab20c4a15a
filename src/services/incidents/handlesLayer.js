import { pointFeature } from '../../../domain/geojson.js';
import { coordinateAt } from '../../../domain/viewport.js';
import { describeParts, iconLook, MAP_COLORS } from '../map/layerParts.js';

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
  { ...iconLook(['get', 'image']), filter: ['!=', ['get', 'image'], 'handle-body'] },
];

/** The selected item's handles. The map draws them, so that they move with it. */
export function handlesLayer(handles, view) {
  const features = handles.map((handle) =>
    pointFeature(coordinateAt(view, handle), { image: `handle-${handle.role}` }),
  );
  return describeParts({ 'selected-handles': [features, ...HANDLES] });
}

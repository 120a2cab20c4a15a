import { lineFeature, pointFeature, toPosition } from '../../../domain/geojson.js';
import {
  discLook,
  figuresLayer,
  geojsonSource,
  iconLook,
  layerOf,
  lineLook,
  MAP_COLORS,
} from './layerParts.js';

// Over an object or a hydrant, the pin stands on its icon.
const PIN_LIFT = { pin: 3, hydrant: -8, object: -10 };

export const pinLayer = (id, place) => ({
  sources: { [id]: geojsonSource([pointFeature(place)]) },
  layers: [
    layerOf(
      id,
      iconLook('pin', {
        'icon-anchor': 'bottom',
        'icon-offset': [0, PIN_LIFT[place.kind]],
      }),
    ),
  ],
});

/** Numbers the `nearest` hydrants, and leads a line from `from` to the first that is not defect. */
export function nearestLayer(from, nearest) {
  const usable = nearest.find(({ hydrant }) => hydrant.status !== 'defect');
  const discs = geojsonSource(
    nearest.map(({ hydrant }, index) =>
      pointFeature(hydrant, { id: hydrant.id, figures: String(index + 1), status: hydrant.status }),
    ),
  );
  return {
    sources: {
      'nearest-line': geojsonSource(
        usable ? [lineFeature([from, usable.hydrant].map(toPosition))] : [],
      ),
      'nearest-discs': discs,
      'nearest-numbers': discs,
    },
    layers: [
      layerOf('nearest-line', lineLook(MAP_COLORS.position, 2.5, { 'line-dasharray': [1.5, 1.5] })),
      layerOf(
        'nearest-discs',
        discLook(['match', ['get', 'status'], 'defect', MAP_COLORS.defect, MAP_COLORS.water], {
          radius: 13,
          rimWidth: 2.5,
        }),
      ),
      figuresLayer('nearest-numbers', 16),
    ],
  };
}

import { lineFeature, pointFeature, toPosition } from '../../../domain/geojson.js';
import { figuresLayer, geojsonSource, iconLayout, MAP_COLORS } from './layerParts.js';

// Over an object or a hydrant, the pin stands on its icon.
const PIN_LIFT = { pin: 3, hydrant: -8, object: -10 };

export const pinLayer = (id, place) => ({
  sources: { [id]: geojsonSource([pointFeature(place)]) },
  layers: [
    {
      id,
      source: id,
      type: 'symbol',
      layout: iconLayout('pin', {
        'icon-anchor': 'bottom',
        'icon-offset': [0, PIN_LIFT[place.kind]],
      }),
    },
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
      {
        id: 'nearest-line',
        source: 'nearest-line',
        type: 'line',
        paint: {
          'line-color': MAP_COLORS.position,
          'line-width': 2.5,
          'line-dasharray': [1.5, 1.5],
        },
      },
      {
        id: 'nearest-discs',
        source: 'nearest-discs',
        type: 'circle',
        paint: {
          'circle-color': [
            'match',
            ['get', 'status'],
            'defect',
            MAP_COLORS.defect,
            MAP_COLORS.water,
          ],
          'circle-radius': 13,
          'circle-stroke-color': MAP_COLORS.rim,
          'circle-stroke-width': 2.5,
        },
      },
      figuresLayer('nearest-numbers', 16),
    ],
  };
}

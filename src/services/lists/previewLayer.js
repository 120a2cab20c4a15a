import { pointFeature } from '../../../domain/geojson.js';
import { geojsonSource, MAP_COLORS } from '../map/layerParts.js';

const MOST_POINTS = 1500;

/** A list's places as dots; of a long list, an even sample. */
export function previewLayer(items) {
  const step = Math.ceil(items.length / MOST_POINTS);
  const dots = items.filter((_, at) => at % step === 0).map((item) => pointFeature(item));
  return {
    sources: { list: geojsonSource(dots) },
    layers: [
      {
        id: 'list',
        source: 'list',
        type: 'circle',
        paint: {
          'circle-radius': dots.length > 100 ? 3.5 : 6,
          'circle-color': MAP_COLORS.water,
          'circle-stroke-color': MAP_COLORS.rim,
          'circle-stroke-width': 1.5,
        },
      },
    ],
  };
}

import { pointFeature } from '../../../domain/geojson.js';
import { describeParts, discLook, MAP_COLORS } from '../map/layerParts.js';

const MOST_POINTS = 1500;

/** A list's places as dots; of a long list, an even sample. */
export function previewLayer(items) {
  const step = Math.ceil(items.length / MOST_POINTS);
  const dots = items.filter((_, at) => at % step === 0).map((item) => pointFeature(item));
  const radius = dots.length > 100 ? 3.5 : 6;
  return describeParts({ list: [dots, discLook(MAP_COLORS.water, { radius, rimWidth: 1.5 })] });
}

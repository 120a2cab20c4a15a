import { pointFeature } from '../../../domain/geojson.js';
import { zonesOf } from '../../../domain/hazmat/areas.js';
import { shortName } from '../../../domain/hazmat/words.js';
import { describeParts, fillLook, iconLook, labelLook, lineLook } from '../map/layerParts.js';

const COLOR = ['get', 'color'];

export function cordonAreasLayer(cordons) {
  const zones = cordons.map(zonesOf);
  return describeParts({
    'cordon-downwind': [
      zones.flatMap(([, downwind]) => downwind ?? []),
      fillLook(COLOR, 0.16),
      lineLook(COLOR, 3),
    ],
    'cordon-isolate': [zones.map(([circle]) => circle), fillLook(COLOR, 0.22), lineLook(COLOR, 3)],
  });
}

export const spillsLayer = (cordons, night) =>
  describeParts({
    'cordon-spills': [
      cordons.map((cordon) => pointFeature(cordon, { id: cordon.id, label: shortName(cordon) })),
      iconLook('gas-source', { 'icon-size': 0.7 }),
      labelLook('label', night, {
        'text-anchor': 'bottom',
        'text-radial-offset': 1.8,
        'text-allow-overlap': true,
      }),
    ],
  });

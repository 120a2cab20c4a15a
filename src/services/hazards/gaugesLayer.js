import { pointFeature } from '../../../domain/geojson.js';
import { isStale } from '../../../domain/hazards/freshness.js';
import { geojsonSource, iconLook, labelLayer, layerOf } from '../map/layerParts.js';

export function gaugesLayer(gauges, { now, night, text: { t, format } }) {
  const points = gauges.map((gauge) => {
    const stale = isStale('gauges', gauge.measuredAt, now);
    return pointFeature(gauge, {
      id: gauge.id,
      icon: `gauge-${stale ? 'stale' : (gauge.trend ?? 'unknown')}`,
      label: format.level(gauge.levelCm) + (stale ? ` · ${t('hazards.stale')}` : ''),
    });
  });
  return {
    sources: { gauges: geojsonSource(points), 'gauge-labels': geojsonSource(points) },
    layers: [
      layerOf('gauges', iconLook(['get', 'icon'])),
      labelLayer('gauge-labels', 'label', night, {
        'text-size': 14,
        'text-anchor': 'top',
        'text-offset': [0, 1.6],
      }),
    ],
  };
}

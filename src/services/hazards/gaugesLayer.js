import { pointFeature } from '../../../domain/geojson.js';
import { isStale } from '../../../domain/hazards/freshness.js';
import { describeParts, iconLook, labelLook } from '../map/layerParts.js';

export function gaugesLayer(gauges, { now, night, text: { t, format } }) {
  const points = gauges.map((gauge) => {
    const stale = isStale('gauges', gauge.measuredAt, now);
    return pointFeature(gauge, {
      id: gauge.id,
      icon: `gauge-${stale ? 'stale' : (gauge.trend ?? 'unknown')}`,
      label: format.level(gauge.levelCm) + (stale ? ` · ${t('hazards.stale')}` : ''),
    });
  });
  const below = { 'text-size': 14, 'text-anchor': 'top', 'text-offset': [0, 1.6] };
  return describeParts({
    gauges: [points, iconLook(['get', 'icon'])],
    'gauge-labels': [points, labelLook('label', night, below)],
  });
}

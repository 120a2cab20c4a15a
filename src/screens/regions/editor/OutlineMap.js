import { useMemo } from 'react';
import { layouts, space } from '../../../components/index.js';
import { useNight } from '../../../context/stores.js';
import { coverageLayer, regionOutlinesLayer } from '../../../services/regions/coverageLayer.js';
import { outlineLayer } from '../../../services/regions/outlineLayers.js';
import { MapPreview } from '../../shared/map/MapPreview.js';

/** An outline, and around its margin the edge that crews will see offline. */
export function OutlineMap({ area, others }) {
  const night = useNight();
  const descriptions = useMemo(
    () => [
      coverageLayer([area], { night, label: '' }),
      regionOutlinesLayer(others, { night }),
      outlineLayer(area.outline),
    ],
    [area, others, night],
  );
  return (
    <MapPreview
      interactive
      bbox={area.bbox}
      padding={space.gap}
      descriptions={descriptions}
      style={layouts.fill}
    />
  );
}

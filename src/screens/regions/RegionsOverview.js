import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { bboxOf } from '../../../domain/geo.js';
import { bboxRing, fromPosition } from '../../../domain/geojson.js';
import { space } from '../../components/index.js';
import { useNight, useRegions, useText } from '../../context/stores.js';
import { coverageLayer, regionOutlinesLayer } from '../../services/regions/coverageLayer.js';
import { MapPreview } from '../shared/map/MapPreview.js';

/** All regions on one map, shaded where nothing is downloaded. */
export function RegionsOverview({ regions }) {
  const { t } = useText();
  const night = useNight();
  const heldAreas = useRegions((state) => state.heldAreas);
  const descriptions = useMemo(
    () => [
      coverageLayer(heldAreas, { night, label: t('regions.edge') }),
      regionOutlinesLayer(regions, { night }),
    ],
    [heldAreas, regions, night, t],
  );
  const bbox = bboxOf(regions.flatMap((region) => bboxRing(region.bbox).map(fromPosition)));
  return <MapPreview interactive bbox={bbox} descriptions={descriptions} style={styles.map} />;
}

const styles = StyleSheet.create({ map: { flex: 1, marginBottom: space.md } });

import { useMemo } from 'react';
import { useNight, useOnline, useRegions, useText } from '../../context/stores.js';
import { coverageLayer } from '../../services/regions/coverageLayer.js';
import { useMapLayer } from '../shared/map/useMapLayer.js';

/** Offline, shows where the downloaded map ends. */
export function CoverageOverlay() {
  const { t } = useText();
  const online = useOnline();
  const night = useNight();
  const areas = useRegions((regions) => regions.heldAreas);
  const description = useMemo(
    () => coverageLayer(online ? [] : areas, { night, label: t('regions.edge') }),
    [online, areas, night, t],
  );
  useMapLayer('coverage', 'coverage', description);
  return null;
}

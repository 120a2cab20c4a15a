import { useMemo } from 'react';
import { useNight, useOnline, useRegions, useText } from '../../context/stores.js';
import { coverageLayer } from '../../services/regions/coverageLayer.js';
import { useMapLayer } from '../shared/map/useMapLayer.js';

/** Offline, shows where the downloaded map ends. */
export function CoverageOverlay() {
  const { t } = useText();
  const online = useOnline();
  const night = useNight();
  const boxes = useRegions((regions) => regions.heldBoxes);
  const description = useMemo(
    () => coverageLayer(online ? [] : boxes, { night, label: t('regions.edge') }),
    [online, boxes, night, t],
  );
  useMapLayer('coverage', 'coverage', description);
  return null;
}

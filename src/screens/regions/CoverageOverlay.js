import { useMemo } from 'react';
import { useConnection, useMapLook, useRegions } from '../../context/stores.js';
import { useText } from '../../context/text.js';
import { coverageLayer } from '../../services/regions/coverageLayer.js';
import { useMapLayer } from '../shared/map/useMapLayer.js';

/** Offline, shows where the downloaded map ends. */
export function CoverageOverlay() {
  const { t } = useText();
  const online = useConnection((connection) => connection.online);
  const night = useMapLook((map) => map.night);
  const boxes = useRegions((regions) => regions.heldBoxes);
  const description = useMemo(
    () => coverageLayer(online ? [] : boxes, { night, label: t('regions.edge') }),
    [online, boxes, night, t],
  );
  useMapLayer('coverage', 'coverage', description);
  return null;
}

import { useMemo } from 'react';
import { useAppStore } from '../../context/services.js';
import { positionLayer } from '../../services/map/positionLayer.js';
import { ORDER, useMapLayer } from './useMapLayer.js';

export function PositionOverlay() {
  const fix = useAppStore('position', (position) => position.fix);
  const description = useMemo(() => fix && positionLayer(fix), [fix]);
  useMapLayer('position', ORDER.position, description);
  return null;
}

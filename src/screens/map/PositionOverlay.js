import { useMemo } from 'react';
import { usePosition } from '../../context/stores.js';
import { positionLayer } from '../../services/map/positionLayer.js';
import { ORDER, useMapLayer } from './useMapLayer.js';

export function PositionOverlay() {
  const fix = usePosition((position) => position.fix);
  const description = useMemo(() => fix && positionLayer(fix), [fix]);
  useMapLayer('position', ORDER.position, description);
  return null;
}

import { useMemo } from 'react';
import { bindingOn } from '../../../domain/obstacles.js';
import { useGuidance, useIncident, useObstacles } from '../../context/stores.js';

/** The obstacles on this device's map. A drill's show only to those who take part in it. */
export function useShownObstacles() {
  const all = useObstacles((obstacles) => obstacles.all);
  const drivenTo = useGuidance(({ incidentId }) => incidentId);
  const activeId = useIncident(({ active }) => active?.id);
  return useMemo(() => bindingOn(all, drivenTo ?? activeId), [all, drivenTo, activeId]);
}

import { useMemo } from 'react';
import { useGuidance, useIncident, useNight, useText } from '../../context/stores.js';
import { areasLayer } from '../../services/route/obstaclesLayer.js';
import { titled } from '../../services/route/wording.js';
import { useMapLayer } from '../shared/map/useMapLayer.js';
import { useShownObstacles } from './useShownObstacles.js';

/** During a drive, draws the areas of every open incident, and names those of other incidents. */
export function AvoidedAreasOverlay() {
  const text = useText();
  const night = useNight();
  const all = useShownObstacles();
  const guided = useGuidance(({ status }) => status !== 'idle');
  const activeId = useIncident(({ active }) => active?.id);
  const description = useMemo(() => {
    const areas = guided ? all.filter(({ geometry }) => geometry) : [];
    const labelOf = ({ kind, title, incidentId }) =>
      incidentId === activeId ? '' : titled(text, text.t(`route.obstacle.${kind}`), title);
    return areas.length > 0 ? areasLayer(areas, labelOf, night) : null;
  }, [all, guided, activeId, text, night]);
  useMapLayer('avoided', 'avoided', description);
  return null;
}

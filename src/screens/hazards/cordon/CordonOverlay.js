import { useMemo } from 'react';
import { useHazardView, useNight, useToolActions } from '../../../context/stores.js';
import { cordonAreasLayer, spillsLayer } from '../../../services/hazards/cordonLayer.js';
import { useMapLayer } from '../../shared/map/useMapLayer.js';
import { useCordons } from '../../shared/useCordons.js';

/** The cordon that is being edited stands in for its saved self. */
export function CordonOverlay() {
  const night = useNight();
  const saved = useCordons();
  const draft = useHazardView((view) => view.cordonDraft);
  const { openTool } = useToolActions();
  const [areas, spills] = useMemo(() => {
    const cordons = draft ? [...saved.filter(({ id }) => id !== draft.id), draft] : saved;
    if (!cordons.length) return [null, null];
    const onPress = ({ properties: { id } }) => !draft && openTool('cordon', { id });
    return [cordonAreasLayer(cordons), { ...spillsLayer(cordons, night), onPress }];
  }, [saved, draft, night, openTool]);
  useMapLayer('cordons', 'cordons', areas);
  useMapLayer('spills', 'gauges', spills);
  return null;
}

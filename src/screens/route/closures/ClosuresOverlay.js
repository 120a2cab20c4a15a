import { useMemo } from 'react';
import { useNight, useToolActions, useTools } from '../../../context/stores.js';
import { closuresLayer } from '../../../services/route/obstaclesLayer.js';
import { topTool } from '../../../stores/map/tools.js';
import { useMapLayer } from '../../shared/map/useMapLayer.js';
import { useClosures } from './useClosures.js';
import { useGraphs } from './useGraphs.js';

export function ClosuresOverlay() {
  const night = useNight();
  const closures = useClosures();
  const graphs = useGraphs(closures.length > 0);
  const { peek } = useToolActions();
  const editedId = useTools(
    (tools) => topTool(tools)?.name === 'closureEditor' && topTool(tools).params.id,
  );
  const description = useMemo(() => {
    const shown = closures.filter(({ recordId }) => recordId !== editedId);
    if (shown.length === 0) return null;
    return {
      ...closuresLayer('closures', shown, graphs, night),
      onPress: ({ properties }) => peek('closures', { id: properties.recordId }),
    };
  }, [closures, editedId, graphs, night, peek]);
  useMapLayer('closures', 'closures', description);
  return null;
}

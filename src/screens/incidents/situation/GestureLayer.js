import { useDrafting, useTools } from '../../../context/stores.js';
import { topTool } from '../../../stores/map/tools.js';
import { Draft } from './Draft.js';
import { Grips } from './Grips.js';
import { PenSurface } from './PenSurface.js';

/** Lies over the map and takes the drags that edit the situation. All others reach the map. */
export function GestureLayer() {
  const tool = useTools((map) => topTool(map)?.name);
  const mode = useDrafting(({ mode, selectedId }) => (selectedId ? 'select' : mode));
  const placing = useDrafting(({ sign }) => sign !== null);
  const drafting = useDrafting(({ draft }) => draft.points.length > 0);
  if (tool === 'draw' && drafting) return <Draft />;
  if (tool === 'draw' && mode === 'freehand') return <PenSurface />;
  const gripping = { draw: mode === 'select', symbols: !placing, situationItem: true };
  return gripping[tool] ? <Grips /> : null;
}

import { useEffect } from 'react';
import { useDrawnActions } from '../../../context/stores.js';

export { ORDER } from '../../../services/map/overlays.js';

/** Keeps a memoised `{ sources, layers, onPress?, onLongPress? }` on the map. Null draws nothing. */
export function useMapLayer(id, order, description) {
  const { draw } = useDrawnActions();
  useEffect(
    () => (description ? draw(id, order, description) : undefined),
    [draw, id, order, description],
  );
}

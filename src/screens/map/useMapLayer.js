import { useEffect } from 'react';
import { useServices } from '../../context/services.js';

export { ORDER } from '../../services/map/overlays.js';

/** Keeps a memoised `{ sources, layers, onPress?, onLongPress? }` on the map. Null draws nothing. */
export function useMapLayer(id, order, description) {
  const { draw } = useServices().drawn.getState();
  useEffect(
    () => (description ? draw(id, order, description) : undefined),
    [draw, id, order, description],
  );
}

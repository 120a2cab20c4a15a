import { useEffect } from 'react';
import { useDrawnActions, useMapParts } from '../../../context/stores.js';

/**
 * Keeps a memoised `{ sources, layers, onPress?, onLongPress? }` on the map, at the height of the
 * named `layer`. Null draws nothing.
 */
export function useMapLayer(id, layer, description) {
  const order = Object.keys(useMapParts().layers).indexOf(layer);
  if (order < 0) throw new Error(`There is no map layer named ${layer}`);
  const { draw } = useDrawnActions();
  useEffect(
    () => (description ? draw(id, order, description) : undefined),
    [draw, id, order, description],
  );
}

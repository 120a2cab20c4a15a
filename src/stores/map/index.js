import { createDrawnStore } from './drawn.js';
import { createMapStore } from './map.js';
import { createPositionStore } from './position.js';

export function createMapStores(services) {
  const position = createPositionStore(services);
  const map = createMapStore(services, position);
  return { position, map, drawn: createDrawnStore(map) };
}

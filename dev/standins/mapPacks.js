import { createStore, get } from 'idb-keyval';
const isOffline = () => !navigator.onLine;

const resources = createStore('cordon-map-resources', 'resources');

/** A style or a tile: from a downloaded pack, else from the network if there is one. */
export async function fetchMapResource(url, signal) {
  const packed = await get(url, resources);
  if (packed) return packed;
  if (isOffline()) throw new Error(`No downloaded pack holds ${url}`);
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response.arrayBuffer();
}

export const createMapPacks = () => ({ removeAll: async () => {} });

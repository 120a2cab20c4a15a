import { createGuidanceStore } from './guidance.js';
import { createMapDataStore } from './mapData.js';
import { createMapUploadStore } from './mapUpload.js';

export function createRouteStores(services) {
  const mapData = createMapDataStore(services);
  return {
    mapData,
    guidance: createGuidanceStore({ ...services, mapData }),
    mapUpload: createMapUploadStore(services),
  };
}

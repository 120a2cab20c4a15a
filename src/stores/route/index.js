import { createMapDataStore } from './mapData.js';

export const createRouteStores = (services) => ({ mapData: createMapDataStore(services) });

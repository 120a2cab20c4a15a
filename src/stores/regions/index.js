import { createRegionsStore } from './regions.js';

export const createRegionStores = (services) => ({ regions: createRegionsStore(services) });

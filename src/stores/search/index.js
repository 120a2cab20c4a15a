import { createSearchStore } from './search.js';

export const createSearchStores = (services) => ({ search: createSearchStore(services) });

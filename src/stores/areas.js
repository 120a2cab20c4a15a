import { createHazardStores } from './hazards/index.js';
import { createIncidentStores } from './incidents/index.js';
import { createLibraryStores } from './library/index.js';
import { createMapStores } from './map/index.js';
import { createRegionStores } from './regions/index.js';
import { createRouteStores } from './route/index.js';
import { createSearchStores } from './search.js';

const AREAS = [
  createMapStores,
  createRegionStores,
  createLibraryStores,
  createIncidentStores,
  createHazardStores,
  createRouteStores,
  createSearchStores,
];

/** Adds each area's stores to an account's services. An area may use those of the areas before it. */
export const withAreaStores = (account) =>
  AREAS.reduce((services, create) => ({ ...services, ...create(services) }), account);

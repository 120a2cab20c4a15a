import merge from 'lodash/merge.js';
import account from './account.js';
import admin from './admin.js';
import common from './common.js';
import hazards from './hazards.js';
import imports from './imports.js';
import incidents from './incidents.js';
import info from './info.js';
import map from './map.js';
import regions from './regions.js';
import route from './route.js';
import search from './search.js';

// Merged deeply, since each area adds its own codes under `errors`.
export default merge(
  {},
  common,
  account,
  admin,
  map,
  search,
  regions,
  info,
  imports,
  route,
  incidents,
  hazards,
);

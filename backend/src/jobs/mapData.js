import { cutRegions } from '../services/mapData/regionCuts.js';
import { loadUpload } from '../services/mapData/uploads.js';

export const mapDataJobs = {
  'load-map-data': { run: loadUpload },
  'cut-regions': { run: cutRegions, retryLimit: 10 },
};

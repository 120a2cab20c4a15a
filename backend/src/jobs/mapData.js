import { cutRegions } from '../services/mapData/regionCuts.js';
import { giveUpUpload, loadUpload } from '../services/mapData/uploads.js';

export const mapDataJobs = {
  'load-map-data': { run: loadUpload, giveUp: giveUpUpload },
  'cut-regions': { run: cutRegions, retryLimit: 10 },
};

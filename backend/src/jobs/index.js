import { removeAbandonedBlobs } from '../models/blobs.js';
import { removeAbandonedUploads } from '../models/uploads.js';
import { PASSES } from '../services/documents/passes.js';
import { giveUpReading, readPages } from '../services/documents/readPages.js';
import { refreshWith } from '../services/hazards/feedCache.js';
import { loadGauges } from '../services/hazards/gauges.js';
import { loadRadar } from '../services/hazards/radar.js';
import { loadTides } from '../services/hazards/tides.js';
import { refreshFeedsInUse } from '../services/hazards/upkeep.js';
import { loadWeather } from '../services/hazards/weather.js';
import { cutRegions } from '../services/mapData/regionCuts.js';
import { giveUpUpload, loadUpload } from '../services/mapData/uploads.js';

const documentsJobs = Object.fromEntries(
  Object.values(PASSES).map((pass) => [
    pass.job,
    {
      run: (context, file) => readPages(context, pass, file),
      giveUp: (context, file) => giveUpReading(context, pass, file),
    },
  ]),
);

// A failed refresh is not repeated by the queue: the next request or round starts another.
const refresh = (load) => ({ run: refreshWith(load), retryLimit: 0 });

/** Each job by name: `{ run(context, data), giveUp(context, data), cron, retryLimit }`. */
export const JOBS = {
  'sweep-uploads': {
    cron: '17 3 * * *',
    run: ({ db }) => Promise.all([removeAbandonedBlobs(db), removeAbandonedUploads(db)]),
  },
  ...documentsJobs,
  'keep-feeds': { run: refreshFeedsInUse, cron: '*/5 * * * *', retryLimit: 0 },
  'refresh-weather': refresh(loadWeather),
  'refresh-radar': refresh(loadRadar),
  'refresh-gauges': refresh(loadGauges),
  'refresh-tides': refresh(loadTides),
  'load-map-data': { run: loadUpload, giveUp: giveUpUpload },
  'cut-regions': { run: cutRegions, retryLimit: 10 },
};

import { refreshWith } from '../services/hazards/feedCache.js';
import { loadGauges } from '../services/hazards/gauges.js';
import { loadRadar } from '../services/hazards/radar.js';
import { loadTides } from '../services/hazards/tides.js';
import { keepFeeds } from '../services/hazards/upkeep.js';
import { loadWeather } from '../services/hazards/weather.js';

// A failed refresh is not repeated by the queue: the next request or round starts another.
const refresh = (load) => ({ run: refreshWith(load), retryLimit: 0 });

export const hazardsJobs = {
  'keep-feeds': { run: keepFeeds, cron: '*/5 * * * *', retryLimit: 0 },
  'refresh-weather': refresh(loadWeather),
  'refresh-radar': refresh(loadRadar),
  'refresh-gauges': refresh(loadGauges),
  'refresh-tides': refresh(loadTides),
};

import pick from 'lodash/pick.js';
import { LEVELS_SPAN_MS } from '../../../../domain/hazards/freshness.js';
import { deleteUnusedStates, listWantedStates } from '../../models/feedStates.js';
import { deleteOldLevels, listOwnGauges } from '../../models/gauges.js';
import { deleteSilentStations, listWeatherReadings } from '../../models/weatherStations.js';
import { startRefresh } from './feedCache.js';
import { readGaugesFeed } from './gauges.js';
import { readRadarFeed } from './radar.js';
import { readWeatherFeed } from './weather.js';

const READERS = { weather: readWeatherFeed, radar: readRadarFeed, gauges: readGaugesFeed };

/** Refreshes the areas in use, and the gauges always, so that their 48 hours have no holes. */
export async function refreshFeedsInUse(context) {
  const { db } = context;
  const sources = context.config.feeds;
  for (const state of await listWantedStates(db)) {
    if (state.feed === 'gauges' || !sources[state.feed]) continue;
    await startRefresh(context, state, { early: true });
  }
  if (sources.gauges) await readGaugesFeed(context, null, { early: true });
  await deleteUnusedStates(db, new Date(Date.now() - LEVELS_SPAN_MS));
  await deleteOldLevels(db);
  await deleteSilentStations(db);
}

/** How each source does for `point`. Of an address only the host is told, as it may hold a key. */
export async function describeFeeds(context, orgId, point, options) {
  const feeds = Object.entries(READERS).map(async ([name, read]) => {
    const source = context.config.feeds[name];
    if (!source) return { name, status: 'no_source' };
    const { status, fetchedAt, problem } = await read(context, point, options);
    return {
      name,
      status,
      host: new URL(source.url).host,
      fetchedAt,
      problem,
    };
  });
  const station = (kind) => (each) => ({ kind, ...pick(each, 'id', 'name', 'measuredAt') });
  return {
    feeds: await Promise.all(feeds),
    stations: [
      ...(await listWeatherReadings(context.db, orgId)).map(station('weather')),
      ...(await listOwnGauges(context.db, orgId)).map(station('gauges')),
    ],
  };
}

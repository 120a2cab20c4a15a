import sortBy from 'lodash/sortBy.js';
import { bboxOf, distanceM, growBbox } from '../../../../domain/geo.js';
import { HOUR_MS, LEVELS_SPAN_MS } from '../../../../domain/hazards/freshness.js';
import { trendOf } from '../../../../domain/hazards/levels.js';
import { findLevels, listGaugesBetween, saveGaugeReadings } from '../../models/gauges.js';
import { readFeed } from './feedCache.js';
import { tidesOf } from './tides.js';

const WITHIN_M = 100_000;
const MOST_GAUGES = 20;
// Gauges that report by satellite deliver their readings hours late.
const OVERLAP_MS = 6 * HOUR_MS;
const READER = new URL('./sources/gaugeFeatures.js', import.meta.url);

export async function loadGauges(context, { fetchedAt, value }, source) {
  const { fetchGaugeFeatures } = await import('./sources/featurePages.js');
  const since = Math.max(Date.now() - LEVELS_SPAN_MS, new Date(fetchedAt) - OVERLAP_MS);
  const { readings, otherUnits } = await context.workers.run(READER, 'readGauges', {
    ...(await fetchGaugeFeatures(source, new Date(since))),
    source: context.config.feeds.gauges,
  });
  await saveGaugeReadings(context.db, null, readings);
  const leftOut = JSON.stringify(otherUnits).slice(0, 300);
  if (otherUnits.length && leftOut !== value?.leftOut)
    context.log.info(
      `Gauge readings in these units are no water levels, and are left out: ${leftOut}`,
    );
  return { readings: readings.length, leftOut };
}

export const readGaugesFeed = (context, _point, options) =>
  readFeed(context, 'gauges', {}, options);

async function nearestGauges(db, orgId, point, shared) {
  const [, south, , north] = growBbox(bboxOf([point]), WITHIN_M);
  const band = await listGaugesBetween(db, orgId, { south, north, shared });
  const near = band.filter((gauge) => distanceM(point, gauge) <= WITHIN_M);
  return sortBy(near, (gauge) => distanceM(point, gauge)).slice(0, MOST_GAUGES);
}

export async function gaugesNear(context, orgId, point) {
  const source = context.config.feeds.gauges;
  const feed = source && (await readGaugesFeed(context));
  const sites = await nearestGauges(context.db, orgId, point, Boolean(source));
  const levelsOf = await findLevels(
    context.db,
    sites.map(({ serial }) => serial),
  );
  const ownIds = new Set(sites.filter(({ own }) => own).map(({ id }) => id));
  const tides = await Promise.all(
    sites.map((site) => tidesOf(context, site, site.own ? null : source.tidal[site.id])),
  );

  const gauges = sites.map(({ serial, own, ...site }, at) => {
    const levels = levelsOf.get(serial);
    const [measured, levelCm] = levels.at(-1);
    return {
      ...site,
      id: !own && ownIds.has(site.id) ? `source:${site.id}` : site.id,
      levelCm,
      trend: trendOf(levels),
      measuredAt: new Date(measured).toISOString(),
      ...tides[at].fields,
      credit: own ? null : source.credit,
      levels,
    };
  });
  const status = feed?.status ?? (gauges.length ? 'ok' : 'no_source');
  return { status: tides.some(({ pending }) => pending) ? 'pending' : status, gauges };
}

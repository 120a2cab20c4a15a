import maxBy from 'lodash/maxBy.js';
import { MINUTE_MS } from '../../../../domain/hazards/freshness.js';
import { listWeatherReadings } from '../../models/weatherStations.js';
import { areaFor, nearestWithin, readFeed } from './feedCache.js';

const AREA = { withinM: 12_000, gridDeg: 0.02 };
const STATION_FRESH_MS = 30 * MINUTE_MS;

export async function loadWeather(_context, { params }, source) {
  const { fetchWeather } = await import('./sources/openMeteo.js');
  return fetchWeather(source, params);
}

export const readWeatherFeed = async (context, point, options) =>
  readFeed(context, 'weather', await areaFor(context, 'weather', point, AREA), options);

function nearestStation(readings, point) {
  const reading = nearestWithin(readings, point, AREA.withinM);
  if (!reading) return null;
  const { id, name, measuredAt, ...values } = reading;
  return { ...values, fetchedAt: measuredAt, credit: name };
}

/** A measurement by the organization's own station nearby comes before a model's value. */
export async function weatherAt(context, orgId, point) {
  const readings = await listWeatherReadings(context.db, orgId);
  const fresh = readings.filter(
    (each) => Date.now() - Date.parse(each.measuredAt) < STATION_FRESH_MS,
  );
  const measured = nearestStation(fresh, point);
  if (measured) return { status: 'ok', ...measured };

  const source = context.config.feeds.weather;
  const lastMeasured = nearestStation(readings, point);
  if (!source) return { status: lastMeasured ? 'failing' : 'no_source', ...lastMeasured };
  const { status, value } = await readWeatherFeed(context, point);
  const modelled = value && { ...value, credit: source.credit };
  return { status, ...maxBy([modelled, lastMeasured], 'fetchedAt') };
}

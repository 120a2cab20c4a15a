import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stations } from '@neaps/tide-database';
import fc from 'fast-check';
import { pointFeature } from '../../../domain/geojson.js';
import { readFeedsConfig } from '../../src/config/feeds.js';
import { fetchGaugeFeatures } from '../../src/services/hazards/sources/featurePages.js';
import { readGauges } from '../../src/services/hazards/sources/gaugeFeatures.js';
import { predictTides } from '../../src/services/hazards/sources/tideTables.js';
import { startSource } from './support.js';

const ENV = {
  GAUGES_URL: 'http://127.0.0.1/',
  GAUGES_FIELDS: 'id=site, name=title, level=value, unit=unit, time=at',
  GAUGES_TIDAL: 'B',
};
const SOURCE = readFeedsConfig(ENV).gauges;
const FROM = Date.parse('2026-07-01T00:00Z');

const reading = (properties) =>
  pointFeature(
    { lat: 40, lon: -92 },
    { site: 'A', value: '2.5', unit: 'ft', at: '2026-07-01T12:00:00+02:00', ...properties },
  );
const read = (features) => readGauges({ features, stations: [], source: SOURCE }).readings;
const levelsOf = (...list) => read(list.map(reading)).map(({ id, levelCm }) => [id, levelCm]);

test('no source is built in, and a wrong setting is named', () => {
  assert.deepEqual(readFeedsConfig({ WEATHER_URL: '' }), {
    weather: null,
    radar: null,
    gauges: null,
  });
  assert.throws(() => readFeedsConfig({ WEATHER_URL: 'meteo' }), /WEATHER_URL must be an http/);
  assert.throws(() => readFeedsConfig({ RADAR_URL: ENV.GAUGES_URL }), /RADAR_LAYER must name/);
  assert.throws(
    () => readFeedsConfig({ ...ENV, GAUGES_FIELDS: 'height=h' }),
    /GAUGES_FIELDS must be pairs/,
  );
  assert.throws(
    () => readFeedsConfig({ ...ENV, GAUGES_FIELDS: 'level=h' }),
    /GAUGES_UNIT must give/,
  );
});

test('mapped fields, units, decimal commas and each kind of time are read', () => {
  assert.deepEqual(read([reading({ site: 'B' })]), [
    {
      id: 'B',
      name: 'B',
      lat: 40,
      lon: -92,
      levelCm: 76.2,
      measuredAt: '2026-07-01T10:00:00.000Z',
      tidal: true,
    },
  ]);
  assert.deepEqual(levelsOf({ site: 7, value: '1,25', unit: 'M' }, { value: 0 }), [
    ['7', 125],
    ['A', 0],
  ]);
  for (const at of [FROM, FROM / 1000, '2026-07-01 00:00:00Z']) {
    assert.equal(read([reading({ at })])[0].measuredAt, '2026-07-01T00:00:00.000Z');
  }
});

test('discharges, missing values, forecasts and mixed series never pass as levels', () => {
  const others = [
    { unit: 'ft^3/s' },
    { value: null },
    { value: '' },
    ...[-999, 9999, '99999', -99.99, '-99,90'].map((value) => ({ site: value, value })),
    { at: '2999-01-01T00:00:00Z' },
    { site: 'C', value: 3 },
    { site: 'C', value: 803 },
  ];
  assert.deepEqual(levelsOf({ site: 'D' }, ...others), [['D', 76.2]]);
});

test('a source that gives no level at all is refused with the field at fault', () => {
  assert.throws(() => levelsOf({ value: undefined }), /no level in "value"/);
  assert.throws(() => levelsOf({ at: '2026-07-01T12:00:00' }), /time with a zone in "at"/);
  assert.throws(() => levelsOf(), { code: 'source_empty' });
});

test('one damaged feature does not take the others with it', () => {
  const damaged = fc.oneof(
    fc.jsonValue(),
    fc.dictionary(fc.constantFrom('title', 'value', 'unit', 'at'), fc.jsonValue()).map(reading),
  );
  const property = fc.property(damaged, (feature) => {
    const readings = read([feature, reading({ site: 'whole' })]);
    return (
      readings.at(-1).id === 'whole' && readings.every(({ levelCm }) => Number.isFinite(levelCm))
    );
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

test('pages are followed, and names come from a list of stations', async (t) => {
  const pages = {
    '/items': { features: [reading()], links: [{ rel: 'next', href: '/more' }] },
    '/more': { features: [reading({ site: 'B' })] },
    '/sites': { features: [{ id: 'B', properties: { title: 'Pier' } }] },
  };
  const server = await startSource(t, ({ pathname }) => pages[pathname]);
  const source = {
    ...SOURCE,
    ...server,
    url: `${server.url}items?datetime={since}/..`,
    namesUrl: `${server.url}sites`,
  };
  assert.deepEqual(
    readGauges({ ...(await fetchGaugeFeatures(source, new Date(FROM))), source }).readings.map(
      ({ name }) => name,
    ),
    ['A', 'Pier'],
  );
  assert.equal(server.asked[0].searchParams.get('datetime'), '2026-07-01T00:00:00.000Z/..');
});

test('tides alternate about every six hours, and carry their credit', () => {
  const { station, credit, extremes } = predictTides({ lat: 53.87, lon: 8.72, from: FROM });
  assert.match(station, /Cuxhaven/);
  assert.match(credit, /CC BY 4.0/);
  extremes.slice(1).forEach(({ time, high }, before) => {
    assert.notEqual(high, extremes[before].high);
    assert.ok(
      Math.abs((Date.parse(time) - Date.parse(extremes[before].time)) / 3_600_000 - 6.2) < 1.5,
    );
  });
});

test('no tides come from afar, or from a station that is not free for every use', () => {
  assert.equal(predictTides({ lat: 48.14, lon: 11.58, from: FROM }), null);
  const {
    id,
    latitude: lat,
    longitude: lon,
  } = stations.find(({ license }) => !license.commercial_use);
  assert.equal(predictTides({ stationId: id, from: FROM }), null);
  assert.doesNotMatch(predictTides({ lat, lon, from: FROM })?.credit ?? '', /BY-NC/);
});

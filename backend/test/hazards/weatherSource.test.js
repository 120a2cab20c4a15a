import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Problem } from '../../../domain/Problem.js';
import { fetchWeather, readWeather } from '../../src/services/hazards/sources/openMeteo.js';
import { startSource } from './support.js';

const NOW = Date.parse('2026-07-01T10:40Z');
const PLACE = { lat: 50, lon: 8 };

const reply = (current, units) => ({
  utc_offset_seconds: 7200,
  current_units: {
    temperature_2m: '°C',
    wind_speed_10m: 'km/h',
    wind_direction_10m: '°',
    precipitation: 'mm',
    ...units,
  },
  current: {
    time: '2026-07-01T12:30',
    interval: 900,
    temperature_2m: 50,
    wind_speed_10m: 18,
    wind_direction_10m: 250,
    precipitation: null,
    ...current,
  },
});

test('local times, other units and missing values are read as what they mean', () => {
  assert.deepEqual(readWeather(reply({}, { temperature_2m: '°F' }), NOW), {
    tempC: 10,
    windSpeedMs: 5,
    windDirDeg: 250,
    precipMm: null,
    precipPeriodS: 900,
    cloudPercent: null,
    fetchedAt: '2026-07-01T10:40:00.000Z',
  });
  assert.equal(readWeather(reply({}, { wind_speed_10m: 'kn' }), NOW).windSpeedMs, 9.26);
});

test('a source that is stuck on an old hour does not pass as fresh', () => {
  const stuck = reply({ time: Date.parse('2026-07-01T06:00Z') / 1000 });
  assert.equal(readWeather(stuck, NOW).fetchedAt, '2026-07-01T06:15:00.000Z');
});

test('errors, forecasts, unknown units and empty replies are refused with their cause', () => {
  const refusals = [
    [{ error: true, reason: 'No such model' }, 'source_refused', /No such model/],
    [reply({ time: '2026-07-01T15:00' }), 'source_unreadable', /not in the past/],
    [reply({}, { wind_speed_10m: 'bft' }), 'source_unreadable', /unknown unit: bft/],
    [reply({ wind_direction_10m: 990 }), 'source_unreadable', /windDirDeg/],
    [
      reply({ temperature_2m: null, wind_speed_10m: null, wind_direction_10m: null }),
      'source_empty',
      /no values/,
    ],
    [{ latitude: null }, 'source_unreadable', /current/],
  ];
  for (const [json, code, message] of refusals)
    assert.throws(() => readWeather(json, NOW), { code, message });
});

test('any damage to a reply gives numbers or a named problem', () => {
  const damage = fc.dictionary(fc.constantFrom(...Object.keys(reply().current)), fc.jsonValue());
  const property = fc.property(damage, (current) => {
    try {
      const { fetchedAt, ...values } = readWeather(reply(current), NOW);
      return (
        Date.parse(fetchedAt) <= NOW &&
        Object.values(values).every((value) => Number.isFinite(value ?? 0))
      );
    } catch (error) {
      return error instanceof Problem;
    }
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

test('each way in which a request fails has its name', async (t) => {
  const failures = {
    source_unreadable: () => '{"latitude":nan}',
    source_refused: (_url, _request, response) => ({ reason: (response.statusCode = 400) }),
    source_unreachable: (_url, request) => void request.destroy(),
    source_too_large: () => Buffer.alloc(31_000_000),
  };
  for (const [code, answer] of Object.entries(failures)) {
    await assert.rejects(fetchWeather(await startSource(t, answer), PLACE), { code });
  }
  const stalled = await startSource(t, () => new Promise(() => {}));
  await assert.rejects(fetchWeather({ ...stalled, timeoutMs: 50 }, PLACE), { code: 'source_slow' });
});

test('a key or a login in the address is sent along', async (t) => {
  let authorization;
  const source = await startSource(t, (_url, { headers }) => {
    ({ authorization } = headers);
    return reply();
  });
  await fetchWeather(
    { ...source, url: `${source.url.replace('//', '//feed:p%40ss@')}?apikey=k` },
    PLACE,
  );
  assert.equal(authorization, `Basic ${btoa('feed:p@ss')}`);
  assert.equal(source.asked[0].searchParams.get('apikey'), 'k');
});

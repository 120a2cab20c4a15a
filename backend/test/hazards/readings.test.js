import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refreshFeedsInUse } from '../../src/services/hazards/upkeep.js';
import { clientOf, issueKey, makeOrganization, sharedBackend } from '../support/index.js';

const HERE = 'lat=50&lon=8';
const START = Date.now();

const backend = await sharedBackend();

const ago = (minutes) => new Date(START - minutes * 60_000).toISOString();
const level = (minutes, levelCm, id = 'G1') => ({
  id,
  name: 'Pier',
  lat: 50.01,
  lon: 8,
  levelCm,
  measuredAt: ago(minutes),
});
const wind = (minutes, windDirDeg) => ({
  id: 'roof',
  name: 'Station roof',
  lat: 50,
  lon: 8.01,
  windSpeedMs: 3,
  windDirDeg,
  measuredAt: ago(minutes),
});

async function brigade() {
  const people = await makeOrganization(backend);
  const read = async (path) => (await people.member.get(path)).body;
  return {
    ...people,
    read,
    station: clientOf(backend.url, await issueKey(people.admin, 'readings')),
  };
}

test('a layer with no source says so, and invents nothing', async () => {
  const { read } = await brigade();
  assert.deepEqual(await read(`/weather?${HERE}`), { status: 'no_source' });
  assert.deepEqual(await read(`/gauges?${HERE}`), { status: 'no_source', gauges: [] });
  assert.deepEqual(await read('/radar?bbox=8,50,9,51'), {
    status: 'no_source',
    frames: [],
    legend: null,
    credit: null,
  });
});

test('posted readings may repeat and come out of order, and only their organization sees them', async () => {
  const [ours, theirs] = [await brigade(), await brigade()];
  await ours.station.post('/readings/gauges', [level(0, 412), level(0, 412), level(30, 406)]);
  await ours.station.post('/readings/gauges', level(60, 400));
  await ours.station.post('/readings/weather', [wind(1, 200), wind(5, 100)]);
  await ours.station.post('/readings/weather', wind(9, 10));

  const [gauge, ...others] = (await ours.read(`/gauges?${HERE}`)).gauges;
  assert.deepEqual(
    [gauge.levelCm, gauge.trend, gauge.measuredAt, gauge.levels.length, others],
    [412, 'rising', ago(0), 3, []],
  );
  const weather = await ours.read(`/weather?${HERE}`);
  assert.deepEqual(
    [weather.windDirDeg, weather.tempC, weather.fetchedAt, weather.credit],
    [200, null, ago(1), 'Station roof'],
  );
  assert.equal((await ours.admin.get(`/admin/feeds?${HERE}`)).body.stations.length, 2);

  assert.equal((await ours.read('/weather?lat=51&lon=8')).status, 'no_source');
  assert.equal((await theirs.read(`/weather?${HERE}`)).status, 'no_source');
  assert.deepEqual((await theirs.read(`/gauges?${HERE}`)).gauges, []);
  assert.deepEqual((await theirs.admin.get(`/admin/feeds?${HERE}`)).body.stations, []);
});

test('a batch with a wrong reading is refused whole', async () => {
  const { station, read } = await brigade();
  for (const body of [
    [level(0, 1), level(-60, 2)],
    level(0, 'high'),
    [],
    Array(1001).fill(level(0, 1)),
  ]) {
    assert.equal((await station.post('/readings/gauges', body)).status, 400);
  }
  assert.deepEqual((await read(`/gauges?${HERE}`)).gauges, []);
});

test('48 hours are kept, and a silent gauge stays for a week', async () => {
  const { station, read } = await brigade();
  await station.post('/readings/gauges', [
    level(0, 3),
    level(47 * 60, 2),
    level(49 * 60, 1),
    level(3 * 1440, 9, 'silent'),
    level(8 * 1440, 8, 'gone'),
  ]);
  await refreshFeedsInUse(backend.context);
  const { gauges } = await read(`/gauges?${HERE}`);
  assert.deepEqual(
    Object.fromEntries(gauges.map(({ id, levels }) => [id, levels.map(([, cm]) => cm)])),
    { G1: [2, 3], silent: [9] },
  );
});

test('a station’s code for no value is not its level', async () => {
  const { station, read } = await brigade();
  await station.post('/readings/gauges', [level(20, 999), level(10, 9999)]);
  assert.deepEqual((await station.post('/readings/gauges', level(5, -99.99))).body, {
    accepted: 0,
  });
  assert.equal((await read(`/gauges?${HERE}`)).gauges[0].levelCm, 999);
});

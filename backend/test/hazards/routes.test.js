import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startFeeds } from '../../../dev/feeds/index.mjs';
import { destination } from '../../../domain/geo.js';
import { refreshFeedsInUse } from '../../src/services/hazards/upkeep.js';
import {
  clientOf,
  jobsDone,
  makeOrganization,
  randomText,
  startBackend,
  until,
} from '../support/index.js';
import { stopFeedRounds } from './support.js';

const TOWN = { lat: 50, lon: 8 };
const HERE = 'lat=50&lon=8';

const asked = [];
let fault = null;
const feeds = await startFeeds({
  town: { center: TOWN },
  onRequest: (url) => asked.push(url) && fault?.(url),
});
const env = { ...feeds.env, JWT_SECRET: randomText(32), LOG_LEVEL: 'silent' };
const backend = await startBackend({ env });
const second = await startBackend({ env: { ...env, DATABASE_URL: backend.databaseUrl } });
await stopFeedRounds(backend);
const { admin, member } = await makeOrganization(backend);
after(async () => {
  await second.close();
  await backend.close();
  await feeds.close();
});

const pathsFor = ({ lat, lon }) => [
  `/weather?lat=${lat}&lon=${lon}`,
  `/radar?bbox=${[lon, lat, lon, lat]}`,
  `/gauges?lat=${lat}&lon=${lon}`,
];
const settled = (path) =>
  until(async () => {
    const { body } = await member.get(path);
    return body.status !== 'pending' && body;
  });
const readAll = (point = TOWN) => Promise.all(pathsFor(point).map(settled));
const refuse = () => Promise.reject(new Error('Down for maintenance'));

async function refreshAll() {
  await refreshFeedsInUse(backend.context);
  await jobsDone(backend);
}

test('devices all over a town, on two servers, have each thing fetched once', async () => {
  const clients = [member, clientOf(second.url, member.token)];
  const devices = Array.from({ length: 30 }, (_, at) => destination(TOWN, 150 * at, 47 * at));
  await Promise.all(
    devices.flatMap((point, at) => pathsFor(point).map((path) => clients[at % 2].get(path))),
  );
  await readAll();
  assert.equal(asked.filter(({ pathname }) => pathname === '/v1/forecast').length, 1);
  assert.equal(new Set(asked.map(String)).size, asked.length);
});

test('the three layers come in the shapes of the data model', async () => {
  const [weather, radar, { gauges }] = await readAll();
  assert.ok(
    Math.abs(weather.windDirDeg - 270) <= 8 && weather.windSpeedMs > 3 && weather.fetchedAt,
  );

  const ages = radar.frames.map(({ time }) => (Date.now() - Date.parse(time)) / 60_000);
  assert.ok(ages.length >= 11 && ages.every((minutes) => minutes >= 0 && minutes < 125));
  for (const { key } of [radar.frames[0], radar.legend]) {
    assert.equal((await member.get(`/radar/${key}`)).body.toString('latin1', 1, 4), 'PNG');
  }

  assert.deepEqual(
    gauges.map(({ id }) => id),
    ['pier', 'bridge', 'weir', 'brook'],
  );
  const [pier, , weir] = gauges;
  assert.ok(Date.parse(pier.nextHigh) > Date.now() - 60_000 && pier.nextLow && pier.tides.credit);
  assert.deepEqual(
    [weir.trend, weir.nextHigh, weir.levels.length >= 192, weir.levelCm],
    ['steady', null, true, weir.levels.at(-1)[1]],
  );
});

test('a refresh fetches no frame a second time', async () => {
  await refreshAll();
  const frames = asked.filter((url) => url.searchParams.has('TIME')).map(String);
  assert.equal(new Set(frames).size, frames.length);
  assert.equal(asked.filter(({ pathname }) => pathname === '/v1/forecast').length, 2);
});

test('a broken source leaves the last good data, is shown to the admin, and recovers', async () => {
  const before = await readAll();
  fault = refuse;
  await refreshAll();
  assert.deepEqual(
    await readAll(),
    before.map((layer) => ({ ...layer, status: 'failing' })),
  );
  const { body } = await admin.get(`/admin/feeds?${HERE}`);
  assert.deepEqual(
    body.feeds.map(({ problem }) => problem),
    Array(3).fill('source_refused'),
  );

  fault = null;
  await admin.post(`/admin/feeds/check?${HERE}`);
  await jobsDone(backend);
  assert.deepEqual(
    (await readAll()).map(({ status }) => status),
    ['ok', 'ok', 'ok'],
  );
});

test('a stalled source is not waited for', async () => {
  const before = await settled(`/weather?${HERE}`);
  let resume;
  const stall = new Promise((resolve) => (resume = resolve));
  fault = () => stall;
  await backend.context.db.query(`UPDATE feed_states SET due_at = now() WHERE feed = 'weather'`);
  assert.deepEqual((await member.get(`/weather?${HERE}`)).body, { ...before, status: 'pending' });
  resume();
  await jobsDone(backend);
});

test('a frame that has expired is left out, and the rest are served', async () => {
  const expired = Date.now() - 100 * 60_000;
  fault = (url) => Date.parse(url.searchParams.get('TIME')) < expired && refuse();
  const { status, frames } = await settled('/radar?bbox=11,52,12,53');
  assert.equal(status, 'ok');
  assert.ok(frames.length >= 9 && frames.every(({ time }) => Date.parse(time) >= expired));
});

test('wrong questions are refused', async () => {
  for (const path of [
    '/weather',
    '/weather?lat=&lon=',
    '/gauges?lat=91&lon=0',
    '/radar?bbox=1,2,3',
    '/radar?bbox=9,50,8,51',
  ]) {
    assert.equal((await member.get(path)).status, 400, path);
  }
  assert.equal((await member.get('/radar/%00')).status, 404);
});

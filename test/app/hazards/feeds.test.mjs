import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { stopFeedRounds } from '../../../backend/test/hazards/support.js';
import { jobsDone, makeOrganization, startBackend } from '../../../backend/test/support/index.js';
import { startFeeds } from '../../../dev/feeds/index.mjs';
import { MINUTE_MS } from '../../../domain/hazards/freshness.js';
import { openApp, when } from '../support/index.mjs';

const TOWN = { lat: 50, lon: 8 };
const LAYERS = ['weather', 'radar', 'gauges'];

const feeds = await startFeeds({ town: { center: TOWN } });
const backend = await startBackend({ env: { ...feeds.env, GAUGES_TIDAL: '' } });
await stopFeedRounds(backend);
const { member } = await makeOrganization(backend);
await Promise.all(LAYERS.map((layer) => member.get(`/${layer}?lat=50&lon=8&bbox=8,50,8,50`)));
await jobsDone(backend);
after(async () => {
  await backend.close();
  await feeds.close();
});

const each = (app, action) => Promise.all(LAYERS.map((layer) => app[layer].actions[action]()));
const dataOf = (app) => LAYERS.map((layer) => app[layer].getState().data);
const takeRequests = (app) =>
  app.device.network.requests
    .splice(0)
    .map(({ url }) => url.replace(backend.url, ''))
    .filter((path) => LAYERS.some((layer) => path.startsWith(`/${layer}`)))
    .sort();
const layersAsked = (app) => takeRequests(app).map((path) => path.split('?')[0]);

async function appInTown(t, prepare) {
  const app = await openApp(t, { backend, as: member });
  prepare?.(app.device);
  app.position.setState({ fix: { lat: 50.00123, lon: 8.00321 } });
  await each(app, 'refreshIfDue');
  return app;
}

test('weather and radar refresh after 10 minutes, gauges after 15, and no frame comes twice', async (t) => {
  const app = await appInTown(t);
  assert.equal(takeRequests(app).at(-1), '/weather?lat=50&lon=8');
  for (const [minutes, expected] of [
    [8, []],
    [2, ['/radar', '/weather']],
    [5, ['/gauges']],
  ]) {
    app.device.clock.advance(minutes * MINUTE_MS);
    await each(app, 'refreshIfDue');
    assert.deepEqual(layersAsked(app), expected);
  }
  app.position.setState({ fix: { lat: 50.06, lon: 8 } });
  await each(app, 'refreshIfDue');
  assert.deepEqual(layersAsked(app), ['/gauges', '/radar', '/weather']);
});

test('all that was last seen survives a restart offline', async (t) => {
  const app = await appInTown(t);
  const [seen, { frames }] = [dataOf(app), app.radar.getState()];
  assert.ok(seen.every(Boolean) && frames.length >= 11);
  app.device.network.setConnected(false);
  await app.restart();
  await Promise.all(LAYERS.map((layer) => when(app[layer], ({ loaded }) => loaded)));
  await each(app, 'refresh');
  assert.deepEqual([dataOf(app), app.radar.getState().frames], [seen, frames]);
});

test('truncated files are not shown, and are fetched again', async (t) => {
  const app = await appInTown(t);
  const { frames } = app.radar.getState();
  const { entries } = app.device.files;
  for (const [path, bytes] of entries) {
    if (path.includes(frames[3].key) || path.includes('weather'))
      entries.set(path, bytes.subarray(0, 40));
  }
  app.device.network.setConnected(false);
  await app.restart();
  await Promise.all(LAYERS.map((layer) => when(app[layer], ({ loaded }) => loaded)));
  assert.deepEqual(
    [app.radar.getState().frames.length, app.weather.getState().data],
    [frames.length - 1, null],
  );

  app.position.setState({ fix: TOWN });
  app.device.network.setConnected(true);
  await when(app.radar, (radar) => radar.frames.length === frames.length);
  await when(app.weather, ({ data }) => data);
});

test('a refresh that is cut goes on where it stopped', async (t) => {
  let pictures = 0;
  const app = await appInTown(t, ({ network }) => {
    const { fetch } = network;
    network.fetch = (url, options) =>
      url.includes('/radar/') && ++pictures === 7
        ? Promise.reject(new TypeError('Cut'))
        : fetch(url, options);
  });
  await app.radar.actions.refresh();
  const { frames } = app.radar.getState();
  assert.ok(frames.length >= 11);
  assert.ok(pictures <= frames.length + 4, `${pictures} requests`);
});

test('on a full disk the weather still shows, the cause is named, and it recovers', async (t) => {
  const app = await appInTown(t, ({ disk }) => (disk.freeBytes = 0));
  assert.ok(app.weather.getState().data.windSpeedMs > 0);
  assert.deepEqual(
    [app.radar.getState().frames, app.radar.getState().problem.code],
    [[], 'storage_full'],
  );
  app.device.disk.freeBytes = 1e9;
  app.device.clock.advance(MINUTE_MS);
  await each(app, 'refreshIfDue');
  assert.deepEqual(
    LAYERS.map((layer) => app[layer].getState().problem),
    [null, null, null],
  );
  assert.ok(app.radar.getState().frames.length > 0);
});

test('a failing source leaves the last data, and a removed one takes it away', async (t) => {
  const app = await appInTown(t);
  const seen = dataOf(app);
  const answer = (status) => {
    app.device.network.fetch = async () => Response.json({ status, frames: [], gauges: [] });
    return each(app, 'refresh');
  };
  await answer('failing');
  assert.deepEqual(dataOf(app), seen);
  await answer('no_source');
  assert.deepEqual([dataOf(app), await app.device.files.list('radar')], [[null, null, null], []]);
});

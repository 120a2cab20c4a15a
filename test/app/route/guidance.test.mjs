import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../../../backend/test/support/index.js';
import { destination } from '../../../domain/geo.js';
import { routeLayer } from '../../../src/services/route/routeLayer.js';
import { assertValidLayer } from '../../support/styleSpec.mjs';
import { when } from '../support/index.mjs';
import {
  at,
  drive,
  equipOrganization,
  heard,
  openDevice,
  reaches,
  setOut,
  stateOf,
} from './scene.mjs';

const { member, regionIds } = await equipOrganization();

const routeRequests = (app) =>
  app.device.network.requests.filter(({ url }) => url.includes('from='));

test('offline, it speaks each turn twice, announces the arrival and lets the screen sleep', async (t) => {
  const app = await openDevice(t, member, regionIds);
  app.device.network.setConnected(false);
  await setOut(app, at.G);
  assert.ok(app.device.keepAwake.held());

  await drive(app, 'AB');
  const { remainingM, remainingS } = stateOf(app).progress;
  assert.deepEqual([remainingM, remainingS].map(Math.round), [1200, 149]);
  assertValidLayer(routeLayer(stateOf(app), true));

  await drive(app, 'BEFG');
  assert.deepEqual(heard(app), [
    'In 400 meters, turn right onto Mill Lane',
    'In 250 meters, turn right onto Mill Lane',
    'Turn right onto Mill Lane',
    'In 250 meters, turn left onto Quay',
    'Turn left onto Quay',
    'In 250 meters, arrive at the destination',
    'You have arrived',
  ]);
  assert.deepEqual([stateOf(app).status, app.device.keepAwake.held()], ['arrived', false]);
});

test('it speaks German and US units, and nothing when muted', async (t) => {
  const app = await openDevice(t, member, regionIds);
  app.settings.actions.change({ language: 'de', units: 'us' });
  await setOut(app, at.G);
  assert.deepEqual(app.device.speech.spoken.splice(0), [
    { text: 'In 0,2 Meilen rechts abbiegen, auf Mill Lane', language: 'de' },
  ]);
  app.settings.actions.change({ muted: true });
  await drive(app, 'ABEFG');
  assert.deepEqual([stateOf(app).status, heard(app)], ['arrived', []]);
});

test('it reroutes after a missed turn or for another vehicle, but not for one stray position', async (t) => {
  const app = await openDevice(t, member, regionIds);
  const nextStreet = ({ route, progress }) => route?.maneuvers[progress.next].street;
  await setOut(app, at.G);
  const { route } = stateOf(app);
  app.device.location.moveTo(destination(at.A, 70, 0));
  await drive(app, 'AB');
  assert.equal(stateOf(app).route, route);

  await drive(app, 'BC');
  assert.equal(heard(app).at(-1), 'Turn right onto Church Way');

  await setOut(app, at.G);
  assert.equal(nextStreet(stateOf(app)), 'Mill Lane');
  app.settings.actions.change({ vehicle: { heightM: 3.8, widthM: 2.5, weightT: 18 } });
  await when(app.guidance, (state) => nextStreet(state) === 'Church Way');
  assert.deepEqual(routeRequests(app), []);
});

test('it crosses regions offline, asks the server beyond them, and else shows the direct line', async (t) => {
  const app = await openDevice(t, member, regionIds);
  app.device.network.setConnected(false);
  await setOut(app, at.V);
  assert.equal(Math.round(stateOf(app).route.distanceM / 100), 86);

  const moor = destination(at.A, 5000, 270);
  await setOut(app, moor, 'direct');
  const { sources } = routeLayer(stateOf(app), false);
  assert.deepEqual(
    sources['route-direct'].data.features.map(({ geometry }) => geometry.coordinates),
    [[at.A, moor].map(({ lat, lon }) => [lon, lat])],
  );

  await setOut(app, at.Z);
  app.device.network.setConnected(true);
  await when(app.guidance, ({ route }) => !route.beyond);
  assert.equal(Math.round(stateOf(app).route.distanceM / 100), 164);
  assert.match(routeRequests(app).at(-1).url, /heightM=3.3&widthM=2.5&weightT=16/);

  app.device.network.setConnected(false);
  app.device.appState.setActive(false);
  app.device.clock.advance(60_000);
  app.device.appState.setActive(true);
  await until(() => app.device.location.watchers() === 2);
  assert.equal(stateOf(app).status, 'guiding', 'a phone call does not cost the server’s route');
  app.device.location.moveTo(at.E);
  await when(app.guidance, ({ route }) => route.beyond);
  await drive(app, 'EBC');
  assert.equal(Math.round(stateOf(app).progress.remainingM / 100), 156);
});

test('a server that stalls holds nothing up, and its answer after the end is dropped', async (t) => {
  const app = await openDevice(t, member);
  const { network } = app.device;
  const { fetch } = network;
  const asked = new Promise((resolve) => {
    network.fetch = (url, options) =>
      url.includes('from=')
        ? new Promise((answer) =>
            resolve(() => fetch(url, { headers: options.headers }).then(answer)),
          )
        : fetch(url, options);
  });
  await setOut(app, at.G, 'planning');
  const answer = await asked;
  assert.equal(routeLayer(stateOf(app), false).sources['route-direct'].data.features.length, 1);
  app.guidance.actions.end();
  await answer();
  await drive(app, 'AB');
  assert.deepEqual(
    [stateOf(app).status, heard(app), app.device.keepAwake.held()],
    ['idle', [], false],
  );
});

test('without a position it plans silently from a chosen start, until there is one', async (t) => {
  const app = await openDevice(t, member, regionIds);
  app.guidance.actions.start(at.G);
  assert.equal(stateOf(app).status, 'locating');
  app.guidance.actions.startFrom(at.E);
  await reaches(app, 'guiding');
  assert.deepEqual([Math.round(stateOf(app).route.distanceM), heard(app)], [800, []]);

  app.device.location.moveTo(at.A);
  await when(app.guidance, ({ route }) => route?.distanceM > 1500);
  assert.deepEqual(heard(app), ['In 400 meters, turn right onto Mill Lane']);
});

// Guidance says only what is so: at the edge of its roads, without GPS, and after a restart.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../../../backend/test/support/index.js';
import { destination } from '../../../domain/geo.js';
import { when } from '../support/index.mjs';
import {
  at,
  drive,
  equipOrganization,
  heard,
  openDevice,
  plumeAt,
  reaches,
  restart,
  stateOf,
} from './scene.mjs';

const { member, commander, regionIds } = await equipOrganization();
const [TOWN] = regionIds;
// The town's roads end at q.
const BEYOND = destination(at.q, 1100, 90);

async function plan(app, from, to) {
  app.device.location.moveTo(from);
  app.guidance.actions.start({ kind: 'pin', title: 'Fire', ...to });
  await when(app.guidance, ({ status }) => !['locating', 'planning'].includes(status));
}

test('past the downloaded roads it leads to their edge, then points, until the server answers', async (t) => {
  const app = await openDevice(t, member, [TOWN]);
  app.device.network.setConnected(false);
  await plan(app, at.C, BEYOND);
  await drive(app, 'Cq');
  assert.equal(stateOf(app).status, 'direct');
  assert.doesNotMatch(heard(app).join(), /arrive/);
  app.device.network.setConnected(true);
  await reaches(app, 'guiding');
  assert.equal(Math.round(stateOf(app).route.distanceM), 1100);
});

test('from beyond the roads it shows the gap, and the server’s route replaces it', async (t) => {
  const app = await openDevice(t, member, [TOWN]);
  app.device.network.setConnected(false);
  await plan(app, BEYOND, at.G);
  assert.deepEqual(
    [stateOf(app).status, heard(app)],
    ['joining', ['The route begins 1.1 kilometers away.']],
  );
  app.device.network.setConnected(true);
  await reaches(app, 'guiding');
});

test('it says when the GPS has stopped, and goes on when it is back', async (t) => {
  const app = await openDevice(t, member, [TOWN]);
  await plan(app, at.A, at.G);
  heard(app);
  app.device.clock.advance(45_000);
  await when(app.guidance, ({ gpsLost }) => gpsLost);
  assert.deepEqual(heard(app), ['No GPS signal']);
  await drive(app, 'AB');
  assert.deepEqual([stateOf(app).gpsLost, heard(app).at(-1)], [false, 'Turn right onto Mill Lane']);
});

test('a restart resumes the drive, offline on the server’s route, but not one that is over', async (t) => {
  const app = await openDevice(t, member);
  await plan(app, at.A, at.G);
  app.device.network.setConnected(false);
  await restart(app);
  assert.deepEqual([stateOf(app).to?.title, app.tools.getState().tool?.name], ['Fire', 'navigate']);
  await drive(app, 'AB');
  assert.equal(Math.round(stateOf(app).progress.remainingM), 1200);
  await drive(app, 'BEFG');
  await restart(app);
  assert.equal(stateOf(app).status, 'idle');

  await plan(app, at.A, at.G);
  app.device.clock.advance(12 * 3_600_000);
  await restart(app);
  assert.equal(stateOf(app).status, 'idle');
});

test('a hydrant 36 m away is pointed at until one stands beside it', async (t) => {
  const app = await openDevice(t, member, [TOWN]);
  await plan(app, at.B, { kind: 'hydrant', ...destination(at.B, 36, 0) });
  assert.deepEqual(
    [stateOf(app).status, heard(app)],
    ['near', ['The destination is 40 meters away.']],
  );
  app.device.location.moveTo(destination(at.B, 33, 0));
  assert.equal(stateOf(app).status, 'arrived');
});

test('the plume of an incident that is not the active one is named', async (t) => {
  const app = await openDevice(t, commander, [TOWN]);
  app.device.network.setConnected(false);
  const leak = await app.incident.actions.create({ title: 'Leak', ...at.B });
  await app.incident.actions.create({ title: 'Fire', ...at.G });
  await app.records.actions.save('plumes', plumeAt(at.B, { incidentId: leak.id, windDirDeg: 90 }));
  await plan(app, destination(at.B, 50, 270), at.G);
  assert.deepEqual(stateOf(app).warnings, [{ kind: 'plume', title: 'Leak', inM: 0 }]);
});

test('behind another app it guides on position events alone, past a server that stalls', async (t) => {
  const app = await openDevice(t, member, [TOWN]);
  const { location, network, appState, clock } = app.device;
  await plan(app, at.A, at.G);
  appState.setActive(false);
  await drive(app, 'ABEFG');
  assert.deepEqual([heard(app).at(-1), location.watchers()], ['You have arrived', 0]);

  appState.setActive(true);
  await until(location.watchers);
  const { fetch } = network;
  let asked = false;
  network.fetch = (url, options) => {
    if (!url.includes('from=')) return fetch(url, options);
    asked = true;
    return new Promise((_, fail) =>
      options.signal.addEventListener('abort', () => fail(new Error('Aborted'))),
    );
  };
  app.guidance.actions.start(BEYOND);
  appState.setActive(false);
  await until(() => asked);
  clock.advance(9000);
  await drive(app, 'GF');
  assert.equal(stateOf(app).status, 'guiding');
});

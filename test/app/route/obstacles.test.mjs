import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination, distanceM } from '../../../domain/geo.js';
import { HOUR_MS } from '../../../domain/hazards/freshness.js';
import { circleAround } from '../../../domain/situation/shapes.js';
import { closureFields, withTap } from '../../../src/services/route/closureForm.js';
import { areasLayer, closuresLayer } from '../../../src/services/route/obstaclesLayer.js';
import { assertValidLayer } from '../../support/styleSpec.mjs';
import { when } from '../support/index.mjs';
import {
  at,
  drive,
  equipOrganization,
  heard,
  openDevice,
  plumeAt,
  reaches,
  setOut,
  stateOf,
} from './scene.mjs';

const MILL_LANE = destination(at.B, 200, 180);
const turnOf = (route) => route?.maneuvers[1].street;
const turnsInto = (app, street) => when(app.guidance, ({ route }) => turnOf(route) === street);
const ask = (client, more = '') =>
  client.get(`/route?from=${at.A.lat},${at.A.lon}&to=${at.G.lat},${at.G.lon}${more}`);

test('a closure turns every device’s route and the server’s at once, until its time is up', async (t) => {
  const { member, commander, regionIds } = await equipOrganization();
  const [crew, chief] = await Promise.all(
    [member, commander].map((as) => openDevice(t, as, regionIds)),
  );
  await setOut(crew, at.G);
  const [graphs, now] = [await chief.mapData.actions.graphs(), Date.now()];
  const form = { term: 'date', until: new Date(now + HOUR_MS).toISOString(), reason: '' };
  const close = (tap) => {
    const fields = closureFields(graphs, { ...form, points: withTap(graphs, [], tap, 80) });
    return chief.records.actions.save('closures', fields);
  };
  assert.throws(() => close(destination(MILL_LANE, 150, 270)), { code: 'closure_no_road' });
  assert.deepEqual(withTap(graphs, [at.A], destination(at.A, 5, 0), 80), []);

  heard(crew);
  await close(at.p);
  await when(crew.obstacles, ({ all }) => all.length === 1);
  assert.equal((await close(destination(MILL_LANE, 60, 90))).road, 'Mill Lane');
  await turnsInto(crew, 'Church Way');
  assert.deepEqual(heard(crew), ['In 800 meters, turn right onto Church Way']);
  assert.equal(turnOf((await ask(member)).body), 'Church Way');
  assert.deepEqual((await member.pull()).events, []);
  assertValidLayer(closuresLayer('closures', crew.obstacles.getState().all, graphs, true));

  crew.device.clock.advance(HOUR_MS);
  crew.device.location.moveTo(at.A);
  await turnsInto(crew, 'Mill Lane');
});

test('a "Blocked" sign closes its road for as long as its incident is open', async (t) => {
  const { commander, regionIds } = await equipOrganization();
  const app = await openDevice(t, commander, regionIds);
  const { id: incidentId } = await app.incident.actions.create({ title: 'Tree', ...MILL_LANE });
  await setOut(app, at.G);
  const sign = { incidentId, symbolCode: 'road-blocked', ...destination(MILL_LANE, 15, 90) };
  for (const [change, street] of [
    [() => app.records.actions.save('symbols', sign), 'Church Way'],
    [() => app.incident.actions.close(incidentId), 'Mill Lane'],
  ]) {
    await change();
    await turnsInto(app, street);
    await app.syncNow();
    assert.equal(turnOf((await ask(commander)).body), street);
  }
});

test('a route into an area ends upwind at its edge, and goes on only when told to', async (t) => {
  const { commander, regionIds } = await equipOrganization();
  const app = await openDevice(t, commander, regionIds);
  const { save } = app.records.actions;
  const { id: incidentId } = await app.incident.actions.create({ title: 'Leak', ...MILL_LANE });
  await save('drawings', {
    incidentId,
    kind: 'polygon',
    color: 'red',
    ...circleAround(MILL_LANE, 100),
  });
  await setOut(app, MILL_LANE);
  assert.equal(Math.round(stateOf(app).route.distanceM), 490);
  assert.equal(heard(app).at(-1), 'The route ends at the edge of the danger area (Leak).');

  await save('plumes', plumeAt(MILL_LANE, { incidentId, windDirDeg: 180, rateGs: 1 }));
  await turnsInto(app, 'Church Way');
  assert.match(heard(app).at(-1), /That is upwind.$/);
  assertValidLayer(areasLayer(app.obstacles.getState().all, ({ title }) => title, false));
  await drive(app, 'ACFE');
  app.device.location.moveTo(destination(MILL_LANE, 115, 180));
  assert.deepEqual([stateOf(app).status, heard(app).at(-1)], ['halted', 'Stop here. Danger area.']);

  app.guidance.actions.goOn();
  await reaches(app, 'guiding');
  assert.match(heard(app).join(), /The route enters a danger area in \d0 meters \(Leak\)/);
  await save('incidents', { id: incidentId, ...at.A });
  await when(app.guidance, ({ route }) => route?.maneuvers.at(-1).street === 'High Street');
  assert.deepEqual(stateOf(app).through, []);
});

test('a crew that drives past the stop to the destination has arrived, and is warned', async (t) => {
  const { commander, regionIds } = await equipOrganization();
  const app = await openDevice(t, commander, regionIds);
  const { id: incidentId } = await app.incident.actions.create({ title: 'Leak', ...at.B });
  const circle = { incidentId, kind: 'polygon', color: 'red', ...circleAround(at.B, 30) };
  await app.records.actions.save('drawings', circle);
  await setOut(app, at.B);
  await drive(app, 'AB');
  assert.deepEqual(heard(app).slice(-3), [
    'Stop here. Danger area.',
    'You are inside a danger area (Leak)',
    'You have arrived',
  ]);
});

test('GET /route keeps out of the circles in avoid=, and refuses malformed ones', async () => {
  const { member } = await equipOrganization();
  const circle = ({ lat, lon }, radiusM) => `${lat},${lon},${radiusM}`;
  const { body } = await ask(member, `&avoid=${circle(MILL_LANE, 50)};${circle(at.G, 200)}`);
  assert.deepEqual(
    [turnOf(body), body.stop.id, Math.round(distanceM(body.maneuvers.at(-1), at.G))],
    ['Church Way', 'avoid.1', 210],
  );
  assert.equal(
    (await ask(member, `&avoid=${circle(at.G, 200)}&through=avoid.0`)).body.stop,
    undefined,
  );
  assert.equal(turnOf((await ask(member, '&avoid=')).body), 'Mill Lane');
  for (const wrong of ['48,9', '48,9,0', '48,9,x', '91,9,5', '48,9,1e9', '48,9,5;'.repeat(101)])
    assert.equal((await ask(member, `&avoid=${wrong}`)).status, 400, wrong);
});

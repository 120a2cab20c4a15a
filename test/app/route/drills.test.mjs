import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination } from '../../../domain/geo.js';
import { incidentPlace } from '../../../src/services/map/place.js';
import { when } from '../support/index.mjs';
import { at, equipOrganization, openDevice, setOut, stateOf } from './scene.mjs';

const turnOf = (route) => route?.maneuvers[1].street;

test('a drill’s obstacle diverts the drive to that drill, and no other', async (t) => {
  const { commander, regionIds } = await equipOrganization();
  const app = await openDevice(t, commander, regionIds);
  const drill = await app.incident.actions.create({ title: 'Exercise', drill: true, ...at.G });
  await setOut(app, at.G);
  const usual = turnOf(stateOf(app).route);
  await app.records.actions.save('symbols', {
    incidentId: drill.id,
    symbolCode: 'road-blocked',
    ...destination(at.B, 200, 180),
  });
  await app.syncNow();

  app.guidance.actions.start(incidentPlace(drill));
  assert.notEqual(turnOf(await when(app.guidance, ({ route }) => route)), usual);
  app.guidance.actions.start({ ...at.G, title: 'Fire' });
  assert.equal(turnOf(await when(app.guidance, ({ route }) => route)), usual);
  const { body } = await commander.get(
    `/route?from=${at.A.lat},${at.A.lon}&to=${at.G.lat},${at.G.lon}`,
  );
  assert.equal(turnOf(body), usual);

  const roadless = await openDevice(t, commander, []);
  await setOut(roadless, incidentPlace(drill));
  assert.notEqual(turnOf(stateOf(roadless).route), usual);
});

test('a drive to a candidate turns to the place that the commander confirms', async (t) => {
  const { commander, regionIds } = await equipOrganization();
  const app = await openDevice(t, commander, regionIds);
  const { id } = await app.incident.actions.create({ title: 'Fire', lat: null, lon: null });
  await setOut(app, { ...at.G, incidentId: id, candidate: true });
  await app.incident.actions.change(id, { lat: at.B.lat, lon: at.B.lon });
  assert.deepEqual([stateOf(app).to.lon, stateOf(app).to.candidate], [at.B.lon, undefined]);
});

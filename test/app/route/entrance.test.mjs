import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination, distanceM } from '../../../domain/geo.js';
import { incidentPlace, objectPlace } from '../../../src/services/map/place.js';
import { at, equipOrganization, openDevice, setOut, stateOf } from './scene.mjs';

test('a drive leads to the entrance of an object, and of an incident’s scene', async (t) => {
  const { admin, regionIds } = await equipOrganization();
  const app = await openDevice(t, admin, regionIds);
  const { save } = app.records.actions;
  const leadsTo = (point) => assert.ok(distanceM(stateOf(app).to, point) < 1);
  const middle = destination(at.G, 120, 45);
  const depot = await save('objects', { name: 'Depot', ...middle, entrance: at.G });
  await setOut(app, objectPlace(depot));
  leadsTo(at.G);

  const fire = await save('incidents', { title: 'Fire', ...destination(middle, 30, 0) });
  app.guidance.actions.start(incidentPlace(fire));
  leadsTo(fire);
  await save('incidents', { id: fire.id, objectId: depot.id });
  leadsTo(at.G);

  const { to } = stateOf(app);
  await save('incidents', { id: fire.id, keyword: 'F2' });
  assert.equal(stateOf(app).to, to);

  await save('objects', { id: depot.id, ...destination(middle, 5000, 0) });
  leadsTo(fire);
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createFakeDevice } from '../../fakes/index.js';
import { openApp } from '../support/index.mjs';

const FIXTURE = new URL('../../fixtures/device-store-1.0.json', import.meta.url);

test('what version 1.0 stored on a device opens offline, unsent work included', async (t) => {
  const { madeAt, storage, files } = JSON.parse(readFileSync(FIXTURE, 'utf8'));
  const device = createFakeDevice();
  device.network.setConnected(false);
  device.clock.set(madeAt);
  await device.secrets.set('token', 'token');
  await device.storage.multiSet(Object.entries(storage));
  for (const [path, text] of Object.entries(files)) await device.files.write(path, text);

  const app = await openApp(t, { device });
  const { complete, hydrants, objects, notes } = app.records.getState();
  assert.deepEqual([complete, hydrants[0].ref, objects[0].name], [true, 'H-1', 'Depot']);
  assert.deepEqual([notes[0].text, notes[0].syncState], ['Roof is open', 'local']);
  assert.equal(app.incident.getState().active.title, 'Warehouse fire');
  assert.equal(app.settings.getState().units, 'us');
});

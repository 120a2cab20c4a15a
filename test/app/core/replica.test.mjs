import assert from 'node:assert/strict';
import { test } from 'node:test';
import difference from 'lodash/difference.js';
import omit from 'lodash/omit.js';
import times from 'lodash/times.js';
import { saveRecords } from '../../../backend/src/services/records.js';
import { until } from '../../../backend/test/support/index.js';
import { createVault } from '../../../src/services/storage/vault.js';
import { intercept, openApp, when } from '../support/index.mjs';
import { FIRE, HYDRANT, importPlan, startStation, valuesOf } from './support.mjs';

const { backend, open } = await startStation();
const records = (app) => app.records.getState();
const paths = (app) =>
  [...app.device.files.entries.keys()].filter((path) => !/hazards|accessBackup/.test(path));
const addHydrants = ({ orgId }, count) =>
  saveRecords(
    backend.context,
    { orgId },
    'hydrants',
    times(count, (ref) => ({ ...HYDRANT, ref: `H-${ref}` })),
  );

test('one edit rewrites one file of its collection, and the other records keep their identity', async (t) => {
  const { app, org } = await open(t, 'admin');
  await addHydrants(org, 1600);
  await app.syncNow();
  const [before, pathsBefore] = [records(app), paths(app)];
  await app.records.actions.save('hydrants', { id: before.hydrants[700].id, status: 'defect' });
  await app.syncNow();

  assert.deepEqual(
    difference(paths(app), pathsBefore).map((path) => path.split('/')[0]),
    ['records', 'vault'],
  );
  assert.equal(paths(app).length, pathsBefore.length);
  assert.equal(difference(records(app).hydrants, before.hydrants).length, 1);
  assert.equal(records(app).objects, before.objects);
});

test('whichever file is cut short, nothing shows as complete until it has been fetched again', async (t) => {
  const { app, org } = await open(t, 'commander');
  await addHydrants(org, 600);
  await app.records.actions.save('incidents', FIRE);
  await app.syncNow();
  for (const index of paths(app).keys()) {
    const path = paths(app).sort()[index];
    app.device.network.setConnected(false);
    await app.device.files.write(path, await app.device.files.read(path, { length: 40 }));
    await app.restart();
    assert.equal(records(app).complete, false, path);

    app.device.network.setConnected(true);
    await app.syncNow();
    app.device.network.setConnected(false);
    await app.restart();
    const { complete, hydrants, incidents } = records(app);
    assert.deepEqual([complete, hydrants.length, incidents.length], [true, 600, 1], path);
  }
});

test('an update that adds a kind leaves the device ready offline, and then fetches that kind', async (t) => {
  const { app, org } = await open(t, 'member');
  await addHydrants(org, 3);
  await app.syncNow();
  app.device.network.setConnected(false);
  app.stop();
  const vault = createVault(app.device, { error: assert.fail });
  await vault.write('records', omit(await vault.read('records'), 'seals.hydrants'));

  await app.restart();
  assert.deepEqual([records(app).hydrants, records(app).complete], [[], true]);
  app.device.network.setConnected(true);
  await app.syncNow();
  assert.equal(records(app).hydrants.length, 3);
});

test('a first sync that is cut goes on from its last page after a restart', async (t) => {
  const { org } = await open(t, 'member');
  await addHydrants(org, 5100);
  const app = await openApp(t, { backend });
  let pages = 0;
  const mend = intercept(app, ({ route, query }, send) =>
    route === 'GET /sync' && query.has('streams') && pages++
      ? Promise.reject(new Error('cut'))
      : send(),
  );
  await assert.rejects(app.signIn(org.member));
  await until(() => paths(app).some((path) => path.startsWith('vault/records')));
  await app.restart();
  const firstPage = records(app).hydrants;
  assert.ok(firstPage.length > 0 && !records(app).complete);

  mend();
  await app.syncNow();
  assert.equal(records(app).hydrants.length, 5100);
  assert.equal(records(app).hydrants[0], firstPage[0]);
});

test('a small change arrives over the socket, and a silent socket is replaced on return', async (t) => {
  const { app, org } = await open(t, 'member');
  const sockets = t.mock.method(app.device.network, 'openSocket');
  await app.restart();
  await addHydrants(org, 1);
  await when(app.records, ({ hydrants }) => hydrants.length === 1);

  app.device.appState.setActive(false);
  sockets.mock.calls.at(-1).result.onmessage = null;
  await addHydrants(org, 1);
  app.device.appState.setActive(true);
  await when(app.records, ({ hydrants }) => hydrants.length === 2);
  assert.equal(sockets.mock.callCount(), 2);
});

test('a reply that never ends holds sync back no longer than its link lasts', async (t) => {
  const { app, org } = await open(t, 'member');
  const mend = await new Promise((resolve) => {
    const endless = () => new Response(new ReadableStream({ pull: () => resolve(undo) }));
    const undo = intercept(app, ({ route }, send) => (route === 'GET /sync' ? endless() : send()));
    app.sync.actions.syncNow();
  });
  mend();
  app.device.network.setConnected(false);
  await addHydrants(org, 1);
  app.device.network.setConnected(true);
  await when(app.records, ({ hydrants }) => hydrants.length === 1);
});

test('after a restore a device returns its acknowledged and its waiting work, files included', async (t) => {
  const { app, org } = await open(t, 'admin');
  const member = await openApp(t, { backend, as: org.member });
  const [renamed, deleted, contested] = await app.records.actions.saveMany(
    times(3, () => ({ ...FIRE, collection: 'incidents' })),
  );
  await app.syncNow();
  const restore = await backend.dump(org.orgId);

  await app.records.actions.save('incidents', { id: renamed.id, title: 'Renamed' });
  await app.records.actions.save('incidents', { id: contested.id, title: 'Before the restore' });
  await app.records.actions.remove('incidents', deleted.id);
  const added = await app.records.actions.save('incidents', { ...FIRE, title: 'Added' });
  const plan = await importPlan(app, 'Depot');
  await app.records.actions.save('objects', {
    name: 'Depot',
    lat: 48,
    lon: 7,
    documentIds: [plan.id],
  });
  await app.syncNow();
  await member.syncNow();
  [app, member].forEach(({ device }) => device.network.setConnected(false));
  await app.records.actions.save('notes', { incidentId: added.id, text: 'Waiting' });

  await restore();
  await saveRecords(backend.context, org.commander.user, 'incidents', [
    { id: contested.id, title: 'After the restore' },
  ]);
  await app.restart();
  for (const each of [app, member]) {
    each.device.network.setConnected(true);
    await each.syncNow();
    const { incidents, notes, documents, objects, conflicts } = records(each);
    assert.deepEqual(valuesOf(incidents), ['Added', 'After the restore', 'Renamed']);
    assert.deepEqual(valuesOf(conflicts), ['Before the restore']);
    assert.deepEqual([notes[0].text, objects[0].documentIds], ['Waiting', [plan.id]]);
    assert.equal((await org.member.get(`/documents/${documents[0].remoteKey}`)).status, 200);
  }
});

test('an edit that a restore lost is not taken for a repeat of a later one', async (t) => {
  const { app, org } = await open(t, 'commander');
  const sockets = t.mock.method(app.device.network, 'openSocket');
  await app.restart();
  const { id } = await app.records.actions.save('incidents', FIRE);
  await app.syncNow();
  const restore = await backend.dump(org.orgId);

  // The device hears nothing but the answers to its pushes, and so misses the restore.
  sockets.mock.calls.at(-1).result.onmessage = null;
  let [pushes, letPull] = [0];
  const pulling = new Promise((resolve) => (letPull = resolve));
  intercept(app, ({ route }, send) =>
    route === 'GET /sync'
      ? pulling.then(send)
      : send().finally(() => (pushes += route === 'POST /sync')),
  );
  await app.records.actions.save('incidents', { id, title: 'Barn fire' });
  await when(app.sync, ({ pending }) => pending === 0);
  await restore();
  await app.records.actions.save('incidents', { id, keyword: 'F2' });
  await until(() => pushes > 1);

  letPull();
  await app.syncNow();
  const [{ title, keyword }] = (await org.member.pull()).incidents;
  assert.deepEqual([title, keyword, records(app).conflicts], ['Barn fire', 'F2', []]);
});

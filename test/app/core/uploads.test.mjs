import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { intercept, when } from '../support/index.mjs';
import { FIRE, HYDRANT, importPlan, startStation, valuesOf } from './support.mjs';

const { open } = await startStation();
const records = (app) => app.records.getState();

const importList = (app, rows) => app.records.actions.saveList('hydrants', rows, 'north.csv');
const listFiles = (app) =>
  [...app.device.files.entries.keys()].filter((path) => path.includes('lists/'));

test('a rename and a link wait behind their upload, while other edits pass it', async (t) => {
  const { app, org } = await open(t, 'admin');
  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  intercept(app, ({ route }, send) =>
    route === 'POST /admin/documents' ? gate.then(send) : send(),
  );
  const { id } = await importPlan(app, 'Depot');
  await when(app.sync, ({ uploads }) => id in uploads);
  await app.records.actions.save('documents', { id, title: 'Depot, ground floor' });
  await app.records.actions.save('objects', { name: 'Depot', lat: 48, lon: 7, documentIds: [id] });
  await app.records.actions.save('incidents', FIRE);
  await when(app.records, ({ incidents }) => incidents[0].version);
  assert.deepEqual((await org.member.pull()).objects, []);

  letThrough();
  await app.syncNow();
  const { documents, objects } = await org.member.pull();
  assert.deepEqual([valuesOf(documents), objects[0].documentIds], [['Depot, ground floor'], [id]]);
  assert.equal(records(app).documents[0].uploadPath, undefined);
});

test('an upload whose reply was lost makes one document', async (t) => {
  const { app, org } = await open(t, 'admin');
  const mend = intercept(app, async ({ route }, send) => {
    const reply = await send();
    if (route === 'POST /admin/documents') throw new Error('cut');
    return reply;
  });
  await importPlan(app, 'Depot');
  assert.equal(await app.sync.actions.syncNow(), false);
  mend();
  await app.restart();
  await app.syncNow();
  assert.deepEqual(valuesOf((await org.member.pull()).documents), ['Depot']);
  assert.equal(app.sync.getState().pending, 0);
});

test('a refused or cut-off file is listed with its reason and stops no other', async (t) => {
  const { app, org } = await open(t, 'admin');
  app.device.network.setConnected(false);
  await importPlan(app, 'Program', new Uint8Array([0, 1, 2, 3]));
  await app.device.files.write((await importPlan(app, 'Cut')).uploadPath, '{"type":');
  await importPlan(app, 'Depot');
  app.device.network.setConnected(true);
  await app.syncNow();
  const reasons = app.sync.getState().rejected.map(({ rejected }) => rejected.code);
  assert.deepEqual(reasons, ['unsupported_type', 'file_damaged']);
  assert.deepEqual(valuesOf((await org.member.pull()).documents), ['Depot']);
});

test('a list shows offline, and edits from before and after it end in that order with no conflict', async (t) => {
  const { app, org } = await open(t, 'admin');
  const old = await app.records.actions.save('hydrants', { ...HYDRANT, ref: 'H-1' });
  await app.syncNow();
  app.device.network.setConnected(false);
  const added = { ...HYDRANT, id: randomUUID(), ref: 'H-2', status: 'ok', flowLpm: null };
  await app.records.actions.save('hydrants', { id: old.id, status: 'defect' });
  await importList(app, [added, { ...HYDRANT, id: old.id, flowLpm: 800 }]);
  await app.records.actions.save('hydrants', { id: added.id, flowLpm: 1600 });
  await app.restart();

  const expected = [
    ['H-1', 'defect', 800],
    ['H-2', 'ok', 1600],
  ];
  const facts = (hydrants) =>
    hydrants.map(({ ref, status, flowLpm }) => [ref, status, flowLpm]).sort();
  assert.deepEqual(facts(records(app).hydrants), expected);
  assert.deepEqual(valuesOf(records(app).hydrants, 'syncState'), ['local', 'local']);

  app.device.network.setConnected(true);
  await app.syncNow();
  assert.deepEqual(facts((await org.member.pull()).hydrants), expected);
  assert.deepEqual([app.sync.getState().pending, listFiles(app)], [0, []]);
});

test('a refused list is one item, and discarding it takes its rows off the map', async (t) => {
  const { app } = await open(t, 'admin');
  await importList(app, [
    { ...HYDRANT, id: randomUUID() },
    { ...HYDRANT, id: randomUUID(), kind: 'tap' },
  ]);
  await app.syncNow();
  const { rejected } = app.sync.getState();
  const { discard } = app.sync.actions;
  assert.deepEqual(
    rejected.map(({ record }) => record.title),
    ['north.csv'],
  );
  await discard(rejected);
  assert.deepEqual([records(app).hydrants, listFiles(app)], [[], []]);
});

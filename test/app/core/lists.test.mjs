import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removalOf } from '../../../domain/lists/listChange.js';
import { lastImportOf } from '../../../domain/lists/listEdit.js';
import { SCRATCH } from '../../../src/services/storage/scratch.js';
import { createListImport } from '../../../src/stores/lists/listImport.js';
import { when } from '../support/index.mjs';
import { startStation } from './support.mjs';

const { open } = await startStation();

const csv = (flows) =>
  Object.entries(flows).reduce(
    (text, [ref, flow]) => `${text}\n${ref},47.9${ref}111,7.91111,pillar,ok,${flow}`,
    'ref,lat,lon,kind,status,flow',
  );

const factsOf = (hydrants) =>
  hydrants
    .filter(({ deleted }) => !deleted)
    .map(({ ref, status, flowLpm }) => `${ref} ${status} ${flowLpm}`)
    .sort();

async function openWith(t, flows) {
  const { app, org } = await open(t, 'admin');
  await org.admin.post('/admin/import/hydrants', Buffer.from(csv(flows)));
  await app.syncNow();
  const pulled = async () => (await org.admin.pull()).hydrants;

  async function importInApp(listed, decisions) {
    const params = { collection: 'hydrants', path: `${SCRATCH}/list`, filename: 'list.csv' };
    await app.device.files.write(params.path, csv(listed));
    const list = createListImport(app, params);
    await list.actions.decide(decisions);
    await list.actions.commit();
  }

  async function editElsewhere(ref, fields) {
    const { id, version } = (await pulled()).find((hydrant) => hydrant.ref === ref);
    await org.admin.push({ hydrants: [{ id, baseVersion: version, ...fields }] });
  }

  function lastImport() {
    const { hydrants, deleted } = app.records.getState();
    return lastImportOf([...hydrants, ...deleted.hydrants]);
  }

  async function synced() {
    app.device.network.setConnected(true);
    await app.syncNow();
    await when(app.sync, ({ pending }) => pending === 0);
    return factsOf(await pulled());
  }

  const undo = () => app.records.actions.saveList('hydrants', lastImport().rows, 'Undo');
  return { app, importInApp, editElsewhere, lastImport, undo, synced };
}

test('a hydrant stays defect when an older queued import arrives', async (t) => {
  const { app, importInApp, editElsewhere, synced } = await openWith(t, { 1: 800 });
  app.device.network.setConnected(false);
  await importInApp({ 1: 900 });
  await editElsewhere('1', { status: 'defect' });
  assert.deepEqual(await synced(), ['1 defect 900']);
});

test('a list adds again what a list or an undo removed, but not what a person deleted', async (t) => {
  const { app, importInApp, editElsewhere, undo, synced } = await openWith(t, { 1: 800, 2: 800 });
  await editElsewhere('1', { deleted: true });
  await app.syncNow();
  await importInApp({ 3: 800 }, { remove: 'absent' });
  await synced();
  await importInApp({ 4: 800 });
  await synced();
  await undo();
  assert.deepEqual(await synced(), ['3 ok 800']);

  await importInApp({ 1: 800, 2: 800, 4: 800 });
  assert.deepEqual(await synced(), ['2 ok 800', '3 ok 800', '4 ok 800']);
  await importInApp({ 1: 800 }, { overwrite: true });
  assert.equal((await synced())[0], '1 ok 800');
});

test('an undo leaves the later edits of others, also those that the device has not heard of', async (t) => {
  const scene = await openWith(t, { 1: 800, 2: 800, 3: 800 });
  const { app, importInApp, editElsewhere, synced } = scene;
  await importInApp({ 1: 900, 2: 900, 4: 900, 5: 900 }, { remove: 'absent' });
  assert.deepEqual(await synced(), ['1 ok 900', '2 ok 900', '4 ok 900', '5 ok 900']);

  app.device.network.setConnected(false);
  await editElsewhere('1', { status: 'defect' });
  await editElsewhere('2', { flowLpm: 1000 });
  await editElsewhere('4', { status: 'defect' });
  await scene.undo();
  assert.deepEqual(await synced(), ['1 defect 800', '2 ok 1000', '3 ok 800', '4 defect 900']);
  assert.equal(scene.lastImport(), null);

  await importInApp({ 1: 900 });
  assert.equal((await synced())[0], '1 defect 900');
});

test('an import that still waits is undone offline, across a restart', async (t) => {
  const { app, importInApp, undo, synced } = await openWith(t, { 1: 800 });
  app.device.network.setConnected(false);
  await importInApp({ 1: 900, 2: 900 });
  await app.restart();
  await undo();
  assert.deepEqual(factsOf(app.records.getState().hydrants), ['1 ok 800']);
  assert.deepEqual(await synced(), ['1 ok 800']);
});

test('lists and edits that wait together arrive in the order in which they were made', async (t) => {
  const { app, importInApp, synced } = await openWith(t, { 1: 800 });
  const { save, saveList } = app.records.actions;
  const placeOf = (ref) => app.records.getState().hydrants.find((each) => each.ref === ref);
  app.device.network.setConnected(false);
  const own = { ref: '2', lat: 47.92111, lon: 7.91111, kind: 'pillar', status: 'ok' };
  await save('hydrants', own);
  await importInApp({ 1: 800, 2: 500, 3: 500 });
  for (const ref of ['2', '3']) await save('hydrants', { id: placeOf(ref).id, flowLpm: 600 });
  await saveList('hydrants', [removalOf(placeOf('3'))], 'list.csv');
  assert.deepEqual(await synced(), ['1 ok 800', '2 ok 600']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeOrganization } from '../../../backend/test/support/index.js';
import { aLayerFile } from '../../../backend/test/support/samples.js';
import { binOf } from '../../../domain/library/bin.js';
import { buildTree } from '../../../domain/library/tree.js';
import { resolveConflict } from '../../../src/services/incidents/conflicts.js';
import { createMemoryBackend } from '../../backend/index.js';
import { createFakeDevice } from '../../fakes/index.js';
import { createFakeNetwork } from '../../fakes/network.js';
import { uploadPath } from '../../support/documents.mjs';
import { openApp } from '../support/index.mjs';

const folder = (path) => ({ ids: [], paths: [path] });

/** Two admins' devices, offline, with a document in each of `folders`. B's edits are the later. */
async function openScene(t, folders) {
  const backend = createMemoryBackend();
  const { admin } = await makeOrganization(backend);
  const ids = [];
  for (const path of folders) {
    const route = uploadPath({ filename: 'Zones.geojson', folder: path });
    ids.push((await admin.post(route, aLayerFile())).body.id);
  }
  async function open() {
    const network = createFakeNetwork(backend);
    const device = createFakeDevice({ network, config: { backendUrl: backend.url } });
    const app = await openApp(t, { device, as: admin });
    network.setConnected(false);
    return app;
  }
  const apps = { a: await open(), b: await open() };
  apps.b.device.clock.advance(1000);

  return {
    ids,
    apps,
    a: apps.a.libraryEdits.actions,
    b: apps.b.libraryEdits.actions,
    undo: apps.a.records.actions.undo,
    records: () => apps.a.records.getState(),

    /** Syncs the devices in this order, and gives the folders that both end with. */
    async sync(order = 'ab') {
      for (const name of order + order) {
        apps[name].device.network.setConnected(true);
        await apps[name].syncNow();
        apps[name].device.network.setConnected(false);
      }
      const [mine, theirs] = Object.values(apps).map(({ records }) => {
        const tree = buildTree(records.getState().documents, records.getState().folders);
        return [...tree.values()].slice(1).map(({ path, total }) => `${path}:${total}`);
      });
      assert.deepEqual(mine.sort(), theirs.sort());
      return mine;
    },
  };
}

const RIVALS = {
  'deletes its document': [({ b, ids }) => b.remove({ ids, paths: [] }), ['Sites:0']],
  'moves its document': [({ b, ids }) => b.move({ ids, paths: [] }, 'Old'), ['Old:1', 'Sites:0']],
  'deletes the folder': [({ b }) => b.remove(folder('Plans')), []],
  'adds a folder to it': [({ b }) => b.addFolder('Plans/North'), ['Sites/North:0', 'Sites:1']],
  'imports into it': [
    async ({ b, apps }) => {
      const { picker } = apps.b.device;
      picker.offer({ name: 'New.geojson', content: aLayerFile() });
      await b.importFile((await picker.pick())[0], 'Plans');
    },
    ['Sites:2'],
  ],
};

for (const order of ['ab', 'ba']) {
  for (const [deed, [act, expected]] of Object.entries(RIVALS)) {
    test(`A renames a folder and B ${deed}, synced as ${order}`, async (t) => {
      const scene = await openScene(t, ['Plans']);
      await scene.a.renameFolder('Plans', 'Sites');
      await act(scene);
      assert.deepEqual(await scene.sync(order), expected);
      assert.deepEqual(scene.records().conflicts, []);
    });
  }

  test(`a rename against a move of one folder is one conflict, synced as ${order}`, async (t) => {
    const { a, b, apps, records, sync } = await openScene(t, ['Plans', 'Plans', 'Old']);
    await a.renameFolder('Plans', 'Sites');
    await b.move(folder('Plans'), 'Old');
    assert.deepEqual(await sync(order), ['Old/Plans:2', 'Old:3']);

    const [copy, ...more] = records().conflicts;
    assert.deepEqual([copy.to, more], ['Sites', []]);
    await resolveConflict(apps.a.records.actions, copy, 'copy');
    assert.deepEqual(await sync(), ['Old:1', 'Sites:2']);
    assert.deepEqual(records().conflicts, []);
  });
}

test('a large folder renamed twice makes no conflict, and its old name can be used again', async (t) => {
  const { a, records, sync } = await openScene(t, Array(40).fill('Plans'));
  await a.renameFolder('Plans', 'Sites');
  await a.renameFolder('Sites', 'Depots');
  assert.deepEqual(await sync(), ['Depots:40']);
  await a.addFolder('Plans');
  assert.deepEqual([await sync(), records().conflicts], [['Depots:40', 'Plans:0'], []]);
});

test('a move of a folder is undone after it has been synced', async (t) => {
  const { a, undo, sync } = await openScene(t, ['Plans', 'Old']);
  const steps = await a.move(folder('Plans'), 'Old');
  await sync();
  await undo(steps);
  assert.deepEqual(await sync(), ['Old:1', 'Plans:1']);
});

test('what has gone while a question was open is not renamed, moved or deleted', async (t) => {
  const { a, b, ids, sync } = await openScene(t, ['Plans', 'Old']);
  await b.remove(folder('Plans'));
  await sync();
  for (const change of [
    () => a.renameFolder('Plans', 'Sites'),
    () => a.move(folder('Plans'), 'Old'),
    () => a.remove({ ids: [ids[0]], paths: [] }),
  ])
    await assert.rejects(change, { code: 'not_found' });
});

test('a deleted folder returns as a whole, under its parent’s present name', async (t) => {
  const folders = ['Plans/North', 'Plans/North', 'Plans/North/Mill', 'Plans'];
  const { a, b, ids, records, sync } = await openScene(t, folders);
  await a.addFolder('Plans/North/Empty');
  await a.remove({ ids: [ids[0]], paths: [] });
  await a.remove(folder('Plans/North'));
  await sync();
  await b.renameFolder('Plans', 'Sites');
  await sync();
  await b.addFolder('Plans');
  await sync();

  const [deleted, ...more] = binOf(records()).folders;
  assert.deepEqual([deleted.path, more], ['Sites/North', []]);
  await a.restore(deleted);
  assert.deepEqual(await sync(), [
    'Plans:0',
    'Sites/North/Empty:0',
    'Sites/North/Mill:1',
    'Sites/North:2',
    'Sites:3',
  ]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CENTER, heldBoxes, openScene, RIVER } from './scene.mjs';

async function openMidDownload(t) {
  const scene = await openScene(t);
  scene.packs.manual = true;
  await scene.app.regions.actions.download(CENTER.id);
  await scene.running(CENTER);
  scene.packs.report({ completed: 4 });
  return scene;
}

/** Downloads on mocked timers, with `fault` after each start of a pack, until the region fails. */
async function failWith(t, fault) {
  const scene = await openScene(t);
  const { packs } = scene;
  const { start } = packs;
  packs.manual = true;
  packs.start = (...values) => start(...values).then(() => packs.manual && fault(scene));
  t.mock.timers.enable({ apis: ['setTimeout'] });
  await scene.app.regions.actions.download(CENTER.id);
  await scene.becomes(CENTER, 'failed', 1000);
  t.mock.timers.reset();
  return scene;
}

async function openReady(t) {
  const scene = await openScene(t);
  await scene.app.regions.actions.fetchMissing();
  await scene.becomes(RIVER, 'ready');
  await scene.connect(false);
  return scene;
}

const FAULTS = {
  pack_failed: ({ packs }) => packs.fail('HTTP 503'),
  pack_empty: ({ packs }) => packs.report({ required: 0 }),
  pack_incomplete: ({ packs }) => packs.report({ completed: 9, errored: 1 }),
  pack_stalled: ({ packs }) => packs.report({ completed: 3 }),
  storage_full({ packs, device }) {
    device.disk.freeBytes = 0;
    packs.fail('I/O error');
  },
};

for (const [code, fault] of Object.entries(FAULTS)) {
  test(`a download that ends in ${code} shows as failed, and recovers by itself`, async (t) => {
    const { state, packs, device, downloadOf, becomes } = await failWith(t, fault);
    assert.equal(downloadOf(CENTER).problem.code, code);
    assert.deepEqual(heldBoxes(state()), []);
    packs.manual = false;
    device.disk.freeBytes = 1e9;
    device.appState.setActive(false);
    device.appState.setActive(true);
    await becomes(CENTER, 'ready');
  });
}

test('a download waits out a lost connection', async (t) => {
  const { packs, connect, becomes } = await openMidDownload(t);
  await connect(false);
  await becomes(CENTER, 'queued');
  assert.equal(packs.current(), undefined);
  packs.manual = false;
  await connect(true);
  await becomes(CENTER, 'ready');
});

test('a download goes on after a restart, in the same pack', async (t) => {
  const { packs, restart, becomes } = await openMidDownload(t);
  packs.manual = false;
  await restart();
  await becomes(CENTER, 'ready');
  assert.ok(!packs.calls.some(([method]) => method === 'remove'));
});

test('a style that fails after its tiles takes "ready" back', async (t) => {
  const { packs, downloadOf, restart } = await openReady(t);
  packs.fail('No glyphs');
  assert.equal(downloadOf(RIVER).status, 'failed');
  await restart();
  assert.equal(downloadOf(RIVER).status, 'queued');
});

test('a start finds lost and damaged packs, and fetches them again', async (t) => {
  const { state, packs, downloadOf, restart, connect, becomes } = await openReady(t);
  const [centerDay, , , riverNight] = packs.stored.keys();
  packs.stored.delete(centerDay);
  packs.stored.get(riverNight).completed = 7;
  await restart();
  assert.deepEqual([downloadOf(CENTER).status, downloadOf(RIVER).status], ['queued', 'queued']);
  assert.deepEqual(heldBoxes(state()), []);
  await connect(true);
  await becomes(RIVER, 'ready');
});

test('a damaged list of downloads costs no map', async (t) => {
  const { state, device, restart } = await openReady(t);
  const key = [...device.storage.entries.keys()].find((name) => name.endsWith('regionDownloads'));
  device.storage.entries.set(key, device.storage.entries.get(key).slice(0, 20));
  await restart();
  assert.deepEqual(heldBoxes(state()).toSorted(), [CENTER.bbox, RIVER.bbox]);
});

test('damaged records cost no map', async (t) => {
  const { state, packs, device, restart } = await openReady(t);
  for (const [path, bytes] of device.files.entries)
    device.files.entries.set(path, bytes.subarray(0, 9));
  await restart();
  assert.deepEqual([state().list.length, heldBoxes(state()).length, packs.stored.size], [0, 2, 4]);
});

test('packs that cannot be read are not called ready, nor thrown away', async (t) => {
  const { app, packs, downloadOf, restart, becomes } = await openReady(t);
  const names = t.mock.method(packs, 'names', () => Promise.reject(new Error('Locked')));
  await restart();
  assert.equal(downloadOf(CENTER).problem.code, 'packs_unreadable');
  names.mock.restore();
  await app.regions.actions.download(CENTER.id);
  await becomes(CENTER, 'ready');
  assert.equal(packs.stored.size, 4);
});

test('signing out in the middle of a download leaves no pack', async (t) => {
  const { app, packs, until, device } = await openMidDownload(t);
  await app.session.actions.signOut();
  await until(() => !device.keepAwake.held());
  assert.equal(packs.stored.size, 0);
});

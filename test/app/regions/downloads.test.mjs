import assert from 'node:assert/strict';
import { test } from 'node:test';
import { when } from '../support/index.mjs';
import { CENTER, heldBoxes, NORTH, openScene, RIVER } from './scene.mjs';

test('one action downloads the required regions, one at a time, by day and by night', async (t) => {
  const { app, state, packs, device, downloadOf, running, becomes } = await openScene(t);
  packs.manual = true;
  await app.regions.actions.fetchMissing();
  await running(CENTER);
  assert.deepEqual(
    [CENTER, RIVER, NORTH].map((one) => downloadOf(one).status),
    ['downloading', 'queued', 'none'],
  );
  assert.ok(device.keepAwake.held());

  packs.report({ completed: 10 });
  await running(CENTER, 'night');
  assert.equal(downloadOf(CENTER).status, 'downloading');
  packs.manual = false;
  packs.report({ completed: 10 });
  await becomes(RIVER, 'ready');
  assert.deepEqual(state().wantedIds, [CENTER.id, RIVER.id]);
  assert.deepEqual(heldBoxes(state()), [CENTER.bbox, RIVER.bbox]);
  assert.equal(state().usedBytes, 20e6);
  assert.ok(!device.keepAwake.held());
});

test('a pause lets the next region go, outlasts a restart and resumes where it was', async (t) => {
  const { app, packs, downloadOf, running, becomes, restart } = await openScene(t);
  packs.manual = true;
  await app.regions.actions.fetchMissing();
  await running(CENTER);
  const name = packs.current();
  packs.report({ completed: 4 });
  packs.manual = false;
  app.regions.actions.pause(CENTER.id);
  await becomes(RIVER, 'ready');

  await restart();
  assert.equal(downloadOf(CENTER).status, 'paused');
  assert.equal(downloadOf(CENTER).progress.bytes, 4e6);
  assert.equal(packs.stored.get(name).completed, 4);
  await app.regions.actions.download(CENTER.id);
  await becomes(CENTER, 'ready');
});

test('cancelling and deleting remove a region’s own packs and leave an overlapping one', async (t) => {
  const { app, packs, downloadOf, running, becomes, until } = await openScene(t);
  await app.regions.actions.fetchMissing();
  await becomes(RIVER, 'ready');
  packs.manual = true;
  await app.regions.actions.download(NORTH.id);
  await running(NORTH);

  app.regions.actions.remove(CENTER.id);
  await until(() => packs.stored.size === 3);
  app.regions.actions.remove(NORTH.id);
  await until(() => packs.stored.size === 2);
  assert.ok([...packs.stored.keys()].every((name) => name.startsWith(RIVER.id)));
  assert.deepEqual(
    [CENTER, RIVER, NORTH].map((one) => downloadOf(one).status),
    ['none', 'ready', 'none'],
  );
});

test('storage below the size plus 10% blocks a download and names both figures', async (t) => {
  const { app, device, downloadOf, becomes } = await openScene(t);
  const neededBytes = CENTER.sizeMb * 1_100_000;
  device.disk.freeBytes = neededBytes - 1;
  await assert.rejects(app.regions.actions.download(CENTER.id), {
    code: 'storage_full',
    details: {
      context: 'download',
      sizeBytes: CENTER.sizeMb * 1e6,
      neededMb: neededBytes / 1e6,
      freeMb: (neededBytes - 100_000) / 1e6,
    },
  });
  assert.equal(downloadOf(CENTER).status, 'none');
  device.disk.freeBytes = neededBytes;
  await app.regions.actions.download(CENTER.id);
  await becomes(CENTER, 'ready');
});

test('regions that fit alone but not together are refused on the device', async (t) => {
  const { app, change, becomes } = await openScene(t);
  await change(CENTER, { bbox: [8, 50, 8.25, 50.15] });
  await change(NORTH, { bbox: [9, 50, 9.25, 50.15] });
  await app.regions.actions.download(CENTER.id);
  await becomes(CENTER, 'ready');
  await assert.rejects(app.regions.actions.download(NORTH.id), { code: 'pack_limit' });
});

test('a changed region keeps its old packs until the new ones are whole', async (t) => {
  const { app, state, packs, downloadOf, change, becomes, running, until, restart } =
    await openScene(t);
  await app.regions.actions.download(CENTER.id);
  await becomes(CENTER, 'ready');
  const old = [...packs.stored.keys()];
  packs.manual = true;
  await change(CENTER, { name: 'Old town' });
  assert.equal(downloadOf(CENTER).status, 'ready');

  const bbox = [8, 50, 8.1, 50.1];
  await change(CENTER, { bbox });
  await until(() => packs.stored.size === 3);
  await restart();
  await running(CENTER);
  assert.deepEqual(heldBoxes(state()), [CENTER.bbox]);
  assert.ok(old.every((name) => packs.stored.has(name)));

  packs.manual = false;
  packs.report({ completed: 10 });
  await until(() => old.every((name) => !packs.stored.has(name)));
  assert.equal(downloadOf(CENTER).status, 'ready');
  assert.deepEqual(heldBoxes(state()), [bbox]);
});

test('a region that the organization deletes leaves the device', async (t) => {
  const { app, state, packs, change, becomes, until } = await openScene(t);
  await app.regions.actions.download(CENTER.id);
  await becomes(CENTER, 'ready');
  await change(CENTER, { deleted: true });
  await until(() => packs.stored.size === 0);
  assert.deepEqual([state().wantedIds, heldBoxes(state())], [[], []]);
});

test('the required regions are listed first, and the rest by name', async (t) => {
  const { app, state } = await openScene(t);
  await when(app.regions, ({ loaded }) => loaded);
  assert.deepEqual(
    state().list.map(({ name }) => name),
    ['Center', 'River', 'North'],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bboxOf, destination, growBbox } from '../../../domain/geo.js';
import { fitsOnDevice } from '../../../domain/regions/tilePacks.js';
import { CENTER, NORTH, openScene, RIVER } from './scene.mjs';

const square = (lon, sideKm, eastKm = 0) =>
  growBbox(bboxOf([destination({ lat: 50, lon }, eastKm * 1000, 90)]), sideKm * 500);

/** Makes the device's store refuse a pack past the limit, as Mapbox's does. */
function enforceLimit(packs) {
  const { start } = packs;
  const known = new Map();
  packs.start = async (pack, handlers) => {
    known.set(pack.name, pack);
    assert.ok(fitsOnDevice([pack, ...[...packs.stored.keys()].map((name) => known.get(name))]));
    return start(pack, handlers);
  };
}

test('with no region required, one that storage refused is fetched once there is room', async (t) => {
  const { app, device, state, change, becomes } = await openScene(t);
  for (const one of [CENTER, RIVER]) await change(one, { required: false });
  await change(NORTH, { bbox: square(9, 15) });
  device.disk.freeBytes = CENTER.sizeMb * 1_300_000;
  await app.regions.actions.fetchMissing().catch(() => {});
  await becomes(CENTER, 'ready');
  await becomes(RIVER, 'ready');
  assert.equal(state().readiness.state, 'failed');

  device.disk.freeBytes = 1e9;
  await app.regions.actions.fetchMissing();
  await becomes(NORTH, 'ready');
  assert.equal(state().readiness.state, 'ready');
});

test('a region is followed when its old and new maps do not fit together', async (t) => {
  const { app, packs, change, becomes, until, downloadOf } = await openScene(t);
  enforceLimit(packs);
  await change(CENTER, { bbox: square(8, 18) });
  await app.regions.actions.download(CENTER.id);
  await becomes(CENTER, 'ready');

  const bbox = square(8, 18, 9);
  await change(CENTER, { bbox });
  await until(() => ['ready', 'failed'].includes(downloadOf(CENTER).status));
  assert.equal(downloadOf(CENTER).problem, undefined);
  assert.deepEqual([downloadOf(CENTER).held.bbox, packs.stored.size], [bbox, 2]);
});

test('a region grows into the share of the limit that another one gave up', async (t) => {
  const { app, packs, changeBoth, becomes, until, downloadOf, state } = await openScene(t);
  enforceLimit(packs);
  await changeBoth([CENTER, { bbox: square(8, 3) }], [RIVER, { bbox: square(9, 18) }]);
  await app.regions.actions.fetchMissing();
  await becomes(RIVER, 'ready');
  app.regions.actions.pause(RIVER.id);

  await changeBoth([CENTER, { bbox: square(8, 18) }], [RIVER, { bbox: square(9, 3) }]);
  await until(() => ['ready', 'failed'].includes(downloadOf(CENTER).status));
  assert.equal(downloadOf(CENTER).problem, undefined);
  assert.equal(state().readiness.state, 'missing');
});

for (const stage of ['ready', 'downloading']) {
  test(`a region that is deleted on a full disk while ${stage} stays deleted`, async (t) => {
    const { app, device, packs, state, becomes, running, until, restart } = await openScene(t);
    await app.regions.actions.download(CENTER.id);
    await becomes(CENTER, 'ready');
    packs.manual = stage === 'downloading';
    await app.regions.actions.download(NORTH.id);
    await (packs.manual ? running(NORTH) : becomes(NORTH, 'ready'));

    device.disk.freeBytes = 0;
    app.regions.actions.remove(NORTH.id);
    await until(() => packs.stored.size === 2);
    await restart();
    assert.deepEqual(state().wantedIds, [CENTER.id]);
    device.disk.freeBytes = 1e9;
    await restart();
    assert.deepEqual([state().wantedIds, packs.stored.size], [[CENTER.id], 2]);
  });
}

test('getting what is missing resumes a required region, and leaves an optional one paused', async (t) => {
  const { app, packs, state, downloadOf, becomes } = await openScene(t);
  packs.manual = true;
  for (const { id } of [NORTH, CENTER]) {
    await app.regions.actions.download(id);
    app.regions.actions.pause(id);
  }
  packs.manual = false;
  await app.regions.actions.fetchMissing();
  await becomes(CENTER, 'ready');
  await becomes(RIVER, 'ready');
  assert.deepEqual([downloadOf(NORTH).status, state().readiness.state], ['paused', 'ready']);
});

test('regions that were given one name on two devices are told apart', async (t) => {
  const { state, change } = await openScene(t);
  await change(RIVER, { name: 'center' });
  const names = state().list.map(({ name }) => name.toLowerCase());
  assert.deepEqual(names, ['center', 'center (2)', 'north']);
});

import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { jobsDone } from '../../../backend/test/support/index.js';
import { writePbf } from '../../../dev/town/writePbf.mjs';
import { MAX_MAP_FILE_BYTES } from '../../../domain/routing/osm/mapFile.js';
import { filesUnder, when } from '../support/index.mjs';
import { at, backend, equipOrganization, loadTown, openDevice, settled, town } from './scene.mjs';

const { admin, member, regionIds } = await equipOrganization();
const [townId] = regionIds;

const stateOf = (app) => app.mapData.getState();

test('roads and addresses come with a region, outlast a restart and go with it', async (t) => {
  const app = await openDevice(t, member, [townId]);
  assert.deepEqual(
    regionIds.map((id) => filesUnder(app, `mapData/${id}`).length),
    [3, 0],
  );

  app.device.network.setConnected(false);
  await app.restart();
  await settled(app, 1);
  assert.deepEqual(
    [(await app.mapData.actions.graphs()).length, stateOf(app).addressFiles.length],
    [1, 1],
  );

  app.regions.actions.remove(townId);
  await when(app.mapData, ({ roadFiles }) => roadFiles.length === 0);
  assert.deepEqual([filesUnder(app, 'mapData/'), await app.mapData.actions.graphs()], [[], []]);
});

test('the old roads serve while newer ones do not fit, and are replaced when they do', async (t) => {
  const app = await openDevice(t, member, [townId]);
  const [old] = await app.mapData.actions.graphs();
  app.device.disk.freeBytes = 0;
  await loadTown(admin);
  assert.equal((await settled(app, 0)).problem, 'storage_full');
  assert.deepEqual(await app.mapData.actions.graphs(), [old]);

  app.device.disk.freeBytes = 1e9;
  await app.mapData.actions.fetchMissing();
  const editions = (await app.mapData.actions.graphs()).map(({ edition }) => edition);
  assert.deepEqual(editions, [app.records.actions.find('mapData', townId).edition]);
  assert.deepEqual(
    [filesUnder(app, 'mapData/').length, stateOf(app).readiness.problem],
    [3, undefined],
  );
});

test('a truncated or altered file is not ready, and is fetched again', async (t) => {
  const app = await openDevice(t, member, [townId]);
  const { files, network } = app.device;
  const [path] = stateOf(app).roadFiles;
  const whole = Buffer.from(files.entries.get(path));

  for (const damaged of [
    whole.subarray(0, 100),
    whole.map((byte, i) => (i === 900 ? ~byte : byte)),
  ]) {
    network.setConnected(false);
    files.entries.set(path, damaged);
    await app.restart();
    await app.mapData.actions.fetchMissing();
    assert.deepEqual(await app.mapData.actions.graphs(), []);
    await settled(app, 0);

    network.setConnected(true);
    await settled(app, 1);
    assert.equal((await app.mapData.actions.graphs()).length, 1);
  }
});

test('addresses that still parse after damage are not searched, and are fetched again', async (t) => {
  const app = await openDevice(t, member, [townId]);
  const { files } = app.device;
  const [path] = stateOf(app).addressFiles;
  const whole = await files.readText(path);
  await files.write(path, whole.replace('Mill', 'Mull'));
  app.search.actions.keepReady();
  await when(app.search, ({ books }) => books.length);
  assert.equal(await files.readText(path), whole);
});

test('a download that is cut off goes on when the connection returns', async (t) => {
  const app = await openDevice(t, member);
  const { network } = app.device;
  const { fetch } = network;
  network.fetch = (url, options) => {
    if (url.includes('/addresses')) Object.assign(network, { fetch }).setConnected(false);
    return fetch(url, options);
  };
  await app.regions.actions.download(townId);
  await when(app.mapData, ({ readiness }) => readiness.total === 1 && !readiness.busy);
  assert.deepEqual([stateOf(app).readiness.present, stateOf(app).addressFiles], [0, []]);
  network.setConnected(true);
  assert.equal((await settled(app, 1)).missingBytes, 0);
});

test('an admin’s file is judged before it is sent, and no copy of it stays', async (t) => {
  const app = await openDevice(t, admin);
  const { picker, network } = app.device;
  async function send(file) {
    picker.offer(file);
    await app.mapUpload.actions.send((await picker.pick({}))[0]);
  }

  const content = writePbf(town);
  await assert.rejects(send({ name: 'town.osm', content: '<osm/>' }), { code: 'map_file_type' });
  await assert.rejects(
    send({ name: 'europe.osm.pbf', content, sizeBytes: MAX_MAP_FILE_BYTES + 1 }),
    {
      code: 'map_file_too_large',
    },
  );
  assert.ok(!network.requests.some(({ url }) => url.includes('map-data')));

  await send({ name: 'Köln & Umland.osm.pbf', content });
  await jobsDone(backend);
  assert.equal((await admin.get('/admin/map-data')).body.extract.filename, 'Köln & Umland.osm.pbf');
  assert.deepEqual([filesUnder(app, 'extract/'), app.mapUpload.getState().sending], [[], null]);
});

/** An admin's device that has sent one part of an extract when its connection breaks. */
async function interruptUpload(t, name) {
  const app = await openDevice(t, admin);
  const { picker, network } = app.device;
  const { fetch } = network;
  network.fetch = (url, options) => {
    if (options.headers?.['Upload-Offset'] > 0)
      Object.assign(network, { fetch }).setConnected(false);
    return fetch(url, options);
  };
  const ballast = { id: 9999, ...at.A, tags: { note: randomBytes(90_000).toString('hex') } };
  picker.offer({ name, content: writePbf({ ...town, nodes: [...town.nodes, ballast] }) });
  await app.mapUpload.actions.send((await picker.pick({}))[0]);
  return app;
}

test('an extract goes on from where it broke off, also after a restart', async (t) => {
  const app = await interruptUpload(t, 'county.osm.pbf');
  const { network } = app.device;
  assert.equal(app.mapUpload.getState().sending.sentBytes, 64_000);
  await app.restart();
  network.requests.length = 0;
  network.setConnected(true);
  await when(app.mapUpload, ({ sending }) => !sending);
  await jobsDone(backend);
  assert.equal((await admin.get('/admin/map-data')).body.extract.filename, 'county.osm.pbf');
  assert.equal(network.requests.filter(({ method }) => method === 'PATCH').length, 1);
  assert.deepEqual(filesUnder(app, 'extract/'), []);
});

test('a waiting extract can be cancelled, and one that the device has lost is reported', async (t) => {
  const cancelled = await interruptUpload(t, 'wrong.osm.pbf');
  await cancelled.mapUpload.actions.cancel();
  await cancelled.restart();
  assert.deepEqual(cancelled.mapUpload.getState(), { sending: null, refused: null });
  assert.deepEqual(filesUnder(cancelled, 'extract/'), []);

  const app = await interruptUpload(t, 'lost.osm.pbf');
  await app.device.files.write(filesUnder(app, 'extract/')[0], 'cut short');
  app.device.network.setConnected(true);
  assert.deepEqual(await when(app.mapUpload, ({ refused }) => refused), {
    filename: 'lost.osm.pbf',
    problem: 'map_file_damaged',
  });
});

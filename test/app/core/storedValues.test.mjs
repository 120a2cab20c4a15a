import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { queueList } from '../../../src/services/lists/queueList.js';
import { decode, encode } from '../../../src/services/storage/formats.js';
import { loadPrefs } from '../../../src/services/storage/prefs.js';
import { STORED } from '../../../src/services/storage/schema.js';
import { createValues } from '../../../src/services/storage/values.js';
import { createFakeDevice } from '../../fakes/index.js';
import { when } from '../support/index.mjs';
import { FIRE, HYDRANT, importPlan, startStation, valuesOf } from './support.mjs';

const { open } = await startStation();

const save = (app, title) => app.records.actions.save('incidents', { ...FIRE, title });
const stored = (format, value) => JSON.stringify({ format, value });

/** Makes the app a later version, whose queue has one more format. Returns the way back. */
function raiseQueueFormat(t, migration = (edits) => edits) {
  const { entry } = STORED.queue;
  STORED.queue.entry = { ...entry, migrations: [...(entry.migrations ?? []), migration] };
  const rollBack = () => void (STORED.queue.entry = entry);
  t.after(rollBack);
  return rollBack;
}

const LENGTH = {
  shape: z.object({ metres: z.number() }),
  initial: null,
  migrations: [(text) => Number(text.trim()), (metres) => ({ metres })],
};

test('a value of each older format passes through the migrations that follow it', () => {
  for (const text of [stored(1, ' 7'), stored(2, 7), encode(LENGTH, { metres: 7 })])
    assert.deepEqual(decode(LENGTH, text), { value: { metres: 7 } });
  assert.throws(() => encode(LENGTH, { metres: '7' }), /metres is not valid/);
});

test('only a missing value reads as missing without an error', () => {
  assert.deepEqual(decode(LENGTH, null), { value: null });
  for (const format of [0, 1, 2, 2.5, 4, '3', undefined])
    assert.ok(decode(LENGTH, stored(format, { metres: 7 })).error, `format ${format}`);
  const text = fc.oneof(
    fc.string(),
    fc.json(),
    fc.tuple(fc.nat(4), fc.jsonValue()).map((pair) => stored(...pair)),
  );
  const isReadOrTold = (each) => {
    const { value, error } = decode(LENGTH, each);
    return error ? value === null : typeof value.metres === 'number';
  };
  fc.assert(fc.property(text, isReadOrTold), { seed: 4 });
});

test('a value that cannot be read is logged, and is replaced only once it is set aside', async (t) => {
  const { storage, disk } = createFakeDevice();
  const log = { error: t.mock.fn() };
  const newer = stored(99, { units: 'us' });
  await storage.setItem('settings', newer);
  const values = createValues({ storage, log });
  assert.deepEqual(await values.get('settings'), {});
  assert.match(log.error.mock.calls[0].arguments.join(), /settings.*format 99/);

  disk.freeBytes = 0;
  await assert.rejects(values.remove('settings'), { code: 'storage_full' });
  assert.equal(await storage.getItem('settings'), newer);
  disk.freeBytes = 1e6;
  await values.set('settings', { muted: true });
  assert.deepEqual(await values.get('settings'), { muted: true });
  assert.equal(await storage.getItem('settings.unread'), newer);
});

test('a queue of an older format is migrated once, and sent', async (t) => {
  const { app, org } = await open(t, 'commander');
  app.device.network.setConnected(false);
  await save(app, 'Old');
  const marked = ({ record, ...edit }) => ({
    ...edit,
    record: { ...record, title: `${record.title}!` },
  });
  raiseQueueFormat(t, (edits) => edits.map(marked));
  await app.restart();
  await save(app, 'New');
  await app.restart();
  app.device.network.setConnected(true);
  await app.syncNow();
  assert.deepEqual(valuesOf((await org.member.pull()).incidents), ['New', 'Old!']);
});

test('a later version’s queue and its files outlast a rollback and another account', async (t) => {
  const { app, org } = await open(t, 'admin');
  const { network, clock } = app.device;
  network.setConnected(false);
  const rollBack = raiseQueueFormat(t);
  await save(app, 'Later');
  await importPlan(app, 'Depot');
  await queueList(
    { device: app.device, saveList: app.records.actions.saveList },
    { collection: 'hydrants', filename: 'north.csv', items: [HYDRANT] },
  );

  rollBack();
  await app.restart();
  assert.equal(app.sync.getState().lostWork, true);
  await app.sync.actions.acknowledgeLoss();
  await app.restart();
  await save(app, 'Earlier');
  assert.deepEqual([app.sync.getState().lostWork, app.sync.getState().pending], [false, 1]);
  clock.advance(31 * 86_400_000);
  await app.restart();
  network.setConnected(true);
  await app.signIn(org.commander);
  await app.session.actions.signOut();

  raiseQueueFormat(t);
  await app.signIn(org.admin);
  await when(app.sync, ({ pending }) => pending === 0);
  const { incidents, documents, hydrants } = await org.member.pull();
  assert.deepEqual(valuesOf([...incidents, ...documents]), ['Depot', 'Earlier', 'Later']);
  assert.equal(hydrants.length, 1);
});

test('an entry of an unknown kind is told, and stops no other', async (t) => {
  const { app } = await open(t, 'commander');
  const { entries } = app.device.storage;
  app.device.network.setConnected(false);
  for (const title of ['Unknown', 'Known']) await save(app, title);
  const [key, text] = [...entries].find(([, each]) => each.includes('"Unknown"'));
  entries.set(key, text.replace('"incidents"', '"airships"'));
  await app.restart();
  assert.deepEqual([app.sync.getState().lostWork, app.sync.getState().pending], [true, 1]);
});

test('a wipe whose order cannot be read is finished, and spares the queue', async (t) => {
  const { app, org } = await open(t, 'commander');
  app.device.network.setConnected(false);
  await save(app, 'Unsent');
  app.device.storage.entries.set('wipe', '{"format":1,"val');
  await app.restart();
  assert.deepEqual(
    [app.session.getState().status, app.device.files.entries.size],
    ['signedOut', 0],
  );
  app.device.network.setConnected(true);
  await app.signIn(org.commander);
  assert.deepEqual(valuesOf((await org.member.pull()).incidents), ['Unsent']);
});

test('a preference that a full disk refused is stored once there is room again', async () => {
  const device = createFakeDevice();
  const load = () => loadPrefs({ device, log: { error() {} }, ownerId: 'crew' });
  const prefs = await load();
  device.disk.freeBytes = 0;
  assert.equal(await prefs.set('mapLayers', { radar: true }), false);
  device.disk.freeBytes = 1e9;
  await prefs.set('logShowsDrawing', false);
  assert.deepEqual((await load()).get('mapLayers'), { radar: true });
});

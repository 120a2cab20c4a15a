import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { syncStateOf } from '../../../src/services/sync/syncState.js';
import { intercept, openApp, when } from '../support/index.mjs';
import { FIRE, HYDRANT, startStation, valuesOf } from './support.mjs';

const { backend, open } = await startStation();
const save = (app, ...edit) => app.records.actions.save(...edit);
const entryKeys = (app) =>
  [...app.device.storage.entries.keys()].filter((key) => key.includes('/entry/'));
const refusal = (status, code) => Response.json({ error: { code } }, { status });

test('an offline edit shows at once, outlasts a restart and reaches a second device by itself', async (t) => {
  const { app, org } = await open(t, 'commander');
  const second = await openApp(t, { backend, as: org.member });
  app.device.network.setConnected(false);
  const saving = save(app, 'incidents', FIRE);
  assert.equal(app.records.getState().incidents[0].syncState, 'local');
  const { id } = await saving;
  await save(app, 'incidents', { id, keyword: 'F3' });
  await app.restart();
  assert.equal(app.sync.getState().pending, 1);

  app.device.network.setConnected(true);
  const arrived = await when(second.records, ({ incidents }) => incidents[0]);
  assert.deepEqual([arrived.title, arrived.keyword], [FIRE.title, 'F3']);
  await app.syncNow();
  assert.equal(syncStateOf(app.records.getState().incidents[0]), 'synced');
  assert.deepEqual(entryKeys(app), []);
});

test('edits whose replies were lost neither double nor conflict with their successors', async (t) => {
  const { app, org } = await open(t, 'commander');
  const mend = intercept(app, async ({ route }, send) => {
    const reply = await send();
    if (route === 'POST /sync') throw new Error('cut');
    return reply;
  });
  const { id } = await save(app, 'incidents', FIRE);
  assert.equal(await app.sync.actions.syncNow(), false);
  await app.restart();
  await save(app, 'incidents', { id, title: 'Second alarm' });
  mend();
  await app.syncNow();
  assert.deepEqual(valuesOf((await org.member.pull()).incidents), ['Second alarm']);
});

test('a refused edit blocks no other, keeps its reason over a restart, and can be retried', async (t) => {
  const { app, org } = await open(t, 'commander');
  const incidentId = randomUUID();
  await save(app, 'notes', { incidentId, text: 'Roof is open' });
  await save(app, 'incidents', FIRE);
  await app.syncNow();
  await app.restart();
  assert.equal(app.records.getState().notes[0].rejected.code, 'unknown_link');
  assert.equal((await org.member.pull()).incidents.length, 1);

  await org.admin.push({ incidents: [{ ...FIRE, id: incidentId }] });
  await app.sync.actions.retry(app.sync.getState().rejected);
  assert.deepEqual(valuesOf((await org.member.pull()).notes, 'text'), ['Roof is open']);
});

test('discarding a refused edit brings the server’s record back', async (t) => {
  const { app, org } = await open(t, 'commander');
  const { id } = await save(app, 'incidents', FIRE);
  await app.syncNow();
  app.device.network.setConnected(false);
  await save(app, 'incidents', { id, title: 'Too late' });
  await org.admin.patch(`/admin/users/${org.commander.user.id}`, { role: 'member' });
  app.device.network.setConnected(true);
  await when(app.session, ({ user }) => user.role === 'member');
  const refused = await when(app.sync, ({ rejected }) => rejected[0]);
  assert.equal(refused.rejected.code, 'forbidden');

  await app.sync.actions.discard([refused]);
  assert.deepEqual(valuesOf(app.records.getState().incidents), [FIRE.title]);
  await assert.rejects(save(app, 'incidents', FIRE), { code: 'forbidden' });
});

test('an edit that was sent while the question was open is not said to be discarded', async (t) => {
  const { app } = await open(t, 'commander');
  app.device.network.setConnected(false);
  await save(app, 'incidents', FIRE);
  const { waiting } = app.sync.getState();
  app.device.network.setConnected(true);
  await app.syncNow();
  await assert.rejects(app.sync.actions.discard(waiting), { code: 'sent_since' });
});

for (const [status, code, left] of [
  [413, 'too_large', 'rejected'],
  [500, 'server_error', 'waiting'],
]) {
  test(`one edit that makes its whole batch fail with ${status} holds no other back`, async (t) => {
    const { app, org } = await open(t, 'commander');
    intercept(app, ({ body }, send) =>
      body?.includes('Culprit') ? refusal(status, code) : send(),
    );
    const titles = ['A', 'Culprit', 'B', 'C', 'D'];
    await app.records.actions.saveMany(
      titles.map((title) => ({ ...FIRE, collection: 'incidents', title })),
    );
    await app.sync.actions.syncNow();
    assert.deepEqual(valuesOf((await org.member.pull()).incidents), ['A', 'B', 'C', 'D']);
    assert.deepEqual(
      app.sync.getState()[left].map(({ record }) => record.title),
      ['Culprit'],
    );
  });
}

test('on a full disk a save fails and is taken back, while earlier edits are still sent', async (t) => {
  const { app, org } = await open(t, 'commander');
  app.device.network.setConnected(false);
  const { id } = await save(app, 'incidents', FIRE);
  app.device.disk.freeBytes = 0;
  const saves = ['One', 'Two'].map((title) => save(app, 'incidents', { id, title }));
  await Promise.all(saves.map((saving) => assert.rejects(saving, { code: 'storage_full' })));
  assert.deepEqual(valuesOf(app.records.getState().incidents), [FIRE.title]);

  app.device.network.setConnected(true);
  await when(app.sync, ({ problem, pending }) => problem === 'storage_full' && pending === 0);
  const [sent] = (await org.admin.pull()).incidents;
  await org.admin.push({ incidents: [{ id, baseVersion: sent.version, title: 'Under control' }] });
  await when(app.records, ({ incidents }) => incidents[0].title === 'Under control');
  app.device.disk.freeBytes = 1e9;
  await app.syncNow();
  assert.deepEqual(entryKeys(app), []);
});

test('a large save is all or nothing when the app ends in the middle, and goes in batches', async (t) => {
  const { app, org } = await open(t, 'admin');
  const rows = times(1200, (ref) => ({ ...HYDRANT, collection: 'hydrants', ref: String(ref) }));
  const { storage } = app.device;
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    setItem(key, value).then(() => key.endsWith('002') && app.stop());
  await assert.rejects(app.records.actions.saveMany(rows));
  assert.equal(entryKeys(app).length, 2);
  storage.setItem = setItem;
  await app.restart();
  assert.deepEqual(app.records.getState().hydrants, []);

  await app.records.actions.saveMany(rows);
  await app.syncNow();
  assert.equal((await org.member.pull()).hydrants.length, 1200);
  const pushes = app.device.network.requests.filter(
    ({ method, url }) => method === 'POST' && url.endsWith('/sync'),
  );
  assert.ok(pushes.length >= 3);
});

test('of two edits of one field the newer stands, and the older is kept as a copy', async (t) => {
  const { app, org } = await open(t, 'commander');
  const { id } = await save(app, 'incidents', FIRE);
  await app.syncNow();
  app.device.network.setConnected(false);
  await save(app, 'incidents', { id, title: 'Older' });
  const other = await openApp(t, { backend, as: org.admin });
  await save(other, 'incidents', { id, title: 'Newer' });
  await other.syncNow();
  app.device.network.setConnected(true);
  await app.syncNow();

  const { incidents, conflicts } = app.records.getState();
  assert.deepEqual(valuesOf(incidents), ['Newer']);
  assert.deepEqual(
    conflicts.map((copy) => [copy.collection, copy.title, copy.conflictOf, copy.syncState]),
    [['incidents', 'Older', id, 'conflict']],
  );
});

test('a save that breaks its schema is refused before it is queued', async (t) => {
  const { app } = await open(t, 'commander');
  await assert.rejects(save(app, 'incidents', { ...FIRE, lat: 91 }), { code: 'invalid' });
  assert.equal(app.sync.getState().pending, 0);
});

test('a damaged entry is told until it is acknowledged, and costs no other edit', async (t) => {
  const { app } = await open(t, 'commander');
  const { network, storage } = app.device;
  network.setConnected(false);
  for (const title of ['Lost', 'Kept']) await save(app, 'incidents', { ...FIRE, title });
  const [key, text] = [...storage.entries].find(([, stored]) => stored.includes('"Lost"'));
  storage.entries.set(key, text.slice(0, -1));

  for (const [told, acknowledges] of [
    [true, false],
    [true, true],
    [false, false],
  ]) {
    await app.restart();
    assert.equal(app.sync.getState().lostWork, told);
    if (acknowledges) await app.sync.actions.acknowledgeLoss();
  }
  assert.deepEqual(
    app.sync.getState().waiting.map(({ record }) => record.title),
    ['Kept'],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveRecords } from '../../../backend/src/services/records.js';
import { COLLECTION_NAMES } from '../../../domain/collections.js';
import { sealed } from '../../../src/services/storage/sealedFiles.js';
import { FIRE, startStation, valuesOf } from '../core/support.mjs';
import { filesUnder, intercept, openApp, when } from '../support/index.mjs';

const LONG_AGO = '2020-01-01T00:00:00.000Z';
const CLOSED = { ...FIRE, status: 'closed', createdAt: LONG_AGO, closedAt: LONG_AGO };

const { backend, open } = await startStation();
const titles = (app) => valuesOf(app.records.getState().incidents);
const notes = (app) => valuesOf(app.records.getState().notes, 'text');

/** A commander's app in an organization with an open incident and two old ones, each with a note. */
async function withHistory(t) {
  const { app, org } = await open(t, 'commander');
  const save = (collection, list) => saveRecords(backend.context, org.admin.user, collection, list);
  const incidents = await save('incidents', [
    { ...CLOSED, title: 'Flood' },
    { ...CLOSED, title: 'Storm' },
    { ...FIRE, title: 'Barn', status: 'active' },
  ]);
  const [note] = await save(
    'notes',
    incidents.map(({ id, title }) => ({ incidentId: id, text: title })),
  );
  await app.syncNow();
  return { app, org, save, note, flood: incidents[0], barn: incidents[2] };
}

async function show(app, { id }) {
  const screen = new AbortController();
  await app.sync.actions.borrowIncident(id, screen.signal);
  return () => screen.abort();
}

/** Replaces the records on the device by a full pull, stored as release 1.0 stored it. */
async function storeAsReleased({ device }, pulled) {
  async function write(start, value) {
    const { bytes, seal } = await sealed(device, JSON.stringify(value));
    await device.files.write(`${start}${seal}.json`, bytes);
    return seal;
  }
  const seals = {};
  for (const name of COLLECTION_NAMES) seals[name] = [await write('records/', pulled[name])];
  await device.files.remove('vault/records');
  await write('vault/records/1-', {
    format: 1,
    value: { cursor: pulled.cursor, whole: true, seals },
  });
}

test('an old incident is on the device only while it is shown', async (t) => {
  const { app, org, flood } = await withHistory(t);
  assert.deepEqual([titles(app), notes(app)], [['Barn'], ['Barn']]);
  assert.equal((await org.member.pull()).notes.length, 3);

  const leave = await show(app, flood);
  await app.syncNow();
  assert.deepEqual(notes(app), ['Barn', 'Flood']);
  assert.ok(app.records.getState().events.some(({ incidentId }) => incidentId === flood.id));
  leave();
  await app.syncNow();
  assert.deepEqual([titles(app), notes(app)], [['Barn'], ['Barn']]);

  app.device.network.setConnected(false);
  await assert.rejects(show(app, flood), { code: 'offline' });
});

test('a reopened incident rings on other devices, with all that it held', async (t) => {
  const { app, org, flood } = await withHistory(t);
  const member = await openApp(t, { backend, as: org.member });
  const leave = await show(app, flood);
  await app.incident.actions.reopen(flood.id);
  leave();
  await when(member.alarms, ({ waiting }) => waiting.some(({ id }) => id === flood.id));
  await when(member.records, () => notes(member).includes('Flood'));
});

test('a device that was away for long learns that its incident was closed', async (t) => {
  const { app, save, barn } = await withHistory(t);
  app.incident.actions.activate(barn.id);
  app.device.network.setConnected(false);
  await save('incidents', [{ id: barn.id, status: 'closed', closedAt: LONG_AGO }]);
  const closed = when(app.records, ({ incidents }) => incidents[0]?.status === 'closed');
  app.device.network.setConnected(true);
  await Promise.all([closed, app.syncNow()]);
  assert.deepEqual([titles(app), app.prefs.get('activeIncidentId')], [[], null]);
});

test('an old incident with an open conflict is on every device until that is settled', async (t) => {
  const { app, org, save, note } = await withHistory(t);
  await save('notes', [{ id: note.id, text: 'Dyke holds' }]);
  await org.commander.push({
    notes: [{ id: note.id, baseVersion: note.version, text: 'Dyke gone', updatedAt: LONG_AGO }],
  });
  await app.syncNow();
  const [copy] = app.records.getState().conflicts;
  assert.deepEqual([titles(app), copy.text], [['Barn', 'Flood'], 'Dyke gone']);
  await save('notes', [{ id: copy.id, deleted: true }]);
  await when(app.records, ({ incidents }) => incidents.length === 1);
});

test('a late note on an old incident returns after a restore', async (t) => {
  const { app, org, flood } = await withHistory(t);
  const restore = await backend.dump(org.orgId);
  const leave = await show(app, flood);
  await app.records.actions.save('notes', { incidentId: flood.id, text: 'Late' });
  leave();
  await app.syncNow();
  app.device.network.setConnected(false);
  await restore();
  await app.restart();
  app.device.network.setConnected(true);
  await app.syncNow();
  assert.ok(valuesOf((await org.member.pull()).notes, 'text').includes('Late'));
});

test('a 1.0 device sheds its history once online, except what has unsent work', async (t) => {
  const { app, org, flood } = await withHistory(t);
  app.device.network.setConnected(false);
  await app.restart();
  await storeAsReleased(app, await org.member.pull());
  await app.restart();
  assert.deepEqual(notes(app), ['Barn', 'Flood', 'Storm']);
  await app.records.actions.save('notes', { incidentId: flood.id, text: 'Late' });

  const refusal = () => Response.json({ error: { code: 'forbidden' } }, { status: 403 });
  intercept(app, ({ route }, send) => (route === 'POST /sync' ? refusal() : send()));
  const { requests, setConnected } = app.device.network;
  requests.length = 0;
  setConnected(true);
  await app.syncNow();
  assert.ok(!requests.some(({ url }) => url.includes('streams=')), 'nothing is fetched again');
  setConnected(false);
  await app.restart();
  assert.deepEqual(notes(app), ['Barn', 'Flood', 'Late']);
  const stored = await Promise.all(
    filesUnder(app, 'records/').map((path) => app.device.files.readText(path)),
  );
  assert.doesNotMatch(stored.join(), /Storm/);
});

test('a 1.0 device returns the history that a restore has lost before it sheds any', async (t) => {
  const { app, org, save } = await withHistory(t);
  app.device.network.setConnected(false);
  const restore = await backend.dump(org.orgId);
  await save('incidents', [{ ...CLOSED, title: 'Hail' }]);
  await app.restart();
  await storeAsReleased(app, await org.member.pull());
  await restore();
  await app.restart();
  app.device.network.setConnected(true);
  await app.syncNow();
  assert.ok(valuesOf((await org.member.pull()).incidents).includes('Hail'));
  assert.ok(!titles(app).includes('Storm'));
});

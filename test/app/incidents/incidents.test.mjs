import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  clientOf,
  issueKey,
  makeOrganization,
  sharedBackend,
} from '../../../backend/test/support/index.js';
import { logOf } from '../../../domain/situation/log.js';
import { fetchReport, shareSituation } from '../../../src/services/incidents/incidentFiles.js';
import { openApp, when } from '../support/index.mjs';

const backend = await sharedBackend();

const FIRE = { title: 'Warehouse 100% / fire', lat: 48, lon: 9 };
const open = (t, as) => openApp(t, { backend, as });
const waiting = (app) => app.alarms.getState().waiting.map(({ title }) => title);

test('an alarm sounds and waits, over a restart too, and never switches the active incident', async (t) => {
  const { admin, commander } = await makeOrganization(backend);
  const app = await open(t, commander);
  const own = await app.incident.actions.create(FIRE);
  await app.syncNow();
  assert.equal(app.device.sound.alarms, 0);

  await clientOf(backend.url, await issueKey(admin, 'alarm')).post('/alarms', { keyword: 'H1' });
  const alarm = await when(app.alarms, (state) => state.waiting[0]);
  await app.syncNow();
  assert.equal(app.device.sound.alarms, 1);

  await app.restart();
  await app.syncNow();
  assert.deepEqual([waiting(app), app.incident.getState().active.id], [['H1'], own.id]);
  app.alarms.actions.acknowledge(alarm.id);
  await app.syncNow();
  await app.restart();
  await app.syncNow();
  assert.deepEqual(waiting(app), []);
});

test('closing ends the choice on every device, and reopening announces it without choosing it', async (t) => {
  const org = await makeOrganization(backend);
  const [commander, member] = [await open(t, org.commander), await open(t, org.member)];
  const { id } = await commander.incident.actions.create(FIRE);
  await when(member.alarms, (state) => state.waiting[0]);
  member.incident.actions.activate(id);
  assert.deepEqual(waiting(member), []);

  await commander.incident.actions.close(id);
  await when(member.incident, ({ active }) => !active);
  await commander.incident.actions.reopen(id);
  await when(member.alarms, (state) => state.waiting[0]);
  await commander.syncNow();
  assert.deepEqual([member.incident.getState().active, waiting(commander)], [null, []]);
});

test('offline, notes and the export work, and the report says what it needs', async (t) => {
  const app = await open(t, (await makeOrganization(backend)).commander);
  const reader = { language: 'en', units: 'metric' };
  app.device.network.setConnected(false);
  const incident = await app.incident.actions.create(FIRE);
  const log = () => logOf(app.records.getState(), incident.id).map(({ text }) => text);
  app.notepad.actions.type(incident.id, 'Gas is shut off');
  await app.notepad.actions.add(incident.id);
  await app.drafting.actions.place('engine', FIRE);
  assert.deepEqual(log(), ['Gas is shut off']);

  await shareSituation(app.device, app.records.getState(), incident);
  const [{ path }] = app.device.sharing.shared;
  assert.match(path, /\/\d{4}-\d\d-\d\d Warehouse 100 fire\.geojson$/);
  assert.equal(JSON.parse(await app.device.files.readText(path)).features.length, 2);
  await assert.rejects(fetchReport(app, incident, reader), { code: 'report_offline' });

  app.device.network.setConnected(true);
  await app.syncNow();
  const report = await fetchReport(app, incident, reader);
  assert.equal(
    Buffer.from(await app.device.files.read(report.path)).toString('latin1', 0, 5),
    '%PDF-',
  );
  assert.equal(log().filter((text) => text === 'Gas is shut off').length, 1);
});

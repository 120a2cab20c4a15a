import assert from 'node:assert/strict';
import { test } from 'node:test';
import at from 'lodash/at.js';
import { raiseAlarm } from '../../../backend/src/services/incidents/raiseAlarm.js';
import { pageTextsOf } from '../../../backend/test/support/pageTexts.js';
import { plumeContours, releaseOf } from '../../../domain/plume.js';
import { withUnlogged } from '../../../domain/situation/events.js';
import { logOf } from '../../../domain/situation/log.js';
import { follow } from '../../../src/services/sync/recordForms.js';
import { intercept, openApp, when } from '../support/index.mjs';
import { SAMPLES } from './samples.mjs';
import { FIRE, importPlan, startStation, valuesOf } from './support.mjs';

const MINUTE = 60_000;

const { backend, open } = await startStation();
const save = (app, ...edit) => app.records.actions.save(...edit);
const state = (app) => app.records.getState();
const cut = (app) => app.device.network.setConnected(false);

async function meet(...apps) {
  for (const app of [...apps, ...apps]) {
    app.device.network.setConnected(true);
    await app.syncNow();
  }
}

/** Two devices that work on one incident. */
async function openTwo(t) {
  const { app: one, org } = await open(t, 'admin');
  const other = await openApp(t, { backend, as: org.admin });
  const { id } = await one.incident.actions.create(FIRE);
  await meet(one, other);
  other.incident.actions.activate(id);
  return { one, other, org, id };
}

test('an incident that was closed elsewhere stays closed and silent, and its user is told', async (t) => {
  const { one, other, id } = await openTwo(t);
  cut(other);
  await one.incident.actions.close(id);
  await one.syncNow();
  await other.incident.actions.change(id, { keyword: 'F3' });
  await meet(other, one);

  for (const app of [one, other]) {
    assert.deepEqual(at(state(app).incidents[0], 'status', 'keyword'), ['closed', 'F3']);
    assert.deepEqual([state(app).conflicts, app.alarms.getState().waiting], [[], []]);
  }
  const told = [one, other].map((app) => app.incident.getState().closedElsewhere?.id);
  assert.deepEqual(told, [undefined, id]);
});

test('each offline step is logged at its own time', async (t) => {
  const { one, org, id } = await openTwo(t);
  const { add, change, remove } = one.situation.actions;
  cut(one);
  one.device.clock.advance(-10 * MINUTE);
  for (const label of ['Engine', 'Ambulance']) await add({ ...SAMPLES.symbols, label });
  one.device.clock.advance(3 * MINUTE);
  const [engine, ambulance] = state(one).symbols;
  await change(engine, { lat: 48.2 });
  await remove(ambulance);
  one.device.clock.advance(7 * MINUTE);
  await one.restart();
  assert.equal(one.sync.getState().pending, 2);

  const log = () => {
    const events = withUnlogged(state(one).events, one.records.actions.editsAbout(id));
    return logOf({ events }, id).slice(1);
  };
  const minuteOf = (entry) => Math.round((Date.parse(entry.at) - Date.parse(log()[0].at)) / MINUTE);
  for (const offline of [true, false]) {
    assert.deepEqual(
      log()
        .map((entry) => `${minuteOf(entry)} ${entry.action} ${entry.text}`)
        .sort(),
      ['0 added Ambulance', '0 added Engine', '3 moved Engine', '3 removed Ambulance'],
    );
    assert.ok(log().every(({ unlogged }) => Boolean(unlogged) === offline));
    await meet(one);
  }

  const pages = await pageTextsOf((await org.admin.get(`/incidents/${id}/report`)).body);
  const report = pages.join(' ').replace(/\s+/g, ' ');
  for (const { at: time, text, action } of log()) {
    const line = `${time.slice(11, 16)} ${org.admin.user.displayName} Engine “${text}” ${action.replace('removed', 'deleted')}`;
    assert.ok(report.includes(line), line);
  }
});

test('a waiting edit sends its own fields only, and shows the others as the server has them', async (t) => {
  const { one, other, id: incidentId } = await openTwo(t);
  const { id } = await save(one, 'plumes', { ...SAMPLES.plumes, incidentId });
  await meet(one, other);
  let sent;
  intercept(other, ({ route, body }, send) => {
    if (route !== 'POST /sync') return send();
    [sent] = JSON.parse(body).plumes;
    throw new Error('cut');
  });
  await save(other, 'plumes', { id, rateGs: 500 });
  await save(one, 'plumes', { id, windDirDeg: 90 });
  await one.syncNow();
  await when(other.records, ({ plumes }) => plumes[0].windDirDeg === 90);
  await other.sync.actions.syncNow();

  const merged = { ...SAMPLES.plumes, rateGs: 500, windDirDeg: 90 };
  assert.deepEqual(state(other).plumes[0].contours, plumeContours(releaseOf(merged)));
  assert.deepEqual(at(sent, 'rateGs', 'was.rateGs', 'windDirDeg', 'contours'), [
    500,
    10,
    undefined,
    undefined,
  ]);
});

test('a form follows the fields that it has not touched, and conflicts in those that it has', async (t) => {
  const { one, other } = await openTwo(t);
  const { id } = await save(one, 'regions', SAMPLES.regions);
  await meet(one, other);
  const [opened] = state(other).regions;
  const bbox = [9, 48, 9.2, 48.2];
  await save(one, 'regions', { id, bbox, name: 'Theirs' });
  await meet(one, other);

  const { seen, inputs, news } = follow({
    collection: 'regions',
    seen: opened,
    record: state(other).regions[0],
    typed: { name: 'Mine', bbox: opened.bbox },
    valuesOf: (region) => ({ name: region.name, bbox: region.bbox }),
  });
  assert.deepEqual([inputs, news], [{ bbox }, 'changed']);
  await save(other, 'regions', { id, name: 'Mine', seen });
  await meet(other, one);
  assert.deepEqual(at(state(one).regions[0], 'name', 'bbox'), ['Mine', bbox]);
  assert.deepEqual(valuesOf(state(one).conflicts, 'name'), ['Theirs']);
});

test('undo takes back neither a field that another has set since, nor the item under it', async (t) => {
  const { one, other } = await openTwo(t);
  const { add, change, undo } = one.situation.actions;
  await add(SAMPLES.symbols);
  await change(state(one).symbols[0], { rotationDeg: 90 });
  await change(state(one).symbols[0], { lat: 48.2 });
  await meet(one, other);
  await other.situation.actions.change(state(other).symbols[0], { lat: 48.3 });
  await meet(other, one);

  await assert.rejects(undo(), { code: 'changed_since' });
  await undo();
  await assert.rejects(undo(), { code: 'changed_since' });
  assert.deepEqual(at(state(one).symbols[0], 'lat', 'rotationDeg'), [48.3, 0]);
  await one.situation.actions.redo();
  assert.deepEqual(at(state(one).symbols[0], 'lat', 'rotationDeg'), [48.3, 90]);
});

test('a correction that dispatch overrules is kept, and its other corrections stand', async (t) => {
  const { app, org } = await open(t, 'commander');
  const call = { externalId: '7', keyword: 'F1', title: 'Barn', lat: 48, lon: 8 };
  const dispatch = (news) =>
    raiseAlarm(backend.context, { orgId: org.orgId }, { ...call, ...news });
  const { incidentId: id } = await dispatch();
  await dispatch({ keyword: 'F2' });
  await app.syncNow();
  await save(app, 'incidents', { id, keyword: 'F3', title: 'Stable' });
  await app.syncNow();
  await dispatch({ keyword: 'F1' });
  await app.syncNow();
  assert.deepEqual(at(state(app).incidents[0], 'keyword', 'title'), ['F1', 'Stable']);
  assert.deepEqual(valuesOf(state(app).conflicts, 'keyword'), ['F3']);
});

test('a document that was renamed offline stays deleted if that came later', async (t) => {
  const { one, other } = await openTwo(t);
  const { id } = await importPlan(one, 'Depot');
  await meet(one, other);
  cut(one);
  await save(one, 'documents', { id, title: 'Yard' });
  other.device.clock.advance(1000);
  await other.records.actions.remove('documents', id);
  await meet(other, one);
  assert.deepEqual([state(one).documents, valuesOf(state(one).conflicts)], [[], ['Yard']]);
});

test('a kind that the server passes over is refused, and the rest of the queue goes on', async (t) => {
  const { one, org, id: incidentId } = await openTwo(t);
  const { network } = one.device;
  const { fetch } = network;
  network.fetch = (url, request) =>
    fetch(url, { ...request, body: request.body?.replace('"notes":', '"sirens":') });
  await one.records.actions.saveMany(
    ['notes', 'symbols'].map((collection) => ({ ...SAMPLES[collection], collection, incidentId })),
  );
  await one.syncNow();
  const { rejected, pending } = one.sync.getState();
  assert.deepEqual([rejected[0].rejected.code, pending], ['unknown_collection', 0]);
  assert.equal((await org.member.pull()).symbols.length, 1);
});

test('a whole record in a 1.0 queue merges with what a 1.0 server stored meanwhile', async (t) => {
  const { one, other, org, id } = await openTwo(t);
  const [seen] = state(other).incidents;
  cut(other);
  await save(other, 'incidents', { id, keyword: 'F3' });
  const { entries } = other.device.storage;
  const key = [...entries.keys()].find((name) => name.includes('/entry/'));
  const record = { ...seen, keyword: 'F3', updatedAt: new Date(Date.now() + 5000).toISOString() };
  const value = [{ collection: 'incidents', editId: 1, baseVersion: seen.version, record }];
  entries.set(key, JSON.stringify({ format: 1, value }));
  await one.incident.actions.close(id);
  await one.syncNow();
  await backend.context.db.query(
    `UPDATE records SET lineage = lineage - 'writes' - 'origin' WHERE org_id = $1`,
    [org.orgId],
  );

  await other.restart();
  await meet(other, one);
  assert.deepEqual(at(state(one).incidents[0], 'status', 'keyword'), ['closed', 'F3']);
  assert.deepEqual(state(one).conflicts, []);
});

test('a delete that is undone offline makes no conflict with an edit in between', async (t) => {
  const { one, other } = await openTwo(t);
  await one.situation.actions.add(SAMPLES.symbols);
  await meet(one, other);
  cut(one);
  await other.situation.actions.change(state(other).symbols[0], { label: 'Engine 7' });
  one.device.clock.advance(1000);
  await one.situation.actions.remove(state(one).symbols[0]);
  await one.situation.actions.undo();
  await meet(other, one);
  assert.deepEqual(
    [valuesOf(state(one).symbols, 'label'), state(one).conflicts],
    [['Engine 7'], []],
  );
});

test('an edit of a record that the server lacks brings the whole record', async (t) => {
  const { one, org, id } = await openTwo(t);
  await backend.context.db.query('DELETE FROM records WHERE id = $1', [id]);
  await save(one, 'incidents', { id, keyword: 'F3' });
  await meet(one);
  const [incident] = (await org.member.pull()).incidents;
  assert.deepEqual(at(incident, 'title', 'keyword'), [FIRE.title, 'F3']);
});

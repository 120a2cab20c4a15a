import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { raiseAlarm } from '../../../backend/src/services/incidents/raiseAlarm.js';
import { until } from '../../../backend/test/support/index.js';
import { pageTextsOf } from '../../../backend/test/support/pageTexts.js';
import { describeEvent } from '../../../domain/situation/describe.js';
import { logOf } from '../../../domain/situation/log.js';
import { createText } from '../../../src/locales/index.js';
import { syncStateOf } from '../../../src/services/sync/syncState.js';
import { unitsAt } from '../../../src/stores/incidents/board.js';
import { FIRE, startStation } from '../core/support.mjs';
import { intercept, openApp, when } from '../support/index.mjs';

const { backend, open } = await startStation();
const text = createText({ language: 'en', units: 'metric' });

/** Two commanders' devices at one fire, in a brigade with one engine. */
async function scene(t) {
  const { org, app: one } = await open(t, 'commander');
  const engine = { id: randomUUID(), name: 'Engine 2', symbolCode: 'engine', crew: 9 };
  await org.admin.push({ vehicles: [engine] });
  const { id } = await one.incident.actions.create(FIRE);
  await one.syncNow();
  const two = await openApp(t, { backend, as: org.admin });
  two.incident.actions.activate(id);
  const connect = (on) => [one, two].forEach(({ device }) => device.network.setConnected(on));
  async function settle() {
    connect(true);
    for (const app of [one, two, one]) await app.syncNow();
  }
  const units = (app) => unitsAt(app.board.getState(), id);
  const lines = (app) => logOf(app.records.getState(), id).map((at) => describeEvent(at, text));
  return { org, one, two, id, engine, connect, settle, units, lines };
}

test('an order for a unit that has just been removed is refused', async (t) => {
  const { one, id, engine, units } = await scene(t);
  const { alert, remove, report } = one.board.actions;
  await alert(id, engine);
  const [unit] = units(one);
  await remove(unit);
  await assert.rejects(report(unit, { task: 'Roof' }), { code: 'not_found' });
});

test('two commanders who work on the same units offline get each once, with every time', async (t) => {
  const { org, one, two, id, engine, connect, settle, units, lines } = await scene(t);
  connect(false);
  await one.board.actions.alert(id, engine);
  await one.board.actions.report(units(one)[0], { status: 'onScene', strength: 6 });
  await one.board.actions.alertByName(id, 'Westend LF 10');
  assert.ok(lines(one).includes('Engine 2: On scene, 6 people'));
  await two.board.actions.alertByName(id, 'engine2');
  await two.board.actions.report(units(two)[0], { status: 'onTheWay', task: 'Rescue' });
  await two.board.actions.alertByName(id, 'westend lf10');
  await settle();

  for (const app of [one, two]) {
    assert.deepEqual(
      units(app).map(({ status, strength, task }) => [status, strength, task]),
      [
        ['onScene', 6, 'Rescue'],
        ['alerted', null, ''],
      ],
    );
    assert.deepEqual(Object.keys(units(app)[0].runs[0]).sort(), ['alerted', 'onScene', 'onTheWay']);
    assert.deepEqual(app.records.getState().conflicts, []);
    assert.deepEqual(app.board.getState().engaged, { [id]: true });
  }
  const read = async (what) => (await org.member.get(`/incidents/${id}/${what}`)).body;
  const rows = (await read('situation')).features.map(({ properties }) => properties);
  assert.equal(rows.find(({ layer }) => layer === 'unit').onSceneAt, units(one)[0].since);
  const report = (await pageTextsOf(await read('report'))).join('').replace(/\s/g, '');
  assert.match(report, /TaskEngine2.*\d\d:\d\d–6–Rescue/);
});

test('a device whose clock is an hour slow still has the last word, at the true time', async (t) => {
  const { one, two, id, engine, connect, settle, units } = await scene(t);
  await one.board.actions.alert(id, engine);
  await one.board.actions.report(units(one)[0], { sector: 'A' });
  await one.board.actions.takeCommand(id);
  await settle();
  connect(false);
  two.device.clock.now = () => Date.now() - 3600_000;
  await two.board.actions.report(units(two)[0], { sector: 'B', status: 'onScene' });
  const [{ after: handover }] = await two.board.actions.takeCommand(id);
  const stateOn = (app) => [units(app)[0].sector, app.board.getState().commands[id].id];
  assert.deepEqual(stateOn(two), ['B', handover.id]);
  await settle();
  assert.deepEqual(stateOn(one), ['B', handover.id]);
  assert.ok(units(one)[0].since >= units(one)[0].addedAt);
});

test('a commander who is replaced is told once, and not after the incident’s end', async (t) => {
  const { one, two, id, settle } = await scene(t);
  const told = () => [one, two].map(({ board }) => board.getState().relievedBy?.id);
  async function takeCommand(app) {
    const [{ after }] = await app.board.actions.takeCommand(id);
    await settle();
    return after.id;
  }
  await takeCommand(one);
  assert.deepEqual(told(), [undefined, undefined]);
  const second = await takeCommand(two);
  assert.deepEqual(told(), [second, undefined]);
  one.board.actions.acknowledgeRelief();
  assert.deepEqual(told(), [undefined, undefined]);
  const third = await takeCommand(one);
  assert.deepEqual(told(), [undefined, third]);
  await one.incident.actions.close(id);
  await settle();
  assert.deepEqual(told(), [undefined, undefined]);
});

test('undo takes a status back with its time, and a recalled unit keeps its first run', async (t) => {
  const { one, id, engine, settle, units, lines } = await scene(t);
  const { alert, report, remove } = one.board.actions;
  await alert(id, engine);
  await one.records.actions.undo(await report(units(one)[0], { status: 'onScene' }));
  await report(units(one)[0], { status: 'released' });
  assert.equal(one.board.getState().engaged[id], false);
  await alert(id, engine);
  await settle();
  assert.deepEqual(units(one)[0].runs.map(Object.keys), [['alerted', 'released'], ['alerted']]);
  assert.ok(lines(one).includes('Unit “Engine 2: On scene” deleted'));
  await remove(units(one)[0]);
  assert.deepEqual(units(one), []);
});

test('an urgent note sounds at its incident until dismissed, and its sender knows if it left', async (t) => {
  const { org, one, two, id, connect, settle } = await scene(t);
  const elsewhere = await openApp(t, { backend, as: org.member });
  const stateOfOwn = () => syncStateOf(one.notepad.getState().ownUrgent[0]);
  connect(false);
  await one.notepad.actions.add(id, { text: 'Gas is off' });
  await one.notepad.actions.add(id, { text: 'All crews out', urgent: true });
  assert.equal(stateOfOwn(), 'local');
  await settle();
  await elsewhere.syncNow();
  assert.equal(stateOfOwn(), 'synced');
  for (const app of [one, elsewhere]) assert.deepEqual(app.notepad.getState().urgent, []);
  assert.equal(one.notepad.getState().unread, 0);
  assert.equal(two.notepad.getState().unread, 2);

  await two.restart();
  assert.equal(two.device.sound.ringing, 'alarm');
  two.notepad.actions.dismiss(two.notepad.getState().urgent[0]);
  assert.equal(two.device.sound.ringing, null);
  await two.syncNow();
  await two.restart();
  assert.deepEqual(two.notepad.getState().urgent, []);
  assert.equal(two.notepad.getState().unread, 1);
});

test("dispatch's first message is no unread note, and a later one is", async (t) => {
  const { org, app } = await open(t, 'commander');
  async function unreadAfter(message) {
    const sender = { orgId: org.orgId, displayName: 'Dispatch' };
    const alarm = { externalId: '7', keyword: 'F3', lat: 48, lon: 8, message };
    const { incidentId } = await raiseAlarm(backend.context, sender, alarm);
    await app.syncNow();
    await when(app.records, ({ notes }) => notes.some((note) => note.text === message));
    app.incident.actions.activate(incidentId);
    return app.notepad.getState().unread;
  }
  assert.equal(await unreadAfter('Smoke from the roof'), 0);
  assert.equal(await unreadAfter('2 persons missing'), 1);
});

test('a device returns an incident with its number after a restore', async (t) => {
  const { org, app } = await open(t, 'commander');
  const restore = await backend.dump(org.orgId);
  await app.incident.actions.create(FIRE);
  await app.syncNow();
  await when(app.records, ({ incidents }) => incidents[0].number === 1);
  await restore();
  const returned = await until(async () => {
    await app.syncNow();
    return (await org.admin.pull()).incidents[0];
  });
  assert.equal(returned.number, 1);
});

test('an urgent note overtakes a push that hangs', async (t) => {
  const { one, two, id } = await scene(t);
  const hanging = new Promise((onHang) => {
    intercept(one, ({ route, body }, send) =>
      route === 'POST /sync' && String(body).includes('Gas is off')
        ? new Promise((release) => onHang({ release })).then(send)
        : send(),
    );
  });
  await one.notepad.actions.add(id, { text: 'Gas is off' });
  const { release } = await hanging;
  await one.notepad.actions.add(id, { text: 'All crews out', urgent: true });
  await when(two.notepad, ({ urgent }) => urgent.length > 0);
  assert.equal(two.notepad.getState().unread, 1);
  release();
});

test('the vehicle profile follows the vehicle that the device rides in', async (t) => {
  const { one, two, engine, settle } = await scene(t);
  one.ownVehicle.actions.choose(engine.id);
  await two.records.actions.save('vehicles', { id: engine.id, heightM: 3.9 });
  await settle();
  await two.records.actions.remove('vehicles', engine.id);
  await settle();
  assert.equal(one.settings.getState().vehicle.heightM, 3.9);
});

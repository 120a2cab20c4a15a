import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  clientOf,
  issueKey,
  makeOrganization,
  sharedBackend,
} from '../../../backend/test/support/index.js';
import { destination } from '../../../domain/geo.js';
import { locationOf } from '../../../domain/situation/incident.js';
import { sceneOf } from '../../../src/services/map/nearby.js';
import { createDutyStore, REST_AFTER_MS } from '../../../src/stores/incidents/duty.js';
import { createStore } from '../../../src/stores/store.js';
import { createFakeSystem } from '../../fakes/system.js';
import { openApp, when } from '../support/index.mjs';

const backend = await sharedBackend();

const HERE = { lat: 48, lon: 9 };

async function openStation(t) {
  const { admin, commander } = await makeOrganization(backend);
  const dispatch = clientOf(backend.url, await issueKey(admin, 'alarm'));
  const app = await openApp(t, { backend, as: commander });
  async function raise(alarm) {
    const { incidentId } = (await dispatch.post('/alarms', alarm)).body;
    return when(app.alarms, ({ waiting }) => waiting.find(({ id }) => id === incidentId));
  }
  return { app, dispatch, raise };
}

test('an update rings until it is answered, also for the active incident and a closed one', async (t) => {
  const { app, dispatch, raise } = await openStation(t);
  const alarm = { externalId: '1', keyword: 'F1', ...HERE };
  const { id } = await raise(alarm);
  assert.equal(app.device.sound.ringing, 'alarm');
  app.incident.actions.activate(id);
  await dispatch.post('/alarms', alarm);
  await app.syncNow();
  assert.equal(app.device.sound.ringing, null);

  await raise({ ...alarm, keyword: 'F3' });
  await app.incident.actions.change(id, { assigned: true });
  await app.restart();
  await app.syncNow();
  assert.deepEqual([app.device.sound.ringing, app.alarms.getState().updatedIds], ['alarm', [id]]);
  app.alarms.actions.acknowledge(id);
  assert.equal(app.device.sound.ringing, null);

  await app.incident.actions.close(id);
  await app.syncNow();
  const again = await raise({ ...alarm, keyword: 'F3' });
  assert.deepEqual([again.update.changed, app.device.sound.ringing], [['status'], 'alarm']);
});

test('a drill has its own sound, and yields to a real alarm', async (t) => {
  const { app, raise } = await openStation(t);
  const real = await raise({ keyword: 'F1' });
  await raise({ keyword: 'F2', drill: true });
  assert.deepEqual(
    [app.device.sound.ringing, app.alarms.getState().waiting[0].id],
    ['alarm', real.id],
  );
  app.alarms.actions.acknowledge(real.id);
  assert.equal(app.device.sound.ringing, 'drill');
});

test('on duty a device stays awake, dims when idle, and brightens for an alarm', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const device = createFakeSystem();
  const lifetime = new AbortController();
  const [settings, alarms] = [createStore({ onDuty: false }), createStore({ waiting: [] })];
  const [incident, guidance] = [createStore({ active: null }), createStore({ status: 'idle' })];
  createDutyStore({ device, signal: lifetime.signal, settings, alarms, incident, guidance });
  function awakeAndDimAfter(step) {
    step();
    t.mock.timers.tick(REST_AFTER_MS);
    return [device.keepAwake.held(), device.brightness.dimmed];
  }
  for (const [step, expected] of [
    [() => {}, [false, false]],
    [() => settings.setState({ onDuty: true }), [true, true]],
    [() => alarms.setState({ waiting: [{}] }), [true, false]],
    [() => alarms.setState({ waiting: [] }), [true, true]],
    [() => guidance.setState({ status: 'guiding' }), [true, false]],
    [() => guidance.setState({ status: 'idle' }), [true, true]],
    [() => device.appState.setActive(false), [true, false]],
    [() => device.appState.setActive(true), [true, true]],
    [() => lifetime.abort(), [false, false]],
  ])
    assert.deepEqual(awakeAndDimAfter(step), expected, String(step));
});

test('an object is the scene by its address, its name or a choice, and otherwise nearby', () => {
  const objects = [
    {
      id: 'works',
      name: 'Paint works',
      address: 'Mill Street 20, Upton',
      ...destination(HERE, 70, 90),
    },
  ];
  for (const [fields, isScene] of [
    [{ address: 'Mill Street 30, Upton' }, false],
    [{ address: 'Mill Street 20a' }, false],
    [{ address: 'Mill Street 30, opposite Paint works' }, false],
    [{ address: '' }, false],
    [{ address: '20 Mill St, 2nd floor, Upton' }, true],
    [{ address: 'Paint works, gate 2' }, true],
    [{ title: 'Paint works' }, true],
    [{ address: 'Mill Street 30', objectId: 'works' }, true],
    [{ address: 'Mill Street 20', objectId: 'none' }, false],
  ]) {
    const { object, nearby } = sceneOf(objects, { ...HERE, title: 'Fire', ...fields });
    assert.deepEqual(
      [object?.id, nearby.map(({ distanceM }) => Math.round(distanceM))],
      isScene ? ['works', []] : [undefined, [70]],
      JSON.stringify(fields),
    );
  }
});

test('setting a position keeps what dispatch said of the place', () => {
  const pin = { kind: 'pin', ...HERE, title: 'Mill Street 2' };
  const incident = { ...HERE, address: 'Gate 3, 2nd floor' };
  assert.equal(locationOf(pin, { ...incident, alarmed: true }).address, 'Gate 3, 2nd floor');
  assert.equal(locationOf(pin, incident).address, 'Mill Street 2');
});

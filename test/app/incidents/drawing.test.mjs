import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import { makeOrganization, startBackend } from '../../../backend/test/support/index.js';
import { movedBy, verticesOf } from '../../../domain/situation/shapes.js';
import { createIncidentStores } from '../../../src/stores/incidents/index.js';
import { openApp } from '../support/index.mjs';

const backend = await startBackend();
after(() => backend.close());
const org = await makeOrganization(backend);

const CORNERS = [
  { lat: 48, lon: 9 },
  { lat: 48, lon: 9.001 },
  { lat: 48.001, lon: 9.001 },
  { lat: 48.001, lon: 9 },
];
const [HERE, THERE] = CORNERS;

async function atIncident(t, id) {
  const app = await openApp(t, { backend, as: org.commander, areas: [createIncidentStores] });
  const { create, activate } = app.incident.getState();
  if (id) activate(id);
  else await create({ title: 'Fire', ...HERE });
  return { app, sketch: app.sketch.getState, situation: app.situation.getState };
}

test('undo takes back one vertex of a draft, then whole items', async (t) => {
  const { sketch, situation } = await atIncident(t);
  sketch().setMode('polygon');
  CORNERS.forEach(sketch().addVertex);
  await sketch().undo();
  await sketch().undo();
  await sketch().finish();
  assert.deepEqual([situation().items, sketch().draft.points.length], [[], 2]);

  await sketch().redo();
  await Promise.all([sketch().finish(), sketch().finish()]);
  assert.deepEqual(situation().items.map(verticesOf), [CORNERS.slice(0, 3)]);
  await sketch().drawCircle(HERE);
  await Promise.all([sketch().undo(), sketch().undo()]);
  assert.deepEqual(situation().items, []);
});

test('any run of edits is undone and redone state by state', async (t) => {
  const { app, sketch, situation } = await atIncident(t);
  app.device.network.setConnected(false);
  const picture = () =>
    sortBy(situation().items, 'id').map((item) => [
      item.id,
      verticesOf(item),
      item.label ?? item.text ?? null,
    ]);
  const edits = [
    () => sketch().place('engine', HERE),
    () => sketch().draw('arrow', CORNERS),
    (item) => situation().change(item, movedBy(item, HERE, THERE)),
    (item, step) => situation().change(item, { [item.kind ? 'text' : 'label']: `Step ${step}` }),
    (item) => situation().remove(item),
  ];
  const holds = async (picks) => {
    await app.incident.getState().create({ title: 'Fire', ...HERE });
    const pictures = [picture()];
    for (const [step, [edit, nth]] of picks.entries()) {
      const { items } = situation();
      await edits[items.length > 0 ? edit : 0](items[nth % items.length], step);
      pictures.push(picture());
    }
    for (const [go, expected] of [
      ['undo', pictures.toReversed()],
      ['redo', pictures],
    ]) {
      for (const wanted of expected.slice(1)) {
        await sketch()[go]();
        assert.deepEqual(picture(), wanted);
      }
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(fc.tuple(fc.nat(4), fc.nat())), holds), {
    seed: 5,
    numRuns: 30,
  });
});

test('undo leaves alone what another device changed on the same item', async (t) => {
  const one = await atIncident(t);
  await one.sketch().place('engine', HERE);
  await one.situation().change(one.situation().items[0], THERE);
  await one.app.syncNow();
  const other = await atIncident(t, one.situation().incidentId);
  await other.situation().change(other.situation().items[0], { label: 'Engine 7' });
  await other.app.syncNow();
  await one.app.syncNow();
  await one.sketch().undo();
  const [{ lon, label }] = one.situation().items;
  assert.deepEqual([lon, label], [HERE.lon, 'Engine 7']);
});

test('a draft and the history stay with their incident', async (t) => {
  const { app, sketch, situation } = await atIncident(t);
  const { incidentId } = situation();
  await sketch().place('engine', HERE);
  CORNERS.forEach(sketch().addVertex);
  await app.incident.getState().create({ title: 'Crash', ...THERE });
  await sketch().finish();
  await sketch().undo();
  assert.deepEqual(situation().items, []);

  app.incident.getState().activate(incidentId);
  await sketch().finish();
  assert.deepEqual(
    situation().items.map((item) => item.incidentId),
    [incidentId, incidentId],
  );
});

test('a numbered label counts on, and any other is used once', async (t) => {
  const { sketch, situation } = await atIncident(t);
  for (const label of ['Engine 09', undefined, 'Roof', undefined]) {
    if (label) sketch().choose({ label });
    await sketch().place('engine', HERE);
  }
  assert.deepEqual(
    situation()
      .items.map(({ label }) => label)
      .sort(),
    ['', 'Engine 09', 'Engine 10', 'Roof'],
  );
});

test('on a full disk the draft, the note and the active incident are all kept', async (t) => {
  const { app, sketch, situation } = await atIncident(t);
  const { incidentId } = situation();
  await app.syncNow();
  CORNERS.forEach(sketch().addVertex);
  app.notepad.getState().type(incidentId, 'Roof is unsafe');
  const { freeBytes } = app.device.disk;
  app.device.disk.freeBytes = 0;
  for (const work of [sketch().finish, app.notepad.getState().add, app.incident.getState().close]) {
    await assert.rejects(work(incidentId), { code: 'storage_full' });
  }
  assert.deepEqual([situation().items, situation().history.undo], [[], []]);

  app.device.disk.freeBytes = freeBytes;
  await sketch().finish();
  assert.deepEqual(situation().items.map(verticesOf), [CORNERS]);
  assert.equal(app.notepad.getState().drafts[incidentId], 'Roof is unsafe');
});

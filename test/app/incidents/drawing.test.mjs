import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import { makeOrganization, sharedBackend } from '../../../backend/test/support/index.js';
import { movedBy, verticesOf } from '../../../domain/situation/shapes.js';
import { openApp } from '../support/index.mjs';

const backend = await sharedBackend();
const org = await makeOrganization(backend);

const CORNERS = [
  { lat: 48, lon: 9 },
  { lat: 48, lon: 9.001 },
  { lat: 48.001, lon: 9.001 },
  { lat: 48.001, lon: 9 },
];
const [HERE, THERE] = CORNERS;

async function atIncident(t, id) {
  const app = await openApp(t, { backend, as: org.commander });
  const { create, activate } = app.incident.actions;
  if (id) activate(id);
  else await create({ title: 'Fire', ...HERE });
  return { app, drafting: app.drafting.actions, situation: app.situation.getState };
}

test('undo takes back one vertex of a draft, then whole items', async (t) => {
  const { app, drafting, situation } = await atIncident(t);
  drafting.setMode('polygon');
  CORNERS.forEach(drafting.addVertex);
  await drafting.undo();
  await drafting.undo();
  await drafting.finish();
  assert.deepEqual([situation().items, app.drafting.getState().draft.points.length], [[], 2]);

  await drafting.redo();
  await Promise.all([drafting.finish(), drafting.finish()]);
  assert.deepEqual(situation().items.map(verticesOf), [CORNERS.slice(0, 3)]);
  await drafting.drawCircle(HERE);
  await Promise.all([drafting.undo(), drafting.undo()]);
  assert.deepEqual(situation().items, []);
});

test('any run of edits is undone and redone state by state', async (t) => {
  const { app, drafting, situation } = await atIncident(t);
  app.device.network.setConnected(false);
  const picture = () =>
    sortBy(situation().items, 'id').map((item) => [
      item.id,
      verticesOf(item),
      item.label ?? item.text ?? null,
    ]);
  const edits = [
    () => drafting.place('engine', HERE),
    () => drafting.draw('arrow', CORNERS),
    (item) => app.situation.actions.change(item, movedBy(item, HERE, THERE)),
    (item, step) =>
      app.situation.actions.change(item, { [item.kind ? 'text' : 'label']: `Step ${step}` }),
    (item) => app.situation.actions.remove(item),
  ];
  const holds = async (picks) => {
    await app.incident.actions.create({ title: 'Fire', ...HERE });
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
        await drafting[go]();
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
  await one.drafting.place('engine', HERE);
  await one.app.situation.actions.change(one.situation().items[0], THERE);
  await one.app.syncNow();
  const other = await atIncident(t, one.situation().incidentId);
  await other.app.situation.actions.change(other.situation().items[0], { label: 'Engine 7' });
  await other.app.syncNow();
  await one.app.syncNow();
  await one.drafting.undo();
  const [{ lon, label }] = one.situation().items;
  assert.deepEqual([lon, label], [HERE.lon, 'Engine 7']);
});

test('a draft and the history stay with their incident', async (t) => {
  const { app, drafting, situation } = await atIncident(t);
  const { incidentId } = situation();
  await drafting.place('engine', HERE);
  CORNERS.forEach(drafting.addVertex);
  await app.incident.actions.create({ title: 'Crash', ...THERE });
  await drafting.finish();
  await drafting.undo();
  assert.deepEqual(situation().items, []);

  app.incident.actions.activate(incidentId);
  await drafting.finish();
  assert.deepEqual(
    situation().items.map((item) => item.incidentId),
    [incidentId, incidentId],
  );
});

test('a numbered label counts on, and any other is used once', async (t) => {
  const { drafting, situation } = await atIncident(t);
  for (const label of ['Engine 09', undefined, 'Roof', undefined]) {
    if (label) drafting.choose({ label });
    await drafting.place('engine', HERE);
  }
  assert.deepEqual(
    situation()
      .items.map(({ label }) => label)
      .sort(),
    ['', 'Engine 09', 'Engine 10', 'Roof'],
  );
});

test('a label counts on only among signs of its kind', async (t) => {
  const { drafting, situation } = await atIncident(t);
  drafting.choose({ label: 'TLF 1' });
  for (const code of ['engine', 'fire-large', 'engine']) await drafting.place(code, HERE);
  drafting.choose({ label: 'TLF 3' });
  await drafting.place('tanker', HERE);
  assert.deepEqual(
    situation()
      .items.map(({ symbolCode, label }) => `${symbolCode}: ${label}`)
      .sort(),
    ['engine: TLF 1', 'engine: TLF 2', 'fire-large: ', 'tanker: TLF 3'],
  );
});

test('undo brings a discarded shape back, in its turn', async (t) => {
  const { app, drafting, situation } = await atIncident(t);
  const counts = () => [situation().items.length, app.drafting.getState().draft.points.length];
  await drafting.drawCircle(HERE);
  drafting.setMode('polygon');
  CORNERS.forEach(drafting.addVertex);
  drafting.dropDraft();
  await drafting.undo();
  assert.deepEqual(counts(), [1, 4]);

  drafting.dropDraft();
  drafting.setMode('circle');
  await drafting.drawCircle(THERE);
  await drafting.undo();
  assert.deepEqual(counts(), [1, 0]);
  await drafting.undo();
  assert.deepEqual([...counts(), app.drafting.getState().mode], [1, 4, 'polygon']);
});

test('an unfinished shape outlasts a restart, and a finished one does not return', async (t) => {
  const { app, drafting } = await atIncident(t);
  drafting.setMode('polygon');
  CORNERS.slice(0, 3).forEach(drafting.addVertex);
  await app.syncNow();
  await app.restart();
  app.drafting.actions.addVertex(CORNERS[3]);
  await app.drafting.actions.finish();
  await app.syncNow();
  await app.restart();
  assert.deepEqual(
    app.situation.getState().items.map((item) => [item.kind, verticesOf(item)]),
    [['polygon', CORNERS]],
  );
  assert.deepEqual(app.drafting.getState().draft.points, []);
});

test('on a full disk the draft, the note and the active incident are all kept', async (t) => {
  const { app, drafting, situation } = await atIncident(t);
  const { incidentId } = situation();
  await app.syncNow();
  CORNERS.forEach(drafting.addVertex);
  app.notepad.actions.type(incidentId, 'Roof is unsafe');
  const { freeBytes } = app.device.disk;
  app.device.disk.freeBytes = 0;
  for (const work of [drafting.finish, app.notepad.actions.add, app.incident.actions.close]) {
    await assert.rejects(work(incidentId), { code: 'storage_full' });
  }
  assert.deepEqual([situation().items, situation().history.undo], [[], []]);

  app.device.disk.freeBytes = freeBytes;
  await drafting.finish();
  assert.deepEqual(situation().items.map(verticesOf), [CORNERS]);
  assert.equal(app.notepad.getState().drafts[incidentId], 'Roof is unsafe');
});

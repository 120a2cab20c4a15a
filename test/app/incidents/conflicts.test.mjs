import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeOrganization, sharedBackend } from '../../../backend/test/support/index.js';
import { geometryFor } from '../../../domain/situation/shapes.js';
import {
  mayKeepBoth,
  resolveConflict,
  sidesOf,
} from '../../../src/services/incidents/conflicts.js';
import { openApp } from '../support/index.mjs';

const backend = await sharedBackend();
const { commander } = await makeOrganization(backend);

const LINE = {
  kind: 'line',
  color: 'red',
  geometry: geometryFor('line', [
    { lat: 48, lon: 9 },
    { lat: 48.1, lon: 9 },
  ]),
};
const [BLUE, NAMED, DELETED] = [
  { color: 'blue' },
  { color: 'green', text: 'Hose' },
  { deleted: true },
];

const CASES = [
  [BLUE, NAMED, 'current', ['green Hose']],
  [BLUE, NAMED, 'copy', ['blue Hose']],
  [BLUE, NAMED, 'both', ['blue Hose', 'green Hose']],
  [BLUE, DELETED, 'current', []],
  [BLUE, DELETED, 'copy', ['blue']],
  [DELETED, NAMED, 'current', ['green Hose']],
  [DELETED, NAMED, 'copy', []],
];

for (const [older, newer, keep, left] of CASES) {
  test(`${Object.keys(older)} against a newer ${Object.keys(newer)}: keeping ${keep}, and undoing that`, async (t) => {
    const app = await openApp(t, { backend, as: commander });
    const { save, find } = app.records.actions;
    const incident = await save('incidents', { title: 'Fire', lat: 48, lon: 9 });
    const { id } = await save('drawings', { ...LINE, incidentId: incident.id });
    await app.syncNow();
    const baseVersion = find('drawings', id).version;
    await save('drawings', { id, ...newer });
    await app.syncNow();
    await commander.push({
      drawings: [
        { ...LINE, id, baseVersion, updatedAt: '2026-01-01T00:00:00Z', text: null, ...older },
      ],
    });
    await app.syncNow();

    const drawn = async () =>
      (await commander.pull()).drawings
        .filter((one) => one.incidentId === incident.id && !one.deleted && !one.conflictOf)
        .map(({ color, text }) => [color, text].join(' ').trim())
        .sort();
    const copies = () => app.records.getState().conflicts.filter((one) => one.conflictOf === id);
    const [copy] = copies();
    assert.equal(
      mayKeepBoth(copy, sidesOf(copy, find('drawings', id))),
      ![older, newer].includes(DELETED),
    );
    const before = await drawn();
    const steps = await resolveConflict(app.records.actions, copy, keep);
    await app.syncNow();

    assert.deepEqual([await drawn(), copies()], [left, []]);

    await app.records.actions.undo(steps);
    await app.syncNow();
    assert.deepEqual([await drawn(), copies().map((one) => one.id)], [before, [copy.id]]);
  });
}

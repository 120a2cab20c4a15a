import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aDrawing, minutesAgo } from '../../../backend/test/support/samples.js';
import { fieldsContract } from './fields.mjs';
import { openScene } from './scene.mjs';

const YEAR_MINUTES = 365 * 24 * 60;

export function conflictsContract(backend) {
  fieldsContract(backend);

  const older = { title: 'Older', updatedAt: minutesAgo(9) };
  const newer = { title: 'Newer', updatedAt: minutesAgo(5) };

  for (const [first, second] of [
    [older, newer],
    [newer, older],
  ]) {
    test(`the newer edit wins when "${first.title}" arrives first`, async () => {
      const { edit, state, titles, incident } = await openScene(backend);
      assert.equal((await edit(first)).status, 'applied');
      const { status, won, version } = await edit(second);
      assert.deepEqual([status, won], ['conflict', second === newer]);

      assert.deepEqual(await titles(), ['Newer', 'Older']);
      const { current, copies } = await state();
      assert.equal(current.version, version);
      assert.deepEqual([copies[0].conflictOf, copies[0].updatedAt], [incident.id, older.updatedAt]);
    });
  }

  test('two edits to the same effect are no conflict', async () => {
    const { edit, titles } = await openScene(backend);
    await edit(older);
    assert.equal((await edit({ ...newer, title: 'Older' })).status, 'applied');
    assert.deepEqual(await titles(), ['Older']);
  });

  test('two devices may close one incident, and the first time stands', async () => {
    const { edit, state } = await openScene(backend);
    for (const { updatedAt } of [older, newer]) {
      await edit({ status: 'closed', closedAt: updatedAt, updatedAt });
    }
    const { current, copies } = await state();
    assert.deepEqual([current.closedAt, copies], [older.updatedAt, []]);
  });

  test('an edit that loses to a delete is kept as a copy', async () => {
    const { edit, state } = await openScene(backend);
    await edit({ deleted: true, updatedAt: newer.updatedAt });
    await edit(older);
    const { current, copies } = await state();
    assert.deepEqual([current.deleted, copies[0].title], [true, 'Older']);
  });

  test('a delete that loses to an edit is kept as a copy that says so', async () => {
    const { edit, state } = await openScene(backend);
    await edit({ deleted: true, updatedAt: older.updatedAt });
    await edit(newer);
    const { current, copies } = await state();
    assert.deepEqual([current.deleted, current.title, copies[0].wasDelete], [false, 'Newer', true]);
  });

  test('a copy of an incident can be dismissed, but cannot become a second incident', async () => {
    const { edit, state, titles } = await openScene(backend);
    for (const fields of [newer, older]) await edit(fields);
    const [copy] = (await state()).copies;
    const doubled = await edit({ ...copy, baseVersion: copy.version, conflictOf: null });
    assert.deepEqual([doubled.reason, await titles()], ['invalid', ['Newer', 'Older']]);
    await edit({ ...copy, baseVersion: copy.version, deleted: true });
    assert.deepEqual(await titles(), ['Newer']);
  });

  test('a clock set far ahead does not win for ever', async () => {
    const { edit, titles } = await openScene(backend);
    await edit({ title: 'From the future', updatedAt: minutesAgo(-YEAR_MINUTES) });
    await edit({ title: 'A moment later', updatedAt: minutesAgo(-0.02) });
    assert.deepEqual(await titles(), ['A moment later', 'From the future']);
  });

  test('a device that tells its time is judged by when it really made the edit', async () => {
    const { edit, titles } = await openScene(backend);
    const skewed = (title, ago, skew) =>
      edit({ title, updatedAt: minutesAgo(ago - skew) }, { sentAt: minutesAgo(-skew) });
    await skewed('Right clock', 20, 0);
    await skewed('Fast clock', 30, YEAR_MINUTES);
    assert.deepEqual(await titles(), ['Right clock', 'Fast clock']);
    await skewed('Slow clock', 10, -YEAR_MINUTES);
    assert.deepEqual(await titles(), ['Slow clock', 'Fast clock', 'Right clock']);
  });

  test('work drawn offline still arrives after the incident was closed', async () => {
    const { edit, commander, incident } = await openScene(backend);
    await edit({ status: 'closed' });
    const drawing = aDrawing({ incidentId: incident.id, updatedAt: older.updatedAt });
    assert.equal((await commander.push({ drawings: [drawing] }))[0].status, 'applied');
    assert.equal((await commander.pull()).drawings[0].createdAt, older.updatedAt);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import at from 'lodash/at.js';
import { makeOrganization } from '../../../backend/test/support/index.js';
import { anIncident, minutesAgo } from '../../../backend/test/support/samples.js';
import { openScene } from './scene.mjs';

const returning = (record) => ({ ...record, baseVersion: record.version, recovered: true });
const authorsOf = (record) => at(record, 'createdBy', 'updatedBy', 'updatedByName', 'returnedBy');

export function restoreContract(backend) {
  /** The incident is edited twice after a dump, and then the dump is restored. */
  async function loseTwoEdits() {
    const scene = await openScene(backend);
    const dumped = await scene.commander.pull();
    const restore = await backend.dump(scene.commander.user.orgId);
    const lost = [];
    for (const title of ['First', 'Second']) {
      const baseVersion = (await scene.state()).current.version;
      await scene.edit({ title, baseVersion, updatedAt: minutesAgo(5) });
      lost.push((await scene.state()).current);
    }
    const { cursor } = await scene.commander.pull();
    await restore();
    return { ...scene, dumped, lost, cursor };
  }

  test('a device ahead of the dump is told so, however much is written since', async () => {
    const { commander, dumped, lost, cursor } = await loseTwoEdits();
    await commander.push({ incidents: Array.from({ length: 20 }, () => anIncident()) });

    for (const since of [cursor, `${dumped.cursor}&seen=${lost[0].version}`]) {
      const { reset, keptVersion, incidents } = await commander.pull(since);
      assert.deepEqual([reset, incidents.length], [true, 21]);
      assert.ok(dumped.incidents[0].version <= keptVersion && keptVersion < lost[0].version);
    }
    assert.equal((await commander.pull(dumped.cursor)).reset, undefined);
  });

  for (const order of [
    [0, 1, 1],
    [1, 0, 1],
  ]) {
    test(`lost versions returned in the order ${order} make no conflict`, async () => {
      const { edit, titles, lost } = await loseTwoEdits();
      for (const index of order) await edit(returning(lost[index]));
      assert.deepEqual(await titles(), ['Second']);
      await edit({ title: 'Queued meanwhile', baseVersion: lost[1].version });
      assert.deepEqual(await titles(), ['Queued meanwhile']);
    });
  }

  test('a returned record keeps its authors, and names who returned it until it is edited', async () => {
    const { admin, commander } = await makeOrganization(backend);
    const restore = await backend.dump(admin.user.orgId);
    const { id, ...fields } = anIncident();
    const read = async () => (await admin.pull()).incidents.find((one) => one.id === id);
    await commander.push({ incidents: [{ id, ...fields }] });
    const lost = await read();
    await restore();

    await admin.push({ incidents: [returning(lost)] });
    const back = await read();
    assert.deepEqual(authorsOf(back), [...authorsOf(lost).slice(0, 3), admin.user.id]);
    await admin.push({ incidents: [{ ...back, title: 'Edited', baseVersion: back.version }] });
    const { id: adminId, displayName } = admin.user;
    assert.deepEqual(authorsOf(await read()), [commander.user.id, adminId, displayName, undefined]);
  });

  test('a lost version and an edit made since the restore are both kept', async () => {
    const { edit, titles, lost } = await loseTwoEdits();
    await edit({ title: 'Since' });
    for (const index of [1, 0, 1]) await edit(returning(lost[index]));
    assert.deepEqual(await titles(), ['Since', 'Second']);
  });
}

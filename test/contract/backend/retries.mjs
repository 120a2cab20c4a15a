import assert from 'node:assert/strict';
import { test } from 'node:test';
import { minutesAgo } from '../../../backend/test/support/samples.js';
import { openScene } from './scene.mjs';

const TABLET = { deviceId: 'tablet' };

export function retriesContract(backend) {
  for (const [sender, numbering, envelope] of [
    ['a device', { editId: 1 }, TABLET],
    ['a script', {}, {}],
  ]) {
    test(`a repeat by ${sender} changes nothing, even after a later edit`, async () => {
      const { edit, commander } = await openScene(backend);
      const mine = { title: 'Mine', updatedAt: minutesAgo(5), ...numbering };
      const first = await edit(mine, envelope);
      await edit({ title: 'Later', address: 'Mill Street 3', baseVersion: first.version });

      const before = await commander.pull();
      assert.deepEqual(await edit(mine, envelope), first);
      assert.deepEqual(await commander.pull(), before);
    });

    test(`a repeated losing edit by ${sender} makes one copy`, async () => {
      const { edit, titles } = await openScene(backend);
      await edit({ title: 'Winner' });
      const mine = { title: 'Mine', updatedAt: minutesAgo(5), ...numbering };
      assert.deepEqual(await edit(mine, envelope), await edit(mine, envelope));
      assert.deepEqual(await titles(), ['Winner', 'Mine']);
    });
  }

  test("one device's successive edits do not conflict when a reply was lost", async () => {
    const { edit, titles } = await openScene(backend);
    await edit({ title: 'First', editId: 1 }, TABLET);
    const clockTurnedBack = { title: 'Second', editId: 2, updatedAt: minutesAgo(30) };
    assert.equal((await edit(clockTurnedBack, TABLET)).status, 'applied');
    assert.deepEqual(await titles(), ['Second']);
  });

  test('a stalled request that arrives after its successor changes nothing', async () => {
    const { edit, titles, incident } = await openScene(backend);
    await edit({ title: incident.title, editId: 2 }, TABLET);
    await edit({ title: 'Undone since', editId: 1 }, TABLET);
    assert.deepEqual(await titles(), [incident.title]);
  });

  test("a device's next edit still conflicts with what another wrote in between", async () => {
    const { edit, titles } = await openScene(backend);
    const first = await edit({ title: 'First', editId: 1, updatedAt: minutesAgo(9) }, TABLET);
    await edit({ title: 'Between', baseVersion: first.version, updatedAt: minutesAgo(5) });
    assert.equal((await edit({ title: 'Second', editId: 2 }, TABLET)).status, 'conflict');
    assert.deepEqual(await titles(), ['Second', 'Between']);
  });

  test("a device's later edit replaces its own losing copy", async () => {
    const { edit, titles } = await openScene(backend);
    await edit({ title: 'Theirs', updatedAt: minutesAgo(5) });
    await edit({ title: 'First', editId: 1, updatedAt: minutesAgo(9) }, TABLET);
    await edit({ title: 'Second', editId: 2, updatedAt: minutesAgo(8) }, TABLET);
    assert.deepEqual(await titles(), ['Theirs', 'Second']);
    await edit({ title: 'Third', editId: 3 }, TABLET);
    assert.deepEqual(await titles(), ['Third', 'Theirs']);
  });
}

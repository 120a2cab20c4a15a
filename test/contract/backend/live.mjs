import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listen, makeOrganization } from '../../../backend/test/support/index.js';
import { aHydrant } from '../../../backend/test/support/samples.js';

export function liveContract(backend) {
  async function join(t, { token }) {
    const line = listen(backend, token);
    t.after(line.close);
    return { ...line, greeting: await line.next() };
  }

  test("a connected device gets each commit of its organization, and no other's", async (t) => {
    const [ours, theirs] = [await makeOrganization(backend), await makeOrganization(backend)];
    const line = await join(t, ours.member);
    let { cursor } = await ours.member.pull();
    assert.deepEqual(line.greeting, { type: 'ready', cursor });

    for (const length of [1, 200]) {
      await theirs.admin.push({ hydrants: [aHydrant()] });
      await ours.admin.push({ hydrants: Array.from({ length }, () => aHydrant()) });
      const { hydrants, cursor: next } = await ours.member.pull(cursor);
      const expected = { type: 'changed', since: cursor, cursor: next, records: { hydrants } };
      assert.deepEqual(await line.next(), expected);
      cursor = next;
    }
  });

  test('a socket without a good token is closed', async (t) => {
    assert.deepEqual((await join(t, { token: 'made up' })).greeting, { closed: 4401 });
  });

  for (const [change, closed] of [
    [{ active: false }, 4403],
    [{ role: 'commander' }, 4401],
    [{ password: 'a new password' }, 4401],
  ]) {
    test(`a change of ${Object.keys(change)} closes the account's socket`, async (t) => {
      const { admin, member } = await makeOrganization(backend);
      const line = await join(t, member);
      await admin.patch(`/admin/users/${member.user.id}`, change);
      await admin.push({ hydrants: [aHydrant()] });
      assert.deepEqual(await line.next(), { closed });
    });
  }
}

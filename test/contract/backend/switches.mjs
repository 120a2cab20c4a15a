import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf } from './accounts.mjs';
import { openScene } from './scene.mjs';

export function switchesContract(createBackend) {
  async function sceneWith(name) {
    const backend = createBackend();
    const scene = await openScene(backend);
    backend.switches[name] = true;
    return { ...scene, switchOff: () => (backend.switches[name] = false) };
  }

  for (const [name, refusal] of [
    ['unauthorized', [401, 'unauthorized']],
    ['inactive', [403, 'account_inactive']],
  ]) {
    test(`${name} answers ${refusal[0]} until it is switched off`, async () => {
      const { commander, switchOff } = await sceneWith(name);
      assert.deepEqual(refusalOf(await commander.get('/auth/check')), refusal);
      switchOff();
      assert.equal((await commander.get('/auth/check')).status, 200);
    });
  }

  test('timeout keeps a request waiting until the caller gives up', async () => {
    const { commander } = await sceneWith('timeout');
    const patience = new AbortController();
    setImmediate(() => patience.abort());
    await assert.rejects(commander.get('/sync', { signal: patience.signal }), /aborted/);
  });

  test('conflict makes a pushed change lose', async () => {
    const { edit, titles } = await sceneWith('conflict');
    assert.equal((await edit({ title: 'Mine' })).won, false);
    assert.deepEqual(await titles(), ['Barn fire (changed elsewhere)', 'Mine']);
  });
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { signIn } from '../../../backend/test/support/client.js';
import { brokenPdf, uploadPath } from '../../support/documents.mjs';
import { weakenLink } from '../../support/weakLink.mjs';
import { ACCOUNT, openScene } from './scene.mjs';

// The in-memory backend opens no file, so random bytes serve as plans.
const [LARGE, SMALL] = [brokenPdf(2_000_000), brokenPdf(20_000)];
const PATIENCE_MS = 600_000;

async function openFileScene(t) {
  const scene = await openScene(t);
  const { app, time, backend } = scene;
  const admin = await time.run(signIn(backend, ACCOUNT.login, ACCOUNT.password));
  return {
    ...scene,
    connect() {
      const link = weakenLink(app.device.network, { kbit: 100, dropAfterMs: () => 90_000 });
      app.device.network.setConnected(true);
      return link;
    },

    /** These two start a transfer, and give the function that tells whether it has ended. */
    async down(bytes) {
      const { body } = await time.run(admin.post(uploadPath({ filename: 'Plan.pdf' }), bytes));
      const { entries } = app.device.files;
      return () => entries.get(`library/${body.id}.${body.fileId}.pdf`)?.equals(bytes);
    },
    async up(content) {
      app.device.picker.offer({ name: 'Plan.pdf', content });
      const [picked] = await app.device.picker.pick();
      const { id } = await time.run(app.libraryEdits.actions.importFile(picked, ''));
      const sha256 = await app.device.digest(content);
      return () => app.records.actions.find('documents', id).file?.sha256 === sha256;
    },
  };
}

for (const direction of ['down', 'up']) {
  test(`a 2 MB plan goes ${direction} through drops and restarts, with little repeated`, async (t) => {
    const scene = await openFileScene(t);
    const hasArrived = await scene[direction](LARGE);
    const { moved } = scene.connect();
    for (let restart = 0; restart < 2; restart++) {
      await scene.time.pass(60_000);
      await scene.time.run(scene.app.restart());
    }
    await scene.time.until(hasArrived, PATIENCE_MS);
    const ratio = (moved.up + moved.down) / LARGE.length;
    t.diagnostic(`${ratio.toFixed(2)} times its bytes`);
    assert.ok(ratio < 1.2);
  });

  test(`a small file goes ${direction} ahead of large ones that are under way`, async (t) => {
    const scene = await openFileScene(t);
    const large = [];
    for (let count = 0; count < 3; count++) large.push(await scene[direction](LARGE));
    scene.connect();
    await scene.time.pass(20_000);
    await scene.time.until(await scene[direction](SMALL), 20_000);
    assert.ok(large.every((hasArrived) => !hasArrived()));
  });
}

test('a long list goes up through drops', async (t) => {
  const { app, time, connect } = await openFileScene(t);
  const row = (at) => ({ id: randomUUID(), lat: 48 + at / 1000, lon: 7, name: `Hall ${at}` });
  const rows = times(800, (at) => ({ ...row(at), notes: 'x'.repeat(1900) }));
  await time.run(app.records.actions.saveList('objects', rows, 'objects.csv'));
  const { moved } = connect();
  await time.until(() => app.sync.getState().pending === 0, PATIENCE_MS);
  assert.deepEqual(app.sync.getState().rejected, []);
  assert.ok(moved.up < 1.2 * JSON.stringify(rows).length);
});

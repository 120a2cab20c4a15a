import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Problem } from '../../../domain/Problem.js';
import { hitsPath, pdfOf } from '../../support/documents.mjs';
import { when } from '../support/index.mjs';
import { allArrived, found, makeLibrary } from './support.mjs';

test("a device that never opened a plan finds the server's hits offline", async (t) => {
  const library = await makeLibrary(t);
  const app = await library.open('member');
  const bytes = await pdfOf(['Melder 4/07', 'Melder 14/07 und 14/08', 'Siehe 14/7']);
  const document = await library.upload({ filename: 'Depot.pdf' }, bytes);
  await allArrived(app, 1);
  const { body } = await library.member.get(hitsPath(document, '14/7'));
  assert.deepEqual(
    body.hits.map(({ page }) => page),
    [2, 3],
  );

  app.device.network.setConnected(false);
  await app.restart();
  await when(app.documentFiles, ({ copies }) => copies.get(document.id)?.textPath);
  assert.deepEqual(await app.documentSearch.actions.hitsOf(document, '14/7'), body);
  await found(app, '14/7');
  assert.deepEqual(await app.documentSearch.actions.hitsOf(document, '14/7'), body);

  // As when the keeper sweeps a text file that a newer one has replaced.
  const { mock } = t.mock.method(app.device.files, 'read');
  mock.mockImplementationOnce(() => Promise.reject(new Error('No such file')));
  assert.deepEqual(await app.documentSearch.actions.hitsOf(document, '14/7'), body);
});

test('a plan is ringed offline without being read or copied for each hit, and still opens on a full disk', async (t) => {
  const library = await makeLibrary(t);
  const app = await library.open('member');
  const bytes = await pdfOf(['Melder 4/07', 'Melder 14/07', 'Siehe 14/7']);
  const { id } = await library.upload({ filename: 'Depot.pdf' }, bytes);
  await when(app.documentFiles, ({ copies }) => copies.get(id)?.textPath);
  app.device.network.setConnected(false);
  const { files } = app.device;
  const { mark, unmark } = app.documentSearch.actions;

  const { mock } = t.mock.method(files, 'read');
  const marked = await mark(id, '14/7');
  assert.ok(mock.calls.every(({ arguments: [path] }) => !path.endsWith('.pdf')));
  assert.deepEqual(
    marked.stops.map(({ number, page }) => [number, page]),
    [
      [1, 2],
      [2, 3],
    ],
  );
  const copy = Buffer.from(await files.read(marked.path));
  assert.deepEqual(copy.subarray(0, bytes.length), bytes);
  const circles = copy.toString('latin1', bytes.length).match(/\/Circle[^\]]*/g);
  assert.deepEqual(
    circles.map((circle) => (circle.endsWith('[1.00 1.00 1.00') ? 'rim' : 'ring')),
    ['rim', 'ring', 'rim', 'ring'],
  );

  const copies = t.mock.method(files, 'copy').mock;
  const other = await mark(id, '4/7');
  assert.deepEqual(Buffer.from(await files.read(marked.path)), copy);
  await Promise.all([marked, other].map(unmark));
  for (const query of ['14/7', 'Melder', 'Siehe']) await mark(id, query, AbortSignal.abort());
  assert.deepEqual([copies.callCount(), (await files.list('scratch/rings')).length], [1, 2]);

  t.mock.method(files, 'append', () => Promise.reject(new Problem('storage_full')));
  assert.deepEqual(await mark(id, '14/7'), { ...marked, path: null });
  assert.deepEqual(await files.list('scratch'), []);
});

test('no ringed copy of a damaged plan outlasts its repair', async (t) => {
  const library = await makeLibrary(t);
  const app = await library.open('member');
  const bytes = await pdfOf(['Melder 14/07']);
  const { id } = await library.upload({ filename: 'Depot.pdf' }, bytes);
  const copyNow = () => app.documentFiles.getState().copies.get(id);
  await when(app.documentFiles, () => copyNow()?.textPath);
  const { files } = app.device;
  const { mark, unmark } = app.documentSearch.actions;

  files.entries.get(copyNow().path).fill(0, 0, 100);
  const [shown, spare] = [await mark(id, '14/7'), await mark(id, '14/7')];
  await unmark(spare);
  await app.documentFiles.actions.repair({ id });
  await when(app.documentFiles, () => copyNow()?.textPath);
  await unmark(shown);
  const { path } = await mark(id, '14/7');
  assert.deepEqual(Buffer.from(await files.read(path, { length: bytes.length })), bytes);
  assert.equal((await files.list('scratch/rings')).length, 1);
});

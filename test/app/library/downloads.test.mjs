import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../../../backend/test/support/index.js';
import { CHUNK_BYTES } from '../../../domain/blobs.js';
import { UNDO_MS } from '../../../src/stores/library/documentFiles.js';
import { lockedPdf, pdfOf } from '../../support/documents.mjs';
import { filesUnder, intercept, when } from '../support/index.mjs';
import { allArrived, copyOf, found, makeLibrary, search } from './support.mjs';

/** Lets `decide(range)` hold up or fail each request for a document. */
const holdDocuments = (app, decide) =>
  intercept(app, async ({ route, headers, signal }, send) => {
    if (route.startsWith('GET /documents/')) await decide(headers.Range, signal);
    return send();
  });

const hang = (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));

test('documents arrive by themselves, and are searched after a restart offline', async (t) => {
  const library = await makeLibrary(t);
  const app = await library.open('member');
  for (let hall = 1; hall <= 9; hall++) {
    await library.upload(
      { filename: `Hall ${hall}.pdf` },
      await pdfOf([
        'Gas bottles stand far away from every single water valve',
        `The gas valve V${hall} is here`,
      ]),
    );
    await found(app, `v${hall}`);
  }
  await allArrived(app, 9);
  assert.ok(filesUnder(app, 'library-index/').length < 9, 'small segments are merged');

  app.device.network.setConnected(false);
  await app.restart();
  assert.deepEqual((await found(app, 'v7')).pages, [2]);
  const { results, finders } = search(app, 'gas valve');
  const { page, runs } = await app.documentSearch.actions.bestSnippet(results[0], finders);
  assert.deepEqual([results.length, page, runs[1]], [9, 2, { text: 'gas valve', hit: true }]);
});

test('the old copy serves until the new one is whole, which resumes after a kill', async (t) => {
  const library = await makeLibrary(t);
  const [old, newer] = [await pdfOf(['Solvent store']), await lockedPdf(CHUNK_BYTES + 500)];
  const document = await library.upload({ filename: 'Depot.pdf' }, old);
  const app = await library.open('member');
  await allArrived(app, 1);

  const release = holdDocuments(
    app,
    (range, signal) => range.startsWith('bytes=0-') || hang(signal),
  );
  await library.upload({ filename: 'Depot.pdf', id: document.id }, newer);
  await until(() =>
    filesUnder(app, 'parts/').some(
      (path) => app.device.files.entries.get(path).length === CHUNK_BYTES,
    ),
  );
  await app.documentFiles.actions.need(app.records.getState().documents[0]);
  assert.equal(copyOf(app, document).outdated, true);
  assert.deepEqual(app.device.files.entries.get(copyOf(app, document).path), old);
  assert.equal(app.documentFiles.getState().readiness.present, 0);
  await found(app, 'solvent');

  release();
  // Room for the rest and a tenth, but not for the whole file again.
  app.device.disk.freeBytes = 1_000_000;
  const ranges = [];
  holdDocuments(app, (range) => ranges.push(range));
  await app.restart();
  await until(() => ranges.length > 0 && filesUnder(app, 'library/').length === 1);
  await allArrived(app, 1);
  assert.deepEqual(ranges, [`bytes=${CHUNK_BYTES}-${newer.length - 1}`]);
  assert.ok(app.device.files.entries.get(copyOf(app, document).path).equals(newer));
  await until(() => search(app, 'solvent').results.length === 0);
});

test('low storage is reported, and the download follows when there is room', async (t) => {
  const library = await makeLibrary(t);
  const app = await library.open('member');
  app.device.disk.freeBytes = 5400;
  await library.upload({ filename: 'Depot.pdf' }, await lockedPdf(5000));
  const readiness = await when(
    app.documentFiles,
    (files) => files.readiness.problem && files.readiness,
  );
  assert.deepEqual(
    [readiness.problem, readiness.present, readiness.missingBytes],
    ['storage_full', 0, 5000],
  );

  app.device.disk.freeBytes = 1e9;
  await allArrived(app, 1);
  assert.equal(app.documentFiles.getState().readiness.problem, undefined);
});

test('damaged files never count as ready and come again; deleted ones go', async (t) => {
  const library = await makeLibrary(t);
  const bytes = await pdfOf(['Solvent store']);
  const document = await library.upload({ filename: 'Depot.pdf' }, bytes);
  const app = await library.open('member');
  const { entries } = app.device.files;
  await Promise.all([allArrived(app, 1), found(app, 'solvent')]);

  app.device.network.setConnected(false);
  for (const path of filesUnder(app, 'library'))
    entries.set(path, entries.get(path).subarray(0, 20));
  await app.restart();
  assert.equal(
    (await when(app.documentFiles, (files) => files.scanned && files)).readiness.present,
    0,
  );
  app.device.network.setConnected(true);
  await Promise.all([allArrived(app, 1), found(app, 'solvent')]);

  const { path } = copyOf(app, document);
  entries.get(path).fill(0);
  await app.documentFiles.actions.repair(app.records.getState().documents[0]);
  await until(() => entries.get(path)?.equals(bytes));

  await library.admin.push({
    documents: [{ id: document.id, baseVersion: document.version, deleted: true }],
  });
  await allArrived(app, 0);
  assert.equal(filesUnder(app, 'library/').length, 3);
  app.device.clock.advance(UNDO_MS);
  await app.documentFiles.actions.fetchMissing();
  await until(() => filesUnder(app, 'library').length === 0);
});

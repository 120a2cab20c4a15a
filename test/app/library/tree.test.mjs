import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';
import pickBy from 'lodash/pickBy.js';
import { CHUNK_BYTES } from '../../../domain/blobs.js';
import { importPicked } from '../../../src/services/library/importPicked.js';
import { zipOf } from '../../fakes/listFiles.js';
import { lockedPdf, pdfOf } from '../../support/documents.mjs';
import { filesUnder, when } from '../support/index.mjs';
import { allArrived, makeLibrary } from './support.mjs';

const [mill, hall, barn, newer] = await Promise.all(
  ['Mill', 'Hall', 'Barn', 'Mall'].map((text) => pdfOf([text])),
);
const FILES = { 'Mühle/Plan.pdf': mill, 'Hall/Plan.pdf': hall, 'Barn.pdf': barn };

async function ended(app) {
  await when(app.treeImport, ({ job }) => job.outcome ?? job.error);
  const { outcome, error } = app.treeImport.getState().job;
  return { ...outcome, counts: pickBy(outcome?.counts), error };
}

async function bring(app, files, address) {
  app.device.picker.offerFolder('Pläne', files, address);
  await app.treeImport.actions.pickFolder('');
  return ended(app);
}

async function startArchive(app, name, content) {
  app.device.picker.offer({ name, content });
  const { archive } = await importPicked(await app.device.picker.pick());
  await app.treeImport.actions.takeArchive(archive, '');
}

const pathsOf = ({ documents }) =>
  documents.map(({ folder, title }) => `${folder}/${title}`).sort();
const from = (app, path) =>
  app.records.getState().documents.find(({ importedAs }) => importedAs === `Pläne/${path}`);

test('a tree that comes again changes only what changed, and keeps the links', async (t) => {
  const library = await makeLibrary(t);
  const app = await library.open('admin');
  const files = { ...FILES, 'Large.pdf': await lockedPdf(CHUNK_BYTES + 5000) };
  const litter = {
    'Hall/Thumbs.db': 'x',
    '.git/HEAD': 'x',
    '~$a.docx': 'x',
    'a.docx': 'x',
    'b.pdf': '',
  };
  app.device.network.setConnected(false);
  const first = await bring(app, { ...files, ...litter });
  assert.deepEqual(
    [first.counts, first.refused.map(({ path, error }) => `${path} ${error.code}`)],
    [{ added: 4 }, ['a.docx unsupported_type', 'b.pdf file_empty']],
  );
  assert.deepEqual((await bring(app, files)).counts, { unchanged: 4 });
  const documentIds = ['Mühle/Plan.pdf', 'Hall/Plan.pdf'].map((path) => from(app, path).id);
  await app.records.actions.save('objects', { name: 'Mill', lat: 1, lon: 2, documentIds });
  await app.libraryEdits.actions.renameDocument(documentIds[0], 'Ground floor');
  app.device.network.setConnected(true);
  await allArrived(app, 4);
  await app.syncNow();

  const asMacWrites = Object.entries(files).map(([path, bytes]) => [
    `Pläne/${path}`.normalize('NFD'),
    bytes,
  ]);
  const before = app.records.getState().documents;
  await startArchive(app, 'Archive.zip', zipOf(Object.fromEntries(asMacWrites)));
  assert.deepEqual((await ended(app)).counts, { unchanged: 4 });
  assert.equal(app.records.getState().documents, before);

  const next = await bring(app, {
    'Mühle/Plan.pdf': newer,
    'Town hall/EG.pdf': hall,
    'Barn.pdf': barn,
  });
  assert.deepEqual(
    [next.counts, next.goneIds],
    [{ replaced: 1, moved: 1, unchanged: 1 }, [from(app, 'Large.pdf').id]],
  );
  await allArrived(app, 4);
  await app.syncNow();
  const pulled = await library.member.pull();
  assert.deepEqual(pathsOf(pulled), [
    'Pläne/Barn',
    'Pläne/Large',
    'Pläne/Mühle/Ground floor',
    'Pläne/Town hall/EG',
  ]);
  assert.deepEqual(pulled.objects[0].documentIds, documentIds);

  const stale = await bring(app, { 'Mühle/Plan.pdf': mill });
  assert.equal(stale.refused[0].error.code, 'file_outdated');
});

/** Lets the import take one file, and ends the app while it copies the second. */
async function restartMidway(app, start) {
  const { files } = app.device;
  const { append } = files;
  const stuck = new Promise((reached) => {
    files.append = (...args) =>
      app.records.getState().documents.length ? new Promise(() => reached()) : append(...args);
  });
  app.device.network.setConnected(false);
  await start();
  await stuck;
  files.append = append;
  await app.restart();
}

const startFolder = (address) => (app) => {
  app.device.picker.offerFolder('Pläne', FILES, address);
  return app.treeImport.actions.pickFolder('');
};

for (const [source, start, asksAgain] of [
  ['a ZIP', (app) => startArchive(app, 'Pläne (2).zip', zipOf(FILES))],
  ['a folder', startFolder('content://plans')],
  ['a folder that must be chosen again', startFolder(), true],
]) {
  test(`after a restart, ${source} is imported to its end and nothing twice`, async (t) => {
    const library = await makeLibrary(t);
    const app = await library.open('admin');
    await restartMidway(app, () => start(app));
    if (asksAgain) {
      assert.equal((await ended(app)).error.code, 'tree_out_of_reach');
      await app.treeImport.actions.resume();
    }
    assert.deepEqual((await ended(app)).counts, { added: 2, unchanged: 1 });
    app.device.network.setConnected(true);
    await allArrived(app, 3);
    assert.deepEqual(pathsOf(await library.member.pull()), [
      'Pläne/Barn',
      'Pläne/Hall/Plan',
      'Pläne/Mühle/Plan',
    ]);
    assert.deepEqual(filesUnder(app, 'tree/'), []);
  });
}

test('a damaged file of a ZIP is refused alone, and no path leads out of the tree', async (t) => {
  const app = await (await makeLibrary(t)).open('admin');
  const zip = Buffer.from(zipOf({ 'a.pdf': mill, '../../b.pdf': hall }));
  zip[zip.indexOf('PK\x01\x02') + 16] ^= 1;
  await startArchive(app, 'Plans.zip', zip);
  assert.equal((await ended(app)).refused[0].error.code, 'archive_damaged');
  assert.deepEqual(
    [pathsOf(app.records.getState()), filesUnder(app, 'scratch/')],
    [['Plans/b'], []],
  );
});

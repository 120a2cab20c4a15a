import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from '../../../backend/test/support/index.js';
import { festivalLayer } from '../../../dev/demo/library/festivalLayer.mjs';
import { buildTree } from '../../../domain/library/tree.js';
import { documentLayer } from '../../../src/services/library/documentLayer.js';
import { importPicked } from '../../../src/services/library/importPicked.js';
import { brokenPdf, lockedPdf, pdfOf } from '../../support/documents.mjs';
import { assertValidLayer } from '../../support/styleSpec.mjs';
import { filesUnder, when } from '../support/index.mjs';
import { allArrived, found, makeLibrary } from './support.mjs';

const treeOf = ({ records }) => buildTree(records.getState().documents, records.getState().folders);

async function importFiles(app, files, { purpose = 'layer', namesakes = 'replace' } = {}) {
  app.device.picker.offer(...files);
  const picks = await app.device.picker.pick({ multiple: true });
  const ask = { purposeOf: async () => purpose, aboutNamesakes: async () => namesakes };
  return importPicked(picks, treeOf(app).get(''), app.libraryEdits.actions, ask);
}

test('a file imported, linked, replaced and renamed offline arrives as one document', async (t) => {
  const library = await makeLibrary(t);
  const app = await library.open('admin');
  app.device.network.setConnected(false);
  await importFiles(app, [{ name: 'Depot.pdf', content: await pdfOf(['Draft']) }]);
  const [{ id }] = app.records.getState().documents;
  await app.records.actions.save('objects', { name: 'Depot', lat: 1, lon: 2, documentIds: [id] });
  const final = await pdfOf(['Solvent store']);
  await importFiles(app, [{ name: 'Depot.pdf', content: final }]);
  await app.libraryEdits.actions.renameDocument(id, 'Depot, ground floor');

  await app.restart();
  app.device.network.setConnected(true);
  await allArrived(app, 1);
  const { documents, objects } = await library.member.pull();
  assert.deepEqual(
    [documents.map(({ title }) => title), objects[0].documentIds],
    [['Depot, ground floor'], [id]],
  );
  assert.equal((await found(await library.open('member'), 'solvent')).document.id, id);
  const fetchedBack = app.device.network.requests.some(({ url }) =>
    url.endsWith(documents[0].remoteKey),
  );
  assert.equal(fetchedBack, false);

  await importFiles(app, [{ name: 'Depot, ground floor.pdf', content: final }]);
  await when(app.records, ({ documents: [{ remoteKey }] }) => remoteKey === documents[0].remoteKey);
  await until(() => filesUnder(app, 'library/').length === 3);
});

test('bad files are named and dropped, and stop no others', async (t) => {
  const app = await (await makeLibrary(t)).open('admin');
  const { imported, refused, list } = await importFiles(app, [
    { name: 'atlas.pdf', content: '', sizeBytes: 150_000_000 },
    { name: 'north.csv', content: 'lat,lon,kind' },
    { name: 'south.csv', content: 'lat,lon,kind' },
    { name: 'cut.geojson', content: '{"type":"FeatureCollection","fea' },
    { name: 'good.pdf', content: await lockedPdf(5000) },
  ]);
  assert.deepEqual([imported, list.picked.name, list.collection], [1, 'north.csv', undefined]);
  assert.deepEqual(
    refused.map(({ error }) => error.code),
    ['file_too_large', 'one_list_at_a_time', 'layer_damaged'],
  );
  assert.deepEqual(app.device.picker.discarded, ['atlas.pdf', 'south.csv', 'cut.geojson']);
  await allArrived(app, 1);

  // Room for the file, but none for its entry in the queue.
  app.device.storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  const full = await importFiles(app, [{ name: 'small.pdf', content: brokenPdf(50) }]);
  assert.equal(full.refused[0].error.code, 'storage_full');
  assert.deepEqual([treeOf(app).get('').total, filesUnder(app, 'library/').length], [1, 1]);
  await assert.rejects(async () => app.shelf.actions.toggleFavourite('any'), {
    code: 'storage_full',
  });
  assert.deepEqual(app.shelf.getState().favouriteIds, []);
});

test('an emptied folder stays, and a deleted one comes back with undo', async (t) => {
  const library = await makeLibrary(t);
  const { id } = await library.upload(
    { filename: 'Depot.pdf', folder: 'Plans/North' },
    await lockedPdf(5000),
  );
  const [app, other] = [await library.open('admin'), await library.open('commander')];
  const edits = app.libraryEdits.actions;
  const seenByOther = async () => {
    await app.syncNow();
    await other.syncNow();
    return [...treeOf(other).values()].map(({ path, total }) => `${path}:${total}`).sort();
  };

  await edits.move({ ids: [id], paths: [] }, 'Plans');
  await edits.renameFolder('Plans', 'Sites');
  assert.deepEqual(await seenByOther(), [':1', 'Sites/North:0', 'Sites:1']);
  const steps = await edits.remove({ ids: [], paths: ['Sites'] });
  assert.deepEqual(await seenByOther(), [':0']);
  await app.records.actions.undo(steps);
  assert.deepEqual(await seenByOther(), [':1', 'Sites/North:0', 'Sites:1']);
  assert.deepEqual(app.records.getState().conflicts, []);
  await assert.rejects(other.libraryEdits.actions.renameDocument(id, 'Mine'), {
    code: 'forbidden',
  });
});

test('a GeoJSON document is a valid map layer that outlives a restart', async (t) => {
  const app = await (await makeLibrary(t)).open('admin');
  await importFiles(app, [
    { name: 'Festival.geojson', content: festivalLayer({ lat: 48, lon: 8 }) },
  ]);
  const [{ id }] = app.records.getState().documents;
  app.documentLayers.actions.setShown(id, true);
  await allArrived(app, 1);

  await app.restart();
  const { features } = await when(app.documentLayers, ({ layers }) => layers[id]);
  const description = documentLayer(id, features, false);
  assertValidLayer(description);
  assert.deepEqual(
    Object.values(description.sources).map(({ data }) => data.features.length),
    [1, 1, 3, 5],
  );

  await app.libraryEdits.actions.remove({ ids: [id], paths: [] });
  await when(app.documentLayers, ({ layers }) => !layers[id]);
});

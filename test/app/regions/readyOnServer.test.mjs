import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jobsDone } from '../../../backend/test/support/index.js';
import { bboxOf, growBbox } from '../../../domain/geo.js';
import { lockedPdf, uploadPath } from '../../support/documents.mjs';
import { at, backend, equipOrganization, openDevice } from '../route/scene.mjs';
import { when } from '../support/index.mjs';

const ABROAD = { name: 'Abroad', bbox: [-3, 40, -2.9, 40.1], minZoom: 0, maxZoom: 10 };

const atRest = (store, count) =>
  when(store, ({ readiness }) => readiness.total === count && !readiness.busy && readiness);

test('a required region outside the extract is a warning that no download cures', async (t) => {
  const { admin, member, regionIds } = await equipOrganization();
  const { id } = (await admin.post('/admin/regions', { ...ABROAD, required: true })).body;
  await jobsDone(backend);
  const app = await openDevice(t, member, [regionIds[0]]);
  await app.regions.actions.fetchMissing();
  await app.mapData.actions.fetchMissing();
  const { state, present } = await atRest(app.mapData, 2);
  assert.deepEqual([state, present], ['unavailable', 1]);
  assert.deepEqual(app.mapData.getState().unavailable, { [id]: 'outside' });
  await when(app.readiness, (all) => all.state === 'partial');
});

test('a required region partly outside the extract gets its roads and a warning', async (t) => {
  const { admin, member } = await equipOrganization();
  const wide = { ...ABROAD, bbox: growBbox(bboxOf([at.A]), 4000), required: true };
  const { id } = (await admin.post('/admin/regions', wide)).body;
  await jobsDone(backend);
  const app = await openDevice(t, member);
  await app.regions.actions.fetchMissing();
  await app.mapData.actions.fetchMissing();
  await when(app.mapData, ({ roadFiles }) => roadFiles.length === 1);
  assert.deepEqual(app.mapData.getState().unavailable, { [id]: 'partlyOutside' });
  await when(app.readiness, (all) => all.state === 'partial');
});

test('documents follow the one storage rule, and a refusal names the size that was offered', async (t) => {
  const { admin, member } = await equipOrganization();
  const app = await openDevice(t, member);
  app.device.disk.freeBytes = 5_000_000;
  async function upload(filename, sizeBytes) {
    await admin.post(uploadPath({ filename }), await lockedPdf(sizeBytes));
    await app.syncNow();
  }
  await upload('Small.pdf', 5000);
  assert.equal((await atRest(app.documentFiles, 1)).state, 'ready');

  await upload('Large.pdf', 6_000_000);
  const { error } = await atRest(app.documentFiles, 2);
  assert.deepEqual([error.details.neededMb, error.details.freeMb], [6.6, 5]);

  const { missingBytes, roads } = app.readiness.getState();
  assert.ok(roads.missingBytes > 0);
  await assert.rejects(app.readiness.actions.fetchMissing(), ({ code, details }) => {
    assert.deepEqual([code, details.sizeBytes, details.freeMb], ['storage_full', missingBytes, 5]);
    return true;
  });
});

test('the room that a region needs includes its roads, addresses and detail', async (t) => {
  const {
    member,
    regionIds: [id],
  } = await equipOrganization();
  const app = await openDevice(t, member);
  app.device.disk.freeBytes = app.records.actions.find('regions', id).sizeMb * 1_100_000;
  await assert.rejects(app.regions.actions.download(id), { code: 'storage_full' });
});

test('the server refuses a second region of one name', async () => {
  const { admin, regionIds } = await equipOrganization();
  const { id } = (await admin.post('/admin/regions', ABROAD)).body;
  const answers = [
    await admin.post('/admin/regions', { ...ABROAD, name: ' abroad' }),
    await admin.patch(`/admin/regions/${regionIds[0]}`, { name: 'ABROAD' }),
    await admin.patch(`/admin/regions/${id}`, { name: 'ABROAD' }),
  ];
  assert.deepEqual(
    answers.map(({ status }) => status),
    [409, 409, 200],
  );
});

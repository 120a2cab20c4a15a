import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { readerOf, readParts, textOfPart } from '../../domain/library/parts.js';
import { brokenPdf, pdfOf, uploadPath } from '../../test/support/documents.mjs';
import { removeAbandonedBlobs } from '../src/models/blobs.js';
import { jobsDone, makeOrganization, sharedBackend, until } from './support/index.js';

const backend = await sharedBackend();

const blobsOf = async (orgId) =>
  (await backend.context.db.query('SELECT FROM blobs WHERE org_id = $1', [orgId])).rowCount;

function beginUpload({ token }, sizeBytes) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Length': sizeBytes };
  const sending = request(backend.url + uploadPath({ filename: 'Atlas.pdf' }), {
    method: 'POST',
    headers,
  });
  sending.on('error', () => {}).write(brokenPdf());
  return sending;
}

test('a PDF comes back in ranges, with its text and previews', async () => {
  const { admin, member } = await makeOrganization(backend);
  const bytes = await pdfOf(['Ground floor', 'Solvent store 3/05']);
  const { status, body } = await admin.post(
    uploadPath({ filename: 'Mühle 100%.pdf', folder: '/Plans// North /' }),
    bytes,
  );
  assert.equal(status, 201);
  assert.deepEqual(
    [body.title, body.folder, body.mime, body.sizeBytes],
    ['Mühle 100%', 'Plans/North', 'application/pdf', bytes.length],
  );

  const path = `/documents/${body.remoteKey}`;
  assert.deepEqual((await member.get(path)).body, bytes);
  assert.deepEqual(
    (await member.get(path, { headers: { Range: 'bytes=5-9' } })).body,
    bytes.subarray(5, 10),
  );

  await jobsDone(backend);
  assert.deepEqual((await member.get(`${path}/text`)).body.pages, [
    'Ground floor',
    'Solvent store 3/05',
  ]);
  const [{ pageCount, paper, preview }] = (await member.pull()).documents;
  const previews = await readParts(
    readerOf((await member.get(`${path}/parts/${preview.key}`)).body),
  );
  assert.deepEqual([pageCount, previews.length], [2, 2]);
  assert.deepEqual(paper, { firstWidthPt: 612, widthPt: 612, heightPt: 792 });
  assert.match(textOfPart(previews[1]), /^data:image\/jpeg;base64,\/9j\//);

  const stranger = (await makeOrganization(backend)).admin;
  for (const route of [
    path,
    `${path}/text`,
    `${path}/parts/${preview.key}`,
    '/documents/nothing',
  ]) {
    assert.equal((await stranger.get(route)).status, 404);
  }
  await admin.push({ documents: [{ id: body.id, baseVersion: body.version, deleted: true }] });
  assert.equal((await member.get(path)).status, 404);
});

test('a retry doubles nothing, and a replaced file stays only as a version', async () => {
  const { orgId, admin } = await makeOrganization(backend);
  const id = randomUUID();
  const upload = async (filename, bytes) =>
    (await admin.post(uploadPath({ filename, id }), bytes)).body;
  const old = await pdfOf(['Old']);
  const [first, retried] = await Promise.all([upload('Depot.pdf', old), upload('Depot.pdf', old)]);
  assert.equal(retried.remoteKey, first.remoteKey);
  await jobsDone(backend);

  await upload('draft.pdf', await pdfOf(['Replaced while it is read']));
  const last = await upload('final.pdf', await pdfOf(['New']));
  const straggler = await admin.post(
    uploadPath({ filename: 'Depot.pdf', id, fileId: first.fileId }),
    old,
  );
  assert.equal(straggler.body.remoteKey, last.remoteKey);
  await jobsDone(backend);
  assert.deepEqual(
    (await admin.pull()).documents.map(({ title }) => title),
    ['Depot'],
  );
  assert.deepEqual((await admin.get(`/documents/${last.remoteKey}/text`)).body.pages, ['New']);
  assert.equal((await admin.get(`/documents/${first.remoteKey}`)).status, 404);
  assert.deepEqual((await admin.get(`/admin/documents/${id}/versions/${first.fileId}`)).body, old);
  assert.equal(await blobsOf(orgId), 5);

  const remove = () => admin.request('DELETE', `/admin/documents/${id}`);
  assert.equal((await remove()).status, 409);
  await admin.push({ documents: [{ id, baseVersion: last.version, deleted: true }] });
  assert.deepEqual(
    [(await remove()).status, (await remove()).status, await blobsOf(orgId)],
    [200, 200, 0],
  );
  assert.equal((await upload('Depot.pdf', old)).error.code, 'document_removed');
});

test('a replacement follows the merge rule, and a damaged one changes nothing', async () => {
  const { orgId, admin } = await makeOrganization(backend);
  const [old, early, late] = await Promise.all(
    ['Old', 'Early', 'Late'].map((word) => pdfOf([word])),
  );
  const { id, version: baseVersion } = (
    await admin.post(uploadPath({ filename: 'Depot.pdf' }), old)
  ).body;
  const now = Date.now();
  function replace(bytes, afterMs) {
    const updatedAt = new Date(now + afterMs).toISOString();
    return admin.post(uploadPath({ filename: 'a.pdf', id, baseVersion, updatedAt }), bytes);
  }
  await replace(late, 2);
  await replace(early, 1);
  const { remoteKey } = (await replace(early, 1)).body;
  assert.equal(
    (await replace(late.subarray(0, late.length / 2), 3)).body.error.code,
    'file_damaged',
  );

  await jobsDone(backend);
  const { db } = backend.context;
  await db.query(`UPDATE blobs SET created_at = '2020-01-01' WHERE org_id = $1`, [orgId]);
  await removeAbandonedBlobs(db);
  assert.deepEqual((await admin.get(`/documents/${remoteKey}/text`)).body.pages, ['Late']);
  const { documents } = await admin.pull();
  const bytesOf = async ({ fileId }) =>
    (await admin.get(`/admin/documents/${id}/versions/${fileId}`)).body;
  const copies = documents.filter(({ conflictOf }) => conflictOf);
  assert.deepEqual(await Promise.all(copies.map(bytesOf)), [early]);
  const { versions } = documents.find((document) => document.id === id);
  assert.deepEqual(await Promise.all(versions.map(bytesOf)), [late, early, old]);
});

test('refused and abandoned uploads leave nothing', async () => {
  const { orgId, admin, commander } = await makeOrganization(backend);
  for (const [sender, query, bytes, status] of [
    [commander, { filename: 'a.pdf' }, brokenPdf(), 403],
    [admin, { filename: 'a.pdf' }, Buffer.alloc(300_000, 'MZ'), 415],
    [admin, { filename: 'a.csv' }, Buffer.from('lat,lon,kind'), 415],
    [admin, { filename: 'a.pdf' }, Buffer.alloc(0), 400],
    [admin, { filename: 'a.pdf', sizeBytes: 2001 }, brokenPdf(2000), 400],
    [admin, {}, brokenPdf(), 400],
    [admin, { filename: 'a.pdf' }, brokenPdf(), 400],
  ]) {
    assert.equal((await sender.post(uploadPath(query), bytes)).status, status);
  }

  const oversized = beginUpload(admin, 150_000_000);
  const [reply] = await once(oversized, 'response');
  assert.deepEqual(
    [reply.statusCode, (await json(reply)).error.message],
    [413, 'The file is larger than 100 MB'],
  );
  oversized.destroy();

  const cut = beginUpload(admin, 1_000_000);
  await until(() => blobsOf(orgId));
  cut.destroy();
  await until(async () => (await blobsOf(orgId)) === 0);
  assert.deepEqual((await admin.pull()).documents, []);
});

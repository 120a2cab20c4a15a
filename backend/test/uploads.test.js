import assert from 'node:assert/strict';
import { request } from 'node:http';
import { test } from 'node:test';
import { createFileSender } from '../../src/services/sync/fileSender.js';
import { uploadPath } from '../../test/support/documents.mjs';
import { lockImports } from '../src/models/lists.js';
import { removeAbandonedUploads } from '../src/models/uploads.js';
import { clientOf, issueKey, makeOrganization, sharedBackend, until } from './support/index.js';
import { aLayerFile } from './support/samples.js';

const backend = await sharedBackend();
const { admin } = await makeOrganization(backend);

const TUS = { Authorization: `Bearer ${admin.token}`, 'Tus-Resumable': '1.0.0' };
const partAt = (offset) => ({
  'Content-Type': 'application/offset+octet-stream',
  'Upload-Offset': offset,
});

const tus = (method, url, headers, body) =>
  fetch(url, { method, headers: { ...TUS, ...headers }, body });

async function create(sizeBytes) {
  const base = `${backend.url}/admin/uploads`;
  const { status, headers } = await tus('POST', base, { 'Upload-Length': sizeBytes });
  const url = new URL(headers.get('Location'), base).href;
  return { status, url, id: url.split('/').at(-1) };
}

const offsetOf = async (url) => Number((await tus('HEAD', url)).headers.get('Upload-Offset'));

test('an upload keeps what arrived before a break, and becomes a document', async () => {
  const file = aLayerFile('x'.repeat(700_000));
  const { url, id } = await create(file.length);
  const headers = { ...TUS, ...partAt(0), 'Content-Length': file.length };
  const cut = request(url, { method: 'PATCH', headers }).on('error', () => {});
  cut.write(file.subarray(0, 300_000));
  await until(async () => (await offsetOf(url)) === 300_000);
  cut.destroy();

  const finish = () => admin.post(uploadPath({ filename: 'Zones.geojson', upload: id }));
  assert.equal((await finish()).body.error.code, 'upload_incomplete');
  const rest = await tus('PATCH', url, partAt(300_000), file.subarray(300_000));
  assert.deepEqual([rest.status, rest.headers.get('Upload-Offset')], [204, String(file.length)]);
  const { remoteKey } = (await finish()).body;
  assert.deepEqual((await admin.get(`/documents/${remoteKey}`)).body, JSON.parse(file));

  assert.equal((await tus('DELETE', url)).status, 204);
  assert.equal((await tus('HEAD', url)).status, 404);
});

test('an upload serves as a list, in its own organization only', async () => {
  const list = Buffer.from('lat,lon,kind\n48,7.8,pillar');
  const { url, id } = await create(list.length);
  await tus('PATCH', url, partAt(0), list);
  const route = `/admin/import/hydrants?filename=a.csv&upload=${id}`;
  const stranger = (await makeOrganization(backend)).admin;
  assert.equal((await stranger.post(route)).status, 404);
  assert.equal((await admin.post(route)).body.imported, 1);
});

test('the app waits out a slow import, which runs once', async () => {
  const list = Buffer.from('lat,lon,kind\n49,7.8,pillar');
  const { url, id } = await create(list.length);
  await tus('PATCH', url, partAt(0), list);
  const { db } = backend.context;
  const statuses = [];
  const api = {
    get: async (path) => (await admin.get(path)).body,
    delete: async () => {},
    async post(route, _bytes, { query }) {
      const hurried = new URLSearchParams({ ...query, wait: query.wait / 1000 });
      const { status, body } = await admin.post(`${route}?${hurried}`);
      statuses.push(status);
      if (body.error) throw body.error;
      return body;
    },
  };
  const upload = { id, route: '/admin/import/hydrants', query: { filename: 'slow.csv' } };
  const hooks = { queryNow: () => ({}), onProgress() {}, mustPause: () => false };
  const { sending } = await db.transaction(async (other) => {
    await lockImports(other, admin.user.orgId);
    const started = createFileSender({ api })({ ...upload, sizeBytes: list.length }, hooks);
    await until(() => statuses.length > 1);
    return { sending: started };
  });
  assert.equal((await sending).added, 1);
  assert.deepEqual([...new Set(statuses)], [409, 200]);
});

test('an alarm key cannot read an upload, and its alarm is taken as sent', async () => {
  const { url, id } = await create(6);
  await tus('PATCH', url, partAt(0), 'secret');
  const dispatch = clientOf(backend.url, await issueKey(admin, 'alarm'));
  await dispatch.post(`/alarms?upload=${id}`, { keyword: 'F1' });
  const { incidents, notes } = await admin.pull();
  assert.doesNotMatch(JSON.stringify([incidents, notes]), /secret/);
  assert.equal(incidents[0].keyword, 'F1');
});

test('an upload may be as large as an extract, and each route keeps its own limit', async () => {
  const { id } = await create(150_000_000);
  const codeOf = async (path) => (await admin.post(`${path}&upload=${id}`)).body.error.code;
  assert.equal(await codeOf(uploadPath({ filename: 'a.pdf' })), 'file_too_large');
  assert.equal(await codeOf('/admin/import/hydrants?filename=a.csv'), 'too_large');
  assert.equal(await codeOf('/admin/map-data?filename=a.osm.pbf'), 'upload_incomplete');
});

test('wrong parts are refused and change nothing, and an abandoned upload goes', async () => {
  assert.equal((await create(300_000_001)).status, 413);
  const { url } = await create(10);
  for (const [headers, body, status] of [
    [partAt(3), 'abc', 409],
    [partAt(0), 'more than ten bytes', 413],
    [{ ...partAt(0), 'Content-Type': 'text/plain' }, 'abc', 415],
    [{ ...partAt(0), 'Tus-Resumable': '0.2.2' }, 'abc', 412],
  ]) {
    assert.equal((await tus('PATCH', url, headers, body)).status, status);
  }
  assert.equal(await offsetOf(url), 0);

  const { db } = backend.context;
  await db.query(`UPDATE uploads SET touched_at = now() - interval '8 days'`);
  await removeAbandonedUploads(db);
  assert.equal((await tus('HEAD', url)).status, 404);
});

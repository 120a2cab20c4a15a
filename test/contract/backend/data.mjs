import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { makeOrganization } from '../../../backend/test/support/index.js';
import { aLayerFile } from '../../../backend/test/support/samples.js';
import { refusalOf } from './accounts.mjs';

export function dataContract(backend) {
  test('an upload that is repeated makes one document, served whole and in ranges', async () => {
    const { admin, member } = await makeOrganization(backend);
    const file = aLayerFile();
    const upload = `/admin/documents?filename=Zones.geojson&folder=Maps&id=${randomUUID()}`;
    await admin.post(upload, file);
    await admin.post(upload, file);

    const [{ title, folder, sizeBytes, remoteKey }, ...others] = (await member.pull()).documents;
    assert.deepEqual([title, folder, sizeBytes, others], ['Zones', 'Maps', file.length, []]);
    const path = `/documents/${remoteKey}`;
    assert.deepEqual((await member.get(path)).body, JSON.parse(file));
    const part = await member.get(path, { headers: { Range: 'bytes=2-5' } });
    assert.deepEqual([part.status, part.body], [206, file.subarray(2, 6)]);

    const stranger = (await makeOrganization(backend)).admin;
    assert.deepEqual(refusalOf(await stranger.get(path)), [404, 'not_found']);
    const letter = await admin.post('/admin/documents?filename=a.docx', Buffer.from('PK'));
    assert.deepEqual(refusalOf(letter), [415, 'unsupported_type']);
  });

  test('search, roads and feeds answer plainly before anything is set up', async () => {
    const { member } = await makeOrganization(backend);
    const read = async (path) => (await member.get(path)).body;
    assert.deepEqual(await read('/geocode?q=Mill'), { results: [] });
    assert.equal((await member.get(`/route?region=${randomUUID()}`)).status, 404);
    assert.deepEqual((await read('/radar?bbox=11,48,12,49')).frames, []);
    assert.ok(Array.isArray((await read('/gauges?lat=48&lon=11')).gauges));
    assert.match((await read('/weather?lat=48&lon=11')).status, /^(ok|no_source)$/);
  });
}

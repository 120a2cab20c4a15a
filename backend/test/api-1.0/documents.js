import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { BLOB, has, ID, NUMBER, poll, TEXT, TIME } from './client.js';

const layerOf = (lon) => Buffer.from(JSON.stringify({ type: 'Point', coordinates: [lon, 48] }));

function partsOf(bytes) {
  const word = (at) => bytes.readUInt32LE(at * 4);
  assert.deepEqual([bytes.toString('latin1', 0, 4), word(1)], ['CRDP', 1]);
  return Array.from({ length: word(2) }, (_, at) =>
    bytes.toString('utf8', word(3 + at), word(4 + at)),
  );
}

export function documents({ admin, member, stranger }) {
  const upload = (query, bytes) =>
    admin(`POST /admin/documents?${new URLSearchParams(query)}`, bytes);

  test('a stored plan is served with its text and previews, and can be uploaded', async () => {
    const [plan] = (await member('GET /sync').gives(200)).documents;
    const paper = { firstWidthPt: NUMBER, widthPt: NUMBER, heightPt: NUMBER };
    const read = { reading: 'done', pageCount: 2, paper, text: BLOB, preview: BLOB, reduced: null };
    has(plan, read);
    const { body: pdf, headers } = await member(`GET /documents/${plan.remoteKey}`);
    has(headers.get('ETag'), TEXT);

    const { id, remoteKey } = await upload(
      { filename: 'mill.pdf', folder: 'Plans/Industry' },
      pdf,
    ).gives(201, {
      title: 'mill',
      folder: 'Plans/Industry',
      mime: 'application/pdf',
      sizeBytes: pdf.length,
      fileId: ID,
      uploadedAt: TIME,
      file: { ...BLOB, sha256: hash('sha256', pdf) },
      reading: 'text',
    });
    const get = (path, ...rest) => member(`GET /documents/${remoteKey}${path}`, ...rest);
    has(String(await get('', undefined, { Range: 'bytes=1-3' }).gives(206)), 'PDF');
    await stranger(`GET /documents/${remoteKey}`).fails(404, 'not_found');
    await poll(async () => has(await get('/text'), { body: { reading: TEXT } }).status !== 202);
    const pages = ['Ground floor', 'Gas valve'];
    await get('/text').gives(200, { reading: 'done', pages });

    const [{ text, preview }] = has(await member.pull('documents', id), [read]);
    has(partsOf(await get(`/parts/${text.key}`).gives(200)), pages);
    has(partsOf(await get(`/parts/${preview.key}`).gives(200)), Array(2).fill(/^data:image\/jpeg/));
  });

  test('a file is sent again, replaced, renamed and deleted', async () => {
    const first = { filename: 'a.geojson', title: 'Zones', id: randomUUID(), fileId: randomUUID() };
    const { id, fileId } = first;
    const { remoteKey } = await upload(first, layerOf(9)).gives(201, { id, fileId, folder: '' });
    await upload({ filename: 'a.geojson', id }, layerOf(9)).gives(201, { remoteKey });
    await upload(first, layerOf(10)).fails(409, 'file_id_taken');
    const second = await upload({ filename: 'b.geojson', id }, layerOf(10)).gives(201, {
      title: 'Zones',
    });
    await upload(first, layerOf(9)).gives(201, { remoteKey: second.remoteKey });
    await member(`GET /documents/${remoteKey}`).fails(404, 'not_found');

    const place = { title: 'Flood zones', folder: 'Floods' };
    const renamed = await admin.push('documents', { id, baseVersion: second.version, ...place });
    has(await member.pull('documents', id), [{ ...place, remoteKey: second.remoteKey }]);
    await admin.push('documents', { id, baseVersion: renamed.version, deleted: true });
    await member(`GET /documents/${second.remoteKey}`).fails(404, 'not_found');
  });

  test('a layer may be empty, as when no zone is flooded', async () => {
    const empty = Buffer.from('{"type": "FeatureCollection", "features": []}');
    await upload({ filename: 'flooded.geojson' }, empty).gives(201);
  });

  test('an upload is refused with its cause', async () => {
    const filename = 'a.geojson';
    await upload({}, layerOf(9)).fails(400, 'invalid');
    await upload({ filename }, Buffer.alloc(0)).fails(400, 'file_empty');
    await upload({ filename, sizeBytes: 999 }, layerOf(9)).fails(400, 'upload_incomplete');
    await upload({ filename: 'a.docx' }, layerOf(9)).fails(415, 'unsupported_type');
  });
}

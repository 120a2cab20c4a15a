import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { CHUNK_BYTES } from '../../../domain/blobs.js';
import { readBlob, storeBlob } from '../../src/services/blobs.js';
import { sha256 } from '../../src/services/digest.js';
import { makeOrganization, sharedBackend } from '../support/index.js';
import { aLayerFile } from '../support/samples.js';

const backend = await sharedBackend();
const { context } = backend;
const { orgId, admin } = await makeOrganization(backend);

const piecesOf = (bytes, size) =>
  range(0, bytes.length, size).map((start) => bytes.subarray(start, start + size));

test('a refused or broken upload leaves nothing behind', async () => {
  async function* cutOff() {
    yield Buffer.alloc(600_000);
    throw new Error('Connection cut');
  }
  await assert.rejects(storeBlob(context, orgId, cutOff()), /Connection cut/);
  const endless = Readable.from(piecesOf(Buffer.alloc(2_000_000), 300_000));
  await assert.rejects(
    storeBlob(context, orgId, endless, { maxBytes: 1_000_000 }),
    /limit is 1 MB/,
  );
  assert.deepEqual(await context.db.rows('SELECT FROM blobs WHERE org_id = $1', [orgId]), []);
});

for (const size of [0, CHUNK_BYTES, CHUNK_BYTES + 1]) {
  test(`${size} bytes come back as they went in, in any range`, async () => {
    const bytes = randomBytes(size);
    const blob = await storeBlob(context, orgId, Readable.from(piecesOf(bytes, 700_001)));
    assert.deepEqual(blob.chunks, piecesOf(bytes, CHUNK_BYTES).map(sha256));
    assert.equal(sha256(await readBlob(context, orgId, blob)), blob.sha256);

    const matches = async (start, length) => {
      const read = await readBlob(context, orgId, blob, { start, end: start + length });
      return read.equals(bytes.subarray(start, start + length));
    };
    await fc.assert(fc.asyncProperty(fc.nat(size), fc.nat(600_000), matches), {
      seed: 7,
      numRuns: 15,
    });
  });
}

test("a blob cannot be read in another organization's name", async () => {
  const blob = await storeBlob(context, orgId, Buffer.from('plan'));
  await assert.rejects(readBlob(context, randomUUID(), blob), { code: 'not_found' });
});

test('ranges and validators follow HTTP', async () => {
  const file = aLayerFile();
  const { remoteKey } = (await admin.post('/admin/documents?filename=a.geojson', file)).body;
  const answer = async (headers) => {
    const reply = await admin.get(`/documents/${remoteKey}`, { headers });
    return [reply.status, reply.headers.get('Content-Range')];
  };
  const { length } = file;
  const tail = [206, `bytes ${length - 3}-${length - 1}/${length}`];
  assert.deepEqual(await answer({ Range: 'bytes=-3' }), tail);
  assert.deepEqual(await answer({ Range: 'bytes=-3', 'If-Range': `"${sha256(file)}"` }), tail);
  assert.deepEqual(await answer({ Range: 'bytes=-3', 'If-Range': '"older"' }), [200, null]);
  assert.deepEqual(await answer({ Range: `bytes=${length}-` }), [416, `bytes */${length}`]);
});

import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { CHUNK_BYTES } from '../../../domain/blobs.js';
import { createBackendClient } from '../../../src/services/backendClient.js';
import { createTransfers } from '../../../src/services/storage/transfers.js';
import { createVault } from '../../../src/services/storage/vault.js';
import { createTable } from '../../../src/services/sync/table.js';
import { createFakeDevice } from '../../fakes/index.js';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const FILE = randomBytes(2 * CHUNK_BYTES + 1000);
const chunks = range(3).map((index) =>
  sha256(FILE.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)),
);
const REQUEST = {
  route: '/plan',
  path: 'plans/a.pdf',
  blob: { sizeBytes: FILE.length, sha256: sha256(FILE), chunks },
};

function withFileServer() {
  const device = createFakeDevice();
  const server = { starts: [], alter: (bytes) => bytes };
  device.network.fetch = async (_url, { headers }) => {
    const [start, end] = headers.Range.match(/\d+/g).map(Number);
    server.starts.push(start);
    return new Response(server.alter(FILE.subarray(start, end + 1), start), { status: 206 });
  };
  const api = createBackendClient({ device, onReach() {} });
  return { device, server, transfers: createTransfers({ device, api }) };
}

test('a download stops at a wrong range, shows no file, and resumes there', async () => {
  const { device, server, transfers } = withFileServer();
  server.alter = (bytes, start) => (start ? bytes.subarray(1) : bytes);
  await assert.rejects(transfers.download(REQUEST), { code: 'file_damaged' });
  assert.equal(await transfers.has(REQUEST.path, REQUEST.blob), false);
  assert.deepEqual(await transfers.unfinished('plans'), ['a.pdf']);

  Object.assign(server, { starts: [], alter: (bytes) => bytes });
  await Promise.all([transfers.download(REQUEST), transfers.download(REQUEST)]);
  assert.deepEqual(server.starts, [CHUNK_BYTES, 2 * CHUNK_BYTES]);
  assert.equal(await transfers.verify(REQUEST.path, REQUEST.blob), true);
  assert.deepEqual([...device.files.entries.keys()], [REQUEST.path]);
});

test('of a damaged file only the wrong range comes again, if there is room to mend it', async () => {
  for (const [freeBytes, starts] of [
    [1e9, [CHUNK_BYTES]],
    [FILE.length, [0, CHUNK_BYTES, 2 * CHUNK_BYTES]],
  ]) {
    const { device, server, transfers } = withFileServer();
    await device.files.write(REQUEST.path, FILE);
    device.files.entries.get(REQUEST.path)[CHUNK_BYTES + 5] ^= 1;
    device.disk.freeBytes = freeBytes;
    assert.equal(await transfers.verify(REQUEST.path, REQUEST.blob), false);
    await transfers.setAside(REQUEST.path);
    await transfers.download(REQUEST);
    assert.deepEqual([server.starts, [...device.files.entries.keys()]], [starts, [REQUEST.path]]);
    assert.equal(await transfers.verify(REQUEST.path, REQUEST.blob), true);
  }
});

for (const [harm, start] of [
  ['cut short', FILE.subarray(0, 5000)],
  ['garbled', randomBytes(5000)],
]) {
  test(`a part that a full disk left ${harm} still ends as the right file`, async () => {
    const { device, transfers } = withFileServer();
    device.disk.freeBytes = 5000;
    await assert.rejects(transfers.download(REQUEST), { code: 'storage_full' });
    const [part] = device.files.entries.keys();
    await device.files.write(part, start);
    device.disk.freeBytes = 1e9;
    await transfers.download(REQUEST);
    assert.equal(sha256(await device.files.read(REQUEST.path)), REQUEST.blob.sha256);
  });
}

test('a server that says nothing for 8 s counts as offline', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const device = createFakeDevice();
  const asked = new Promise((resolve) => {
    device.network.fetch = (_url, { signal }) =>
      new Promise((_answer, reject) => {
        signal.addEventListener('abort', reject);
        resolve(signal);
      });
  });
  const onReach = t.mock.fn();
  const reply = createBackendClient({ device, onReach }).get('/auth/check');
  const signal = await asked;
  t.mock.timers.tick(7999);
  assert.equal(signal.aborted, false);
  t.mock.timers.tick(1);
  await assert.rejects(reply, { code: 'offline' });
  assert.deepEqual(onReach.mock.calls[0].arguments, [false, false]);
});

test('the vault keeps its old value when a write stops anywhere, and knows its format', async () => {
  const keepsTheOld = async (value, share) => {
    const device = createFakeDevice();
    const logged = [];
    const log = { error: (_what, error) => logged.push(error.message) };
    const vault = createVault(device, log);
    await vault.write('hazards/weather', { value });
    const { write } = device.files;
    device.files.write = (path, bytes) => write(path, bytes.subarray(0, share % bytes.length));
    await assert.rejects(vault.write('hazards/weather', { value: 'newer' }), {
      code: 'storage_full',
    });
    assert.deepEqual(await createVault(device, log).read('hazards/weather'), { value });
    const later = JSON.stringify({ format: 99, value: { value } });
    await write(`vault/hazards/weather/9-${sha256(later).slice(0, 24)}.json`, later);
    assert.equal(await vault.read('hazards/weather'), null);
    assert.match(logged.join(), /format 99/);
  };
  await fc.assert(fc.asyncProperty(fc.string({ unit: 'binary' }), fc.nat(), keepsTheOld), {
    seed: 8,
  });
});

test('a table acts as a Map, and its snapshots stay as they were taken', () => {
  const runs = fc.array(fc.tuple(fc.nat(1500), fc.nat(700)), { maxLength: 6 });
  const actsAsMap = (spans) => {
    const table = createTable();
    const model = new Map();
    const snapshots = spans.map(([from, count], version) => {
      for (const id of range(from, from + count)) table.put(model.set(id, { id, version }).get(id));
      return [table.snapshot(), [...model.values()]];
    });
    for (const [id, row] of model) assert.equal(table.get(id), row);
    for (const [shards, rows] of snapshots)
      assert.deepEqual(
        shards.flatMap((shard) => shard.rows),
        rows,
      );
  };
  fc.assert(fc.property(runs, actsAsMap), { seed: 5, numRuns: 25 });
});

test('a call ends at its deadline though its body ignores the abort', async () => {
  const device = createFakeDevice();
  device.network.fetch = async () => new Response(new ReadableStream());
  const api = createBackendClient({ device, onReach() {} });
  await assert.rejects(api.bytes('/plan', { timeoutMs: 10 }), { code: 'offline' });
});

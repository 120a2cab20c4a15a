import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { zipOf } from '../test/fakes/listFiles.js';
import { fileOfBytes, openArchive } from './archive.js';

const open = (bytes, limit) => openArchive(fileOfBytes(bytes), limit);
const entryAt = (bytes) => bytes.indexOf('PK\x01\x02');

test("lists an archive's own files, with the names that Windows and macOS gave them", async () => {
  const bytes = Buffer.from(
    zipOf({ 'Pl?ne/EG.pdf': 'plan', 'Bu\u0308ro.pdf': '', 'a/': '', '__MACOSX/._a': 'x' }),
  );
  bytes[bytes.lastIndexOf('Pl?ne') + 2] = 0x84;
  const files = await open(bytes);
  assert.deepEqual(
    files.map(({ path }) => path),
    ['Pläne/EG.pdf', 'Büro.pdf'],
  );
  assert.equal(Buffer.from(await files[0].read()).toString(), 'plan');
  assert.equal((await files[1].read()).length, 0);
});

test('the limit holds, also for an archive that understates its size', async () => {
  const bytes = Buffer.from(zipOf({ zeros: new Uint8Array(2_000_000) }));
  await assert.rejects(open(bytes, { limitMb: 1 }), { code: 'archive_too_large' });
  bytes.writeUInt32LE(1000, entryAt(bytes) + 24);
  const [file] = await open(bytes, { limitMb: 1 });
  await assert.rejects(file.read(), { code: 'archive_damaged' });
});

test('a wrong checksum and a password are each named', async () => {
  for (const [field, code] of [
    [16, 'archive_damaged'],
    [8, 'archive_locked'],
  ]) {
    const bytes = Buffer.from(zipOf({ a: 'plan' }));
    bytes[entryAt(bytes) + field] ^= 1;
    await assert.rejects((await open(bytes))[0].read(), { code });
  }
});

test('a file comes in pieces that are neither empty nor large, however it packs', async () => {
  const contents = { blank: Buffer.alloc(6e6), noise: randomBytes(200_000) };
  for (const file of await open(zipOf(contents))) {
    const pieces = [];
    for await (const piece of file.pieces()) pieces.push(piece);
    assert.ok(pieces.every(({ length }) => length > 0 && length < 2e6));
    assert.ok(Buffer.concat(pieces).equals(contents[file.path]));
  }
});

import assert from 'node:assert/strict';

const bytes = (...values) => Uint8Array.from(values);
const same = (actual, expected) => assert.deepEqual([...actual], expected);

/** What holds for a device's files and secrets, be it a phone, the browser or the fake. */
export const DEVICE_CONTRACT = {
  async 'a file holds what was last written, under any name'({ files }) {
    const path = 'a/deep/Plan 100% Süd #1?.txt';
    await files.write(path, 'a longer first text');
    await files.write(path, 'Größe');
    assert.deepEqual([await files.readText(path), await files.size(path)], ['Größe', 7]);
    await files.write(path, bytes(1, 2));
    same(await files.read(path), [1, 2]);
    same(await files.list('a/deep'), ['Plan 100% Süd #1?.txt']);
    assert.match(await files.uri(path), /^(file|blob):/);
    assert.match(await files.hash(path), /^a12871fee210fb86[0-9a-f]{48}$/);
  },

  async 'appending creates and extends, and a range reads a part'({ files }) {
    await files.append('b/part', bytes(1, 2));
    await files.append('b/part', bytes(0, 3, 4, 5, 0).subarray(1, 4));
    same(await files.read('b/part', { offset: 1, length: 2 }), [2, 3]);
    same(await files.read('b/part', { offset: 3 }), [4, 5]);
    same(await files.read('b/part', { length: 9 }), [1, 2, 3, 4, 5]);
    same(await files.read('b/part', { offset: 9, length: 1 }), []);
  },

  async 'a missing file has no size, and cannot be read'({ files }) {
    assert.deepEqual([await files.size('c/none'), await files.usedBytes('c')], [null, 0]);
    same(await files.list('c'), []);
    await files.remove('c/none');
    for (const action of ['read', 'readText', 'uri', 'hash']) {
      await assert.rejects(files[action]('c/none'), { code: 'file_missing' });
    }
    await assert.rejects(files.move('c/none', 'c/other'), { code: 'file_missing' });
  },

  async 'a move makes its folder, and replaces nothing'({ files }) {
    await files.write('d/one', '1');
    await files.write('d/two', '2');
    await assert.rejects(files.move('d/one', 'd/two'), { code: 'file_exists' });
    await files.move('d/one', 'd/new/one');
    same((await files.list('d')).sort(), ['new', 'two']);
    same([await files.readText('d/new/one'), await files.readText('d/two')], ['1', '2']);
  },

  async 'a copy grows without its original, and replaces nothing'({ files }) {
    await files.write('h/one', bytes(1));
    await files.copy('h/one', 'scratch/h/two');
    await files.append('scratch/h/two', bytes(2));
    same(await files.read('h/one'), [1]);
    same(await files.read('scratch/h/two'), [1, 2]);
    await assert.rejects(files.copy('h/one', 'scratch/h/two'), { code: 'file_exists' });
    await files.remove('scratch/h');
    assert.equal(await files.size('scratch/h/two'), null);
  },

  async 'removing a folder spares its namesakes, and the empty path removes all'({ files }) {
    for (const path of ['e/one', 'e/f/two', 'e2/three']) await files.write(path, 'abc');
    assert.equal(await files.usedBytes('e'), 6);
    await files.remove('e');
    same([await files.size('e/f/two'), await files.size('e2/three')], [null, 3]);
    await files.remove('');
    await files.remove('');
    same(await files.list(''), []);
  },

  async 'a full disk is named'({ files }, setFreeBytes) {
    await files.write('g/part', bytes(1));
    await setFreeBytes(1);
    await assert.rejects(files.write('g/text', 'abc'), { code: 'storage_full' });
    await assert.rejects(files.write('g/bytes', bytes(1, 2, 3)), { code: 'storage_full' });
    await assert.rejects(files.append('g/part', bytes(2, 3)), { code: 'storage_full' });
    assert.ok((await files.freeBytes()) <= 1);
    await setFreeBytes(1e10);
  },

  async 'a secret is kept until it is removed'({ secrets }) {
    assert.equal(await secrets.get('some.key'), null);
    await secrets.set('some.key', 'first');
    await secrets.set('some.key', 'second');
    assert.equal(await secrets.get('some.key'), 'second');
    await secrets.remove('some.key');
    assert.equal(await secrets.get('some.key'), null);
    await assert.rejects(secrets.set('no:colons', 'value'));
  },
};

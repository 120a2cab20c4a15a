import assert from 'node:assert/strict';
import { test } from 'node:test';
import { packParts } from '../../../domain/library/parts.js';
import { createLibrarySearch } from '../../../domain/library/searchLibrary.js';
import { indexOf, packIndex } from '../../../domain/library/wordIndex.js';
import { createTextIndex } from '../../../src/services/library/textIndex.js';
import { createFakeDevice } from '../../fakes/index.js';

const PATH = 'library/depot.text';

test('an index of 1.0 serves until it has been built again from the texts', async () => {
  const device = createFakeDevice();
  const old = packIndex(indexOf(PATH, { words: ['buroingang', '14/07'], pages: [[0, 1]] }));
  const oldName = `${await device.digest(old)}.1`;
  await device.files.write(`library-index/${oldName}`, old);
  await device.files.write(PATH, packParts(['Büroeingang 14/07']));

  const found = [];
  function onChange(segments) {
    const { within } = createLibrarySearch([], null, segments, () => PATH);
    const finds = (query) => within({ title: '', folder: '' }, query).pages.length > 0;
    found.push(['Büroeingang', '14/07', 'eingang', '14/7'].filter(finds));
  }
  const { signal } = new AbortController();
  await createTextIndex({ device, signal }, { sizeOf: () => 1, onChange })([PATH]);

  assert.deepEqual(found[0], ['Büroeingang', '14/07']);
  assert.deepEqual(found.at(-1), ['Büroeingang', '14/07', 'eingang', '14/7']);
  assert.ok(!(await device.files.list('library-index')).includes(oldName));
});

test('texts that arrive one by one are each read a few times, and lie in few segments', async (t) => {
  const device = createFakeDevice();
  const reads = t.mock.method(device.files, 'read');
  const { signal } = new AbortController();
  let segments;
  const onChange = (now) => (segments = now);
  const update = createTextIndex({ device, signal }, { sizeOf: () => 1000, onChange });
  const paths = [];
  while (paths.length < 200) {
    paths.push(`library/${paths.length}.text`);
    await device.files.write(paths.at(-1), packParts(['Sprinkler']));
    await update(paths);
    assert.ok(segments.length < 9);
  }
  assert.deepEqual(segments.flatMap(({ keys }) => keys).sort(), paths.sort());
  assert.ok(reads.mock.callCount() < 5 * paths.length, `${reads.mock.callCount()} reads`);
});

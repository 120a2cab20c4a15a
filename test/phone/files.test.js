import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { files } from '../../src/device/files.js';
import { picker } from '../../src/device/picker.js';
import { secrets } from '../../src/device/secrets.js';
import { DEVICE_CONTRACT } from '../contract/device.mjs';
import { disk } from '../doubles/fileSystem.js';
import { keychain } from '../doubles/secureStore.js';

jest.mock('expo-file-system', () => require('../doubles/fileSystem.js').loadFileSystem());
jest.mock('expo-secure-store', () => require('../doubles/secureStore.js'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(disk.install);
afterEach(disk.uninstall);

test.each(Object.entries(DEVICE_CONTRACT))('%s', async (_title, check) => {
  await check({ files, secrets }, (freeBytes) => Object.assign(disk, { freeBytes }));
  expect(disk.openHandles).toBe(0);
});

test('files and secrets outlast an update that moves the app’s folder', async () => {
  await files.write('plans/one.pdf', 'plan');
  await secrets.set('token', 'abc');
  disk.update();
  expect([await files.readText('plans/one.pdf'), await secrets.get('token')]).toEqual([
    'plan',
    'abc',
  ]);
  expect(await files.uri('plans/one.pdf')).toContain('-updated/');
});

test('removing everything spares what other libraries keep in the same folder', async () => {
  const tiles = new File(Paths.document, 'tile_store');
  tiles.write('tiles');
  await files.remove('');
  expect(tiles.exists).toBe(true);
});

test('a secret can be read on a locked phone, but not after a reinstall', async () => {
  await secrets.set('token', 'abc');
  keychain.locked = true;
  expect(await secrets.get('token')).toBe('abc');
  disk.uninstall();
  disk.install();
  expect([await secrets.get('token'), keychain.entries.has('token')]).toEqual([null, false]);
});

test('an upload runs in the foreground, reports progress, and hands a refusal on', async () => {
  await files.write('plan.pdf', 'abcd');
  const sent = [];
  const upload = files.upload('plan.pdf', 'https://cordon.test/', {
    onProgress: (n) => sent.push(n),
  });
  const [task] = disk.uploads;
  task.progress({ bytesSent: 2, totalBytes: 4 });
  task.answer({ status: 413, body: 'too large', headers: {} });
  expect(await upload).toEqual({ status: 413, body: 'too large' });
  expect(sent).toEqual([2, 4]);
  expect(task.options).toMatchObject({
    sessionType: 'foreground',
    httpMethod: 'POST',
    uploadType: 0,
  });
});

test('an upload can be aborted, and one of a missing file never starts', async () => {
  await expect(files.upload('none', 'https://cordon.test/')).rejects.toMatchObject({
    code: 'file_missing',
  });
  expect(disk.uploads).toEqual([]);
  await files.write('plan.pdf', 'abcd');
  const stop = new AbortController();
  const upload = files.upload('plan.pdf', 'https://cordon.test/', { signal: stop.signal });
  stop.abort();
  await expect(upload).rejects.toMatchObject({ name: 'AbortError' });
});

test('picked files are measured, and leave the cache when kept or discarded', async () => {
  const assets = ['a.csv', 'b.geojson'].map((name) => {
    const copy = new File(Paths.cache, name);
    copy.write('lat,lon');
    return { name, uri: copy.uri };
  });
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  const [[kept, dropped], doubleTap] = await Promise.all([
    picker.pick({ multiple: true }),
    picker.pick(),
  ]);
  expect(getDocumentAsync.mock.calls).toEqual([[expect.objectContaining({ type: '*/*' })]]);
  expect([kept.name, kept.sizeBytes, doubleTap]).toEqual(['a.csv', 7, []]);
  expect(await kept.read({ length: 3 })).toHaveLength(3);

  await kept.moveTo('imports/a');
  await Promise.all([kept.discard(), dropped.discard()]);
  expect([await files.readText('imports/a'), Paths.cache.list()]).toEqual(['lat,lon', []]);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await picker.pick()).toEqual([]);
});

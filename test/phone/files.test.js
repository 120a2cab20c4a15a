import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from '../../src/device/files.js';
import { picker } from '../../src/device/picker.js';
import { secrets } from '../../src/device/secrets.js';
import { DEVICE_CONTRACT } from '../contract/device.mjs';
import { systemPicker } from '../doubles/documentPicker.js';
import { disk } from '../doubles/fileSystem.js';
import { keychain } from '../doubles/secureStore.js';

jest.mock('expo-file-system', () => require('../doubles/fileSystem.js').loadFileSystem());
jest.mock('expo-secure-store', () => require('../doubles/secureStore.js'));
jest.mock('expo-document-picker', () => require('../doubles/documentPicker.js'));
jest.mock('expo-crypto', () => require('node:crypto'));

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

test('a read during the first write of a secret does not take it for stale', async () => {
  await Promise.all([secrets.set('token', 'abc'), secrets.get('token')]);
  expect(await secrets.get('token')).toBe('abc');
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
  systemPicker.chosen = ['a.csv', 'b.geojson'].map((name) => ({
    name,
    content: 'lat,lon',
    size: null,
  }));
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

  expect(await picker.pick()).toEqual([]);
});

if (Platform.OS === 'android') {
  const pickPlan = async () => {
    systemPicker.chosen = [{ name: 'Plan 100%.pdf', content: '%PDF-1.7' }];
    return (await picker.pick())[0];
  };

  test('a picked file is copied once, when it is needed, and its original stays', async () => {
    const picked = await pickPlan();
    expect([picked.sizeBytes, systemPicker.mainThreadCopies, Paths.cache.list()]).toEqual([
      8,
      0,
      [],
    ]);
    await Promise.all([picked.read({ length: 4 }), picked.read()]);
    expect(Paths.cache.list()).toHaveLength(1);
    await picked.moveTo('plan');
    await picked.discard();
    expect(await new File(Paths.cache, '../Provider', picked.name).text()).toBe('%PDF-1.7');
  });

  test('a copy that fills the disk says so, and leaves nothing behind', async () => {
    const picked = await pickPlan();
    disk.freeBytes = 4;
    await expect(picked.read()).rejects.toMatchObject({ code: 'storage_full' });
    await picked.discard();
    expect(Paths.cache.list()).toEqual([]);
  });
}

test('a picked folder is read in place, with its tree, and can be opened again while it exists', async () => {
  expect(await picker.pickFolder()).toBeNull();
  const folder = new Directory(Paths.cache, 'Pläne');
  new Directory(folder, 'O-12 Mühle').create({ intermediates: true });
  new File(folder, 'O-12 Mühle', 'EG.pdf').write('plan');
  new File(folder, '.OG.pdf.icloud').write('stub');
  disk.chosenFolder = folder.uri;

  const [picked, doubleTap] = await Promise.all([picker.pickFolder(), picker.pickFolder()]);
  const [absent, plan] = (await picker.reopenFolder(picked.address)).files;
  expect([picked.name, doubleTap, absent.path]).toEqual(['Pläne', null, 'OG.pdf']);
  expect(plan).toMatchObject({ path: 'O-12 Mühle/EG.pdf', sizeBytes: 4 });
  expect(await plan.read({ offset: 1, length: 2 })).toHaveLength(2);
  await expect(absent.read({ offset: 0, length: 2 })).rejects.toThrow();

  folder.delete();
  expect(await picker.reopenFolder(picked.address)).toBeNull();
});

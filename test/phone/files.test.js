import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { fileByRanges } from '../../domain/library/fileTree.js';
import { files } from '../../src/device/files.js';
import { picker } from '../../src/device/picker.js';
import { secrets } from '../../src/device/secrets.js';
import { DEVICE_CONTRACT } from '../contract/device.mjs';
import { systemPicker } from '../doubles/documentPicker.js';
import { disk } from '../doubles/fileSystem.js';
import { keychain } from '../doubles/secureStore.js';

jest.mock('expo-file-system', () => require('../doubles/fileSystem.js').loadFileSystem());
jest.mock('react-native-file-access', () => require('../doubles/fileAccess.js'));
jest.mock('expo-secure-store', () => require('../doubles/secureStore.js'));
jest.mock('expo-document-picker', () => require('../doubles/documentPicker.js'));
jest.mock('expo-crypto', () => require('node:crypto'));

const leftOver = async () => [...Paths.cache.list(), ...(await files.list('scratch'))];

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

test('picked files are measured, and leave no copy when kept or discarded', async () => {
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
  expect([await files.readText('imports/a'), await leftOver()]).toEqual(['lat,lon', []]);

  expect(await picker.pick()).toEqual([]);
});

if (Platform.OS === 'android') {
  const pickPlan = async () => {
    systemPicker.chosen = [{ name: 'Plan 100%.pdf', content: '%PDF-1.7' }];
    return (await picker.pick())[0];
  };

  test('a picked file is copied once, when it is needed, and its original stays', async () => {
    const picked = await pickPlan();
    expect([picked.sizeBytes, systemPicker.mainThreadCopies, await leftOver()]).toEqual([8, 0, []]);
    await Promise.all([picked.read({ length: 4 }), picked.read()]);
    expect(await leftOver()).toHaveLength(1);
    await picked.moveTo('plan');
    await picked.discard();
    expect(await new File(Paths.cache, '../Provider', picked.name).text()).toBe('%PDF-1.7');
  });

  test('a copy that fills the disk says so, and leaves nothing behind', async () => {
    const picked = await pickPlan();
    disk.freeBytes = 4;
    await expect(picked.read()).rejects.toMatchObject({ code: 'storage_full' });
    await picked.discard();
    expect(await leftOver()).toEqual([]);
  });
}

function chooseFolder(contents) {
  const folder = new Directory(Paths.cache, '../Provider/Pläne');
  for (const [path, content] of Object.entries(contents)) {
    const file = new File(folder, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(content);
  }
  disk.chosenFolder = folder.uri;
  return folder;
}

test('a picked folder gives its tree by name, and can be opened again while it exists', async () => {
  expect(await picker.pickFolder()).toBeNull();
  const folder = chooseFolder({ 'O-12 Mühle/EG.pdf': 'plan', 'unmeasured.pdf': 'other' });

  const [picked, doubleTap] = await Promise.all([picker.pickFolder(), picker.pickFolder()]);
  expect([picked.name, doubleTap]).toEqual(['Pläne', null]);
  const found = [];
  for (const { path, sizeBytes, read } of (await picker.reopenFolder(picked.address)).files)
    found.push([path, sizeBytes, String.fromCharCode(...(await read({ offset: 1, length: 2 })))]);
  expect(found).toEqual([
    ['O-12 Mühle/EG.pdf', 4, 'la'],
    ['unmeasured.pdf', 5, 'th'],
  ]);
  expect((await leftOver()).length).toBeLessThanOrEqual(1);

  folder.delete();
  expect(await picker.reopenFolder(picked.address)).toBeNull();
});

if (Platform.OS === 'ios') {
  test('a file that iCloud has not brought is listed, and cannot be read', async () => {
    chooseFolder({ '.OG.pdf.icloud': 'stub' });
    const [absent] = (await picker.pickFolder()).files;
    expect(absent.path).toBe('OG.pdf');
    await expect(absent.read({ offset: 0, length: 2 })).rejects.toThrow();
  });
} else {
  test('a file of a folder is never cut to a size that it has outgrown, and a full disk is named', async () => {
    const folder = chooseFolder({ 'EG.pdf': 'plan', 'OG.pdf': 'plan' });
    const [grown, other] = (await picker.pickFolder()).files.map(fileByRanges);
    new File(folder, 'EG.pdf').write('a newer plan');
    await expect(grown.pieces().next()).rejects.toMatchObject({ code: 'file_unreadable' });
    disk.freeBytes = 2;
    await expect(other.pieces().next()).rejects.toMatchObject({ code: 'storage_full' });
  });
}

import { Platform } from 'react-native';
import { files } from '../../src/device/files.js';
import { outOfBackups } from '../doubles/blobUtil.js';
import { disk } from '../doubles/fileSystem.js';

jest.mock('expo-file-system', () => require('../doubles/fileSystem.js').loadFileSystem());

beforeEach(disk.install);
afterEach(disk.uninstall);

test('an iOS backup leaves out the data folder, also the one made after a wipe', async () => {
  for (const plan of ['first.pdf', 'after-the-wipe.pdf']) {
    await files.write(`library/${plan}`, 'plan');
    await files.write('records/one.json', '[]');
    const uri = await files.uri(`library/${plan}`);
    const covered = outOfBackups.splice(0).map((folder) => uri.startsWith(folder));
    expect(covered).toEqual(Platform.OS === 'ios' ? [true] : []);
    await files.remove('');
  }
});

// react-native-file-access 4, over the file system's double. Only Android links it.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { basename, join } from 'node:path';
import { Platform } from 'react-native';
import { addressAtProvider, noSpace, pathOf, put } from './fileSystem.js';

if (Platform.OS !== 'android') throw new Error("'FileAccess' could not be found");

function statOf(path) {
  const stats = fs.statSync(path);
  return {
    filename: basename(path),
    path: addressAtProvider(path),
    size: path.includes('unmeasured') ? 0 : stats.size,
    type: stats.isDirectory() ? 'directory' : 'file',
  };
}

export const FileSystem = {
  stat: async (uri) => statOf(pathOf(uri)),
  async statDir(uri) {
    const names = fs.existsSync(pathOf(uri)) ? fs.readdirSync(pathOf(uri)) : [];
    return names.map((name) => statOf(join(pathOf(uri), name)));
  },
  hash: async (uri, algorithm) =>
    createHash(algorithm)
      .update(fs.readFileSync(pathOf(uri)))
      .digest('hex'),
  async cp(from, to) {
    if (!put(pathOf(to), fs.readFileSync(pathOf(from)), 'w')) throw noSpace();
  },
};

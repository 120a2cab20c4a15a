import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** The addresses that an iOS backup leaves out. */
export const outOfBackups = [];

export default {
  fs: {
    dirs: {},
    unlink: async () => {},
    // Neither platform decodes the path, and iOS takes no scheme.
    hash: async (path, algorithm) => createHash(algorithm).update(readFileSync(path)).digest('hex'),
  },
  ios: {
    async excludeFromBackupKey(path) {
      const { Directory } = require('expo-file-system');
      const url = `file://${path}`;
      if (!new Directory(url).exists) throw new Error('The file does not exist');
      outOfBackups.push(url);
    },
  },
};

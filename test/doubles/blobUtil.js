import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { disk } from './fileSystem.js';

/** The addresses that an iOS backup leaves out. */
export const outOfBackups = [];

export default {
  fs: {
    dirs: {},
    unlink: async () => {},
    // Neither platform decodes the path, and iOS takes no scheme.
    async hash(path, algorithm) {
      // Android never closes the stream that it reads.
      if (Platform.OS === 'android') disk.openHandles += 1;
      return createHash(algorithm).update(readFileSync(path)).digest('hex');
    },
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

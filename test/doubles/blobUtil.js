/** The addresses that an iOS backup leaves out. */
export const outOfBackups = [];

export default {
  fs: { dirs: {}, unlink: async () => {} },
  ios: {
    async excludeFromBackupKey(path) {
      const { Directory } = require('expo-file-system');
      const url = `file://${path}`;
      if (!new Directory(url).exists) throw new Error('The file does not exist');
      outOfBackups.push(url);
    },
  },
};

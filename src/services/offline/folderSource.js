import { createPacer } from '../pacing.js';

/** The source of files that our server sends and that lie in one folder. */
export const folderSource = ({ files, transfers }, folder) => ({
  atOnce: 3,
  remove: transfers.discard,

  async scan() {
    const pace = createPacer();
    const found = new Map();
    for (const name of await transfers.unfinished(folder)) {
      const path = `${folder}/${name}`;
      found.set(path, { progress: { bytes: await transfers.arrivedBytes(path) } });
    }
    for (const name of await files.list(folder)) {
      const path = `${folder}/${name}`;
      found.set(path, { sizeBytes: await files.size(path) });
      await pace();
    }
    return found;
  },

  async fetch(file, { signal, onProgress }) {
    const report = (bytes) => onProgress({ bytes, fraction: bytes / file.sizeBytes });
    await transfers.download({ ...file, signal, onProgress: report });
    return files.size(file.path);
  },
});

import { createPacer } from '../pacing.js';

const OVERTAKING = { behindBytes: 250_000, share: 1 / 4 };

/** The source of files that our server sends and that lie in one folder. */
export const folderSource = ({ files, transfers }, folder) => ({
  atOnce: 3,
  remove: transfers.discard,

  /** While only large files are under way, a much smaller one starts beside them. */
  overtakingBytes(underWay) {
    const least = Math.min(...underWay.map(({ sizeBytes = 0 }) => sizeBytes));
    return least > OVERTAKING.behindBytes ? least * OVERTAKING.share : 0;
  },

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

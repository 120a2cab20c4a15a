import memoize from 'lodash/memoize.js';
import pLimit from 'p-limit';
import { pack, unpack } from './entries.js';
import { readSealed, sealed, writeWhole } from './sealedFiles.js';

const GENERATION = /^\d+-[0-9a-f]+\.json$/;
const numberOf = (file = '0') => parseInt(file, 10);

/** JSON values in files. Each write makes a new file, and the old one serves until that is whole. */
export function createVault(device) {
  const laneOf = memoize(() => pLimit(1));
  const inFolder = (name, work) => laneOf(name)(() => work(`vault/${name}`));
  const newestFirst = async (folder) =>
    (await device.files.list(folder))
      .filter((file) => GENERATION.test(file))
      .sort((a, b) => numberOf(b) - numberOf(a));

  return {
    read: (name, format) =>
      inFolder(name, async (folder) => {
        for (const file of await newestFirst(folder)) {
          const text = await readSealed(device, `${folder}/${file}`);
          if (text !== null) return unpack(format, text);
        }
        return null;
      }),
    write: (name, format, value) =>
      inFolder(name, async (folder) => {
        const { bytes, seal } = await sealed(device, pack(format, value));
        const older = await newestFirst(folder);
        await writeWhole(device, `${folder}/${numberOf(older[0]) + 1}-${seal}.json`, bytes);
        await Promise.all(older.map((each) => device.files.remove(`${folder}/${each}`)));
      }),
    remove: (name) => inFolder(name, (folder) => device.files.remove(folder)),
  };
}

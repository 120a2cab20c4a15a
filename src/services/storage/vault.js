import memoize from 'lodash/memoize.js';
import pLimit from 'p-limit';
import { decode, definitionOf, encode } from './formats.js';
import { readSealed, sealed, writeWhole } from './sealedFiles.js';

const GENERATION = /^\d+-[0-9a-f]+\.json$/;
const numberOf = (file = '0') => parseInt(file, 10);

/**
 * Large values that can be fetched again, in files. Each write makes a new file, and the old one
 * serves until that is whole.
 */
export function createVault(device, log) {
  const laneOf = memoize(() => pLimit(1));
  const inFolder = (name, work) => laneOf(name)(() => work(`vault/${name}`));
  const newestFirst = async (folder) =>
    (await device.files.list(folder))
      .filter((file) => GENERATION.test(file))
      .sort((a, b) => numberOf(b) - numberOf(a));

  return {
    read: (name) =>
      inFolder(name, async (folder) => {
        let text = null;
        for (const file of await newestFirst(folder))
          text ??= await readSealed(device, `${folder}/${file}`);
        const { value, error } = decode(definitionOf('vault', name), text);
        if (error) log.error(`could not read the stored ${name}`, error);
        return value;
      }),
    write: (name, value) =>
      inFolder(name, async (folder) => {
        const { bytes, seal } = await sealed(device, encode(definitionOf('vault', name), value));
        const older = await newestFirst(folder);
        await writeWhole(device, `${folder}/${numberOf(older[0]) + 1}-${seal}.json`, bytes);
        await Promise.all(older.map((each) => device.files.remove(`${folder}/${each}`)));
      }),
    remove: (name) => inFolder(name, (folder) => device.files.remove(folder)),
  };
}

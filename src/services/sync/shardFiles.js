import difference from 'lodash/difference.js';
import { refuseIfAborted } from '../lifetime.js';
import { createPacer } from '../pacing.js';
import { readSealed, sealed, writeWhole } from '../storage/sealedFiles.js';

const FOLDER = 'records';
// While the map starts, each answer from the disk waits for the thread, so many are asked for at once.
const READ_AHEAD = 128;

const nameOf = (seal) => `${seal}.json`;
const pathOf = (seal) => `${FOLDER}/${nameOf(seal)}`;

/** One file for each shard of a table, named after its content. A file in use is never written. */
export function createShardFiles(device, signal) {
  const pace = createPacer();
  let inUse = new Set();
  return {
    /**
     * Returns `readInto(table, seals)`, to be called in the order of `allSeals`. That resolves to
     * false if a file was missing or damaged.
     */
    readerOf(allSeals) {
      const read = (seal) => readSealed(device, pathOf(seal));
      const ahead = allSeals.slice(0, READ_AHEAD).map(read);
      let asked = ahead.length;
      return async (table, seals) => {
        for (const seal of seals) {
          const text = await ahead.shift();
          refuseIfAborted(signal);
          if (asked < allSeals.length) ahead.push(read(allSeals[asked++]));
          if (text === null) continue;
          table.addStored(JSON.parse(text), { seal, size: text.length });
          inUse.add(seal);
          await pace();
        }
        return table.shards.length === seals.length;
      };
    },

    async write(shards) {
      for (const shard of shards.filter(({ seal }) => !seal)) {
        const { bytes, seal } = await sealed(device, JSON.stringify(shard.rows));
        if (!inUse.has(seal)) await writeWhole(device, pathOf(seal), bytes);
        Object.assign(shard, { seal, size: bytes.length });
        await pace();
      }
    },

    async keepOnly(seals) {
      inUse = new Set(seals);
      const unused = difference(await device.files.list(FOLDER), seals.map(nameOf));
      await Promise.all(unused.map((name) => device.files.remove(`${FOLDER}/${name}`)));
    },
  };
}

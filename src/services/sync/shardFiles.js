import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import { refuseIfAborted } from '../lifetime.js';
import { createPacer } from '../pacing.js';
import { readSealed, sealed, writeWhole } from '../storage/sealedFiles.js';

const FOLDER = 'records';
const READ_TOGETHER = 24;

const nameOf = (seal) => `${seal}.json`;
const pathOf = (seal) => `${FOLDER}/${nameOf(seal)}`;

/** One file for each shard of a table, named after its content. A file in use is never written. */
export function createShardFiles(device, signal) {
  const pace = createPacer();
  let inUse = new Set();
  return {
    /** Resolves to false if a file was missing or damaged. */
    async readInto(table, seals) {
      for (const some of chunk(seals, READ_TOGETHER)) {
        const texts = await Promise.all(some.map((seal) => readSealed(device, pathOf(seal))));
        for (const [index, text] of texts.entries()) {
          if (text === null) continue;
          table.addStored(JSON.parse(text), { seal: some[index], size: text.length });
          inUse.add(some[index]);
          await pace();
        }
        refuseIfAborted(signal);
      }
      return table.shards.length === seals.length;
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

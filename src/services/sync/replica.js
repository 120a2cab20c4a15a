import difference from 'lodash/difference.js';
import mapValues from 'lodash/mapValues.js';
import { COLLECTION_NAMES } from '../../../domain/collections.js';
import { STANDING, streamOf } from '../../../domain/sync/streams.js';
import { coalesce } from '../pacing.js';
import { createCopy } from './copy.js';
import { createShardFiles } from './shardFiles.js';

/** Release 1.0 pulled everything under one cursor, so each stream in its tables has got equally far. */
function heldAlike(tables, reached) {
  const held = { [STANDING]: reached };
  for (const [name, table] of Object.entries(tables)) {
    for (const row of table.rows()) held[streamOf(name, row)] = reached;
  }
  return held;
}

/** The copy that the device stores. One manifest names its files, so the disk holds one moment. */
export function createReplica({ device, vault, signal }) {
  const shardFiles = createShardFiles(device, signal);
  const first = createCopy();
  let storedPosition = first.position;

  const replica = {
    copy: first,
    get tables() {
      return replica.copy.tables;
    },
    /** All that belongs to no incident has arrived at least once. */
    get whole() {
      return replica.copy.heldOf(STANDING).whole;
    },

    /** Each collection is shown as soon as it is read, so the map never waits for the incidents. */
    async load(onLoaded) {
      const { position, seals = {}, undivided } = (await vault.read('records')) ?? first;
      const readInto = shardFiles.readerOf(COLLECTION_NAMES.flatMap((name) => seals[name] ?? []));
      let intact = true;
      for (const name of COLLECTION_NAMES) {
        if (!(await readInto(first.tables[name], seals[name] ?? []))) intact = false;
        if (name !== COLLECTION_NAMES.at(-1)) onLoaded(name);
      }

      let held = undivided ? heldAlike(first.tables, position.held[STANDING]) : position.held;
      // A file was lost, or an older version passed over the kinds that it did not know. What is
      // here serves while everything is fetched again.
      if (!intact || difference(COLLECTION_NAMES, Object.keys(seals)).length > 0) {
        held = mapValues(held, ({ whole }) => ({ version: 0, whole: whole && intact }));
      }
      storedPosition = first.position = { ...position, held };
      onLoaded(COLLECTION_NAMES.at(-1));
    },

    store: coalesce(async () => {
      const { position, tables } = replica.copy;
      if (position === storedPosition) return;
      const shards = mapValues(tables, (table) => table.snapshot());
      await shardFiles.write(Object.values(shards).flat());
      const seals = mapValues(shards, (each) => each.map((shard) => shard.seal));
      await vault.write('records', { position, seals });
      await shardFiles.keepOnly(Object.values(seals).flat());
      storedPosition = position;
    }),
  };
  return replica;
}

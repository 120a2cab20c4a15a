import difference from 'lodash/difference.js';
import mapValues from 'lodash/mapValues.js';
import { COLLECTIONS } from '../../../domain/collections.js';
import { coalesce } from '../pacing.js';
import { createShardFiles } from './shardFiles.js';
import { createTable } from './table.js';

export const createTables = () => mapValues(COLLECTIONS, createTable);

/** Puts a page's records into `tables`, and returns the names of the collections that changed. */
export function putPage(tables, page) {
  return Object.keys(COLLECTIONS).filter((name) => {
    const newer = (page[name] ?? []).filter(
      (row) => !(tables[name].get(row.id)?.version > row.version),
    );
    newer.forEach(tables[name].put);
    return newer.length > 0;
  });
}

/** The server's records as of `cursor`. One manifest names their files, so the disk holds one moment. */
export function createReplica({ device, vault, signal }) {
  const shardFiles = createShardFiles(device, signal);
  let changed = false;

  const replica = {
    tables: createTables(),
    cursor: null,
    /** A pull has reached the end at least once. */
    whole: false,
    /** A file was lost. What is left serves until everything has been fetched again. */
    damaged: false,
    /** An older version stored the records, and passed over the kinds that it did not know. */
    lacksKinds: false,

    /** Each collection is shown as soon as it is read, so the map never waits for old incidents. */
    async load(onLoaded) {
      const manifest = await vault.read('records');
      const names = Object.keys(replica.tables);
      const seals = manifest?.seals ?? {};
      if (manifest) {
        const lacksKinds = difference(names, Object.keys(seals)).length > 0;
        Object.assign(replica, { cursor: manifest.cursor, whole: manifest.whole, lacksKinds });
      }
      for (const name of names) {
        if (!(await shardFiles.readInto(replica.tables[name], seals[name] ?? [])))
          replica.damaged = true;
        onLoaded(name);
      }
    },

    apply(page) {
      const whole = replica.whole || !page.more;
      changed ||= page.cursor !== replica.cursor || whole !== replica.whole;
      Object.assign(replica, { cursor: page.cursor, whole });
      return putPage(replica.tables, page);
    },

    replace(tables, cursor) {
      changed = true;
      Object.assign(replica.tables, tables);
      Object.assign(replica, { cursor, whole: true, damaged: false, lacksKinds: false });
    },

    store: coalesce(async () => {
      if (!changed || replica.damaged) return;
      changed = false;
      const { cursor, whole } = replica;
      const shards = mapValues(replica.tables, (table) => table.snapshot());
      try {
        await shardFiles.write(Object.values(shards).flat());
        const seals = mapValues(shards, (each) => each.map((shard) => shard.seal));
        await vault.write('records', { cursor, whole, seals });
        await shardFiles.keepOnly(Object.values(seals).flat());
      } catch (error) {
        changed = true;
        throw error;
      }
    }),
  };
  return replica;
}

const SHARD_ROWS = 500;

/**
 * Rows by id, in the order they came. A row never changes its shard, so a change touches one file.
 * A shard's `seal` names its file, and is null while it has changes that are not stored.
 */
export function createTable() {
  const shards = [];
  const slots = new Map();
  return {
    shards,
    get(id) {
      const slot = slots.get(id);
      return slot === undefined
        ? undefined
        : shards[Math.floor(slot / SHARD_ROWS)].rows[slot % SHARD_ROWS];
    },
    put(row) {
      if (!slots.has(row.id)) {
        if (!(shards.at(-1)?.rows.length < SHARD_ROWS)) shards.push({ rows: [], seal: null });
        slots.set(row.id, (shards.length - 1) * SHARD_ROWS + shards.at(-1).rows.length);
      }
      const slot = slots.get(row.id);
      const index = Math.floor(slot / SHARD_ROWS);
      // A shard that was handed to the disk stays as it is, so a snapshot is of one moment.
      if (shards[index].frozen) shards[index] = { rows: [...shards[index].rows], seal: null };
      shards[index].rows[slot % SHARD_ROWS] = row;
    },
    addStored(rows, seal) {
      const first = shards.length * SHARD_ROWS;
      for (let index = 0; index < rows.length; index++) slots.set(rows[index].id, first + index);
      shards.push({ rows, seal, frozen: true });
    },
    snapshot: () => shards.map((shard) => Object.assign(shard, { frozen: true })),
    rows: () => [].concat(...shards.map((shard) => shard.rows)),
  };
}

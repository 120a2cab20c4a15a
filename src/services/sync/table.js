const SHARD_ROWS = 500;
// Keeps the file that each new drawing rewrites small.
const SHARD_BYTES = 64_000;

const hasRoom = (shard) => shard && shard.rows.length < SHARD_ROWS && !(shard.size > SHARD_BYTES);

/**
 * Rows by id, in the order they came. A row never changes its shard, so a change touches one file.
 * A shard has the `seal` and `size` of its file, unless it has changes that are not stored.
 */
export function createTable() {
  const shards = [];
  const slots = new Map();

  function append(shard) {
    const { rows } = shard;
    const first = shards.length * SHARD_ROWS;
    for (let index = 0; index < rows.length; index++) slots.set(rows[index].id, first + index);
    shards.push(shard);
  }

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
        if (!hasRoom(shards.at(-1))) shards.push({ rows: [] });
        slots.set(row.id, (shards.length - 1) * SHARD_ROWS + shards.at(-1).rows.length);
      }
      const slot = slots.get(row.id);
      const index = Math.floor(slot / SHARD_ROWS);
      // A shard that was handed to the disk stays as it is, so a snapshot is of one moment.
      if (shards[index].frozen) shards[index] = { rows: [...shards[index].rows] };
      shards[index].rows[slot % SHARD_ROWS] = row;
    },
    addStored: (rows, file) => append({ ...file, rows, frozen: true }),
    /** Removes the rows that fail `test`, and says whether there were any. */
    keepOnly(test) {
      if (shards.every(({ rows }) => rows.every(test))) return false;
      slots.clear();
      for (const shard of shards.splice(0)) {
        const rows = shard.rows.filter(test);
        if (rows.length > 0) append(rows.length === shard.rows.length ? shard : { rows });
      }
      return true;
    },
    snapshot: () => shards.map((shard) => Object.assign(shard, { frozen: true })),
    rows: () => [].concat(...shards.map((shard) => shard.rows)),
  };
}

/** Yields `items` in runs of at most `count`, whose JSON stays near `characters`. */
export function* batches(items, { count, characters }) {
  let batch = [];
  let size = 0;
  for (const item of items) {
    const length = JSON.stringify(item).length;
    if (batch.length >= count || (batch.length && size + length > characters)) {
      yield batch;
      batch = [];
      size = 0;
    }
    batch.push(item);
    size += length;
  }
  if (batch.length) yield batch;
}

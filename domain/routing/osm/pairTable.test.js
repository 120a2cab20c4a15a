import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { createPairTable } from './pairTable.js';

test('every id of several pages is found and no other, in whichever order they came', () => {
  const ids = range(-10, 300_000, 2);
  for (const order of [ids, [...ids].reverse()]) {
    const table = createPairTable(Int32Array);
    for (const id of order) table.add(id, id + 1, id + 2);
    const found = range(-20, 300_010).filter((id) => table.get(id));
    assert.deepEqual(found, ids);
    assert.ok(ids.every((id) => String(table.get(id)) === `${id + 1},${id + 2}`));
  }
});

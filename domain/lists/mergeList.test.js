import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { destination } from '../geo.js';
import { runToEnd } from './runToEnd.js';
import { mergeList } from './mergeList.js';

const at = (metres, fields) => ({ ...destination({ lat: 48, lon: 8 }, metres, 90), ...fields });
const merge = (items, stored, collection = 'hydrants') =>
  runToEnd(mergeList(collection, items, stored, () => randomUUID()));
const store = (items, collection) => merge(items, [], collection).added;

test('a second import changes what the file holds and keeps the rest', () => {
  const stored = store([at(0, { kind: 'pillar', status: 'defect', flowLpm: 800 })]);
  const row = at(1, { kind: 'underground' });
  assert.deepEqual(merge([row], stored), { added: [], changed: [{ ...row, id: stored[0].id }] });
});

test('a number follows its hydrant when the position is corrected', () => {
  const stored = store([at(0, { ref: '1' }), at(100, { ref: '2' }), at(200, { ref: '3' })]);
  const { added, changed } = merge(
    [at(0, { ref: '1' }), at(100, { ref: '2' }), at(5000, { ref: '3' })],
    stored,
  );
  assert.deepEqual([added, changed.map(({ id }) => id)], [[], [stored[2].id]]);
});

test("another waterworks' list with the same numbers moves nothing", () => {
  const stored = store([at(0, { ref: '1' }), at(100, { ref: '2' })]);
  const { added, changed } = merge([at(5000, { ref: '1' }), at(5100, { ref: '2' })], stored);
  assert.deepEqual([added.length, changed], [2, []]);
});

test('renumbered rows stay with the hydrant at their position', () => {
  const stored = store([at(0, { ref: '1' }), at(40, { ref: '2' })]);
  const { changed } = merge([at(0, { ref: '2' }), at(40, { ref: '3' })], stored);
  assert.deepEqual(
    changed.map(({ id }) => id),
    stored.map(({ id }) => id),
  );
});

test('two objects in one building stay two', () => {
  const stored = store([at(0, { name: 'Pharmacy' })], 'objects');
  assert.equal(merge([at(0, { name: 'Day care' })], stored, 'objects').added.length, 1);
});

test('a copied row does not take the place, and its plans, from the row that it was copied from', () => {
  const stored = store([at(0, { name: 'Pharmacy' })], 'objects');
  const [{ id }] = stored;
  const rows = [at(900, { id, name: 'Day care' }), at(0, { id, name: 'Pharmacy' })];
  const { added, changed } = merge(rows, stored, 'objects');
  assert.deepEqual([added.map(({ name }) => name), changed], [['Day care'], []]);
});

test('importing any list again, in any order, does nothing', () => {
  const row = fc.record({ metres: fc.nat(30), ref: fc.constantFrom('', '', 'a', 'b', 'c') });
  fc.assert(
    fc.property(fc.uniqueArray(row, { selector: ({ metres }) => metres }), (rows) => {
      const items = rows.map(({ metres, ref }) => at(metres, { kind: 'pillar', ref }));
      assert.deepEqual(merge([...items].reverse(), store(items)), { added: [], changed: [] });
    }),
    { seed: 13 },
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { destination } from '../geo.js';
import { compareList } from './compareList.js';
import { listEdit } from './listEdit.js';
import { runToEnd } from './runToEnd.js';

const at = (metres, fields) => ({ ...destination({ lat: 48, lon: 8 }, metres, 45), ...fields });
const compare = (items, stored, { collection = 'hydrants', ...decisions } = {}) =>
  runToEnd(compareList(collection, items, stored, decisions));
const store = (items, collection = 'hydrants') =>
  items.map((item) => ({ ...listEdit(collection, undefined, item, {}).fields, id: randomUUID() }));
const idsOf = (list) => list.map(({ id, place }) => id ?? place.id);
const OBJECTS = { collection: 'objects' };

test('a second import changes what the file holds and keeps the rest', () => {
  const stored = store([at(0, { kind: 'pillar', status: 'defect', flowLpm: 800 })]);
  const row = at(1, { kind: 'underground' });
  assert.deepEqual(compare([row], stored).changed, [{ place: stored[0], values: row }]);
});

test('rows are new, changed, moved or unchanged, and absent places go only if the admin says so', () => {
  const stored = store([0, 100, 200, 300, 9000].map((metres) => at(metres, { ref: `${metres}` })));
  const rows = [at(0.1, { ref: '0' }), at(100, { flowLpm: 900 }), at(240, { ref: '200' }), at(400)];
  const { added, unchanged, changed, moved, absent, removed } = compare(rows, stored);
  const ids = idsOf(stored);
  assert.deepEqual([added, unchanged, removed], [[rows[3]], 1, []]);
  assert.deepEqual([changed, moved, absent].map(idsOf), [[ids[1]], [ids[2]], ids.slice(3)]);
  assert.deepEqual(idsOf(compare(rows, stored, { remove: 'absentInArea' }).removed), [ids[3]]);
});

test('a number moves its hydrant further than 50 m only if the admin says so', () => {
  const stored = store([at(0, { ref: '1' }), at(100, { ref: '2' }), at(200, { ref: '3' })]);
  const rows = [at(0, { ref: '1' }), at(100, { ref: '2' }), at(251, { ref: '3' })];
  const { id } = stored[2];
  const { added, changes, distant } = compare(rows, stored);
  assert.deepEqual([added, changes, idsOf(distant)], [[rows[2]], [], [id]]);
  const decided = compare(rows, stored, { moves: { all: false, [id]: true } });
  assert.deepEqual([decided.added, idsOf(decided.moved)], [[], [id]]);
});

test('of two hydrants with one number, a row corrects the near one', () => {
  const stored = store([at(0, { ref: '1' }), at(5000, { ref: '1' })]);
  assert.deepEqual(idsOf(compare([at(5020, { ref: '1' })], stored).moved), [stored[1].id]);
});

test('renumbered rows stay with the hydrant at their position', () => {
  const stored = store([at(0, { ref: '1' }), at(40, { ref: '2' })]);
  const { changed } = compare([at(0, { ref: '2' }), at(40, { ref: '3' })], stored);
  assert.deepEqual(idsOf(changed), idsOf(stored));
});

test('two objects in one building stay two', () => {
  const stored = store([at(0, { name: 'Pharmacy' })], 'objects');
  assert.equal(compare([at(0, { name: 'Day care' })], stored, OBJECTS).added.length, 1);
});

test('a copied row does not take the place, and its plans, from the row that it was copied from', () => {
  const stored = store([at(0, { name: 'Pharmacy' })], 'objects');
  const [{ id }] = stored;
  const rows = [at(900, { id, name: 'Day care' }), at(0, { id, name: 'Pharmacy' })];
  const { added, changes } = compare(rows, stored, OBJECTS);
  assert.deepEqual([added, changes], [[rows[0]], []]);
});

test('importing any list again, in any order, does nothing, whatever people have edited', () => {
  const row = fc.record({ metres: fc.nat(30), ref: fc.constantFrom('', '', 'a', 'b', 'c') });
  const edit = fc.constantFrom({}, { status: 'defect' }, { kind: 'cistern' }, at(900));
  fc.assert(
    fc.property(fc.uniqueArray(row, { selector: ({ metres }) => metres }), edit, (rows, edited) => {
      const items = rows.map(({ metres, ref }) =>
        at(metres, { kind: 'pillar', status: 'ok', ref }),
      );
      const stored = store(items).map((place) => ({ ...place, ...edited }));
      const { added, changes } = compare([...items].reverse(), stored);
      assert.deepEqual([added, changes], [[], []]);
    }),
    { seed: 13 },
  );
});

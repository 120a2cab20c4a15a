import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import omit from 'lodash/omit.js';
import { STATUSES } from '../schemas/board.js';
import { boardOf, inOrder, nameKey } from './board.js';

const said = fc.record({
  name: fc.constantFrom('LF 10', 'lf10', 'DLK'),
  status: fc.constantFrom(null, ...STATUSES),
  from: fc.constantFrom(null, ...STATUSES),
  sector: fc.constantFrom(null, 'A', 'B'),
  after: fc.option(fc.nat(12).map(String)),
  createdAt: fc.nat(9).map((minute) => `2027-01-07T02:0${minute}:00.000Z`),
});
const entries = fc.array(said).map((all) => all.map((one, nth) => ({ ...one, id: String(nth) })));

test('entries give one board in any order of arrival, and every status keeps a time', () => {
  const plain = (all) => boardOf(all).map((unit) => omit(unit, 'entries'));
  fc.assert(
    fc.property(entries, (all) => {
      assert.equal(new Set(inOrder(all)).size, all.length);
      assert.deepEqual(plain([...all].reverse()), plain(all));
      assert.ok(boardOf(all).length <= 2);
      for (const unit of boardOf(all)) {
        for (const { status } of unit.entries)
          assert.ok(!status || unit.runs.some((run) => run[status]));
      }
    }),
    { seed: 16 },
  );
});

test('call signs that differ only in punctuation are one, unless the numbers differ', () => {
  assert.equal(nameKey('Florian 1/46-1'), nameKey('florian 1 46 1'));
  assert.notEqual(nameKey('Florian 1-11'), nameKey('Florian 11-1'));
});

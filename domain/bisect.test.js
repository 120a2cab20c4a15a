import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import { bisect } from './bisect.js';

test('bisect passes over exactly the smaller values within its range', () => {
  const property = fc.property(
    fc.array(fc.nat(9)),
    fc.nat(10),
    fc.nat(),
    fc.nat(),
    (list, value, ...ends) => {
      const sorted = sortBy(list);
      const [from, to] = sortBy(ends.map((end) => end % (list.length + 1)));
      const smaller = sorted.slice(from, to).filter((other) => other < value);
      assert.equal(bisect(sorted, value, from, to), from + smaller.length);
    },
  );
  fc.assert(property, { seed: 1 });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import clamp from 'lodash/clamp.js';
import { bisect } from './bisect.js';

test('bisect finds the boundary, and never looks outside its range', () => {
  const property = fc.property(fc.nat(20), fc.nat(20), fc.nat(45), (from, length, boundary) => {
    const to = from + length;
    const found = bisect(from, to, (at) => {
      assert.ok(at >= from && at < to);
      return at < boundary;
    });
    assert.equal(found, clamp(boundary, from, to));
  });
  fc.assert(property, { seed: 1 });
});

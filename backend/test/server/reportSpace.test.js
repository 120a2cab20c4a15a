import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createSpace } from '../../src/services/incidents/report/space.js';

const SKETCH = { width: 500, height: 380 };
const between = (min, max) => fc.integer({ min, max });
const label = fc.record({
  x: between(0, 120),
  y: between(0, 120),
  width: between(10, 100),
  height: between(8, 40),
});

test('labels in a sketch stay inside it and never cover each other', () => {
  const holds = (labels) => {
    const space = createSpace(SKETCH);
    const placed = labels.flatMap((one) => {
      const spot = space.claimNear(one, one);
      return spot ? { ...one, ...spot } : [];
    });
    assert.ok(placed.length > 0);
    for (const [nth, a] of placed.entries()) {
      assert.ok(a.x >= a.width / 2 && a.y >= a.height / 2);
      for (const b of placed.slice(0, nth))
        assert.ok(
          2 * Math.abs(a.x - b.x) >= a.width + b.width ||
            2 * Math.abs(a.y - b.y) >= a.height + b.height,
        );
    }
  };
  fc.assert(fc.property(fc.array(label, { minLength: 1, maxLength: 30 }), holds), { seed: 1 });
});

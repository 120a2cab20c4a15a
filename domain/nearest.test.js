import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM } from './geo.js';
import { leastHoses } from './hoses.js';
import { indexPoints, nearest } from './nearest.js';

const within = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
const AREAS = {
  'a town': fc.record({ lat: within(52, 52.02), lon: within(5, 5.03) }),
  'the world': fc.record({ lat: within(-90, 90), lon: within(-180, 180) }),
  'both sides of the date line': fc.record({
    lat: within(-17, -16.5),
    lon: fc.oneof(within(179.5, 180), within(-180, -179.5)),
  }),
};

for (const [name, point] of Object.entries(AREAS)) {
  test(`the nearest five equal brute force in ${name}`, () => {
    const reach = fc.constantFrom(100, 700, Infinity);
    fc.assert(
      fc.property(
        fc.array(point, { maxLength: 200, size: 'max' }),
        point,
        reach,
        fc.boolean(),
        (points, from, withinM, warm) => {
          const wanted = points
            .map((one) => distanceM(from, one))
            .filter((metres) => metres <= withinM)
            .sort((a, b) => a - b)
            .slice(0, 5);
          const found = nearest(points, from, 5, withinM, warm && indexPoints(points));
          assert.equal(found.length, wanted.length);
          found.forEach((one, at) =>
            assert.ok(Math.abs(distanceM(from, one.point) - wanted[at]) < 0.001),
          );
        },
      ),
      { seed: 5, numRuns: 150 },
    );
  });
}

test('hose lengths are rounded up, and never none', () => {
  assert.deepEqual(
    [0, 20, 20.1, 82].map((metres) => leastHoses(metres, 'metric')),
    [1, 1, 2, 5],
  );
  assert.equal(leastHoses(82, 'us'), 6);
});

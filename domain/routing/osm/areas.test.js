import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { destination } from '../../geo.js';
import { createCollector } from './collector.js';
import { createWayTable } from './wayTable.js';

const CENTER = { lat: 47, lon: 9 };
const ring = (firstId, radiusM, center = CENTER) =>
  range(12).map((nth) => ({
    type: 'node',
    id: firstId + nth,
    ...destination(center, radiusM, 30 * nth),
  }));
const way = (id, refs) => ({ type: 'way', id, refs });

// A district in four pieces, with an enclave and an exclave.
const nodes = [
  ...ring(0, 3000),
  ...ring(100, 500),
  ...ring(200, 400, destination(CENTER, 9000, 0)),
];
const pieces = range(4).map((nth) =>
  way(
    nth,
    range(3 * nth, 3 * nth + 4).map((id) => id % 12),
  ),
);
const ways = [...pieces, way(4, [...range(100, 112), 100]), way(5, [...range(200, 212), 200])];
const district = {
  type: 'relation',
  id: 7,
  tags: { type: 'boundary', boundary: 'administrative', name: 'Oberau', admin_level: '8' },
  members: ways.map(({ id }) => ({ type: 'way', ref: id, role: id === 4 ? 'inner' : 'outer' })),
};

function boundariesOf(items) {
  const collector = createCollector();
  items.forEach(collector.add);
  return collector.finish().boundaries;
}
const pointCounts = ({ polygons }) =>
  polygons.map((rings) => rings.map(({ length }) => length)).sort();

test('a boundary is assembled whatever the order and direction of its ways', () => {
  const order = fc.shuffledSubarray(district.members, { minLength: ways.length });
  fc.assert(
    fc.property(order, fc.nat(63), (members, flips) => {
      const turned = ways.map(({ id, refs }) =>
        way(id, (flips >> id) & 1 ? [...refs].reverse() : refs),
      );
      const [found] = boundariesOf([...nodes, ...turned, { ...district, members }]);
      assert.deepEqual(
        [found.id, found.name, found.level, found.complete],
        ['r7', 'Oberau', 8, true],
      );
      assert.deepEqual(pointCounts(found), [[13], [13, 13]]);
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('a boundary that the extract cuts is closed and marked, and left out when most is gone', () => {
  const [lacksNode] = boundariesOf([...nodes.slice(1), ...ways, district]);
  assert.deepEqual([lacksNode.complete, pointCounts(lacksNode)], [false, [[12, 13], [13]]]);
  const [lacksWays] = boundariesOf([
    ...nodes,
    ...ways.filter(({ id }) => id !== 0 && id !== 2),
    district,
  ]);
  assert.equal(lacksWays.complete, false);
  assert.deepEqual(boundariesOf([...nodes, pieces[0], district]), []);
});

test('the way table gives back any node ids', () => {
  const id = fc.integer({ min: -1e12, max: 1e13 });
  fc.assert(
    fc.property(fc.array(fc.array(id)), (lists) => {
      const table = createWayTable();
      lists.forEach((refs, nth) => table.add({ id: -nth, refs }));
      assert.deepEqual(
        [...lists, []].map((_, nth) => table.refsOf(-nth)),
        [...lists, []],
      );
    }),
    { seed: 4, numRuns: 30 },
  );
});

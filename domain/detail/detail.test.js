import assert from 'node:assert/strict';
import { test } from 'node:test';
import { area } from '@turf/area';
import fc from 'fast-check';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { bboxOf, destination, distanceM, growBbox } from '../geo.js';
import { circleRing, fromPosition } from '../geojson.js';
import { readerOf } from '../library/parts.js';
import { lengthOf } from '../routing/lines.js';
import { createCollector } from '../routing/osm/collector.js';
import { buildDetail } from './build/buildDetail.js';
import { cutDetail, openDetail } from './detailFile.js';
import { FINEST_LEVEL, LEVELS, NUMBER_LEVEL } from './grid.js';
import { KIND } from './kinds.js';
import { openTile } from './tile.js';

const degrees = (most) =>
  fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((steps) => steps / 1e5);
const anywhere = fc.record({ lat: degrees(70), lon: degrees(179) });
const around = (center, metres) => growBbox(bboxOf([center]), metres);
const circle = (center, metres) => circleRing(center, metres).map(fromPosition);
const assertNear = (got, wanted) =>
  assert.ok(Math.abs(got / wanted - 1) < 0.01, `${got} is not ${wanted}`);

async function featuresIn(bytes, bbox, level = FINEST_LEVEL) {
  const file = await openDetail(readerOf(bytes));
  const found = [];
  for (const key of file.tilesIn(bbox, level)) openTile(key, await file.read(key))(bbox, found);
  return found.map(({ feature }) => feature);
}

test('across tiles, a building comes once and whole, a wood keeps its clearing and a road its length', () =>
  fc.assert(
    fc.asyncProperty(anywhere, fc.nat(359), async (center, course) => {
      const shapes = [
        { kind: KIND.building, paths: [circle(center, 150)] },
        { kind: KIND.wood, paths: [circle(center, 900), circle(center, 500)] },
        {
          kind: KIND.street,
          name: 'Große Straße 🚒',
          paths: [[center, destination(center, 950, course)]],
        },
      ];
      const whole = buildDetail(shapes)([
        { ...center, number: '12½' },
        { ...center, number: '' },
      ]);
      const bbox = around(center, 1000);
      const bytes = await cutDetail(readerOf(whole), bbox);
      const features = await featuresIn(bytes, bbox);
      const [buildings, woods, streets] = ['building', 'wood', 'street'].map((kind) =>
        features.filter(({ properties }) => properties.kind === kind),
      );
      assert.equal(buildings.length, 1);
      assertNear(area(buildings[0]), Math.PI * 150 ** 2);
      assertNear(sumBy(woods, area), Math.PI * (900 ** 2 - 500 ** 2));
      assertNear(
        sumBy(streets, ({ geometry }) => lengthOf(geometry.coordinates.map(fromPosition))),
        950,
      );
      assert.equal(streets[0].properties.name, 'Große Straße 🚒');

      const numbers = await featuresIn(bytes, bbox, NUMBER_LEVEL);
      assert.deepEqual(
        numbers.map(({ properties }) => properties.name),
        ['12½'],
      );
      assert.ok(distanceM(fromPosition(numbers[0].geometry.coordinates), center) < 0.2);
      assert.deepEqual(
        await featuresIn(
          await cutDetail(readerOf(whole), around(destination(center, 5000, 0), 500)),
          bbox,
        ),
        [],
      );
    }),
    { seed: 13, numRuns: 40 },
  ));

test('a courtyard stays open, a clipped path takes no short cut, and a culvert is not drawn', () => {
  const center = { lat: 50, lon: 8 };
  const square = (firstId, metres) =>
    range(4).map((nth) => ({
      type: 'node',
      id: firstId + nth,
      ...destination(center, metres, 90 * nth),
    }));
  const collector = createCollector();
  [
    ...square(1, 40),
    ...square(5, 10),
    { type: 'way', id: 1, refs: [1, 2, 3, 4, 1] },
    { type: 'way', id: 2, refs: [5, 6, 7, 8, 5] },
    { type: 'way', id: 3, refs: [1, 2, 99, 3, 4], tags: { highway: 'path' } },
    { type: 'way', id: 4, refs: [1, 3], tags: { waterway: 'stream', tunnel: 'culvert' } },
    {
      type: 'relation',
      id: 1,
      tags: { type: 'multipolygon', building: 'school' },
      members: ['outer', 'inner'].map((role, nth) => ({ type: 'way', ref: nth + 1, role })),
    },
  ].forEach(collector.add);
  assert.deepEqual(
    Array.from(collector.finish().shapes, ({ kind, paths }) => [
      kind,
      ...paths.map(({ length }) => length),
    ]),
    [
      [KIND.building, 5, 5],
      [KIND.path, 2],
      [KIND.path, 2],
    ],
  );
});

test('a town is named on every level', async () => {
  const center = { lat: 47.1, lon: 9.5 };
  const bytes = buildDetail([{ kind: KIND.town, name: 'Oberau', paths: [[center]] }])([]);
  for (const level of LEVELS) {
    const [town] = await featuresIn(bytes, around(center, 500), level);
    assert.equal(town?.properties.name, 'Oberau', `level ${level}`);
  }
});

test('a house number is drawn though it names no street', async () => {
  const door = { lat: 47.1, lon: 9.5 };
  const collector = createCollector();
  collector.add({ type: 'node', id: 1, ...door, tags: { 'addr:housenumber': '7' } });
  const { shapes, addresses } = collector.finish();
  const [number] = await featuresIn(buildDetail(shapes)(addresses), around(door, 50), NUMBER_LEVEL);
  assert.equal(number?.properties.name, '7');
});

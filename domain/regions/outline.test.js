import assert from 'node:assert/strict';
import { test } from 'node:test';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { bboxContains, destination } from '../geo.js';
import { bboxRing, circleRing, fromPosition, toPosition } from '../geojson.js';
import { laidOut, region } from '../schemas/regions.js';
import { coverOf } from './cover.js';
import { insideOf, outsideOf } from './ground.js';
import { countTilePacks } from './tilePacks.js';
import { tileRange } from './tiles.js';

fc.configureGlobal({ seed: 112, numRuns: 120 });

const HOME = { lat: 50, lon: 8 };
const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
const district = (outline, more) => ({ name: 'Town', outline, minZoom: 0, maxZoom: 16, ...more });
const holds = (coordinates, point) =>
  booleanPointInPolygon(toPosition(point), { type: 'MultiPolygon', coordinates });

const place = fc
  .tuple(fc.integer({ min: 100, max: 9000 }), fc.nat(359))
  .map(([metres, course]) => destination(HOME, metres, course));
// Corners in any order, so that outlines cross themselves and each other.
const ring = fc.array(place.map(toPosition), { minLength: 4, maxLength: 9 });
const anyArea = fc
  .tuple(
    fc.array(fc.noBias(ring), { minLength: 1, maxLength: 3 }),
    fc.constantFrom(0, 300, 2000),
    fc.constantFrom(10, 14, 16),
  )
  .map(([rings, marginM, maxZoom]) => {
    const outline = { type: 'MultiPolygon', coordinates: rings.map((one) => [one]) };
    return laidOut(district(outline, { marginM, maxZoom }));
  });
const probes = fc.noBias(fc.array(place, { minLength: 30, maxLength: 30 }));

test('a few packs hold every tile under an outline and its margin', () => {
  fc.assert(
    fc.property(anyArea, probes, fc.nat(359), (area, points, course) => {
      const { outline, marginM, maxZoom, boxes } = area;
      const inMargin = outline.coordinates
        .flat(2)
        .map((corner) => destination(fromPosition(corner), marginM * 0.95, course));
      const inside = points.filter((point) => holds(outline.coordinates, point));
      const cover = coverOf(area, 16);
      for (const point of [...inside, ...(marginM ? inMargin : [])]) {
        const [x, y] = tileRange([point.lon, point.lat, point.lon, point.lat], maxZoom);
        const ranges = boxes.map((box) => tileRange(box, maxZoom));
        const holding = ranges.filter(([w, n, e, s]) => w <= x && x < e && n <= y && y < s);
        assert.equal(holding.length, 1);
        assert.ok(cover.some((box) => bboxContains(box, point)));
      }
      assert.ok(boxes.length <= 16);
      assert.ok(countTilePacks([area]) <= countTilePacks([{ ...area, boxes: null }]));
    }),
  );
});

test('the shade lies exactly where no region does', () => {
  fc.assert(
    fc.property(fc.array(anyArea, { minLength: 1, maxLength: 3 }), probes, (areas, points) => {
      const { outside } = outsideOf(areas);
      const grounds = areas.map((area) => insideOf([area]));
      for (const point of points) {
        assert.equal(holds(outside, point), !grounds.some((ground) => holds(ground, point)));
      }
    }),
    { numRuns: 60 },
  );
});

test('a slanting valley fits a device although its box would not', () => {
  const valley = polygon([
    [8, 50],
    [8.03, 50],
    [8.53, 50.35],
    [8.5, 50.35],
    [8, 50],
  ]);
  const saved = region.parse(district(valley));
  assert.deepEqual([saved.bbox, saved.outline], [[8, 50, 8.53, 50.35], valley]);
  assert.deepEqual(region.parse(saved), saved);
  assert.equal(region.safeParse({ ...saved, outline: null }).success, false);
});

test('the town that a district surrounds is not downloaded', () => {
  const { boxes } = region.parse(
    district(polygon(circleRing(HOME, 10_000), circleRing(HOME, 7000))),
  );
  assert.ok(!boxes.some((box) => bboxContains(box, HOME)));
});

test('a surveyed border with heights and an open ring is thinned, and keeps its islands', () => {
  const border = Array.from({ length: 30_000 }, (_, at) => [
    ...toPosition(destination(HOME, 6000 + 200 * Math.sin(at / 30), at * 0.012)),
    412,
  ]);
  const island = circleRing({ lat: 50.2, lon: 8 }, 4);
  const { outline, bbox } = region.parse(
    district({ type: 'MultiPolygon', coordinates: [[border], [island]] }),
  );
  assert.ok(outline.coordinates.flat(3).length <= 2000);
  assert.ok(bbox[3] > 50.2);
});

test('a border of many fine teeth is thinned, not refused', () => {
  const teeth = Array.from({ length: 20_000 }, (_, at) => [8 + at / 1e5, 50 + (at % 2) / 1e4]);
  const { outline } = region.parse(
    district({ type: 'Polygon', coordinates: [[...teeth, [8.2, 49.9], [8, 49.9]]] }),
  );
  assert.ok(outline.coordinates[0].length <= 1000);
});

test('an outline that is no area is refused with its cause', () => {
  const faults = [
    [
      polygon([
        [8, 50],
        [8.1, 50],
        [8.2, 50],
      ]),
      /encloses no area/,
    ],
    [polygon(bboxRing([-179, 50, 179, 51])), /180th meridian/],
    [polygon(bboxRing([500_000, 5e6, 501_000, 5.1e6])), /Too big/],
    [polygon(bboxRing([0, 30, 40, 60])), /maxZoom of 10 would fit/],
    [{ type: 'Point', coordinates: [8, 50] }, /outline/],
    [null, /Give a bbox or an outline/],
  ];
  for (const [outline, cause] of faults) {
    assert.match(region.safeParse(district(outline)).error.message, cause);
  }
});

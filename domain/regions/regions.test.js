import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bboxContains, bboxOf, growBbox } from '../geo.js';
import { region } from '../schemas/regions.js';
import { boxesOutside } from './coverage.js';
import { countTilePacks, estimateBytes, fitsOnDevice, zoomThatFits } from './tilePacks.js';
import { fromMercator, tileRange, toMercator } from './tiles.js';

fc.configureGlobal({ seed: 112, numRuns: 150 });

const square = (center, sideKm) => growBbox(bboxOf([center]), sideKm * 500);
const between = (min, max) => fc.double({ min, max, noNaN: true });
const area = (mostKm) =>
  fc
    .tuple(
      between(50, 50.2),
      between(8, 8.3),
      fc.integer({ min: 1, max: mostKm }),
      fc.nat(16),
      fc.nat(16),
    )
    .map(([lat, lon, km, a, b]) => ({
      bbox: square({ lat, lon }, km),
      minZoom: Math.min(a, b),
      maxZoom: Math.max(a, b),
    }));
const town = (sideKm, fields) => ({
  name: 'Town',
  bbox: square({ lat: 50, lon: 8 }, sideKm),
  minZoom: 0,
  maxZoom: 16,
  ...fields,
});

test('tiles are numbered as on every web map', () => {
  assert.deepEqual(tileRange([71.4, 51.15, 71.43, 51.17], 12), [2860, 1368, 2861, 1369]);
  assert.deepEqual(tileRange([-180, -90, 180, 90], 2), [0, 0, 4, 4]);
  const back = fromMercator(toMercator({ lat: -33.9, lon: 151.2 }));
  assert.ok(Math.hypot(back.lat + 33.9, back.lon - 151.2) < 1e-9);
});

test('tile packs are counted as by listing each one', () => {
  const bandOf = (zoom) => [15, 11, 6, 0].find((first) => zoom >= first);
  fc.assert(
    fc.property(fc.array(area(15), { maxLength: 4 }), (areas) => {
      const packs = new Set();
      for (const { bbox, minZoom, maxZoom } of areas) {
        for (let zoom = minZoom; zoom <= maxZoom; zoom += 1) {
          const [left, top, right, bottom] = tileRange(bbox, bandOf(zoom));
          for (let x = left; x < right; x += 1) {
            for (let y = top; y < bottom; y += 1) packs.add(`${bandOf(zoom)}/${x}/${y}`);
          }
        }
      }
      assert.equal(countTilePacks(areas), packs.size);
    }),
  );
});

test('the zoom that is offered fits, and the next one does not', () => {
  fc.assert(
    fc.property(area(900), (wanted) => {
      const upTo = (maxZoom) => [
        { ...wanted, minZoom: Math.min(wanted.minZoom, maxZoom), maxZoom },
      ];
      const zoom = zoomThatFits(wanted);
      assert.ok(fitsOnDevice(upTo(zoom)));
      assert.ok(zoom === wanted.maxZoom || !fitsOnDevice(upTo(zoom + 1)));
    }),
  );
});

test('a region past the limit is refused with a zoom that would fit', () => {
  assert.ok(region.safeParse(town(19)).success);
  const [issue] = region.safeParse(town(23)).error.issues;
  assert.deepEqual(issue.path, ['maxZoom']);
  assert.match(issue.message, /holds 750\. A maxZoom of 14 would fit/);
  assert.ok(region.safeParse(town(23, { maxZoom: 14 })).success);
  assert.match(
    region.safeParse(town(1, { bbox: [-180, -85, 180, 85] })).error.message,
    /maxZoom of 5/,
  );
});

test('a region with a reversed, empty or missing extent is refused', () => {
  const faults = [
    { bbox: [9, 50, 8, 51] },
    { bbox: [8, 50, 9, 50] },
    { bbox: [8, 50] },
    { bbox: null },
    { minZoom: 15, maxZoom: 14 },
    { maxZoom: 1e9 },
  ];
  for (const fault of faults) assert.equal(region.safeParse(town(5, fault)).success, false);
});

test('a region carries its estimated size, which grows with its area', () => {
  const { least, most } = estimateBytes(town(5));
  const { sizeMb } = region.parse(town(5, { sizeMb: 1 }));
  assert.ok(least < sizeMb * 1e6 && sizeMb * 1e6 < most);
  assert.ok(region.parse(town(18)).sizeMb > sizeMb);
});

test('the boxes outside others hold each outside point once', () => {
  const box = fc
    .tuple(fc.nat(6), fc.nat(6), fc.nat(3), fc.nat(3))
    .map(([x, y, w, h]) => [x, y, x + w + 1, y + h + 1]);
  fc.assert(
    fc.property(fc.array(box, { maxLength: 5 }), fc.nat(9), fc.nat(9), (boxes, x, y) => {
      const outside = boxesOutside(boxes);
      const holding = (some, lon, lat) =>
        some.filter((one) => bboxContains(one.flat(), { lon, lat })).length;
      const inside = (lon, lat) => holding(boxes, lon, lat) > 0;
      const here = inside(x + 0.5, y + 0.5);
      assert.equal(holding(outside, x + 0.5, y + 0.5), Number(!here));
    }),
    { numRuns: 1000 },
  );
});

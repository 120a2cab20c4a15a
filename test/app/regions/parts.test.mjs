import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { coverageLayer, regionOutlinesLayer } from '../../../src/services/regions/coverageLayer.js';
import { boxUnder, createFrameReader, frameAround } from '../../../src/services/regions/framing.js';
import { createProgressMeter } from '../../../src/services/regions/progressMeter.js';
import { EXPECTED_OF_MAP_PACKS, observeMapPacks } from '../../contract/mapPacks.mjs';
import { createMapPacks } from '../../fakes/mapPacks.js';
import { assertValidLayer } from '../../support/styleSpec.mjs';

const BOX = [8, 50, 8.1, 50.1];

test('the fake keeps the contract of map packs', async () => {
  assert.deepEqual(
    await observeMapPacks(createMapPacks(), 'mapbox://styles/a/day', BOX),
    EXPECTED_OF_MAP_PACKS,
  );
});

test('the layers are valid for Mapbox, and nothing is shaded without a download', () => {
  assertValidLayer(coverageLayer([{ bbox: BOX }], { night: true, label: 'Edge' }));
  assertValidLayer(regionOutlinesLayer([{ name: 'Town', bbox: BOX }], { night: false }));
  assert.deepEqual(
    Object.values(coverageLayer([], {}).sources).flatMap(({ data }) => data.features),
    [],
  );
});

test('the total goes from the estimate to the true size, and time left follows the recent pace', () => {
  const measure = createProgressMeter(500);
  const at = (seconds, completed) =>
    measure({ required: 100, completed, bytes: completed * 2 }, seconds * 1000);
  assert.deepEqual(at(0, 0), { fraction: 0, bytes: 0, totalBytes: 500, secondsLeft: null });
  assert.equal(at(5, 50).secondsLeft, 5);
  assert.equal(at(105, 75).secondsLeft, 100);
  assert.equal(at(200, 100).totalBytes, 200);
});

test('the frame around a box covers that box', () => {
  const hundredths = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
  const box = fc
    .tuple(
      hundredths(-17_000, 17_000),
      hundredths(-7000, 7000),
      hundredths(1, 300),
      hundredths(1, 300),
    )
    .map(([west, south, across, up]) => [west, south, west + across, south + up]);
  const side = fc.integer({ min: 200, max: 1200 });
  fc.assert(
    fc.property(box, side, side, (bbox, width, height) => {
      const framed = boxUnder(frameAround(bbox, { width, height }));
      framed.forEach((edge, i) => assert.ok(Math.abs(edge - bbox[i]) < 2e-5));
    }),
    { seed: 112 },
  );
});

test('a hand moves the framed box, and a keyboard that shrinks the map does not', () => {
  const [tall, shrinking, short] = [400, 300, 200].map((height) =>
    frameAround(BOX, { width: 400, height }),
  );
  const reader = createFrameReader();
  [tall, shrinking, short].forEach(reader.expect);
  assert.equal(reader.read(shrinking, short, BOX), null);
  assert.equal(reader.read(short, short, BOX), BOX);

  const moved = { ...short, center: { ...short.center, lon: 9.05 } };
  assert.equal(reader.read(moved, short, BOX)[0].toFixed(3), '9.000');
  assert.equal(reader.read(moved, tall, BOX), null);
});

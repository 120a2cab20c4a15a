import assert from 'node:assert/strict';
import { test } from 'node:test';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { bearingDeg, destination, distanceM, RADIANS } from './geo.js';
import { fromPosition, toPosition } from './geojson.js';
import { concentrationMgM3, sigmaY, sigmaZ } from './hazards/dispersion.js';
import { objectsByZone } from './plumeExposure.js';
import { cautionAreaOf, plumeContours, releaseOf } from './plume.js';
import { plumeRun } from './schemas/plumes.js';

const RUN = {
  lat: 50,
  lon: 8,
  rateGs: 100,
  windSpeedMs: 5,
  windDirDeg: 270,
  stability: 'D',
  thresholds: [1, 10, 100],
};
const SEEDED = { seed: 6, numRuns: 150 };

const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map((n) => min + (n / 1e6) * (max - min));
const anyRun = fc.record({
  lat: between(-70, 70),
  lon: between(-170, 170),
  rateGs: between(-1, 4).map((power) => 10 ** power),
  windSpeedMs: between(0, 30),
  windDirDeg: between(0, 360),
  stability: fc.constantFrom(...'ABCDEF'),
  thresholds: between(-1, 1).map((power) => [1, 3, 9].map((factor) => factor * 10 ** power)),
});

const contoursOf = (run) => plumeContours(releaseOf(run)).features;
const near = (actual, expected, share) =>
  assert.ok(Math.abs(actual / expected - 1) <= share, `${actual} is not about ${expected}`);
const inside = (area, metres, course) =>
  booleanPointInPolygon(toPosition(destination(RUN, metres, course)), area);

test('the spreads at 1 km are those of the Pasquill–Gifford curves', () => {
  const curves = {
    A: [209, 454],
    B: [154, 109],
    C: [103, 61],
    D: [68, 32],
    E: [51, 21.6],
    F: [34, 14],
  };
  for (const [stability, [across, up]] of Object.entries(curves)) {
    near(sigmaY(stability, 1000), across, 0.01);
    near(sigmaZ(stability, 1000), up, 0.01);
  }
});

test('the pieces of each vertical curve join up', () => {
  for (const stability of 'ABCDEF') {
    for (const metres of [100, 150, 200, 250, 300, 400, 500, 700, 1000, 2000, 3000, 4000, 7000]) {
      near(sigmaZ(stability, metres + 0.001), sigmaZ(stability, metres), 0.001);
    }
  }
});

test('a contour ends where the formula gives its threshold', () => {
  const atOneKm = 100_000 / (Math.PI * 5 * 68.13 * 32.09);
  near(contoursOf({ ...RUN, thresholds: [atOneKm] })[0].properties.reachM, 1000, 0.001);
});

test('a wind toward 90° carries three contours east', () => {
  const { features } = plumeContours({ ...RUN, windTowardDeg: 90 });
  assert.deepEqual(
    features.map(({ properties }) => properties.thresholdMgM3),
    RUN.thresholds,
  );
  for (const { geometry } of features) {
    assert.equal(Math.min(...geometry.coordinates[0].map(([lon]) => lon)), RUN.lon);
  }
  assert.deepEqual(contoursOf(RUN), features);
});

test('wind under 0.5 m/s counts as 0.5 m/s', () => {
  assert.deepEqual(
    contoursOf({ ...RUN, windSpeedMs: 0 }),
    contoursOf({ ...RUN, windSpeedMs: 0.5 }),
  );
});

test('a contour past 10 km is cut there, and says so', () => {
  const [wide, , narrow] = contoursOf({ ...RUN, rateGs: 1000, stability: 'F' });
  assert.deepEqual(
    [wide.properties.cut, wide.properties.reachM, narrow.properties.cut],
    [true, 10_000, false],
  );
  assert.deepEqual([inside(wide, 9990, 91), inside(wide, 10_010, 90)], [true, false]);
});

test('every corner of a contour lies on its threshold, and the run can be synced', () => {
  const property = fc.property(anyRun, (run) => {
    const contours = plumeContours(releaseOf(run));
    plumeRun.parse({ ...run, contours, incidentId: crypto.randomUUID() });
    for (const { geometry, properties } of contours.features) {
      for (const corner of geometry.coordinates[0].map(fromPosition)) {
        const off = (bearingDeg(run, corner) - run.windDirDeg + 180) * RADIANS;
        const [x, y] = [Math.cos(off), Math.sin(off)].map((part) => part * distanceM(run, corner));
        if (x > 2) near(concentrationMgM3(run, x, y), properties.thresholdMgM3, 0.005);
      }
    }
  });
  fc.assert(property, SEEDED);
});

test('the caution area reaches as far as half the lowest threshold, 30° to each side', () => {
  const area = cautionAreaOf({ ...RUN, thresholds: [10, 1, 100] });
  const { reachM } = contoursOf({ ...RUN, thresholds: [0.5] })[0].properties;
  assert.deepEqual(
    [59, 61, 119, 121, 270].map((course) => inside(area, reachM - 5, course)),
    [false, true, true, false, false],
  );
  assert.equal(inside(area, reachM + 5, 90), false);
});

test('the caution area, which routes keep out of, holds every contour', () => {
  const property = fc.property(anyRun, between(0, 3), between(-80, 80), (run, power, offDeg) => {
    const at = toPosition(destination(run, 10 ** power, run.windDirDeg + 180 + offDeg));
    const holds = (area) => booleanPointInPolygon(at, area);
    return holds(cautionAreaOf(run)) || !contoursOf(run).some(holds);
  });
  fc.assert(property, { ...SEEDED, numRuns: 500 });
});

test('under 1.5 m/s the caution area is a full circle', () => {
  assert.equal(inside(cautionAreaOf({ ...RUN, windSpeedMs: 1.4 }), 2000, 270), true);
  assert.equal(inside(cautionAreaOf({ ...RUN, windSpeedMs: 1.5 }), 2000, 270), false);
});

test('objects are listed under the area that is drawn around them', () => {
  const objects = fc
    .sample(fc.tuple(between(1.3, 3.7), between(40, 140)), { seed: 6, numRuns: 400 })
    .map(([power, course]) => destination(RUN, 10 ** power, course));
  const areas = [cautionAreaOf(RUN), ...contoursOf(RUN)];
  const zoneOf = (object) =>
    areas.findLastIndex((area) => booleanPointInPolygon(toPosition(object), area));
  objectsByZone(RUN, objects).forEach((zone, level) => {
    assert.ok(zone.length > 0);
    for (const entry of zone) near(entry.distanceM, distanceM(RUN, entry.object), 1e-5);
    assert.deepEqual(
      new Set(zone.map(({ object }) => object)),
      new Set(objects.filter((object) => zoneOf(object) === level)),
    );
  });
});

test('schools and hospitals come first, and the object at the source is in the worst zone', () => {
  const at = (type, metres) => ({ type, ...destination(RUN, metres, 110) });
  const zones = objectsByZone(RUN, [
    at('industry', 0),
    at('site', 500),
    at('hospital', 1500),
    at('school', 900),
  ]);
  assert.deepEqual(
    zones.map((zone) => zone.map(({ object }) => object.type)),
    [['school', 'hospital', 'site'], [], [], ['industry']],
  );
});

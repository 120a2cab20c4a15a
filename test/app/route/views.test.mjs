import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { circleRing, polygonFeature } from '../../../domain/geojson.js';
import { crossingsOf } from '../../../domain/routing/areas.js';
import { approachTo } from '../../../domain/routing/lines.js';
import { limitsOf } from '../../../domain/routing/osm/limits.js';
import { DEFAULT_VEHICLE, fits } from '../../../domain/routing/vehicle.js';
import { VEHICLE_FORMS } from '../../../src/services/route/vehicleForm.js';
import { somewhere } from '../../support/randomTown.mjs';

test('a vehicle typed in US units passes a sign of its own size, and no smaller one', () => {
  const { schema, valuesOf } = VEHICLE_FORMS.us;
  const vehicle = schema.parse({
    heightFt: '10',
    heightIn: '11',
    widthFt: '8',
    widthIn: '',
    weightLb: '42000',
  });
  assert.ok(fits(vehicle, limitsOf({ maxheight: `10'11"`, maxwidth: `8'`, maxweight: '21 st' })));
  assert.ok(!fits(vehicle, limitsOf({ maxheight: `10'10"` })));
  assert.deepEqual(Object.values(valuesOf(vehicle)), [10, 11, 8, 0, 42000]);
  assert.deepEqual(
    VEHICLE_FORMS.metric.schema.parse({ heightM: '3,3', widthM: '2.5', weightT: '16' }),
    DEFAULT_VEHICLE,
  );
  assert.ok(
    VEHICLE_FORMS.metric.schema.safeParse({ heightM: '330', widthM: '2.5', weightT: '16' }).error,
  );
});

test('a line crosses a circle when it comes nearer than the radius', () => {
  fc.assert(
    fc.property(
      somewhere,
      somewhere,
      somewhere,
      fc.integer({ min: 10, max: 300 }),
      (a, b, center, radiusM) => {
        const { offM } = approachTo(center)(a, b);
        fc.pre(Math.abs(offM - radiusM) > 1);
        const crossings = crossingsOf([a, b], polygonFeature([circleRing(center, radiusM)]));
        assert.equal(crossings.length, Number(offM < radiusM));
      },
    ),
    { seed: 9, numRuns: 500 },
  );
});

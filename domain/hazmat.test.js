import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getTimes } from 'suncalc';
import { isAfterSunset } from './daylight.js';
import { destination } from './geo.js';
import { pointsInside, shareOutside } from './hazards/doors.js';
import { CONTAINERS, isolationFor, reachesFurther, windClassOf, WINDS } from './hazmat.js';
import { zonesOf } from './hazmat/areas.js';
import { findMaterials } from './hazmat/findMaterials.js';
import { GERMAN_NAMES } from './hazmat/germanNames.js';
import { GUIDES, MATERIALS, TABLE_1, TABLE_3 } from './hazmat/tables.js';

const SPILL = { lat: 48, lon: 8 };
const rowsOf = (table) => table.split('\n').map((line) => line.split('|'));
const metres = (spill) => Object.values(isolationFor(spill));
const printed = (isolateM, km) => [Number(isolateM), Math.round(parseFloat(km) * 1000)];

test('chlorine, petrol and explosives give the guidebook’s distances', () => {
  assert.deepEqual(isolationFor({ un: '1017', large: false, night: false }), {
    isolateM: 60,
    downwindM: 300,
  });
  assert.deepEqual(metres({ un: 'UN 1017' }), [1000, 11_000]);
  assert.deepEqual(metres({ un: '1017', large: false, fire: true }), [800, 1500]);
  assert.deepEqual(metres({ un: '1203' }), [50, 300]);
  assert.deepEqual(metres({ un: '', material: 'Explosives, division 1.4 or 1.6' }), [250, 0]);
  for (const un of ['9999', 'constructor', undefined]) assert.equal(isolationFor({ un }), null);
});

test('every row of Table 1 holds under its name and where it is spilled', () => {
  for (const [un, title, ...cells] of rowsOf(TABLE_1)) {
    const spill = {
      un,
      material: title.replace(/ \(when spilled.*/, ''),
      inWater: title.endsWith('in water)'),
    };
    for (const [large, [isolateM, day, night]] of [
      [false, cells],
      [true, cells.slice(3)],
    ]) {
      if (!isolateM) continue;
      assert.deepEqual(metres({ ...spill, large, night: false }), printed(isolateM, day), title);
      assert.deepEqual(metres({ ...spill, large, night: true }), printed(isolateM, night), title);
    }
  }
});

test('every cell of Table 3 holds for its container and wind, with its plus', () => {
  for (const [un, container, isolateM, ...cells] of rowsOf(TABLE_3)) {
    cells.forEach((km, at) => {
      const spill = { un, container, large: true, night: at > 2, wind: WINDS[at % 3] };
      assert.deepEqual(metres(spill), printed(isolateM, km));
      assert.equal(reachesFurther(spill), km === '11.0+');
    });
  }
  assert.deepEqual(
    [9.9, 10, 20, 20.1].map((kmh) => windClassOf(kmh / 3.6)),
    ['low', 'moderate', 'moderate', 'high'],
  );
});

test('on land, every other material takes its guide’s distances', () => {
  const toxic = new Set(
    rowsOf(TABLE_1).flatMap(([un, name]) => (name.endsWith('in water)') ? [] : un)),
  );
  const guides = new Map(rowsOf(GUIDES).map(([guide, ...cells]) => [guide, cells]));
  for (const [un, guide, material] of rowsOf(MATERIALS).filter(([number]) => !toxic.has(number))) {
    const [liquid, solid, more, shape, fire] = guides.get(guide.slice(0, 3));
    const spill = { un, material, inWater: false, solid: true, large: false };
    const least = Number(solid || liquid);
    assert.deepEqual(metres(spill), [least, 0], material);
    assert.deepEqual(metres({ ...spill, fire: true }), [Math.max(least, fire), 0]);
    assert.deepEqual(
      metres({ ...spill, large: true }),
      shape === 'all_round' ? [Number(more), 0] : [least, Number(more)],
    );
    if (!/solid/i.test(material))
      assert.equal(metres({ ...spill, solid: undefined })[0], Number(liquid));
  }
});

test('not knowing something never shortens a distance', () => {
  const known = fc.record({
    large: fc.boolean(),
    night: fc.boolean(),
    inWater: fc.boolean(),
    solid: fc.boolean(),
    container: fc.constantFrom(...CONTAINERS),
    wind: fc.constantFrom(...WINDS),
  });
  const property = fc.property(known, (facts) => {
    for (const [un, , material] of rowsOf(MATERIALS)) {
      const spill = { un, material, ...facts };
      const [isolateM, downwindM] = metres(spill);
      for (const unknown of ['material', ...Object.keys(facts)]) {
        const worst = isolationFor({ ...spill, [unknown]: undefined });
        assert.ok(worst.isolateM >= isolateM && worst.downwindM >= downwindM, `${un} ${unknown}`);
      }
    }
  });
  fc.assert(property, { seed: 17, numRuns: 8 });
});

test('numbers, plates, and names in both languages find their material', () => {
  const typed = {
    1017: ['UN 1017', 'un1017', 'UN-Nr. 1017', '265/1017', '1017', 'chlorine', 'Chlor'],
    1005: ['Ammoniak', 'ammonia'],
    1203: ['Benzin', 'petrol', '33 1203'],
    1789: ['Salzsäure', 'salzsaeure'],
  };
  for (const [un, texts] of Object.entries(typed)) {
    for (const text of texts) {
      const [first] = findMaterials(text);
      assert.deepEqual([first.un, first.sure], [un, true], text);
    }
  }
  assert.match(findMaterials('UN 0081')[0].material, /^Explosives, division 1.1/);
  for (const text of ['', 'Mill Street 12', 'UN 9999', '(('])
    assert.deepEqual(findMaterials(text), []);
  for (const un of Object.keys(GERMAN_NAMES)) assert.ok(isolationFor({ un }), un);
});

test('the downwind area is a square from the spill, or a circle with no wind', () => {
  const at = ([east, north]) => destination(destination(SPILL, east, 90), north, 0);
  const inside = [
    [5, 495],
    [995, -495],
  ].map(at);
  const outside = [
    [-5, 0],
    [1005, 0],
    [500, 505],
  ].map(at);
  const downwind = (windDirDeg) =>
    zonesOf({ ...SPILL, isolateM: 60, downwindM: 1000, windDirDeg }).slice(1);
  assert.deepEqual(pointsInside([...inside, ...outside], downwind(270)), inside);
  assert.equal(pointsInside([at([-990, 0])], downwind(null)).length, 1);

  assert.equal(shareOutside(downwind(270), [{ bbox: [7, 47, 9, 49] }]), 0);
  assert.equal(shareOutside(downwind(270), [{ bbox: [7, 47, 9, 48] }]).toFixed(1), '0.5');
  assert.equal(shareOutside(downwind(270), []), 1);
});

test('night begins at sunset', () => {
  const sunset = Number(getTimes(new Date('2026-07-01T12:00Z'), SPILL.lat, SPILL.lon).sunset);
  assert.deepEqual(
    [-2, 2].map((minutes) => isAfterSunset(sunset + minutes * 60_000, SPILL)),
    [false, true],
  );
});

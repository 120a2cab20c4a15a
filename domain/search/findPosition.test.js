import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '../geo.js';
import { gridsAt, gridWithCode } from '../gridChoices.js';
import { formatNationalGrid } from '../nationalGrid.js';
import { findPosition } from './findPosition.js';

const BERN = { lat: 46.95108, lon: 7.43864 };

test('a map link gives its marker, or else the middle of its view', () => {
  for (const link of [
    'https://www.google.com/maps/place/Inn/@40.1,-3.2,17z/data=!3m1!4b1!8m2!3d47.5!4d-9.25',
    'https://www.google.com/maps/search/?api=1&query=47.5%2C-9.25',
    'https://www.google.com/maps/dir/47.1,-9.05/47.5,-9.25/@47.3,-9.15,11z',
    'https://www.google.com/maps/@47.5,-9.25,15z',
    'Caller sent https://maps.apple.com/?ll=47.5,-9.25&q=Pin just now',
    'https://www.openstreetmap.org/?mlat=47.5&mlon=-9.25#map=17/40.1/-3.2',
    'https://www.openstreetmap.org/#map=17/47.5/-9.25',
    'https://www.bing.com/maps?cp=47.5~-9.25',
    'geo:0.0,0.0?q=47.5,-9.25(Fire)',
  ])
    assert.deepEqual(findPosition(link), { kind: 'coordinates', lat: 47.5, lon: -9.25 }, link);
  for (const link of [
    'https://maps.app.goo.gl/a1b2',
    'https://www.google.com/maps/dir/47.1,-9.05/Inn/@47.3,-9.15,11z',
    'https://www.openstreetmap.org/directions?from=Inn&to=Mill#map=11/47.3/-9.15',
    'https://maps.example/?q=99.5,9.25',
  ])
    assert.equal(findPosition(link), null);
});

test('a national grid is read as crews write it', () => {
  for (const [epsg, point, ...texts] of [
    [
      2056,
      BERN,
      "2'600'000 / 1'200'000",
      '2 600 000 1 200 000',
      'N 1200000, E 2600000.0',
      '600000/200000',
    ],
    [28992, { lat: 52.15517, lon: 5.38721 }, '155000 463000', '463.000; 155.000'],
    [27700, { lat: 56.79685, lon: -5.0036 }, 'NN 16667 71283', 'nn16677128'],
  ]) {
    for (const text of texts)
      assert.ok(distanceM(findPosition(text, gridWithCode(epsg), point) ?? {}, point) < 20, text);
  }
});

test('numbers are no position without a grid, or far from the organization', () => {
  assert.equal(findPosition('2600000 1200000', null, BERN), null);
  assert.equal(findPosition('0791 234567', gridWithCode(2056), BERN), null);
  assert.equal(findPosition('2600000 1200000', { definition: '+proj=none' }, BERN), null);
  assert.deepEqual(['4326', '1', 'x', ''].map(gridWithCode), [null, null, null, null]);
});

test('every grid on offer reads its own example', () => {
  for (let lat = -47; lat < 70; lat += 1) {
    for (let lon = -10; lon < 179; lon += 2) {
      for (const grid of gridsAt({ lat, lon })) {
        const found = findPosition(formatNationalGrid({ lat, lon }, grid), grid, { lat, lon });
        assert.ok(distanceM(found ?? {}, { lat, lon }) < 2, `${grid.name} ${lat} ${lon}`);
      }
    }
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatPoint, parseAngle, parseCoordinates } from './coordinates.js';
import { distanceM } from './geo.js';
import { formatMgrs } from './gridReference.js';

function assertReads(text, point, withinM = 2) {
  const read = parseCoordinates(text);
  assert.ok(read && distanceM(read, point) < withinM, `${text} gave ${JSON.stringify(read)}`);
}

test('one tower reads the same however its position is written', () => {
  for (const text of [
    '43.642567, -79.387139',
    '43.642567 -79.387139',
    '43,642567 -79,387139',
    '43,642567; −79,387139',
    '(43.642567,-79.387139)',
    'geo:43.642567,-79.387139',
    '43.642567N 79.387139W',
    'W 79.387139 N 43.642567',
    '43°38′33.24″N 79°23′13.7″W',
    `43° 38' 33,24'' n, 79° 23' 13,7'' w`,
    '43°38’33.24”N79°23’13.7”W',
    'N43 38.554 W079 23.228',
    '43 38 33.24 -79 23 13.7',
    '17T 630084 4833438',
    '17 N 630084mE 4833438mN',
    'UTM 17t 0630084 4833438',
    '17T PJ 30084 33438',
    '17tpj3008433438',
  ])
    assertReads(text, { lat: 43.642567, lon: -79.387139 });
});

test('O is east, and S is a band or a hemisphere, whichever fits', () => {
  assertReads('N 47,14° O 9,52°', { lat: 47.14, lon: 9.52 });
  assertReads('56S 334900 6252290', parseCoordinates('56H 334900 6252290'));
  assert.equal(Math.round(parseCoordinates('56S 334900 6252290').lat), -34);
  assert.equal(Math.round(parseCoordinates('18S 323400 4307400').lat), 39);
});

test('addresses and impossible positions are no coordinates', () => {
  for (const text of [
    '12 14',
    '12-14',
    '12,14',
    '3511 12',
    'Mill Street 12',
    '95.1, 9.5',
    '47.1 N 9.5 N',
    '47°61′N 9°E',
    '61T 630084 4833438',
    '17C 630084 4833438',
    '17T AJ 30084 33438',
    '17T PJ 300 33438',
    'N2 E35',
  ]) {
    assert.equal(parseCoordinates(text), null, text);
  }
});

test('one angle is read in decimal or in degrees, minutes and seconds', () => {
  assert.deepEqual(
    ['47.5', ' 47,5 ', '-0 30 0', `81° 30' W`, `-81? 30' 0.0"`, '8:15:00'].map(parseAngle),
    [47.5, 47.5, -0.5, -81.5, -81.5, 8.25],
  );
  for (const text of ['', 'north', '2246703.4', '181', '47.5 30', '-47 N'])
    assert.equal(parseAngle(text), null, text);
});

test('what is shown reads back', () => {
  const point = fc
    .record({
      lat: fc.integer({ min: -79e6, max: 83e6 }),
      lon: fc.integer({ min: -179e6, max: 179e6 }),
    })
    .map(({ lat, lon }) => ({ lat: lat / 1e6, lon: lon / 1e6 }));
  fc.assert(
    fc.property(point, (one) =>
      [formatPoint, formatMgrs].forEach((format) => assertReads(format(one), one)),
    ),
    { seed: 3, numRuns: 400 },
  );
});

test('any text gives a real position or none', () => {
  const piece = fc.oneof(
    fc.nat(9_999_999).map(String),
    fc.nat(99).map(String),
    fc.constantFrom(...` ,.°'"-NSEWT`, 'PJ'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const point = parseCoordinates(pieces.join(''));
      return point === null || (Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180);
    }),
    { seed: 3, numRuns: 3000 },
  );
});

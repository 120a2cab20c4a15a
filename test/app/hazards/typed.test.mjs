import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { inLanguage, typedNumber } from '../../../domain/schemas/fields.js';
import { createText } from '../../../src/locales/index.js';
import { knownWind, NO_WIND } from '../../../src/services/hazards/cordonForm.js';
import { keepsWind, windAgeAfter } from '../../../src/services/hazards/plumeForm.js';

const NOW = Date.parse('2027-01-03T12:00Z');
const WEATHER = {
  lat: 50,
  lon: 8,
  windSpeedMs: 4,
  windDirDeg: 270,
  fetchedAt: '2027-01-03T10:02:00.000Z',
};
const TAKEN = { lat: 50.2, lon: 8, windAt: WEATHER.fetchedAt };
const [english, german] = ['en', 'de'].map((language) => createText({ language, units: 'metric' }));

const form = z.object({ amount: typedNumber(z.number()) });
const read = (amount, text) => form.safeParse(inLanguage(form, { amount }, text)).data?.amount;

test('a field takes every number as the app prints it', () => {
  const property = fc.property(fc.integer({ min: -2e6, max: 2e6 }), fc.nat(3), (whole, digits) => {
    const value = whole / 10 ** digits;
    for (const text of [english, german])
      assert.equal(read(text.format.number(value, 3), text), value);
  });
  fc.assert(property, {
    seed: 16,
    numRuns: 300,
    examples: [
      [1600, 0],
      [42_000, 0],
    ],
  });
});

test('thousands as the other language writes them are not taken for a fraction', () => {
  assert.deepEqual([read('1.600', english), read('42,000', german)], [undefined, undefined]);
});

test('a pre-filled wind keeps its age until both direction and speed are typed', () => {
  const turned = windAgeAfter(windAgeAfter(TAKEN, 'direction'), 'direction');
  assert.equal(turned.windAt, WEATHER.fetchedAt);
  assert.equal(windAgeAfter(turned, 'speed').windAt, null);
});

test('a pre-filled wind does not follow its source out of the weather’s reach', () => {
  assert.deepEqual(
    [50.1, 50.4].map((lat) => keepsWind(TAKEN, { lat, lon: 8 }, WEATHER)),
    [true, false],
  );
  assert.ok(keepsWind({ ...TAKEN, windAt: null }, { lat: 51, lon: 8 }, WEATHER));
});

test('a stale wind or a calm gives a cordon no direction', () => {
  assert.deepEqual(knownWind(WEATHER, TAKEN, NOW), NO_WIND);
  const then = Date.parse(WEATHER.fetchedAt);
  assert.deepEqual(
    [4, 0].map((windSpeedMs) => knownWind({ ...WEATHER, windSpeedMs }, TAKEN, then).windDirDeg),
    [270, null],
  );
});

test('an age is never told as half of what it is', () => {
  assert.deepEqual(
    [59, 118, 175, 47 * 60].map((minutes) => english.format.age(NOW - minutes * 60_000, NOW)),
    ['59 minutes ago', '118 minutes ago', '3 hours ago', '2 days ago'],
  );
});

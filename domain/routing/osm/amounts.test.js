import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { kmhOf, metresOf, tonnesOf } from './amounts.js';

const reads = (read, expected, spellings) => {
  for (const spelling of spellings) assert.equal(read(spelling), expected, spelling);
};

test('reads lengths, weights and speeds as mappers spell them', () => {
  reads(metresOf, 3.5, [
    '3.5',
    '3,5',
    '3.50 m',
    '3.5m',
    '350 cm',
    '3.5 Meter',
    '4;3.5',
    '3.5|default',
  ]);
  reads(metresOf, 3.81, [
    `12'6"`,
    `12' 6"`,
    `12'6''`,
    `12'-6"`,
    '12’6”',
    '12 ft 6 in',
    '12.5 ft',
    `12'6`,
  ]);
  reads(tonnesOf, 7.5, ['7.5', '7,5t', '7.5 T', '7500 kg', '7.500 kg', '7.5 tonnes']);
  reads(tonnesOf, 4.536, ['5 st', '5 tons', '10000 lbs', '10,000 lbs']);
  reads(kmhOf, 48.28, ['30 mph', '30mph']);
  reads(metresOf, Infinity, [undefined, '', 'none', 'default', 'no_sign', '0']);
  reads(kmhOf, Infinity, ['DE:urban', 'signals']);
});

test('gives a positive number or no limit for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...`0123456789.,;'" -mtfklbs`) });
  fc.assert(
    fc.property(fc.oneof(text, fc.string()), (value) =>
      [metresOf, tonnesOf, kmhOf].every((read) => read(value) >= 0),
    ),
    { seed: 7, numRuns: 2000 },
  );
});

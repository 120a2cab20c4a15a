import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { withTypo } from '../../test/support/typos.mjs';
import { distanceM } from '../geo.js';
import { buildAddressIndex } from './buildAddressIndex.js';
import { indexHydrants } from './findHydrants.js';
import { indexObjects } from './findObjects.js';
import { nearestAddress } from './nearestAddress.js';
import { searchPlaces } from './searchPlaces.js';

const ORIGIN = { lat: 48, lon: 8 };
const joined = (...parts) =>
  fc.tuple(...parts.map((options) => fc.constantFrom(...options))).map((chosen) => chosen.join(''));
const point = {
  lat: fc.nat(900).map((n) => 48 + n / 1e5),
  lon: fc.nat(900).map((n) => 8 + n / 1e5),
};
const address = fc.record({
  street: joined(
    ['', '', 'St. ', 'Große ', 'Van der ', '2e '],
    ['Goethe', 'Müller', 'Queen', 'Église', 'Stein', 'King’s', 'Åker'],
    ['straße', 'str.', 'weg', ' Street', ' Road', '-Allee'],
  ),
  number: joined(['1', '2', '12', '120', '7'], ['', '', 'a', ' B', '-bis', '/1']),
  postcode: fc.constantFrom('79100', '3511 AB', 'SW1A 2AA'),
  town: fc.constantFrom('Altdorf', 'Bad Säckingen'),
  ...point,
});
const town = fc.array(address, { minLength: 1, maxLength: 25, size: 'max' });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 4, numRuns: 150 });
const searchIn = (addresses) => {
  const books = [buildAddressIndex(addresses)];
  return (text) => searchPlaces({ books }, text, ORIGIN);
};
const alike = (title) => title.replace('str.', 'straße');
const has = (results, title) => results.some((result) => alike(result.title) === alike(title));

test('no result vanishes as more of its name is typed', () =>
  holds(town, (addresses) => {
    const [search, [{ street, number, postcode, town: place }]] = [searchIn(addresses), addresses];
    const house = `${street} ${number}`;
    const label = `${house}, ${postcode} ${place}`;
    for (let length = 1; length <= label.length; length++) {
      const typed = label.slice(0, length);
      assert.ok(has(search(typed), length <= street.length + 1 ? street : house), typed);
    }
  }));

test('one typo anywhere in the street still finds the house', () =>
  holds(town, fc.tuple(fc.nat(), fc.nat(), fc.nat()), (addresses, slip) => {
    const [{ street, number }] = addresses;
    const typed = `${withTypo(street, slip)} ${number}`;
    assert.ok(has(searchIn(addresses)(typed), `${street} ${number}`), typed);
  }));

test('the nearest address equals brute force', () =>
  holds(town, fc.record(point), (addresses, from) => {
    const numbered = addresses.map((one, index) => ({ ...one, number: String(index + 1) }));
    const least = Math.min(...numbered.map((one) => distanceM(from, one)));
    const found = nearestAddress([buildAddressIndex(numbered)], from);
    assert.ok(found ? Math.abs(found.distanceM - least) < 1 : least > 499);
  }));

test('any text can be indexed and asked for', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ maxLength: 300, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'ab1 ;|ü') }),
  );
  holds(
    fc.array(text, { minLength: 5, maxLength: 5 }),
    ([name, number, postcode, place, asked]) => {
      const records = [{ name, address: place, ref: number, kind: 'pillar', ...ORIGIN }];
      const indexes = {
        books: [buildAddressIndex([{ street: name, number, postcode, town: place, ...ORIGIN }])],
        objects: [indexObjects(records)],
        hydrants: [indexHydrants(records)],
      };
      for (const typed of [asked, `${name} ${number}`]) {
        for (const { lat, lon } of searchPlaces(indexes, typed, ORIGIN))
          assert.deepEqual({ lat, lon }, ORIGIN);
      }
    },
  );
});

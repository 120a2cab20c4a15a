import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openAddressBook } from './addressBook.js';
import { buildAddressIndex } from './buildAddressIndex.js';
import { indexHydrants } from './findHydrants.js';
import { indexObjects } from './findObjects.js';
import { searchPlaces } from './searchPlaces.js';

const street = (name, lat, numbers, town = 'Altdorf', postcode = '79100') =>
  numbers
    .split('/')
    .map((number, at) => ({ street: name, number, town, postcode, lat, lon: 8 + at / 5000 }));
const bookOf = (addresses) => openAddressBook(JSON.stringify(buildAddressIndex(addresses)));

const ADDRESSES = [
  ...street('Goethestraße', 48.001, '2/12/12a/14/120'),
  ...street('Goethestraße', 48.2, '12', 'Bad Neustadt', '79200'),
  ...street('Mühlenweg', 48.002, '3/5;7/20-24'),
  ...street('Mill Street', 48.003, '1/10/37'),
  ...street('Old Mill Road', 48.0001, '4'),
  ...street('Hill Street', 48.0002, '37'),
  ...street("Rue de l'Église", 48.004, '8'),
  ...street('St Mary’s Lane', 48.005, '6'),
  ...street('5th Avenue', 48.006, '5/350'),
  ...street('Oudegracht', 48.007, '99 B', 'Utrecht', '3511 AB'),
  ...street('Einödhof', 48.1, '1', '', ''),
  ...street('улица Абая', 48.008, '9'),
  ...street('Forest Track', 48.009, '', '', ''),
];
const at = (lat, fields) => ({ lat, lon: 8, address: '', ref: '', ...fields });
const INDEXES = {
  books: [bookOf(ADDRESSES)],
  objects: [
    indexObjects([
      at(48.003, { name: 'Mill Street depot', address: 'Mill Street 37', ref: 'O-101' }),
      at(48.3, { name: 'Mill' }),
      at(48.001, { name: 'Riverside school', address: 'Goethestr. 14' }),
    ]),
  ],
  hydrants: [
    indexHydrants([
      at(48.02, { kind: 'pillar', ref: 'H-0042' }),
      at(48.01, { kind: 'cistern', ref: 'H-0421' }),
    ]),
  ],
};

const find = (text, indexes = INDEXES, lat = 48) => searchPlaces(indexes, text, { lat, lon: 8 });
const nameOf = ({ record, title }) => title ?? record.name ?? record.ref;
const names = (...question) => find(...question).map(nameOf);

const TYPED = {
  'Goethestraße 12': [
    'Goethestraße 12',
    'GOETHESTRASSE 12',
    'Goethe Str. 12',
    'goethestr.12',
    '12 Goethe Straße',
    'Götestraße 12',
    'Geothestrasse 12',
    'Goethestr 12, 79100 Altdorf',
    'Altdorf Goethestr 12',
    'Goethestr 12 Altdrof',
    'Goethestr 12 Altdorf Germany',
    'Goethestraße 12, 79100 Altdorf',
  ],
  'Goethestraße 12a': [
    'Goethestr 12a',
    'Goethestr 12 a',
    '12 A Goethestraße',
    'Goethestr 12 a Altdorf',
  ],
  'Mühlenweg 3': ['muehlenweg 3', 'muhlenweg 3', 'Mühlen Weg 3', 'Mu\u0308hlenweg 3'],
  'Mühlenweg 7': ['Mühlenweg 7'],
  'Mühlenweg 22': ['Mühlenweg 22'],
  'Mill Street 37': ['37 Mill St', 'mill st. 37', 'Mill Stret 37', 'millstreet 37'],
  'Old Mill Road 4': ['4 Old Mill Rd', 'mill road 4'],
  "Rue de l'Église 8": ['8 rue de l eglise', 'eglise 8'],
  'St Mary’s Lane 6': ['6 Saint Marys Ln', "St. Mary's Lane 6"],
  '5th Avenue 5': ['5 5th Ave', '5th Avenue 5'],
  '5th Avenue': ['5th av'],
  'Oudegracht 99 B': ['oudegracht 99b 3511AB', 'Oude Gracht 99-b, 3511 AB Utrecht'],
  'Einödhof 1': ['einoedhof 1', 'Einödhof 1, 79111 Hinterwald'],
  'улица Абая 9': ['АБАЯ 9'],
  'Forest Track': ['forest tr altdorf'],
  'Riverside school': ['riverside', 'school riversde', 'school goethestraße'],
  'Mill Street depot': ['depot', 'mill st depot', 'o101'],
  'H-0042': ['h 0042', 'hydrant 42', 'pillar', 'Pillar hydrant H-0042'],
  'H-0421': ['Zisterne', 'hydrant'],
};

for (const [wanted, texts] of Object.entries(TYPED)) {
  test(`${wanted} comes first however it is typed`, () => {
    assert.deepEqual(
      texts.filter((text) => names(text)[0] !== wanted),
      [],
    );
  });
}

test('an exact name ranks before a prefix, and that before a fuzzy match, however near', () => {
  assert.deepEqual(names('mill'), [
    'Mill',
    'Old Mill Road',
    'Mill Street depot',
    'Mill Street',
    'Hill Street',
  ]);
  assert.deepEqual(names('Goethestr 12 Altdorf'), [
    'Goethestraße 12',
    'Goethestraße 12a',
    'Goethestraße 120',
  ]);
});

test('of equals the nearer comes first, unless a town or postcode decides', () => {
  assert.equal(find('Goethestr 12')[0].locality, '79100 Altdorf');
  assert.equal(find('Goethestr 12', INDEXES, 48.3)[0].locality, '79200 Bad Neustadt');
  for (const text of ['Goethestr 12 Neustadt', '79200 Goethestr 12']) {
    assert.deepEqual(
      find(text).map(({ label }) => label),
      ['Goethestraße 12, 79200 Bad Neustadt'],
    );
  }
  assert.equal(find('Goethestr 12, Bad Neustadt, Germany')[0].locality, '79200 Bad Neustadt');
});

test('an unknown house number offers the street and says so', () => {
  for (const number of ['99', '3', '37c']) {
    const [first] = find(`Mill Street ${number}`);
    assert.deepEqual(
      [first.title, first.unknownNumber, first.exact],
      ['Mill Street', number, false],
    );
  }
});

test('only a house given in full is exact', () => {
  const exact = (text) =>
    find(text)
      .filter((result) => result.exact)
      .map(nameOf);
  assert.deepEqual(exact('37 Mill St, Altdorf'), ['Mill Street 37']);
  for (const text of ['Mill Street', 'Mill 37', 'Mill Stret 37', 'Mill Street 37 Elsewhere'])
    assert.deepEqual(exact(text), [], text);
});

test('a town that only begins like the one named is never taken for it', () => {
  const books = [
    bookOf([
      ...street('Landstrasse', 48, '92/94', 'Triesenberg'),
      ...street('Landstrasse', 48.1, '92', 'Triesen'),
    ]),
  ];
  const read = (text) =>
    find(text, { books }).map(({ locality, exact }) => [locality.split(' ').at(-1), exact]);
  assert.deepEqual(read('Landstrasse 92, Triesen'), [
    ['Triesen', true],
    ['Triesenberg', false],
  ]);
  assert.deepEqual(read('Landstrasse 94, Triesen'), [
    ['Triesen', false],
    ['Triesenberg', false],
  ]);
});

test('overlapping regions give a house once, and do not call it unknown', () => {
  const books = [bookOf(ADDRESSES), bookOf(ADDRESSES), bookOf(street('Mühlenweg', 48.002, '5'))];
  assert.deepEqual(names('Mühlenweg 3', { books }), ['Mühlenweg 3']);
});

test('at most 50 results come, the nearest ones, also from overlapping regions', () => {
  const book = bookOf(
    Array.from({ length: 400 }, (_, n) => street(`Lane ${400 - n}`, 48.4 - n / 1000, '')).flat(),
  );
  assert.deepEqual(
    names('lane', { books: [book, book] }),
    Array.from({ length: 50 }, (_, n) => `Lane ${n + 1}`),
  );
});

test('coordinates are a result of their own, and nonsense gives none', () => {
  assert.deepEqual(find('48.5, 8.25'), [{ kind: 'coordinates', lat: 48.5, lon: 8.25 }]);
  for (const text of ['', ' ,. ', 'xyzzy', 'constructor', '__proto__'])
    assert.deepEqual(find(text), []);
});

test('an index of another version is refused', () => {
  assert.throws(() => openAddressBook('{"version":2}'), { code: 'address_index_version' });
});

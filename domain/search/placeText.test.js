import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import omit from 'lodash/omit.js';
import { scoreWordings, wordPlaces } from '../../test/support/dispatchWordings.mjs';
import { landmarkTown } from '../../test/support/landmarkTown.mjs';
import { distanceM } from '../geo.js';
import { createCollector } from '../routing/osm/collector.js';
import { openAddressBook } from './addressBook.js';
import { buildAddressIndex } from './buildAddressIndex.js';
import { indexObjects } from './findObjects.js';
import { placeText } from './placeText.js';
import { searchPlaces } from './searchPlaces.js';

const reopen = (index) => openAddressBook(JSON.stringify(index));

function bookOf({ nodes, ways }) {
  const collector = createCollector();
  [...nodes, ...ways].forEach(collector.add);
  const { addresses, landmarks } = collector.finish();
  return reopen(buildAddressIndex(addresses, landmarks));
}

const town = landmarkTown();
const { at } = town;
const book = bookOf(town);
const object = (name, address, point, ref = '') => ({ name, address, ref, ...point });
const INDEXES = {
  // Regions overlap.
  books: [book, reopen(book)],
  objects: [
    indexObjects([
      object('General hospital', '', at(700, 100), 'BMA 4711'),
      object('Paint works', 'Marktstr. 2, 6460 Altdorf', at(100, 80)),
      object('Sawmill', 'Waldweg 20-24', at(50, 600)),
    ]),
  ],
};
const place = (text, indexes = INDEXES) => placeText(indexes, text, at(0, 0));
const search = (text, indexes = INDEXES) => searchPlaces(indexes, text, at(6400, 0));
const isAt = (result, point) => Boolean(result) && distanceM(result, point) < 15;

const PLACED = {
  'a house': [
    at(230, 15),
    'Marktstrasse 38, 2. OG, Altdorf',
    'Altdorf, Marktstr. 38 (Hinterhaus)',
    '6460 Altdorf - Oberdorf, Marktstrasse 38',
    'Marktstrasse Nr. 038',
    'Marktstrasse 38.000',
    'Marktstrasse 38/2',
    '2/38 Marktstrasse',
    'Marktstrasse 38-40 Altdorf',
    'Marktstrasse, 38',
    '38 Marktstrasse #2, Altdorf, PA',
    'Marktstrasse 38, smoke from the roof',
    'Marktstrasse 38, Altdorf (Zufahrt über Bogenweg)',
  ],
  'one of two namesakes': [at(6100, 15), 'Marktstrasse 19, Neudorf', '6470, Marktstrasse 19 Top 3'],
  'a numbered street': [at(1015, 700), '12 N Fifth St', '12 North 5th Street Apt 4B'],
  'a block': [at(1100, 515), '2000 block of Fleet St', '2000 BLK FLEET ST, ALTDORF'],
  'a junction': [
    at(300, 0),
    ...['/', ' & ', ' and ', ' at ', ' Ecke '].map((joint) => `Marktstr.${joint}Muehlegasse`),
    'Altdorf, Kreuzung Mühlegasse / Marktstrasse',
  ],
  'a junction by short names': [at(1000, 500), 'Fifth & Fleet'],
  'a roundabout': [at(1000, 0), 'Marktstrasse / N 5th St'],
  'an inn that is called like a far street': [at(310, 250), 'Restaurant Trotte'],
  'an inn by its type': [at(320, 100), 'Gasthaus Löwen, Altdorf'],
  'a branch': [at(6200, 20), 'Konsum Neudorf'],
  'a hut, not its signpost': [at(10, 2010), 'Grauhütte'],
  'a peak': [at(0, 3000), 'Grauspitz'],
  'a rescue point': [at(500, 2500), 'AD-104', 'Rettungspunkt AD 104'],
  'a kilometre': [at(2000, 1000), 'A13 km 12,5', 'km 12.500 A 13'],
  'a kilometre with the same digits': [at(2000, 2000), 'A13 km 125'],
  'an exit': [at(1980, 1500), 'A13 southbound exit 9'],
  'an object': [at(700, 100), 'General hospital Altdorf', 'BMA 4711'],
};

for (const [what, [point, ...texts]] of Object.entries(PLACED)) {
  test(`${what} is placed, and comes first in search`, () => {
    assert.deepEqual(
      texts.filter((text) => !isAt(place(text).place, point)),
      [],
    );
    assert.deepEqual(
      texts.filter((text) => !isAt(search(text)[0], point)),
      [],
      'search',
    );
  });
}

const OFFERED = {
  'Marktstrasse 19': ['Marktstrasse 19', 'Marktstrasse 19'],
  'Marktstrasse 7, Altdorf': ['Marktstrasse 7', 'Marktstrasse 7'],
  'Marktstrasse 38, Fernhausen': ['Marktstrasse 38'],
  'Marktstrasse 38, 9999 Fernhausen, Kreis Altdorf': ['Marktstrasse 38'],
  'Obere Marktstrasse 38, Altdorf': ['Marktstrasse 38'],
  'Marktstrasse 38c, Altdorf': ['Marktstrasse 38'],
  'Marktstrasse 2. OG, Altdorf': ['Marktstrasse'],
  'Marktstrasse 38, Neudorf': ['Marktstrasse'],
  'Markstrasse 38': ['Marktstrasse 38'],
  'A2/Marktstrasse, Altdorf': [],
  'Bogenweg, Altdorf (Marktstrasse 38 ruft an)': [],
  'Marktstrasse / Bogenweg': ['Marktstrasse / Bogenweg', 'Marktstrasse / Bogenweg'],
  'Mühlegasse / Bogenweg': ['Mühlegasse', 'Bogenweg'],
  Mühlegasse: ['Mühlegasse'],
  Konsum: ['Konsum', 'Konsum'],
  'Löwen, Trotte': [],
  '500 m north of Grauspitz': ['Grauspitz'],
  Bannwald: ['Bannwald'],
  Oberdorf: ['Oberdorf'],
  'General hospital, Neudorf': ['General hospital'],
  'A13 Ausfahrt Riedwies': ['A 13 Exit 9 Riedwies', 'A 13 Exit 9 Riedwies'],
  'A13 km 13': ['A 13 km 12.5'],
};

for (const [text, offered] of Object.entries(OFFERED)) {
  test(`"${text}" is left to a person`, () => {
    const { place: found, candidates } = place(text);
    assert.equal(found, null);
    assert.ok(candidates.length > 0);
    assert.deepEqual(
      candidates.slice(0, offered.length).map((one) => one.title ?? one.record.name),
      offered,
    );
  });
}

test('an object is the scene by its name, number or address, never by being near', () => {
  const texts = [
    'Marktstrasse 2',
    'Paint works, 2 Marktstrasse',
    'Waldweg 22',
    'BMA 4711, Altdorf',
    'Marktstrasse 36',
  ];
  assert.deepEqual(
    texts.map((text) => place(text).object?.name),
    ['Paint works', 'Paint works', 'Sawmill', 'General hospital', undefined],
  );
});

test('of two objects at one address, the house is placed and neither is chosen', () => {
  const records = ['Bakery', 'Dentist'].map((name, n) =>
    object(name, 'Marktstrasse 36', at(200, 20 + 90 * n)),
  );
  const indexes = { books: [book], objects: [indexObjects(records)] };
  const { place: found, object: chosen } = place('Marktstrasse 36', indexes);
  assert.deepEqual([found.title, chosen], ['Marktstrasse 36', null]);
  assert.equal(place('Dentist, Marktstrasse 36', indexes).object.name, 'Dentist');
});

test('codes and links that name no place find no street', () => {
  for (const text of ['MA 1203', 'M-9999', 'https://maps.example/fleet/2001'])
    assert.deepEqual([search(text), place(text).candidates], [[], []], text);
});

test('a result says which words it leaves unused, and ranks below one that leaves fewer', () => {
  assert.deepEqual(
    search('General hospital Süd Trotte').map(({ title, record, unused }) => [
      title ?? record.name,
      unused,
    ]),
    [
      ['General hospital', ['Süd Trotte']],
      ['Trotte', ['General hospital Süd']],
    ],
  );
});

test('an unused ordinal is quoted whole, though its digit is the house number', () => {
  const objects = [indexObjects([object('General hospital', 'College Lane 2', at(0, 0))])];
  assert.deepEqual(search('General hospital, 2nd blue ward', { objects })[0].unused, [
    '2nd blue ward',
  ]);
});

test('an address is written as its country writes it', () => {
  const books = [bookOf(landmarkTown({ lat: 40.2, lon: -76.8 }))];
  assert.equal(search('Fleet St 2001', { books })[0].title, '2001 Fleet Street');
  assert.equal(search('2001 Fleet St')[0].title, 'Fleet Street 2001');
});

test('an index with only the keys of 1.0 places houses, and offers the streets of a junction', () => {
  const books = [
    reopen(
      omit(book, 'places', 'placeTerms', 'junctions', 'streets.junctions', 'streets.numberFirst'),
    ),
  ];
  assert.ok(isAt(place('Marktstrasse 38, 2. OG, Altdorf', { books }).place, at(230, 15)));
  assert.equal(place('Mühlegasse / Marktstrasse', { books }).candidates[0].kind, 'street');
});

test('of seeded dispatch wordings, 95% of the clear ones are placed and none wrongly', () => {
  const { clear, missed, wrong } = scoreWordings(
    wordPlaces([...town.nodes, ...town.ways], 7, 400),
    (text) => place(text, { books: [book] }).place,
  );
  assert.deepEqual(wrong, []);
  assert.ok(
    clear.length > 200 && missed.length <= 0.05 * clear.length,
    missed.map(({ text }) => text).join('\n'),
  );
});

test('any jumble of words is placed or offered, never both', () => {
  const word = fc.constantFrom(
    ...'Marktstrasse Löwen A13 km exit NB 38 2. OG Nr. Apt block of at / ( ) , - # ½ İ ’ Altdorf constructor'.split(
      ' ',
    ),
  );
  const jumble = fc.array(fc.oneof(word, word, fc.string({ unit: 'binary' })));
  fc.assert(
    fc.property(jumble, fc.constantFrom(' ', ''), (words, gap) => {
      const found = place(words.join(gap));
      assert.ok(!found.place || !found.candidates.length);
    }),
    { seed: 3, numRuns: 400 },
  );
});

test('a floor does not lengthen the number in a name', () => {
  const stations = ['Station 1', 'Station 11'].map((name, nth) => ({
    type: 'node',
    id: 900 + nth,
    ...at(600 * nth, 800),
    tags: { leisure: 'fitness_station', name },
  }));
  const indexes = { books: [bookOf({ ...town, nodes: [...town.nodes, ...stations] })] };
  for (const text of ['Station 1, 1. OG', 'Station 1 1st floor'])
    assert.equal(place(text, indexes).place?.title, 'Station 1', text);
});

test('a street that is named twice is no junction', () => {
  const renamed = (way) =>
    way.tags.name === 'North 5th Street'
      ? { ...way, tags: { ...way.tags, name: 'North Fleet Street' } }
      : way;
  const indexes = { books: [bookOf({ ...town, ways: town.ways.map(renamed) })] };
  assert.equal(place('Fleet St / Fleet Street', indexes).place, null);
  assert.ok(isAt(place('N Fleet St / Fleet Street', indexes).place, at(1000, 500)));
});

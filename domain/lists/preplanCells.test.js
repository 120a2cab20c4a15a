import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { dialledDigits } from '../preplans/preplan.js';
import { mapObject } from '../schemas/places.js';
import { HAZARDS, preplan } from '../schemas/preplans.js';
import { checkList } from './checkList.js';
import { LIST_FORMATS } from './exportList.js';
import { textTable } from './readTable.js';
import { runToEnd } from './runToEnd.js';

const DEPOT = { name: 'Depot', lat: -33.9, lon: 151.2 };

const check = (file) =>
  runToEnd(checkList(runToEnd(textTable(Buffer.from(file))), { collection: 'objects' }));

function read(cells) {
  const { items, warnings } = check(Papa.unparse([{ ...DEPOT, ...cells }]));
  const { name, lat, lon, ...fields } = items[0];
  assert.deepEqual({ name, lat, lon }, DEPOT);
  return [fields, ...Object.keys(warnings)];
}

test('a pre-plan comes back whole from each export', () => {
  const words = fc.oneof(
    fc.string({ maxLength: 20 }),
    fc.constantFrom('=1+1', 'Tor 2; links: 0761 123456', '-33.9001, 151.2001', 'a | b\nc'),
  );
  const phone = fc.constantFrom('', '112', '+49 (0)761 12-34', '0761/123456', '(555) 010-0199');
  const spot = fc.constantFrom({}, { lat: -33.90012345678, lon: 151.2 });
  const point = fc.option(fc.tuple(spot, words).map(([at, note]) => ({ ...at, note })));
  const people = fc.option(fc.nat(20_000));
  const fields = fc.record({
    hazards: fc.subarray(HAZARDS),
    hazardNote: words,
    contacts: fc.array(fc.record({ name: words, phone }), { maxLength: 4 }),
    peopleByDay: people,
    peopleByNight: people,
    entrance: point,
    keySafe: point,
    alarmPanel: point,
  });
  const comesBack = fc.property(fields, (given) => {
    const object = mapObject.parse({ ...DEPOT, ...given });
    for (const { write } of Object.values(LIST_FORMATS)) {
      const [item] = check(write('objects', [object])).items;
      assert.deepEqual(preplan.parse(item), preplan.parse(object));
    }
  });
  fc.assert(comesBack, { seed: 17, numRuns: 60 });
});

test('a spreadsheet takes no exported contact or point for a number or a formula', () => {
  const objects = [{ phone: '+49761123456' }, { name: '=cmd()', phone: '0761' }].map((contact) =>
    mapObject.parse({ ...DEPOT, contacts: [contact], entrance: DEPOT }),
  );
  const { data } = Papa.parse(LIST_FORMATS.csv.write('objects', objects), { header: true });
  assert.deepEqual(
    [data[0].contacts, data[1].contacts, data[0].entrance],
    ['Tel.: +49761123456', "'=cmd(): 0761", "'-33.900000, 151.200000"],
  );
});

const contacts = (...all) => ({ contacts: all.map(([name, phone]) => ({ name, phone })) });
const inWords = (note) => ({ lat: null, lon: null, note });

// prettier-ignore
for (const [cells, ...expected] of [
  [{ Gefahren: 'PV-Anlage; Ätzend' }, { hazards: ['corrosive', 'solar'] }],
  [{ Gefahren: 'keine' }, {}],
  [{ Hazards: 'no gas' }, { hazardNote: 'no gas' }],
  [{ Hazards: 'gas, 6,400 l' }, { hazards: ['gas'], hazardNote: 'gas, 6,400 l' }],
  [{ Ansprechpartner: 'Pforte 2', Telefon: '0761 123456' }, contacts(['Pforte 2', '0761 123456'])],
  [{ 'Contact name': 'Gate; Porter', Phone: '555 0101; 555 0102' }, contacts(['Gate', '555 0101'], ['Porter', '555 0102'])],
  [{ Kontakt: 'Pforte Tel. 0761/123456, Wache (0170 5550123)' }, contacts(['Pforte', '0761/123456'], ['Wache', '0170 5550123'])],
  [{ Telefon: '4.97611E+11' }, contacts(['4.97611E+11', '']), 'phone_unreadable'],
  [{ 'Personen Tag': 'ca. 1.200', 'Personen Nacht': '0' }, { peopleByDay: 1200, peopleByNight: 0 }],
  [{ 'People by day': '20-30' }, {}, 'people_unreadable'],
  [{ FSD: 'Tor 2', Zugang: '1, 2' }, { keySafe: inWords('Tor 2'), entrance: inWords('1, 2') }],
  [{ Entrance: '33.9, 151.2 | Gate' }, { entrance: inWords('Gate') }, 'point_far'],
]) {
  test(`reads ${JSON.stringify(cells)}`, () => assert.deepEqual(read(cells), expected));
}

test('a number is dialled without its marks, and without a zero that is only for callers at home', () => {
  const written = ['+49 (0)761 12-34', '(0761) 12/34', '(0)761 1234'];
  assert.deepEqual(written.map(dialledDigits), ['+497611234', '07611234', '07611234']);
});

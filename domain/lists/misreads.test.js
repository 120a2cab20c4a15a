import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkList } from './checkList.js';
import { collectionOf } from './listPlan.js';
import { textTable } from './readTable.js';
import { runToEnd } from './runToEnd.js';

const [GERMANY, KANSAS] = ['7.9;47.9', '-98.2;38.4'];

const tableOf = (file) => runToEnd(textTable(Buffer.from(file)));
const check = (file, options) =>
  runToEnd(checkList(tableOf(file), { collection: 'hydrants', ...options }));
const column = (header, cells, where = GERMANY, choices = {}) =>
  check(
    [`lon;lat;kind;${header}`, ...cells.map((cell, at) => `${where}${at};UH;${cell}`)].join('\n'),
    { choices },
  );
const valuesOf = (field, ...list) => column(...list).items.map((item) => item[field] ?? null);

test('a flow without a unit is asked about only where gpm is usual', () => {
  assert.match(column('flow', ['', '950'], KANSAS).plan.question.message, /no unit \(line 3: 950/);
  assert.equal(column('flow', ['500-999'], KANSAS).plan.question.code, 'list_needs_flow_unit');
  assert.deepEqual(valuesOf('flowLpm', 'flow', ['1000'], KANSAS, { flowUnit: 'gpm' }), [3785]);
  assert.deepEqual(valuesOf('flowLpm', 'flow', ['1000 gpm', '0'], KANSAS), [3785, null]);
  assert.deepEqual(valuesOf('flowLpm', 'flow', ['1000']), [1000]);
});

test('diameters and pressures are read in their own units, or pointed out', () => {
  assert.deepEqual(valuesOf('diameterMm', 'Nennweite', ['DN 80', '100 mm', '4 Zoll', '10', '0']), [
    80,
    100,
    102,
    null,
    null,
  ]);
  assert.deepEqual(valuesOf('diameterMm', 'Durchmesser in cm', ['10']), [100]);
  assert.deepEqual(valuesOf('diameterMm', 'MAIN_SIZE', ['6', '150'], KANSAS), [152, 150]);
  assert.deepEqual(valuesOf('pressureBar', 'Ruhedruck', ['4,5', '400 kPa', '60']), [4.5, 4, null]);
  assert.deepEqual(valuesOf('pressureBar', 'Pressure', ['58', '4.5'], KANSAS), [4, null]);
  assert.deepEqual(column('Druck', ['60', 'yes']).warnings, { pressure_unreadable: [2] });
});

test('an inspection date is never guessed', () => {
  const days = (...list) => valuesOf('inspectedOn', 'Last inspection', ...list);
  const spellings = ['4.3.24', '2024-03-04T10:00:00Z', '20240304', '4. März 2024', 'Mar 4, 2024'];
  assert.deepEqual(days(spellings), Array(5).fill('2024-03-04'));
  assert.deepEqual(days(['45355', '1709510400000']), ['2024-03-04', '2024-03-04']);
  assert.deepEqual(days(['2019', '05/2021', '31.02.2024', 'ja']), ['2019', '2021-05', null, null]);
  assert.deepEqual(days(['03/04/2024', '05/31/2024']), ['2024-03-04', '2024-05-31']);
  assert.deepEqual(column('Prüfdatum', ['03/04/2024']).warnings, { date_ambiguous: [2] });
  assert.deepEqual(days(['03/04/2024'], GERMANY, { dateOrder: 'dmy' }), ['2024-04-03']);
});

test("a town's or a street's code is never its name", () => {
  const addressIn = (names, cells) =>
    check(`name;lon;lat;${names}\nKita;${GERMANY};${cells}`, { collection: 'objects' }).items[0]
      .address;
  assert.equal(
    addressIn('ort;ort_bezeichnung;str;str_text;hausnr', '12;Au;0815;Weg;3'),
    'Weg 3, Au',
  );
  assert.equal(addressIn('CITY;CityName;Street', 'C07;Upton;5th Avenue'), '5th Avenue, Upton');
  assert.equal(addressIn('town;street;zip', '12;Weg;79280'), 'Weg, 79280');
});

test('a list shows by its columns whether it holds hydrants or objects', () => {
  const holds = (names, cells) => collectionOf(tableOf(`lon;lat;${names}\n${GERMANY};${cells}`));
  assert.equal(holds('Name;Art', 'Autohof;Tankstelle'), 'objects');
  assert.equal(holds('Name;Art', 'Markt;Unterflur'), 'hydrants');
  assert.equal(holds('Name', 'H 12'), 'hydrants');
  assert.equal(holds('Adresse', 'Weg 3'), 'hydrants');
});

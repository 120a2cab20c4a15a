import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import omit from 'lodash/omit.js';
import {
  kmlOf,
  oneHydrantAs,
  PRJ,
  shapefileOf,
  xlsxOf,
  zipOf,
} from '../../test/fakes/listFiles.js';
import { distanceM } from '../geo.js';
import { fromPosition } from '../geojson.js';
import { readLayer } from '../library/layer.js';
import { Problem } from '../Problem.js';
import { checkList } from './checkList.js';
import { readTable } from './readTable.js';
import { runToEnd } from './runToEnd.js';

const check = async (bytes, choices = {}) =>
  runToEnd(checkList(await readTable(bytes, choices), { collection: 'hydrants', choices }));
const assertAtHydrant = (place) =>
  assert.ok(distanceM(place, { lat: 47.97553, lon: 7.92482 }) < 3, JSON.stringify(place));
const pillarAt = (x, y, prj, name = 'h') => shapefileOf(name, ['Art'], [[x, y, 'OH']], prj);

for (const [format, write] of Object.entries(oneHydrantAs)) {
  test(`${format} gives the same hydrant as a list, and but for a workbook as a layer`, async () => {
    const { items, problems } = await check(write());
    assertAtHydrant(items[0]);
    assert.deepEqual(
      [items.map((item) => omit(item, 'lat', 'lon')), problems],
      [[{ kind: 'pillar', ref: 'H-7', notes: 'Straße' }], []],
    );
    if (format === 'xlsx') return assert.rejects(readLayer(write()), { code: 'unsupported_type' });
    const { features } = await readLayer(write());
    assertAtHydrant(fromPosition(features.at(-1).geometry.coordinates));
  });
}

test('a workbook may have a cover sheet, a title, units and dates', async () => {
  const Liste = [
    ['Hydranten 2026'],
    [],
    ['lat', 'lon', 'Art', 'Druck', 'Letzte Prüfung'],
    ['°', '°', '', 'psi'],
    [47.97553, 7.92482, 'UH', 58, new Date('2024-03-04')],
    ['', 7.9, 'UH'],
  ];
  const { items, problems } = await check(xlsxOf({ Deckblatt: [['Stand'], ['Mai']], Liste }));
  assert.deepEqual([items[0].pressureBar, items[0].inspectedOn], [4, '2024-03-04']);
  assert.deepEqual(problems, [{ line: 6, code: 'lat_missing' }]);
});

test('of several layers, none is imported until one is named', async () => {
  const file = zipOf({ ...pillarAt(7.1, 47.1, null, 'valves'), ...pillarAt(7.92482, 47.97553) });
  for (const sheet of [undefined, 'pipes'])
    assert.match((await check(file, { sheet })).plan.question.message, /lists: valves, h\./);
  assertAtHydrant((await check(file, { sheet: 'h' })).items[0]);
});

test('a .prj gets the datum shift that it leaves out, or is asked about', async () => {
  assertAtHydrant((await check(zipOf(pillarAt(3419802.5, 5315824.6, PRJ.gaussKrueger3)))).items[0]);
  assertAtHydrant(
    (await check(zipOf(pillarAt(419758.3 / 0.3048, 5314139.8 / 0.3048, PRJ.inFeet)))).items[0],
  );
  for (const prj of [PRJ.local, 'nonsense', null]) {
    const { plan } = await check(zipOf(pillarAt(34000, 5315000, prj)));
    assert.equal(plan.question.code, 'list_needs_projection');
  }
});

test('a shapefile loses its deleted rows, and is refused if a part or its encoding is lacking', async () => {
  const files = shapefileOf(
    'h',
    ['Art'],
    [
      [7.1, 47.1, 'UH'],
      [7.92482, 47.97553, 'ÜH'],
    ],
  );
  files['h.dbf'].write('*', 65);
  assert.deepEqual(
    (await check(zipOf(files))).items.map(({ kind }) => kind),
    ['pillar'],
  );
  await assert.rejects(check(zipOf(omit(files, ['h.dbf']))), /lacks h\.dbf/);
  await assert.rejects(check(zipOf(omit(files, ['h.cpg']))), { code: 'shapefile_encoding' });
  const cut = { ...files, 'h.shp': files['h.shp'].subarray(0, 140) };
  await assert.rejects(check(zipOf(cut)), { code: 'list_damaged' });
  await assert.rejects(check(zipOf({ 'letter.txt': 'Hello' })), { code: 'unsupported_type' });
});

test("a table in a placemark's description gives its columns", async () => {
  const table =
    '<table><tr><td>Type</td><td><b>Dry&nbsp;barrel</b></td></tr><tr><th>DN</th><td>150</td></tr></table>';
  const file = kmlOf(
    `<Placemark><description><![CDATA[${table}]]></description><Point><coordinates>7.9,47.9</coordinates></Point></Placemark>`,
  );
  assert.deepEqual((await check(Buffer.from(file))).items, [
    { lat: 47.9, lon: 7.9, kind: 'pillar', diameterMm: 150 },
  ]);
});

test('a cut file is refused, and a changed byte gives a list or a named refusal', async () => {
  const files = fc.constantFrom(...Object.values(oneHydrantAs).map((write) => write()));
  const property = fc.asyncProperty(files, fc.nat(), fc.nat(255), async (file, at, byte) => {
    await assert.rejects(check(file.subarray(0, at % (file.length - 1))), Problem);
    await check(file.with(at % file.length, byte)).catch((error) =>
      assert.ok(error instanceof Problem, error),
    );
  });
  await fc.assert(property, { seed: 14, numRuns: 300 });
});

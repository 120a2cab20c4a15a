import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import Papa from 'papaparse';
import { COLLECTIONS } from '../collections.js';
import { distanceM } from '../geo.js';
import { Problem } from '../Problem.js';
import { HYDRANT_KINDS, HYDRANT_STATUSES, OBJECT_TYPES } from '../schemas/places.js';
import { checkList } from './checkList.js';
import { LIST_FORMATS } from './exportList.js';
import { runToEnd } from './runToEnd.js';
import { compareList } from './compareList.js';
import { listEdit } from './listEdit.js';
import { textTable } from './readTable.js';

const regions = [{ bbox: [7.8, 47.9, 8, 48] }];
const PILLAR = { lat: 47.97553, lon: 7.92482, kind: 'pillar', flowLpm: 1200 };

const check = (file, options) =>
  runToEnd(
    checkList(runToEnd(textTable(Buffer.from(file))), { collection: 'hydrants', ...options }),
  );
const assertNear = (place, point) => assert.ok(distanceM(place, point) < 2, JSON.stringify(place));

const SPELLINGS = {
  'a clean file': 'lat,lon,kind,flow\n47.97553,7.92482,pillar,1200',
  'German Excel':
    '\ufeffsep=;\r\nBreite;Länge;Bauart;Leistung\r\n47,97553;7,92482;ÜH;1.200\r\n;;;\r\n',
  'a title, units and empty rows':
    'Hydrants, north\n\nLAT\tLON\tType\tDébit\n°\t°\t\tm³/h\n\n47.97553\t7.92482\tPoteau\t72\n',
  'WKT in one cell': 'wkt,soort,capaciteit\n"POINT (7.92482 47.97553)",bovengronds,72 m3/u',
  'GeoJSON in one cell':
    'geom;kind;gpm\n"{""type"":""Point"",""coordinates"":[7.92482,47.97553]}";Dry barrel;317',
  'a pair in one cell': 'geo_point_2d;kind;flow (l/s)\n47.97553, 7.92482;PILLAR ;20',
  'swapped columns beside right ones':
    'Latitude,Longitude,"X,N,19,6","Y,N,19,6",kind,flow\n7.92482,47.97553,7.92482,47.97553,pillar,1200',
  'projected columns beside degrees':
    'x,y,lat,lng,kind,flow\n419754,5314139,47.97553,7.92482,pillar,"1,200"',
  'the year of a flow test beside the flow':
    'lat,lon,kind,Flow test year,Rated flow\n47.97553,7.92482,pillar,2019,1200',
  'names in camel case, beside a volume and a date':
    'GPSLatitude,GPSLongitude,HydrantType,Capacity (m³),FlowGPM,StatusDate\n47.97553,7.92482,pillar,300,317,2020',
  'OpenStreetMap tags': JSON.stringify({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [7.92482, 47.97553] },
    properties: { 'fire_hydrant:type': 'pillar', flow_rate: '1200 l/min' },
  }),
};
for (const [name, file] of Object.entries(SPELLINGS)) {
  test(`reads ${name}`, () => {
    const { items, problems } = check(file, { regions });
    assert.deepEqual({ items, problems }, { items: [PILLAR], problems: [] });
  });
}

test('reads degrees, minutes and seconds', () => {
  assertNear(check(`lat;lon;kind\n47° 58' 31.9" N;7°55'29.4"E;UH`).items[0], PILLAR);
});

test('skips bad rows with their true lines and reasons', () => {
  const file = [
    'Export',
    'lat,lon,kind,note',
    '47.91,7.911,pillar,"two\nlines"',
    '',
    ',7.9,pillar',
    '47.9,,pillar',
    'here,7.9,pillar',
    '47.975.534,7.9,pillar',
    '97.1,7.9,pillar',
    '7.9,47.9,pillar',
    '47.92,7.9,',
    '47.92,7.9,tap',
    '47,92,7,9,pillar',
    '0,0,pillar',
    '47.93,7.9,pond',
    '47.93,7.9,pond',
  ];
  const { items, problems } = check(file.join('\n'), { regions });
  assert.equal(items.length, 2);
  assert.deepEqual(
    problems.map(({ line, code }) => `${line} ${code}`),
    [
      '6 lat_missing',
      '7 lon_missing',
      '8 position_unreadable',
      '9 position_mangled',
      '10 position_out_of_range',
      '11 position_swapped',
      '12 kind_missing',
      '13 kind_unknown',
      '14 extra_cells',
      '15 position_missing',
      '17 repeated',
    ],
  );
});

test('counts lines rightly through a long file with line breaks in its cells', () => {
  const rows = range(12_000).map((at) => `47.${at + 1}1,7.9,pillar,"a\nlong note"`);
  const { items, problems } = check(['lat,lon,kind,note', ...rows, ',7.9,pillar'].join('\n'));
  assert.equal(items.length, 12_000);
  assert.deepEqual(problems, [{ line: 24_002, code: 'lat_missing' }]);
});

test('asks in place of guessing, and takes the answer', () => {
  const cases = [
    ['lat,lon\n47.97553,7.92482', /No column found for: kind/, { kind: 'pillar' }],
    ['a,b,kind\n47.97553,7.92482,pillar', /for: lat, lon/, { columns: { lat: 0, lon: 1 } }],
    ['lat,lon,kind\n7.92482,47.97553,pillar', /look swapped \(line 2/, { swap: true }],
    ['Rechtswert;Hochwert;Art\n419.758,3;5.314.139,8;OH', /not in degrees/, { epsg: '25832' }],
  ];
  for (const [file, question, choices] of cases) {
    const asked = check(file, { regions });
    assert.match(asked.plan.question.message, question);
    assert.deepEqual(asked.items, []);
    assertNear(check(file, { regions, choices }).items[0], PILLAR);
  }
  assert.deepEqual(check(cases[3][0], { regions }).plan.likelyProjections, ['25832']);
});

test('uses the projection that a file declares', () => {
  const geometry = { type: 'Point', coordinates: [2_600_000, 1_200_000] };
  const file = {
    crs: { properties: { name: 'urn:ogc:def:crs:EPSG::2056' } },
    features: [{ geometry, properties: { emergency: 'water_tank' } }],
  };
  const [item] = check(JSON.stringify(file), { choices: { epsg: '25832' } }).items;
  assertNear(item, { lat: 46.951083, lon: 7.438632 });
  assert.equal(item.kind, 'cistern');
});

test('a flow of 0 and an empty status are left out, and doubts are pointed out', () => {
  const file =
    'lat,lon,kind,flow,status\n47.911,7.9,UH,0,\n52.5,13.4,X7,lots,leaks\n47.92,7.9,UH,96,außer Betrieb';
  const { items, warnings } = check(file, {
    regions,
    choices: { words: { kind: { X7: 'cistern' } } },
  });
  assert.deepEqual(items[0], { lat: 47.911, lon: 7.9, kind: 'underground' });
  assert.deepEqual(
    [items[1].kind, items[1].status, items[2].status],
    ['cistern', undefined, 'defect'],
  );
  assert.deepEqual(warnings, {
    far_away: [3],
    flow_unreadable: [3],
    status_unknown: [3],
    flow_low: [],
  });
});

test('an object outline becomes a point on it, with its address put together', () => {
  const file =
    'WKT,name,amenity,addr:street,addr:housenumber,addr:city\n"POLYGON((7 47,7.002 47,7.002 47.002,7 47.002,7 47))",Nord,school,Weg,3,Au';
  const [{ lat, lon, ...object }] = check(file, { collection: 'objects' }).items;
  assertNear({ lat, lon }, { lat: 47.001, lon: 7.001 });
  assert.deepEqual(object, { name: 'Nord', type: 'school', address: 'Weg 3, Au' });
});

test('a number after the street is the house number, and a repeat need not follow at once', () => {
  const rows = ['Kita', 'Praxis', 'Kita'].map((name) => `${name};Weg;3;47,9;7,9`);
  const file = ['Name;Straße;Nr.;Breite;Länge', ...rows].join('\n');
  const { items, problems } = check(file, { collection: 'objects' });
  assert.deepEqual(items[0], { lat: 47.9, lon: 7.9, name: 'Kita', address: 'Weg 3' });
  assert.deepEqual(problems, [{ line: 4, code: 'repeated' }]);
});

test('an address gets its town from other columns, but not twice', () => {
  const file =
    'name;lat;lon;address;city;zip\nA;47.9;7.9;Auweg 3;Au;79280\nB;47.9;7.9;Weg 4, Au;Au;';
  assert.deepEqual(
    check(file, { collection: 'objects' }).items.map(({ address }) => address),
    ['Auweg 3, 79280 Au', 'Weg 4, Au'],
  );
});

test('an id column that nobody filled is not taken for the number', () => {
  const rows = range(8).map((at) => `${at % 2},47.9${at},7.9,UH`);
  assert.equal(check(['Id,lat,lon,kind', ...rows].join('\n')).plan.columns.ref, null);
});

test('empty rows down to the bottom of a sheet do not count against the limit', () => {
  assert.deepEqual(check(SPELLINGS['a clean file'] + '\n,,,'.repeat(300_000)).items, [PILLAR]);
});

test('refuses a file that it cannot read whole, naming the cause', () => {
  assert.throws(() => check(Buffer.from('lat,lon,kind\n1,2,Überflur', 'latin1')), /CSV UTF-8/);
  assert.throws(() => check('lat,lon,kind\n1,2,UH\n1,3,"UH\n1,4,UH'), /line 3 is never closed/);
  assert.throws(() => check('lat,lon,kind\n'), { code: 'list_empty' });
  assert.throws(() => check('{"features":['), { code: 'list_not_geojson' });
  assert.throws(() => check(`lat,lon\n${'1,2\n'.repeat(200_100)}`), { code: 'list_too_large' });
});

test('any export imports again unchanged, and holds no formula', () => {
  const words = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string(),
    fc.constantFrom('=1+1', "'=x", '3/05', '007', 'a\n"b"'),
  );
  const degrees = (most) => fc.integer({ min: 1, max: most * 1e6 }).map((micro) => -micro / 1e6);
  const place = fc.record({
    lat: degrees(59),
    lon: degrees(179),
    ref: words,
    name: words.map((word) => `${word}x`),
    address: words,
    notes: words,
    type: fc.constantFrom(...OBJECT_TYPES),
    kind: fc.constantFrom(...HYDRANT_KINDS),
    status: fc.constantFrom(...HYDRANT_STATUSES),
    flowLpm: fc.option(fc.integer({ min: 1, max: 100_000 })),
    diameterMm: fc.option(fc.integer({ min: 25, max: 3000 })),
    pressureBar: fc.option(fc.integer({ min: 1, max: 2500 }).map((hundredths) => hundredths / 100)),
    inspectedOn: fc.constantFrom(null, '2024', '2024-05', '2024-05-03'),
    id: fc.uuid(),
  });
  const places = fc.uniqueArray(place, { minLength: 1, selector: ({ id }) => id });
  fc.assert(
    fc.property(
      fc.constantFrom('hydrants', 'objects'),
      fc.constantFrom('csv', 'geojson'),
      places,
      (collection, format, all) => {
        const stored = all.map((fields) => ({
          ...COLLECTIONS[collection].schema.parse(fields),
          id: fields.id,
        }));
        const file = LIST_FORMATS[format].write(collection, stored);
        const { items } = check(file, { collection });
        const added = items.map((item) => {
          const { deleted, fromList, ...place } = listEdit(collection, undefined, item, {}).fields;
          return { ...place, id: item.id };
        });
        assert.deepEqual(added, stored);
        const again = runToEnd(compareList(collection, items, stored));
        assert.deepEqual([again.added, again.changes], [[], []]);
        if (format === 'csv')
          assert.ok(
            !Papa.parse(file).data.some((cells) =>
              cells.slice(2).some((cell) => /^[=+@-]/.test(cell)),
            ),
          );
      },
    ),
    { seed: 11, numRuns: 150 },
  );
});

test('a damaged file gives valid rows or a named refusal', () => {
  const damage = fc.array(
    fc.tuple(
      fc.nat(),
      fc.nat(4),
      fc.constantFrom('', '"', ',', ';', '\n', '\0', '{', ']', 'null', '9e99', '-', '.'),
    ),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(SPELLINGS)),
      damage,
      fc.constantFrom(undefined, '2056'),
      (clean, cuts, epsg) => {
        const file = cuts.reduce(
          (text, [at, length, put]) =>
            text.slice(0, at % clean.length) + put + text.slice((at % clean.length) + length),
          clean,
        );
        try {
          for (const item of check(file, { choices: { epsg } }).items)
            assert.ok(COLLECTIONS.hydrants.schema.safeParse(item).success);
        } catch (error) {
          if (!(error instanceof Problem)) throw error;
        }
      },
    ),
    { seed: 12, numRuns: 1500 },
  );
});

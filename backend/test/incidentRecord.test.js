import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { writePbf } from '../../dev/town/writePbf.mjs';
import { logOf } from '../../domain/situation/log.js';
import { circleAround, geometryFor } from '../../domain/situation/shapes.js';
import { drawRoads } from '../../test/support/roads.mjs';
import { putLastNumbers } from '../src/models/commits.js';
import { jobsDone, makeOrganization, sharedBackend } from './support/index.js';
import { pageTextsOf } from './support/pageTexts.js';

const osm = drawRoads('A   B\n\n\nD   C', {
  AB: { name: 'Mill Street' },
  BCDA: { name: 'Ring Road' },
});
const { A, B, C } = osm.at;
const at = (minute) => new Date(Date.UTC(2026, 5, 1, 21, minute)).toISOString();

const backend = await sharedBackend();
const { admin, commander, member } = await makeOrganization(backend);
await admin.post('/admin/map-data', writePbf(osm));
await jobsDone(backend);

async function push(
  collection,
  minute,
  fields,
  { id = randomUUID(), version } = {},
  by = commander,
) {
  const [result] = await by.push({
    [collection]: [{ id, baseVersion: version ?? 0, updatedAt: at(minute), ...fields }],
  });
  assert.equal(result.status, 'applied');
  return result;
}

const incident = await push('incidents', 0, { title: 'Склад (Hall B) fire', keyword: 'F3', ...A });
const incidentId = incident.id;
await push('drawings', 2, {
  incidentId,
  kind: 'polygon',
  color: 'red',
  geometry: geometryFor('polygon', [A, B, C]),
});
await push('drawings', 3, {
  incidentId,
  kind: 'polygon',
  color: '#e53935',
  ...circleAround(A, 100),
});
const engine = await push('symbols', 4, {
  incidentId,
  symbolCode: 'engine',
  label: 'Engine 1',
  ...B,
});
await push('symbols', 9, C, engine, admin);
await push(
  'symbols',
  6,
  { deleted: true },
  await push('symbols', 5, { incidentId, symbolCode: 'from-the-future', ...B }),
);
await push('incidents', 70, { status: 'closed', closedAt: at(70) }, incident);
await push('notes', 8, { incidentId, text: 'Gas is shut off {{item}} $t(sign.gas)' });

async function reportText(id, query = '') {
  const { status, headers, body } = await member.get(`/incidents/${id}/report${query}`);
  assert.equal(status, 200);
  assert.equal(new Headers(headers).get('content-type'), 'application/pdf');
  return (await pageTextsOf(body)).join(' ').replace(/\s+/g, ' ');
}

const assertHolds = (text, phrases) =>
  phrases.forEach((phrase) => assert.ok(text.includes(phrase), `${phrase} in: ${text}`));

test('the log tells who did what, at the time it was done, also after the close', async () => {
  const log = logOf(await member.pull(), incidentId);
  assert.deepEqual(
    log.map((event) => [event.at, event.action, event.shape, event.actorId]),
    [
      [0, 'opened'],
      [2, 'added', 'polygon'],
      [3, 'added', 'circle'],
      [4, 'added', 'symbol'],
      [5, 'added', 'symbol'],
      [6, 'removed', 'symbol'],
      [8, 'added', 'note'],
      [9, 'moved', 'symbol', admin],
      [70, 'closed'],
    ].map(([minute, action, shape, by = commander]) => [at(minute), action, shape, by.user.id]),
  );
});

test('the report holds the facts, the roads, the legend and the log', async () => {
  assertHolds(await reportText(incidentId, '?timeZone=Europe/Berlin'), [
    'Склад (Hall B) fire',
    '1 Jun 2026, 23:00',
    '2 Jun 2026, 00:10',
    '1 h 10 min',
    'Mill Street',
    'OpenStreetMap',
    'Danger circle 100 m',
    '1.5 ha',
    'Engine “Engine 1” moved',
    'Unknown sign deleted',
    'Gas is shut off {{item}} $t(sign.gas)',
    admin.user.displayName,
  ]);
  assertHolds(await reportText(incidentId, '?language=de&units=us'), [
    'Einsatzbericht',
    'Löschfahrzeug',
    'Gefahrenkreis 328 ft',
    '21:00',
  ]);
});

test('a report names every engine, cuts no text and prints what users type', async () => {
  const typed = ['Zufahrt → Nord ✓', 'Γιώργος', '王小明', '김민준', 'ሀሁ', 'ცეცხლი', 'דוד', '🔥'];
  const long = `${'Keep off the roof. '.repeat(9)}Last word`;
  const fields = { title: 'Barn', message: typed.join('\n'), priority: 'high', drill: true };
  const { id } = await push('incidents', 0, { ...fields, ...A });
  const labels = Array.from({ length: 10 }, (_, nth) => `Florian 1/44-${nth + 1}`);
  for (const label of labels)
    await push('symbols', 1, { incidentId: id, symbolCode: 'engine', label, ...A });
  const drawing = { incidentId: id, color: 'red' };
  await push('drawings', 2, {
    ...drawing,
    kind: 'text',
    text: long,
    geometry: geometryFor('text', [A]),
  });
  await push('drawings', 3, { ...drawing, kind: 'polygon', ...circleAround(A, 1000) });
  await push('notes', 4, { incidentId: id, text: 'No font has 𠀋' });
  await push('hydrants', 0, { kind: 'pillar', ...A }, {}, admin);
  await push('hydrants', 0, { kind: 'cistern', lat: 1, lon: 1 }, {}, admin);

  const bare = (words) => words.replace(/\s/g, '');
  const [closeUp, legend, rest] = bare(await reportText(id)).split(/Legend|Situation:overview/);
  assertHolds(closeUp, [...typed, ...labels, 'no.', 'Urgent', 'Drill', '20 m'].map(bare));
  assertHolds(legend, [labels.join(';'), long, 'Pillar hydrant'].map(bare));
  assert.ok(!legend.includes('Cistern'));
  assertHolds(rest, ['500 m', 'No font has [U+2000B]', 'Signature', 'DRILL'].map(bare));
});

test('a report holds the hazards of its scene, and none of a neighbour', async () => {
  const works = { name: 'Paint works', hazards: ['toxic', 'solar'], hazardNote: 'Solvent store' };
  const { id: objectId } = await push('objects', 0, { ...works, ...C }, {}, admin);
  const reportOf = async (fields, query) =>
    reportText((await push('incidents', 0, { ...fields, ...C })).id, query);
  assertHolds(await reportOf({ title: 'Fire', objectId }), [
    'Hazards at Paint works',
    'Toxic, Solar panels',
    'Solvent store',
  ]);
  assertHolds(await reportOf({ title: 'Paint works' }, '?language=de'), ['Gefahren', 'Solvent']);
  assert.doesNotMatch(await reportOf({ title: 'Bin fire' }), /Hazards|Solvent/);
  const past = { title: 'Fire', objectId, status: 'closed', closedAt: at(-60) };
  assertHolds(await reportOf(past), ['last changed on 1 Jun 2026, after the incident']);
});

test('a report without a position and with a long log loses no entry', async () => {
  const { id } = await push('incidents', 0, { title: 'Flood', lat: null, lon: null });
  const texts = Array.from(
    { length: 60 },
    (_, nth) => `${'water rising '.repeat(nth * 2)}mark ${nth}.`,
  );
  await commander.push({
    notes: texts.map((text) => ({ id: randomUUID(), incidentId: id, text })),
  });
  assertHolds(await reportText(id), [
    'no position',
    'Page 4 of',
    ...texts.map((_, nth) => ` ${nth}.`),
  ]);
});

test('the situation exports as GeoJSON, without what was deleted', async () => {
  const { body } = await member.get(`/incidents/${incidentId}/situation`);
  const { features } = Buffer.isBuffer(body) ? JSON.parse(body) : body;
  assert.deepEqual(
    features.map(({ properties }) => properties.layer),
    ['incident', 'drawing', 'drawing', 'symbol'],
  );
  assert.deepEqual(features[1].geometry, geometryFor('polygon', [A, C, B]));
  assert.equal(features[2].properties.radiusM, 100);
  assert.deepEqual(features[3].geometry.coordinates, [C.lon, C.lat]);
});

test('another organization finds nothing, and an unknown time zone is refused', async () => {
  const stranger = (await makeOrganization(backend)).admin;
  for (const part of ['report', 'situation'])
    assert.equal((await stranger.get(`/incidents/${incidentId}/${part}`)).status, 404);
  assert.equal(
    (await member.get(`/incidents/${incidentId}/report?timeZone=Mars/Base`)).status,
    400,
  );
});

test('a drawing whose geometry does not fit its kind is refused', async () => {
  const open = {
    type: 'Polygon',
    coordinates: [
      [
        [9, 48],
        [9.1, 48],
        [9.1, 48.1],
        [9, 48.1],
      ],
    ],
  };
  const drawings = [
    { kind: 'text', geometry: geometryFor('line', [A, B]) },
    { kind: 'polygon', geometry: open },
  ];
  const results = await commander.push({
    drawings: drawings.map((drawing) => ({
      id: randomUUID(),
      incidentId,
      color: 'red',
      ...drawing,
    })),
  });
  assert.deepEqual(
    results.map(({ reason }) => reason),
    ['invalid', 'invalid'],
  );
});

test('after a restore, the log names the authors and the admin record who returned their work', async () => {
  const { orgId, admin: closer, commander: opener } = await makeOrganization(backend);
  const restore = await backend.dump(orgId);
  const opened = await push('incidents', 0, { title: 'Flood', ...A }, {}, opener);
  await push('incidents', 9, { status: 'closed' }, opened, closer);
  const [lost] = (await opener.pull()).incidents;
  await restore();

  await push('incidents', 9, { ...lost, recovered: true }, lost, opener);
  assert.deepEqual(
    logOf(await opener.pull(), lost.id).map((event) => [event.at, event.action, event.actorName]),
    [
      [at(0), 'opened', 'Duty commander'],
      [at(9), 'closed', 'Administrator'],
    ],
  );
  const [{ action, actorId }] = (await closer.get('/admin/record')).body.entries;
  assert.deepEqual([action, actorId], ['record.returned', opener.user.id]);
});

test('after a restore, a returned incident keeps its number unless another has it', async () => {
  const { orgId, commander: own } = await makeOrganization(backend);
  const open = (title) => push('incidents', 0, { title, ...A }, {}, own);
  const restore = await backend.dump(orgId);
  for (const title of ['first', 'second', 'third']) await open(title);
  const [first, second, third] = (await own.pull()).incidents.map((lost) => ({
    ...lost,
    baseVersion: lost.version,
    recovered: true,
  }));
  await restore();
  await putLastNumbers(backend.context.db, orgId, {});

  await open('meanwhile');
  await own.push({ incidents: [first, third] });
  await own.push({ incidents: [second, third] });
  await open('next');
  assert.deepEqual(
    Object.fromEntries((await own.pull()).incidents.map(({ title, number }) => [title, number])),
    { meanwhile: 1, second: 2, third: 3, first: 4, next: 5 },
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { oneHydrantAs } from '../../test/fakes/listFiles.js';
import { makeOrganization, sharedBackend } from './support/index.js';

const backend = await sharedBackend();

const send = (admin, query, text) =>
  admin.post(`/admin/import/hydrants${query}`, Buffer.from(text));

test('imports a list, names skipped lines, and doubles nothing when it comes twice at once', async () => {
  const { admin, member } = await makeOrganization(backend);
  const file = 'lat,lon,kind\n47.911,7.9,pillar\n,7.9,pillar\n47.92,7.9,tap';
  const [{ body }] = await Promise.all(
    [1, 2].map(() => send(admin, '?filename=a.csv&kind=cistern&epsg=', file)),
  );
  assert.deepEqual([body.imported, body.skipped], [2, 1]);
  assert.deepEqual(body.problems, [
    { line: 3, code: 'lat_missing', reason: 'Latitude is missing' },
  ]);
  const { hydrants } = await member.pull();
  assert.deepEqual(hydrants.map(({ kind, status, flowLpm }) => [kind, status, flowLpm]).sort(), [
    ['cistern', 'unknown', null],
    ['pillar', 'unknown', null],
  ]);
  const { entries } = (await admin.get('/admin/record')).body;
  assert.equal(entries.filter(({ action }) => action === 'hydrants.imported').length, 1);
});

test('one hydrant in five formats is stored once', async () => {
  const { admin } = await makeOrganization(backend);
  for (const [extension, write] of Object.entries(oneHydrantAs))
    assert.equal((await send(admin, `?filename=a.${extension}`, write())).body.imported, 1);
  const { hydrants } = await admin.pull();
  assert.deepEqual(
    hydrants.map(({ ref, kind, notes }) => [ref, kind, notes]),
    [['H-7', 'pillar', 'Straße']],
  );
});

test('refuses what it would have to guess or cannot read, and stores nothing', async () => {
  const { admin } = await makeOrganization(backend);
  const refusals = [
    ['?filename=a.csv', 'lat,lon\n47.9,7.9', 400, 'list_missing_column'],
    ['?filename=a.csv', 'x,y,kind\n419758,5314139,UH', 400, 'list_needs_projection'],
    ['?epsg=999999', 'x,y,kind\n419758,5314139,UH', 400, 'list_unknown_projection'],
    ['', 'lat,lon,kind,flow\n38.4,-98.2,pillar,950', 400, 'list_needs_flow_unit'],
    ['?filename=a.kmz', oneHydrantAs.kmz().subarray(0, 300), 400, 'archive_damaged'],
    ['?filename=a.xlsx', 'PK', 415, 'unsupported_type'],
    [
      '/rows',
      JSON.stringify([{ id: randomUUID(), lat: 1, lon: 2, kind: 'pillar' }, { lat: 1 }]),
      400,
      'invalid',
    ],
  ];
  for (const [query, file, status, code] of refusals) {
    const reply = await send(admin, query, file);
    assert.deepEqual([reply.status, reply.body.error.code], [status, code]);
  }
  assert.deepEqual((await admin.pull()).hydrants, []);
});

test('previewed rows keep their ids and the fields that they lack', async () => {
  const { admin } = await makeOrganization(backend);
  const row = { id: randomUUID(), lat: 47.9, lon: 7.9, kind: 'pillar' };
  await send(admin, '/rows', JSON.stringify([{ ...row, status: 'defect' }]));
  await send(admin, '/rows', JSON.stringify([{ ...row, flowLpm: 900 }]));
  const { hydrants } = await admin.pull();
  assert.deepEqual(
    hydrants.map(({ id, status, flowLpm }) => [id, status, flowLpm]),
    [[row.id, 'defect', 900]],
  );
});

test('an exported row brings its hydrant back after a delete', async () => {
  const { admin } = await makeOrganization(backend);
  const id = randomUUID();
  const file = `lat,lon,kind,cordon_id\n47.9,7.9,pillar,${id}`;
  await send(admin, '', file);
  const [{ version }] = (await admin.pull()).hydrants;
  await admin.push({ hydrants: [{ id, baseVersion: version, deleted: true }] });
  assert.equal((await send(admin, '', file)).body.added, 1);
  const { hydrants } = await admin.pull();
  assert.deepEqual(
    hydrants.map((hydrant) => [hydrant.id, hydrant.deleted]),
    [[id, false]],
  );
});

test('a list that names no kind and no known status keeps what a hydrant has', async () => {
  const { admin } = await makeOrganization(backend);
  await send(admin, '', 'lat,lon,kind,status\n47.911,7.9,cistern,defect');
  await send(admin, '?kind=pillar', 'lat,lon,status\n47.911,7.9,existing\n47.92,7.9,existing');
  const { hydrants } = await admin.pull();
  assert.deepEqual(hydrants.map(({ kind, status }) => `${kind} ${status}`).sort(), [
    'cistern defect',
    'pillar unknown',
  ]);
});

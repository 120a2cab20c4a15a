import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import uniqueId from 'lodash/uniqueId.js';
import { promisify } from 'node:util';
import { writePbf } from '../../dev/town/writePbf.mjs';
import { bboxOf, growBbox } from '../../domain/geo.js';
import { findRoute } from '../../domain/routing/findRoute.js';
import { loadGraph } from '../../domain/routing/graphFile.js';
import { MAX_MAP_FILE_BYTES } from '../../domain/routing/osm/mapFile.js';
import { drawRoads } from '../../test/support/roads.mjs';
import { jobsDone, makeOrganization, sharedBackend } from './support/index.js';

const backend = await sharedBackend();
const folder = await mkdtemp(join(tmpdir(), 'cordon-test-'));
after(() => rm(folder, { recursive: true }));

const house = (number) => ({ 'addr:street': 'Mill Street', 'addr:housenumber': number });
const town = drawRoads(
  `
  A-B-C---------------G-H
    | |
    E-F`,
  {
    AB: { highway: 'primary' },
    BC: { maxheight: '3' },
    BEFC: {},
    CG: {},
    GH: { name: 'Far Lane' },
  },
  { tagged: { A: house('1'), H: house('99') }, cellM: 200 },
);
const file = writePbf(town);
const { A, C, F, H } = town.at;

const boxAround = (...points) => growBbox(bboxOf(points), 100);
const addRegion = async (admin, bbox = boxAround(A, F)) =>
  (await admin.post('/admin/regions', { name: uniqueId('Town '), bbox, minZoom: 0, maxZoom: 14 }))
    .body;
const trip = (from, to) => `/route?from=${from.lat},${from.lon}&to=${to.lat},${to.lon}`;
const blobCount = async (orgId) =>
  (await backend.context.db.query('SELECT FROM blobs WHERE org_id = $1', [orgId])).rowCount;

async function upload(admin, bytes, filename = 'town.osm.pbf') {
  const reply = await admin.post(`/admin/map-data?filename=${filename}`, bytes);
  await jobsDone(backend);
  return reply;
}

test('an upload gives each region its roads and addresses, and the server its routes', async () => {
  const { admin, member } = await makeOrganization(backend);
  const region = await addRegion(admin);
  assert.equal((await member.get(trip(A, C))).body.error.code, 'route_not_found');
  assert.equal((await upload(admin, file)).status, 202);

  const { extract, load } = (await admin.get('/admin/map-data')).body;
  assert.deepEqual(
    [extract.filename, extract.roadKm, extract.addressCount, load],
    ['town.osm.pbf', 5.6, 2, null],
  );
  const [cut] = (await member.pull()).mapData;
  assert.deepEqual([cut.id, cut.addressCount, cut.sketch.main.length], [region.id, 1, 1]);
  const { streets } = (await member.get(`/addresses?region=${region.id}`)).body;
  assert.ok(streets.name.includes('Mill Street') && !streets.name.includes('Far Lane'));

  const graph = loadGraph((await member.get(`/route?region=${region.id}`)).body);
  assert.ok(!graph.names.includes('Far Lane'));
  const engine = (await member.get(`${trip(A, C)}&heightM=3.3&widthM=&weightT=16`)).body;
  assert.deepEqual(engine, findRoute([graph], { from: A, to: C, vehicle: { heightM: 3.3 } }));
  assert.equal(Math.round(engine.distanceM), 1600);
  assert.equal(Math.round((await member.get(trip(A, C))).body.distanceM), 800);

  const stranger = (await makeOrganization(backend)).admin;
  for (const path of [`/route?region=${region.id}`, `/addresses?region=${region.id}`, trip(A, C)]) {
    assert.equal((await stranger.get(path)).status, 404);
  }
  assert.equal((await member.get(trip(A, { lat: 10, lon: 10 }))).status, 404);
  for (const query of [
    '',
    'from=1,2',
    'from=,&to=1,2',
    'from=91,0&to=1,2',
    'from=1,2&to=1,2&heightM=-1',
    'region=x',
  ]) {
    assert.equal((await member.get(`/route?${query}`)).status, 400, query);
  }
});

test('regions are cut as they are added or moved, and leave no files behind', async () => {
  const { admin, orgId } = await makeOrganization(backend);
  await upload(admin, file);
  const cutNow = async () => (await jobsDone(backend), (await admin.pull()).mapData[0]);

  const { id } = await addRegion(admin);
  assert.equal((await admin.get(`/route?region=${id}`)).status, 200);
  assert.equal(Math.round((await admin.get(`${trip(A, C)}&region=${id}`)).body.distanceM), 800);
  const first = await cutNow();
  await admin.patch(`/admin/regions/${id}`, { name: 'Renamed' });
  assert.deepEqual(await cutNow(), first);
  await admin.patch(`/admin/regions/${id}`, { bbox: boxAround(A, H) });
  assert.equal((await cutNow()).addressCount, 2);
  await admin.patch(`/admin/regions/${id}`, { bbox: [10, 10, 10.01, 10.01] });
  assert.equal((await cutNow()).roadKm, 0);
  await upload(admin, file);
  assert.notEqual((await cutNow()).edition, first.edition);
  assert.equal(await blobCount(orgId), 8);

  await admin.delete(`/admin/regions/${id}`);
  assert.equal((await admin.get(`/route?region=${id}`)).status, 404);
  assert.equal(await blobCount(orgId), 5);
});

test('a broken file is refused by name and leaves the old data in service', async () => {
  const { admin, orgId } = await makeOrganization(backend);
  await addRegion(admin);
  await upload(admin, file);

  const xml = await upload(admin, Buffer.from('<?xml version="1.0"?><osm></osm>'));
  assert.deepEqual([xml.status, xml.body.error.code], [400, 'map_file_type']);
  for (const [bytes, problem] of [
    [file.subarray(0, -9), 'map_file_damaged'],
    [writePbf({ nodes: town.nodes }), 'map_file_no_roads'],
    [
      writePbf({ ...town, nodes: town.nodes.map((node) => ({ ...node, lat: node.lat + 1 })) }),
      'map_file_elsewhere',
    ],
  ]) {
    await upload(admin, bytes, 'broken.osm.pbf');
    const { extract, load } = (await admin.get('/admin/map-data')).body;
    assert.deepEqual(
      [extract.filename, load.status, load.problem],
      ['town.osm.pbf', 'failed', problem],
    );
  }
  assert.equal((await admin.get(trip(A, C))).status, 200);
  assert.equal(await blobCount(orgId), 8);
});

test('of two uploads in a row, the later one goes into service', async () => {
  const { admin, orgId } = await makeOrganization(backend);
  await admin.post('/admin/map-data?filename=first.osm.pbf', file);
  await upload(admin, file, 'second.osm.pbf');
  assert.equal((await admin.get('/admin/map-data')).body.extract.filename, 'second.osm.pbf');
  assert.equal(await blobCount(orgId), 5);
});

test('an oversized upload is refused before it is sent', async () => {
  const { admin } = await makeOrganization(backend);
  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-length': MAX_MAP_FILE_BYTES + 1,
  };
  const sending = request(`${backend.url}/admin/map-data`, { method: 'POST', headers });
  const reply = await new Promise((resolve) => sending.on('response', resolve).flushHeaders());
  sending.destroy();
  assert.equal(reply.statusCode, 413);
});

test('the script returns when the regions are ready, and explains a failure in one line', async () => {
  const { admin, name } = await makeOrganization(backend);
  const { id } = await addRegion(admin);
  const script = join(import.meta.dirname, '../scripts/load-map-data.js');
  async function run(bytes) {
    const path = join(folder, 'town.osm.pbf');
    await writeFile(path, bytes);
    const env = { ...process.env, DATABASE_URL: backend.databaseUrl };
    return promisify(execFile)(process.execPath, [script, '--org', name, path], { env });
  }

  assert.match((await run(file)).stdout, /^Loaded 5.6 km of roads and 2 addresses/);
  assert.equal((await admin.get(`/route?region=${id}`)).status, 200);
  await assert.rejects(run(file.subarray(0, 200)), {
    code: 1,
    stderr: 'The file is damaged or cut short. Download it again.\n',
  });
});

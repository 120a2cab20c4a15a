import assert from 'node:assert/strict';
import { test } from 'node:test';
import { detailIn } from '../../../backend/src/services/mapData/detail.js';
import { jobsDone } from '../../../backend/test/support/index.js';
import { bboxOf, destination, growBbox } from '../../../domain/geo.js';
import { ownMapLayer } from '../../../src/services/ownMap/ownMapLayer.js';
import { assertValidLayer } from '../../support/styleSpec.mjs';
import { when } from '../support/index.mjs';
import { at, backend, equipOrganization, loadTown, openDevice, settled, town } from './scene.mjs';

const corners = [45, 135, 225, 315].map((course, nth) => ({
  id: 9001 + nth,
  ...destination(destination(at.B, 30, 0), 8, course),
}));
const house = {
  id: 9001,
  refs: [...corners, corners[0]].map(({ id }) => id),
  tags: { building: 'house', 'addr:street': 'High Street', 'addr:housenumber': '7b' },
};

async function equip() {
  const organization = await equipOrganization();
  await loadTown(organization.admin, {
    nodes: [...town.nodes, ...corners],
    ways: [...town.ways, house],
  });
  return organization;
}
const { member, orgId, regionIds } = await equip();

const labels = (features) => features.map(({ properties }) => properties.name);
const lookAt = (app, zoom) => app.camera.actions.jumpTo({ center: at.B, zoom });
const drawn = (app) => when(app.ownMap, ({ inView, features }) => inView && features);

test('offline, beyond a region’s deepest zoom, the map draws its own streets and houses', async (t) => {
  const app = await openDevice(t, member, [regionIds[0]]);
  app.device.network.setConnected(false);
  await app.restart();
  lookAt(app, 16.5);
  const features = await drawn(app);
  assert.ok(labels(features.names).includes('High Street'));
  assert.deepEqual([features.buildings.length, labels(features.numbers)], [1, ['7b']]);
  for (const night of [false, true]) assertValidLayer(ownMapLayer(features, night));

  lookAt(app, 10.5);
  await when(app.ownMap, ({ inView }) => !inView);
});

test('while tiles fail and our server works, the map draws its own, until they come again', async (t) => {
  const app = await openDevice(t, member, [regionIds[0]]);
  const { network } = app.device;
  const { fetch } = network;
  let status = 500;
  network.fetch = async (url, options) =>
    url.includes('/tiles/') ? new Response('', { status }) : fetch(url, options);
  lookAt(app, 16.5);
  app.mapLook.actions.setBaseMap('ready');
  assert.equal((await drawn(app)).buildings.length, 1);
  assert.equal(app.mapService.getState().failing, true);

  status = 404;
  await app.mapService.actions.check();
  await when(app.ownMap, ({ features }) => features === null);
});

test('a damaged tile has its file fetched again, and the roads stand in meanwhile', async (t) => {
  const app = await openDevice(t, member, [regionIds[0]]);
  const { files, network } = app.device;
  const [{ path, keys }] = await app.mapData.actions.details();
  const firstTile = 12 + 4 * (keys.length + 2) + 8 * (keys.length + 5);
  network.setConnected(false);
  files.entries.set(path, Buffer.from(files.entries.get(path)).fill(0, firstTile));
  await app.restart();
  lookAt(app, 16.5);
  assert.ok(labels((await drawn(app)).names).includes('High Street'));
  await settled(app, 0);
  network.setConnected(true);
  await settled(app, 1);
});

test('an extract that 1.0 loaded gives named roads, and its admin is told that there is more', async (t) => {
  const old = await equip();
  const outdated = async () => (await old.admin.get('/admin/map-data')).body.extract.outdated;
  assert.equal(await outdated(), false);
  await backend.context.db.query(
    `UPDATE map_extracts SET data = data - 'detail' - 'boundaries' WHERE org_id = $1`,
    [old.orgId],
  );
  const [id] = old.regionIds;
  await old.admin.patch(`/admin/regions/${id}`, { bbox: growBbox(bboxOf([at.B]), 900) });
  await jobsDone(backend);
  assert.equal((await old.member.get(`/map-detail?region=${id}`)).status, 404);
  assert.equal(await outdated(), true);

  const app = await openDevice(t, old.member, [id]);
  app.device.network.setConnected(false);
  lookAt(app, 16.5);
  const { names, buildings } = await drawn(app);
  assert.deepEqual([labels(names).includes('High Street'), buildings], [true, []]);
});

test('the server finds the buildings in a box', async () => {
  const buildingsAround = async (point) =>
    (await detailIn(backend.context, orgId, growBbox(bboxOf([point]), 100))).filter(
      ({ properties }) => properties.kind === 'building',
    ).length;
  assert.deepEqual([await buildingsAround(at.B), await buildingsAround(at.F)], [1, 0]);
});

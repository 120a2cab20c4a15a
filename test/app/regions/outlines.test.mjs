import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jobsDone } from '../../../backend/test/support/index.js';
import { bboxRing, circleRing, feature, lineFeature } from '../../../domain/geojson.js';
import { isHeld } from '../../../domain/routing/borders.js';
import { region } from '../../../domain/schemas/regions.js';
import { areasIn } from '../../../src/services/regions/layerAreas.js';
import { at, backend, equipOrganization, loadTown, openDevice, town } from '../route/scene.mjs';
import { when } from '../support/index.mjs';
import { CENTER, openScene } from './scene.mjs';

const islands = (...rings) => ({ type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) });
const [WEST, MIDDLE, EAST] = [8, 8.1, 8.2].map((west) => bboxRing([west, 50, west + 0.03, 50.02]));
const outlined = (...rings) => region.parse({ ...CENTER, outline: islands(...rings) });

test('an outlined region downloads pack by pack under one bar, and resumes where it was', async (t) => {
  const { app, packs, change, becomes, until, downloadOf, restart } = await openScene(t);
  await change(CENTER, outlined(WEST, MIDDLE, EAST));
  packs.manual = true;
  await app.regions.actions.download(CENTER.id);
  await until(packs.current);
  packs.report({ completed: 10 });
  await until(() => packs.stored.size === 2);
  packs.report({ completed: 5 });
  app.regions.actions.pause(CENTER.id);
  await until(() => packs.calls.at(-1)[0] === 'stop');

  await restart();
  const { status, progress } = downloadOf(CENTER);
  assert.ok(status === 'paused' && progress.fraction > 0.5 && progress.fraction < 1);
  packs.manual = false;
  packs.calls.length = 0;
  await app.regions.actions.download(CENTER.id);
  await becomes(CENTER, 'ready');
  assert.deepEqual(
    [packs.stored.size, packs.calls.filter(([call]) => call === 'start').length],
    [6, 5],
  );
  // Each pack reports 10 MB, most of it the wide tiles that they share.
  assert.ok(downloadOf(CENTER).held.bytes < 12e6);
});

test('an outline that only loses a part stays ready, also after a restart', async (t) => {
  const { app, packs, change, becomes, until, downloadOf, restart, connect } = await openScene(t);
  await change(CENTER, outlined(WEST, MIDDLE, EAST));
  await app.regions.actions.download(CENTER.id);
  await becomes(CENTER, 'ready');
  packs.manual = true;
  await change(CENTER, outlined(WEST, EAST));
  await until(() => packs.stored.size === 4);
  await connect(false);
  await restart();
  assert.equal(downloadOf(CENTER).status, 'ready');
});

test('roads and detail are cut to an outline, and not to its box', async (t) => {
  const { admin, member } = await equipOrganization();
  const outline = islands(circleRing(at.B, 300), circleRing(at.Z, 300));
  const given = { name: 'Two ends', outline, marginM: 200, minZoom: 0, maxZoom: 14 };
  const { body } = await admin.post('/admin/regions', given);
  assert.deepEqual([body.outline, body.bbox.length], [outline, 4]);
  await jobsDone(backend);

  // The farm is where the extract ends, so the region gets its files but is never called ready.
  const app = await openDevice(t, member);
  await app.regions.actions.download(body.id);
  await when(app.mapData, ({ roadFiles, detailFiles }) => roadFiles[0] && detailFiles[0]);
  const graphs = await app.mapData.actions.graphs();
  const [detail] = await app.mapData.actions.details();
  const hasDetail = ({ lat, lon }) => detail.tilesIn([lon, lat, lon, lat], 16).length > 0;
  for (const [place, held] of [
    [at.A, true],
    [at.V, false],
    [at.Z, true],
  ]) {
    assert.deepEqual([isHeld(graphs, place), hasDetail(place)], [held, held]);
  }

  await admin.push({ regions: [{ id: body.id, baseVersion: body.version, marginM: 3000 }] });
  const wider = (await admin.pull()).regions.find(({ id }) => id === body.id);
  assert.ok(wider.bbox[0] < body.bbox[0] && wider.boxes.some(([west]) => west < body.bbox[0]));
  const bbox = [8, 50, 8.1, 50.1];
  const { body: framed } = await admin.patch(`/admin/regions/${body.id}`, { bbox });
  assert.deepEqual([framed.bbox, framed.outline, framed.boxes], [bbox, null, null]);
});

test('the server lists the boundaries of its extract, and gives the outline of one', async () => {
  const { admin } = await equipOrganization();
  const nodeAt = (letter) =>
    town.nodes.find(({ lat, lon }) => lat === at[letter].lat && lon === at[letter].lon).id;
  const border = (id, letters, name, level) => ({
    id,
    refs: [...letters].map(nodeAt),
    tags: { boundary: 'administrative', name, admin_level: level },
  });
  const borders = [border(900, 'BCFEB', 'Oberau', '8'), border(901, 'AZGEA', 'Oberland', '6')];
  await loadTown(admin, { ...town, ways: [...town.ways, ...borders] });

  const { boundaries } = (await admin.get('/admin/boundaries')).body;
  assert.deepEqual(
    boundaries.map(({ name, within, outline }) => [name, within, outline]),
    [
      ['Oberau', 'Oberland', undefined],
      ['Oberland', null, undefined],
    ],
  );
  const { outline } = (await admin.get('/admin/boundaries?id=w900')).body;
  assert.equal(outline.coordinates[0][0].length, 5);
  assert.equal((await admin.get('/admin/boundaries?id=w1')).status, 404);
});

test('a layer offers its polygons and closed lines, and joins those of one name', () => {
  const areas = areasIn([
    feature(islands(WEST), { NAME: 'Oberau' }),
    lineFeature(EAST, { name: 'Oberau' }),
    lineFeature(MIDDLE.slice(1), { name: 'Path' }),
    feature(islands(MIDDLE)),
  ]);
  assert.deepEqual(areas, [
    { name: 'Oberau', polygons: [[WEST], [EAST]] },
    { name: undefined, polygons: [[MIDDLE]] },
  ]);
});

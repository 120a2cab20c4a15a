import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  jobsDone,
  makeOrganization,
  sharedBackend,
  until,
} from '../../../backend/test/support/index.js';
import { writePbf } from '../../../dev/town/writePbf.mjs';
import { bboxContains, destination, distanceM } from '../../../domain/geo.js';
import { searchPlaces } from '../../../domain/search/searchPlaces.js';
import { recentResults, withOnlineResults } from '../../../src/services/search/results.js';
import { hindranceOf } from '../../../src/stores/map/position.js';
import { drawRoads } from '../../support/roads.mjs';
import { openApp, when } from '../support/index.mjs';

const backend = await sharedBackend();
const { admin } = await makeOrganization(backend);
const BBOX = [8.98, 47.99, 9.02, 48.01];
const town = drawRoads(
  'A-B',
  { AB: { name: 'Mill Street' } },
  { tagged: { B: { 'addr:street': 'Mill Street', 'addr:housenumber': '7' } } },
);
const { A, B } = town.at;
await admin.post('/admin/regions', {
  name: 'Town',
  bbox: BBOX,
  minZoom: 0,
  maxZoom: 14,
  required: true,
});
await admin.post('/admin/map-data?filename=town.osm.pbf', writePbf(town));
await jobsDone(backend);

const mapParts = { tools: { layers: { passing: true }, search: { passing: true } } };
const open = (t) => openApp(t, { backend, as: admin, mapParts });
const sheets = ({ tool, peeks }) => [tool, ...peeks].map((one) => one?.name);

test('a first start shows the regions, and the next opens where the map was left', async (t) => {
  const app = await open(t);
  const { bbox } = await when(app.camera, ({ camera }) => camera.zoom > 10 && camera);
  assert.ok(
    bboxContains(bbox, { lon: BBOX[0], lat: BBOX[1] }) &&
      bboxContains(bbox, { lon: BBOX[2], lat: BBOX[3] }),
  );

  const left = { center: B, zoom: 17, bearing: 30 };
  app.camera.actions.jumpTo(left);
  await until(() =>
    [...app.device.storage.entries.values()].some((value) => value.includes('"bearing":30')),
  );
  await app.restart();
  const { center, zoom, bearing } = app.camera.getState().camera;
  assert.deepEqual({ center, zoom, bearing }, left);
});

test('the world that a new device shows never counts as the place of its work', async (t) => {
  const { member } = await makeOrganization(backend);
  for (const send of [
    (map) => map.fit(BBOX, { durationMs: 0 }),
    (map) => map.moveTo({ center: B, zoom: 3 }),
    (map) => map.jumpTo({ center: B, zoom: 16 }),
  ]) {
    const app = await openApp(t, { backend, as: member, mapParts });
    app.camera.actions.attach({ moveTo() {} });
    const first = when(app.camera, app.hazardView.actions.feedPoint);
    send(app.camera.actions);
    const place = await first;
    assert.ok(distanceM(place, B) < 5000, `The weather is asked for at ${JSON.stringify(place)}`);
  }
});

test('a move aims at the part of the map that a sheet leaves free', async (t) => {
  const map = (await open(t)).camera.actions;
  map.moveTo({ center: B, zoom: 16 });
  map.setCover({ top: 100, bottom: 544, left: 0 });
  map.zoomBy(1);
  assert.deepEqual(Object.values(map.pointOf(B)).map(Math.round), [195, 200]);
  assert.equal(map.view().zoom, 17);
});

test('a tapped point stays put until a sheet covers it, and not after a hand has moved the map', async (t) => {
  const map = (await open(t)).camera.actions;
  const heightOfB = () => Math.round(map.pointOf(B).y);
  map.jumpTo({ center: B, zoom: 16 });
  map.keepInView(B);
  map.setCover({ top: 100, bottom: 200, left: 0 });
  assert.equal(heightOfB(), 422);
  map.setCover({ top: 100, bottom: 544, left: 0 });
  assert.equal(heightOfB(), 200);
  map.jumpTo({ center: B });
  map.setCover({ top: 100, bottom: 500, left: 0 });
  assert.equal(heightOfB(), 422);
});

test('no sheet replaces a form unless the user agrees', async (t) => {
  const { tools } = await open(t);
  const { openTool, peek, guard } = tools.actions;
  const answers = [false, false, true];
  openTool('editPlace');
  const { tool: form } = tools.getState();
  guard(form.key, async () => answers.shift());
  for (const replace of [openTool, peek]) {
    peek('place');
    replace('editPlace');
    await when(tools, ({ peeks }) => peeks.length === 0);
    assert.equal(tools.getState().tool, form);
  }
  openTool('navigate');
  await when(tools, ({ tool }) => tool.name === 'navigate');
  assert.deepEqual(answers, []);
});

test('the map follows the position until a hand moves it', async (t) => {
  const app = await open(t);
  const map = app.camera.actions;
  map.setFollowing(true, { headingUp: true });
  app.device.location.moveTo({ ...B, headingDeg: 90, speedMs: 10 });
  app.device.location.moveTo({ ...B, headingDeg: 200, speedMs: 0 });
  assert.equal(map.view().bearing, 90);
  map.cameraMoved(map.view(), true);
  app.device.location.moveTo(destination(B, 500, 0));
  assert.ok(distanceM(map.focus(), B) < 0.1);
});

test('the map rests while the vehicle that it follows stands, and creeps on with it', async (t) => {
  const { camera, device } = await open(t);
  const moves = [];
  camera.actions.attach({ moveTo: (to) => moves.push(camera.actions.cameraMoved(to)) });
  device.location.moveTo(B);
  camera.actions.setFollowing(true, { zoom: 16 });
  moves.length = 0;
  for (const course of [0, 90, 180]) device.location.moveTo(destination(B, 0.1, course));
  assert.equal(moves.length, 0);
  for (let metres = 0; metres <= 10; metres += 0.25)
    device.location.moveTo(destination(B, metres, 0));
  assert.ok(distanceM(camera.actions.focus(), destination(B, 10, 0)) < 1);
});

test('the position rests in the background, and goes with its permission', async (t) => {
  const app = await open(t);
  app.device.location.moveTo(A);
  app.device.appState.setActive(false);
  assert.equal(app.device.location.watchers(), 0);
  app.device.location.status = 'denied';
  app.device.appState.setActive(true);
  await when(app.position, ({ permission, fix }) => permission === 'denied' && fix === null);
});

test('a drive that began with location off goes on in the background once it is on', async (t) => {
  const { device, position } = await open(t);
  await until(device.location.watchers);
  device.location.switchOn(false);
  assert.equal(hindranceOf(position.getState()), 'off');
  t.after(position.actions.holdInBackground({}));
  device.location.switchOn(true);
  assert.equal(hindranceOf(position.getState()), null);
  device.appState.setActive(false);
  device.location.moveTo(B);
  assert.equal(position.getState().fix?.lon, B.lon);
});

test('a position from before a long absence is not taken for the present one', async (t) => {
  const { device, position } = await open(t);
  device.location.moveTo(A);
  for (const [awayMs, lat] of [
    [5000, A.lat],
    [3600_000, undefined],
  ]) {
    device.appState.setActive(false);
    device.clock.advance(awayMs);
    device.appState.setActive(true);
    assert.equal(position.getState().fix?.lat, lat);
  }
});

test('the automatic style follows the sun where the map is', async (t) => {
  const app = await open(t);
  const nightAt = async (time, mapMode) => {
    t.mock.method(app.device.clock, 'now', () => Date.parse(time));
    const changed = app.settings.actions.change({ mapMode });
    const { night } = app.mapLook.getState();
    t.mock.restoreAll();
    await changed;
    return night;
  };
  await when(app.camera, ({ camera }) => camera.zoom > 10);
  assert.equal(await nightAt('2027-01-07T17:00Z', 'day'), false);
  assert.equal(await nightAt('2027-01-07T17:00Z', 'auto'), true);
  assert.equal(await nightAt('2027-07-07T17:00Z', 'night'), true);
  assert.equal(await nightAt('2027-07-07T17:00Z', 'auto'), false);
});

test('sheets lie over a tool without ending it, and a picker always answers', async (t) => {
  const { tools } = await open(t);
  const { openTool, peek, closeTool, pickPoint } = tools.actions;
  openTool('incidentEditor');
  const { tool } = tools.getState();
  ['layers', 'place', 'search', 'place'].forEach((name) => peek(name));
  assert.deepEqual(sheets(tools.getState()), ['incidentEditor', 'place']);
  closeTool();

  const picked = pickPoint({});
  tools.getState().peeks[0].params.onPick(B);
  assert.equal(await picked, B);
  assert.equal(tools.getState().tool, tool);
  const dropped = pickPoint({});
  openTool('navigate');
  assert.equal(await dropped, null);
  assert.deepEqual(sheets(tools.getState()), ['navigate']);
});

test('a truncated address file is fetched again, and then serves offline', async (t) => {
  const app = await open(t);
  await when(app.regions, ({ loaded }) => loaded);
  await app.regions.actions.fetchMissing();
  const path = await when(
    app.mapData,
    ({ addressFiles, readiness }) => !readiness.busy && addressFiles[0],
  );
  const { entries } = app.device.files;
  entries.set(path, entries.get(path).subarray(0, 40));

  const { keepReady, geocode, nearestAddress } = app.search.actions;
  keepReady();
  const local = searchPlaces(
    await when(app.search, (state) => state.books.length && state),
    '7 mill st',
    A,
  );
  const online = await geocode('7 mill st', A);
  assert.deepEqual(
    [...local, ...online].map(({ title }) => title),
    ['Mill Street 7', 'Mill Street 7'],
  );
  assert.deepEqual(withOnlineResults(local, online), local);

  app.device.network.setConnected(false);
  assert.deepEqual(await geocode('7 mill st', A), []);
  assert.equal((await nearestAddress(A)).title, 'Mill Street 7');
});

test('search and its history follow a renamed and a deleted object', async (t) => {
  const app = await open(t);
  const found = (text) => when(app.search, (state) => searchPlaces(state, text, A)[0]);
  const recent = () =>
    recentResults(app.search.getState().recent, app.records.actions.find).map(
      ({ record }) => record.name,
    );
  app.search.actions.keepReady();
  const { id } = await app.records.actions.save('objects', { name: 'Old dairy', ...A });
  app.search.actions.remember(await found('dairy'));
  await app.records.actions.save('objects', { id, name: 'Brewery' });
  app.search.actions.remember(await found('brewery'));
  await app.syncNow();

  await app.restart();
  assert.deepEqual(recent(), ['Brewery']);
  await app.records.actions.remove('objects', id);
  assert.deepEqual(recent(), []);
});

test('a first position in the area leads to its streets, unless the map was moved', async (t) => {
  for (const moved of [false, true]) {
    const app = await open(t);
    const { view, zoomBy } = app.camera.actions;
    await when(app.camera, ({ placed }) => placed);
    if (moved) zoomBy(-1);
    app.device.location.moveTo(B);
    await when(app.position, ({ fix }) => fix);
    assert.equal(view().zoom > 15, !moved);
  }
});

import { bboxCenter, destination } from '../../domain/geo.js';
import { EXPECTED_OF_MAP_PACKS, observeMapPacks } from '../contract/mapPacks.mjs';
import {
  audit,
  control,
  expect,
  field,
  restartOffline,
  setAirplane,
  setSwitches,
  shown,
  tap,
  test,
} from './support/index.mjs';
import { jumpTo, renderedFeatures } from './support/map.mjs';
import { getReady } from './support/regions.mjs';

test.use({ baseMap: true });

const DOWNLOAD = { timeout: 60_000 };

const card = (page, name) => control(page, name, 'group');
const drawn = async (page, wanted) => (await renderedFeatures(page, wanted)).length;

async function openRegions(page) {
  await tap(page, 'More');
  await tap(page, /^Offline regions/);
}

async function expectLabelledMap(page) {
  for (const layer of ['building', 'house-number']) {
    await expect.poll(() => drawn(page, { layer })).toBeGreaterThan(2);
  }
  const roads = await renderedFeatures(page, { sourceLayer: 'road' });
  expect(roads.filter(({ layer }) => layer.endsWith('-name'))).not.toEqual([]);
}

test('acceptance 2: offline, a downloaded region draws where the map has never been', async ({
  open,
  station,
}) => {
  const { center, regions } = station.town;
  const [north, east] = [0, 75].map((course) => destination(center, 1400, course));
  const page = await open('member');
  await jumpTo(page, center, 16.2);

  await setAirplane(page, true);
  await jumpTo(page, north, 16.2);
  expect(await drawn(page, { layer: 'house-number' })).toBe(0);
  await jumpTo(page, center, 16.2);
  await setAirplane(page, false);

  await getReady(page);
  await setAirplane(page, true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await jumpTo(page, north, 16.2);
  await expectLabelledMap(page);

  await restartOffline(page);
  await tap(page, 'Layers');
  for (const [style, place] of Object.entries({ Night: east, Day: north })) {
    await tap(page, style, 'radio');
    await jumpTo(page, place, 16.2);
    await expectLabelledMap(page);
    expect(await page.evaluate(() => globalThis.cordonDev.maps[0].getStyle().name)).toBe(
      style.toLowerCase(),
    );
  }

  await jumpTo(page, { ...center, lon: regions[0].bbox[0] }, 14);
  expect(await drawn(page, { layer: 'coverage-edge' })).toBeGreaterThan(0);
});

test('a region is blocked by low storage, paused, resumed after a cut, and deleted', async ({
  open,
}) => {
  const page = await open('member');
  await openRegions(page);
  const north = card(page, 'North industrial');
  await expect(north).toContainText('Not downloaded');
  await expect(control(page, 'New region')).toBeHidden();

  await setSwitches(page, { freeBytes: 500_000 });
  await tap(page, 'Download North industrial');
  await expect(shown(page, /needs [\d.]+ MB, and 0\.5 MB is free/)).toBeVisible();
  await tap(page, 'OK');
  await setSwitches(page, { freeBytes: 64e9 });

  let stalled = true;
  let asked = 0;
  await page.route(/tiles=16/, (route) => (stalled && ++asked > 1) || route.continue());
  await tap(page, 'Download North industrial');
  await expect(north).toContainText(/[\d.]+ of [\d.]+ MB/, DOWNLOAD);
  await audit(page, 'regions');
  await tap(page, 'Pause North industrial');
  await expect(north).toContainText('Paused');
  await tap(page, 'Resume North industrial');
  await setAirplane(page, true);
  await expect(north).toContainText('Waiting');
  stalled = false;
  await setAirplane(page, false);
  await expect(north).toContainText(/B · \d+ \w+ 20\d\d.*Ready/, DOWNLOAD);

  await tap(page, 'Options for North industrial');
  await tap(page, 'Delete from this device');
  await tap(page, 'Delete');
  await expect(north).toContainText('Not downloaded');
  await expect
    .poll(() => page.evaluate(() => globalThis.cordonDev.device.mapPacks.names()))
    .toEqual([]);
});

test('an admin frames a region, is offered a zoom that fits, renames it and deletes it', async ({
  open,
  station,
}) => {
  const request = await station.as('admin');
  const onServer = async (name) =>
    (await request('GET', '/admin/regions')).regions.find((one) => one.name === name);
  const page = await open('admin');
  await jumpTo(page, station.town.center, 14);
  await openRegions(page);
  await tap(page, 'New region');
  await tap(page, 'Save');
  await expect(shown(page, 'Fill this in')).toBeVisible();
  await field(page, 'Name').fill('District');

  for (let step = 0; step < 5; step += 1) await tap(page, 'Frame a larger area');
  await expect(control(page, 'Save')).toBeHidden();
  await audit(page, 'region-editor');
  await tap(page, 'Use zoom 14, which fits');
  const square = await shown(page, /km × /).textContent();
  await page.mouse.move(240, 200);
  await page.mouse.wheel(0, -200);
  await expect(shown(page, /km × /)).not.toHaveText(square);
  await tap(page, 'Save');
  await expect.poll(() => onServer('District')).toMatchObject({ maxZoom: 14, required: false });
  const { bbox } = await onServer('District');
  expect(bboxCenter(bbox).lon).toBeGreaterThan(station.town.center.lon);

  await tap(page, /^District/);
  await tap(page, 'Edit region');
  await field(page, 'Name').fill('County');
  await page.setViewportSize({ width: 390, height: 700 });
  await tap(page, /^Every member needs it/, 'switch');
  await tap(page, 'Save');
  await expect.poll(() => onServer('County')).toMatchObject({ bbox, required: true });

  await tap(page, /^County/);
  await tap(page, 'Edit region');
  await tap(page, 'Delete region');
  await tap(page, 'Delete');
  await expect.poll(() => onServer('County')).toBeUndefined();
});

test('an admin picks a district by name, gives it a margin, and redraws it', async ({
  open,
  station,
}) => {
  const request = await station.as('admin');
  const onServer = async () =>
    (await request('GET', '/admin/regions')).regions.find(({ name }) => name === 'Kingsmead');
  const page = await open('admin');
  await openRegions(page);
  await tap(page, 'New region');
  await tap(page, 'By name', 'radio');
  await field(page, 'Municipality or district').fill('kings');
  await audit(page, 'region-by-name');
  await tap(page, /^Kingsmead/);
  await expect(field(page, 'Name')).toHaveValue('Kingsmead');
  await tap(page, '1 km', 'radio');
  await field(page, 'Name').fill('riverside');
  await tap(page, 'Save');
  await expect(shown(page, 'Another region has this name')).toBeVisible();
  await field(page, 'Name').fill('Kingsmead');
  await audit(page, 'region-outline');
  await tap(page, 'Save');
  await expect.poll(onServer).toMatchObject({ marginM: 1000, outline: { type: 'MultiPolygon' } });
  await tap(page, 'Download Kingsmead');
  await expect(card(page, 'Kingsmead')).toContainText('Ready', DOWNLOAD);

  await tap(page, /^Kingsmead/);
  await tap(page, 'Edit region');
  await tap(page, 'Draw', 'radio');
  await audit(page, 'region-draw');
  await page.waitForFunction(() => globalThis.cordonDev.maps.at(-1).loaded());
  for (const [x, y] of [
    [80, 200],
    [250, 240],
    [150, 420],
  ])
    await page.mouse.click(x, y);
  await tap(page, 'Done');
  await tap(page, 'Save');
  await expect.poll(async () => (await onServer()).outline.coordinates[0].length).toBe(4);
});

test('the browser’s map packs keep the contract', async ({ open, station }) => {
  const page = await open(null);
  await control(page, 'Sign in').waitFor();
  const device = 'globalThis.cordonDev.device';
  const call = `(${observeMapPacks})(${device}.mapPacks, ${device}.config.mapStyles.day, [${station.town.regions[0].bbox}])`;
  expect(await page.evaluate(call)).toEqual(EXPECTED_OF_MAP_PACKS);
});

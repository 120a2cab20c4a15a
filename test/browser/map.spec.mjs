import sortBy from 'lodash/sortBy.js';
import { formatPoint } from '../../domain/coordinates.js';
import { destination, distanceM } from '../../domain/geo.js';
import { formatMgrs } from '../../domain/gridReference.js';
import {
  audit,
  control,
  expect,
  field,
  restartOffline,
  setAirplane,
  setSwitches,
  shown,
  signIn,
  tap,
  test,
} from './support/index.mjs';
import {
  baseFeatures,
  cameraOf,
  jumpTo,
  longPress,
  mapIdle,
  renderedFeatures,
  tapMap,
  windowPoint,
} from './support/map.mjs';
import { getReady } from './support/regions.mjs';

test.use({ baseMap: true });

const drawn = (page, source) =>
  expect.poll(async () => (await renderedFeatures(page, { source })).length);
const rowsOf = (page, name) => page.getByRole('group', { name }).getByRole('button');
const heading = (page, name) => control(page, name, 'heading');

async function search(page, text) {
  await tap(page, /^Search/);
  await field(page, 'Address, object, hydrant').fill(text);
}

test('acceptance 3: offline, search finds an imported object and the map centers on it', async ({
  open,
  station,
}) => {
  const spot = destination(station.town.center, 900, 70);
  const list = `name,type,lat,lon\nMüller paint works,industry,${spot.lat},${spot.lon}\n`;
  await (
    await station.as('admin')
  )('POST', '/admin/import/objects?filename=objects.csv', Buffer.from(list));
  const page = await open('member');
  await getReady(page);
  await setAirplane(page, true);
  await expect(shown(page, 'Offline')).toBeVisible();

  await search(page, 'mueller paint');
  await tap(page, /Müller paint works/);
  const sheet = await control(page, 'Fold the panel').boundingBox();
  const badge = await page.getByRole('status').boundingBox();
  const middle = { x: 195, y: (badge.y + badge.height + sheet.y) / 2 };
  await expect
    .poll(() => windowPoint(page, spot).then(({ x, y }) => Math.hypot(x - middle.x, y - middle.y)))
    .toBeLessThan(6);
  await drawn(page, 'place-pin').toBe(1);

  await search(page, '');
  await expect(rowsOf(page, 'Recent searches').first()).toContainText('Müller paint works');
  const input = field(page, 'Address, object, hydrant');
  const first = rowsOf(page, 'Results').first();
  await input.fill('qqqq zzzz');
  await expect(shown(page, 'No results – try a shorter term')).toBeVisible();
  await input.fill('h 1003');
  await expect(first).toContainText('Defect');
  await input.fill(formatMgrs(spot));
  await expect(first).toContainText('Coordinates');
  await input.fill('Mill Street 999');
  await expect(first).toContainText('No. 999 not found');
  await audit(page, 'search');
  await input.fill('3 chruch st');
  await input.press('Enter');
  await expect(heading(page, 'Church Street 3')).toBeVisible();

  await tap(page, 'Close');
  await longPress(page, { x: 150, y: 300 });
  await expect(page.getByText(/^(Near|\d+ m from) .*Alderford$/)).toBeVisible();
});

test.describe(() => {
  test.use({ documents: true });

  test('acceptance 4: the object sheet lists the five nearest hydrants by distance', async ({
    open,
    station,
  }) => {
    const {
      objects: [depot],
      hydrants,
    } = station.town;
    const nearest = sortBy(hydrants, (one) => distanceM(depot, one)).slice(0, 5);
    const page = await open('commander');
    await jumpTo(page, depot);
    await drawn(page, 'objects').toBeGreaterThan(0);
    await tapMap(page, depot);

    const rows = rowsOf(page, 'Nearest hydrants');
    const lines = nearest.map(
      (one, at) => `${at + 1}.+${Math.round(distanceM(depot, one))} m [NESW]+`,
    );
    await expect(rows).toHaveText(new RegExp(`${lines.join('')}$`));
    for (const part of [rows, control(page, /^Mill Street depot, fire plan/)])
      await expect(part).toBeInViewport({ ratio: 0.99 });

    await rows.click();
    await expect(rows).toHaveText(
      nearest.map(
        (one, at) =>
          new RegExp(
            `^${at + 1}.*${one.ref}${Math.round(distanceM(depot, one))} m [NESW]+\\d+ hose`,
          ),
      ),
    );
    await expect(shown(page, depot.notes)).toBeVisible();
    await drawn(page, 'nearest-numbers').toBe(5);
    await audit(page, 'object-sheet');

    await rows.filter({ hasText: 'Defect' }).click();
    await expect(heading(page, /H-1003$/)).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(heading(page, depot.name)).toBeVisible();
    await tap(page, 'Fold the panel');
    await expect(rows).toHaveCount(0);
    await control(page, 'Unfold the panel').hover();
    await page.mouse.down();
    await page.mouse.move(195, 400, { steps: 4 });
    await page.mouse.up();
    await expect(rows).toHaveCount(5);
    await expect(shown(page, formatPoint(depot))).toBeVisible();
  });
});

test('while the first sync is cut short, the nearest hydrants say that some may be missing', async ({
  open,
  station,
}) => {
  const page = await open(null, { size: 'small' });
  await page.route(/streams=standing\.[1-9]/, (route) => route.abort());
  await signIn(page, station.loginOf('member'));
  await jumpTo(page, station.town.center);
  await longPress(page, { x: 150, y: 250 });
  const warning = shown(page, 'Not all hydrants have arrived yet. A nearer one may be missing.');
  await expect(warning).toBeInViewport({ ratio: 0.99 });
  await audit(page, 'hydrants-lacking');

  await page.unrouteAll();
  await expect(warning).toBeHidden();
  await expect(rowsOf(page, 'Nearest hydrants').first()).toBeVisible();
});

test('the map clusters, keeps its layers and place, and draws without a base map', async ({
  open,
  station,
}) => {
  const page = await open('member');
  await expect.poll(() => renderedFeatures(page, { layer: 'street-name' })).not.toEqual([]);
  await jumpTo(page, station.town.center, 12);
  await drawn(page, 'hydrant-clusters').toBeGreaterThan(3);
  await expect(control(page, 'Draw')).toHaveCount(0);
  await mapIdle(page);
  await audit(page, 'map');
  await tap(page, 'Show my position');
  await drawn(page, 'hydrant-clusters').toBe(0);
  await drawn(page, 'position').toBeGreaterThan(0);

  await tap(page, 'Layers');
  await tap(page, /Objects/, 'switch');
  await expect(shown(page, /^Synced /)).toBeVisible();
  await audit(page, 'layers');
  await tap(page, 'Close');
  const [depot] = station.town.objects;
  await jumpTo(page, depot, 15);

  await restartOffline(page);
  await expect(page.getByText(/^No base map: download a region/)).toBeVisible();
  await drawn(page, 'hydrants').toBeGreaterThan(3);
  await mapIdle(page);
  await drawn(page, 'objects').toBe(0);
  expect(await baseFeatures(page)).toEqual([]);
  expect(distanceM((await cameraOf(page)).center, depot)).toBeLessThan(1);

  await setSwitches(page, { airplane: false });
  await drawn(page, 'town').toBeGreaterThan(50);
  await expect(page.getByText(/^No base map/)).toHaveCount(0);
});

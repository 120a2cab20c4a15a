import { destination } from '../../domain/geo.js';
import { stageFire } from './screens/scene.mjs';
import {
  audit,
  control,
  expect,
  restartOffline,
  setSwitches,
  shown,
  tap,
  test,
} from './support/index.mjs';
import { jumpTo, renderedFeatures } from './support/map.mjs';
import { getReady } from './support/regions.mjs';

test.use({ baseMap: true });

async function expectOwnMap(page) {
  for (const source of ['buildings', 'house-numbers', 'map-names']) {
    await expect
      .poll(async () => (await renderedFeatures(page, { source })).length)
      .toBeGreaterThan(1);
  }
}

test('at Streets detail, houses show with their numbers offline and while tiles fail', async ({
  open,
  station,
}) => {
  const request = await station.as('admin');
  for (const { id } of (await request('GET', '/admin/regions')).regions) {
    await request('PATCH', `/admin/regions/${id}`, { maxZoom: 14 });
  }
  const page = await open('member');
  await getReady(page);
  await restartOffline(page);
  await jumpTo(page, destination(station.town.center, 1400, 0), 16.5);
  await expectOwnMap(page);
  await expect(control(page, 'Backup map')).toBeVisible();

  await page.route('**/tiles/**', (route) => route.fulfill({ status: 500 }));
  await setSwitches(page, { airplane: false });
  await expect(control(page, 'Map service down')).toBeVisible();
  await jumpTo(page, destination(station.town.center, 1400, 75), 16.5);
  await expectOwnMap(page);

  await stageFire(station);
  for (const name of ['Open incident', 'Close']) await tap(page, name);
  await expect(control(page, 'Map service down')).toBeVisible();
  const cutOff = (title) => title.scrollWidth - title.clientWidth;
  await expect.poll(() => shown(page, 'Warehouse fire').evaluate(cutOff)).toBe(0);
  await audit(page, 'map-service-down');
});

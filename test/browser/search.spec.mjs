import { gridWithCode } from '../../domain/gridChoices.js';
import { formatNationalGrid } from '../../domain/nationalGrid.js';
import { walkerOf } from './screens/walk.mjs';
import { audit, expect, field, setAirplane, test } from './support/index.mjs';
import { getReady } from './support/regions.mjs';

test('offline, search takes junctions, dispatch’s wording and the grid that the admin names', async ({
  open,
  station,
}) => {
  const page = await open('admin', { size: 'small' });
  const { take, backToMap } = walkerOf(page, 'en', { station });
  await getReady(page);
  await setAirplane(page, true);

  const { center } = station.town;
  const grid = gridWithCode(32631 + Math.floor(center.lon / 6));
  for (const step of ['map.bar.more', 'more.Admin.title', 'admin.areas.orgSettings'])
    await take(step);
  await field(page, 'EPSG code').fill('4326');
  await take('orgSettings.useCode');
  await expect(page.getByText(/^No grid has this code/)).toBeVisible();
  await field(page, 'EPSG code').fill(String(grid.epsg));
  await take('orgSettings.useCode');
  await expect(page.getByRole('radio', { name: grid.name })).toBeChecked();
  await audit(page, 'national-grid');

  await backToMap();
  await take(/^Search/);
  const first = page.getByRole('group', { name: 'Results' }).getByRole('button').first();
  for (const [name, typed, wanted] of [
    ['grid', formatNationalGrid(center, grid), /Coordinates/],
    ['junction', 'Mill Street / s', /Mill Street \/ .*Junction/],
    [
      'unused',
      'General hospital, 2nd floor, Alderford',
      /General hospital.*Not matched: 2nd floor/,
    ],
  ]) {
    await field(page, 'Address, object, hydrant').fill(typed);
    await expect(first).toContainText(wanted);
    await audit(page, `search-${name}`);
  }
});

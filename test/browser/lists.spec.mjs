import { readFile } from 'node:fs/promises';
import range from 'lodash/range.js';
import { pickFiles } from './support/files.mjs';
import { audit, control, expect, field, setAirplane, shown, tap, test } from './support/index.mjs';

test.use({ documents: true });

async function openList(page, name) {
  await tap(page, 'More');
  await tap(page, /^Administration/);
  await tap(page, name);
}

async function onServer(station, collection, prefix) {
  const pulled = await (await station.as('member'))('GET', '/sync');
  return pulled[collection].filter(({ ref, deleted }) => ref.startsWith(prefix) && !deleted);
}

test('acceptance 8: a CSV of 15 rows, 3 without lat, gives 12 imported and 3 skipped', async ({
  open,
  station,
}) => {
  const { lat, lon } = station.town.center;
  const rows = range(15).map(
    (at) =>
      `W-${at},${at % 5 === 2 ? '' : lat + (at % 4) * 0.00071},${lon + at * 0.00053},${at % 2 ? 'UH' : 'OH'},96`,
  );
  const content = ['ref,lat,lon,kind,capacity m³/h', ...rows].join('\n');
  const page = await open('admin');
  await tap(page, 'Info');
  await expect(control(page, /^Object plans/)).toBeVisible();
  await setAirplane(page, true);

  await pickFiles(page, 'Import', { 'waterworks.csv': content });
  await expect(shown(page, 'Latitude is missing')).toBeVisible();
  await expect(shown(page, 'Lines 4, 9 and 14')).toBeVisible();
  await audit(page, 'list-preview');
  await tap(page, 'Import 12 hydrants');
  await expect(shown(page, '12 imported, 3 skipped')).toBeVisible();
  await audit(page, 'list-result');
  expect(await onServer(station, 'hydrants', 'W-')).toEqual([]);

  await setAirplane(page, false);
  const flows = async () =>
    (await onServer(station, 'hydrants', 'W-')).map(({ flowLpm }) => flowLpm);
  await expect.poll(flows).toEqual(Array(12).fill(1600));
});

test('an admin answers what a list leaves open, marks a hydrant defect and exports it', async ({
  open,
  station,
}) => {
  const page = await open('admin');
  await openList(page, /Hydrants/);
  await audit(page, 'hydrant-list');
  const content = 'Nr;Rechtswert;Hochwert\n=U1;669.700,5;5.671.000,5\n=U2;669.900,5;5.671.100,5';
  await pickFiles(page, 'Import list', { 'Liste.CSV': content });
  await expect(shown(page, 'No column found for: Kind.')).toBeVisible();
  await audit(page, 'list-question');
  // The list under this screen must not draw its thousand rows.
  expect(await page.getByText(/ H-\d+$/).count()).toBeLessThan(100);
  await tap(page, 'Give one kind');
  await tap(page, 'Pillar');
  await tap(page, 'Choose the coordinate system');
  await tap(page, 'Another EPSG code');
  await field(page, 'EPSG code').fill('EPSG:32642');
  await tap(page, 'Save');
  await expect(control(page, 'Import 2 hydrants')).toBeEnabled();
  await audit(page, 'list-answered');
  await tap(page, 'Import 2 hydrants');
  await tap(page, 'OK');

  await field(page, 'Search by number').fill('=u1');
  await tap(page, /^Pillar hydrant =U1/);
  await tap(page, 'Mark as defect');
  await audit(page, 'hydrant-manage');
  await expect
    .poll(() => onServer(station, 'hydrants', '=U1'))
    .toMatchObject([{ status: 'defect', lat: expect.closeTo(51.165, 2) }]);

  await tap(page, 'Close');
  await openList(page, /Hydrants/);
  await tap(page, 'Export');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, /^CSV/)]);
  expect(await readFile(await download.path(), 'utf8')).toContain(`pillar,,defect,"'=U1"`);
});

test('a second list asks about a namesake, shows what changes, and is undone', async ({
  open,
  station,
}) => {
  const { lat, lon } = station.town.center;
  const row = (ref, north, address) =>
    `K-${ref},Farm ${ref},${lat + north},${lon + north},${address}`;
  const csv = (...rows) => ({ 'farms.csv': ['ref,name,lat,lon,address', ...rows].join('\n') });
  const addresses = async () =>
    (await onServer(station, 'objects', 'K-')).map(({ address }) => address).sort();
  const page = await open('admin', { size: 'small' });
  await openList(page, /Objects/);
  const first = [row(1, 0.05111, 'Ash Lane'), row(2, 0.05222, 'Bay Road'), row(3, 0.05333, 'Cove')];
  await pickFiles(page, 'Import list', csv(...first));
  await tap(page, 'Import 3 objects');
  await tap(page, 'OK');

  await pickFiles(page, 'Import list', csv(row(1, 0.05111, 'Dale'), row(2, 0.05444, 'Elm Row')));
  await expect(control(page, 'Import 2 objects')).toBeDisabled();
  await audit(page, 'list-namesake');
  await tap(page, 'Add as new');
  await expect(shown(page, 'Farm 1: Ash Lane → Dale')).toBeVisible();
  await tap(page, /not in this file/);
  await tap(page, "Remove 2 within the file's area");
  await expect(shown(page, '2 objects will be removed')).toBeVisible();
  await audit(page, 'list-effect');
  await tap(page, 'Import 2 objects');
  await tap(page, 'OK');
  await expect.poll(addresses).toEqual(['Dale', 'Elm Row']);

  await tap(page, 'Undo last import');
  await tap(page, 'Undo import');
  await expect.poll(addresses).toEqual(['Ash Lane', 'Bay Road', 'Cove']);
});

test('an admin adds an object on the map, links a plan, and undoes a delete', async ({
  open,
  station,
}) => {
  const page = await open('admin', { size: 'small' });
  await openList(page, /Objects/);
  await audit(page, 'object-list');
  await tap(page, 'Add on map');
  await tap(page, 'Use this point');
  await tap(page, 'Save');
  await expect(shown(page, 'Fill this in')).toBeVisible();
  await field(page, 'Name').fill('Boat house');
  await audit(page, 'object-editor');
  await field(page, 'Number').fill('N-1');
  await field(page, 'Search for a plan to link').fill('Mill Street');
  await tap(page, /^Mill Street depot/, 'checkbox');
  await tap(page, 'Save');
  await tap(page, /^Boat house/);
  await expect(control(page, 'Navigate here')).toBeVisible();
  const saved = [{ name: 'Boat house', documentIds: [expect.any(String)] }];
  await expect.poll(() => onServer(station, 'objects', 'N-')).toMatchObject(saved);

  await tap(page, 'Delete');
  await tap(page, 'Undo');
  await openList(page, /Objects/);
  await field(page, 'Search by name or address').fill('boat');
  await expect(control(page, /^Boat house/)).toBeVisible();
});

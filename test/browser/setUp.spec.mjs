import { runOperatorScript } from '../../dev/machine/backend.mjs';
import { writePbf } from '../../dev/town/writePbf.mjs';
import { pdfOf } from '../support/documents.mjs';
import { pageIsDrawn } from './library/steps.mjs';
import { pickFiles } from './support/files.mjs';
import {
  audit,
  control,
  expect,
  field,
  setAirplane,
  shown,
  signIn,
  tap,
  test,
} from './support/index.mjs';
import { getReady } from './support/regions.mjs';

test.use({ emptyServer: true });

const RING = Array.from({ length: 16 }, (_, at) => ({ id: 3 + at, angle: (at * Math.PI) / 8 }));

/** One street, and junctions all around the region, or that would be only partly ready. */
const villageAt = ({ lat, lon }) =>
  writePbf({
    nodes: [
      { id: 1, lat, lon, tags: { 'addr:street': 'Dairy Lane', 'addr:housenumber': '1' } },
      { id: 2, lat, lon: lon + 0.002, tags: {} },
      ...RING.map(({ id, angle }) => ({
        id,
        lat: lat + 0.08 * Math.sin(angle),
        lon: lon + 0.13 * Math.cos(angle),
      })),
    ],
    ways: [
      { id: 1, refs: [1, 2], tags: { highway: 'residential', name: 'Dairy Lane' } },
      { id: 2, refs: [...RING, RING[0]].map(({ id }) => id), tags: { highway: 'tertiary' } },
      ...RING.map(({ id }) => ({ id, refs: [2, id], tags: { highway: 'tertiary' } })),
    ],
    relations: [],
  });

test('from an empty server to a crew that opens a plan offline', async ({ open, station }) => {
  test.slow();
  const { lat, lon } = station.town.center;
  const chief = { login: 'chief', password: crypto.randomUUID() };
  const names = ['--name', 'Hill brigade', '--admin', chief.login];
  await runOperatorScript(station.database, 'add-organization', names, chief.password);

  const admin = await open(null);
  await signIn(admin, chief);
  await tap(admin, 'More');
  await tap(admin, /^Administration/);
  await expect(shown(admin, '0 of 6 done')).toBeVisible();
  await audit(admin, 'admin-new');

  await tap(admin, /^Define a region/);
  await field(admin, 'Name').fill('Home ground');
  await tap(admin, 'Save');

  await tap(admin, /^Load map data/);
  const extract = { 'hill.osm.pbf': villageAt({ lat, lon }) };
  await pickFiles(admin, 'Upload an extract', extract);
  await expect(shown(admin, 'Ready')).toBeVisible();
  await tap(admin, 'Back');

  for (const [step, content, confirm] of [
    [/^Add hydrants/, `lat,lon,kind\n${lat},${lon + 0.001},pillar`, 'Import 1 hydrant'],
    [/^Add objects/, `lat,lon,name\n${lat},${lon},Hill dairy`, 'Import 1 object'],
  ]) {
    await tap(admin, step);
    await pickFiles(admin, 'Import list', { 'list.csv': content });
    for (const name of [confirm, 'OK', 'Back']) await tap(admin, name);
  }

  await tap(admin, /^Add documents/);
  await pickFiles(admin, 'Import', { 'Dairy plan.pdf': await pdfOf(['Ammonia']) });
  await expect(control(admin, /^Dairy plan/)).toBeVisible();
  await tap(admin, 'Back');
  await expect(shown(admin, '5 of 6 done')).toBeVisible();

  await tap(admin, /^Create accounts/);
  await tap(admin, 'New user');
  await field(admin, 'Name').fill('Engine 7 crew');
  await field(admin, 'Username').fill('engine7');
  const password = await field(admin, 'First password').inputValue();
  for (const name of ['Create user', 'Done', 'Back']) await tap(admin, name);
  await expect(control(admin, 'Users: 2')).toBeVisible();
  await expect(shown(admin, 'Still to do')).toBeHidden();

  for (const name of ['Objects: 1', /^Hill dairy/, /^Edit/]) await tap(admin, name);
  await field(admin, 'Search for a plan to link').fill('Dairy');
  await tap(admin, /^Dairy plan/, 'checkbox');
  await tap(admin, 'Save');

  const crew = await open(null);
  await signIn(crew, { login: 'engine7', password });
  await getReady(crew);
  await setAirplane(crew, true);
  await expect(shown(crew, 'Offline')).toBeVisible();
  await tap(crew, /^Search/);
  await field(crew, 'Address, object, hydrant').fill('hill dairy');
  await tap(crew, /Hill dairy/);
  await tap(crew, /^Dairy plan/);
  await pageIsDrawn(crew, 1);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writePbf } from '../../dev/town/writePbf.mjs';
import { distanceM } from '../../domain/geo.js';
import { drawRoads } from '../../test/support/roads.mjs';
import { jobsDone, makeOrganization, sharedBackend } from './support/index.js';

const backend = await sharedBackend();

const house = (city, number) => ({
  'addr:street': 'Goethestraße',
  'addr:housenumber': number,
  'addr:city': city,
});

async function loadTowns(admin, number) {
  const tagged = { A: house('Altdorf', number), B: house('Neudorf', number) };
  const osm = drawRoads('A---B', { AB: {} }, { tagged, cellM: 1000 });
  await admin.post('/admin/map-data?filename=towns.osm.pbf', writePbf(osm));
  await jobsDone(backend);
  return osm.at;
}

const { admin, member } = await makeOrganization(backend);
const { A, B } = await loadTowns(admin, '12');
const ask = async (query, client = member) =>
  (await client.get(`/geocode?${new URLSearchParams(query)}`)).body.results;

test('an address gives its label and position', async () => {
  const [found, ...others] = await ask({ q: 'goethe str. 12, neudorf' });
  assert.deepEqual([found.label, found.exact, others], ['Goethestraße 12, Neudorf', true, []]);
  assert.ok(distanceM(found, B) < 1);
});

test('a country, or parameters that are left empty, change nothing', async () => {
  const plain = await ask({ q: 'Goethestr 12, Neudorf' });
  assert.deepEqual(await ask({ q: 'Goethestr 12, Neudorf, Deutschland', lat: '', lon: '' }), plain);
  assert.equal((await ask({ q: 'Goethestr 12, Lebanon' }))[0].exact, false);
});

test('of two equal addresses the one nearer to the caller comes first', async () => {
  assert.equal((await ask({ q: 'Goethestr 12', ...A }))[0].locality, 'Altdorf');
  assert.equal((await ask({ q: 'Goethestr 12', ...B }))[0].locality, 'Neudorf');
});

test('coordinates come back with their nearest address', async () => {
  const [{ nearest }] = await ask({ q: `${(B.lat + 0.0001).toFixed(5)}, ${B.lon.toFixed(5)}` });
  assert.deepEqual(
    [nearest.label, Math.round(nearest.distanceM)],
    ['Goethestraße 12, Neudorf', 11],
  );
});

test('another organization finds none of these addresses', async () => {
  const other = await makeOrganization(backend);
  assert.deepEqual(await ask({ q: 'Goethestr 12' }, other.admin), []);
});

test('a missing, doubled or overlong question is refused', async () => {
  for (const query of [
    '',
    'q=%20',
    'q=a&q=b',
    `q=${'a'.repeat(201)}`,
    'q=a&lat=1',
    'q=a&lat=91&lon=0',
    'q=a&lat=&lon=1',
  ]) {
    assert.equal((await member.get(`/geocode?${query}`)).status, 400, query);
  }
});

test('new map data is searched at once', async () => {
  await loadTowns(admin, '14');
  assert.equal((await ask({ q: 'Goethestr 14' }))[0].exact, true);
  assert.equal((await ask({ q: 'Goethestr 12' }))[0].unknownNumber, '12');
});

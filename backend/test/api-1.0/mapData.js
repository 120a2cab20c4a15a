import { hash } from 'node:crypto';
import { test } from 'node:test';
import { BLOB, has, NUMBER, poll, TEXT, TIME } from './client.js';

const BOX = Array(4).fill(NUMBER);
const AT = { lat: NUMBER, lon: NUMBER };

export function mapData({ admin, member, stranger, extract }) {
  test('an address, a street and coordinates are found', async () => {
    const find = (query, first) =>
      member(`GET /geocode?${query}`).gives(200, { results: { 0: first } });
    const title = 'Mill Street 1';
    const house = { kind: 'address', label: title, title, locality: '', lat: 48, lon: 9 };
    await find('q=mill street 1&lat=48&lon=9', { ...house, exact: true });
    await find('q=Mill Street 99', { kind: 'street', unknownNumber: '99', exact: false, ...AT });
    await find('q=48.0001, 9.0001', {
      kind: 'coordinates',
      exact: true,
      nearest: { title, distanceM: NUMBER },
    });
    await member('GET /geocode?q=Nowhere').gives(200, { results: [] });
    await stranger('GET /geocode?q=Mill Street').gives(200, { results: [] });
    for (const query of ['q=', 'q=Mill&lat=48', `q=${'x'.repeat(201)}`])
      await member(`GET /geocode?${query}`).fails(400, 'invalid');
  });

  test('a route has its line and maneuvers', async () => {
    const trip = 'GET /route?from=48,9&to=47.9991,9.00269';
    const step = (type, street) => ({ type, street, ...AT, atM: NUMBER, atS: NUMBER });
    await member(`${trip}&heightM=3.5&widthM=2.5&weightT=16&headingDeg=90`).gives(200, {
      distanceM: (metres) => Math.round(metres) === 300,
      durationS: NUMBER,
      geometry: { type: 'LineString', coordinates: { 0: [9, 48] } },
      maneuvers: [step('depart', 'Mill Street'), step('turnRight', 'Quay'), step('arrive', 'Quay')],
    });
    await member('GET /route?from=48,9&to=50,9').fails(404, 'route_not_found');
    await stranger(trip).fails(404, 'route_not_found');
  });

  test('a region’s files are as its record says', async () => {
    const { regions } = await member('GET /sync').gives(200);
    const { id } = regions.find(({ name }) => name === 'Old town');
    const [{ roads }] = has(await member.pull('mapData', id), [
      {
        bbox: BOX,
        edition: TEXT,
        roadKm: 0.3,
        addressCount: 1,
        sketch: Boolean,
        roads: BLOB,
        addresses: BLOB,
      },
    ]);
    has(hash('sha256', await member(`GET /route?region=${id}`).gives(200)), roads.sha256);
    const columns = ['name', 'town', 'north', 'east', 'reach', 'postcodes', 'houses'];
    await member(`GET /addresses?region=${id}`).gives(200, {
      version: 1,
      streets: Object.fromEntries(columns.map((name) => [name, Array.isArray])),
      towns: Array.isArray,
      streetTerms: {},
      townTerms: {},
    });
    for (const route of [`GET /route?region=${id}`, `GET /addresses?region=${id}`]) {
      await member(route, undefined, { Range: 'bytes=0-3' }).gives(206, { length: 4 });
      await stranger(route).gives(404);
    }
  });

  test('an uploaded extract is built in the background', async () => {
    const upload = (bytes) => admin('POST /admin/map-data?filename=new.osm.pbf', bytes);
    await upload(Buffer.from('<osm version="0.6"></osm>')).fails(400, 'map_file_type');
    const filename = 'new.osm.pbf';
    await upload(extract).gives(202, {
      extract: {},
      load: { filename, status: /queued|reading/, progress: NUMBER, problem: null },
    });
    await poll(
      async () => !/queued|reading/.test((await admin('GET /admin/map-data')).body.load?.status),
    );
    await admin('GET /admin/map-data').gives(200, {
      extract: {
        filename,
        sizeBytes: extract.length,
        loadedAt: TIME,
        bbox: BOX,
        roadKm: 0.3,
        addressCount: 1,
      },
      load: null,
    });
  });
}

import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { has, TEXT } from './client.js';

const near = (expected) => (degrees) => Math.abs(degrees - expected) < 0.001;

export function lists({ admin }) {
  const send = (text, query = '', kind = 'hydrants') =>
    admin(`POST /admin/import/${kind}?${query}`, Buffer.from(text, 'latin1'));
  const find = async (ref, kind = 'hydrants') =>
    (await admin('GET /sync').gives(200))[kind].filter((one) => one.ref === ref);

  test('a list is imported, and imported again', async () => {
    const list = (flow) =>
      `lat,lon,kind,flow,status,ref\n48.01,9,underground,${flow},ok,L-1\n48.02,9,pillar,much,,L-2\n,9,pillar,,,L-3`;
    await send(list(1200), 'filename=hydrants.csv').gives(200, {
      imported: 2,
      skipped: 1,
      added: 2,
      changed: 0,
      problems: [{ line: 4, code: 'lat_missing', reason: TEXT }],
      warnings: [{ code: 'flow_unreadable', message: TEXT, lines: [3] }],
    });
    await send(list(1600), 'filename=hydrants.csv').gives(200, {
      imported: 2,
      added: 0,
      changed: 1,
    });
    has(await find('L-1'), [{ lat: 48.01, kind: 'underground', flowLpm: 1600, status: 'ok' }]);
    const entry = { action: 'hydrants.imported', details: { name: 'hydrants.csv', count: 2 } };
    await admin('GET /admin/record').gives(200, { entries: { 0: entry } });
  });

  test('the query settles what a list leaves open', async () => {
    const projected = 'x;y;flow;ref\n500000;5319635;60;L-4';
    await send(projected, 'epsg=25832').fails(400, 'list_missing_column');
    await send(projected, 'kind=pillar').fails(400, 'list_needs_projection');
    await send(projected, 'kind=pillar&epsg=99999').fails(400, 'list_unknown_projection');
    await send(projected, 'kind=pillar&epsg=25832&flowUnit=m3h').gives(200, { added: 1 });
    has(await find('L-4'), [{ lat: near(48.03), lon: near(9), kind: 'pillar', flowLpm: 1000 }]);

    const swapped = 'lat,lon,kind,ref\n9.0011,48.0004,pillar,L-5';
    await send(swapped).fails(400, 'list_swapped');
    await send(swapped, 'swap=true').gives(200, { added: 1 });
    has(await find('L-5'), [{ lat: 48.0004, lon: 9.0011 }]);
    await send(swapped, 'swap=false').gives(200, { imported: 0 });
  });

  test('objects come as GeoJSON, and hydrants as rows', async () => {
    const properties = { name: 'Mill', type: 'industry', notes: 'Dust', ref: 'O-1' };
    const geometry = { type: 'Point', coordinates: [9.04, 48.04] };
    const file = {
      type: 'FeatureCollection',
      features: [{ type: 'Feature', geometry, properties }],
    };
    await send(JSON.stringify(file), 'filename=a.geojson', 'objects').gives(200, { added: 1 });
    has(await find('O-1', 'objects'), [{ ...properties, lat: 48.04, lon: 9.04 }]);

    const row = { id: randomUUID(), lat: 48.05, lon: 9.05, kind: 'cistern', ref: 'L-7' };
    const sendRows = (rows) => admin('POST /admin/import/hydrants/rows', rows);
    await sendRows([row, { ...row, lat: 91 }]).fails(400, 'invalid');
    await sendRows([row]).gives(200, { imported: 1, skipped: 0, added: 1, problems: [] });
    await sendRows([{ ...row, flowLpm: 800 }]).gives(200, { added: 0, changed: 1 });
    has(await find('L-7'), [{ ...row, flowLpm: 800 }]);
    const object = { id: randomUUID(), lat: 48.06, lon: 9.06, name: 'Silo' };
    await admin('POST /admin/import/objects/rows', [object]).gives(200, { added: 1 });
  });

  test('a file that cannot be read whole is refused', async () => {
    await send('lat,lon,kind\n48,9,Überflur').fails(400, 'list_not_utf8');
    await send('{"type": "Feat', 'filename=a.geojson').fails(400, 'list_not_geojson');
    await send('lat,lon,kind\n48,9,"pillar\n48,9,pillar').fails(400, 'list_open_quote');
    await send('lat,lon,kind\n').fails(400, 'list_empty');
    await send('', 'filename=a.csv').fails(400, 'file_empty');
    await send('%PDF-1.7', 'filename=a.pdf').fails(415, 'unsupported_type');
  });
}

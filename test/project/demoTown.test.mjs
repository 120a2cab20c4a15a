import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { startTileServer } from '../../dev/tiles/index.mjs';
import { prepareTown } from '../../dev/town/index.mjs';
import { readShapes } from '../../dev/town/readShapes.mjs';
import { writePbf } from '../../dev/town/writePbf.mjs';
import { bboxContains, bboxOf } from '../../domain/geo.js';
import { tileRange } from '../../domain/regions/tiles.js';
import { hydrant, HYDRANT_KINDS, mapObject } from '../../domain/schemas/places.js';
import { region } from '../../domain/schemas/regions.js';

const town = await prepareTown();

test('the demo town speaks English, and each object stands at an address that exists once', async () => {
  const tags = (await readShapes(town.pbfPath)).map((shape) => shape.tags);
  assert.doesNotMatch(JSON.stringify(tags), /[^ -~]|@/);
  const addresses = tags
    .filter((one) => one['addr:street'])
    .map((one) => `${one['addr:street']} ${one['addr:housenumber']}`);
  assert.equal(new Set(addresses).size, addresses.length);
  assert.ok(town.objects.every(({ address }) => addresses.includes(address)));
});

test('its records are valid, and its objects lie in a required region', () => {
  const required = town.regions.map((one) => region.parse(one)).filter((one) => one.required);
  for (const object of town.objects)
    assert.ok(required.some(({ bbox }) => bboxContains(bbox, mapObject.parse(object))));
  assert.deepEqual(
    new Set(town.hydrants.map((one) => hydrant.parse(one).kind)),
    new Set(HYDRANT_KINDS),
  );
});

test('the tile server gives named streets, buildings and house numbers, and empty tiles elsewhere', async (t) => {
  const { url, close } = await startTileServer({ town });
  t.after(close);
  const layersAt = async (x, y) =>
    new VectorTile(
      new PbfReader(await (await fetch(`${url}/tiles/16/${x}/${y}.pbf`)).arrayBuffer()),
    ).layers;
  const {
    road,
    building,
    house_number: numbers,
  } = await layersAt(...tileRange(bboxOf([town.center]), 16));
  assert.ok(building.length > 5 && numbers.length > 5);
  assert.ok(Array.from(road, (_, i) => road.feature(i).properties.name).includes('Mill Street'));
  assert.deepEqual(Object.keys(await layersAt(0, 0)), []);
  assert.equal((await fetch(`${url}/tiles/17/0/0.pbf`)).status, 404);
});

test('a lake of several ways is read as one area with its island', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'cordon-'));
  t.after(() => rm(folder, { recursive: true }));
  const nodes = ['0 0', '0 9', '9 9', '9 0', '2 2', '2 3', '3 3'].map((at, i) => ({
    id: i + 1,
    lat: Number(at[0]),
    lon: Number(at[2]),
  }));
  const ways = [
    { id: 1, refs: [1, 2, 3], role: 'outer' },
    { id: 2, refs: [1, 4, 3], role: 'outer' },
    { id: 3, refs: [5, 6, 7, 5], role: 'inner' },
  ];
  const members = ways.map(({ id, role }) => ({ type: 'way', ref: id, role }));
  const path = join(folder, 'lake.osm.pbf');
  await writeFile(
    path,
    writePbf({
      nodes,
      ways,
      relations: [{ id: 1, members, tags: { type: 'multipolygon', natural: 'water' } }],
    }),
  );
  const [{ points, holes }, ...others] = await readShapes(path);
  assert.deepEqual([points.length, holes.length, others], [5, 1, []]);
  await assert.rejects(prepareTown({ extract: path }), /holds no town/);
  await writeFile(path, '<osm></osm>');
  await assert.rejects(prepareTown({ extract: path }), /could not be read as an \.osm\.pbf/);
});

import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { PbfWriter } from 'pbf';
import { writePbf } from '../../dev/town/writePbf.mjs';
import { findRoute } from '../../domain/routing/findRoute.js';
import { loadGraph } from '../../domain/routing/graphFile.js';
import { drawRoads, metresFromOrigin } from '../../test/support/roads.mjs';
import { unpackBoundaries } from '../src/services/mapData/boundaryFile.js';
import { buildExtract } from '../src/services/mapData/buildTasks.js';

const folder = await mkdtemp(join(tmpdir(), 'cordon-test-'));
after(() => rm(folder, { recursive: true }));

const file = writePbf(drawRoads('A-B-C\n  D', { ABC: {}, BD: {} }));

/** What is built from the bytes, or the code of the refusal. */
async function build(bytes) {
  const path = join(folder, 'extract');
  await writeFile(path, bytes);
  const regions = [{ id: 'region', bbox: [9, 47.999, 9.001, 48] }];
  return buildExtract({ path, regions, progress: [] }).catch((error) => {
    if (!error.code?.startsWith('map_file')) throw error;
    return error.code;
  });
}

function withBlock(field, content) {
  const [blob, header] = [new PbfWriter(), new PbfWriter()];
  blob.writeBytesField(field, content);
  const blobBytes = blob.finish();
  header.writeStringField(1, 'OSMData');
  header.writeVarintField(3, blobBytes.length);
  const headerBytes = header.finish();
  return Buffer.concat([file, Buffer.of(0, 0, 0, headerBytes.length), headerBytes, blobBytes]);
}

test('names what is wrong with a file', async () => {
  assert.equal(await build(''), 'map_file_type');
  assert.equal(await build('<!doctype html><title>Not found</title>'), 'map_file_type');
  assert.equal(await build(Buffer.concat([file, Buffer.alloc(9, 0xff)])), 'map_file_damaged');
  assert.equal(await build(withBlock(3, deflateSync(Buffer.alloc(40e6)))), 'map_file_damaged');
  assert.equal(await build(withBlock(7, Buffer.of(1))), 'map_file_unsupported');
});

test('a file that is cut short anywhere is refused', async () => {
  for (let length = 0; length < file.length; length++) {
    assert.match(await build(file.subarray(0, length)), /^map_file/);
  }
});

test('a changed byte is refused or changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(file.length - 1)), fc.nat(255), async (at, byte) => {
      const outcome = await build(Uint8Array.from(file).with(at, byte));
      return (
        typeof outcome === 'string' || outcome.whole.roadKm === (await build(file)).whole.roadKm
      );
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('any tangle of nodes, ways and relations builds and routes, or holds no roads', async () => {
  const id = fc.integer({ min: -2, max: 6 });
  const tags = fc.dictionary(
    fc.constantFrom(
      ...['oneway', 'junction', 'barrier', 'access', 'maxspeed', 'maxheight', 'name', 'waterway'],
      ...['place', 'addr:housenumber', 'addr:street', 'addr:city', 'addr:interpolation'],
    ),
    fc.constantFrom(
      'yes',
      '-1',
      '',
      '0',
      '7',
      'all',
      'roundabout',
      'gate',
      'river',
      'town',
      'constructor',
      '\0',
    ),
  );
  const place = fc.tuple(fc.nat(2), fc.nat(2)).map(([x, y]) => metresFromOrigin(50 * x, 50 * y));
  const member = fc.record({
    type: fc.constantFrom('node', 'way'),
    ref: id,
    role: fc.constantFrom('from', 'via', 'to'),
  });
  const restriction = fc.constantFrom('no_u_turn', 'only_left_turn');
  const osm = fc.record({
    nodes: fc.array(
      fc.tuple(fc.record({ id, tags }), place).map(([node, at]) => ({ ...node, ...at })),
      { minLength: 6 },
    ),
    ways: fc.array(
      fc.record({
        id,
        refs: fc.array(id),
        tags: tags.map((some) => ({ ...some, highway: 'road' })),
      }),
    ),
    relations: fc.array(
      fc.record({
        id,
        members: fc.array(member),
        tags: fc.record({ type: fc.constant('restriction'), restriction }),
      }),
    ),
  });
  await fc.assert(
    fc.asyncProperty(osm, place, place, async (data, from, to) => {
      const outcome = await build(writePbf(data));
      if (outcome === 'map_file_no_roads') return;
      const route = findRoute([loadGraph(outcome.cuts[0].files.roads)], { from, to });
      assert.doesNotMatch(JSON.stringify(route ?? {}), /null/);
    }),
    { seed: 5, numRuns: 150 },
  );
});

test('named boundaries are kept with the extract', async () => {
  const { nodes, ways } = drawRoads('A-B-C\n  D', { ABC: {}, BD: {} });
  const refs = [...nodes, nodes[0]].map(({ id }) => id);
  const border = { id: 900, refs, tags: { boundary: 'administrative', name: 'Oberau' } };
  const { whole } = await build(writePbf({ nodes, ways: [...ways, border] }));
  const [{ name, complete, polygons }] = unpackBoundaries(whole.files.boundaries);
  assert.deepEqual([name, complete, polygons[0][0].length], ['Oberau', true, refs.length]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { feature, featureCollection } from '../geojson.js';
import { Problem } from '../Problem.js';
import { readLayer } from './layer.js';
import { packParts, readerOf, readParts, textOfPart } from './parts.js';

const layerOf = (json) => readLayer(Buffer.from(`\ufeff${JSON.stringify(json)}`));
const point = (...coordinates) => ({ type: 'Point', coordinates });

test('parts come back whole or one by one, and never from a cut file', async () => {
  const texts = fc.array(fc.string({ unit: 'grapheme' }), { minLength: 1 });
  const property = fc.asyncProperty(texts, fc.nat(), async (parts, any) => {
    const bytes = packParts(parts);
    assert.deepEqual((await readParts(readerOf(bytes))).map(textOfPart), parts);
    const [one] = await readParts(readerOf(bytes), any % parts.length);
    assert.equal(textOfPart(one), parts[any % parts.length]);
    await assert.rejects(readParts(readerOf(bytes.subarray(0, any % bytes.length))), Problem);
  });
  await fc.assert(property, { seed: 305 });
});

test('a layer is flattened, and features without a place are left out', async () => {
  const both = { type: 'GeometryCollection', geometries: [point(8, 47, 410), point(9, 48)] };
  const { features, bbox } = await layerOf(
    featureCollection([feature(null), feature(both, { name: 'Gates' })]),
  );
  assert.deepEqual(features, [
    feature(point(8, 47), { name: 'Gates' }),
    feature(point(9, 48), { name: 'Gates' }),
  ]);
  assert.deepEqual(bbox, [8, 47, 9, 48]);
});

test('a declared projection is converted, and an undeclared one is named', async () => {
  const inMetres = point(500_000, 0);
  const crs = { properties: { name: 'urn:ogc:def:crs:EPSG::25832' } };
  assert.deepEqual((await layerOf({ ...inMetres, crs })).bbox.map(Math.round), [9, 0, 9, 0]);
  await assert.rejects(layerOf(inMetres), { code: 'layer_not_in_degrees' });
  await assert.rejects(layerOf(featureCollection([])), { code: 'layer_empty' });
  await assert.rejects(readLayer(Buffer.from('{"type": "Feat')), { code: 'layer_damaged' });
});

test('any coordinates give a layer with a real box, or a problem', async () => {
  const { nested } = fc.letrec((tie) => ({
    nested: fc.array(
      fc.oneof(
        { maxDepth: 4 },
        fc.integer({ min: -99, max: 99 }),
        fc.jsonValue({ maxDepth: 0 }),
        tie('nested'),
      ),
      { maxLength: 3 },
    ),
  }));
  const types = fc.constantFrom('Point', 'LineString', 'Polygon', 'MultiPolygon', 'constructor');
  const property = fc.asyncProperty(types, nested, async (type, coordinates) => {
    try {
      return (await layerOf({ type, coordinates })).bbox.every(Number.isFinite);
    } catch (error) {
      return error instanceof Problem;
    }
  });
  await fc.assert(property, { seed: 305, numRuns: 500 });
});

import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { bboxContains } from '../../../domain/geo.js';
import {
  bboxRing,
  lineFeature,
  pointFeature,
  polygonFeature,
  toPosition,
} from '../../../domain/geojson.js';
import { bboxInView, coordinateAt } from '../../../domain/viewport.js';
import { createText } from '../../../src/locales/index.js';
import { windowAround } from '../../../src/services/map/clusters.js';
import { hitTest } from '../../../src/services/map/hitTest.js';
import { geojsonSource } from '../../../src/services/map/layerParts.js';
import { nearestHydrants } from '../../../src/services/map/nearby.js';
import { hydrantsLayer, objectsLayer } from '../../../src/services/map/placesLayer.js';
import { positionLayer } from '../../../src/services/map/positionLayer.js';
import { scaleFor } from '../../../domain/scale.js';
import { nearestLayer, pinLayer } from '../../../src/services/map/selectionLayer.js';
import { cityPlaces } from '../../support/cityPlaces.mjs';
import { assertValidLayer } from '../../support/styleSpec.mjs';

const CENTER = { lat: 51.165, lon: 71.427 };
const { hydrants, objects } = cityPlaces(CENTER);
const viewAt = (zoom, bearing = 0, center = CENTER) => ({
  center,
  zoom,
  bearing,
  width: 1180,
  height: 820,
});
const windowOf = (view) => windowAround({ ...view, bbox: bboxInView(view) });
const featuresOf = ({ sources }, ...ids) =>
  (ids.length ? ids : Object.keys(sources)).flatMap((id) => sources[id].data.features);

test('each layer is valid, and names only icons that exist', () => {
  const descriptions = [
    ...[10, 16]
      .map((zoom) => windowOf(viewAt(zoom)))
      .flatMap((window) => [hydrantsLayer(hydrants, window), objectsLayer(objects, window, true)]),
    positionLayer({ ...CENTER, accuracyM: 12, headingDeg: 40, speedMs: 9 }),
    positionLayer({ ...CENTER, accuracyM: null, headingDeg: null, speedMs: null }),
    pinLayer('pin', { kind: 'pin', ...CENTER }),
    nearestLayer(CENTER, nearestHydrants(hydrants, CENTER)),
  ];
  descriptions.forEach(assertValidLayer);
  const icons = new Set(
    descriptions
      .flatMap((one) => featuresOf(one))
      .flatMap(({ properties }) => properties.icon ?? []),
  );
  assert.equal(icons.size, 14);
  for (const icon of icons)
    assert.ok(existsSync(new URL(`../../../assets/map/${icon}.png`, import.meta.url)), icon);
});

test('a city is at most 2,000 points in any view, and they count every hydrant around it', () => {
  const anyView = fc
    .tuple(fc.integer({ min: 10, max: 200 }), fc.nat(359), fc.nat(80))
    .map(([zoom, bearing, off]) =>
      viewAt(zoom / 10, bearing, { ...CENTER, lat: CENTER.lat + off / 1000 }),
    );
  fc.assert(
    fc.property(fc.noBias(anyView), (view) => {
      const window = windowOf(view);
      const water = hydrantsLayer(hydrants, window);
      assert.ok(
        featuresOf(water).length + featuresOf(objectsLayer(objects, window)).length <= 2000,
      );
      assert.equal(
        sumBy(
          featuresOf(water, 'hydrants', 'hydrant-clusters'),
          ({ properties }) => properties.count ?? 1,
        ),
        hydrants.filter((one) => bboxContains(window, one)).length,
      );
    }),
    { seed: 9, numRuns: 40, examples: [14, 15, 16].map((zoom) => [viewAt(zoom, 45)]) },
  );
});

test('a touch goes to the nearest point, then to a line, then to an area', () => {
  const view = viewAt(16);
  const at = (x, y) => coordinateAt(view, { x, y });
  const describe = (id, type, ...features) => ({
    sources: { [id]: geojsonSource(features) },
    layers: [{ id, type, source: id }],
  });
  const descriptions = [
    describe(
      'points',
      'circle',
      pointFeature(at(100, 100), { name: 'west' }),
      pointFeature(at(130, 100), { name: 'east' }),
    ),
    describe(
      'line',
      'line',
      lineFeature([at(0, 110), at(300, 110)].map(toPosition), { name: 'line' }),
    ),
    describe(
      'area',
      'fill',
      polygonFeature([bboxRing([at(0, 400), at(400, 0)].flatMap(toPosition))], { name: 'area' }),
    ),
  ];
  const touched = ([x, y]) => hitTest(descriptions, view, at(x, y))?.feature.properties.name;
  assert.deepEqual(
    [
      [110, 110],
      [120, 110],
      [250, 120],
      [200, 300],
      [500, 300],
    ].map(touched),
    ['west', 'east', 'line', 'area', undefined],
  );
});

test('the scale shows a round distance in either units', () => {
  for (const units of ['metric', 'us']) {
    for (let zoom = 3; zoom <= 20; zoom += 0.25) {
      const { metres, width } = scaleFor({ center: CENTER, zoom }, units);
      assert.match(
        createText({ language: 'en', units }).format.distance(metres),
        /^(0\.)?[125][0,]* /,
      );
      assert.ok(width >= 47 && width <= 120, `${width} at ${zoom}`);
    }
  }
});

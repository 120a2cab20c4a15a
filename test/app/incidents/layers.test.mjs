import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { handlesOf } from '../../../domain/situation/handles.js';
import { circleAround, geometryFor } from '../../../domain/situation/shapes.js';
import { SIGN_CODES } from '../../../domain/situation/signs.js';
import { coordinateAt, pointOf } from '../../../domain/viewport.js';
import { createText } from '../../../src/locales/index.js';
import { conflictMarks } from '../../../src/services/incidents/conflictLayer.js';
import { createSourceKeeper } from '../../../src/services/map/descriptions.js';
import { handlesLayer } from '../../../src/services/incidents/handlesLayer.js';
import { flameLayer, incidentLayer } from '../../../src/services/incidents/incidentLayer.js';
import { itemAt } from '../../../src/services/incidents/itemAt.js';
import { createPen } from '../../../src/services/incidents/pen.js';
import { createFeatureMaker } from '../../../src/services/incidents/situationFeatures.js';
import { situationLayers } from '../../../src/services/incidents/situationLayer.js';
import { NO_BATCHES, splitByAge } from '../../../src/services/incidents/splitByAge.js';
import { assertValidLayer } from '../../support/styleSpec.mjs';

const HERE = { lat: 48, lon: 9 };
const SIGNS = new URL('../../../assets/signs/', import.meta.url);
const view = { center: HERE, zoom: 16, bearing: 0, width: 400, height: 800 };
const texts = ['en', 'de'].map((language) => createText({ language, units: 'metric' }));
const lookOf = (night) => ({
  night,
  featuresOf: createFeatureMaker({ format: texts[0].format, night }),
});

const at = (x, y) => coordinateAt(view, { x, y });
const shape = (kind, ...spots) => ({
  id: kind,
  kind,
  color: '#1565c0',
  geometry: geometryFor(
    kind,
    spots.map((spot) => at(...spot)),
  ),
});
const polygon = shape('polygon', [0, 0], [200, 0], [200, 200], [0, 200]);
const arrow = shape('arrow', [0, 100], [200, 100]);
const circle = { id: 'circle', kind: 'polygon', color: 'url(x)', ...circleAround(HERE, 1000) };
const symbol = {
  id: 'symbol',
  symbolCode: 'not-yet-known',
  label: 'Engine 1',
  rotationDeg: 30,
  syncState: 'local',
  ...at(100, 115),
};
const ITEMS = [circle, polygon, arrow, symbol, { ...shape('text', [300, 700]), text: 'Gate' }];

test('every layer is valid and names only pictures that are bundled', () => {
  const descriptions = [
    ...[true, false].flatMap((night) =>
      Object.values(situationLayers('test', ITEMS, lookOf(night))),
    ),
    ...ITEMS.map((item) => handlesLayer(handlesOf(item, view), view)),
    flameLayer('test', HERE),
    incidentLayer(
      [
        { id: 'a', ...HERE },
        { id: 'b', lat: null, lon: null },
      ],
      { activeId: 'a', isAssigned: () => false, markOf: () => '1', t: String },
    ),
    conflictMarks(ITEMS, [{ conflictOf: 'arrow' }]),
  ];
  descriptions.forEach((description) => assertValidLayer(description));
  const named = descriptions.flatMap(({ sources }) =>
    Object.values(sources).flatMap(({ data }) =>
      data.features.flatMap(({ properties }) => properties.image ?? []),
    ),
  );
  assert.ok(
    ['sign-unknown', 'state-local', 'arrow-blue-night'].every((name) => named.includes(name)),
  );
  const index = readFileSync(new URL('index.js', SIGNS), 'utf8');
  for (const name of [
    ...named.filter((one) => one !== 'handle-body'),
    ...SIGN_CODES.map((code) => `sign-${code}`),
  ]) {
    assert.ok(index.includes(`./${name}.png`) && existsSync(new URL(`${name}.png`, SIGNS)), name);
  }
});

test('each sign has a name of its own in both languages', () => {
  for (const { t } of texts) {
    const names = SIGN_CODES.map((code) =>
      t(`sign.${code}`, { fallbackLng: false, defaultValue: '' }),
    );
    assert.equal(new Set(names.filter(Boolean)).size, SIGN_CODES.length);
  }
});

test('a tap finds a symbol before a line, and a line before the smallest area', () => {
  const found = [
    [100, 100],
    [50, 110],
    [50, 50],
    [300, 500],
    [5000, 0],
  ].map((spot) => itemAt(ITEMS, view, at(...spot)));
  assert.deepEqual(found, [symbol, arrow, polygon, circle, null]);
});

test('a new item leaves the settled ones as they are, and a changed one is drawn once', () => {
  const many = Array.from({ length: 2000 }, (_, id) => ({ id }));
  const first = splitByAge(NO_BATCHES, many);
  const second = splitByAge(first, [...many, arrow]);
  assert.equal(second.settled, first.settled);
  const third = splitByAge(second, [{ id: 0 }, ...many.slice(1), arrow]);
  assert.deepEqual([third.settled.length, third.fresh], [1999, [{ id: 0 }, arrow]]);
});

test('an edit renews only the sources that it changes', () => {
  const keep = createSourceKeeper();
  const [before, after] = [symbol, { ...symbol, rotationDeg: 45 }].map(
    (item) => keep(situationLayers('test', [item], lookOf(false)).symbols).sources,
  );
  assert.deepEqual(
    Object.keys(after).filter((id) => after[id] !== before[id]),
    ['test-signs'],
  );
});

test('a second finger turns a stroke into a move of the map', async () => {
  let [camera, strokes] = [view, 0];
  const actions = {
    view: () => camera,
    setFollowing() {},
    jumpTo: (to) => (camera = { ...camera, ...to }),
  };
  const pen = createPen(actions, { onTrail() {}, onStroke: () => (strokes += 1) });
  pen.down([{ x: 10, y: 100 }]);
  pen.move([{ x: 100, y: 100 }]);
  pen.down([
    { x: 100, y: 100 },
    { x: 200, y: 100 },
  ]);
  pen.move([
    { x: 100, y: 300 },
    { x: 300, y: 300 },
  ]);
  pen.move([{ x: 0, y: 0 }]);
  await pen.lift();
  const { x, y } = pointOf(camera, at(150, 100));
  assert.deepEqual([strokes, camera.zoom, Math.round(x), Math.round(y)], [0, 17, 200, 300]);
});

test('a refused symbol is not marked as waiting', () => {
  const badgeOf = (item) => lookOf(false).featuresOf(item).badge.properties.image;
  assert.deepEqual([symbol, { ...symbol, rejected: { code: 'forbidden' } }].map(badgeOf), [
    'state-local',
    'state-conflict',
  ]);
});

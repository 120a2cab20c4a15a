import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM } from '../geo.js';
import { drawing, MOST_VERTICES } from '../schemas/incidents.js';
import { coordinateAt, metresPerPoint, pointOf } from '../viewport.js';
import { dragHandle, gapBetween, HANDLE_GAP, handlesOf, withoutVertex } from './handles.js';
import { measureOf } from './measures.js';
import { drawings } from '../kinds/drawings.js';
import { centerOf, circleAround, geometryFor, verticesOf } from './shapes.js';
import { strokePoints } from './stroke.js';

const HERE = { lat: 50.1, lon: 8.7 };
const SEEDED = { seed: 5, numRuns: 100 };
const BASE = { incidentId: '0b0e6f0e-6c2f-4a57-9d0b-1f6f4c1c9a11', color: '#e53935' };

// A map of one metre to the screen point, with HERE at 0, 0.
const zoom = Math.log2(metresPerPoint({ center: HERE, zoom: 0 }));
const view = { center: HERE, zoom, bearing: 0, width: 0, height: 0 };

const spotsOf = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const shape = (kind, spots) => ({
  ...BASE,
  kind,
  geometry: geometryFor(
    kind,
    spots.map((spot) => coordinateAt(view, spot)),
  ),
});
const circle = (radiusM) => ({ ...BASE, kind: 'polygon', ...circleAround(HERE, radiusM) });
const SQUARE = shape('polygon', spotsOf([0, 0], [200, 0], [200, 200], [0, 200]));

const near = (value, wanted, by) =>
  assert.ok(Math.abs(value - wanted) <= by, `${value} is not ${wanted}`);
const anySpot = fc.record({
  x: fc.integer({ min: 0, max: 800 }),
  y: fc.integer({ min: 0, max: 800 }),
});

test('lines have a length and polygons an area, unless they cross themselves', () => {
  near(measureOf(shape('line', spotsOf([0, 0], [300, 400], [300, 500]))).lengthM, 600, 0.1);
  near(measureOf(SQUARE).areaM2, 40_000, 10);
  assert.deepEqual(
    measureOf(shape('polygon', spotsOf([0, 0], [200, 200], [200, 0], [0, 200]))),
    {},
  );
});

test('a danger circle keeps its radius when moved, and only circles are danger areas', () => {
  const item = circle(300);
  const grip = handlesOf(item, view).find(({ role }) => role === 'move');
  const moved = { ...item, ...dragHandle(item, grip, { x: 500, y: 700 }, view) };
  near(distanceM(centerOf(moved), coordinateAt(view, { x: 500, y: 700 })), 0, 0.05);
  for (const point of verticesOf(moved)) near(distanceM(centerOf(moved), point), 300, 0.05);
  assert.deepEqual(
    [SQUARE, moved].flatMap(drawings.obstacles).map(({ geometry }) => geometry),
    [moved.geometry],
  );
});

test('any drag of any handle gives a valid drawing with a point under the finger', () => {
  const anyKind = fc.constantFrom('line', 'freehand', 'arrow', 'polygon');
  const holds = (kind, spots, nth, drop) => {
    const item = shape(kind, spots);
    const handles = handlesOf(item, view);
    const handle = handles[nth % handles.length];
    const dragged = drawing.parse({ ...item, ...dragHandle(item, handle, drop, view) });
    const after = verticesOf(dragged).map((point) => pointOf(view, point));
    assert.equal(after.length, spots.length + (handle.role === 'insert' ? 1 : 0));
    if (handle.role === 'move')
      after.forEach((spot, index) =>
        near(gapBetween(spot, spots[index]), gapBetween(handle, drop), 0.5),
      );
    else assert.ok(after.some((spot) => gapBetween(spot, drop) < 0.05));
  };
  fc.assert(
    fc.property(anyKind, fc.array(anySpot, { minLength: 3 }), fc.nat(), anySpot, holds),
    SEEDED,
  );
});

test('a handle of a crowded stroke bends only the stretch to its neighbours', () => {
  const stroke = shape(
    'freehand',
    Array.from({ length: 41 }, (_, step) => ({ x: step * 5, y: 0 })),
  );
  const grips = handlesOf(stroke, view).filter(({ role }) => role === 'vertex');
  assert.deepEqual(
    grips.map(({ index }) => index),
    [0, 10, 20, 30, 40],
  );
  assert.ok(gapBetween(grips[0], grips[1]) >= HANDLE_GAP);
  const bent = verticesOf({ ...stroke, ...dragHandle(stroke, grips[2], { x: 100, y: 40 }, view) });
  assert.deepEqual(
    [0, 10, 15, 20, 25, 30, 40].map((index) => Math.abs(Math.round(pointOf(view, bent[index]).y))),
    [0, 0, 20, 40, 20, 0, 0],
  );
});

test('a symbol turns toward the finger, also on a turned map', () => {
  const turned = { ...view, bearing: 90 };
  const symbol = { symbolCode: 'engine', ...HERE, rotationDeg: 45 };
  const grip = handlesOf(symbol, turned).find(({ role }) => role === 'rotate');
  assert.deepEqual(dragHandle(symbol, grip, grip, turned), { rotationDeg: 45 });
  assert.deepEqual(dragHandle(symbol, grip, { x: 80, y: 0 }, turned), { rotationDeg: 180 });
});

test('a polygon keeps three corners', () => {
  const triangle = { ...SQUARE, ...withoutVertex(SQUARE, 0) };
  near(measureOf(drawing.parse(triangle)).areaM2, 20_000, 10);
  assert.equal(withoutVertex(triangle, 0), null);
});

test('a stroke drops what cannot be seen, ignores a touch and always fits the schema', () => {
  const trail = (length, at) => Array.from({ length }, (_, step) => at(step));
  assert.equal(strokePoints(spotsOf([5, 5], [8, 9]), view), null);
  assert.equal(
    strokePoints(
      trail(200, (x) => ({ x, y: x })),
      view,
    ).length,
    2,
  );
  const scribble = trail(12_000, (step) => ({
    x: 300 * Math.sin(step / 5),
    y: 300 * Math.cos(step / 7),
  }));
  assert.ok(strokePoints(scribble, view).length <= MOST_VERTICES);
});

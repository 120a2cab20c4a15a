import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bboxContains, distanceM, growBbox } from './geo.js';
import {
  bboxInView,
  cameraFitting,
  centerPutting,
  coordinateAt,
  metresPerPoint,
  pointOf,
} from './viewport.js';

const SIZE = { width: 390, height: 844 };
const within = (min, max) => fc.double({ min, max, noNaN: true });
const anyView = fc
  .record({
    center: fc.record({ lat: within(-70, 70), lon: within(-180, 180) }),
    zoom: within(8, 20),
    bearing: within(-180, 360),
  })
  .map((camera) => ({ ...camera, ...SIZE }));
const anyPoint = fc.record({ x: within(0, SIZE.width), y: within(0, SIZE.height) });
const holds = (check) => fc.assert(fc.property(anyView, anyPoint, check), { seed: 2 });
const same = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) < 0.01;

test('a point of the window comes back from its coordinate', () =>
  holds((view, point) => same(pointOf(view, coordinateAt(view, point)), point)));

test('the box in view holds every point of the window', () =>
  holds((view, point) =>
    bboxContains(growBbox(bboxInView(view), 0.01), coordinateAt(view, point)),
  ));

test('a coordinate can be put at any point of the window', () =>
  holds((view, point) =>
    same(pointOf({ ...view, center: centerPutting(view, point) }, view.center), point),
  ));

test('the scale agrees with great-circle distance', () =>
  holds((view) => {
    const metres = distanceM(view.center, coordinateAt(view, { x: 205, y: 422 }));
    return Math.abs(metres / 10 / metresPerPoint(view) - 1) < 0.001;
  }));

test('with a bearing of 90, east is up', () => {
  const view = { center: { lat: 50, lon: 8 }, zoom: 15, bearing: 90, ...SIZE };
  assert.ok(coordinateAt(view, { x: 195, y: 0 }).lon > 8.005);
});

test('a fitted box touches two edges, and a point stops at the greatest zoom', () => {
  const [west, , east] = bboxInView({ ...cameraFitting([8, 50, 8.1, 50.01], SIZE, 17), ...SIZE });
  assert.deepEqual([west.toFixed(6), east.toFixed(6)], ['8.000000', '8.100000']);
  assert.equal(cameraFitting([8, 50, 8, 50], SIZE, 17).zoom, 17);
});

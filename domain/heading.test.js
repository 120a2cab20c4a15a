import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { normalizeDeg, RADIANS } from './geo.js';
import { createHeadingFilter } from './heading.js';

/** A vector of [east, north, up] as a device reads it that faces a course, raised and turned. */
function sensed([east, north, up], { course, raised, quarterTurns }) {
  const [c, r] = [course * RADIANS, raised * RADIANS];
  const ahead = east * Math.sin(c) + north * Math.cos(c);
  let [x, y] = [east * Math.cos(c) - north * Math.sin(c), ahead * Math.cos(r) + up * Math.sin(r)];
  for (let turn = 0; turn < quarterTurns; turn++) [x, y] = [y, -x];
  return [x, y, up * Math.cos(r) - ahead * Math.sin(r)];
}

function assertFaces(filter, pose) {
  let heading;
  for (let sample = 0; sample < 30; sample++) {
    filter.tilt(sensed([0, 0, 1], pose));
    heading = filter.heading(sensed([0, 20, -44], pose));
  }
  assert.ok(Math.abs(normalizeDeg(heading - pose.course + 180) - 180) < 0.1, `${heading}`);
}

test('the heading is the course faced, however the device is raised or turned, and laid flat after', () => {
  const poses = fc.record({
    course: fc.nat(359),
    raised: fc.integer({ min: 40, max: 90 }),
    quarterTurns: fc.nat(3),
  });
  const property = fc.property(poses, (pose) => {
    const filter = createHeadingFilter();
    assertFaces(filter, pose);
    assertFaces(filter, { ...pose, raised: 0 });
  });
  fc.assert(property, { seed: 2 });
});

test('there is no heading from one sensor, or from an uncalibrated one', () => {
  const filter = createHeadingFilter();
  assert.equal(filter.heading([0, 20, -44]), null);
  filter.tilt([0, 0, 1]);
  assert.equal(filter.heading([0, 0, 0]), null);
});

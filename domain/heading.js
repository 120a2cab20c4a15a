import { normalizeDeg, RADIANS } from './geo.js';

const SMOOTHING = 0.4;
// When a device is held flatter than this, the edge that was last on top still counts as its top.
const TURNS_FROM = Math.sin(35 * RADIANS);

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
const smooth = (before, next) =>
  before?.map((value, axis) => value + SMOOTHING * (next[axis] - value)) ?? next;

/**
 * Turns sensor readings into the magnetic course that the holder faces, whether the device is
 * flat or upright, in portrait or landscape. Vectors are `[x, y, z]` in the device's own axes.
 */
export function createHeadingFilter() {
  let [lift, field] = [null, null];
  let rightEdge = [1, 0, 0];
  return {
    tilt(upward) {
      lift = smooth(lift, upward);
      const [x, y] = lift;
      if (Math.hypot(x, y) <= TURNS_FROM * Math.hypot(...lift)) return;
      rightEdge = Math.abs(y) >= Math.abs(x) ? [Math.sign(y), 0, 0] : [0, -Math.sign(x), 0];
    },
    /** Null until both sensors have spoken. An uncalibrated magnetometer reads zero. */
    heading(magnetic) {
      if (!lift || magnetic.every((value) => value === 0)) return null;
      field = smooth(field, magnetic);
      const up = lift.map((value) => value / Math.hypot(...lift));
      const east = cross(field, up);
      const ahead = cross(up, rightEdge);
      return normalizeDeg(Math.atan2(dot(ahead, east), dot(ahead, cross(up, east))) / RADIANS);
    },
  };
}

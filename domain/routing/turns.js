import { signedDeg } from '../geo.js';

// A heading is a compass course in 256ths of a circle, so that it fits a byte.
const STEPS = 256;

export const toHeading = (degrees) => Math.round((degrees * STEPS) / 360) % STEPS;

/** The turn at a junction, negative to the left, from the headings `back` and `onward` out of it. */
export const turnDeg = (back, onward) => signedDeg(((onward - back) * 360) / STEPS + 180);

/** The same, indexed by `(onward - back) & 255`. */
export const TURN_DEGREES = Array.from({ length: STEPS }, (_, onward) => turnDeg(0, onward));

/** Costs are whole tenths of a second. */
export const COST_PER_SECOND = 10;

/** Turning an engine around takes several goes. */
export const U_TURN_COST = 90 * COST_PER_SECOND;

const FREE_DEG = 25;
const RIGHT_ANGLE_S = 5;

/** What braking for a turn costs, indexed in the same way. */
export const TURN_COSTS = Uint16Array.from(TURN_DEGREES, (degrees) => {
  const sharpness = Math.max(0, Math.abs(degrees) - FREE_DEG) / (90 - FREE_DEG);
  return Math.round(RIGHT_ANGLE_S * COST_PER_SECOND * sharpness ** 2);
});

import { FOOT_M } from './units.js';

/** One supply hose: the 20 m B hose, or the 50 ft section where US units are used. */
export const hoseLengthM = (units) => (units === 'us' ? 50 * FOOT_M : 20);

export const leastHoses = (distanceM, units) =>
  Math.max(1, Math.ceil(distanceM / hoseLengthM(units)));

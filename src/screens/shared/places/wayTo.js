import { bearingDeg, distanceM } from '../../../../domain/geo.js';

/** "120 m NE" */
export const wayTo = (found, { format }) =>
  `${format.distance(found.distanceM)} ${format.compass(found.bearingDeg)}`;

export const wayBetween = (from, to, text) =>
  wayTo({ distanceM: distanceM(from, to), bearingDeg: bearingDeg(from, to) }, text);

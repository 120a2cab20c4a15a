import { growBbox } from '../geo.js';

const NEAR_M = 30_000;
const SETTLED_WORLD = [-180, -60, 180, 80];

/** A test of whether a position is near one of the regions or, without any, where people live. */
export function createHomeTest(regions) {
  const boxes = regions.length
    ? regions.map(({ bbox }) => growBbox(bbox, NEAR_M))
    : [SETTLED_WORLD];
  // It runs for every row on an engine without a JIT, hence the plain loop.
  return (lat, lon) => {
    for (let at = 0; at < boxes.length; at++) {
      const box = boxes[at];
      if (lon >= box[0] && lat >= box[1] && lon <= box[2] && lat <= box[3]) return true;
    }
    return false;
  };
}

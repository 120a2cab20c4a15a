import { bboxContains, growBbox } from '../geo.js';

const NEAR_M = 30_000;
const SETTLED_WORLD = [-180, -60, 180, 80];

const boxAround = (boxes, point) => boxes.find((box) => bboxContains(box, point));

/** A test of whether a position is near one of the regions or, without any, where people live. */
export function createHomeTest(regions) {
  const boxes = regions.length
    ? regions.map(({ bbox }) => growBbox(bbox, NEAR_M))
    : [SETTLED_WORLD];
  // Nearly every row lies in the last box that fitted, so that one is tried before the others.
  let [west, south, east, north] = boxes[0];
  return (lat, lon) => {
    if (lon >= west && lat >= south && lon <= east && lat <= north) return true;
    const box = boxAround(boxes, { lat, lon });
    if (box) [west, south, east, north] = box;
    return Boolean(box);
  };
}

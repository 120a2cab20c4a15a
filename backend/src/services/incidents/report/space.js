import range from 'lodash/range.js';
import { bboxesOverlap, RADIANS } from '../../../../../domain/geo.js';

const GAP = 1;
const STEPS = [
  { x: 0, y: 0 },
  ...range(7, 100, 7).flatMap((away) =>
    range(90, 450, 30).map((deg) => ({
      x: away * Math.cos(deg * RADIANS),
      y: away * Math.sin(deg * RADIANS),
    })),
  ),
];

const boxAt = ({ x, y }, { width, height }) => [
  x - width / 2 - GAP,
  y - height / 2 - GAP,
  x + width / 2 + GAP,
  y + height / 2 + GAP,
];

/** Hands out the room of a sketch, so that no sign or label covers another. A spot is a box's middle. */
export function createSpace({ width, height }) {
  const taken = [];
  const isInside = ([left, top, right, bottom]) =>
    Math.min(left, top, width - right, height - bottom) >= 0;
  const reserve = (spot, size) => taken.push(boxAt(spot, size));

  function claim(spot, size) {
    const box = boxAt(spot, size);
    const isFree = isInside(box) && !taken.some((other) => bboxesOverlap(box, other));
    if (isFree) taken.push(box);
    return isFree;
  }

  return {
    reserve,
    /** Takes that very place if it is free, and says whether it was. */
    claim,
    /** Takes and gives the nearest free spot, if there is one nearby. */
    claimNear: (spot, size) =>
      STEPS.map(({ x, y }) => ({ x: spot.x + x, y: spot.y + y })).find((at) => claim(at, size)),
  };
}

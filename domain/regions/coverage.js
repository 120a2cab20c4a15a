import { boxGrid, runsOf } from './boxGrid.js';
import { WORLD } from './tiles.js';

/** What `boxes` leave of the world, as boxes that do not overlap. */
export function boxesOutside(boxes) {
  const { xs, ys, covers } = boxGrid(boxes, WORLD);
  const gapsIn = (row) => runsOf(xs, (column) => !covers(column, row));
  return ys
    .slice(1)
    .flatMap((north, row) => gapsIn(row).map(([west, east]) => [west, ys[row], east, north]));
}

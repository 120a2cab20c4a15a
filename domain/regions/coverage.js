import { boxGrid, runsOf } from './boxGrid.js';
import { MAX_LATITUDE } from './tiles.js';

const WORLD = [-180, -MAX_LATITUDE, 180, MAX_LATITUDE];

/**
 * What `boxes` leave of the world: `outside`, as boxes that do not overlap, and `edges`, the lines
 * between inside and outside. No edge runs where two boxes meet or overlap.
 */
export function coverageOf(boxes) {
  const { xs, ys, covers } = boxGrid(boxes, WORLD);
  const outside = ys
    .slice(1)
    .flatMap((north, row) =>
      runsOf(xs, (column) => !covers(column, row)).map(([west, east]) => [
        west,
        ys[row],
        east,
        north,
      ]),
    );
  const parallels = ys.flatMap((lat, row) =>
    runsOf(xs, (column) => covers(column, row) !== covers(column, row - 1)).map((run) =>
      run.map((lon) => [lon, lat]),
    ),
  );
  const meridians = xs.flatMap((lon, column) =>
    runsOf(ys, (row) => covers(column, row) !== covers(column - 1, row)).map((run) =>
      run.map((lat) => [lon, lat]),
    ),
  );
  return { outside, edges: [...parallels, ...meridians] };
}

import sortedIndex from 'lodash/sortedIndex.js';

/**
 * Cuts the plane along every edge of `boxes` and `frame`, so that each cell lies wholly inside or
 * outside the boxes. Cell (column, row) runs from `xs[column]` and `ys[row]` to the next cuts.
 */
export function boxGrid(boxes, frame = []) {
  const edges = [frame, ...boxes].flat();
  const cuts = (axis) => [...new Set(edges.filter((_, i) => i % 2 === axis))].sort((a, b) => a - b);
  const [xs, ys] = [cuts(0), cuts(1)];
  const rows = ys.map(() => new Uint8Array(xs.length));
  for (const [left, low, right, high] of boxes) {
    const [from, to] = [sortedIndex(xs, left), sortedIndex(xs, right)];
    for (let row = sortedIndex(ys, low); ys[row] < high; row += 1) rows[row].fill(1, from, to);
  }
  return { xs, ys, covers: (column, row) => rows[row]?.[column] === 1 };
}

/** The longest stretches `[from, to]` between `cuts` whose every step passes `test(index)`. */
export function runsOf(cuts, test) {
  const runs = [];
  for (let i = 0; i < cuts.length - 1; i += 1) {
    if (!test(i)) continue;
    if (runs.at(-1)?.[1] === cuts[i]) runs.at(-1)[1] = cuts[i + 1];
    else runs.push([cuts[i], cuts[i + 1]]);
  }
  return runs;
}

/** A box is `[x0, y0, x1, y1]`, with the smaller numbers first. */

export const boxAround = (boxes) =>
  boxes.reduce((a, b) => [
    Math.min(a[0], b[0]),
    Math.min(a[1], b[1]),
    Math.max(a[2], b[2]),
    Math.max(a[3], b[3]),
  ]);

/** The box around the corners of `box`, once `move(x, y)` has taken each to its new `[x, y]`. */
export function moveBox([x0, y0, x1, y1], move) {
  const corners = [move(x0, y0), move(x1, y0), move(x0, y1), move(x1, y1)];
  return boxAround(corners.map(([x, y]) => [x, y, x, y]));
}

export const middleOf = ([x0, y0, x1, y1]) => [(x0 + x1) / 2, (y0 + y1) / 2];

export const holds = ([x0, y0, x1, y1], [x, y]) => x >= x0 && x <= x1 && y >= y0 && y <= y1;

const thicknessOf = ([x0, y0, x1, y1]) => Math.min(x1 - x0, y1 - y0);

/** Whether two pieces of text stand within `lines` times their height of each other. */
export const areNear = (a, b, lines) =>
  Math.max(a[0] - b[2], b[0] - a[2], a[1] - b[3], b[1] - a[3]) <=
  lines * Math.max(thicknessOf(a), thicknessOf(b));

/** The look of a ring. No fire plan's legend uses this colour, and lines show through it. */
export const RING = { rgb: [230, 0, 150], rimRgb: [255, 255, 255], opacity: 0.75 };

/** In shares of the page's longer side, so that a ring shows on a whole sheet of any size. */
const SHARE = { radius: 0.035, margin: 0.012, stroke: 0.007 };

/** The ellipse around a hit's `box` on a page of this size, measured from its top left. */
export function ringAround([x0, y0, x1, y1], { width, height }) {
  const side = Math.max(width, height);
  const halves = [((x1 - x0) * width) / 2, ((y1 - y0) * height) / 2];
  // Close at a label's ends and wide at its sides, which still clears its corners.
  const [rx, ry] = halves.map((half, axis) => {
    const grown = half > halves[1 - axis] ? 1.16 * half : 2 * half;
    return Math.max(SHARE.radius * side, grown + SHARE.margin * side);
  });
  const [x, y] = [((x0 + x1) * width) / 2, ((y0 + y1) * height) / 2];
  return { x, y, rx, ry, stroke: SHARE.stroke * side };
}

/** The white line around a ring, which sets it off from a plan's red hazard areas. */
export function rimOf({ x, y, rx, ry, stroke }) {
  const width = 0.7 * stroke;
  return { x, y, rx: rx + width, ry: ry + width, stroke: width };
}

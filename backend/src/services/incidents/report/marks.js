import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import { distanceM } from '../../../../../domain/geo.js';
import { gapBetween } from '../../../../../domain/situation/handles.js';
import { verticesOf } from '../../../../../domain/situation/shapes.js';
import { pointOf } from '../../../../../domain/viewport.js';
import { COLORS } from './page.js';
import { drawShape, plateOf, spotsOf, stamp, trace } from './strokes.js';

const SIGN = 30;
// A sign's picture has an empty rim, into which its name reaches.
const RIM = 3;

export const SCENE_PICTURE = { image: 'signs/incident', size: 20 };

export const pictureOfHydrant = ({ kind, status }) => ({
  image: `map/hydrant-${kind}${status === 'defect' ? '-defect' : ''}`,
  size: 12,
});

/** Where a mark's sign or label belongs. A zone's is where it reaches farthest from `center`. */
export const anchorOf = (mark, center) =>
  mark.labelAt ?? maxBy(verticesOf(mark), (at) => Math.round(distanceM(center, at)));

/** A zone may cover all of a closer sketch, so there it is faint. */
export function drawShapes(doc, marks, view, { faintZones }) {
  const shapes = marks.filter(({ image, shape }) => !image && shape !== 'text');
  const fromGround = [({ farReaching }) => !farReaching, ({ shape }) => shape !== 'circle'];
  for (const { shape, geometry, color } of sortBy(shapes, fromGround))
    drawShape(doc, shape, spotsOf(geometry, view), color, faintZones && shape === 'circle');
}

function signOf(doc, { image, label, turnDeg }, spot) {
  const name = label && plateOf(doc, label, { size: 7, color: COLORS.cream, ground: COLORS.ink });
  const below = name ? name.height - RIM : 0;
  return {
    width: Math.max(SIGN, name ? name.width : 0),
    height: SIGN + below,
    wanted: { x: spot.x, y: spot.y + below / 2 },
    draw({ x, y }) {
      stamp(doc, image, { x, y: y - below / 2 }, SIGN, turnDeg);
      if (name) name.draw({ x, y: y + (SIGN - RIM) / 2 });
    },
  };
}

function labelOf(doc, { shape, color, name, label = name }, spot) {
  const look = shape === 'text' && { size: 8.5, color };
  return { ...plateOf(doc, label, { ...look, ground: COLORS.paper }), wanted: spot };
}

/**
 * Finds room for the signs and labels of `marks`, each at its `anchor`, and gives the function that
 * draws them. One that had to move aside points at its place. Where no room is left, a sign stands
 * in its place and its name is in the legend alone.
 */
export function placeMarks(doc, marks, view, space) {
  const shown = marks.filter(({ image, label, farReaching }) => image || label || farReaching);
  const byRank = [({ image }) => !image, ({ shape }) => shape !== 'text'];
  const placed = sortBy(shown, byRank).map((mark) => {
    const spot = pointOf(view, mark.anchor);
    return { mark, spot, ...(mark.image ? signOf : labelOf)(doc, mark, spot) };
  });
  // Signs that fit in place go first, so that none gives way to one that has moved.
  for (const one of placed) one.at = one.mark.image && space.claim(one.wanted, one) && one.wanted;
  for (const one of placed) one.at ||= space.claimNear(one.wanted, one);

  return () => {
    const moved = placed.filter(({ at, wanted }) => at && gapBetween(at, wanted) > 8);
    for (const { mark, spot, at } of placed)
      if (!at && mark.image) stamp(doc, mark.image, spot, SIGN / 2, mark.turnDeg);
    for (const { spot, at } of moved) {
      trace(doc.lineWidth(0.5), [spot, at]).stroke(COLORS.ink);
      doc.circle(spot.x, spot.y, 1.4).fill(COLORS.ink);
    }
    for (const { at, draw } of placed) if (at) draw(at);
  };
}

import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import { RANK } from '../../../../../domain/routing/ranks.js';
import { gapBetween } from '../../../../../domain/situation/handles.js';
import { metresPerPoint, pointOf } from '../../../../../domain/viewport.js';
import { COLORS, pen } from './page.js';
import { caption, slopeDeg, trace } from './strokes.js';

const WIDTHS_M = {
  [RANK.motorway]: 16,
  [RANK.main]: 12,
  [RANK.through]: 10,
  [RANK.street]: 8,
  [RANK.lane]: 4,
};
const NAME_SIZE = 6.5;

// Each street is named once, along its longest straight stretch in view.
function drawNames(doc, roads, { width, height }) {
  for (const [name, parts] of Object.entries(
    groupBy(
      roads.filter((road) => road.name),
      'name',
    ),
  )) {
    const needed = pen(doc, 'regular', NAME_SIZE).widthOfString(name);
    const inside = ({ x, y }) => Math.min(x, y, width - x, height - y) > needed / 2;
    const stretches = parts
      .flatMap(({ spots }) => spots.slice(1).map((to, from) => [spots[from], to]))
      .map(([a, b]) => ({
        x: (a.x + b.x) / 2,
        y: (a.y + b.y) / 2,
        length: gapBetween(a, b),
        turnDeg: a.x < b.x ? slopeDeg(a, b) : slopeDeg(b, a),
      }));
    const best = maxBy(stretches.filter(inside), 'length');
    if (best?.length > needed * 0.6)
      caption(doc, name, best, {
        size: NAME_SIZE,
        font: 'regular',
        color: COLORS.muted,
        turnDeg: best.turnDeg,
      });
  }
}

export function drawRoads(doc, roads, view) {
  const drawn = roads.map((road) => ({
    ...road,
    spots: road.line.map((point) => pointOf(view, point)),
  }));
  const ranks = Object.values(groupBy(drawn, 'rank')).reverse();
  doc.lineCap('round').lineJoin('round');
  for (const kerb of [true, false]) {
    for (const alike of ranks) {
      const [{ rank }] = alike;
      const surface = rank <= RANK.main ? COLORS.mainRoad : COLORS.paper;
      doc.lineWidth(Math.max(0.6, WIDTHS_M[rank] / metresPerPoint(view)) + (kerb ? 1 : 0));
      for (const { spots } of alike) trace(doc, spots);
      doc.stroke(kerb ? COLORS.kerb : surface);
    }
  }
  drawNames(doc, drawn, view);
}

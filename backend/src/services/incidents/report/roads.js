import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { RADIANS } from '../../../../../domain/geo.js';
import { RANK } from '../../../../../domain/routing/ranks.js';
import { gapBetween } from '../../../../../domain/situation/handles.js';
import { metresPerPoint, pointOf } from '../../../../../domain/viewport.js';
import { COLORS } from './page.js';
import { plateOf, slopeDeg, trace } from './strokes.js';

const WIDTHS_M = {
  [RANK.motorway]: 16,
  [RANK.main]: 12,
  [RANK.through]: 10,
  [RANK.street]: 8,
  [RANK.lane]: 4,
};
const NAME = { size: 6.5, bold: false, color: COLORS.muted, width: 200 };
const NAME_STEP = 20;

const withSpots = ({ roads, view }) =>
  roads.map((road) => ({ ...road, spots: road.line.map((point) => pointOf(view, point)) }));

/** Places for a name on the straight way from `a` to `b`, from its middle outwards. */
function placesAlong(a, b, nameWidth) {
  const length = gapBetween(a, b);
  const turnDeg = a.x < b.x ? slopeDeg(a, b) : slopeDeg(b, a);
  return range(0, Math.max(0, length - 0.6 * nameWidth) / 2, NAME_STEP)
    .flatMap((away) => [0.5 + away / length, 0.5 - away / length])
    .map((part) => ({ x: a.x + part * (b.x - a.x), y: a.y + part * (b.y - a.y), length, turnDeg }));
}

function turned({ width, height }, turnDeg) {
  const [sin, cos] = [Math.sin, Math.cos].map((of) => Math.abs(of(turnDeg * RADIANS)));
  return { width: width * cos + height * sin, height: width * sin + height * cos };
}

/** Each street is named once, along its longest straight stretch that has room. */
export function drawRoadNames(doc, frame, space) {
  const named = sortBy(withSpots(frame), 'rank').filter((road) => road.name);
  for (const [name, parts] of Object.entries(groupBy(named, 'name'))) {
    const plate = plateOf(doc, name, NAME);
    const places = parts.flatMap(({ spots }) =>
      spots.slice(1).flatMap((to, from) => placesAlong(spots[from], to, plate.width)),
    );
    const best = sortBy(places, ({ length }) => -length).find((place) =>
      space.claim(place, turned(plate, place.turnDeg)),
    );
    if (best) plate.draw(best, best.turnDeg);
  }
}

export function drawRoads(doc, frame) {
  const ranks = Object.values(groupBy(withSpots(frame), 'rank')).reverse();
  doc.lineCap('round').lineJoin('round');
  for (const kerb of [true, false]) {
    for (const alike of ranks) {
      const [{ rank }] = alike;
      const surface = rank <= RANK.main ? COLORS.mainRoad : COLORS.paper;
      doc.lineWidth(Math.max(0.6, WIDTHS_M[rank] / metresPerPoint(frame.view)) + (kerb ? 1 : 0));
      for (const { spots } of alike) trace(doc, spots);
      doc.stroke(kerb ? COLORS.kerb : surface);
    }
  }
}

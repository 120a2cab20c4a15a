import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import { bboxContains, bboxOf } from '../geo.js';
import { fromPosition, toPosition } from '../geojson.js';
import { oncePerRecord } from '../situation/oncePerRecord.js';
import { metresAlong, pointAlong, sideOf } from './lines.js';

// An area is anything whose `geometry` is a Polygon.

export const outlineOf = oncePerRecord(({ geometry }) => {
  const ring = geometry.coordinates[0].map(fromPosition);
  const sides = new Flatbush(ring.length - 1, 4);
  for (let i = 1; i < ring.length; i++) sides.add(...bboxOf([ring[i - 1], ring[i]]));
  sides.finish();
  return { ring, sides, bbox: bboxOf(ring) };
});

export const areaHolds = (area, point) =>
  bboxContains(outlineOf(area).bbox, point) &&
  booleanPointInPolygon(toPosition(point), area.geometry);

/** The stretches `{ fromM, toM }` of a line that lie inside an area. */
export function crossingsOf(line, area, metres = metresAlong(line)) {
  const { ring, sides } = outlineOf(area);
  const cuts = [0, metres.at(-1)];
  for (const side of sides.search(...bboxOf(line))) {
    const [c, d] = [ring[side], ring[side + 1]];
    let after = sideOf(c, d, line[0]);
    for (let i = 1; i < line.length; i++) {
      const before = after;
      after = sideOf(c, d, line[i]);
      if (before * after > 0 || before === after) continue;
      if (sideOf(line[i - 1], line[i], c) * sideOf(line[i - 1], line[i], d) > 0) continue;
      cuts.push(metres[i - 1] + ((metres[i] - metres[i - 1]) * before) / (before - after));
    }
  }
  cuts.sort((a, b) => a - b);

  const crossings = [];
  for (let i = 1; i < cuts.length; i++) {
    const [fromM, toM] = [cuts[i - 1], cuts[i]];
    if (!areaHolds(area, pointAlong(line, (fromM + toM) / 2, metres))) continue;
    if (crossings.at(-1)?.toM === fromM) crossings.at(-1).toM = toM;
    else crossings.push({ fromM, toM });
  }
  return crossings;
}

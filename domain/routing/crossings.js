import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { bboxCenter, bboxOf, distanceM } from '../geo.js';
import { fromPosition, toPosition } from '../geojson.js';
import { approachTo, between, metresAlong } from './lines.js';

const STEP_M = 4;

/** The stretches `{ fromM, toM }` of a line that lie inside a polygon feature, to a few metres. */
export function crossingsOf(line, area) {
  const ring = area.geometry.coordinates[0].map(fromPosition);
  const middle = bboxCenter(bboxOf(ring));
  const radiusM = STEP_M + Math.max(...ring.map((corner) => distanceM(middle, corner)));
  const nearness = approachTo(middle);
  const metres = metresAlong(line);
  const crossings = [];

  for (let i = 1; i < line.length; i++) {
    const { share, offM } = nearness(line[i - 1], line[i]);
    if (offM > radiusM) continue;
    const lengthM = metres[i] - metres[i - 1];
    const lastM = Math.min(lengthM, share * lengthM + radiusM);
    for (let m = Math.max(0, share * lengthM - radiusM); m < lastM + STEP_M; m += STEP_M) {
      const alongM = Math.min(m, lastM);
      const point = between(line[i - 1], line[i], alongM / lengthM || 0);
      if (!booleanPointInPolygon(toPosition(point), area)) continue;
      const atM = metres[i - 1] + alongM;
      if (atM - crossings.at(-1)?.toM < 2 * STEP_M) crossings.at(-1).toM = atM;
      else crossings.push({ fromM: atM, toM: atM });
    }
  }
  return crossings;
}

import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { crossingsOf } from '../../../domain/routing/areas.js';
import { approachTo, metresAlong } from '../../../domain/routing/lines.js';
import { SIGN_REACH_M } from '../../../domain/routing/snap.js';

function passesOf(line, metres, point) {
  const nearness = approachTo(point);
  let nearest = { offM: SIGN_REACH_M };
  for (let i = 1; i < line.length; i++) {
    const { share, offM } = nearness(line[i - 1], line[i]);
    if (offM < nearest.offM)
      nearest = { offM, atM: metres[i - 1] + share * (metres[i] - metres[i - 1]) };
  }
  return 'atM' in nearest ? [{ fromM: nearest.atM, toM: nearest.atM }] : [];
}

/** Where a line runs through areas or past closures, in order. */
export function hazardsAlong(line, obstacles) {
  const metres = metresAlong(line);
  const hazards = obstacles.flatMap((obstacle) => {
    const { id, kind, title, points } = obstacle;
    const stretches =
      points?.flatMap((point) => passesOf(line, metres, point)) ??
      crossingsOf(line, obstacle, metres);
    return stretches.map((stretch) => ({ id, kind, title, ...stretch }));
  });
  return sortBy(hazards, 'fromM');
}

/** The next hazard of each kind that is not yet behind, as `{ kind, title, inM }`. 0 is inside it. */
export const warningsAt = (hazards, atM) =>
  uniqBy(
    hazards.filter(({ toM }) => toM >= atM),
    'kind',
  ).map(({ kind, title, fromM }) => ({ kind, title, inM: Math.max(0, fromM - atM) }));

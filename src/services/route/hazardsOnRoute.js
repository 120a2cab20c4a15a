import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { cautionAreaOf } from '../../../domain/plume.js';
import { crossingsOf } from '../../../domain/routing/crossings.js';
import { dangerAreas } from '../../../domain/situation/shapes.js';
import { openAmong } from '../../../domain/situation/incident.js';

/** Where a line runs through the danger circles and plumes of any open incident, in order. */
export function hazardsAlong(line, { incidents, drawings, plumes }) {
  const open = new Set(openAmong(incidents).map(({ id }) => id));
  const current = (records) => records.filter(({ incidentId }) => open.has(incidentId));
  const areas = {
    danger: dangerAreas(current(drawings)),
    plume: current(plumes).map(cautionAreaOf),
  };
  const crossings = Object.entries(areas).flatMap(([kind, ofKind]) =>
    ofKind.flatMap((area) => crossingsOf(line, area)).map((crossing) => ({ kind, ...crossing })),
  );
  return sortBy(crossings, 'fromM');
}

/** The next hazard of each kind that is not yet behind, as `{ kind, inM }`. 0 is inside it. */
export const warningsAt = (hazards, atM) =>
  uniqBy(
    hazards.filter(({ toM }) => toM >= atM),
    'kind',
  ).map(({ kind, fromM }) => ({ kind, inM: Math.max(0, fromM - atM) }));

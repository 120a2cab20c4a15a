import sortBy from 'lodash/sortBy.js';
import { PRIORITIES } from '../schemas/incidents.js';
import { foldText } from '../text.js';
import { oncePerRecord } from './oncePerRecord.js';

const LIFE_AT_RISK =
  /trapped|entrap|drowning|unconscious|persons? reported|(person|people|child|children|man|woman)s? (missing|inside|in danger)|missing (person|people|child)|eingeklemmt|eingeschlossen|verschue?ttet|vermisst|bewusstlos|menschenleben|menschenrettung|person(en)? i[nm] (gefahr|wasser|gebae?ude)/;
const DENIAL = /\b(no|not|nobody|none|kein\w*|nicht|niemand)\b/;
const CLAUSE = /[^.,;:!\n]+/g;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function putsLifeAtRisk(clause) {
  const at = clause.search(LIFE_AT_RISK);
  return at >= 0 && !DENIAL.test(clause.slice(0, at));
}

/** The priority that somebody gave. Without one, it is high if the words put a life at risk. */
export const priorityOf = oncePerRecord(({ priority, title, keyword, message }) => {
  if (priority) return priority;
  const clauses = foldText([title, keyword, message].join('.')).match(CLAUSE) ?? [];
  return clauses.some(putsLifeAtRisk) ? 'high' : 'normal';
});

/** Real incidents before drills, then by priority, the waiting before the assigned, and the oldest first. */
export const byUrgency = (incidents, isAssigned) =>
  sortBy(incidents, [
    ({ drill }) => Boolean(drill),
    (incident) => PRIORITIES.indexOf(priorityOf(incident)),
    isAssigned,
    'createdAt',
  ]);

/** A, B … Z, AA, AB. */
const lettersOf = (nth) =>
  (nth >= LETTERS.length ? lettersOf(Math.floor(nth / LETTERS.length) - 1) : '') +
  LETTERS[nth % LETTERS.length];

const unsentAmong = oncePerRecord((incidents) =>
  sortBy(
    incidents.filter(({ version }) => !version),
    'createdAt',
  ).map(({ id }) => id),
);

/**
 * What an incident is called on its pin and over the radio. Only the server gives numbers, so that
 * two devices never give the same one. Until it has, an incident has a letter among `all` on the device.
 */
export function markOf({ id, number }, all) {
  if (number) return String(number);
  const nth = unsentAmong(all).indexOf(id);
  return nth < 0 ? '' : lettersOf(nth);
}

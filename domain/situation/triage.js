import sortBy from 'lodash/sortBy.js';
import { PRIORITIES } from '../schemas/incidents.js';
import { foldText } from '../text.js';
import { oncePerRecord } from './oncePerRecord.js';

const LIFE_AT_RISK =
  /trapped|entrap|drowning|unconscious|persons? reported|(person|people|child|children|man|woman)s? (missing|inside|in danger)|missing (person|people|child)|eingeklemmt|eingeschlossen|verschue?ttet|vermisst|bewusstlos|menschenleben|menschenrettung|person(en)? i[nm] (gefahr|wasser|gebae?ude)/;
// A denial reaches only across these words: "no fire but one person trapped" denies the fire.
const BETWEEN =
  'one|other|further|longer|reports?|of|any\\w*|persons?|people|occupants?|is|are|was|were|reported|believed|' +
  'weiteren?|person|personen|insassen|mehr|ist|sind|wird|werden|im|fahrzeug|pkw|gefahr|fue?r';
const DENIED_RISK = `( (${BETWEEN})){0,6} (${LIFE_AT_RISK.source})\\w*`;
const DENIAL = new RegExp(
  `\\b(no|not|no-one|nobody|none|kein\\w*|nicht|niemand)${DENIED_RISK}( (n?or|oder|noch)${DENIED_RISK})*`,
  'g',
);
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** The priority that somebody gave. Without one, it is high if the words put a life at risk. */
export const priorityOf = oncePerRecord(({ priority, title, keyword, message }) => {
  if (priority) return priority;
  const words = foldText([title, keyword, message].join('.')).replace(/[ \t]+/g, ' ');
  return LIFE_AT_RISK.test(words.replace(DENIAL, '.')) ? 'high' : 'normal';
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

import mapValues from 'lodash/mapValues.js';
import { parseCoordinates } from '../coordinates.js';
import { isOnGrounds } from '../preplans/preplan.js';
import { ACCESS_POINTS, HAZARDS, HEADCOUNTS, isPhoneNumber, preplan } from '../schemas/preplans.js';
import { NOT_KNOWN } from './numbers.js';
import { plainWords } from './words.js';

// Spelled as `plainWords` leaves them. Only a whole entry counts, so "no gas" is no badge.
const HAZARD_WORDS = mapValues(
  {
    explosive: 'explosives?|explosion( risk)?|explosiv|explosionsgefahr|sprengstoffe?|ex',
    radioactive: 'radioa[ck]tive?|radiation|radioaktive stoffe|strahlung',
    biological: 'biological|biohazard|biologisch|biogefahr(dung)?|bio',
    toxic: 'toxic|poison|giftig|gift(stoffe)?',
    corrosive: 'corrosive|atzend',
    flammable: '(in)?flammable|brennbar|entzundlich|entzundbar|fe?urgefahrlich',
    gas: 'gas|gases?',
    highVoltage: 'high ?voltage|hochspannung',
    batteries: 'batter(y|ies|ien?)|akkus?|batteriespeicher',
    solar: 'solar( panels)?|pv( anlage)?|(ph|f)otovoltai(k|cs?)',
    collapse: 'collapse( risk)?|einsturz(gefahr)?',
  },
  (pattern) => new RegExp(`^(${pattern})$`),
);
const NO_HAZARD = /^(none|no|keine|nein)$/i;

const NUMBER_IN_TEXT = /(\(?\+?\d[\d ()/.–-]{4,}\d)/;
const ROUNDED_BY_SPREADSHEET = /\d[.,]\d+e\+?\d/i;
// It stands before a number that has no name, which a spreadsheet then leaves as text.
const NAMELESS = 'Tel.';
const LONGEST_CELL = 3000;

/** Words that are no badge are a warning all the same, so then the cell is kept as it is written. */
function readHazards(cell) {
  if (NOT_KNOWN.test(cell) || NO_HAZARD.test(cell)) return { hazards: [] };
  const meant = cell
    .split(/[,;/|\n]/)
    .filter((entry) => entry.trim())
    .map(plainWords)
    .map((words) => HAZARDS.find((hazard) => HAZARD_WORDS[hazard].test(words)));
  return { hazards: meant.filter(Boolean), words: meant.includes(undefined) && cell };
}

const bareName = (words) =>
  words.replace(/\b(tel(efon)?|phone)\b\.?/gi, '').replace(/^[\s,:/–-]+|[\s,:/(–-]+$/g, '');

function readContact(entry) {
  const [, name, phone] = entry.match(/^([^:]*):\s*([^:]*)$/) ?? [];
  if (phone === '' || (phone && isPhoneNumber(phone))) {
    return [{ name: name === NAMELESS ? '' : name, phone }];
  }
  if (isPhoneNumber(entry)) return [{ phone: entry }];

  // Words and numbers take turns, and each number belongs to the words before it.
  const parts = entry.split(NUMBER_IN_TEXT);
  const found = [];
  for (let at = 1; at < parts.length; at += 2) {
    const after = at === parts.length - 2 ? parts[at + 1].replace(/^\)/, '') : '';
    const owner = bareName(`${bareName(parts[at - 1])} ${after}`) || found.at(-1)?.name;
    const numbers = parts[at].replace(/^\((?!.*\))/, '');
    for (const one of isPhoneNumber(numbers) ? [numbers] : numbers.split(' / ')) {
      found.push({ name: owner, phone: one });
    }
  }
  const isSure = found.length > 0 && found.every((one) => isPhoneNumber(one.phone));
  return isSure && !ROUNDED_BY_SPREADSHEET.test(entry) ? found : [{ name: entry }];
}

const entriesOf = (cell) =>
  cell
    .split(/[;\n]/)
    .map((entry) => entry.replace(/\s+/g, ' ').trim())
    .filter((entry) => !NOT_KNOWN.test(entry));

/** Names and numbers in columns of their own are paired only where no doubt is left. */
function readContacts(cell, phoneCell) {
  const [names, phones] = [cell, phoneCell].map(entriesOf);
  const pairs = phones.length > 0 && (names.length === 1 || names.length === phones.length);
  const entries = pairs
    ? phones.map((phone, at) => `${names[at] ?? names[0]}: ${phone}`)
    : [...names, ...phones];
  return entries.flatMap(readContact);
}

function readHeadcount(cell) {
  const [, digits] = cell.match(/^[a-z.~ ]*(\d{1,3}([\s.,']\d{3})+|\d+)([.,]0)?( \D*)?$/i) ?? [];
  return digits ? Number(digits.replace(/\D/g, '')) : NaN;
}

function readAccessPoint(cell) {
  const [head, ...rest] = cell.split('|');
  // "1, 2" are gates, not degrees.
  const at = /\d{3}|°/.test(head) && parseCoordinates(head.trim());
  return at || !head ? { ...at, note: rest.join('|') } : { note: cell };
}

function writeAccessPoint({ lat, lon, note }) {
  if (lat === null) return readAccessPoint(note).note === note ? note : `| ${note}`;
  return [`${lat.toFixed(6)}, ${lon.toFixed(6)}`, note].filter(Boolean).join(' | ');
}

/** Adds the pre-plan that a row holds to its `item`. Gives false if a text is too long to keep. */
export function fillPreplan(item, textOf, warn) {
  function keep(field, value) {
    const { data, success } = preplan.shape[field].safeParse(value);
    if (success && data !== null) item[field] = data;
    return success;
  }
  const fields = {};

  const { hazards, words } = readHazards(textOf('hazards'));
  const hazardNote = [words, textOf('hazardNote')].filter(Boolean).join('\n');
  if (hazards.length > 0) fields.hazards = hazards;
  if (hazardNote) fields.hazardNote = hazardNote;

  const [names, phones] = [textOf('contacts'), textOf('phone')];
  if (names.length + phones.length > LONGEST_CELL) return false;
  const contacts = names || phones ? readContacts(names, phones) : [];
  if (contacts.length > 0) fields.contacts = contacts;
  if (contacts.some(({ phone }) => phone === undefined)) warn('phone_unreadable');

  const counted = HEADCOUNTS.filter((field) => !NOT_KNOWN.test(textOf(field)));
  const kept = counted.map((field) => keep(field, readHeadcount(textOf(field))));
  if (kept.includes(false)) warn('people_unreadable');

  let strays = false;
  for (const field of ACCESS_POINTS.filter(textOf)) {
    const point = readAccessPoint(textOf(field));
    const isStray = 'lat' in point && !isOnGrounds(item, point);
    fields[field] = isStray ? { note: point.note } : point;
    strays ||= isStray;
  }
  if (strays) warn('point_far');
  return Object.entries(fields).every(([field, value]) => keep(field, value));
}

/** The fields of a pre-plan that are no plain text or number, as cells that `fillPreplan` reads. */
export const preplanCells = (object) => ({
  hazards: object.hazards?.join(', '),
  contacts: object.contacts
    ?.map(({ name, phone }) => `${name || NAMELESS}: ${phone}`.trim())
    .join('; '),
  ...Object.fromEntries(
    ACCESS_POINTS.map((field) => [field, object[field] && writeAccessPoint(object[field])]),
  ),
});

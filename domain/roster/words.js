import findKey from 'lodash/findKey.js';
import mapValues from 'lodash/mapValues.js';
import { foldText } from '../text.js';
import { NO_COLUMN } from './fields.js';

// Each list has its likeliest word first. A rank or a function is not a role in Cordon.
const HEADERS = mapValues(
  {
    fullName:
      'displayname fullname anzeigename vollername vorundnachname namevorname vornamename vornamenachname nachnamevorname',
    lastName: 'lastname surname familyname nachname familienname zuname last',
    name: 'name names namen membername employeename person member mitglied firefighter',
    firstName: 'firstname givenname forename vorname rufname first',
    username: 'username login loginname user benutzername benutzer anmeldename nutzername',
    email: 'email emailaddress mail emailadresse mailadresse emaildienstlich workemail emailprivat',
    role: 'role cordonrole permission permissions rolle berechtigung rechte',
  },
  (words) => words.split(' '),
);

const ROLE_WORDS = {
  member: /^(member|responder|firefighter|crew|user|mitglied|einsatzkraft|mannschaft|benutzer)$/,
  commander: /^((incident)?commander|einsatzleit(ung|er|erin)|kommandant(in)?)$/,
  admin: /^admin(istrator(in)?|istration)?$/,
};

const SPELLED_OUT = { ä: 'ae', ö: 'oe', ü: 'ue' };
const SURNAME_FIRST = /^([^,\d]+),(?!\s*(?:jr|sr|jun|sen|ii|iii|iv)\.?$)([^,\d]+)$/;

const bare = (words) => foldText(words).replace(/\(.*\)|[^a-z]/g, '');

/** The column of each field. `name` holds the surname where there is a `firstName`. */
export function columnsOf(headers) {
  const names = headers.map(bare);
  const { fullName, lastName, ...found } = mapValues(HEADERS, (words) =>
    names.indexOf(words.find((word) => names.includes(word))),
  );
  if (fullName !== NO_COLUMN) return { ...found, name: fullName, firstName: NO_COLUMN };
  if (lastName === NO_COLUMN) return found;
  return {
    ...found,
    name: lastName,
    firstName: found.firstName === NO_COLUMN ? found.name : found.firstName,
  };
}

export const countNamedColumns = (cells) =>
  Object.values(columnsOf(cells)).filter((at) => at !== NO_COLUMN).length;

/** No word means a member, and an unknown one gives undefined. */
export const roleOf = (word) =>
  word ? findKey(ROLE_WORDS, (words) => words.test(bare(word))) : 'member';

/** "Jörg Müller", "Joerg Mueller" and "MÜLLER, Jörg" all give joerg.mueller. */
export function spellName(displayName) {
  const spelled = displayName
    .toLowerCase()
    .replace(SURNAME_FIRST, '$2 $1')
    .replace(/[äöü]/g, (umlaut) => SPELLED_OUT[umlaut])
    .replace(/['’`´]/g, '');
  const words =
    foldText(spelled)
      .normalize()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.join('.');
}

export const usernameFor = ({ displayName }) => [...spellName(displayName)].slice(0, 45).join('');

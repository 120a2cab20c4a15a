import groupBy from 'lodash/groupBy.js';
import { foldLogin, loginsOf } from '../schemas/accounts.js';
import { spellName, usernameFor } from './words.js';

/** Why a row gets no account. */
const REASONS = {
  name_missing: 'Name is missing',
  name_too_long: 'Name is too long',
  username_invalid: 'Username has spaces or is too long',
  email_invalid: 'E-mail address is not valid',
  role_invalid: 'Role is not member, commander or admin',
  extra_cells: 'Row has more cells than the header',
  repeated: 'Repeats an earlier row',
  login_taken: 'Somebody else has this username or e-mail address',
  namesake: 'An account with this name has another username',
};

const nameKey = ({ displayName }) => spellName(displayName);
const emailsDiffer = (one, other) =>
  one.email && other.email && foldLogin(one.email) !== foldLogin(other.email);

function markRepeats(people) {
  const seen = new Set();
  return people.map((person) => {
    const repeated = seen.has(person.row);
    seen.add(person.row);
    return { ...(repeated && { fault: 'repeated' }), ...person };
  });
}

/** Gives each person the `account` that they already have: by a login, or else by their name. */
function findAccounts(people, users, taken) {
  const unclaimed = new Set(users);
  const byLogin = new Map(users.flatMap((user) => loginsOf(user).map((login) => [login, user])));
  const byName = new Map(Object.entries(groupBy(users, nameKey)));
  const ways = [
    (person) =>
      loginsOf(person)
        .map((login) => byLogin.get(login))
        .filter((user) => user && nameKey(user) === nameKey(person)),
    (person) => (byName.get(nameKey(person)) ?? []).filter((user) => !emailsDiffer(user, person)),
    // An account that was renamed in Cordon still has the username that was made from this name.
    (person) =>
      [byLogin.get(nameKey(person))].filter(
        (user) => user && !person.username && !emailsDiffer(user, person),
      ),
  ];
  for (const candidatesFor of ways) {
    for (const person of people.filter(({ fault, account }) => !fault && !account)) {
      const inUse = loginsOf(person).filter((login) => taken.has(login));
      const fits = (user) =>
        unclaimed.has(user) && inUse.every((login) => loginsOf(user).includes(login));
      person.account = candidatesFor(person).find(fits);
      unclaimed.delete(person.account);
    }
  }
}

const hasOtherLogins = ({ account, ...person }) =>
  person.username && !loginsOf(person).some((login) => loginsOf(account).includes(login));

function freeUsername(stem, taken) {
  const joint = /\d$/.test(stem) ? '.' : '';
  let username = stem;
  for (let nth = 2; taken.has(username); nth++) username = `${stem}${joint}${nth}`;
  taken.add(username);
  return username;
}

/** The logins that `people` bring or would be given. */
export const loginsWanted = (people) =>
  people.flatMap((person) => (person.fault ? [] : [usernameFor(person), ...loginsOf(person)]));

/**
 * Decides who gets an account, given the organization's `users` and the logins in use on the server.
 * Each of the resulting `people` has either the `account` that exists or a free `username`.
 */
export function planRoster(read, users, loginsInUse) {
  const people = markRepeats(read);
  const taken = new Set(loginsInUse);
  findAccounts(people, users, taken);
  for (const person of people.filter(({ fault }) => !fault)) {
    const logins = loginsOf(person);
    if (person.account) person.fault = hasOtherLogins(person) && 'namesake';
    else if (logins.some((login) => taken.has(login))) person.fault = 'login_taken';
    else logins.forEach((login) => taken.add(login));
  }
  const good = people.filter(({ fault }) => !fault);
  for (const person of good) {
    person.username =
      person.account?.username ?? person.username ?? freeUsername(usernameFor(person), taken);
  }
  const problems = people.flatMap(({ line, fault: code, displayName }) =>
    code ? { line, code, reason: REASONS[code], displayName } : [],
  );
  return { people: good, problems };
}

import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import without from 'lodash/without.js';
import { loginsOf } from '../../../../domain/schemas/accounts.js';
import { lockAccess, noteChange } from '../../models/accessChanges.js';
import { audit } from '../../models/audit.js';
import { mergeWholeKey } from '../../models/keys.js';
import { announce } from '../../models/notices.js';
import { insertEndedSessions } from '../../models/sessions.js';
import * as users from '../../models/users.js';
import { PAGE } from './backup.js';

const isNewer = (theirs, ours, part) =>
  !(Date.parse(ours?.times[part]) >= Date.parse(theirs.times[part]));

/** Takes each part that is newer in `theirs`, and resolves to those. A login in use is not taken. */
async function mergeUser(db, theirs, ours) {
  let parts = Object.keys(users.PARTS).filter((part) => isNewer(theirs, ours, part));
  if (parts.includes('profile') && (await users.isLoginTaken(db, theirs.id, loginsOf(theirs)))) {
    if (!ours) return [];
    parts = without(parts, 'profile');
  }
  if (parts.length > 0) {
    const fields = parts.flatMap((part) => users.PARTS[part]);
    const merged = { ...theirs, ...ours, ...pick(theirs, fields) };
    await users.putWholeUser(db, merged);
    await users.claimLogins(db, merged.id, loginsOf(merged));
  }
  const signsOut = theirs.signOuts && (await insertEndedSessions(db, theirs.id, theirs.signOuts));
  return signsOut ? [...parts, 'signOuts'] : parts;
}

/** Resolves to the names of those that changed. */
async function mergeUsers(db, orgId, carried) {
  const present = keyBy(await users.readWholeUsers(db, orgId, map(carried, 'id')), 'id');
  const names = [];
  // Renames go first, because a lost account may have got the name that one of them gave up.
  for (const theirs of sortBy(carried, ({ id }) => !present[id], 'times.profile')) {
    const parts = await mergeUser(db, theirs, present[theirs.id]);
    if (parts.length === 0) continue;
    await noteChange(db, theirs, parts, theirs.times);
    await announce(db, { topic: 'account', orgId, userId: theirs.id });
    names.push(theirs.displayName);
  }
  if (await users.hasActiveAdmin(db, orgId)) return names;

  // Since the restore, the others have been disabled or demoted.
  for (const { id, role, active } of Object.values(present)) {
    if (role === 'admin' && active)
      await users.writeUser(db, { ...(await users.findUser(db, orgId, id)), role, active });
  }
  return names;
}

async function mergeKeys(db, carried) {
  const names = [];
  for (const key of carried) {
    if (!(await mergeWholeKey(db, key))) continue;
    await noteChange(db, key, ['key']);
    names.push(key.name);
  }
  return names;
}

/**
 * Takes back what is newer in a device's pages than in the database, and counts the accounts and keys
 * that changed. The seal vouches for a page, so it matters neither who brings it, nor how often.
 */
export async function returnBackup(context, sealed) {
  const opened = sealed.flatMap((page) => context.tokens.unseal(PAGE, page) ?? []);
  let count = 0;
  for (const [orgId, pages] of Object.entries(groupBy(opened, 'orgId'))) {
    const lastOfEach = (kind) => Object.values(keyBy(map(pages, kind).flat(), 'id'));
    const merge = async (db) => {
      await lockAccess(db, orgId);
      const names = [
        ...(await mergeUsers(db, orgId, lastOfEach('users'))),
        ...(await mergeKeys(db, lastOfEach('keys'))),
      ];
      for (const name of names) await audit(db, { orgId }, 'record.returned', { name });
      return names.length;
    };
    // All devices come at once, and must not fill the pool while they wait for the lock.
    count += await context.oneAtATime(`backup ${orgId}`, () => context.db.transaction(merge));
  }
  return count;
}

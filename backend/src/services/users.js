import { Problem } from '../../../domain/Problem.js';
import { foldLogin, loginsOf } from '../../../domain/schemas/accounts.js';
import { lockAccess, noteChange } from '../models/accessChanges.js';
import { audit } from '../models/audit.js';
import { announce } from '../models/notices.js';
import * as users from '../models/users.js';
import { hashOfChange, hashPassword, isPasswordOf, wasSetBy } from './accounts/passwords.js';

async function claimLoginsOf(db, { id, username, email }) {
  const [taken] = await users.claimLogins(db, id, loginsOf({ username, email }));
  if (!taken) return;
  const field = taken === foldLogin(username) ? 'username' : 'email';
  throw new Problem('login_taken', `"${taken}" is already in use`, { field });
}

/** Adds a user inside the transaction `db`. `hashes` is `{ passwordHash, changeHash }`. */
export async function storeNewUser(db, actor, profile, hashes) {
  const user = await users.insertUser(db, actor.orgId, profile, hashes);
  await noteChange(db, user, Object.keys(users.PARTS));
  await claimLoginsOf(db, user);
  await audit(db, actor, 'users.added', { name: user.displayName, role: user.role });
  return user;
}

/** A repeat with the same `changeId` makes no second user, and brings the first one up to date. */
export async function addUser(context, actor, fields) {
  const { password, changeId, ...profile } = fields;
  const hashes = {
    passwordHash: await hashPassword(context, password),
    changeHash: hashOfChange(changeId),
  };
  return context.db.transaction(async (db) => {
    // The repeat can arrive while the first request is still at work.
    await lockAccess(db, actor.orgId);
    const [earlier] = await users.listUsersOfChange(db, actor.orgId, hashes.changeHash);
    if (earlier) return changeUser({ ...context, db }, actor, earlier.id, fields);
    return storeNewUser(db, actor, profile, hashes);
  });
}

/** A repeated reset must not sign out those who have signed in with its password since. */
async function isRepeatedReset(context, id, { password, changeId }) {
  const [account] = await users.findAccounts(context.db, [id]);
  return wasSetBy(account, changeId) && isPasswordOf(context, account, password);
}

const actionOf = (part, { active }) =>
  ({
    profile: 'users.changed',
    role: 'users.roleChanged',
    active: active ? 'users.enabled' : 'users.disabled',
    password: 'users.passwordReset',
  })[part];

export async function changeUser(context, actor, id, change) {
  const { password, changeId, endSignIns, ...fields } = change;
  const resets = password && !(await isRepeatedReset(context, id, { password, changeId }));
  const passwordHash = resets && (await hashPassword(context, password));
  return context.db.transaction(async (db) => {
    // Two admins who disable each other at the same moment must not both succeed.
    await lockAccess(db, actor.orgId);
    const before = await users.findUser(db, actor.orgId, id);
    if (!before) throw new Problem('not_found', 'No such user');

    const after = { ...before, ...fields };
    await users.writeUser(db, after);
    if (!(await users.hasActiveAdmin(db, actor.orgId))) {
      throw new Problem('last_admin', 'The last active admin cannot be disabled or demoted');
    }
    await claimLoginsOf(db, after);
    if (endSignIns) await users.endTokens(db, after);
    if (resets) {
      await users.writePassword(db, after, { passwordHash, changeHash: hashOfChange(changeId) });
    }

    const differs = (field) => (field === 'passwordHash' ? resets : before[field] !== after[field]);
    const parts = Object.keys(users.PARTS).filter((part) => users.PARTS[part].some(differs));
    await noteChange(db, after, endSignIns ? [...parts, 'password'] : parts);
    for (const part of parts) {
      await audit(db, actor, actionOf(part, after), { name: after.displayName, role: after.role });
    }
    await announce(db, { topic: 'account', orgId: actor.orgId, userId: id });
    return after;
  });
}

import { Problem } from '../../../domain/Problem.js';
import { foldLogin } from '../../../domain/schemas/accounts.js';
import { audit } from '../models/audit.js';
import { announce } from '../models/notices.js';
import { lockOrganization } from '../models/organizations.js';
import * as users from '../models/users.js';
import { hashPassword } from './accounts/passwords.js';

async function claimLoginsOf(db, { id, username, email }) {
  const [taken] = await users.claimLogins(db, id, [username, email].filter(Boolean).map(foldLogin));
  if (!taken) return;
  const field = taken === foldLogin(username) ? 'username' : 'email';
  throw new Problem('login_taken', `"${taken}" is already in use`, { field });
}

export async function addUser(context, actor, { password, ...profile }) {
  const passwordHash = await hashPassword(context, password);
  return context.db.transaction(async (db) => {
    const user = await users.insertUser(db, actor.orgId, profile, passwordHash);
    await claimLoginsOf(db, user);
    await audit(db, actor, 'users.added', { name: user.displayName, role: user.role });
    return user;
  });
}

function actionsBetween(before, after, passwordHash) {
  const differs = (field) => before[field] !== after[field];
  return [
    ['displayName', 'username', 'email'].some(differs) && 'users.changed',
    differs('role') && 'users.roleChanged',
    differs('active') && (after.active ? 'users.enabled' : 'users.disabled'),
    passwordHash && 'users.passwordReset',
  ].filter(Boolean);
}

export async function changeUser(context, actor, id, { password, ...fields }) {
  const passwordHash = password && (await hashPassword(context, password));
  return context.db.transaction(async (db) => {
    // Two admins who disable each other at the same moment must not both succeed.
    await lockOrganization(db, actor.orgId);
    const before = await users.findUser(db, actor.orgId, id);
    if (!before) throw new Problem('not_found', 'No such user');

    const after = { ...before, ...fields };
    await users.writeUser(db, after);
    if (!(await users.hasActiveAdmin(db, actor.orgId))) {
      throw new Problem('last_admin', 'The last active admin cannot be disabled or demoted');
    }
    await claimLoginsOf(db, after);
    if (passwordHash) await users.writePassword(db, after, passwordHash);

    for (const action of actionsBetween(before, after, passwordHash)) {
      await audit(db, actor, action, { name: after.displayName, role: after.role });
    }
    await announce(db, { topic: 'account', orgId: actor.orgId, userId: id });
    return after;
  });
}

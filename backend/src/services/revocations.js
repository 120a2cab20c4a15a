import { listRevokedKeys } from '../models/keys.js';
import { announce } from '../models/notices.js';
import { insertEndedSessions, listEndedSessions } from '../models/sessions.js';
import { isActiveSinceBefore, listDisabledUsers } from '../models/users.js';
import { revokeKey } from './keys.js';
import { changeUser } from './users.js';

const ignoring = (code) => (error) => {
  if (error.code !== code) throw error;
};

export const listRevocations = async ({ db }, orgId) => ({
  users: await listDisabledUsers(db, orgId),
  keys: await listRevokedKeys(db, orgId),
  sessions: await listEndedSessions(db, orgId),
});

const endSessions = (context, { orgId }, sessions) =>
  context.db.transaction(async (db) => {
    for (const { userId } of await insertEndedSessions(db, orgId, sessions))
      await announce(db, { topic: 'account', orgId, userId });
  });

/** Ends again the accounts, keys and sign-ins that a restore revived. A later enabling stands. */
export async function repeatRevocations(context, actor, { users, keys, sessions }) {
  await endSessions(context, actor, sessions);
  for (const { id } of keys) await revokeKey(context, actor, id).catch(ignoring('not_found'));
  for (const user of users) {
    if (await isActiveSinceBefore(context.db, actor.orgId, user)) {
      await changeUser(context, actor, user.id, { active: false }).catch(ignoring('last_admin'));
    }
  }
}

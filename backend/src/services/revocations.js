import { listRevokedKeys } from '../models/keys.js';
import { isActiveSinceBefore, listDisabledUsers } from '../models/users.js';
import { revokeKey } from './keys.js';
import { changeUser } from './users.js';

const ignoring = (code) => (error) => {
  if (error.code !== code) throw error;
};

export const listRevocations = async ({ db }, orgId) => ({
  users: await listDisabledUsers(db, orgId),
  keys: await listRevokedKeys(db, orgId),
});

/** Ends again the accounts and keys that a restored dump brought back. A later enabling stands. */
export async function repeatRevocations(context, actor, { users, keys }) {
  for (const { id } of keys) await revokeKey(context, actor, id).catch(ignoring('not_found'));
  for (const user of users) {
    if (await isActiveSinceBefore(context.db, actor.orgId, user)) {
      await changeUser(context, actor, user.id, { active: false }).catch(ignoring('last_admin'));
    }
  }
}

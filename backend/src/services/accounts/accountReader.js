import { setImmediate as nextTurn } from 'node:timers/promises';
import keyBy from 'lodash/keyBy.js';
import { findAccounts } from '../../models/users.js';

/**
 * Returns `readAccount(userId)`. Requests that arrive together share one query. It starts after the
 * last of them has asked, so no answer is older than its request.
 */
export function createAccountReader(db) {
  let gathering = null;

  async function readSoon(userIds) {
    await nextTurn();
    gathering = null;
    return keyBy(await findAccounts(db, [...userIds]), ({ user }) => user.id);
  }

  return async (userId) => {
    if (!gathering) {
      const userIds = new Set();
      gathering = { userIds, accounts: readSoon(userIds) };
    }
    gathering.userIds.add(userId);
    return (await gathering.accounts)[userId];
  };
}

import { randomUUID } from 'node:crypto';
import { Problem } from '../../../../domain/Problem.js';
import { foldLogin } from '../../../../domain/schemas/accounts.js';
import { noteChange } from '../../models/accessChanges.js';
import { announce } from '../../models/notices.js';
import { listRecords } from '../../models/records.js';
import { markSessionEnded } from '../../models/sessions.js';
import { findAccountByLogin, findAccounts, writePassword } from '../../models/users.js';
import { hashOfChange, hashPassword, isPasswordOf, wasSetBy } from './passwords.js';

const inactive = () =>
  new Problem('account_inactive', 'Account inactive – contact your administrator');
const unauthorized = () => new Problem('unauthorized', 'Sign in to continue');

function checkPassword(context, account, { login, password, address }) {
  // Failures are counted per password, so a password reset also lifts the lockout.
  const guessedAt = `${login} ${account?.tokenStamp}`;
  // One at a time, or tablets that sign in to one account together would trip the throttle.
  return context.oneAtATime(`${address} ${login}`, () =>
    context.throttled(guessedAt, address, () => isPasswordOf(context, account, password)),
  );
}

/**
 * The account that a token stands for, as it is in the database now, with the token's `sessionId`.
 * A token from before a change of password passes only together with that change's `changeId`.
 */
export async function authenticate({ readAccount, tokens }, token, changeId) {
  const claims = tokens.read(token);
  const account = claims && (await readAccount(claims.sub));
  // Checked before expiry, so that a device with an old token still learns of a closed account.
  if (account && !account.user.active) throw inactive();
  const isGood =
    account &&
    claims.exp * 1000 > Date.now() &&
    !account.endedSessions.includes(claims.sid) &&
    (claims.stamp === account.tokenStamp || wasSetBy(account, changeId));
  if (!isGood) throw unauthorized();
  return { ...account, sessionId: claims.sid };
}

/** Any token of a sign-in can end it, since a copy may have been renewed after this one expired. */
export async function closeSession(context, token) {
  const claims = context.tokens.read(token);
  const account = claims && (await context.readAccount(claims.sub));
  if (!account) throw unauthorized();
  const { user, endedSessions } = account;
  if (!endedSessions.includes(claims.sid)) {
    await context.db.transaction(async (db) => {
      await noteChange(db, user, ['signOuts']);
      await markSessionEnded(db, user.id, claims.sid);
      await announce(db, { topic: 'account', orgId: user.orgId, userId: user.id });
    });
  }
  if (!user.active) throw inactive();
}

/** An account's id is random, and is known only inside its organization. */
export async function listDisabled({ db }, userIds) {
  return (await findAccounts(db, userIds)).flatMap(({ user }) => (user.active ? [] : user.id));
}

export async function sessionOf({ db, tokens }, account) {
  const { user, orgName } = account;
  const required = await listRecords(db, user.orgId, 'regions', { required: true });
  return {
    token: tokens.issue(account),
    user,
    organization: { id: user.orgId, name: orgName, defaultRegionIds: required.map(({ id }) => id) },
  };
}

export async function openSession(context, { login: typed, password, formerUserId }, address) {
  const login = foldLogin(typed);
  const account = await findAccountByLogin(context.db, login);
  if (!(await checkPassword(context, account, { login, password, address }))) {
    throw new Problem('sign_in_failed', 'Sign-in failed');
  }
  if (!account.user.active) throw inactive();
  const session = await sessionOf(context, { ...account, sessionId: randomUUID() });
  if (!formerUserId) return session;
  return { ...session, formerUserLost: !(await context.readAccount(formerUserId)) };
}

/** Ends the account's other tokens, and returns a new one for the caller. */
export async function replacePassword(context, account, change, address) {
  const { user, sessionId } = account;
  const { currentPassword, newPassword, changeId } = change;
  const isCurrent = (password) =>
    checkPassword(context, account, { login: foldLogin(user.username), password, address });
  if (wasSetBy(account, changeId) && (await isCurrent(newPassword))) {
    return sessionOf(context, account);
  }
  if (!(await isCurrent(currentPassword))) {
    throw new Problem('wrong_password', 'The current password is wrong');
  }
  const passwordHash = await hashPassword(context, newPassword);
  return context.db.transaction(async (db) => {
    await noteChange(db, user, ['password']);
    await writePassword(db, user, { passwordHash, changeHash: hashOfChange(changeId) });
    await announce(db, { topic: 'account', orgId: user.orgId, userId: user.id });
    const [renewed] = await findAccounts(db, [user.id]);
    return sessionOf({ ...context, db }, { ...renewed, sessionId });
  });
}

import { Problem } from '../../../../domain/Problem.js';
import { foldLogin } from '../../../../domain/schemas/accounts.js';
import { announce } from '../../models/notices.js';
import { listRecords } from '../../models/records.js';
import { findAccountByLogin, findAccounts, writePassword } from '../../models/users.js';
import { hashPassword, isPasswordOf } from './passwords.js';

const inactive = () =>
  new Problem('account_inactive', 'Account inactive – contact your administrator');

function checkPassword(context, account, { login, password, address }) {
  // Failures are counted per password, so a password reset also lifts the lockout.
  const guessedAt = `${login} ${account?.tokenStamp}`;
  // One at a time, or tablets that sign in to one account together would trip the throttle.
  return context.oneAtATime(`${address} ${login}`, () =>
    context.throttled(guessedAt, address, () => isPasswordOf(context, account, password)),
  );
}

/** The account that a token stands for, as it is in the database now. */
export async function authenticate({ readAccount, tokens }, token) {
  const claims = tokens.read(token);
  const account = claims && (await readAccount(claims.sub));
  // Checked before expiry, so that a device with an old token still learns of a closed account.
  if (account && !account.user.active) throw inactive();
  if (!account || claims.stamp !== account.tokenStamp || claims.exp * 1000 <= Date.now()) {
    throw new Problem('unauthorized', 'Sign in to continue');
  }
  return account;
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

export async function openSession(context, { login: typed, password }, address) {
  const login = foldLogin(typed);
  const account = await findAccountByLogin(context.db, login);
  if (!(await checkPassword(context, account, { login, password, address }))) {
    throw new Problem('sign_in_failed', 'Sign-in failed');
  }
  if (!account.user.active) throw inactive();
  return sessionOf(context, account);
}

/** Ends the account's other sessions, and returns a new one for the caller. */
export async function replacePassword(context, account, { currentPassword, newPassword }, address) {
  const { user } = account;
  const attempt = { login: foldLogin(user.username), password: currentPassword, address };
  if (!(await checkPassword(context, account, attempt))) {
    throw new Problem('wrong_password', 'The current password is wrong');
  }
  const passwordHash = await hashPassword(context, newPassword);
  return context.db.transaction(async (db) => {
    await writePassword(db, user, passwordHash);
    await announce(db, { topic: 'account', orgId: user.orgId, userId: user.id });
    const [renewed] = await findAccounts(db, [user.id]);
    return sessionOf({ ...context, db }, renewed);
  });
}

import { randomUUID } from 'node:crypto';
import { Problem } from '../../domain/Problem.js';
import { foldLogin, loginsOf } from '../../domain/schemas/accounts.js';

export function createAccounts(switches, onChange) {
  const accounts = [];
  const byLogin = (login) => accounts.find(({ user }) => loginsOf(user).includes(foldLogin(login)));
  const byToken = (token) => accounts.find(({ tokens }) => tokens.has(token));
  const usersOf = (orgId) => accounts.map(({ user }) => user).filter((u) => u.orgId === orgId);

  function admit(account, refusal) {
    if (account && (switches.inactive || !account.user.active)) {
      throw new Problem('account_inactive', 'Account inactive – contact your administrator');
    }
    if (!account || switches.unauthorized) throw refusal;
    return account;
  }

  function claimLogins(user) {
    if (loginsOf(user).some((login) => (byLogin(login)?.user.id ?? user.id) !== user.id)) {
      throw new Problem('login_taken');
    }
  }

  return {
    usersOf,

    exists: (id) => accounts.some(({ user }) => user.id === id),
    isDisabled: (id) => accounts.some(({ user }) => user.id === id && !user.active),

    add(orgId, { password, ...profile }) {
      const user = { id: randomUUID(), orgId, email: null, active: true, lastSyncAt: null };
      claimLogins(Object.assign(user, profile));
      accounts.push({ user, password, tokens: new Map() });
      return user;
    },

    change(orgId, id, { password, changeId, endSignIns, ...fields }) {
      const account = accounts.find(({ user }) => user.id === id && user.orgId === orgId);
      if (!account) throw new Problem('not_found');
      const user = { ...account.user, ...fields };
      const staff = [user, ...usersOf(orgId).filter((other) => other.id !== id)];
      if (!staff.some((one) => one.active && one.role === 'admin')) throw new Problem('last_admin');
      claimLogins(user);
      Object.assign(account, { user }, password && { password, changeId });
      if (password || endSignIns)
        for (const issued of account.tokens.values()) issued.outdated = true;
      onChange();
      return user;
    },

    signIn({ login, password }) {
      const account = byLogin(login);
      const refusal = new Problem('sign_in_failed', 'Sign-in failed');
      return admit(account?.password === password && account, refusal);
    },

    /** A token that `renews` another belongs to the same sign-in. */
    issueToken(account, renews) {
      const token = randomUUID();
      const signIn = account.tokens.get(renews)?.signIn ?? {};
      account.tokens.set(token, { signIn });
      return token;
    },

    signOut(token) {
      const account = byToken(token);
      if (account) account.tokens.get(token).signIn.ended = true;
      onChange();
      admit(account, new Problem('unauthorized'));
    },

    authenticate(token, changeId) {
      const refusal = new Problem('unauthorized');
      const account = admit(byToken(token), refusal);
      const { signIn, outdated } = account.tokens.get(token);
      if (signIn.ended || (outdated && !(changeId && changeId === account.changeId))) throw refusal;
      return account;
    },
  };
}

import { randomUUID } from 'node:crypto';
import { Problem } from '../../domain/Problem.js';
import { foldLogin } from '../../domain/schemas/accounts.js';

const loginsOf = ({ username, email }) => [username, email].filter(Boolean).map(foldLogin);

export function createAccounts(switches, onChange) {
  const accounts = [];
  const byLogin = (login) => accounts.find(({ user }) => loginsOf(user).includes(foldLogin(login)));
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

    add(orgId, { password, ...profile }) {
      const user = { id: randomUUID(), orgId, email: null, active: true, lastSyncAt: null };
      claimLogins(Object.assign(user, profile));
      accounts.push({ user, password, tokens: new Map() });
      return user;
    },

    change(orgId, id, { password, ...fields }) {
      const account = accounts.find(({ user }) => user.id === id && user.orgId === orgId);
      if (!account) throw new Problem('not_found');
      const user = { ...account.user, ...fields };
      const staff = [user, ...usersOf(orgId).filter((other) => other.id !== id)];
      if (!staff.some((one) => one.active && one.role === 'admin')) throw new Problem('last_admin');
      claimLogins(user);
      Object.assign(account, { user }, password && { password });
      if (password) for (const token of account.tokens.keys()) account.tokens.set(token, false);
      onChange();
      return user;
    },

    signIn({ login, password }) {
      const account = byLogin(login);
      const refusal = new Problem('sign_in_failed', 'Sign-in failed');
      return admit(account?.password === password && account, refusal);
    },

    issueToken(account) {
      const token = randomUUID();
      account.tokens.set(token, true);
      return token;
    },

    authenticate(token) {
      const refusal = new Problem('unauthorized');
      const account = accounts.find(({ tokens }) => tokens.has(token));
      if (!admit(account, refusal).tokens.get(token)) throw refusal;
      return account;
    },
  };
}

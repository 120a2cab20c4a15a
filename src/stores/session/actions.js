import isMatch from 'lodash/isMatch.js';
import { Problem } from '../../../domain/Problem.js';
import { createBackendClient } from '../../services/backendClient.js';
import { coalesce } from '../../services/pacing.js';
import { freshAllowance } from '../../services/session/allowance.js';
import { handOver } from '../../services/session/wipe.js';

const A_SESSION = { expects: 'user.orgId' };

/** An account that a restored dump lacked is issued again under its name, but with a new id. */
function isOwner(stored, { id, orgId, username }) {
  if (stored?.user.id === id) return true;
  return stored?.ended === 'session_ended' && isMatch(stored.user, { orgId, username });
}

/** What the user and the server can do to a session. */
export function createActions({ device, log, settings, onReach, session, transitions, getSignal }) {
  const api = createBackendClient({ device, onReach });
  const { stored, credentials, inTurn } = transitions;
  const asOwner = createBackendClient({ device, getToken: credentials.token, onReach });
  const erase = (notice) => transitions.erase({ queueOf: stored.get().ownerId, notice });

  const check = coalesce(() =>
    inTurn(async () => {
      if (!stored.get()) return;
      try {
        const reply = await asOwner.get('/auth/check', { ...A_SESSION, signal: getSignal() });
        if (!stored.get().ended) await transitions.renew(reply);
      } catch (error) {
        if (error.status === 403 && error.code === 'account_inactive') await erase(error.code);
        else if (error.status === 401) await transitions.end(stored.get().ended ?? 'session_ended');
        else throw error;
      }
    }).catch((error) => error.code === 'offline' || log.error('the account check failed', error)),
  );

  async function switchOwner(owner) {
    try {
      await Promise.all([transitions.leave(), stored.forget()]);
      await handOver({ device, log }, owner.user.id);
      await stored.begin({ ...owner, ownerId: owner.user.id });
    } catch (error) {
      session.setState({ status: 'signedOut' });
      throw error;
    }
    if (!(await device.biometrics.available())) settings.actions.change({ biometricLock: false });
  }

  async function enter({ token, user, organization }, { login, password }) {
    const allowance = freshAllowance(device.clock.now());
    const owner = { user, organization, login, allowance, ended: null };
    await (isOwner(stored.get(), user) ? stored.change(owner) : switchOwner(owner));
    await credentials.storeToken(token);
    log.info('signed in');
    if (session.getState().account) session.setState({ status: 'open' });
    else await transitions.open('open');
    await credentials.storePasswordHash(password);
  }

  async function signIn(typed) {
    const reply = await api.post('/auth/login', typed, A_SESSION).catch((error) => {
      if (error.code === 'account_inactive') check();
      throw error;
    });
    await inTurn(() => enter(reply, typed));
  }

  const liftLock = () =>
    session.getState().status === 'locked' && session.setState({ status: 'open' });

  return {
    check,
    signIn,
    signOut: () => inTurn(() => stored.get() && erase(null)),
    holdLock: transitions.lock.hold,

    /** Resolves to the outcome of the device's prompt. */
    async unlock(prompt) {
      const outcome = await device.biometrics.authenticate(prompt);
      if (outcome === 'ok') liftLock();
      return outcome;
    },

    async unlockWithPassword(password) {
      const right = await credentials.isPassword(password);
      if (right === null) await signIn({ login: stored.get().login, password });
      else if (right) liftLock();
      else throw new Problem('wrong_password');
    },

    // In turn, because the change makes the old token worthless before the new one arrives.
    changePassword: (passwords) =>
      inTurn(async () => {
        const reply = await session
          .getState()
          .account.api.post('/auth/password', passwords, A_SESSION);
        await transitions.renew(reply);
        await credentials.storePasswordHash(passwords.newPassword);
      }),
  };
}

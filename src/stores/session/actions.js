import isMatch from 'lodash/isMatch.js';
import { Problem } from '../../../domain/Problem.js';
import { createBackendClient } from '../../services/backendClient.js';
import { coalesce } from '../../services/pacing.js';
import { createAccessBackup } from '../../services/session/accessBackup.js';
import { freshAllowance } from '../../services/session/allowance.js';
import { createFormerSessions } from '../../services/session/formerSessions.js';
import { handOver } from '../../services/session/wipe.js';
import { asUnconfirmed } from '../../services/unconfirmed.js';

const A_SESSION = { expects: 'user.orgId' };

/**
 * An account that a restored dump lacked is issued again under its name, but with a new id. While
 * the server still has the former account, one with its username is somebody else's.
 */
function isOwner(stored, { user: { id, orgId, username }, formerUserLost }) {
  if (stored?.user.id === id) return true;
  return Boolean(formerUserLost) && isMatch(stored?.user, { orgId, username });
}

/** What the user and the server can do to a session. */
export function createActions({ device, log, settings, onReach, session, transitions, getSignal }) {
  const api = createBackendClient({ device, onReach });
  const { stored, credentials, inTurn } = transitions;
  const asOwner = createBackendClient({ device, getToken: credentials.token, onReach });
  const erase = (notice) => transitions.erase({ queueOf: stored.get().ownerId, notice });

  const former = createFormerSessions({ device, log, stored, onReach, inTurn, getSignal });
  const getOwnerId = () => stored.get()?.ownerId;
  const backup = createAccessBackup({ device, log, api: asOwner, inTurn, getOwnerId, getSignal });

  /** Renews the session, and learns what became of a change of password that got no answer. */
  async function renew() {
    const changeId = await credentials.unconfirmedChange();
    const askedAt = device.clock.now();
    const reply = await backup.comparedIn((cursor) => {
      const query = { changeId, backup: cursor };
      return asOwner.get('/auth/check', { ...A_SESSION, query, signal: getSignal() });
    });
    if (stored.get().ended) return;
    await transitions.renew(reply, askedAt);
    if (reply.passwordChanged) await credentials.confirmChange();
  }

  const checkOwner = coalesce(() =>
    inTurn(async () => {
      if (!stored.get()) return;
      try {
        await renew();
      } catch (error) {
        if (error.status === 403 && error.code === 'account_inactive') await erase(error.code);
        else if (error.status === 401) await transitions.end(stored.get().ended ?? 'session_ended');
        else throw error;
      }
    }).catch((error) => log.error('the account check failed', error)),
  );
  const check = () => checkOwner().then(former.settle).then(backup.update);

  /** Each account starts with the lock on, if the device has a screen lock. */
  async function resetLock() {
    const biometricLock = await device.biometrics.available();
    if (biometricLock !== settings.getState().biometricLock) {
      await settings.actions.change({ biometricLock });
    }
  }

  async function switchOwner(owner) {
    if (stored.get()) await former.park(stored.get());
    try {
      await Promise.all([transitions.leave(), stored.forget()]);
      const ownerId = await former.ownerIdOf(owner.user);
      await handOver({ device, log }, ownerId);
      await resetLock();
      await stored.begin({ ...owner, ownerId });
    } catch (error) {
      session.setState({ status: 'signedOut' });
      throw error;
    }
  }

  async function enter(reply, { login, password }) {
    const { token, user, organization } = reply;
    const allowance = freshAllowance(device.clock.now());
    const owner = { user, organization, login, allowance, ended: null };
    const returns = isOwner(stored.get(), reply);
    await former.retire(credentials.token);
    await (returns ? stored.change(owner) : switchOwner(owner));
    await credentials.storeToken(token);
    log.info('signed in');
    if (session.getState().account) session.setState({ status: 'open' });
    else await transitions.open('open');
    await credentials.storePasswordHash(password);
  }

  async function signIn(typed) {
    const request = { ...typed, formerUserId: stored.get()?.user.id };
    const reply = await api.post('/auth/login', request, A_SESSION).catch((error) => {
      if (error.code === 'account_inactive') check();
      throw error;
    });
    await inTurn(() => enter(reply, typed));
    former.settle();
  }

  async function signOut() {
    if (!stored.get()) return;
    await former.retire(credentials.token);
    await erase(null);
  }

  async function changePassword(passwords) {
    if (await credentials.unconfirmedChange()) await renew();
    const query = { changeId: await credentials.beginChange(passwords.newPassword) };
    const { account } = session.getState();
    try {
      await transitions.renew(
        await account.api.post('/auth/password', passwords, { ...A_SESSION, query }),
      );
    } catch (error) {
      if (error.status < 500) await credentials.dropChange();
      throw error;
    }
    await credentials.confirmChange();
  }

  const liftLock = () =>
    session.getState().status === 'locked' && session.setState({ status: 'open' });

  return {
    check,
    signIn,
    signOut: () => inTurn(signOut).then(former.settle),
    holdLock: transitions.lock.hold,

    /** Resolves to the outcome of the device's prompt. */
    async unlock(prompt) {
      const outcome = await device.biometrics.authenticate(prompt);
      if (outcome === 'ok') liftLock();
      return outcome;
    },

    async unlockWithPassword(password) {
      const right = await credentials.isPassword(password);
      if (right) return void liftLock();
      if (right === false) throw new Problem('wrong_password');
      // The account may have been renamed since the last check.
      await checkOwner();
      if (stored.get()) await signIn({ login: stored.get().login, password });
    },

    // In turn, because the change makes the old token worthless before the new one arrives.
    changePassword: (passwords) => inTurn(() => changePassword(passwords)).catch(asUnconfirmed),
  };
}

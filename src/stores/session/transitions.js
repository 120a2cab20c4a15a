import pLimit from 'p-limit';
import { foldLogin, loginsOf } from '../../../domain/schemas/accounts.js';
import { endOf, freshAllowance } from '../../services/session/allowance.js';
import { createCredentials } from '../../services/session/credentials.js';
import { createLock } from '../../services/session/lock.js';
import { createStoredSession } from '../../services/session/storedSession.js';
import { wipe } from '../../services/session/wipe.js';

export const NOBODY = { user: null, organization: null, account: null, unlockUntil: null };

/** The steps from one sign-in state to another. Callers take them `inTurn`, one at a time. */
export function createTransitions({ device, log, settings, session, openAccount }) {
  const stored = createStoredSession({ device, log });
  const credentials = createCredentials(device);
  const lock = createLock({
    clock: device.clock,
    stored,
    isOn: () => settings.getState().biometricLock,
    isOpen: () => session.getState().status === 'open',
  });
  let opened = null;

  function publishAccount() {
    const { user, organization, allowance, login } = stored.get();
    session.setState({ user, organization, login, unlockUntil: endOf(allowance) });
  }

  // A refusal only prompts the check, whose answer alone ends or wipes an account.
  function onRefusal({ status, code }) {
    if (status === 401 || code === 'account_inactive') session.actions.check();
  }

  function close() {
    lock.abandonHolds();
    const closing = opened?.close();
    opened = null;
    return closing;
  }

  function leave(state) {
    const closing = close();
    session.setState({ ...NOBODY, ...state });
    return closing;
  }

  return {
    stored,
    credentials,
    lock,
    inTurn: pLimit(1),
    close,
    leave,

    async open(status) {
      publishAccount();
      opened = await openAccount({ ...stored.get(), getToken: credentials.token, onRefusal });
      session.setState({ status, notice: null, account: opened.account });
    },

    /** Takes in the server's answer to a sign-in, a check or a change of password. */
    async renew({ token, user, organization }, askedAt = device.clock.now()) {
      await credentials.storeToken(token);
      const typed = stored.get()?.login ?? '';
      const login = loginsOf(user).includes(foldLogin(typed)) ? typed : user.username;
      // A phone may sleep for days before it takes in an answer.
      const allowance = freshAllowance(askedAt);
      await stored.change({ user, organization, login, allowance });
      publishAccount();
    },

    /** Asks for a new sign-in. The account's data and its queue stay. */
    async end(notice) {
      await leave({ status: 'signedOut', notice, login: stored.get().login });
      if (stored.get().ended) return;
      log.info(`a new sign-in is needed: ${notice}`);
      await stored.change({ ended: notice });
    },

    /** Removes the account's data and its queue. */
    async erase(order) {
      try {
        await Promise.all([leave({ status: 'starting' }), stored.forget()]);
        await wipe({ device, log }, order);
      } finally {
        credentials.forget();
        session.setState({ status: 'signedOut', notice: order.notice, login: '' });
      }
    },
  };
}

import union from 'lodash/union.js';
import without from 'lodash/without.js';
import { createBackendClient } from '../backendClient.js';
import { coalesce } from '../pacing.js';
import { createKeychain } from '../storage/keychain.js';
import { queueOwners } from '../sync/queueEntries.js';
import { removeParked } from './wipe.js';

const SIGNED_OUT = 'signedOut';
const parkedKey = (ownerId) => `parked.${ownerId}`;

/**
 * Sign-ins that are over on this device. Each token is kept until the server has ended it. That of
 * an account with parked work stays longer, because the server still tells it of a disabled account.
 */
export function createFormerSessions({ device, log, onReach, inTurn, getSignal }) {
  const { secrets, storage } = device;
  const keychain = createKeychain(secrets);

  async function changeList(change) {
    const tokens = change(await keychain.get(SIGNED_OUT));
    await (tokens.length ? keychain.set(SIGNED_OUT, tokens) : secrets.remove(SIGNED_OUT));
  }

  /** Resolves to whether the token's account is disabled. */
  async function logOut(token) {
    const api = createBackendClient({
      device,
      onReach,
      signal: getSignal(),
      getToken: () => token,
    });
    try {
      await api.post('/auth/logout', undefined, { expects: 'ended' });
    } catch (error) {
      if (error.status === 403 && error.code === 'account_inactive') return true;
      if (error.status !== 401) throw error;
    }
    return false;
  }

  async function wipeParked(ownerId) {
    // Its owner may have been enabled and signed in again while the server was being asked.
    if (!(await secrets.get(parkedKey(ownerId)))) return;
    await removeParked(device, ownerId);
    await secrets.remove(parkedKey(ownerId));
  }

  async function tellServer() {
    for (const token of await keychain.get(SIGNED_OUT)) {
      await logOut(token);
      await inTurn(() => changeList((tokens) => without(tokens, token)));
    }
    for (const ownerId of await queueOwners(storage)) {
      const token = await secrets.get(parkedKey(ownerId));
      if (token && (await logOut(token))) await inTurn(() => wipeParked(ownerId));
    }
  }

  return {
    /** `ownerId` is given where that account's work stays. A failing keychain stops no sign-out. */
    async retire(getToken, ownerId) {
      try {
        const token = await getToken();
        if (!token) return;
        await changeList((tokens) => union(tokens, [token]));
        if ((await queueOwners(storage)).includes(ownerId))
          await secrets.set(parkedKey(ownerId), token);
      } catch (error) {
        log.error('could not keep the sign-out for the server', error);
      }
    },
    unpark: (ownerId) => secrets.remove(parkedKey(ownerId)),
    settle: coalesce(() =>
      tellServer().catch((error) => {
        if (!['offline', 'cancelled'].includes(error.code))
          log.error('could not end a sign-in', error);
      }),
    ),
  };
}

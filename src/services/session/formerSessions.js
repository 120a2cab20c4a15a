import union from 'lodash/union.js';
import without from 'lodash/without.js';
import { createBackendClient } from '../backendClient.js';
import { coalesce } from '../pacing.js';
import { createKeychain } from '../storage/keychain.js';
import { createValues } from '../storage/values.js';
import { queueOwners } from '../sync/queueEntries.js';
import { removeParked } from './wipe.js';

const SIGNED_OUT = 'signedOut';

/**
 * Sign-ins that are over on this device. Each token is kept until the server has ended it, and
 * parked work until its account returns or is disabled. `stored` is the present session.
 */
export function createFormerSessions({ device, log, stored, onReach, inTurn, getSignal }) {
  const { secrets, storage } = device;
  const keychain = createKeychain(secrets);

  async function changeList(change) {
    const tokens = change(await keychain.get(SIGNED_OUT));
    await (tokens.length ? keychain.set(SIGNED_OUT, tokens) : secrets.remove(SIGNED_OUT));
  }

  const apiWith = (token) =>
    createBackendClient({ device, onReach, signal: getSignal(), getToken: () => token });
  const queueOf = (ownerId) => createValues({ storage, log }, 'queue', ownerId);
  const isParked = (ownerId) => ownerId !== stored.get()?.ownerId;

  /** The `ownerId` of each account with parked work, by its user id. */
  async function parkedOwners() {
    const owners = (await queueOwners(storage)).filter(isParked);
    const withUserId = async (ownerId) => [
      (await queueOf(ownerId).get('userId')) ?? ownerId,
      ownerId,
    ];
    return new Map(await Promise.all(owners.map(withUserId)));
  }

  async function endSignIns() {
    for (const token of await keychain.get(SIGNED_OUT)) {
      try {
        await apiWith(token).post('/auth/logout', undefined, { expects: 'ended' });
      } catch (error) {
        if (error.status !== 401 && error.code !== 'account_inactive') throw error;
      }
      await inTurn(() => changeList((tokens) => without(tokens, token)));
    }
  }

  async function wipeDisabled() {
    const parked = await parkedOwners();
    if (parked.size === 0) return;
    const userIds = [...parked.keys()];
    const { disabled } = await apiWith().post(
      '/auth/disabled',
      { userIds },
      { expects: 'disabled' },
    );
    for (const ownerId of disabled.map((id) => parked.get(id))) {
      // Its owner may have been enabled and signed in again while the server was being asked.
      await inTurn(() => isParked(ownerId) && removeParked(device, ownerId));
    }
  }

  return {
    /** A failing keychain stops no sign-out. */
    async retire(getToken) {
      try {
        const token = await getToken();
        if (token) await changeList((tokens) => union(tokens, [token]));
      } catch (error) {
        log.error('could not keep the sign-out for the server', error);
      }
    },
    /** Work lies under its account's first id, also if that was lost in a restore and made again. */
    async park({ ownerId, user }) {
      if (ownerId !== user.id) await queueOf(ownerId).set('userId', user.id);
    },
    ownerIdOf: async ({ id }) => (await parkedOwners()).get(id) ?? id,
    settle: coalesce(() =>
      endSignIns()
        .then(wipeDisabled)
        .catch((error) => {
          if (!['offline', 'cancelled'].includes(error.code))
            log.error('could not end a sign-in', error);
        }),
    ),
  };
}

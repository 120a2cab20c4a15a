import { coalesce } from '../pacing.js';
import { createValues } from '../storage/values.js';

/**
 * Whose data is on the device: `{ ownerId, user, organization, login, allowance, heldAt, ended }`.
 * `ownerId` is the user id in that account's keys, and `ended` says why it has to sign in again.
 */
export function createStoredSession({ device, log }) {
  const values = createValues({ storage: device.storage, log });
  let value = null;
  const write = coalesce(() => (value ? values.set('session', value) : undefined));
  return {
    get: () => value,
    load: async () => (value = await values.get('session')),
    async begin(session) {
      await values.set('session', session);
      value = session;
    },
    async change(patch) {
      value &&= { ...value, ...patch };
      await write().catch((error) => log.error('could not store the session', error));
    },
    /** Stops all further writes, so that none brings the session back after a wipe. */
    forget() {
      value = null;
      return write();
    },
  };
}

import { coalesce } from '../pacing.js';
import { createEntries } from '../storage/entries.js';

const FORMAT = 1;
const KEY = 'session';

/**
 * Whose data is on the device: `{ ownerId, user, organization, login, allowance, holding, ended }`.
 * `ownerId` is the user id in that account's keys, and `ended` says why it has to sign in again.
 */
export function createStoredSession({ device, log }) {
  const entries = createEntries(device.storage, FORMAT);
  let value = null;
  const write = coalesce(() => (value ? entries.set(KEY, value) : undefined));
  return {
    get: () => value,
    load: async () => (value = await entries.get(KEY)),
    async begin(session) {
      await entries.set(KEY, session);
      value = session;
    },
    async change(patch) {
      value &&= { ...value, ...patch };
      await write().catch((error) => log.error('could not store the session', error));
    },
    /** Ends the writing, so that a wipe has the last word. */
    forget() {
      value = null;
      return write();
    },
  };
}

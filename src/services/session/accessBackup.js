import { coalesce } from '../pacing.js';
import { createVault } from '../storage/vault.js';

const NAME = 'accessBackup';
const PATH = '/auth/backup';
const NOTHING = { pages: [] };
// Each change adds a page. Beyond this many, all is fetched anew in a few.
const MOST_PAGES = 200;

/**
 * The organization's accounts and keys, which the server has sealed for this device to carry, and
 * takes back after a restore from a dump. `getOwnerId` tells whose files are on the device.
 */
export function createAccessBackup({ device, log, api, inTurn, getOwnerId, getSignal }) {
  const vault = createVault(device, log);
  const read = async () => (await vault.read(NAME).catch(() => null)) ?? NOTHING;
  let isOutdated = false;
  let returnedCursor;

  async function giveBack({ pages, cursor }) {
    await api.post(PATH, { pages }, { expects: 'returned', signal: getSignal() }).catch((error) => {
      // A refusal would come every time, and must not keep the account from being checked.
      if (!(error.status < 500)) throw error;
      log.error('could not return the accounts', error);
    });
    returnedCursor = cursor;
  }

  async function fetchNews() {
    // In turn, so that the token is this owner's.
    const ownerId = await inTurn(getOwnerId);
    let held = await read();
    if (held.cursor === returnedCursor || held.pages.length > MOST_PAGES) held = NOTHING;
    for (let more = Boolean(ownerId); more && getOwnerId() === ownerId;) {
      const query = { backup: held.cursor };
      const news = await api.get(PATH, { query, expects: 'pages', signal: getSignal() });
      held = { cursor: news.cursor, pages: [...held.pages, ...news.pages] };
      more = news.more;
      await inTurn(() => getOwnerId() === ownerId && vault.write(NAME, held));
    }
  }

  return {
    /** Resolves to `check(cursor)`, once a restored server has got back what it had lost. */
    async comparedIn(check) {
      const held = await read();
      const reply = await check(held.cursor).catch(async (error) => {
        if (error.code !== 'server_restored') throw error;
        await giveBack(held);
        return check();
      });
      isOutdated = reply.backupOutdated;
      return reply;
    },

    update: coalesce(async () => {
      if (!isOutdated) return;
      isOutdated = false;
      await fetchNews().catch((error) => {
        if (!['offline', 'cancelled', 'unauthorized', 'account_inactive'].includes(error.code))
          log.error('could not back up the accounts', error);
      });
    }),
  };
}

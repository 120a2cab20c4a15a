import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createKeychain } from '../storage/keychain.js';

const TOKEN = 'token';
const VERIFIER = 'verifier';
const NEXT_VERIFIER = 'nextVerifier';
// What a phone's interpreter manages in about a second. The keychain is the main protection.
const ROUNDS = 5000;
const OFFLINE_TRIES = 10;

export const SECRET_KEYS = [TOKEN, VERIFIER, NEXT_VERIFIER];

const derive = async (password, { salt, rounds }) =>
  bytesToHex(await pbkdf2Async(sha256, password.normalize(), salt, { c: rounds }));

const matches = async (verifier, password) => verifier.hash === (await derive(password, verifier));

/** What the keychain holds: the session token, and a hash that lets the password unlock offline. */
export function createCredentials({ secrets, ids }) {
  let token = null;
  const keychain = createKeychain(secrets);

  async function verifierOf(password) {
    const recipe = { salt: ids.next(), rounds: ROUNDS };
    return { ...recipe, hash: await derive(password, recipe), tries: 0 };
  }

  return {
    /** Rejects while the keychain cannot be read, which is no reason to sign anyone out. */
    token: async () => (token ??= await secrets.get(TOKEN)),
    async storeToken(renewed) {
      token = renewed;
      await secrets.set(TOKEN, renewed);
    },
    forget() {
      token = null;
    },
    async storePasswordHash(password) {
      await Promise.all([secrets.remove(VERIFIER), secrets.remove(NEXT_VERIFIER)]);
      await keychain.set(VERIFIER, await verifierOf(password));
    },
    /** True or false, or null when only the server can tell. */
    async isPassword(password) {
      const verifier = await keychain.get(VERIFIER);
      if (!verifier || verifier.tries >= OFFLINE_TRIES) return null;
      const right = await matches(verifier, password);
      await keychain.set(VERIFIER, { ...verifier, tries: right ? 0 : verifier.tries + 1 });
      return right;
    },

    /**
     * Notes a new password before it is sent, and gives the change's id, which is the same for a
     * repeat. The password unlocks nothing until the server has confirmed it.
     */
    async beginChange(password) {
      const last = (await keychain.get(NEXT_VERIFIER)) ?? (await keychain.get(VERIFIER));
      const isRepeat = last?.changeId && (await matches(last, password));
      const next = isRepeat ? last : { ...(await verifierOf(password)), changeId: ids.next() };
      await keychain.set(NEXT_VERIFIER, next);
      return next.changeId;
    },
    unconfirmedChange: async () => (await keychain.get(NEXT_VERIFIER))?.changeId,
    dropChange: () => secrets.remove(NEXT_VERIFIER),
    async confirmChange() {
      await keychain.set(VERIFIER, await keychain.get(NEXT_VERIFIER));
      await secrets.remove(NEXT_VERIFIER);
    },
  };
}

import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { decode, definitionOf, encode } from '../storage/formats.js';

const TOKEN = 'token';
const VERIFIER = 'verifier';
// What a phone's interpreter manages in about a second. The keychain is the main protection.
const ROUNDS = 5000;
const OFFLINE_TRIES = 10;

export const SECRET_KEYS = [TOKEN, VERIFIER];

const derive = async (password, { salt, rounds }) =>
  bytesToHex(await pbkdf2Async(sha256, password.normalize(), salt, { c: rounds }));

/** What the keychain holds: the session token, and a hash that lets the password unlock offline. */
export function createCredentials({ secrets, ids }) {
  let token = null;
  const definition = definitionOf('keychain', VERIFIER);
  const storeVerifier = (verifier) => secrets.set(VERIFIER, encode(definition, verifier));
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
      await secrets.remove(VERIFIER);
      const recipe = { salt: ids.next(), rounds: ROUNDS };
      await storeVerifier({ ...recipe, hash: await derive(password, recipe), tries: 0 });
    },
    /** True or false, or null when only the server can tell. */
    async isPassword(password) {
      const verifier = decode(definition, await secrets.get(VERIFIER)).value;
      if (!verifier || verifier.tries >= OFFLINE_TRIES) return null;
      const right = verifier.hash === (await derive(password, verifier));
      await storeVerifier({ ...verifier, tries: right ? 0 : verifier.tries + 1 });
      return right;
    },
  };
}

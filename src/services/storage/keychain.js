import { decode, definitionOf, encode } from './formats.js';

/** The schema's values in the keychain. One that cannot be read counts as not there. */
export const createKeychain = (secrets) => ({
  get: async (name) => decode(definitionOf('keychain', name), await secrets.get(name)).value,
  set: (name, value) => secrets.set(name, encode(definitionOf('keychain', name), value)),
});

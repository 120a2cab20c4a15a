import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import { switches } from '../panel/switches.js';

const values = createStore('cordon-storage', 'values');
const keychain = createStore('cordon-secrets', 'values');

async function multiSet(pairs) {
  if (switches.getState().freeBytes <= 0) throw new Error('database or disk is full');
  await setMany(pairs, values);
}

export const storage = {
  getItem: async (key) => (await get(key, values)) ?? null,
  setItem: (key, value) => multiSet([[key, value]]),
  removeItem: (key) => del(key, values),
  getAllKeys: () => keys(values),
  multiGet: async (wanted) =>
    (await getMany(wanted, values)).map((value, at) => [wanted[at], value ?? null]),
  multiSet,
  multiRemove: (unwanted) => delMany(unwanted, values),
};

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('A phone’s keychain refuses this key');
  return key;
}

export const secrets = {
  get: async (key) => (await get(checked(key), keychain)) ?? null,
  set: async (key, value) => set(checked(key), value, keychain),
  remove: async (key) => del(checked(key), keychain),
};

/** AsyncStorage in memory. Like the real one, it refuses writes with a plain error on a full disk. */
export function createFakeStorage(disk) {
  const entries = new Map();
  async function multiSet(pairs) {
    if (disk.freeBytes <= 0) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    if (pairs.some(([, value]) => typeof value !== 'string')) throw new Error('Values are strings');
    for (const [key, value] of pairs) entries.set(key, value);
  }
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet,
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

export function createFakeSecrets() {
  const entries = new Map();
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('The keychain refuses this key');
    return key;
  };
  return {
    entries,
    get: async (key) => entries.get(checked(key)) ?? null,
    set: async (key, value) => void entries.set(checked(key), value),
    remove: async (key) => void entries.delete(checked(key)),
  };
}

import { createStore, del, delMany, get, getMany, keys, set, setMany, values } from 'idb-keyval';

const packs = createStore('cordon-map-packs', 'packs');
const resources = createStore('cordon-map-resources', 'resources');

/** Packs in IndexedDB. A pack is a list of addresses, and packs share the resources behind them. */
export const packStorage = {
  names: () => keys(packs),
  urlsOf: (name) => get(name, packs),
  define: (name, urls) => set(name, urls, packs),
  read: (urls) => getMany(urls, resources),
  write: (pairs) => setMany(pairs, resources),
  async remove(name) {
    await del(name, packs);
    const stored = await keys(resources);
    const needed = new Set((await values(packs)).flat());
    await delMany(
      stored.filter((url) => !needed.has(url)),
      resources,
    );
  },
};

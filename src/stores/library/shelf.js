import throttle from 'lodash/throttle.js';
import xor from 'lodash/xor.js';
import { createStore } from 'zustand/vanilla';
import { buildTree } from '../../../domain/library/tree.js';
import { untilAborted } from '../../services/lifetime.js';
import { rememberLast } from './rememberLast.js';

const REMEMBERED = 200;
const STORE_EVERY_MS = 500;

/** How this person keeps the library: its order, favourites, and what was open at which page. */
export function createShelf({ prefs, device, signal }) {
  return createStore((set, get) => {
    const keep = (key, value) => {
      set({ [key]: value });
      prefs.set(`shelf.${key}`, value);
    };
    const storeOpened = throttle(() => prefs.set('shelf.opened', get().opened), STORE_EVERY_MS);
    untilAborted(signal, storeOpened.cancel);
    return {
      order: prefs.get('shelf.order') ?? 'title',
      favouriteIds: prefs.get('shelf.favouriteIds') ?? [],
      /** `{ id, fileId, page, at }`, the latest first. */
      opened: prefs.get('shelf.opened') ?? [],
      treeOf: rememberLast(buildTree),

      sortBy: (order) => keep('order', order),
      toggleFavourite: (id) => keep('favouriteIds', xor(get().favouriteIds, [id])),
      lastPageOf: (fileId) => get().opened.find((entry) => entry.fileId === fileId)?.page ?? 1,
      noteOpened(place) {
        const others = get().opened.filter(({ id }) => id !== place.id);
        set({ opened: [{ ...place, at: device.clock.now() }, ...others].slice(0, REMEMBERED) });
        storeOpened();
      },
    };
  });
}

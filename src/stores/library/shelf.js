import throttle from 'lodash/throttle.js';
import xor from 'lodash/xor.js';
import { buildTree } from '../../../domain/library/tree.js';
import { untilAborted } from '../../services/lifetime.js';
import { createStore } from '../store.js';
import { rememberLast } from './rememberLast.js';

const REMEMBERED = 200;
const STORE_EVERY_MS = 500;

/** How this person keeps the library: its order, favourites, and what was open at which page. */
export function createShelf({ prefs, device, signal }) {
  return createStore(
    {
      order: prefs.get('shelf.order') ?? 'title',
      favouriteIds: prefs.get('shelf.favouriteIds') ?? [],
      /** `{ id, fileId, page, at }`, the latest first. */
      opened: prefs.get('shelf.opened') ?? [],
    },
    (set, get) => {
      const setAndSave = (key, value) => {
        set({ [key]: value });
        prefs.set(`shelf.${key}`, value);
      };
      const storeOpened = throttle(() => prefs.set('shelf.opened', get().opened), STORE_EVERY_MS);
      untilAborted(signal, storeOpened.cancel);
      return {
        treeOf: rememberLast(buildTree),

        sortBy: (order) => setAndSave('order', order),
        toggleFavourite: (id) => setAndSave('favouriteIds', xor(get().favouriteIds, [id])),
        lastPageOf: (fileId) => get().opened.find((entry) => entry.fileId === fileId)?.page ?? 1,
        noteOpened(place) {
          const others = get().opened.filter(({ id }) => id !== place.id);
          set({ opened: [{ ...place, at: device.clock.now() }, ...others].slice(0, REMEMBERED) });
          storeOpened();
        },
      };
    },
  );
}

import throttle from 'lodash/throttle.js';
import xor from 'lodash/xor.js';
import { memoizeOne } from 'memoize-one';
import { buildTree } from '../../../domain/library/tree.js';
import { untilAborted } from '../../services/lifetime.js';
import { createStore } from '../store.js';

const REMEMBERED = 200;
const STORE_EVERY_MS = 500;

/** How this person keeps the library: its order, favourites, and what was open at which page. */
export function createShelf({ prefs, device, signal }) {
  return createStore(
    {
      order: prefs.get('libraryOrder'),
      favouriteIds: prefs.get('favouriteIds'),
      /** `{ id, fileId, page, at }`, the latest first. */
      opened: prefs.get('openedDocuments'),
    },
    (set, get) => {
      const storeOpened = throttle(
        () => prefs.set('openedDocuments', get().opened),
        STORE_EVERY_MS,
      );
      untilAborted(signal, storeOpened.cancel);
      return {
        treeOf: memoizeOne(buildTree),

        sortBy(order) {
          set({ order });
          prefs.set('libraryOrder', order);
        },
        toggleFavourite(id) {
          set({ favouriteIds: xor(get().favouriteIds, [id]) });
          prefs.set('favouriteIds', get().favouriteIds);
        },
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

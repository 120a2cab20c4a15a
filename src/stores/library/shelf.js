import throttle from 'lodash/throttle.js';
import xor from 'lodash/xor.js';
import { memoizeOne } from 'memoize-one';
import { buildTree } from '../../../domain/library/tree.js';
import { Problem } from '../../../domain/Problem.js';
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

      function setFavourites(favouriteIds) {
        set({ favouriteIds });
        return prefs.set('favouriteIds', favouriteIds);
      }

      return {
        treeOf: memoizeOne(buildTree),

        sortBy(order) {
          set({ order });
          prefs.set('libraryOrder', order);
        },
        async toggleFavourite(id) {
          const before = get().favouriteIds;
          if (await setFavourites(xor(before, [id]))) return;
          setFavourites(before);
          throw new Problem('storage_full');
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

import xor from 'lodash/xor.js';
import { createStore } from 'zustand/vanilla';
import { buildTree } from '../../../domain/library/tree.js';
import { rememberLast } from './rememberLast.js';

const REMEMBERED = 200;

/** How this person keeps the library: its order, favourites, and what was open at which page. */
export function createShelf({ prefs, device }) {
  return createStore((set, get) => {
    const keep = (key, value) => {
      set({ [key]: value });
      prefs.set(`shelf.${key}`, value);
    };
    return {
      order: prefs.get('shelf.order') ?? 'title',
      favouriteIds: prefs.get('shelf.favouriteIds') ?? [],
      /** `{ id, page, at }`, the latest first. */
      opened: prefs.get('shelf.opened') ?? [],
      treeOf: rememberLast(buildTree),

      sortBy: (order) => keep('order', order),
      toggleFavourite: (id) => keep('favouriteIds', xor(get().favouriteIds, [id])),
      lastPageOf: (id) => get().opened.find((entry) => entry.id === id)?.page ?? 1,
      noteOpened(id, page = 1) {
        const others = get().opened.filter((entry) => entry.id !== id);
        keep('opened', [{ id, page, at: device.clock.now() }, ...others].slice(0, REMEMBERED));
      },
    };
  });
}

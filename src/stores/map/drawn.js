import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { createStore } from 'zustand/vanilla';
import { hitTest } from '../../services/map/hitTest.js';

/** What the screens have put on the map, and who gets a touch on it. */
export function createDrawnStore(map) {
  let entries = [];
  let takers = [];

  return createStore((set, get) => ({
    descriptions: [],
    gesturesTaken: false,

    /** Draws a description until the returned function is called. Of two with one id, the later shows. */
    draw(id, order, description) {
      const entry = { id, order, description };
      const keep = (kept) => {
        entries = kept;
        const shown = sortBy(uniqBy(entries, 'id'), ['order', 'id']);
        set({ descriptions: shown.map((one) => one.description) });
      };
      keep([entry, ...entries]);
      return () => keep(entries.filter((other) => other !== entry));
    },

    /** Sends all touches to `take(gesture, at)` until the returned function is called. */
    takeGestures(take) {
      takers = [...takers, take];
      set({ gesturesTaken: true });
      return () => {
        takers = takers.filter((other) => other !== take);
        set({ gesturesTaken: takers.length > 0 });
      };
    },

    /** Hands an 'onPress' or 'onLongPress' to whoever wants it, and says whether anyone did. */
    touch(gesture, at) {
      if (takers.length) {
        takers.at(-1)(gesture, at);
        return true;
      }
      const listening = get().descriptions.filter((description) => description[gesture]);
      const hit = hitTest(listening, map.getState().view(), at);
      hit?.description[gesture](hit.feature, at);
      return Boolean(hit);
    },
  }));
}

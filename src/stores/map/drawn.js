import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { hitTest } from '../../services/map/hitTest.js';
import { createStore } from '../store.js';

/** What the screens have put on the map, and who gets a touch on it. */
export function createDrawnStore({ camera }) {
  let entries = [];
  let takers = [];

  return createStore({ descriptions: [], gesturesTaken: false }, (set, get) => ({
    /** Draws a description until the returned function is called. Of two with one id, the later shows. */
    draw(id, order, description) {
      const entry = { id, order, description };
      const setEntries = (kept) => {
        entries = kept;
        const shown = sortBy(uniqBy(entries, 'id'), ['order', 'id']);
        set({ descriptions: shown.map((one) => one.description) });
      };
      setEntries([entry, ...entries]);
      return () => setEntries(entries.filter((other) => other !== entry));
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
      const hit = hitTest(listening, camera.actions.view(), at);
      hit?.description[gesture](hit.feature, at);
      return Boolean(hit);
    },
  }));
}

import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { createStore } from '../store.js';

const PREF = 'regionDownloads';

/**
 * The regions that this device wants, in the order they were asked for. An entry is
 * `{ held, paused, progress, problem }`. A problem is not stored, so a restart tries again.
 */
export function createLedger({ prefs, signal }) {
  return createStore(
    { entries: prefs.get(PREF) ?? {}, activeId: null, verified: false },
    (set, get) => {
      const changed = (id, fields) => ({
        ...get().entries,
        [id]: { ...get().entries[id], ...fields },
      });

      function store(entries) {
        if (signal.aborted) return;
        set({ entries });
        prefs.set(
          PREF,
          mapValues(entries, ({ problem, ...lasting }) => lasting),
        );
      }

      return {
        want: (id, fields) => store(changed(id, { paused: false, problem: null, ...fields })),
        forget: (id) => store(omit(get().entries, id)),
        note(id, fields) {
          if (get().entries[id]) store(changed(id, fields));
        },
        showProgress(id, progress) {
          if (get().entries[id]) set({ entries: changed(id, { progress }) });
        },
      };
    },
  );
}

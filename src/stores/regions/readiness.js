import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { untilAborted } from '../../services/lifetime.js';
import { refuseWithoutRoom } from '../../services/offline/rules.js';
import { createStore, onChange, setChanged } from '../store.js';

/** `partial` means that all is here which the server has, and that a crew still lacks something. */
function stateOf(parts, complete) {
  const all = Object.values(parts);
  if (all.some(({ state }) => state === 'missing' || state === 'failed')) return 'lacking';
  if (!complete || all.some(({ busy }) => busy)) return 'loading';
  return parts.maps.state === 'ready' && parts.roads.state === 'ready' ? 'ready' : 'partial';
}

/** Whether the device is ready for offline use, and the one action that fetches what it lacks. */
export function createReadinessStore({ device, signal, records, regions, mapData, documentFiles }) {
  const keepers = { maps: regions, roads: mapData, documents: documentFiles };

  function describe() {
    const parts = mapValues(keepers, (keeper) => keeper.getState().readiness);
    return {
      ...parts,
      state: stateOf(parts, records.getState().complete),
      missingBytes: sumBy(Object.values(parts), 'missingBytes'),
    };
  }

  // `answer` is to the map's offer. It is not stored, so a device that is not ready asks again.
  const store = createStore({ ...describe(), answer: null }, (set, get) => ({
    setAnswer: (answer) => set({ answer }),

    /** Starts all that has room. Rejects, with the figures for the whole, if that has none. */
    async fetchMissing() {
      const { missingBytes } = get();
      for (const { actions } of Object.values(keepers)) actions.fetchMissing();
      refuseWithoutRoom({ missingBytes, totalBytes: missingBytes }, await device.files.freeBytes());
    },
  }));

  const update = () => setChanged(store, describe());
  untilAborted(
    signal,
    onChange(records, ['complete'], update),
    ...Object.values(keepers).map((keeper) => onChange(keeper, ['readiness'], update)),
  );
  return store;
}

import merge from 'lodash/merge.js';
import once from 'lodash/once.js';
import { checkList } from '../../../domain/lists/checkList.js';
import { readTable } from '../../../domain/lists/readTable.js';
import { paced } from '../../services/lists/paced.js';
import { queueList } from '../../services/lists/queueList.js';
import { createStore } from '../store.js';

/** One import, from the picked file to the queue. `progress` is null while nothing runs. */
export function createListImport({ device, records }, { collection, path, filename }) {
  let running = new AbortController();
  const takeFile = once(() => device.files.read(path).finally(() => device.files.remove(path)));

  return createStore(
    { table: null, choices: {}, result: null, error: null, progress: 0 },
    (set, get) => {
      function nextPace() {
        running.abort();
        running = new AbortController();
        set({ progress: 0 });
        return { signal: running.signal, onProgress: (progress) => set({ progress }) };
      }

      async function check() {
        const pace = nextPace();
        try {
          const table = get().table ?? (await paced(readTable(await takeFile()), pace));
          const options = {
            collection,
            choices: get().choices,
            regions: records.getState().regions,
          };
          set({
            table,
            result: await paced(checkList(table, options), pace),
            error: null,
            progress: null,
          });
        } catch (error) {
          if (!pace.signal.aborted) set({ error, progress: null });
        }
      }

      return {
        start() {
          check();
          return () => running.abort();
        },
        choose(choice) {
          set({ choices: merge({}, get().choices, choice) });
          return check();
        },
        async commit() {
          try {
            await queueList(
              { device, saveList: records.actions.saveList },
              {
                collection,
                filename,
                items: get().result.items,
                known: records.getState()[collection],
              },
              nextPace(),
            );
          } finally {
            set({ progress: null });
          }
        },
      };
    },
  );
}

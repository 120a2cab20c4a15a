import merge from 'lodash/merge.js';
import once from 'lodash/once.js';
import pick from 'lodash/pick.js';
import { checkList } from '../../../domain/lists/checkList.js';
import { compareList } from '../../../domain/lists/compareList.js';
import { collectionOf } from '../../../domain/lists/listPlan.js';
import { readTable } from '../../../domain/lists/readTable.js';
import { paced } from '../../services/lists/paced.js';
import { queueList } from '../../services/lists/queueList.js';
import { createStore } from '../store.js';

/**
 * One import, from the picked file to the queue. Without a `collection`, the file's columns
 * decide. The admin's `choices` say how the file is read into the `result`, and their `decisions`
 * what its `effect` on the known places is. `progress` is null while nothing runs.
 */
export function createListImport({ device, records }, { collection, path, filename }) {
  let running = new AbortController();
  const takeFile = once(() => device.files.read(path).finally(() => device.files.remove(path)));

  return createStore(
    {
      collection,
      table: null,
      choices: {},
      result: null,
      decisions: {},
      effect: null,
      error: null,
      progress: 0,
    },
    (set, get) => {
      function nextPace() {
        running.abort();
        running = new AbortController();
        set({ progress: 0 });
        return { signal: running.signal, onProgress: (progress) => set({ progress }) };
      }

      async function read(run) {
        const { choices } = get();
        const isRead =
          get().table &&
          (!choices.sheet || (choices.sheet === get().table.sheet && !get().table.needsSheet));
        const table = isRead
          ? get().table
          : await readTable(await takeFile(), { sheet: choices.sheet, run });
        const options = {
          collection: choices.collection ?? collection ?? collectionOf(table),
          choices,
          regions: records.getState().regions,
        };
        return {
          table,
          collection: options.collection,
          result: await run(checkList(table, options)),
        };
      }

      /** Compares the list that `reading` gives with the known places, and shows both at once. */
      async function check(reading = read) {
        const pace = nextPace();
        const run = (steps) => paced(steps, pace);
        try {
          const list = await reading(run);
          const known = records.getState()[list.collection];
          const deleted = records.getState().deleted[list.collection];
          const { items } = list.result;
          const comparing = compareList(list.collection, items, known, get().decisions, deleted);
          set({ ...list, effect: await run(comparing), error: null, progress: null });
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
          // Another sheet has other columns, so what was said of this one's no longer holds.
          const kept = choice.sheet ? {} : get().choices;
          set({ choices: merge({}, kept, choice) });
          return check();
        },
        decide(decision) {
          const isRead = get().progress === null && !get().error;
          set({ decisions: merge({}, get().decisions, decision) });
          return check(isRead ? () => pick(get(), 'collection', 'result') : read);
        },
        commit() {
          const { added: items, changes } = get().effect;
          return queueList(
            { device, saveList: records.actions.saveList },
            { collection: get().collection, filename, items, changes },
          );
        },
      };
    },
  );
}

import isEqual from 'lodash/isEqual.js';
import pLimit from 'p-limit';
import { NO_HISTORY, remember, stepOf, travel } from '../../../domain/situation/history.js';
import { itemsOf } from '../../../domain/situation/incident.js';
import { collectionOf } from '../../../domain/situation/shapes.js';
import { NO_BATCHES, splitByAge } from '../../services/incidents/splitByAge.js';
import { untilAborted } from '../../services/lifetime.js';
import { sameItems } from '../../services/sameItems.js';
import { createStore, onChange } from '../store.js';

/** The drawings and symbols of the active incident, and this device's undo history for each incident. */
export function createSituationStore({ records, incident, signal }) {
  const histories = new Map();
  const historyOf = (incidentId) => histories.get(incidentId) ?? NO_HISTORY;
  const save = (collection, fields) => records.actions.save(collection, fields);

  // Edits take turns, so that two quick taps on Undo take back two steps.
  const inTurn = pLimit(1);
  function edit(work) {
    const { incidentId } = store.getState();
    return inTurn(async () => {
      histories.set(incidentId, await work(historyOf(incidentId), incidentId));
      store.setState((state) => ({ history: historyOf(state.incidentId) }));
    });
  }

  const go = (direction) => () =>
    edit(async (history) => {
      const step = history[direction].at(-1);
      if (step) await save(step.collection, { ...step[direction], id: step.id });
      return travel(history, direction);
    });

  const store = createStore(
    { incidentId: null, items: [], batches: NO_BATCHES, history: NO_HISTORY },
    () => ({
      add: (fields) =>
        edit(async (history, incidentId) => {
          const collection = collectionOf(fields);
          const { id } = await save(collection, { ...fields, incidentId });
          return remember(history, stepOf(collection, { id, deleted: true }, { deleted: false }));
        }),
      change: (item, change) =>
        edit(async (history) => {
          const collection = collectionOf(item);
          const step = stepOf(collection, records.actions.find(collection, item.id), change);
          if (isEqual(step.undo, step.redo)) return history;
          await save(collection, { ...change, id: item.id });
          return remember(history, step);
        }),
      remove: (item) => store.actions.change(item, { deleted: true }),
      undo: go('undo'),
      redo: go('redo'),
      forgetRedo: () => edit((history) => ({ ...history, redo: [] })),
    }),
  );

  function refresh() {
    const incidentId = incident.getState().active?.id ?? null;
    const items = incidentId ? itemsOf(records.getState(), incidentId) : [];
    const state = store.getState();
    if (incidentId === state.incidentId && sameItems(items, state.items)) return;
    store.setState({
      incidentId,
      items,
      batches: splitByAge(state.batches, items),
      history: historyOf(incidentId),
    });
  }

  refresh();
  untilAborted(
    signal,
    incident.subscribe(refresh),
    onChange(records, ['drawings', 'symbols'], refresh),
  );
  return store;
}

import pLimit from 'p-limit';
import { NO_HISTORY, remember, travel } from '../../../domain/situation/history.js';
import { itemsOf } from '../../../domain/situation/incident.js';
import { collectionOf } from '../../../domain/situation/shapes.js';
import { NO_BATCHES, splitByAge, withFresh } from '../../services/incidents/splitByAge.js';
import { untilAborted } from '../../services/lifetime.js';
import { sameItems } from '../../services/sameItems.js';
import { reversed } from '../../services/sync/undo.js';
import { createStore } from '../store.js';

/** The drawings and symbols of the active incident, and this device's undo history for each incident. */
export function createSituationStore({ records, incident, signal }) {
  const histories = new Map();
  const historyOf = (incidentId) => histories.get(incidentId) ?? NO_HISTORY;

  // Edits take turns, so that two quick taps on Undo take back two steps.
  const inTurn = pLimit(1);
  function edit(work) {
    const { incidentId } = store.getState();
    return inTurn(async () => {
      histories.set(incidentId, await work(historyOf(incidentId), incidentId));
      store.setState((state) => ({ history: historyOf(state.incidentId) }));
    });
  }

  const save = (collection, fieldsFor) =>
    edit(async (history, incidentId) => {
      const [step] = await records.actions.change([{ ...fieldsFor(incidentId), collection }]);
      return step.before === step.after ? history : remember(history, step);
    });

  // A step that somebody has built on since cannot be taken back, and leaves the history.
  const go = (direction) => async () => {
    let refusal;
    await edit(async (history) => {
      const step = history[direction].at(-1);
      try {
        if (step) await records.actions.undo([direction === 'undo' ? step : reversed(step)]);
        return travel(history, direction);
      } catch (error) {
        if (error.code !== 'changed_since') throw error;
        refusal = error;
        return { ...history, [direction]: history[direction].slice(0, -1) };
      }
    });
    if (refusal) throw refusal;
  };

  const store = createStore(
    { incidentId: null, items: [], batches: NO_BATCHES, history: NO_HISTORY },
    () => ({
      add: (fields) => save(collectionOf(fields), (incidentId) => ({ incidentId, ...fields })),
      /** `item` is as the user saw it when they began to change it. */
      change: (item, change) =>
        save(collectionOf(item), () => ({ ...change, id: item.id, seen: item })),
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

  /** A new stroke leaves the other items unread, however many there are. */
  function followRecords({ drawings, symbols, added }, before) {
    if (drawings === before.drawings && symbols === before.symbols) return;
    const state = store.getState();
    const stroke = added !== before.added && added.collection === 'drawings' && added.record;
    if (!stroke || stroke.incidentId !== state.incidentId) return refresh();
    const items = state.items.slice();
    items.splice(items.findLastIndex((item) => collectionOf(item) === 'drawings') + 1, 0, stroke);
    store.setState({ items, batches: withFresh(state.batches, items, stroke) });
  }

  refresh();
  untilAborted(signal, incident.subscribe(refresh), records.subscribe(followRecords));
  return store;
}

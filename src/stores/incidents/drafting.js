import pickBy from 'lodash/pickBy.js';
import { DANGER_INK } from '../../../domain/situation/inks.js';
import { circleAround, geometryFor, leastVertices } from '../../../domain/situation/shapes.js';
import { nextLabel } from '../../../domain/situation/signs.js';
import { untilAborted } from '../../services/lifetime.js';
import { createStore, onChange } from '../store.js';

const NO_DRAFT = { kind: 'line', points: [], undone: [] };

export const canFinish = ({ kind, points }) => points.length >= leastVertices(kind);

/** A typed label is for any sign, and one that has counted on only for the kind that it counts. */
export const labelFor = ({ label, counting }, symbolCode) =>
  counting && symbolCode && counting !== symbolCode ? '' : label;

/** The discarded draft that Undo would bring back: one with no saved step after it. */
export const lastDiscard = ({ discards }, { incidentId, history }) =>
  discards.findLast((one) => one.incidentId === incidentId && one.after === history.undo.at(-1));

/**
 * What the commander has in hand: pen, colour, sign and label, the selected item, and the shape
 * being tapped out. That draft waits until it is finished: behind another tool or incident, and
 * over a restart.
 */
export function createDraftingStore({ situation, records, prefs, signal }) {
  const canRedoSaved = () => situation.getState().history.redo.length > 0;

  const store = createStore(
    {
      mode: 'line',
      color: DANGER_INK.day,
      radiusM: 100,
      sign: null,
      label: '',
      counting: null,
      selectedId: null,
      draft: NO_DRAFT,
      discards: [],
    },
    (set, get) => ({
      choose: (choices) => set({ ...choices, ...('label' in choices && { counting: null }) }),
      setMode: (mode) =>
        set(({ draft }) => ({
          mode,
          draft: draft.points.length > 0 ? { ...draft, kind: mode } : NO_DRAFT,
        })),

      draw: (kind, points, fields) =>
        situation.actions.add({
          kind,
          geometry: geometryFor(kind, points),
          color: get().color,
          ...fields,
        }),
      drawCircle: (center) =>
        situation.actions.add({
          kind: 'polygon',
          color: DANGER_INK.day,
          ...circleAround(center, get().radiusM),
        }),
      async place(symbolCode, { lat, lon }, rotationDeg = 0) {
        const label = labelFor(get(), symbolCode).trim();
        await situation.actions.add({ symbolCode, label, lat, lon, rotationDeg });
        set({ sign: null, ...(label && { label: nextLabel(label), counting: symbolCode }) });
      },

      addVertex({ lat, lon }) {
        const { draft, mode } = get();
        set({ draft: { kind: mode, points: [...draft.points, { lat, lon }], undone: [] } });
        if (canRedoSaved()) situation.actions.forgetRedo();
      },
      dropDraft() {
        const { draft, discards } = get();
        const { incidentId, history } = situation.getState();
        const discard = { draft, incidentId, after: history.undo.at(-1) };
        if (draft.points.length > 0) set({ draft: NO_DRAFT, discards: [...discards, discard] });
      },
      async finish() {
        const { draft } = get();
        if (!canFinish(draft)) return;
        set({ draft: NO_DRAFT });
        try {
          await store.actions.draw(draft.kind, draft.points);
        } catch (error) {
          set({ draft });
          throw error;
        }
      },

      async undo() {
        const { kind, points, undone } = get().draft;
        if (points.length === 0) return undoWhole();
        set({ draft: { kind, points: points.slice(0, -1), undone: [points.at(-1), ...undone] } });
      },
      async redo() {
        const { kind, points, undone } = get().draft;
        if (undone.length === 0 || canRedoSaved()) return situation.actions.redo();
        set({
          mode: kind,
          draft: { kind, points: [...points, undone[0]], undone: undone.slice(1) },
        });
      },
    }),
  );

  const takeUp = (draft) =>
    store.setState(({ mode }) => ({ draft, mode: draft.points.length > 0 ? draft.kind : mode }));

  function undoWhole() {
    const discard = lastDiscard(store.getState(), situation.getState());
    if (!discard) return situation.actions.undo();
    store.setState(({ discards }) => ({ discards: discards.filter((one) => one !== discard) }));
    takeUp(discard.draft);
  }

  const resume = (incidentId) => takeUp(prefs.get('unfinishedShapes')[incidentId] ?? NO_DRAFT);

  /** A draft leaves the device with its incident. */
  function storeDraft({ draft }) {
    const [{ incidentId }, kept] = [situation.getState(), prefs.get('unfinishedShapes')];
    if (draft === (kept[incidentId] ?? NO_DRAFT)) return;
    const isWanted = (one, id) =>
      one !== NO_DRAFT && (!records.getState().complete || records.actions.find('incidents', id));
    prefs.set('unfinishedShapes', pickBy({ ...kept, [incidentId]: draft }, isWanted));
  }

  resume(situation.getState().incidentId);
  untilAborted(
    signal,
    onChange(store, ['draft'], storeDraft),
    situation.subscribe(({ incidentId, items }, before) => {
      if (incidentId !== before.incidentId) {
        resume(incidentId);
        store.setState({ sign: null });
      }
      const { selectedId } = store.getState();
      if (selectedId && !items.some(({ id }) => id === selectedId))
        store.setState({ selectedId: null });
    }),
  );
  return store;
}

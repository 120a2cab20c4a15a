import { DANGER_INK } from '../../../domain/situation/inks.js';
import { circleAround, geometryFor, leastVertices } from '../../../domain/situation/shapes.js';
import { nextLabel } from '../../../domain/situation/signs.js';
import { untilAborted } from '../../services/lifetime.js';
import { createStore } from '../store.js';

const NO_DRAFT = { kind: 'line', points: [], undone: [] };

export const canFinish = ({ kind, points }) => points.length >= leastVertices(kind);

/**
 * What the commander has in hand: pen, colour, sign and label, the selected item, and the shape
 * being tapped out. That draft waits, also behind another tool or incident, until it is finished.
 */
export function createDraftingStore({ situation, signal }) {
  const drafts = new Map();
  const canRedoSaved = () => situation.getState().history.redo.length > 0;

  const store = createStore(
    {
      mode: 'line',
      color: DANGER_INK.day,
      radiusM: 100,
      sign: null,
      label: '',
      selectedId: null,
      draft: NO_DRAFT,
    },
    (set, get) => ({
      choose: (choices) => set(choices),
      setMode: (mode) =>
        set(({ draft }) => ({
          mode,
          draft: draft.points.length > 0 ? { ...draft, kind: mode } : NO_DRAFT,
        })),

      draw: (kind, points, text) =>
        situation.actions.add({
          kind,
          geometry: geometryFor(kind, points),
          color: get().color,
          text,
        }),
      drawCircle: (center) =>
        situation.actions.add({
          kind: 'polygon',
          color: DANGER_INK.day,
          ...circleAround(center, get().radiusM),
        }),
      async place(symbolCode, { lat, lon }, rotationDeg = 0) {
        const label = get().label.trim();
        await situation.actions.add({ symbolCode, label, lat, lon, rotationDeg });
        set({ sign: null, label: nextLabel(label) });
      },

      addVertex({ lat, lon }) {
        const { draft, mode } = get();
        set({ draft: { kind: mode, points: [...draft.points, { lat, lon }], undone: [] } });
        if (canRedoSaved()) situation.actions.forgetRedo();
      },
      /** Gives the draft up. Redo brings its points back. */
      dropDraft() {
        const { kind, points, undone } = get().draft;
        set({ draft: { kind, points: [], undone: [...points, ...undone] } });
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
        if (points.length === 0) return situation.actions.undo();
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

  untilAborted(
    signal,
    situation.subscribe(({ incidentId, items }, before) => {
      const { selectedId } = store.getState();
      if (selectedId && !items.some(({ id }) => id === selectedId))
        store.setState({ selectedId: null });
      if (incidentId === before.incidentId) return;
      const { draft: left, mode } = store.getState();
      drafts.set(before.incidentId, left);
      const draft = drafts.get(incidentId) ?? NO_DRAFT;
      store.setState({ draft, sign: null, mode: draft.points.length > 0 ? draft.kind : mode });
    }),
  );
  return store;
}

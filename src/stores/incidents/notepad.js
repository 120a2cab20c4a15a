import { createStore } from 'zustand/vanilla';

/** The log note being typed for each incident. It is still there after a look at the map. */
export const createNotepadStore = ({ records }) =>
  createStore((set, get) => ({
    drafts: {},
    type: (incidentId, text) => set({ drafts: { ...get().drafts, [incidentId]: text } }),
    async add(incidentId) {
      const { drafts, type } = get();
      type(incidentId, '');
      try {
        await records.getState().save('notes', { incidentId, text: drafts[incidentId] });
      } catch (error) {
        type(incidentId, drafts[incidentId]);
        throw error;
      }
    },
  }));

import { createStore } from '../store.js';

/** The log note being typed for each incident. It is still there after a look at the map. */
export const createNotepadStore = ({ records }) =>
  createStore({ drafts: {} }, (set, get) => {
    const type = (incidentId, text) => set({ drafts: { ...get().drafts, [incidentId]: text } });

    async function add(incidentId) {
      const text = get().drafts[incidentId];
      type(incidentId, '');
      try {
        await records.actions.save('notes', { incidentId, text });
      } catch (error) {
        type(incidentId, text);
        throw error;
      }
    }

    return { type, add };
  });

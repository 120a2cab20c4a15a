import { createStore } from '../store.js';

/** The answer to the map's offer to get ready. A device that is not ready asks at each start. */
export const createReadyPrompt = () =>
  createStore({ answer: null }, (set) => ({ setAnswer: (answer) => set({ answer }) }));

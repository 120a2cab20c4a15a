import { createStore } from 'zustand/vanilla';
import { createRegionsStore } from './regions.js';

/** The answer to the map's offer to get ready. A device that is not ready asks at each start. */
const createReadyPrompt = () =>
  createStore((set) => ({ answer: null, setAnswer: (answer) => set({ answer }) }));

export const createRegionStores = (services) => ({
  regions: createRegionsStore(services),
  readyPrompt: createReadyPrompt(),
});

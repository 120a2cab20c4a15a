import { createStore } from './store.js';

/** `online` means that our backend answered the last request. */
export const createConnection = ({ log }) =>
  createStore({ online: false }, (set, get) => ({
    report(online) {
      if (online === get().online) return;
      log.info(online ? 'connected to the server' : 'lost the connection to the server');
      set({ online });
    },
  }));

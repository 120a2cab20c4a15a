import { createStore } from './store.js';

/**
 * `online` means that our backend answered the last request, and `untrusted` that the device
 * refused its certificate.
 */
export const createConnection = ({ log }) =>
  createStore({ online: false, untrusted: false }, (set, get) => ({
    report(online, untrusted = false) {
      const before = get();
      if (online === before.online && untrusted === before.untrusted) return;
      if (untrusted) log.info("the server's certificate is not trusted");
      else log.info(online ? 'connected to the server' : 'lost the connection to the server');
      set({ online, untrusted });
    },
  }));

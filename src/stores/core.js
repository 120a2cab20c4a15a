import { createStore } from 'zustand/vanilla';
import { createBackendClient } from '../services/backendClient.js';
import { createLog } from '../services/log.js';
import { createActions } from './session/actions.js';
import { createTransitions, NOBODY } from './session/transitions.js';
import { watchSession } from './session/watch.js';
import { createSettings } from './settings.js';

/** `online` means that our backend answered the last request. */
const createConnection = (log) =>
  createStore((set, get) => ({
    online: false,
    report(online) {
      if (online === get().online) return;
      log.info(online ? 'connected to the server' : 'lost the connection to the server');
      set({ online });
    },
  }));

/**
 * The services that exist whoever is signed in. While an account is open, `session` holds its own
 * services as `account`, completed by `withAreaStores`.
 */
export function createCore(device, withAreaStores) {
  const log = createLog(device);
  const connection = createConnection(log);
  const core = {
    device,
    log,
    connection,
    api: createBackendClient({ device, onReach: connection.getState().report }),
    settings: createSettings({ device, log }),
    session: createStore(() => ({ ...NOBODY, status: 'starting', notice: null, login: '' })),
  };
  let running;
  const transitions = createTransitions(core, withAreaStores);
  core.session.setState(createActions(core, transitions, () => running.signal));

  return {
    ...core,
    start() {
      const run = (running = new AbortController());
      watchSession(core, transitions, run.signal);
      return () => run.abort();
    },
  };
}

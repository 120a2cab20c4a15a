import { createStore } from '../store.js';
import { createActions } from './actions.js';
import { createTransitions, NOBODY } from './transitions.js';
import { watchSession } from './watch.js';

/** Who is signed in. `start()` restores the stored session, and returns the function that stops it. */
export function createSession({ device, log, connection, settings, openAccount }) {
  let running;
  const getSignal = () => running.signal;
  const session = createStore({ ...NOBODY, status: 'starting', notice: null, login: '' });
  const transitions = createTransitions({ device, log, settings, session, openAccount });
  session.actions = createActions({
    device,
    log,
    settings,
    onReach: connection.actions.report,
    session,
    transitions,
    getSignal,
  });

  function start() {
    const run = (running = new AbortController());
    watchSession({ device, log, settings, session, transitions, signal: run.signal });
    return () => run.abort();
  }

  return { session, start };
}

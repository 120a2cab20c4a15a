import { every, untilAborted } from '../../services/lifetime.js';
import { endOf, OFFLINE_MS, spend } from '../../services/session/allowance.js';
import { removeSecrets, unfinishedWipe } from '../../services/session/wipe.js';
import { onChange } from '../store.js';

const TICK_MS = 60_000;
const CHECK_AFTER_MS = 15 * TICK_MS;

/** Restores the stored session, then checks, locks and ends it as time passes. */
export function watchSession({ device, log, settings, session, transitions, signal }) {
  const { stored, credentials, lock, inTurn } = transitions;
  const { check } = session.actions;

  function spendTime() {
    const allowance = spend(stored.get().allowance, device.clock.now());
    stored.change({ allowance });
    session.setState({ unlockUntil: endOf(allowance) });
    return allowance.leftMs;
  }
  const isRunning = () => stored.get() && session.getState().account;
  const endIfOverdue = () =>
    inTurn(() => isRunning() && spendTime() <= 0 && transitions.end('offline_too_long'));

  async function reasonToEnd() {
    if (stored.get().ended) return stored.get().ended;
    if (spendTime() <= 0) return 'offline_too_long';
    // An iOS backup carries the files to another phone, but not the token.
    const hasToken = await credentials.token().then(Boolean, () => true);
    return hasToken ? null : 'session_ended';
  }

  async function restore() {
    await log.load();
    await settings.actions.load();
    const order = await unfinishedWipe(device);
    if (order) return transitions.erase(order);
    if (!(await stored.load())) {
      // On iOS the keychain outlives an uninstall.
      await removeSecrets(device);
      session.setState({ status: 'signedOut' });
      return void check();
    }
    const ended = await reasonToEnd();
    if (signal.aborted) return;
    if (ended) await transitions.end(ended);
    else await transitions.open(lock.locksAtStart() ? 'locked' : 'open');
    check();
  }

  async function tick() {
    if (!isRunning()) return check();
    lock.storeHolding();
    if (spendTime() < OFFLINE_MS - CHECK_AFTER_MS) await check();
    // A crew with a route or an incident open is not signed out by the offline limit.
    if (!lock.isHeld()) await endIfOverdue();
  }

  function onAppState(active) {
    if (!active) {
      lock.noteBackground();
      if (isRunning()) spendTime();
      return;
    }
    if (lock.locksOnReturn() && isRunning()) session.setState({ status: 'locked' });
    endIfOverdue();
    check();
  }

  inTurn(restore).catch((error) => {
    log.error('could not open the stored account', error);
    session.setState({ status: 'signedOut' });
  });
  untilAborted(
    signal,
    every(TICK_MS, tick),
    onChange(session, ['status'], () => lock.isHeld() && lock.storeHolding()),
    device.appState.subscribe(onAppState),
    device.network.subscribe((connected) => connected && check()),
    transitions.close,
    () => inTurn(transitions.close),
  );
}

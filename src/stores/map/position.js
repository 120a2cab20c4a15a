import { every, untilAborted } from '../../services/lifetime.js';
import { createStore } from '../store.js';

const FIX_HOLDS_MS = 30_000;
const LOST_AFTER_MS = 15_000;
const CHECK_EVERY_MS = 1000;

/** Why no position can come: 'denied', 'approximate', 'off' or 'noPlayServices'. Else null. */
export const hindranceOf = ({ permission, trouble }) =>
  ['denied', 'approximate'].includes(permission) ? permission : trouble;

/** Whether the device's settings have a switch for a hindrance. */
export const isSetting = (hindrance) => hindrance !== 'noPlayServices';

/**
 * Where the device is, and whether the signal is `lost`. It watches while the app has the
 * permission, and is in front or held in the background.
 */
export function createPositionStore({ device, log, signal }) {
  let stopWatching = null;
  let fixAt = 0;
  let background = null;

  const fixAgeMs = () => Math.abs(device.clock.now() - fixAt);

  function onFix(fix) {
    fixAt = device.clock.now();
    store.setState({ fix, lost: false, trouble: null });
  }

  function onTrouble(trouble) {
    if (trouble === store.getState().trouble) return;
    store.setState({ trouble });
    // One that was begun while location was off has never started.
    if (!trouble) watchInBackground();
  }

  function checkSignal() {
    const { fix, lost } = store.getState();
    if (fix && !lost && fixAgeMs() > LOST_AFTER_MS) store.setState({ lost: true });
  }

  // This starts afresh on each return to the front, because a start from behind is refused.
  function watchInBackground() {
    if (!background) return;
    background.stop?.();
    const unlessInFront = (fix) => stopWatching || onFix(fix);
    const granted = store.getState().permission === 'granted';
    background.stop = granted
      ? device.location.watchInBackground(unlessInFront, background.notice)
      : null;
  }

  function pause() {
    stopWatching?.();
    stopWatching = null;
  }

  async function applyPermission(answer) {
    try {
      const permission = await answer;
      if (signal.aborted) return permission;
      store.setState({ permission });
      watchInBackground();
      if (permission === 'granted') {
        stopWatching ??= device.location.watch(onFix, onTrouble);
      } else {
        pause();
        store.setState({ fix: null });
      }
    } catch (error) {
      log.error('location failed', error);
    }
    return store.getState().permission;
  }

  const unknown = { permission: 'undetermined', trouble: null, fix: null, lost: false };
  const store = createStore(unknown, () => ({
    request: () => applyPermission(device.location.request()),
    /** Keeps positions coming behind another app, under the system's `notice`. Returns the release. */
    holdInBackground(notice) {
      background = { notice };
      watchInBackground();
      return () => {
        background.stop?.();
        background = null;
      };
    },
  }));

  // Meanwhile the device may have moved, or lost the permission in the system's settings.
  function resume() {
    checkSignal();
    if (fixAgeMs() > FIX_HOLDS_MS) store.setState({ fix: null });
    applyPermission(device.location.permission());
  }

  const stopListening = device.appState.subscribe((active) => (active ? resume() : pause()));
  untilAborted(signal, stopListening, pause, every(CHECK_EVERY_MS, checkSignal));
  applyPermission(device.location.permission()).then((permission) => {
    if (permission === 'undetermined' && !signal.aborted) store.actions.request();
  });
  return store;
}

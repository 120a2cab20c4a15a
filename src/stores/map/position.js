import { untilAborted } from '../../services/lifetime.js';
import { createStore } from '../store.js';

const FIX_HOLDS_MS = 30_000;

/** Where the device is. It watches only while the app is in front and has the permission. */
export function createPositionStore({ device, log, signal }) {
  let stopWatching = null;
  let fixAt = 0;

  function onFix(fix) {
    fixAt = device.clock.now();
    store.setState({ fix });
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
      if (permission === 'granted') {
        stopWatching ??= device.location.watch(onFix);
      } else {
        pause();
        store.setState({ fix: null });
      }
    } catch (error) {
      log.error('location failed', error);
    }
    return store.getState().permission;
  }

  const store = createStore({ permission: 'undetermined', fix: null }, () => ({
    request: () => applyPermission(device.location.request()),
  }));

  // Meanwhile the device may have moved, or lost the permission in the system's settings.
  function resume() {
    if (Math.abs(device.clock.now() - fixAt) > FIX_HOLDS_MS) store.setState({ fix: null });
    applyPermission(device.location.permission());
  }

  const stopListening = device.appState.subscribe((active) => (active ? resume() : pause()));
  untilAborted(signal, stopListening, pause);
  applyPermission(device.location.permission()).then((permission) => {
    if (permission === 'undetermined' && !signal.aborted) store.actions.request();
  });
  return store;
}

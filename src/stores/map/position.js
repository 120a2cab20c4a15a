import { createStore } from 'zustand/vanilla';
import { untilAborted } from '../../services/lifetime.js';

/** Where the device is. It watches only while the app is in front and has the permission. */
export function createPositionStore({ device, log, signal }) {
  let stopWatching = null;

  function pause() {
    stopWatching?.();
    stopWatching = null;
  }

  async function settle(answer) {
    try {
      const permission = await answer;
      if (signal.aborted) return permission;
      store.setState({ permission });
      if (permission === 'granted') {
        stopWatching ??= device.location.watch((fix) => store.setState({ fix }));
      } else {
        pause();
        store.setState({ fix: null });
      }
    } catch (error) {
      log.error('location failed', error);
    }
    return store.getState().permission;
  }

  const store = createStore(() => ({
    permission: 'undetermined',
    fix: null,
    request: () => settle(device.location.request()),
  }));

  // The permission may have been changed in the system's settings meanwhile.
  const stopListening = device.appState.subscribe((active) =>
    active ? settle(device.location.permission()) : pause(),
  );
  untilAborted(signal, stopListening, pause);
  settle(device.location.permission()).then((permission) => {
    if (permission === 'undetermined' && !signal.aborted) store.getState().request();
  });
  return store;
}

import { createHoldSwitch, untilAborted } from '../../services/lifetime.js';
import { createStore, onChange } from '../store.js';

export const REST_AFTER_MS = 2 * 60_000;

/**
 * "On duty" keeps the screen on, because only an app in front stays connected. It is `resting`, and
 * dimmed, once nobody has touched it for a while and there is no alarm, incident or drive.
 */
export function createDutyStore({ device, signal, settings, alarms, incident, guidance }) {
  const stayAwake = createHoldSwitch(() => device.keepAwake.hold());
  const stayDim = createHoldSwitch(() => device.brightness.dim());
  let inFront = true;
  let timer;

  function rest(resting) {
    stayDim(resting);
    if (resting !== store.getState().resting) store.setState({ resting });
  }

  function wake() {
    const onDuty = settings.getState().onDuty && !signal.aborted;
    const busy =
      alarms.getState().waiting.length > 0 ||
      incident.getState().active ||
      guidance.getState().status !== 'idle';
    clearTimeout(timer);
    stayAwake(onDuty);
    rest(false);
    if (onDuty && inFront && !busy) timer = setTimeout(() => rest(true), REST_AFTER_MS);
  }

  const store = createStore({ resting: false }, () => ({ wake }));
  wake();
  untilAborted(
    signal,
    onChange(settings, ['onDuty'], wake),
    alarms.subscribe((now, before) => now.waiting.length !== before.waiting.length && wake()),
    onChange(incident, ['active'], wake),
    onChange(guidance, ['status'], wake),
    // On iOS the brightness is the whole device's, so it is given back on leaving the app.
    device.appState.subscribe((active) => {
      inFront = active;
      wake();
    }),
    wake,
  );
  return store;
}

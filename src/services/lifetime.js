import { Problem } from '../../domain/Problem.js';

const stopsOf = new WeakMap();

/** Calls each of `stops` when `signal` aborts. An account's many holders share one listener. */
export function untilAborted(signal, ...stops) {
  if (signal.aborted) return stops.forEach((stop) => stop());
  if (!stopsOf.has(signal)) {
    stopsOf.set(signal, new Set());
    signal.addEventListener('abort', () => stopsOf.get(signal).forEach((stop) => stop()));
  }
  stops.forEach((stop) => stopsOf.get(signal).add(stop));
}

/** Calls `work` at intervals, until the returned function is called. */
export function every(ms, work) {
  const timer = setInterval(work, ms);
  return () => clearInterval(timer);
}

/** Gives the function that takes or gives up a hold. `take` returns its release. */
export function createHoldSwitch(take) {
  let release = null;
  return (wanted) => {
    if (wanted === Boolean(release)) return;
    release?.();
    release = wanted ? take() : null;
  };
}

export function refuseIfAborted(signal) {
  if (signal?.aborted) throw new Problem('cancelled');
}

/** A signal that aborts with any of `signals`, or when the time last given to `allow` runs out. */
export function createDeadline(signals) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer;
  signals.forEach((signal) => untilAborted(signal, abort));
  return {
    signal: controller.signal,
    allow(ms) {
      clearTimeout(timer);
      timer = setTimeout(abort, ms);
    },
    end() {
      clearTimeout(timer);
      signals.forEach((signal) => stopsOf.get(signal)?.delete(abort));
    },
  };
}

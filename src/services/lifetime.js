import { Problem } from '../../domain/Problem.js';

/** Calls each of `stops` when `signal` aborts. */
export function untilAborted(signal, ...stops) {
  const stopAll = () => stops.forEach((stop) => stop());
  if (signal.aborted) stopAll();
  else signal.addEventListener('abort', stopAll, { once: true });
}

export function refuseIfAborted(signal) {
  if (signal?.aborted) throw new Problem('cancelled');
}

/** A signal that aborts with any of `signals`, or when the time last given to `allow` runs out. */
export function createDeadline(signals) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer;
  signals.forEach((signal) => signal.addEventListener('abort', abort));
  return {
    signal: controller.signal,
    allow(ms) {
      clearTimeout(timer);
      timer = setTimeout(abort, ms);
    },
    end() {
      clearTimeout(timer);
      signals.forEach((signal) => signal.removeEventListener('abort', abort));
    },
  };
}

export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Lets the screen draw and take touches in the middle of long work. */
export const breathe = () => pause(0);

/** Runs `work` once at a time. Calls made during a run share the one run that follows it. */
export function coalesce(work) {
  let previous = Promise.resolve();
  let next = null;
  const begin = () => {
    next = null;
    return work();
  };
  return () => {
    next ??= previous = previous.then(begin, begin);
    return next;
  };
}

// Each pause costs up to a frame, so shorter slices would leave the work mostly waiting.
const SLICE_MS = 24;

/** Returns a function to await in a long loop. It breathes once a slice of time has been used. */
export function createPacer() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < SLICE_MS) return;
    await breathe();
    since = performance.now();
  };
}

/** After `restMs`, runs a generator a step at a time, until the returned function is called. */
export function runWhenRested(steps, restMs) {
  const step = () => steps.next().done || (timer = setTimeout(step));
  let timer = setTimeout(step, restMs);
  return () => clearTimeout(timer);
}

const STEP_ITEMS = 8000;

/** Returns a Map of `items` by their keys, and yields now and then on the way. */
export function* groupInSteps(items, keyOf) {
  const groups = new Map();
  for (let at = 0; at < items.length; at++) {
    const key = keyOf(items[at]);
    if (!groups.get(key)?.push(items[at])) groups.set(key, [items[at]]);
    if ((at + 1) % STEP_ITEMS === 0) yield;
  }
  return groups;
}

/**
 * Tests tap faster than any hand. Gives the function that runs the app's timer of `pauseMs` at once,
 * so that the next tap is a deliberate one and no test waits. It also runs as a page's own script.
 */
export function skippablePause(pauseMs) {
  const { setTimeout: start, clearTimeout: stop } = globalThis;
  let skip;
  globalThis.setTimeout = Object.assign((run, ms, ...rest) => {
    const timer = start(run, ms, ...rest);
    if (ms === pauseMs)
      skip = () => {
        stop(timer);
        run();
      };
    return timer;
  }, start);
  return () => skip?.();
}

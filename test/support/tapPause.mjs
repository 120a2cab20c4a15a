/**
 * Tests tap faster than any hand. Gives the function that runs the app's timers of `pauseMs` at once,
 * so that the next tap is a deliberate one and no test waits. It also runs as a page's own script.
 */
export function skippablePause(pauseMs) {
  const { setTimeout: start, clearTimeout: stop } = globalThis;
  // Other timers may be as long by chance, as the camera's is on iOS.
  const waiting = new Map();
  globalThis.setTimeout = Object.assign((run, ms, ...rest) => {
    if (ms !== pauseMs) return start(run, ms, ...rest);
    const timer = start(finish, ms);
    function finish() {
      globalThis.clearTimeout(timer);
      run(...rest);
    }
    waiting.set(timer, finish);
    return timer;
  }, start);
  globalThis.clearTimeout = Object.assign((timer) => {
    waiting.delete(timer);
    stop(timer);
  }, stop);
  return () => [...waiting.values()].forEach((finish) => finish());
}

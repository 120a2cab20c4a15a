import random from 'lodash/random.js';

const FIRST_MS = 1000;
const LONGEST_MS = 15_000;

/** Waits longer after each failure, by a random share, so that devices do not all return at once. */
export function createRetryTimer(retry, longestMs = LONGEST_MS) {
  let failures = 0;
  let timer;
  return {
    failed() {
      clearTimeout(timer);
      timer = setTimeout(retry, Math.min(FIRST_MS * 2 ** failures++, longestMs) * random(0.5, 1));
    },
    clear() {
      clearTimeout(timer);
      failures = 0;
    },
  };
}

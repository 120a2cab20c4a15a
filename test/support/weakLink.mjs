import { gzipSync } from 'node:zlib';
import FakeTimers from '@sinonjs/fake-timers';
import { createWeakLink } from '../../dev/standins/weakLink.js';

const FAKED = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'];
const PACKED_FROM_BYTES = 1024;
const PATIENCE_MS = 3600_000;
// Time must pass with no timer set too, or a wait for nothing would never run out of patience.
const IDLE_STEP_MS = 10;

/** The backend compresses JSON in the same way. */
const packedSize = (bytes, { headers }) =>
  bytes.length >= PACKED_FROM_BYTES && headers.get('Content-Type')?.includes('json')
    ? gzipSync(bytes, { level: 3 }).length
    : bytes.length;

/**
 * Throttles a fake device's `network` to `kbit` a second, with a `roundTripMs` of 600 unless given.
 * `dropAfterMs()` gives the time to each next drop. Sockets that are open already stay fast.
 * Returns `{ moved: { up, down }, drop(), mend() }`. It runs on real and on virtual time.
 */
export function weakenLink(network, { dropAfterMs, ...speed }) {
  const { fetch, openSocket } = network;
  const link = createWeakLink({ fetch, openSocket }, { packedSize, ...speed });
  Object.assign(network, { fetch: link.fetch, openSocket: link.openSocket });
  let timer;
  function planDrop() {
    timer = setTimeout(() => {
      link.drop();
      planDrop();
    }, dropAfterMs());
  }
  if (dropAfterMs) planDrop();
  return {
    moved: link.moved,
    drop: link.drop,
    mend() {
      clearTimeout(timer);
      Object.assign(network, { fetch, openSocket });
      link.drop();
    },
  };
}

/**
 * Stops the clocks and timers until the test `t` ends. Time then passes only inside `until`, `run`
 * and `pass`, and costs nothing. It does not wait for real I/O, so use the in-memory backend.
 */
export function virtualTime(t, now = Date.now()) {
  const clock = FakeTimers.install({ now, toFake: FAKED, shouldClearNativeTimers: true });
  t.after(() => clock.uninstall());

  /** Resolves to the milliseconds that passed before `check()` held. */
  async function until(check, patienceMs = PATIENCE_MS) {
    const from = clock.now;
    for (;;) {
      await new Promise(setImmediate);
      if (check()) return clock.now - from;
      if (clock.now - from > patienceMs) throw new Error(`Never came true: ${check}`);
      if (clock.countTimers() > 0) clock.next();
      else clock.tick(IDLE_STEP_MS);
    }
  }

  return {
    until,
    pass: (ms) => clock.tickAsync(ms),
    /** Lets time pass until `promise` settles, and gives its result. */
    async run(promise) {
      let settled = false;
      Promise.allSettled([promise]).then(() => (settled = true));
      await until(() => settled);
      return promise;
    },
  };
}

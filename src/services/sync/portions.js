import clamp from 'lodash/clamp.js';

// A break costs what is under way, and each request costs its headers and a round trip.
const TARGET_MS = 3000;
const MOST_GROWTH = 16;
// A vehicle may have left the station's network since the link was last measured.
const FORGET_AFTER_MS = 1000;
const SLOWDOWN_ALLOWED = 3;

/** Sizes a run of requests so that each takes about three seconds of the link as it is now. */
export function createPortions({ least, first, most }) {
  let size = first;
  let measuredAt = -Infinity;

  return {
    next() {
      if (performance.now() - measuredAt > FORGET_AFTER_MS) size = Math.min(size, first);
      return Math.round(size);
    },

    /** The time after which `bytes` that are still not through are taken to be stuck. */
    patienceFor: (bytes) => (SLOWDOWN_ALLOWED * TARGET_MS * bytes) / size,

    /** Runs `request(onMoved)`, which reports how many bytes it has moved, and learns from it. */
    async measure(request) {
      const began = performance.now();
      let moved = 0;
      const result = await request((bytes) => (moved = bytes)).catch((error) => {
        if (error.code === 'offline') size = clamp(size / 2, least, first);
        throw error;
      });
      measuredAt = performance.now();
      const fitting = (moved * TARGET_MS) / Math.max(measuredAt - began, 1);
      // A request that was far from full shows the round trip, not the speed.
      if (moved >= size / 2) size = clamp(fitting, least, Math.min(most, size * MOST_GROWTH));
      return result;
    },
  };
}

const OFFLINE_DAYS = 30;
export const OFFLINE_MS = OFFLINE_DAYS * 24 * 3600 * 1000;

/** The time that a device may be used without the server, counted from a good check at `now`. */
export const freshAllowance = (now) => ({ leftMs: OFFLINE_MS, seenAt: now });

/** Only forward steps of the clock count, so turning it back gains no time. */
export const spend = ({ leftMs, seenAt }, now) => ({
  leftMs: leftMs - Math.max(0, now - seenAt),
  seenAt: now,
});

export const endOf = ({ leftMs, seenAt }) => seenAt + leftMs;

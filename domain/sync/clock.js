// A smaller difference may be the time that the request spent on its way.
const LEAST_SKEW_MS = 10_000;
const MOST_AHEAD_MS = 5 * 60_000;

/**
 * Returns a function that turns a time on the sender's clock into one on the server's. `sentAt`,
 * if given, is what the sender's clock showed at `nowMs`.
 */
export function serverTimeOf({ sentAt, nowMs }) {
  const skewMs = sentAt ? nowMs - Date.parse(sentAt) : 0;
  const shiftMs = Math.abs(skewMs) < LEAST_SKEW_MS ? 0 : skewMs;
  const latestMs = nowMs + (sentAt ? LEAST_SKEW_MS : MOST_AHEAD_MS);

  return (time) => {
    const ms = time ? Date.parse(time) + shiftMs : nowMs;
    return new Date(ms > latestMs ? nowMs : Math.max(ms, 0)).toISOString();
  };
}

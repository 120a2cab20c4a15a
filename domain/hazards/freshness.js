export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const REFRESH_MS = {
  weather: 10 * MINUTE_MS,
  radar: 10 * MINUTE_MS,
  gauges: 15 * MINUTE_MS,
};

export const RADAR_SPAN_MS = 2 * HOUR_MS;
export const LEVELS_SPAN_MS = 48 * HOUR_MS;

/** How far ahead of ours another clock may be before its readings count as forecasts. */
export const CLOCK_SLACK_MS = 5 * MINUTE_MS;

const STALE_MS = { weather: HOUR_MS, radar: HOUR_MS, plume: HOUR_MS, gauges: 2 * HOUR_MS };

/** Data from far in the future is stale too: the clock is wrong, so its age is unknown. */
export const isStale = (layer, when, now) => Math.abs(now - new Date(when)) > STALE_MS[layer];

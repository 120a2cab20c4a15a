import { sunHeightDeg } from '../daylight.js';
import { HOUR_MS } from './freshness.js';

const OVERCAST_PERCENT = 95;
const CLOUDY_PERCENT = 50;

// Pasquill's table. Where it gives two classes, this takes the more stable, whose plume is longer.
const BY_WIND = [
  { belowMs: 2, bySun: 'ABB', cloudyNight: 'E', clearNight: 'F' },
  { belowMs: 3, bySun: 'BBC', cloudyNight: 'E', clearNight: 'F' },
  { belowMs: 5, bySun: 'BCC', cloudyNight: 'D', clearNight: 'E' },
  { belowMs: Infinity, bySun: 'CDD', cloudyNight: 'D', clearNight: 'D' },
];
const SUNS = [
  { sky: 'strongSun', fromDeg: 60 },
  { sky: 'moderateSun', fromDeg: 35 },
  { sky: 'slightSun', fromDeg: 15 },
];

/** Gives `{ stability, sky }`. With unknown cloud cover it takes the case with the longer plume. */
export function suggestStability({ lat, lon, now, windSpeedMs, cloudPercent }) {
  const sunDeg = (hours) => sunHeightDeg(now + hours * HOUR_MS, { lat, lon });
  const darkWithin = (hours) => Math.min(sunDeg(-hours), sunDeg(0), sunDeg(hours)) < 0;
  const row = BY_WIND.find(({ belowMs }) => windSpeedMs < belowMs);

  if (cloudPercent >= OVERCAST_PERCENT) return { stability: 'D', sky: 'overcast' };
  // Night includes the first and the last hour of daylight.
  if (darkWithin(1)) {
    const sky = cloudPercent > CLOUDY_PERCENT ? 'cloudyNight' : 'clearNight';
    return { stability: row[sky], sky: cloudPercent == null ? 'night' : sky };
  }
  if (cloudPercent == null) return { stability: 'D', sky: 'day' };
  const height = SUNS.findIndex(({ fromDeg }) => sunDeg(0) >= fromDeg);
  if (height < 0 || darkWithin(2)) return { stability: 'D', sky: 'lowSun' };
  const strength = Math.min(height + (cloudPercent > CLOUDY_PERCENT ? 1 : 0), SUNS.length - 1);
  return { stability: row.bySun[strength], sky: SUNS[strength].sky };
}

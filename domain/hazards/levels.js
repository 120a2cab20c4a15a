import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { FOOT_M, INCH_CM } from '../units.js';
import { HOUR_MS, MINUTE_MS } from './freshness.js';

// A gauge's `levels` are `[time in ms, cm]`, oldest first.

export const CM_PER_UNIT = { mm: 0.1, cm: 1, m: 100, in: INCH_CM, ft: FOOT_M * 100 };

// Loggers write a row of nines where they have no value. 999 cm and 9.99 m are real floods.
export const isNoValue = (level) => /^((-9{3,}|9{4,})([.,][09]+)?|(-99|999)[.,]9+0*)$/.test(level);

// Gauges read to the centimetre, so one step in an hour may be no change at all.
const STEADY_CM_PER_HOUR = 1.5;
const TREND_SPAN_MS = { least: 10 * MINUTE_MS, most: 3 * HOUR_MS };
const LONGEST_STEP_MS = 3 * HOUR_MS;

/** Over about the last hour; null when there is no earlier reading to compare with. */
export function trendOf(levels) {
  const [now, level] = levels.at(-1);
  const earlier = minBy(
    levels.filter(([at]) => now - at >= TREND_SPAN_MS.least && now - at <= TREND_SPAN_MS.most),
    ([at]) => Math.abs(now - at - HOUR_MS),
  );
  if (!earlier) return null;
  const change = (level - earlier[1]) / Math.max(1, (now - earlier[0]) / HOUR_MS);
  if (Math.abs(change) < STEADY_CM_PER_HOUR) return 'steady';
  return change > 0 ? 'rising' : 'falling';
}

/** Splits `levels` wherever readings are missing, judged by the gauge's usual step. */
export function unbrokenRuns(levels) {
  const steps = levels.slice(1).map(([at], before) => at - levels[before][0]);
  const usual = sortBy(steps)[Math.floor((steps.length - 1) / 2)];
  const longest = Math.min(usual * 2.5, LONGEST_STEP_MS);
  const runs = [];
  levels.forEach((reading, at) => {
    if (at === 0 || steps[at - 1] > longest) runs.push([]);
    runs.at(-1).push(reading);
  });
  return runs;
}

/** From predicted `extremes` (`{ time, high }`, in order). */
export function nextTides(extremes, now) {
  const next = (high) =>
    extremes.find((tide) => tide.high === high && new Date(tide.time) > now)?.time ?? null;
  return { nextHigh: next(true), nextLow: next(false) };
}

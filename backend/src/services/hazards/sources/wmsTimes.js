import { milliseconds } from 'date-fns/milliseconds';
import sortBy from 'lodash/sortBy.js';
import sortedUniqBy from 'lodash/sortedUniqBy.js';
import { parse as parseDuration } from 'tinyduration';
import { MINUTE_MS, RADAR_SPAN_MS } from '../../../../../domain/hazards/freshness.js';
import { Problem } from '../../../../../domain/Problem.js';

const FRAME_STEP_MS = 5 * MINUTE_MS;

const unreadable = (text) =>
  new Problem('source_unreadable', `The time dimension holds "${text.slice(0, 40)}"`);

function instantOf(text, now) {
  if (/^(current|present|now)$/i.test(text)) return now;
  // WMS times are UTC, but JavaScript reads one without a zone as local.
  const at = Date.parse(/T[\d:.]+$/.test(text) ? `${text}Z` : text);
  if (Number.isNaN(at)) throw unreadable(text);
  return at;
}

function stepOf(period = '0') {
  try {
    const step = period === '0' ? 0 : milliseconds(parseDuration(period));
    // Without a period, any time in the interval may be asked for.
    return step >= 1000 ? step : FRAME_STEP_MS;
  } catch {
    throw unreadable(period);
  }
}

/** An interval may hold millions of steps, so only those from `from` to `until` are made. */
function expand(item, from, until) {
  const [first, last = first, period] = item.split('/').map((part) => part.trim());
  const [start, step] = [instantOf(first, until), stepOf(period)];
  const end = Math.min(instantOf(last, until), until);
  const times = [];
  const skipped = Math.max(0, Math.ceil((from - start) / step));
  for (let at = start + skipped * step; at <= end; at += step) times.push(at);
  return times;
}

/**
 * The times of the last two hours for which a layer has observations, oldest first and at most one
 * in five minutes. What lies after its reference time is a forecast, even once that time has come.
 */
export function observedTimes({ times, referenceTime }, now) {
  const until = Math.min(now, referenceTime ? instantOf(referenceTime, now) : now);
  const all = times
    .split(',')
    .filter((item) => item.trim())
    .flatMap((item) => expand(item, now - RADAR_SPAN_MS, until));
  return sortedUniqBy(sortBy(all), (at) => Math.floor(at / FRAME_STEP_MS));
}

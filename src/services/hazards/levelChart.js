import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import { LEVELS_SPAN_MS } from '../../../domain/hazards/freshness.js';
import { CM_PER_UNIT, unbrokenRuns } from '../../../domain/hazards/levels.js';

// A still river must not look like a flood wave.
const LEAST_SPAN_CM = 20;
const MOST_STEPS = 4;

function roundValues(least, most) {
  const rough = (most - least) / MOST_STEPS;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * [1, 2, 5, 10, 20].find((factor) => factor * power >= rough);
  return range(Math.floor(least / step), Math.ceil(most / step) + 1).map((at) => at * step);
}

/**
 * Lays 48 hours of `levels` out in `box`, with the level axis in `unit`. The chart ends now, so
 * that a gauge's silence shows, unless that would push the last reading off its second half.
 */
export function layOutChart(levels, { now, unit, box: { left, top, right, bottom } }) {
  const [latest] = levels.at(-1);
  const end = Math.max(latest, Math.min(now, latest + LEVELS_SPAN_MS / 2));
  const start = end - LEVELS_SPAN_MS;
  const shown = levels.filter(([at]) => at >= start);

  const heights = shown.map(([, cm]) => cm);
  const [least, most] = [Math.min(...heights), Math.max(...heights)];
  const pad = Math.max(0, LEAST_SPAN_CM - (most - least)) / 2;
  const values = roundValues((least - pad) / CM_PER_UNIT[unit], (most + pad) / CM_PER_UNIT[unit]);

  const xOf = (at) => left + ((at - start) / LEVELS_SPAN_MS) * (right - left);
  const yOf = (value) =>
    bottom - ((value - values[0]) / (values.at(-1) - values[0])) * (bottom - top);
  const runs = unbrokenRuns(shown).map((run) =>
    run.map(([at, cm]) => ({ at, cm, x: xOf(at), y: yOf(cm / CM_PER_UNIT[unit]) })),
  );

  return {
    runs,
    least,
    most,
    levelTicks: values.map((value) => ({ value, y: yOf(value) })),
    timeTicks: eachHourOfInterval({ start, end })
      .filter((hour) => hour >= start && hour.getHours() % 12 === 0)
      .map((hour) => ({ at: hour.getTime(), x: xOf(hour) })),
    /** The reading under a finger at `x`; in a gap, only the time there. */
    readingAt(x, slack) {
      const inside = Math.min(Math.max(x, left), right);
      const run = runs.find(
        (each) => inside >= each[0].x - slack && inside <= each.at(-1).x + slack,
      );
      const at = start + ((inside - left) / (right - left)) * LEVELS_SPAN_MS;
      return minBy(run, (point) => Math.abs(point.x - inside)) ?? { at, x: inside, cm: null };
    },
  };
}

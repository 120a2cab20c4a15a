import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isStale, MINUTE_MS } from './freshness.js';
import { aeglMgM3, GASES, isHeavierThanAir } from './gases.js';
import { nextTides, trendOf, unbrokenRuns } from './levels.js';
import { suggestStability } from './stability.js';

const levels = (...readings) => readings.map(([minutes, cm]) => [minutes * MINUTE_MS, cm]);

test('weather is stale after 60 minutes, and a gauge after 2 hours', () => {
  const after = (layer) => (minutes) => isStale(layer, 0, minutes * MINUTE_MS);
  assert.deepEqual([60, 61, -61].map(after('weather')), [false, true, true]);
  assert.deepEqual([61, 120, 121].map(after('gauges')), [false, false, true]);
});

test('AEGLs turn from ppm into mg/m³, and only ammonia is lighter than air', () => {
  assert.deepEqual(aeglMgM3('chlorine'), [1.45, 5.8, 58]);
  assert.deepEqual(aeglMgM3('ammonia'), [20.9, 111, 766]);
  assert.deepEqual(
    Object.keys(GASES).filter((gas) => !isHeavierThanAir(gas)),
    ['ammonia'],
  );
});

test('the stability class follows wind, cloud and sun', () => {
  const cases = [
    ['06-21T12:00', 1, 0, 'A'],
    ['06-21T12:00', 4, 0, 'B'],
    ['06-21T12:00', 4, 70, 'C'],
    ['06-21T12:00', 8, 0, 'C'],
    ['06-21T12:00', 1, 100, 'D'],
    ['06-21T12:00', 1, null, 'D'],
    ['12-21T12:00', 2.5, 0, 'C'],
    ['03-21T16:40', 1, 0, 'D'],
    ['03-21T17:40', 1, 0, 'F'],
    ['06-21T00:00', 2.5, 70, 'E'],
    ['06-21T00:00', 2.5, null, 'F'],
    ['06-21T00:00', 4, 0, 'E'],
    ['06-21T00:00', 7, 0, 'D'],
  ];
  for (const [time, windSpeedMs, cloudPercent, expected] of cases) {
    const weather = {
      lat: 50,
      lon: 0,
      now: Date.parse(`2026-${time}Z`),
      windSpeedMs,
      cloudPercent,
    };
    assert.equal(suggestStability(weather).stability, expected, JSON.stringify(weather));
  }
});

test('the trend compares with an hour ago, and is not guessed from one reading', () => {
  assert.equal(trendOf(levels([0, 500], [60, 400], [105, 413], [120, 412])), 'rising');
  assert.equal(trendOf(levels([0, 400], [60, 398])), 'falling');
  assert.equal(trendOf(levels([0, 400], [15, 401])), 'steady');
  assert.equal(trendOf(levels([0, 400])), null);
  assert.equal(trendOf(levels([0, 100], [600, 400])), null);
});

test('missing readings split a series', () => {
  const lengths = (...minutes) =>
    unbrokenRuns(levels(...minutes.map((at) => [at, 1]))).map((run) => run.length);
  assert.deepEqual(lengths(0, 15, 30, 120, 135, 150, 165, 600), [3, 4, 1]);
  assert.deepEqual(lengths(0, 60, 120), [3]);
  assert.deepEqual(lengths(0, 1440), [1, 1]);
});

test('the next tides move on with the clock', () => {
  const extremes = ['01', '07', '13'].map((hour, at) => ({
    time: `2027-01-01T${hour}:00:00Z`,
    high: at !== 1,
  }));
  const at = (hour) => nextTides(extremes, Date.parse(`2027-01-01T${hour}:00Z`));
  assert.deepEqual(at('02'), { nextHigh: extremes[2].time, nextLow: extremes[1].time });
  assert.deepEqual(at('14'), { nextHigh: null, nextLow: null });
});

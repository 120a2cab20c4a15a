import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS } from '../../../domain/hazards/freshness.js';
import { createText } from '../../../src/locales/index.js';
import { gaugesLayer } from '../../../src/services/hazards/gaugesLayer.js';
import { layOutChart } from '../../../src/services/hazards/levelChart.js';
import {
  formValuesOf,
  plumeFormSchema,
  runOf,
  windNear,
} from '../../../src/services/hazards/plumeForm.js';
import { gasSourcesLayer, plumeLayer } from '../../../src/services/hazards/plumeLayer.js';
import { radarLayer } from '../../../src/services/hazards/radarLayer.js';
import { assertValidLayer } from '../../support/styleSpec.mjs';

const NOW = Date.parse('2027-01-03T12:00Z');
const BOX = { left: 40, top: 10, right: 520, bottom: 210 };
const RUN = {
  lat: 50,
  lon: 8,
  gas: 'chlorine',
  rateGs: 1.234,
  windSpeedMs: 4.2,
  windDirDeg: 262.5,
  windAt: null,
  stability: 'E',
  thresholds: [0.711, 5.8, 1500],
};
const english = createText({ language: 'en', units: 'metric' });

function enter(typed, text = english) {
  const form = plumeFormSchema(text.units).parse({ ...formValuesOf(RUN, text), ...typed });
  return runOf(form, text.units, () => 'B');
}

test('a saved run opens unchanged in each language and unit', () => {
  for (const settings of [
    { language: 'de', units: 'metric' },
    { language: 'en', units: 'us' },
  ]) {
    const { contours: _contours, ...run } = enter({}, createText(settings));
    assert.deepEqual(run, RUN);
  }
});

test('fields take a decimal comma, miles per hour, and thresholds in any order', () => {
  const run = enter(
    { rateGs: '0,1', windSpeed: '10', low: '90', high: '2', stability: null },
    createText({ language: 'en', units: 'us' }),
  );
  assert.deepEqual(
    [run.rateGs, run.windSpeedMs, run.thresholds, run.stability],
    [0.1, 4.47, [2, 5.8, 90], 'B'],
  );
  for (const rateGs of ['0,09', '10001', '1,500', ''])
    assert.throws(() => enter({ rateGs }), /rateGs/);
});

test('no wind is pre-filled from weather that is far away or has none', () => {
  const weather = { lat: 50.1, lon: 8, windSpeedMs: 0, windDirDeg: 0, fetchedAt: 'then' };
  assert.deepEqual(windNear(weather, RUN), { windSpeedMs: 0, windDirDeg: 0, windAt: 'then' });
  for (const other of [null, { ...weather, lat: 51 }, { ...weather, windDirDeg: null }]) {
    assert.equal(windNear(other, RUN), null);
  }
});

test('the layers are valid, and an old reading is marked on the map', () => {
  const gauge = (hours) => ({
    id: 'G',
    lat: 50,
    lon: 8,
    levelCm: 412,
    trend: 'rising',
    measuredAt: NOW - hours * HOUR_MS,
  });
  const gauges = gaugesLayer([gauge(1), gauge(3)], { now: NOW, night: true, text: english });
  assert.deepEqual(
    gauges.sources.gauges.data.features.map(({ properties }) => properties.label),
    ['412 cm', '412 cm · stale'],
  );
  assertValidLayer(gauges);
  assertValidLayer(plumeLayer([enter({})], { night: false }));
  assertValidLayer(gasSourcesLayer([enter({})], { label: 'Estimate', night: false }));
  assertValidLayer(radarLayer({ uri: 'file:///frame.png', bbox: [7, 49, 9, 51] }));
});

test('the chart shows a gap as a gap, and reads out nothing in it', () => {
  const levels = [47, 46, 45, 6, 5, 4].map((hours) => [NOW - hours * HOUR_MS, 400 + hours]);
  const chart = layOutChart(levels, { now: NOW, unit: 'cm', box: BOX });
  assert.deepEqual(
    chart.runs.map((run) => run.map(({ x }) => Math.round(x))),
    [
      [50, 60, 70],
      [460, 470, 480],
    ],
  );
  assert.deepEqual(
    [62, 280, 515].map((x) => chart.readingAt(x, 5).cm),
    [446, null, null],
  );
});

test('any series fits its box, with a few values on the axis', () => {
  const series = fc.uniqueArray(fc.tuple(fc.nat(4000), fc.integer({ min: -500, max: 90_000 })), {
    minLength: 1,
    selector: ([at]) => at,
  });
  const property = fc.property(series, fc.constantFrom('cm', 'ft'), (readings, unit) => {
    const levels = readings
      .map(([minutes, cm]) => [NOW - minutes * 60_000, cm])
      .sort((a, b) => a[0] - b[0]);
    const { runs, levelTicks } = layOutChart(levels, { now: NOW, unit, box: BOX });
    assert.ok(levelTicks.length >= 2 && levelTicks.length <= 6);
    return runs
      .flat()
      .every(
        ({ x, y }) => x >= BOX.left && x <= BOX.right && y > BOX.top - 1 && y < BOX.bottom + 1,
      );
  });
  fc.assert(property, { seed: 6 });
});

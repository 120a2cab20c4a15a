import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COLLECTIONS } from '../../../domain/collections.js';
import { destination } from '../../../domain/geo.js';
import { createText } from '../../../src/locales/index.js';
import { hazardsAlong, warningsAt } from '../../../src/services/route/hazardsOnRoute.js';
import { shownWarning } from '../../../src/services/route/wording.js';

test('a route into a spill names its downwind area, and then its circle', () => {
  const text = createText({ language: 'en', units: 'metric' });
  const spill = { lat: 48, lon: 8, isolateM: 100, downwindM: 500, windDirDeg: 270 };
  const line = [800, 50].map((metres) => destination(spill, metres, 90));
  const warnings = warningsAt(hazardsAlong(line, COLLECTIONS.cordons.obstacles(spill)), 0);
  assert.deepEqual(
    warnings.map((warning) => shownWarning(text, warning)),
    [
      'The route enters a spill’s downwind area in 300 m',
      'The route enters a danger area in 700 m',
    ],
  );
});

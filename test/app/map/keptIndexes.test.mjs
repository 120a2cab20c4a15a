import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { destination } from '../../../domain/geo.js';
import { bboxInView } from '../../../domain/viewport.js';
import { windowAround } from '../../../src/services/map/clusters.js';
import { keptIndexesOf } from '../../../src/services/map/keptIndexes.js';
import { nearestHydrants } from '../../../src/services/map/nearby.js';
import { hydrantsLayer, warmUpHydrants } from '../../../src/services/map/placesLayer.js';
import { runWhenRested } from '../../../src/services/pacing.js';
import { cityPlaces } from '../../support/cityPlaces.mjs';

const CENTER = { lat: -33.9, lon: -70.6 };
const city = () => cityPlaces(CENTER).hydrants.filter((_, nth) => nth % 5 === 0);
const windowAt = (zoom, center = CENTER) =>
  windowAround({ zoom, bbox: bboxInView({ center, zoom, bearing: 0, width: 390, height: 844 }) });
const drawn = (hydrants, window) => {
  const { sources } = hydrantsLayer(hydrants, window);
  return [...sources.hydrants.data.features, ...sources['hydrant-clusters'].data.features];
};
const warm = (hydrants, zoom) => [...warmUpHydrants(hydrants, windowAt(zoom))];

test('kept indexes give the same hydrants and the same nearest five', () => {
  const [hydrants, spot] = [city(), destination(CENTER, 3000, 70)];
  const answers = () => [
    drawn(hydrants, windowAt(16, spot))
      .map(({ properties }) => properties.id)
      .sort(),
    // From south to north, across every band of the index.
    range(-15_000, 15_000, 300).map((m) => nearestHydrants(hydrants, destination(spot, m, 0))),
  ];
  const cold = answers();
  warm(hydrants, 16);
  assert.ok(cold[0].length > 0 && keptIndexesOf(hydrants).points);
  assert.deepEqual(answers(), cold);

  const added = { id: 'new', ...spot };
  assert.equal(nearestHydrants([...hydrants, added], spot)[0].hydrant, added);
});

test('kept clusters count every hydrant once', () => {
  const hydrants = city();
  warm(hydrants, 9);
  assert.ok(keptIndexesOf(hydrants).clusters[9]);
  const counted = sumBy(drawn(hydrants, windowAt(9)), ({ properties }) => properties.count ?? 1);
  assert.equal(counted, hydrants.length);
});

test('an empty list warms up, and a map that moves on builds nothing', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const [rested, moved] = [[], []];
  runWhenRested(warmUpHydrants(rested, windowAt(12)), 1000);
  runWhenRested(warmUpHydrants(moved, windowAt(12)), 1000)();
  t.mock.timers.tick(1000);
  assert.deepEqual(
    [rested, moved].map((list) => Boolean(keptIndexesOf(list).points)),
    [true, false],
  );
  assert.deepEqual([drawn(rested, windowAt(12)), nearestHydrants(rested, CENTER)], [[], []]);
});

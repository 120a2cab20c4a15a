import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { randomTown, somewhere } from '../../test/support/randomTown.mjs';
import { drawRoads, graphOf } from '../../test/support/roads.mjs';
import { bboxOf, destination, distanceM, growBbox } from '../geo.js';
import { circleRing, fromPosition, polygonFeature } from '../geojson.js';
import { cutGraph } from './build/cutGraph.js';
import { findRoute } from './findRoute.js';
import { loadGraph } from './graphFile.js';
import { approachTo } from './lines.js';

const town = drawRoads(
  `
  A---B-p-x-q-C---D-y-G
      |       |
      |       |
      |       |
      E-------F`,
  { AB: {}, BpxqC: {}, CDyG: {}, BEFC: {} },
);
const { at } = town;
const graphs = [graphOf(town)];

const closure = (point) => ({ id: 'closure', kind: 'closure', points: [point] });
function circle(source, radiusM) {
  const { geometry } = polygonFeature([circleRing(source, radiusM)]);
  return { id: `circle ${radiusM}`, kind: 'danger', geometry, source };
}
const lineOf = (route) => route.geometry.coordinates.map(fromPosition);
const lettersOf = (route, places) =>
  lineOf(route)
    .map((point) => Object.keys(places).find((letter) => distanceM(places[letter], point) < 1))
    .join('');

function drive([from, to], obstacles, more) {
  const route = findRoute(graphs, { from: at[from], to: at[to], obstacles, ...more });
  const shortM = Math.round(distanceM(route.maneuvers.at(-1), at[to]));
  return { letters: lettersOf(route, at), shortM, ...route.stop };
}

test('a closure sends a route round, and leaves its road open up to it from both sides', () => {
  const closed = [closure(destination(at.x, 20, 0))];
  for (const letters of ['ABEFCD', 'ABp', 'ABEFCq', 'pBA', 'pBEFCq', 'Bp'])
    assert.deepEqual(drive([letters[0], letters.at(-1)], closed), { letters, shortM: 0 });
  assert.equal(drive('AD', [closure(destination(at.x, 60, 0))]).letters, 'ABpxqCD');
});

test('with no way round, a route stops before the obstacle until that is accepted', () => {
  for (const [obstacle, shortM] of [
    [closure(at.y), 110],
    [circle(at.y, 40), 150],
  ]) {
    const { id, kind } = obstacle;
    const stop = { id, kind, title: '', holdsGoal: false, side: null };
    assert.deepEqual(drive('AG', [obstacle]), { letters: 'ABpxqCD', shortM, ...stop });
    assert.deepEqual(drive('AG', [obstacle], { through: [id] }), {
      letters: 'ABpxqCDyG',
      shortM: 0,
    });
  }
});

test('a route into an area ends at its edge, upwind where the wind is known', () => {
  const ends = (more) => {
    const { letters, shortM, side, holdsGoal } = drive('Ax', [circle(at.x, 120)], more);
    return [letters, shortM, side, holdsGoal];
  };
  assert.deepEqual(ends({}), ['AB', 130, null, true]);
  assert.deepEqual(ends({ windDirDeg: 270 }), ['AB', 130, 'upwind', true]);
  assert.deepEqual(ends({ windDirDeg: 80 }), ['ABEFC', 130, 'upwind', true]);
  assert.deepEqual(ends({ windDirDeg: 0 }), ['AB', 130, 'crosswind', true]);
  assert.equal(drive('AG', [circle(at.G, 120)], { windDirDeg: 90 }).side, 'downwind');
});

test('a vehicle inside an area leaves it by the shortest way', () => {
  assert.deepEqual(drive('pD', [circle(at.x, 120)]), { letters: 'pBEFCD', shortM: 0 });
});

test('no route enters a circle, and one that was clear of it stays as quick', () => {
  const outcomes = { clear: 0, round: 0, stopped: 0 };
  const trips = fc.array(
    fc.tuple(somewhere, somewhere, somewhere, fc.integer({ min: 20, max: 120 })),
    { minLength: 10 },
  );
  fc.assert(
    fc.property(randomTown, trips, ({ osm }, list) => {
      const roads = [graphOf(osm)];
      for (const [from, to, center, radiusM] of list) {
        const free = findRoute(roads, { from, to });
        if (
          !free ||
          [from, to, free.maneuvers[0]].some((end) => distanceM(end, center) < radiusM + 1)
        )
          continue;
        const nearestM = (line) =>
          Math.min(...line.slice(1).map((point, i) => approachTo(center)(line[i], point).offM));
        const route = findRoute(roads, { from, to, obstacles: [circle(center, radiusM)] });
        assert.ok(nearestM(lineOf(route)) > radiusM - 1, 'It enters the circle');
        const wasClear = nearestM(lineOf(free)) > radiusM;
        // Between two networks that no road joins, either end may give way.
        const endsOf = ({ geometry: { coordinates } }) =>
          String([coordinates[0], coordinates.at(-1)]);
        if (wasClear && endsOf(route) !== endsOf(free)) continue;
        if (wasClear) assert.ok(!route.stop && Math.abs(route.durationS - free.durationS) < 1);
        outcomes[wasClear ? 'clear' : route.stop ? 'stopped' : 'round']++;
      }
    }),
    { seed: 15, numRuns: 150 },
  );
  for (const [outcome, count] of Object.entries(outcomes))
    assert.ok(count > 10, `${outcome}: ${count}`);
});

test('a point beyond the region is reached by the main road to its edge, not by the nearest lane', () => {
  const valley = drawRoads(
    `
    A-------B-------C---------G
            |       c         |
            E---------F-------H
                      f`,
    {
      ABCGH: { highway: 'primary' },
      ...Object.fromEntries(['BEFH', 'Cc', 'Ff'].map((way) => [way, { highway: 'service' }])),
    },
    { cellM: 100 },
  );
  const { A, E, H } = valley.at;
  const region = [loadGraph(cutGraph(graphOf(valley), growBbox(bboxOf([A, E]), 500)))];
  const [out, home] = [
    { from: A, to: H },
    { from: H, to: A },
  ].map((trip) => findRoute(region, trip));
  assert.deepEqual([lettersOf(out, valley.at), out.beyond], ['ABC', { start: false, goal: true }]);
  assert.deepEqual(
    [lettersOf(home, valley.at), home.beyond],
    ['CBA', { start: true, goal: false }],
  );
  assert.equal(findRoute(region, { from: valley.at.G, to: H }), null);
});

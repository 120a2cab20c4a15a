import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawRoads, graphOf } from '../../test/support/roads.mjs';
import { findRoute } from './findRoute.js';

function told(town, [from, to], headingDeg) {
  const trip = { from: { ...town.at[from], headingDeg }, to: town.at[to] };
  return findRoute([graphOf(town)], trip)
    .maneuvers.slice(1, -1)
    .map(({ type, exit, street, toward }) =>
      [type, exit, street, toward].filter(Boolean).join(' '),
    );
}

test('names a turn with its street, and keeps quiet about going straight or following a bend', () => {
  const town = drawRoads(
    `
      N
    W-X-E
      S F`,
    { WX: { name: 'West' }, XEF: { name: 'East' }, NX: { name: 'North' }, XS: { name: 'South' } },
  );
  assert.deepEqual(told(town, 'WN'), ['turnLeft North']);
  assert.deepEqual(told(town, 'WS'), ['turnRight South']);
  assert.deepEqual(told(town, 'WF'), []);
  assert.deepEqual(told(town, 'EW', 180), ['uturn East']);
});

test('counts the exits of a roundabout, but not its entries or driveways', () => {
  const picture = `
        N
        n
    W w   e E
        s
        S`;
  const ring = { wsenw: { junction: 'roundabout' }, Ww: {}, nN: { name: 'North' }, eE: {} };
  const withSouth = (south) =>
    told(drawRoads(picture, { ...ring, Ss: south }, { cellM: 10 }), 'WN');
  assert.deepEqual(withSouth({}), ['roundabout 3 North', 'leaveRoundabout North']);
  assert.equal(withSouth({ oneway: 'yes' })[0], 'roundabout 2 North');
  assert.equal(withSouth({ highway: 'service' })[0], 'roundabout 2 North');
});

test('says which side to keep at a fork, and where a motorway exit leads', () => {
  const picture = `
    A-----B------C
                 D`;
  const fork = drawRoads(picture, { AB: {}, BC: {}, BD: {} });
  assert.deepEqual([...told(fork, 'AC'), ...told(fork, 'AD')], ['keepLeft BC', 'keepRight BD']);
  const motorway = drawRoads(picture, {
    ABC: { highway: 'motorway' },
    BD: { highway: 'motorway_link', name: undefined, destination: 'Harbour;Airport' },
  });
  assert.deepEqual([...told(motorway, 'AC'), ...told(motorway, 'AD')], ['exitRight Harbour']);
});

test('tells two turns across a central reservation as one U-turn', () => {
  const avenue = { name: 'Avenue', oneway: 'yes' };
  const town = drawRoads('F----E-D\nA----B-C', { ABC: avenue, DEF: avenue, BE: {} }, { cellM: 15 });
  assert.deepEqual(told(town, 'AF'), ['uturn Avenue']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import findKey from 'lodash/findKey.js';
import mapValues from 'lodash/mapValues.js';
import { drawRoads, graphFileOf, graphOf } from '../../test/support/roads.mjs';
import { destination, distanceM } from '../geo.js';
import { fromPosition } from '../geojson.js';
import { findRoute } from './findRoute.js';
import { loadGraph } from './graphFile.js';
import { DEFAULT_VEHICLE } from './vehicle.js';

/** The letters that an engine passes between two of them. */
function drive(town, [from, to], { vehicle = DEFAULT_VEHICLE, headingDeg } = {}) {
  const { at } = town;
  const route = findRoute([graphOf(town)], {
    from: { ...at[from], headingDeg },
    to: at[to],
    vehicle,
  });
  const letterAt = (point) => Object.keys(at).find((letter) => distanceM(at[letter], point) < 1);
  return route && route.geometry.coordinates.map(fromPosition).map(letterAt).join('');
}

const BLOCK = `
  A-B-x-C-D
    |   |
    E---F`;
const block = (direct, options) =>
  drawRoads(BLOCK, { AB: {}, BxC: direct, CD: {}, BEFC: {} }, options);
const [THROUGH, AROUND] = ['ABxCD', 'ABEFCD'];

test('takes the roads that are open to an engine, and no others', () => {
  for (const [tags, expected] of [
    [{}, THROUGH],
    [{ oneway: 'yes' }, THROUGH],
    [{ oneway: '-1' }, AROUND],
    [{ oneway: '-1', 'oneway:emergency': 'no' }, THROUGH],
    [{ 'motor_vehicle:forward': 'no' }, AROUND],
    [{ 'motor_vehicle:backward': 'no' }, THROUGH],
    [{ 'motor_vehicle:forward': 'no', emergency: 'yes' }, THROUGH],
    [{ access: 'no' }, AROUND],
    [{ access: 'no', emergency: 'yes' }, THROUGH],
    [{ motor_vehicle: 'no', psv: 'yes' }, THROUGH],
    [{ access: 'destination' }, THROUGH],
    [{ emergency: 'no' }, AROUND],
    [{ highway: 'footway' }, AROUND],
    [{ highway: 'footway', emergency: 'designated' }, THROUGH],
    [{ highway: 'service', service: 'emergency_access', access: 'no' }, THROUGH],
    [{ highway: 'steps', emergency: 'yes' }, AROUND],
    [{ highway: 'construction' }, AROUND],
    [{ maxheight: '3.3' }, THROUGH],
    [{ maxheight: `10'6"` }, AROUND],
    [{ maxheight: '3', emergency: 'yes' }, AROUND],
    [{ 'maxwidth:physical': '2,2' }, AROUND],
    [{ width: '2' }, AROUND],
    [{ maxweight: '7500 kg' }, AROUND],
    [{ maxweight: '7.5', 'maxweight:emergency': 'none' }, THROUGH],
    [{ maxaxleload: '4.8' }, AROUND],
  ]) {
    assert.equal(drive(block(tags), 'AD'), expected, JSON.stringify(tags));
  }
  assert.equal(drive(block({ maxheight: '3' }), 'AD', { vehicle: { heightM: 2.8 } }), THROUGH);
});

test('is safe at any hour where a rule holds only at times', () => {
  const DETOURS = { slight: 1, long: 12 };
  const picture = (rows) => `A-B---x---C-D${'\n'.repeat(rows)}  E-------F`;
  /** The shortest detour that a road is preferred to. */
  function beats(tags) {
    const uses = (rows, detour) =>
      drive(drawRoads(picture(rows), { AB: {}, BxC: tags, CD: {}, ...detour }), 'AD') === THROUGH;
    const beaten = findKey(DETOURS, (rows) => uses(rows, { BEFC: { highway: 'unclassified' } }));
    return beaten ?? (uses(1) ? 'no way' : 'nothing');
  }
  for (const [tags, expected] of [
    [{}, 'slight'],
    [{ 'access:conditional': 'destination @ (06:30-08:30);destination @ (16:30-18:30)' }, 'long'],
    [{ 'motor_vehicle:conditional': 'no @ (Mo-Fr 07:00-09:30; Sa 15:30-18:30)' }, 'long'],
    [{ 'hgv:conditional': 'no @ 22:00-06:00' }, 'long'],
    [{ 'access:conditional': 'no @ (19:00-02:00)', emergency: 'yes' }, 'slight'],
    [{ 'access:conditional': 'no @ (19:00-02:00)', motor_vehicle: 'yes' }, 'slight'],
    [{ vehicle: 'no', 'vehicle:conditional': 'delivery @ (06:00-11:00)' }, 'long'],
    [{ vehicle: 'no', 'vehicle:conditional': 'no @ (06:00-11:00)' }, 'nothing'],
    [{ vehicle: 'no', 'vehicle:conditional': 'yes @ (weight<3.5)' }, 'nothing'],
    [{ 'access:conditional': 'no @ (Nov 1-Apr 30)' }, 'no way'],
    [{ access: 'no', 'access:conditional': 'yes @ summer' }, 'no way'],
    [{ 'access:conditional': 'no @ (2019 Mar 04-2999 Oct 31)' }, 'no way'],
    [{ 'access:conditional': 'no @ (2019 Mar 04+)' }, 'no way'],
    [{ 'access:conditional': 'no @ (2019 Mar 04-Oct 31)' }, 'slight'],
    [{ 'access:conditional': 'no @ (weight>7.5)' }, 'nothing'],
    [{ 'access:conditional': 'no @ (weight>30)' }, 'slight'],
    [{ 'oneway:conditional': '-1 @ (07:00-09:00)' }, 'nothing'],
    [{ 'oneway:conditional': '-1 @ (07:00-09:00)', 'oneway:emergency': 'no' }, 'slight'],
    [{ oneway: 'yes', 'oneway:conditional': '-1 @ (07:00-09:00)' }, 'nothing'],
    [{ oneway: '-1', 'oneway:conditional': 'no @ Su' }, 'nothing'],
    [{ 'maxheight:conditional': '2.1 @ (22:00-06:00)' }, 'nothing'],
    [{ 'maxweight:conditional': '7.5 @ (22:00-06:00)' }, 'long'],
    [{ maxweight: '7.5', 'maxweight:conditional': 'none @ destination' }, 'long'],
    [{ maxweight: '7.5', 'maxweight:conditional': '12 @ delivery' }, 'nothing'],
    [{ maxweight: '7.5', 'maxweight:conditional': 'none @ winter' }, 'nothing'],
    [{ maxweight: '7.5', 'maxweight:conditional': 'none @ destination', bridge: 'yes' }, 'nothing'],
    [{ maxweight: '7.5', 'maxweight:conditional': 'none @ emergency', bridge: 'yes' }, 'slight'],
  ]) {
    assert.equal(beats(tags), expected, JSON.stringify(tags));
  }
});

test('passes only the barriers that an engine can', () => {
  const longWayRound = BLOCK.replace('|   |', '\n'.repeat(12));
  for (const [x, expected] of [
    [{ barrier: 'bollard' }, AROUND],
    [{ barrier: 'bollard', bollard: 'removable' }, THROUGH],
    [{ barrier: 'bollard', emergency: 'yes' }, THROUGH],
    [{ barrier: 'block', access: 'yes' }, AROUND],
    [{ barrier: 'lift_gate' }, THROUGH],
    [{ barrier: 'gate', locked: 'yes' }, AROUND],
    [{ barrier: 'gate', opening_hours: 'Apr-Oct: 08:00-20:00' }, AROUND],
    [{ barrier: 'gate', opening_hours: '24/7' }, THROUGH],
    [{ barrier: 'gate', 'locked:conditional': 'yes @ (sunset-sunrise)' }, AROUND],
    [{ barrier: 'gate', 'access:conditional': 'no @ (22:00-06:00)' }, AROUND],
    [{ barrier: 'bollard', motorcar: 'yes', 'motorcar:conditional': 'no @ 19:00-02:00' }, AROUND],
    [{ barrier: 'gate', maxwidth: '2' }, AROUND],
    [{ barrier: 'cattle_grid' }, THROUGH],
    [{ barrier: 'height_restrictor' }, AROUND],
    [{ barrier: 'height_restrictor', maxheight: '4' }, THROUGH],
  ]) {
    const town = drawRoads(longWayRound, { ABxCD: {}, BEFC: {} }, { tagged: { x } });
    assert.equal(drive(town, 'AD'), expected, JSON.stringify(x));
  }
});

test('obeys the turn restrictions that bind an engine', () => {
  for (const [restriction, expected] of [
    [['no_straight_on', 'AB', 'B', 'BxC'], AROUND],
    [['only_right_turn', 'AB', 'B', 'BEFC'], AROUND],
    [['no_straight_on', 'AB', 'BxC', 'CD'], AROUND],
    [[{ 'restriction:hgv': 'no_straight_on' }, 'AB', 'B', 'BxC'], AROUND],
    [[{ 'restriction:hgv:conditional': 'no_straight_on @ Su' }, 'AB', 'B', 'BxC'], AROUND],
    [[{ 'restriction:conditional': 'no_straight_on @ (2019 May)' }, 'AB', 'B', 'BxC'], THROUGH],
    [[{ 'restriction:bicycle': 'no_straight_on' }, 'AB', 'B', 'BxC'], THROUGH],
    [[{ restriction: 'no_straight_on', except: 'psv;emergency' }, 'AB', 'B', 'BxC'], THROUGH],
    [['only_right_turn', 'AB', 'B', 'clipped'], THROUGH],
  ]) {
    const town = block({}, { restrictions: [restriction] });
    assert.equal(drive(town, 'AD'), expected, JSON.stringify(restriction));
    assert.equal(drive(town, 'DA'), 'DCxBA');
  }
  assert.equal(
    drive(block({}, { restrictions: [['no_straight_on', 'AB', 'BxC', 'CD']] }), 'Ax'),
    'ABx',
  );
});

test('begins and ends between junctions, and goes round for a goal behind it', () => {
  const loop = (tags) => drawRoads('A-p-q-B\nD-----C', { ABCDA: tags });
  assert.equal(drive(loop({}), 'qp'), 'qp');
  assert.equal(drive(loop({}), 'pp'), 'pp');
  assert.equal(drive(loop({ oneway: 'yes' }), 'qp'), 'qBCDAp');
  assert.equal(drive(loop({ highway: 'primary' }), 'qp', { headingDeg: 90 }), 'qBCDAp');
});

test('ends as near as the vehicle gets when the nearest road is cut off', () => {
  const yard = drawRoads('A---------B-C-D', { AB: {}, BC: { maxheight: '2.5' }, CD: {} });
  assert.equal(drive(yard, 'AD'), 'AB');
  assert.equal(drive(yard, 'DA'), 'BA');
  assert.equal(drive(drawRoads(`A---B${' '.repeat(20)}C---D`, { AB: {}, CD: {} }), 'AD'), null);
});

test('reaches a house from its street, not from the motorway behind it', () => {
  const town = drawRoads('A---m-B\n    h\n\nC---s-D', { AB: { highway: 'motorway' }, ACD: {} });
  assert.equal(drive(town, 'Ah'), 'ACs');
  assert.equal(drive(town, 'Am'), 'Am');
});

test('uses what is left of a clipped way, and does not bridge its gap', () => {
  assert.equal(drive(drawRoads(BLOCK, { ABzCDy: {}, BEFC: {} }), 'AD'), AROUND);
});

test('has no route far from any road, and refuses a damaged or newer graph', () => {
  const town = block({});
  const file = graphFileOf(town);
  const trip = { from: town.at.A, to: destination(town.at.A, 3000, 0) };
  assert.equal(findRoute([loadGraph(file)], trip), null);
  assert.equal(findRoute([], trip), null);
  assert.deepEqual(loadGraph(Uint8Array.of(0, ...file).subarray(1)).costs, loadGraph(file).costs);
  for (const length of [0, 10, file.length - 1]) {
    assert.throws(() => loadGraph(file.subarray(0, length)), { code: 'roads_damaged' });
  }
  assert.throws(() => loadGraph(file.with(4, 2)), { code: 'roads_version' });
});

test('routes west of Greenwich and south of the equator', () => {
  const town = block({});
  const mirrored = (point) => ({ ...point, lat: -point.lat, lon: -point.lon });
  const at = mapValues(town.at, mirrored);
  assert.equal(drive({ ...town, at, nodes: town.nodes.map(mirrored) }, 'AD'), THROUGH);
});

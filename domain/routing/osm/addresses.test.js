import assert from 'node:assert/strict';
import { test } from 'node:test';
import { collect, drawRoads } from '../../../test/support/roads.mjs';
import { distanceM } from '../../geo.js';

const house = (number, more) => ({
  'addr:street': 'Mill Street',
  'addr:housenumber': number,
  ...more,
});
const NO_ROAD = { highway: undefined, name: undefined };

test('finds addresses on nodes, buildings, relations and ranges, and streets and places by name', () => {
  const town = drawRoads(
    `
    A-B-C-D  h   p  v
    E F  I J   r1s t2u
     x    y
    H G  L K     q`.replace('r1s t2u', 'r s t u'),
    {
      ABC: { name: 'Mill Street' },
      CD: { name: 'Mill Street' },
      EFGHE: { ...NO_ROAD, ...house('4;6a') },
      IJKLI: NO_ROAD,
      ru: { ...NO_ROAD, 'addr:interpolation': 'odd' },
      mno: { ...NO_ROAD, ...house('clipped') },
    },
    {
      tagged: {
        h: house('2', { 'addr:city': 'Alderford', 'addr:postcode': '40101' }),
        p: { 'addr:place': 'Moor Farm', 'addr:housenumber': '1' },
        v: { place: 'hamlet', name: 'Fernside' },
        q: { 'addr:housenumber': '9' },
        r: house('11'),
        u: house('17'),
      },
    },
  );
  const relations = [
    { id: 1, tags: house('8'), members: [{ type: 'way', ref: 4, role: 'outer' }] },
    {
      id: 2,
      tags: { type: 'associatedStreet', name: 'Quay' },
      members: [{ type: 'node', ref: 'q'.charCodeAt(0), role: 'house' }],
    },
  ];
  const { addresses } = collect({ ...town, relations });
  const letterAt = (point) =>
    Object.keys(town.at).find((key) => distanceM(town.at[key], point) < 1);
  assert.deepEqual(
    addresses.map((one) => `${letterAt(one)} ${one.street} ${one.number}`.trim()).sort(),
    [
      'B Mill Street',
      'h Mill Street 2',
      'p Moor Farm 1',
      'q Quay 9',
      'r Mill Street 11',
      's Mill Street 13',
      't Mill Street 15',
      'u Mill Street 17',
      'v Fernside',
      'x Mill Street 4',
      'x Mill Street 6a',
      'y Mill Street 8',
    ],
  );
  assert.ok(addresses.every((one) => one.town === 'Alderford'));
});

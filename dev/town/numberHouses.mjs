import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import { bearingDeg, distanceM, RADIANS } from '../../domain/geo.js';
import { TOWN } from './names.mjs';
import { middleOf, nearestAmong, stepsAlong } from './shapes.mjs';

const STEP_M = 20;
const REACH_M = 300;

/** Counts from the end nearer to the center, odd on the left and even on the right. */
function numberStreet(street, houses, center) {
  const farthestFrom = (point) => maxBy(houses, ({ door }) => distanceM(door, point)).door;
  const end = farthestFrom(center);
  const start = farthestFrom(end);
  const outward = bearingDeg(start, end);
  const next = { left: 1, right: 2 };
  for (const { way, at, door } of sortBy(houses, ({ door }) => distanceM(door, start))) {
    const runsOutward = Math.cos((door.course - outward) * RADIANS) > 0;
    const rightOfWay = Math.sin((bearingDeg(door, at) - door.course) * RADIANS) > 0;
    const side = runsOutward === rightOfWay ? 'right' : 'left';
    way.tags['addr:street'] = street;
    way.tags['addr:housenumber'] = String(next[side]);
    way.tags['addr:postcode'] = String(40101 + Math.floor(bearingDeg(center, end) / 45));
    way.tags['addr:city'] = TOWN;
    next[side] += 2;
  }
}

/** Gives each building that had a house number an address on the named street nearest to it. */
export function numberHouses(ways, center) {
  const nearestDoor = nearestAmong(
    ways
      .filter(({ tags }) => tags.highway && tags.name)
      .flatMap(({ points, tags }) =>
        stepsAlong(points, STEP_M).map((step) => ({ ...step, street: tags.name })),
      ),
  );
  const houses = ways
    .filter((way) => way.numbered && way.tags.building)
    .map((way) => ({ way, at: middleOf(way.points) }))
    .map((house) => ({ ...house, door: nearestDoor(house.at, REACH_M) }))
    .filter(({ door }) => door);
  for (const [street, some] of Object.entries(groupBy(houses, 'door.street'))) {
    numberStreet(street, some, center);
  }
}

import { area } from '@turf/area';
import maxBy from 'lodash/maxBy.js';
import { destination, distanceM } from '../../domain/geo.js';
import { polygonFeature, toPosition } from '../../domain/geojson.js';
import { OBJECT_CATALOG } from './objectCatalog.mjs';
import { middleOf, nearestAmong, rounded } from './shapes.mjs';

// The objects follow a sunflower's spiral, which spreads them evenly.
const TURN_DEG = 137.5;
const SPREAD_M = 340;
const REACH_M = 2100;
const ADDRESS_REACH_M = 30;

function addressedBuildings(shapes) {
  const nearestAddress = nearestAmong(
    shapes
      .filter(({ tags }) => tags['addr:street'] && tags['addr:housenumber'])
      .map(({ points, tags }) => ({ ...middleOf(points), tags })),
  );
  return shapes
    .filter(({ form, tags }) => form === 'ring' && tags.building)
    .flatMap(({ points }) => {
      const at = middleOf(points);
      const tags = nearestAddress(at, ADDRESS_REACH_M)?.tags;
      if (!tags) return [];
      const sideM = Math.sqrt(area(polygonFeature([points.map(toPosition)])));
      return { ...at, sideM, street: tags['addr:street'], number: tags['addr:housenumber'] };
    });
}

/** Puts each object of the catalog on a large building with an address. */
export function placeObjects(shapes, center) {
  let free = addressedBuildings(
    shapes.filter(({ points }) => distanceM(points[0], center) < REACH_M),
  );
  return OBJECT_CATALOG.flatMap(([name, type, notes], n) => {
    const aim = destination(center, SPREAD_M * Math.sqrt(n), n * TURN_DEG);
    const fit = (building) =>
      3 * Math.min(building.sideM, 70) -
      distanceM(building, aim) +
      (name.startsWith(building.street) ? 500 : 0);
    const building = maxBy(free, fit);
    if (!building) return [];
    const { street, number } = building;
    free = free.filter((other) => other.street !== street || other.number !== number);
    return {
      name: name.replace('*', () => street),
      type,
      ...rounded(building),
      address: `${street} ${number}`,
      notes,
      ref: `O-${101 + n}`,
    };
  });
}

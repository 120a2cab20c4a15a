import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { bboxContains, bboxOf, distanceM } from '../geo.js';
import { bboxRing, fromPosition, polygonFeature, toPosition } from '../geojson.js';
import { addressesIn } from '../search/addressesIn.js';

const GRID = range(41).map((step) => step / 40);

const cornersOf = (areas) =>
  areas.flatMap(({ geometry }) => geometry.coordinates[0].map(fromPosition));

export const boxAround = (areas) => bboxOf(cornersOf(areas));

/** The `points` that lie in any of `areas`, which are Polygon features. */
export function pointsInside(points, areas) {
  const box = boxAround(areas);
  return points.filter(
    (point) =>
      bboxContains(box, point) &&
      areas.some((area) => booleanPointInPolygon(toPosition(point), area)),
  );
}

/**
 * The streets in `areas`, nearest to `source` first, as `{ street, locality, numbers, nearest,
 * distanceM }`. `numbers` are those of its houses inside, in order.
 */
export function streetsInside(books, areas, source) {
  const houses = pointsInside(addressesIn(books, boxAround(areas)), areas);
  const streets = Object.values(groupBy(houses, ({ street, town }) => `${street}\n${town}`)).map(
    (doors) => {
      const nearest = minBy(doors, (door) => distanceM(source, door));
      const numbers = uniq(doors.flatMap(({ number }) => number ?? []));
      return {
        street: nearest.street,
        locality: nearest.town,
        numbers: sortBy(numbers, [(number) => parseInt(number, 10), String]),
        nearest,
        distanceM: distanceM(source, nearest),
      };
    },
  );
  return sortBy(streets, 'distanceM');
}

/** About what share of `areas` lies outside all `regions`, from 0 to 1. */
export function shareOutside(areas, regions) {
  const [west, south, east, north] = boxAround(areas);
  const grid = GRID.flatMap((x) =>
    GRID.map((y) => ({ lon: west + x * (east - west), lat: south + y * (north - south) })),
  );
  const samples = [...cornersOf(areas), ...pointsInside(grid, areas)].map(toPosition);
  const shapes = regions.map(({ outline, bbox }) => outline ?? polygonFeature([bboxRing(bbox)]));
  const outside = samples.filter((at) => !shapes.some((shape) => booleanPointInPolygon(at, shape)));
  return outside.length / samples.length;
}
